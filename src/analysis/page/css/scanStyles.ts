import type { Work } from '../../work'
import type { PageFacts, StyleFacts } from '../facts'
import { AROUND_MAIN_TEXT, IN_PARAGRAPH } from '../html/context'
import type { PageElement } from '../html/tree'
import { Box } from './box'
import { Cascade } from './cascade'
import { hasSmallText, tooSmallToTap, tooWide } from './faults'
import { Matcher } from './matching'
import { appliesOnPhone } from './media'
import { readSheet, type SheetListener } from './sheet'

const STEPS_PER_PAUSE = 4000
const STEPS_PER_ELEMENT = 16
const MAX_STEPS_FOR_ONE = 60_000
const MAX_STEPS = 12_000_000

/** Finds the faults in the CSS that applies on a phone to the elements of a page. `sheets` are in document order. */
export function* scanStyles(page: PageFacts, sheets: { css: string; media: string | null }[]): Work<StyleFacts> {
  const matcher = new Matcher()
  if (sheets.length > 0) yield* matcher.learn(page.elements)

  const cascade = new Cascade(matcher)
  const fonts: StyleFacts['fonts'] = { total: 0, withoutDisplay: [] }
  let sawEverySheet = sheets.filter(mayApply).length >= page.styles.filter(mayApply).length
  const listener: SheetListener = {
    block: (scope, text) => (scope.selectors === '@font-face' ? addFont(fonts, text) : cascade.addRule(scope, text)),
    layer: (name) => cascade.addLayer(name),
    importsSheet: (rule) => (sawEverySheet &&= /font/i.test(rule)),
  }
  for (const { css, media } of sheets) {
    yield* readSheet(css, media, listener)
    yield
  }

  const boxes = yield* styleElements(page.elements, cascade, matcher)
  return { ...(yield* findSizeFaults(page, boxes)), smallText: yield* findSmallText(boxes, sawEverySheet), fonts }
}

function mayApply({ media }: { media: string | null }): boolean {
  return appliesOnPhone(media) !== false
}

function addFont(fonts: StyleFacts['fonts'], declarations: string): void {
  // A font that is embedded in the sheet has nothing to wait for.
  if (!/url\(\s*(?!["']?data:)\S/i.test(declarations)) return
  fonts.total++
  if (/font-display\s*:/i.test(declarations)) return
  fonts.withoutDisplay.push(/font-family\s*:\s*["']?([^"';]*)/i.exec(declarations)?.[1]!.trim() ?? '@font-face')
}

/** The visible elements with their styles. If matching takes too many steps, the rest of the page goes unjudged. */
function* styleElements(elements: PageElement[], cascade: Cascade, matcher: Matcher): Work<Box[]> {
  const boxes: Box[] = []
  let pauseAt = 0
  for (let at = 0; at < elements.length && matcher.steps < MAX_STEPS; at++) {
    const element = elements[at]!
    const parent = element.parent === null ? null : boxes[element.parent.index]!
    matcher.limit = matcher.steps + MAX_STEPS_FOR_ONE
    const sources = parent?.hidden ? [] : cascade.sourcesOf(element)
    if (matcher.steps > matcher.limit) break
    boxes.push(new Box(element, parent, sources))
    matcher.steps += STEPS_PER_ELEMENT + sources.length + element.depth
    if (matcher.steps > pauseAt) {
      pauseAt = matcher.steps + STEPS_PER_PAUSE
      yield
    }
  }
  const visible = boxes.filter((box) => !box.hidden)
  for (let at = visible.length - 1; at >= 0; at--) {
    const box = visible[at]!
    box.text += box.element.ownText
    if (box.parent !== null) box.parent.text += box.text
  }
  return visible
}

function* findSizeFaults(page: PageFacts, boxes: Box[]): Work<Pick<StyleFacts, 'wide' | 'smallTargets'>> {
  const labelledIds = new Set(page.labelledIds)
  const root = new Set<string>()
  const elements = new Set<string>()
  const smallTargets = new Set<string>()
  for (let at = 0; at < boxes.length; at++) {
    const box = boxes[at]!
    if (at % 64 === 0) yield
    if (box.sources.length === 0) continue
    const wide = tooWide(box, boxes[0]!.text)
    if (wide !== null) (box.element.depth <= 1 ? root : elements).add(wide)
    const small = tooSmallToTap(box, labelledIds)
    if (small !== null) smallTargets.add(small)
  }
  return { wide: { root: [...root], elements: [...elements] }, smallTargets: [...smallTargets] }
}

/** Small text is the body text when it makes up most of the main text, or most of its paragraphs. */
function* findSmallText(boxes: Box[], sawEverySheet: boolean): Work<StyleFacts['smallText']> {
  const causes = new Map<string, Share>()
  const whole: Share = { text: 0, paragraphs: 0 }
  const small: Share = { text: 0, paragraphs: 0 }
  for (let at = 0; at < boxes.length; at++) {
    const box = boxes[at]!
    if (at % 128 === 0) yield
    if (box.element.ownText === 0) continue
    addText(whole, box.element)
    // `html { font-size: 62.5% }` only sets the size of a rem: the body's size may be in a sheet that we didn't see.
    if (!hasSmallText(box) || (box.fontFrom!.parent === null && !sawEverySheet)) continue
    const cause = box.fontFrom!.blame('font-size')
    if (!causes.has(cause)) causes.set(cause, { text: 0, paragraphs: 0 })
    addText(causes.get(cause)!, box.element)
    addText(small, box.element)
  }
  const measure = small.text > whole.text / 2 ? 'text' : small.paragraphs > whole.paragraphs / 2 ? 'paragraphs' : null
  const smallText: StyleFacts['smallText'] = { body: [], other: [] }
  for (const [cause, share] of causes) smallText[measure && share[measure] > 0 ? 'body' : 'other'].push(cause)
  return smallText
}

/** Characters of main text, and of the paragraphs in it. */
interface Share {
  text: number
  paragraphs: number
}

function addText(share: Share, { ownText, context }: PageElement): void {
  if (context & AROUND_MAIN_TEXT) return
  share.text += ownText
  if (context & IN_PARAGRAPH) share.paragraphs += ownText
}
