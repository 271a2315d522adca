import type { PageElement } from './html/tree'

/**
 * What a browser that runs no script sees in a page. Texts are entity-decoded, with ASCII whitespace collapsed and
 * trimmed. URLs are entity-decoded and as written: neither resolved nor made distinct.
 */
export interface PageFacts {
  /** Every `<title>` outside `<svg>`, empty ones included. */
  titles: string[]
  /** The first description that isn't empty; `''` if there are only empty ones. */
  description: string | null
  canonicals: string[]
  baseHref: string | null
  lang: string | null
  openGraph: { title: boolean; description: boolean; image: boolean }
  /** Meta tags named robots, googlebot or bingbot. The name is in lower case. */
  robotsTags: { name: string; content: string }[]
  /** The content of each viewport tag. */
  viewports: string[]
  /** The content of the last viewport tag. */
  viewport: string | null
  hasMetaCsp: boolean
  icons: string[]
  manifest: string | null
  /** Linked stylesheets and `<style>` elements, in document order. */
  styles: StyleSource[]
  /** External scripts, with `nomodule` ones and those whose `type` holds them back until consent or a first touch. */
  scripts: string[]
  /** An inline script registers a service worker. */
  registersServiceWorker: boolean
  /** The raw text of each JSON-LD block. */
  jsonLd: string[]
  /** Microdata or RDFa. */
  hasMicrodata: boolean
  /** The `href` of every link. */
  links: string[]
  images: ImageFact[]
  headings: HeadingFact[]
  /** By element or by role. */
  landmarks: { main: boolean; nav: boolean; header: boolean; footer: boolean }
  /** Visible buttons and fields, and a short selector such as `input#email` for each one that has no name. */
  controls: { total: number; unlabeled: string[] }
  /** The ids that a `<label for>` with text names. */
  labelledIds: string[]
  /** A meta tag, anywhere, names a known encoding. */
  hasMetaCharset: boolean
  text: PageText
  /** What CSS is matched against: `html`, `body`, then each element after its parent. */
  elements: PageElement[]
}

/** The main text in blocks, with whitespace as written. */
export interface PageText {
  blocks: string[]
  /** The blocks that aren't wholly a link, with a `|` in place of each link's text, and the element that holds each. */
  prose: string[]
  holders: PageElement[]
}

export type StyleSource = { href: string; media: string | null } | { css: string; media: string | null }

export interface ImageFact {
  /** The URL that a phone would load; `''` if there is none. */
  url: string
  alt: string | null
  /** Hidden, or a 1-pixel tracker: no check judges it. */
  ignored: boolean
  /** `loading="lazy"`, or a lazy-loader's attribute. */
  lazy: boolean
  /** Declared at 100 px or less. */
  small: boolean
  /** Has a width and a height that aren't percentages, an `aspect-ratio`, or an absolute position. */
  reservesSpace: boolean
}

export interface HeadingFact {
  level: number
  text: string
  inMainText: boolean
  /** Text follows before the next heading of the same or a higher rank, or the heading is wholly a link. */
  hasContent: boolean
}

export interface TextFacts {
  /** Words in the main text. */
  words: number
  keyPhrase: string | null
}

/** Offenders are short selectors with the value at fault, such as `.wrap { width: 960px }`. */
export interface StyleFacts {
  /** Fixed over 480 px: `root` lists `html` and `body`, `elements` the other non-media elements. */
  wide: { root: string[]; elements: string[] }
  smallTargets: string[]
  /** Set under 12 px: `body` lists body and paragraph text, `other` the rest. */
  smallText: { body: string[]; other: string[] }
  /** `@font-face` rules with a `url()`, and the family of each one that doesn't set `font-display`. */
  fonts: { total: number; withoutDisplay: string[] }
}

/** Where the page declares its encoding: `early` is a meta tag in the first 1,024 bytes, `late` one after them. */
export type CharsetSource = 'header' | 'bom' | 'early' | 'late' | 'none'
