import { textLength } from '../page'
import type { Measured } from '../report'
import { canonicalsOf, pageIdentity } from './canonicals'
import { check, green, orange, red, type Verdict } from './check'
import { readDirectives } from './directives'
import { listing } from './measured'

const LANGUAGE_TAG = /^[a-z]{2,3}(?:-[a-z\d]{1,8})*$/i
const LENGTH_MESSAGES = ['ok', 'short', 'long', 'missing'] as const

function byLength(text: string, min: number, max: number, more: Measured): Verdict<(typeof LENGTH_MESSAGES)[number]> {
  const length = textLength(text)
  const measured = { ...more, length }
  if (length === 0) return red('missing', measured)
  return length < min ? orange('short', measured) : length > max ? orange('long', measured) : green('ok', measured)
}

export const metadata = [
  check('titlePresent', 3, ['ok', 'several', 'missing'], ({ page: { titles } }) => {
    const title = titles[0] ?? ''
    if (title === '') return red('missing', { title })
    return titles.length > 1
      ? orange('several', { title, count: titles.length, ...listing(titles) })
      : green('ok', { title })
  }),

  check('titleLength', 2, LENGTH_MESSAGES, ({ page }) => byLength(page.titles[0] ?? '', 30, 60, {})),

  check('metaDescription', 3, LENGTH_MESSAGES, ({ page }) => {
    const description = page.description ?? ''
    return byLength(description, 70, 160, { description })
  }),

  check('canonical', 2, ['ok', 'other', 'conflict', 'missing'], (evidence) => {
    const canonicals = canonicalsOf(evidence)
    const [url] = canonicals
    if (url === undefined) return red('missing')
    if (canonicals.length > 1) return red('conflict', { count: canonicals.length, ...listing(canonicals) })
    return pageIdentity(url) === pageIdentity(evidence.url) ? green('ok', { url }) : orange('other', { url })
  }),

  check('htmlLang', 1, ['ok', 'malformed', 'missing'], ({ page }) => {
    const lang = page.lang?.trim() ?? ''
    if (lang === '') return red('missing', { lang })
    return LANGUAGE_TAG.test(lang) ? green('ok', { lang }) : orange('malformed', { lang })
  }),

  check('openGraph', 1, ['ok', 'some', 'missing'], ({ page: { openGraph } }) => {
    const absent = (['title', 'description', 'image'] as const).filter((tag) => !openGraph[tag])
    if (absent.length === 0) return green('ok')
    const measured = { failing: absent.length, ...listing(absent.map((tag) => `og:${tag}`)) }
    return absent.length < 3 ? orange('some', measured) : red('missing', measured)
  }),

  check('metaRobots', 3, ['ok', 'noSnippet', 'noindex'], (evidence) => {
    const { noindex, noSnippet } = readDirectives(evidence)
    if (noindex.length > 0) return red('noindex', listing(noindex))
    return noSnippet.length > 0 ? green('noSnippet', listing(noSnippet)) : green('ok')
  }),

  check('charset', 1, ['header', 'bom', 'early', 'late', 'missing'], ({ charset }) =>
    charset === 'none' ? red('missing') : charset === 'late' ? orange('late') : green(charset),
  ),
]
