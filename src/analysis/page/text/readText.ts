import type { Work } from '../../work'
import type { PageFacts, PageText, TextFacts } from '../facts'
import { IN_ARTICLE, IN_BUTTON, IN_LABEL, IN_MAIN } from '../html/context'
import type { PageElement } from '../html/tree'
import { findKeyPhrase } from './keyPhrase'
import { countWords } from './words'

/** A class or id that names something around the content, after a site's short prefix at most. */
const FURNITURE_NAME =
  /(?:^|\s)(?!(?:has|no|is|tag)[-_])(?:[a-z]{1,3}[-_])?(?:comments?|commentlist|modal|overlay|popup|newsletter|breadcrumbs?|related|cookies?[-_]?(?:banner|bar|consent|notice))(?![a-z])/i
const MIN_CONTENT = 200

/** Counts the words of the main text, and finds its key phrase. */
export function* readText({ text }: PageFacts): Work<TextFacts> {
  const { content, inZone } = yield* topicalBlocks(text)
  const keyPhrase = (yield* findKeyPhrase(content)) ?? (yield* findKeyPhrase(inZone))
  return { words: yield* countWords(text.blocks), keyPhrase }
}

/** The blocks in `<main>`, or else in an `<article>`, and those of them that aren't furniture. */
function* topicalBlocks({ prose, holders }: PageText): Work<{ content: string[]; inZone: string[] }> {
  let present = 0
  for (let at = 0; at < holders.length; at++) present |= holders[at]!.context
  const zone = present & IN_MAIN || present & IN_ARTICLE

  const known = new Map<PageElement, boolean>()
  const inZone: string[] = []
  const content: string[] = []
  let contentLength = 0
  for (let at = 0; at < prose.length; at++) {
    if (at % 256 === 0) yield
    const holder = holders[at]!
    if ((holder.context & zone) !== zone) continue
    inZone.push(prose[at]!)
    if (holder.context & (IN_BUTTON | IN_LABEL) || isFurniture(holder, known)) continue
    content.push(prose[at]!)
    contentLength += prose[at]!.length
  }
  // With next to nothing left, what looked like furniture is the content: a forum's comments, say.
  return { content: contentLength >= MIN_CONTENT ? content : [], inZone }
}

function isFurniture(element: PageElement, known: Map<PageElement, boolean>): boolean {
  const { tag, parent } = element
  if (element.depth <= 1 || tag.context & IN_MAIN) return false
  let answer = known.get(element)
  if (answer === undefined) {
    const { id, class: classes } = tag.attributes
    answer =
      isFurniture(parent!, known) ||
      tag.role.endsWith('dialog') ||
      (classes !== undefined && FURNITURE_NAME.test(classes)) ||
      (id !== undefined && FURNITURE_NAME.test(id))
    known.set(element, answer)
  }
  return answer
}
