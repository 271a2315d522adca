import { toUnicode } from 'punycode/punycode.js'
import { originOf } from '../analysis/url'

/** A URL as people write it: without `https://`, and with its international letters decoded. */
export function readableUrl(url: string): string {
  const origin = originOf(url)
  const rest = url.slice(origin.length).replace(/^\/$/, '')
  const host = origin.replace(/^https:\/\//, '')
  try {
    // Invisible characters stay encoded, since they could make the address read as another.
    const path = decodeURI(rest).replace(/[\s\p{C}]/gu, encodeURIComponent)
    return host.replace(/xn--[a-z\d-]+/g, toUnicode) + path
  } catch {
    return host + rest
  }
}
