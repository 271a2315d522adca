import type { Evidence } from '../evidence'
import { KB, LIMITS } from '../gather/limits'
import type { ImageFact } from '../page'
import { resolveUrl } from '../url'
import { check, green, orange, red, type Verdict } from './check'
import { byShare, SAMPLE_MESSAGES, sampleByShare, SHARE_MESSAGES } from './rules'

const EAGER_IMAGES = 3
const WORTH_CONVERTING = 8 * KB
const MODERN_FORMAT = /^image\/(?:webp|avif|jxl|svg\+xml)$/
const NOT_WORTH_DEFERRING = /^$|^data:|\.svgz?(?:[?#]|$)/i

function byCount(count: number, limit: number): Verdict<'ok' | 'many'> {
  return count <= limit ? green('ok', { count }) : (count <= 2 * limit ? orange : red)('many', { count })
}

/** The images that lazy loading would help: each file once, and none that is small or a drawing. */
function deferrable({ page, base, images }: Evidence): ImageFact[] {
  const drawings = images.read.filter(({ type }) => type === 'image/svg+xml').map(({ url }) => url)
  const seen = new Set<string>()
  return page.images.filter(({ url, ignored, small }) => {
    if (ignored || small || seen.has(url) || NOT_WORTH_DEFERRING.test(url)) return false
    seen.add(url)
    return drawings.length === 0 || !drawings.includes(resolveUrl(url, base) ?? '')
  })
}

export const optimization = [
  check('cssCount', 1, ['ok', 'many'], ({ stylesheets }) => byCount(stylesheets.found, 10)),

  check('jsCount', 1, ['ok', 'many'], ({ scripts }) => byCount(scripts.found, 15)),

  check('cssMinified', 1, SAMPLE_MESSAGES, ({ stylesheets }) =>
    sampleByShare(stylesheets, LIMITS.tinyBytes, (file) => file.minified),
  ),

  check('jsMinified', 1, SAMPLE_MESSAGES, ({ scripts }) =>
    sampleByShare(scripts, LIMITS.tinyBytes, (file) => file.minified),
  ),

  check('compression', 2, ['ok', 'tiny', 'dated', 'missing', 'unknown'], ({ encoding, bytes }) => {
    const coding = encoding?.trim().toLowerCase() ?? ''
    if (/\b(?:gzip|br|zstd)\b/.test(coding)) return green('ok', { encoding: coding })
    if (bytes < LIMITS.tinyBytes) return green('tiny')
    if (encoding === null) return orange('unknown')
    if (/\b(?:deflate|compress)\b/.test(coding)) return orange('dated', { encoding: coding })
    return red('missing', { kilobytes: Math.round(bytes / KB) })
  }),

  check('lazyImages', 1, SHARE_MESSAGES, (evidence) => {
    const later = deferrable(evidence).slice(EAGER_IMAGES)
    const eager = later.filter((image) => !image.lazy).map((image) => image.url)
    return byShare(eager, later.length)
  }),

  check('imageWeight', 2, SAMPLE_MESSAGES, ({ images }) =>
    sampleByShare(images, 0, (file) => file.bytes < LIMITS.imageBytes),
  ),

  check('imageFormats', 1, SAMPLE_MESSAGES, ({ images }) =>
    sampleByShare(images, WORTH_CONVERTING, (file) => MODERN_FORMAT.test(file.type)),
  ),
]
