import type { ImageFact } from '../facts'
import { appliesOnPhone, SCREEN } from '../css/media'
import { HIDDEN } from './context'
import { attribute, isFilled, keyword, type Tag } from './tags'
import type { PageElement } from './tree'

const LAZY_SET = /^data-(?:lazy-?)?srcset$/
const LAZY_URL =
  /^(?:data-(?:[\w-]+-)?(?:src|lazy|lazyload|lazysrc|original|echo)|lazy-?(?:src|source)|nitro-lazy-src)$/
const DECODABLE = /^(?:|image\/(?:avif|webp|jpe?g|png|apng|gif|svg\+xml))$/
const CANDIDATE = /[\s,]*(\S*[^\s,])(?:,+(?=\s|$)|([^,]*))/y
const PIXELS = /^(\d*\.?\d+)\s*(?:px)?$/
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
  const style = tag.attributes.style ?? ''
  const width = sizesOf(tag, 'width')
  const height = sizesOf(tag, 'height')
  const declared = [width, height].map((sizes) => Number(PIXELS.exec(sizes[0] ?? '')?.[1])).filter((px) => px >= 0)
  const largest = declared.length > 0 ? Math.max(...declared) : Infinity
  // A lazy-loader's placeholder may be declared at one pixel, and still stands for a real image.
  const isTracker = largest <= 1 && deferred === ''
  return {
    url: pictureUrl || deferred || fromSet(attribute(tag, 'srcset')) || (attribute(tag, 'src')?.trim() ?? ''),
    alt: attribute(tag, 'alt'),
    ignored: (context & HIDDEN) !== 0 || isTracker,
    lazy: keyword(tag, 'loading') === 'lazy' || deferred !== '',
    small: largest <= 100,
    reservesSpace: (width.some(isLength) && height.some(isLength)) || RESERVING_STYLE.test(style),
  }
}

/** The sizes that an image declares on one axis: in its style, which wins, and in its attribute. */
function sizesOf(tag: Tag, axis: 'width' | 'height'): string[] {
  const styled = tag.attributes.style === undefined ? '' : (STYLED_SIZE[axis].exec(tag.attributes.style)?.[1] ?? '')
  return [styled.trim().toLowerCase(), keyword(tag, axis)].filter((size) => size !== '' && size !== 'auto')
}

function isLength(size: string): boolean {
  return parseFloat(size) > 0 && !size.includes('%')
}

function lazyUrl(tag: Tag): string {
  let url = ''
  for (const name in tag.attributes) {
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
