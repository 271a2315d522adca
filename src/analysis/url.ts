import { toASCII } from 'punycode/punycode.js'
import type { ErrorDetail } from './report'

export const MAX_URL_LENGTH = 2048

export type ParsedInput = { url: string; schemeAdded: boolean } | { problem: ErrorDetail }

/** A URL that the parser would leave as it is: the phones' parser is slow, and a page has hundreds of links. */
const PLAIN_URL =
  /^https?:\/\/(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}(?:\/(?!\.|%2[eE])[\w~%+,:;=@!$&()*.-]*)+(?:\?[\w~%+,:;=@!$&()*./?-]+)?$/
const NON_ASCII = /[^\0-\x7f]/

/** The phones' `URL` leaves international hosts as they are, so they are folded and encoded here. */
function parse(href: string, base?: string): URL | null {
  try {
    const url = new URL(href, base)
    if (!NON_ASCII.test(url.hostname)) return url
    const host = toASCII(
      url.hostname
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\u00ad\u200b\u2060\ufeff]/g, ''),
    )
    return new URL(`${url.protocol}//${host}${url.port && `:${url.port}`}${url.pathname}${url.search}`)
  } catch {
    return null
  }
}

function withoutSecrets(url: URL): string {
  return `${url.protocol}//${url.host}${url.pathname}${url.search}`
}

export function originOf(url: string): string {
  const pathStart = url.indexOf('/', 8)
  return pathStart < 0 ? url : url.slice(0, pathStart)
}

export function hostnameOf(url: string): string {
  return originOf(url).replace(/^https?:\/\/|:\d+$/g, '')
}

/** Puts a reference after the part of the base that it builds on. It is right wherever the result is a plain URL. */
function joined(reference: string, base: string): string {
  if (reference[0] === '/')
    return (reference[1] === '/' ? base.slice(0, base.indexOf('/')) : originOf(base)) + reference
  if (reference[0] === '?' || reference.includes(':') || base.includes('?')) return reference
  let folderEnd = base.lastIndexOf('/')
  let start = reference.startsWith('./') ? 2 : 0
  for (; reference.startsWith('../', start); start += 3) folderEnd = base.lastIndexOf('/', folderEnd - 1)
  return folderEnd >= 'https://'.length ? base.slice(0, folderEnd + 1) + reference.slice(start) : reference
}

/** The absolute http(s) form of `href`, without its fragment and credentials; null for anything else. */
export function resolveUrl(href: string, base: string): string | null {
  const hash = href.indexOf('#')
  const bare = hash < 0 ? href : href.slice(0, hash)
  if (bare === '') return base
  const guess = joined(bare, base)
  if (guess.length <= MAX_URL_LENGTH && PLAIN_URL.test(guess)) return guess
  const url = parse(href, base)
  return url && /^https?:$/.test(url.protocol) ? withoutSecrets(url) : null
}

/** A Japanese keyboard types the whole address full-width. A pasted address keeps the full-width letters of its path. */
function foldWidth(text: string): string {
  const start = /^(?:[^/／]*[/／]{2})?[^/／?#]*[/／]?/.exec(text)?.[0] ?? ''
  if (!/[！-～]/.test(start)) return text
  return text.replace(/[！-～]/g, (letter) => letter.normalize('NFKC'))
}

/** Turns what a person typed or pasted into the URL to request, or says what is wrong with it. */
export function parseInput(input: string): ParsedInput {
  if (input.length > 4 * MAX_URL_LENGTH) return { problem: 'tooLong' }
  const text = foldWidth(input.replace(/\s*[\r\n\t]\s*|[\u200b-\u200f\u202a-\u202e\u2060]/g, '').trim())
  if (text === '') return { problem: 'empty' }

  const scheme = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i.exec(text)?.[1]?.toLowerCase()
  const isWeb = scheme === 'http' || scheme === 'https'
  const rest = (isWeb ? text.slice(scheme.length + 1) : text).replace(/^[/\\]+/, '')
  const authority = rest.split(/[/\\?#]/, 1)[0] ?? ''
  if (authority.includes('@') && scheme !== 'mailto') return { problem: 'credentials' }
  if (scheme && !isWeb) return { problem: scheme.includes('.') || scheme === 'localhost' ? 'host' : 'scheme' }

  const absolute = `${scheme ?? 'https'}://${rest}`
  if (absolute.length > MAX_URL_LENGTH) return { problem: 'tooLong' }
  const url = parse(absolute)
  if (!url) return { problem: 'host' }
  const hasDot = /[.。｡]/.test(authority) && /^[\w-]+(\.[\w-]+)+\.?$/.test(url.hostname)
  if (!hasDot && url.hostname !== 'localhost') return { problem: 'host' }

  return { url: rest === authority ? originOf(withoutSecrets(url)) : withoutSecrets(url), schemeAdded: !scheme }
}

/** The key under which runs of one page are grouped. It is never requested: a server may care about the slash. */
export function targetKey(url: string): string {
  return (resolveUrl(url, url) ?? url).replace(/^([^?]*?)\/?(\?|$)/, '$1$2')
}
