import { parseJson } from '../json'
import { check, green, orange, red } from './check'
import { imagesByShare } from './images'
import { listing } from './measured'
import { byShare, fromCss, SAMPLE_MESSAGES, SHARE_MESSAGES } from './rules'

const WRAPPER_START = /^(?:(?:\/\/|\/\*)?\s*(?:<!\[CDATA\[|<!--)(?:\s*\*\/)?\s*)+/
const WRAPPER_END = /(?:(?:\/\/|\/\*)?\s{0,8}(?:\]\]>|-->)(?:\s{0,8}\*\/)?\s{0,8}){1,2}$/

function isOnlyWrapped(block: string): boolean {
  const inner = block.trim().replace(WRAPPER_START, '').replace(WRAPPER_END, '')
  return inner !== block.trim() && parseJson(inner) !== undefined
}

/** Names a block by its place and its type, since its text is the page's own code. */
function labelOf(block: string, index: number): string {
  const type = /["']@type["']\s*:\s*["'](\w{1,60})/.exec(block)?.[1]
  return `JSON-LD #${index + 1}${type ? ` (${type})` : ''}`
}

export const ai = [
  check('landmarks', 2, ['ok', 'noMain', 'onlyMain', 'missing'], ({ page: { landmarks } }) => {
    const present = (['main', 'nav', 'header', 'footer'] as const).filter((name) => landmarks[name])
    if (present.length === 0) return red('missing')
    const measured = { landmarks: present.join(', ') }
    if (!landmarks.main) return orange('noMain', measured)
    return present.length > 1 ? green('ok', measured) : orange('onlyMain', measured)
  }),

  check('labeledControls', 2, SHARE_MESSAGES, ({ page: { controls } }) => byShare(controls.unlabeled, controls.total)),

  check('imageDimensions', 2, SHARE_MESSAGES, ({ page }) => imagesByShare(page, (image) => image.reservesSpace)),

  check('fontDisplay', 1, SAMPLE_MESSAGES, (evidence) => {
    const { withoutDisplay, total } = evidence.styles.fonts
    return fromCss(evidence, byShare(withoutDisplay, total))
  }),

  check('jsonLdPresent', 2, ['ok', 'microdata', 'missing'], ({ page }) => {
    const count = page.jsonLd.length
    return count > 0
      ? green('ok', { count })
      : page.hasMicrodata
        ? orange('microdata', { count })
        : red('missing', { count })
  }),

  check('jsonLdValid', 2, ['ok', 'none', 'wrapped', 'invalid'], ({ page: { jsonLd } }) => {
    const failing = jsonLd.flatMap((block, index) => (parseJson(block) === undefined ? { block, index } : []))
    const labels = failing.map(({ block, index }) => labelOf(block, index))
    const measured = { invalid: failing.length, total: jsonLd.length, ...listing(labels) }
    if (failing.length === 0) return jsonLd.length > 0 ? green('ok', measured) : orange('none', measured)
    return failing.every(({ block }) => isOnlyWrapped(block)) ? orange('wrapped', measured) : red('invalid', measured)
  }),
]
