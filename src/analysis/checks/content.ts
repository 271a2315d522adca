import type { Link } from '../evidence'
import { holdsPhrase, type HeadingFact, type PageFacts } from '../page'
import { check, green, orange, red, type Check } from './check'
import { imagesByShare } from './images'
import { coverage, listing } from './measured'
import { byShare, SHARE_MESSAGES, unlessUnread } from './rules'

const MAX_H1S = 100
/** An unclosed title or heading holds the rest of the page. */
const MAX_SEARCHED = 2000

function h1Texts(page: PageFacts): string[] {
  return page.headings.filter(({ level }) => level === 1).map(({ text }) => text)
}

function labelOf({ level, text }: HeadingFact): string {
  return text === '' ? `H${level}` : `H${level}: ${text}`
}

/** `textsOf` gives the text of each element in which the phrase should be, and none if the page has no such element. */
function keyPhraseIn(key: string, weight: 1 | 2, textsOf: (page: PageFacts) => string[]): Check {
  return check(key, weight, ['ok', 'absent', 'missing', 'unknown'], ({ page, text: { keyPhrase } }) => {
    const texts = textsOf(page)
    const measured = { phrase: keyPhrase ?? '' }
    if (texts.length === 0) return red('missing', measured)
    if (keyPhrase === null) return orange('unknown', measured)
    return texts.slice(0, MAX_H1S).some((text) => holdsPhrase(text.slice(0, MAX_SEARCHED), keyPhrase))
      ? green('ok', measured)
      : orange('absent', measured)
  })
}

export const content = [
  check('singleH1', 2, ['ok', 'several', 'missing'], ({ page }) => {
    const texts = h1Texts(page)
    const count = texts.length
    if (count === 0) return red('missing', { count })
    if (count === 1) return green('ok', { count })
    return orange('several', { count, ...listing(texts.map((text) => text || 'H1')) })
  }),

  check('headingOrder', 1, ['ok', 'skipped', 'noHeadings'], ({ page: { headings } }) => {
    if (headings.length === 0) return orange('noHeadings')
    const skips = headings.flatMap((heading, index) => {
      const previous = headings[index - 1]?.level ?? heading.level
      return heading.level > previous + 1 ? `H${previous} → ${labelOf(heading)}` : []
    })
    const measured = { failing: skips.length, total: headings.length, ...listing(skips) }
    return skips.length > 0 ? orange('skipped', measured) : green('ok', measured)
  }),

  check('headingParagraphs', 1, [...SHARE_MESSAGES, 'noHeadings'], ({ page }) => {
    if (page.headings.length === 0) return orange('noHeadings')
    const headings = page.headings.filter((heading) => heading.inMainText)
    return byShare(headings.filter((heading) => !heading.hasContent).map(labelOf), headings.length)
  }),

  keyPhraseIn('keyPhraseInTitle', 2, ({ titles: [title] }) => (title ? [title] : [])),

  keyPhraseIn('keyPhraseInH1', 1, h1Texts),

  keyPhraseIn('keyPhraseInDescription', 1, ({ description }) => (description ? [description] : [])),

  check('wordCount', 2, ['ok', 'few'], ({ text: { words } }) =>
    words >= 300 ? green('ok', { words }) : (words >= 100 ? orange : red)('few', { words }),
  ),

  check('internalLinks', 2, ['ok', 'missing'], ({ internalLinks: count }) =>
    count > 0 ? green('ok', { count }) : red('missing', { count }),
  ),

  check('brokenLinks', 3, ['none', 'ok', 'unverified', 'silent', 'broken', 'unknown'], ({ links }) => {
    const urls = (state: Link['state']): string[] =>
      links.read.filter((link) => link.state === state).map(({ url }) => url)
    const [broken, silent, unverified] = [urls('broken'), urls('silent'), urls('unverified')]
    const measured = {
      total: links.read.length,
      broken: broken.length,
      silent: silent.length,
      unverified: unverified.length,
      ...coverage(links),
    }
    if (broken.length > 0) return red('broken', { ...measured, ...listing(broken) })
    if (silent.length > 0) return orange('silent', { ...measured, ...listing(silent) })
    const message = unverified.length > 0 ? 'unverified' : links.found > 0 ? 'ok' : 'none'
    return unlessUnread(links.unread, green(message, { ...measured, ...listing(unverified) }))
  }),

  check('imageAlt', 2, SHARE_MESSAGES, ({ page }) => {
    const empty = page.images.filter(({ ignored, alt }) => !ignored && alt?.trim() === '').length
    return imagesByShare(page, (image) => image.alt !== null, { empty })
  }),
]
