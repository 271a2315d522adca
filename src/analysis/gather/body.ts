import { decodePage } from '../page'
import type { Work } from '../work'
import { mediaType, type Answer, type Reply } from './answer'
import type { HeaderMap } from './fetcher'
import { LIMITS } from './limits'

/** Byte order marks, whitespace, comments and XML declarations. */
const PREAMBLE = /^(?:[\s\xef\xbb\xbf\xfe\xff]+|<!--[^]*?-->|<\?[^>]*>|<!doctype\s+(?!html)[^>]*>)*/i
const HTML_START =
  /^<(?:!doctype\s+html|html|head|body|meta|title|script|style|iframe|table|div|font|h1|a|b|p|br)[\s/>]/i
const XML_START = /^<(?:\w+:)?(?:svg|urlset|sitemapindex|rss|feed)[\s>]/i

/** The start of a file's content, as far as ASCII shows it. Dropping zero bytes makes UTF-16 readable too. */
export function openingOf(body: Uint8Array): string {
  const start: string = Reflect.apply(String.fromCharCode, null, body.subarray(0, LIMITS.openingBytes))
  return start.replace(/\0/g, '').replace(PREAMBLE, '')
}

export function isHtmlType(headers: HeaderMap): boolean {
  return /^(?:text\/html|application\/xhtml\+xml)$/.test(mediaType(headers))
}

/** Judged by the content, since many servers label every file `text/html`. */
export function isHtml({ headers, body }: Reply): boolean {
  const opening = openingOf(body)
  return HTML_START.test(opening) || (isHtmlType(headers) && opening.startsWith('<') && !XML_START.test(opening))
}

/** Whether an answer holds a file, and not an error or a page served in its place. */
export function isFile(answer: Answer): answer is Reply {
  return !('failure' in answer) && answer.status === 200 && !isHtml(answer)
}

const MODERN_IMAGES: [RegExp, string][] = [
  [/^RIFF[^]{1,4}WEBP/, 'image/webp'],
  [/^[^]?ftypavi[fs]/, 'image/avif'],
  [/^<svg/, 'image/svg+xml'],
]

/** An image's declared type. File stores often declare none, and then a modern format shows in the first bytes. */
export function imageType({ headers, body }: Reply): string {
  const declared = mediaType(headers)
  if (declared.startsWith('image/')) return declared
  const opening = openingOf(body)
  return MODERN_IMAGES.find(([signature]) => signature.test(opening))?.[1] ?? declared
}

/** Reads a file as UTF-8, unless a byte order mark says otherwise. */
export function* textOf(body: Uint8Array): Work<string> {
  return (yield* decodePage(body, 'text/plain; charset=utf-8')).text
}
