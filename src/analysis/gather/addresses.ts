import type { PageFacts } from '../page'
import { hostnameOf, resolveUrl } from '../url'
import type { Work } from '../work'

const URLS_PER_STEP = 32
/** Nothing to request, or an address that only means something to Cloudflare's scripts. */
const NOT_A_PAGE = /^\s*(?:#|$|mailto:|tel:|javascript:)|\/cdn-cgi\/(?:l\/email-protection|content\?)/i

/** Each distinct reference that names an http(s) resource, with its URL, in the page's order. */
export type Resolved = Map<string, string>

export interface FileAddresses {
  base: string
  stylesheets: Resolved
  scripts: Resolved
  images: Resolved
}

export interface LinkAddresses {
  internal: string[]
  external: string[]
}

function* resolveAll(references: string[], base: string, skipped = /^(?:$|data:)/i): Work<Resolved> {
  const resolved: Resolved = new Map()
  let count = 0
  for (const reference of references) {
    if (++count % URLS_PER_STEP === 0) yield
    if (resolved.has(reference) || skipped.test(reference)) continue
    const url = resolveUrl(reference, base)
    if (url) resolved.set(reference, url)
  }
  return resolved
}

export function distinctUrls(resolved: Resolved): string[] {
  return [...new Set(resolved.values())]
}

export function* findFiles(page: PageFacts, pageUrl: string): Work<FileAddresses> {
  const base = resolveUrl(page.baseHref ?? '', pageUrl) ?? pageUrl
  const stylesheets = page.styles.flatMap((style) => ('href' in style ? style.href : []))
  const images = page.images.filter((image) => !image.ignored).map((image) => image.url)
  return {
    base,
    stylesheets: yield* resolveAll(stylesheets, base),
    scripts: yield* resolveAll(page.scripts, base),
    images: yield* resolveAll(images, base),
  }
}

function siteOf(url: string): string {
  const host = hostnameOf(url)
  return host.startsWith('www.') ? host.slice(4) : host
}

/** The distinct URLs that a page links to, other than its own. */
export function* findLinks(page: PageFacts, pageUrl: string, base: string): Work<LinkAddresses> {
  const site = siteOf(pageUrl)
  const links: LinkAddresses = { internal: [], external: [] }
  let count = 0
  for (const url of distinctUrls(yield* resolveAll(page.links, base, NOT_A_PAGE))) {
    if (++count % URLS_PER_STEP === 0) yield
    if (url !== pageUrl) links[siteOf(url) === site ? 'internal' : 'external'].push(url)
  }
  return links
}
