import type { Work } from '../work'

const CHUNK = 32 * 1024

/** A script or stylesheet is minified if its lines average over 500 characters, or under 5% of it is whitespace. */
export function* isMinified(text: string): Work<boolean> {
  const code = text.trim()
  let lines = 1
  let whitespace = 0
  let { length } = code
  for (let at = 0; at < code.length; at += CHUNK) {
    const chunk = code.slice(at, at + CHUNK)
    const breaks = count(chunk, '\n')
    // Carriage returns are left out, so that a file's line ends don't change its verdict.
    length -= count(chunk, '\r')
    lines += breaks
    whitespace += breaks + count(chunk, ' ') + count(chunk, '\t')
    yield
  }
  return (length - (lines - 1)) / lines > 500 || whitespace < length * 0.05
}

function count(text: string, character: string): number {
  return text.split(character).length - 1
}

const REGISTER = String.raw`\s*(?:\??\.\s*register|(?:\?\.)?\[["'\x60]register["'\x60]\])\s*(?:\?\.)?\(`
const DIRECT_CALL = new RegExp(String.raw`^serviceWorker(?:["'\x60]\])?\)?${REGISTER}`)
const ASSIGNED = /([\w$]+)\s*=\s*(?:[\w$]+\??\.){0,2}navigator\??\.$/
const DESTRUCTURED = /^serviceWorker\s*:\s*([\w$]+)[^{}]*\}\s*=\s*(?:\w+\.)?navigator/
const WORKBOX = /new\s+(?:[\w$]+\.)?Workbox\s*\(/
const NEARBY = 2000
const MAX_MENTIONS = 200

/** Whether a script calls `register` on `navigator.serviceWorker`, on an alias of it, or through Workbox. */
export function registersServiceWorker(script: string): boolean {
  if (script.includes('Workbox') && WORKBOX.test(script) && script.includes('.register(')) return true
  let at = script.indexOf('serviceWorker')
  for (let mentions = 0; at >= 0 && mentions < MAX_MENTIONS; mentions++) {
    const before = script.slice(Math.max(0, at - 80), at)
    const after = script.slice(at, at + NEARBY)
    if (!isCommentedOut(before) && registersFrom(before, after)) return true
    at = script.indexOf('serviceWorker', at + 1)
  }
  return false
}

function isCommentedOut(before: string): boolean {
  return /(?:^|[\s;{}])\/\/[^\n'"]*$|\/\*\s*[\w.]*$/.test(before)
}

function registersFrom(before: string, after: string): boolean {
  if (DIRECT_CALL.test(after)) return true
  const alias = (ASSIGNED.exec(before) ?? DESTRUCTURED.exec(after))?.[1]
  return alias !== undefined && new RegExp(`[^\\w$]${alias.replace(/\$/g, '\\$&')}${REGISTER}`).test(after)
}
