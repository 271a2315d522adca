import { check, green, orange, red } from './check'
import { coverage, listing } from './measured'
import { byFinding, FINDING_MESSAGES, fromCss } from './rules'

const PHONE_WIDTH = 480

function readViewport(content: string): { fits: boolean; zooms: boolean; fixedWidth: number | null } {
  const pairs = content
    .toLowerCase()
    .replace(/ ?= ?/g, '=')
    .split(/[\s,;]+/)
  const settings = new Map(pairs.map((pair) => pair.split('=', 2) as [string, string]))
  const amount = (name: string): number => parseFloat(settings.get(name) ?? '')
  const fixedWidth = amount('width') > PHONE_WIDTH ? amount('width') : null
  const locked = /^(?:no|false|0)/.test(settings.get('user-scalable') ?? '')
  const capped = amount('maximum-scale') >= 0 && amount('maximum-scale') < 2
  return {
    fits: fixedWidth === null && (settings.get('width') === 'device-width' || amount('initial-scale') === 1),
    zooms: !locked && !capped,
    fixedWidth,
  }
}

export const mobile = [
  check('viewport', 3, ['ok', 'unfit', 'noZoom', 'missing'], ({ page: { viewport } }) => {
    if (!viewport) return red('missing')
    const { fits, zooms } = readViewport(viewport)
    return fits && zooms ? green('ok', { viewport }) : orange(fits ? 'noZoom' : 'unfit', { viewport })
  }),

  check('fixedWidth', 2, ['ok', 'elements', 'page', 'unknown'], (evidence) => {
    const { root, elements } = evidence.styles.wide
    const { fixedWidth } = readViewport(evidence.page.viewport ?? '')
    const whole = fixedWidth === null ? root : [`viewport width=${fixedWidth}`, ...root]
    if (whole.length > 0) return red('page', listing([...whole, ...elements]))
    return fromCss(evidence, elements.length > 0 ? orange('elements', listing(elements)) : green('ok'))
  }),

  check('tapTargets', 1, ['ok', 'small', 'unknown'], (evidence) => {
    const { smallTargets } = evidence.styles
    return fromCss(evidence, smallTargets.length > 0 ? orange('small', listing(smallTargets)) : green('ok'))
  }),

  check('fontSize', 1, ['ok', 'some', 'body', 'unknown'], (evidence) => {
    const { body, other } = evidence.styles.smallText
    if (body.length > 0) return fromCss(evidence, red('body', listing([...body, ...other])))
    return fromCss(evidence, other.length > 0 ? orange('some', listing(other)) : green('ok'))
  }),

  check('manifest', 1, [...FINDING_MESSAGES, 'nameless', 'notLinked', 'unknown'], ({ manifest }) => {
    if (manifest === null) return orange('notLinked')
    if (manifest.state === 'embedded') return orange('unknown')
    return manifest.state === 'found' && !manifest.name
      ? orange('nameless', { url: manifest.url })
      : byFinding(manifest)
  }),

  check('serviceWorker', 1, ['ok', 'missing', 'unknown'], ({ page, scripts }) => {
    if (page.registersServiceWorker || scripts.read.some((file) => file.registersServiceWorker)) return green('ok')
    const { unread } = scripts
    if (unread.length === 0) return orange('missing', coverage(scripts))
    return orange('unknown', { unread: unread.length, ...listing(unread), ...coverage(scripts) })
  }),
]
