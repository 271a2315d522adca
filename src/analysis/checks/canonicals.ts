import type { Evidence } from '../evidence'
import { resolveUrl, targetKey } from '../url'

const TRACKING =
  /^(?:utm_\w+|gclid|gclsrc|gad_\w+|[gw]braid|dclid|fbclid|msclkid|yclid|ttclid|twclid|igshid|srsltid|mc_[ce]id|_ga|_gl|_hsenc|_hsmi)(?:=|$)/i
const MAX_CANONICALS = 20

function fromHeader(header: string): string[] {
  return [...header.matchAll(/<([^<>]*)>([^<]*)/g)].flatMap(([, href = '', parameters = '']) => {
    const [, quoted, bare] = /;\s*rel\s*=\s*(?:"([^"]*)"|([^\s;,]*))/i.exec(parameters) ?? []
    return /(?:^|[\s'])canonical(?:[\s']|$)/i.test(quoted ?? bare ?? '') ? href : []
  })
}

/** Equal for two URLs of one page: it ignores tracking parameters, a trailing slash and how letters are escaped. */
export function pageIdentity(url: string): string {
  const [path = '', ...query] = targetKey(url).split('?')
  const parameters = query.join('?').split('&')
  return [path, ...parameters.filter((parameter) => parameter !== '' && !TRACKING.test(parameter)).sort()]
    .join('&')
    .replace(/%[\da-f]{2}/gi, (escape) => (escape.toUpperCase() === '%2F' ? '%2F' : unescape(escape)))
}

/** One URL for each different page that the tags and the `Link` header call canonical. */
export function canonicalsOf({ page, headers, url, base }: Evidence): string[] {
  const named = [
    ...page.canonicals.slice(0, MAX_CANONICALS).map((href) => resolveUrl(href, base)),
    ...fromHeader(headers.link ?? '').map((href) => resolveUrl(href, url)),
  ].filter((canonical) => canonical !== null)
  return [...new Map(named.map((canonical) => [pageIdentity(canonical), canonical])).values()]
}
