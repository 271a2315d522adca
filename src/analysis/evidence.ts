import type { HeaderMap } from './gather/fetcher'
import type { CharsetSource, PageFacts, StyleFacts, TextFacts } from './page'

/** Everything that the checks judge. A failed request is a fact like any other. */
export interface Evidence {
  /** The final URL. */
  url: string
  /** What the page's own URLs resolve against. */
  base: string
  status: number
  headers: HeaderMap
  httpVersion?: string
  /** The URLs that redirected on the way to the page. */
  redirects: string[]
  bytes: number
  /** The page's `Content-Encoding`: `''` if there is none, null if the platform won't tell. */
  encoding: string | null
  charset: CharsetSource
  page: PageFacts
  text: TextFacts
  styles: StyleFacts
  /** Stylesheets that a phone would apply, and that `styles` lacks because they couldn't be had. */
  unreadStyles: string[]
  robots: RobotsFinding
  sitemap: Finding
  favicon: Finding
  /** Null if none is linked. */
  manifest: ManifestFinding | null
  stylesheets: Sample<CodeFile>
  scripts: Sample<CodeFile>
  images: Sample<ImageFile>
  links: Sample<Link>
  /** Distinct links to other pages of this host. */
  internalLinks: number
}

/** What came of asking for a required resource. `invalid` is an answer of 200 with something else in it. */
export interface Finding {
  state: 'found' | 'missing' | 'invalid' | 'refused' | 'unreachable'
  url: string
  status?: number
}

export interface RobotsFinding extends Finding {
  /** The crawlers that may not read the page. */
  blocked: string[]
  sitemaps: string[]
}

/** `embedded` is a manifest in a `data:` URL. */
export type ManifestFinding = (Finding & { name?: string }) | { state: 'embedded' }

/** Resources of one kind: how many distinct ones the page names, and what came of those that were asked for. */
export interface Sample<Item> {
  found: number
  read: Item[]
  unread: string[]
}

export interface CodeFile {
  url: string
  bytes: number
  minified: boolean
  registersServiceWorker: boolean
}

export interface ImageFile {
  url: string
  /** The file's size, or the weight limit if the file is heavier and doesn't declare its size. */
  bytes: number
  type: string
}

export interface Link {
  url: string
  state: 'working' | 'broken' | 'silent' | 'unverified'
}
