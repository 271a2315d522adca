import type { ImageFact } from '../facts'
import { appliesOnPhone, SCREEN } from '../css/media'
import { HIDDEN } from './context'
import { attribute, isFilled, keyword, type Tag } from './tags'
import type { PageElement } from './tree'

const LAZY_SET = /^data-(?:lazy-?)?srcset$/
const LAZY_URL = /^(?:data-(?:[\w-]+-)?(?:src|lazy|lazyload|lazysrc|original|echo)|lazy-(?:src|source)|nitro-lazy-src)$/
const DECODABLE = /^(?:|image\/(?:avif|webp|jpe?g|png|apng|gif|svg\+xml))$/
const CANDIDATE = /[\s,]*(\S*[^\s,])(?:,+(?=\s|$)|([^,]*))/y
const PIXELS = /^\s*\d{1,9}(?:\.\d+)?(?:px)?\s*$/i
const RESERVING_STYLE = /(?:^|[;\s])(?:aspect-ratio\s*:\s*(?:auto\s+)?[\d.v]|position\s*:\s*(?:absolute|fixed))/i
const STYLED_SIZE = {
  width: /(?:^|[;\s])width\s*:\s*([^;!]*)/i,
  height: /(?:^|[;\s])height\s*:\s*([^;!]*)/i,
}

/** The URL that a `<source>` in a `<picture>` gives a phone; `''` if the phone passes it over. */
export function sourceUrl(tag: Tag): string {
  const usable = DECODABLE.test(keyword(tag, 'type')) && appliesOnPhone(attribute(tag, 'media')) === true
  return usable ? lazyUrl(tag) || fromSet(attribute(tag, 'srcset')) : ''
}

export function readImage({ tag, context }: PageElement, pictureUrl: string): ImageFact {
  const deferred = lazyUrl(tag)
  const { style, width = '', height = '' } = tag.attributes
  const styledWidth = style === undefined ? '' : styledSize(style, 'width')
  const styledHeight = style === undefined ? '' : styledSize(style, 'height')
  const declared = Math.max(inPixels(styledWidth || width), inPixels(styledHeight || height))
  const largest = declared < 0 ? Infinity : declared
  const hasSize = (isLength(width) || isLength(styledWidth)) && (isLength(height) || isLength(styledHeight))
  // A lazy-loader's placeholder may be declared at one pixel, and still stands for a real image.
  const isTracker = largest <= 1 && deferred === ''
  return {
    url: pictureUrl || deferred || fromSet(attribute(tag, 'srcset')) || (attribute(tag, 'src')?.trim() ?? ''),
    alt: attribute(tag, 'alt'),
    ignored: (context & HIDDEN) !== 0 || isTracker,
    lazy: keyword(tag, 'loading') === 'lazy' || deferred !== '',
    small: largest <= 100,
    reservesSpace: hasSize || (style !== undefined && RESERVING_STYLE.test(style)),
  }
}

function styledSize(style: string, axis: 'width' | 'height'): string {
  const size = STYLED_SIZE[axis].exec(style)?.[1]!.trim().toLowerCase() ?? ''
  return size === 'auto' ? '' : size
}

/** A size in pixels, or -1 if it is given another way or not at all. */
function inPixels(size: string): number {
  return PIXELS.test(size) ? parseFloat(size) : -1
}

function isLength(size: string): boolean {
  return parseFloat(size) > 0 && !size.includes('%')
}

function lazyUrl(tag: Tag): string {
  let url = ''
  for (const name in tag.attributes) {
    if (!name.includes('-')) continue
    if (LAZY_SET.test(name) && isFilled(tag, name)) return fromSet(attribute(tag, name))
    if (url === '' && LAZY_URL.test(name) && /[./]/.test(tag.attributes[name]!)) url = attribute(tag, name)!.trim()
  }
  return url
}

/** The smallest candidate of a `srcset` that is sharp across the phone's screen, or else the largest. */
function fromSet(srcset: string | null): string {
  if (srcset === null) return ''
  let best = ''
  let bestDensity = 0
  CANDIDATE.lastIndex = 0
  for (let match = CANDIDATE.exec(srcset); match !== null; match = CANDIDATE.exec(srcset)) {
    const descriptor = match[2]?.trim() ?? ''
    const density = (parseFloat(descriptor) || 1) / (descriptor.endsWith('w') ? SCREEN.width : 1)
    const better =
      bestDensity < SCREEN.density ? density > bestDensity : density >= SCREEN.density && density < bestDensity
    if (better) {
      best = match[1]!
      bestDensity = density
    }
  }
  return best
}
