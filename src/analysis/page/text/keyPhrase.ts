import type { Work } from '../../work'
import { byPieces, inBatches } from './batches'
import { HIRAGANA, INVISIBLE, KANJI, KATAKANA, LETTERS, UNSPACED } from './letters'
import { isUnit, LANGUAGES, stopLanguages } from './stopWords'

/** A distinct word of the text, or a mark that no phrase runs across. */
interface Term {
  text: string
  count: number
  /** The two terms after its first occurrence, and how many of them have followed every occurrence. */
  next: Term | null
  afterNext: Term | null
  steady: number
}

const MAX_TERMS = 100_000
const MAX_LABEL = 12
const MAX_LETTERS = 60
const ELISION = "(?:[cdjlmnst]|[a-z]{0,6}qu|(?:a|da|de|ne|su|que)ll|un|quest)'"
/** A number with its Japanese counter, such as 2号機: one term, so that the counter can't become the phrase. */
const COUNTED = `[0-9\\uff10-\\uff19]{1,12}[${KANJI}]{1,2}(?![${KANJI}])`
const WORD = `[${LETTERS}]+(?:[-'._][${LETTERS}]+){0,8}`
const TOKEN = new RegExp(
  `${ELISION}(?=[${LETTERS}])|${COUNTED}|${WORD}|[${KANJI}]+|[${KATAKANA}]+|[${HIRAGANA}]+|\\S`,
  'g',
)
const IS_WORD = new RegExp(`^[${LETTERS}${KANJI}${KATAKANA}${HIRAGANA}]`)
const JAPANESE_CANDIDATE = new RegExp(`^[${KANJI}${KATAKANA}]{2}`)
const NUMBER = /^[\d\uff10-\uff19]+(?:[.,-]\d+)*[a-zºª]{0,4}$|^[〇一二三四五六七八九十百千万億]+[年月日時分円人個回]?$/

/**
 * The most frequent run of one to three words; of equals, the longer, then the earlier.
 *
 * No run is more frequent than its first word. So the winner starts with one of the most frequent words, and is
 * longer than that word only if the same words follow it every time: no table of word pairs is needed.
 */
export function* findKeyPhrase(blocks: string[]): Work<string | null> {
  const terms = yield* countTerms(yield* distinct(blocks))
  const repeated = terms.filter(({ count }) => count >= 2)
  yield
  const language = fittingLanguage(repeated)
  const mayBound = (term: Term): boolean => isContentWord(term.text, language)

  let best: Term[] = []
  let bestCount = 0
  for (let at = 0; at < repeated.length; at++) {
    if (at % 512 === 511) yield
    const term = repeated[at]!
    if (term.count < bestCount || !mayBound(term)) continue
    const run = longestRun(term, mayBound)
    if (term.count > bestCount || run.length > best.length) {
      best = run
      bestCount = term.count
    }
  }
  return best.length > 0 ? best.map(({ text }) => text).reduce(joinWords) : null
}

function* distinct(blocks: string[]): Work<string[]> {
  const seen = new Set<string>()
  for (let at = 0; at < blocks.length; at++) {
    let block = blocks[at]!.trim()
    // "Step 1" and "Step 2" are the same label.
    if (block.length <= MAX_LABEL) block = block.replace(/\d+$/, '0')
    seen.add(
      block.includes('\n') || block.includes('  ') || block.includes('\t')
        ? block.replace(/[ \t\r\n]{2,}|[\t\n]/g, ' ')
        : block,
    )
    if (at % 128 === 127) yield
  }
  return Array.from(seen)
}

/** The terms in the order of their first occurrence. */
function* countTerms(blocks: string[]): Work<Term[]> {
  const byText = new Map<string, Term>()
  const terms: Term[] = []
  const termOf = (text: string): Term => {
    let term = byText.get(text)
    if (term === undefined) {
      term = { text, count: 0, next: null, afterNext: null, steady: 2 }
      if (terms.length < MAX_TERMS) byText.set(text, (terms[terms.length] = term))
    }
    return term
  }
  const termsByPiece = byPieces((piece) => piece.match(TOKEN)?.map(termOf) ?? [])
  let last = termOf('|')
  let beforeLast = last

  yield* inBatches(blocks, ' | ', (batch) => {
    const pieces = termsByPiece(tidy(batch))
    for (let at = 0; at < pieces.length; at++) {
      const piece = pieces[at]!
      for (let inner = 0; inner < piece.length; inner++) {
        const term = piece[inner]!
        if ((last.next ??= term) !== term) last.steady = 0
        if (beforeLast.steady === 2 && (beforeLast.afterNext ??= term) !== term) beforeLast.steady = 1
        term.count++
        beforeLast = last
        last = term
      }
    }
  })
  return terms
}

function tidy(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(INVISIBLE, '').split('’').join("'").replace(/'s\b/g, '')
}

function fittingLanguage(terms: Term[]): number {
  const stops = terms
    .map(({ text, count }) => ({ languages: stopLanguages(text), count }))
    .filter((stop) => stop.languages)
  const hits = LANGUAGES.map((bit) => stops.reduce((sum, stop) => sum + (stop.languages & bit ? stop.count : 0), 0))
  return LANGUAGES[hits.indexOf(Math.max(...hits))]!
}

function isContentWord(word: string, language: number): boolean {
  if (word.length > MAX_LETTERS || stopLanguages(word) & language || NUMBER.test(word) || isUnit(word)) return false
  return UNSPACED.test(word) ? JAPANESE_CANDIDATE.test(word) : word.length >= 3 && !word.endsWith("'")
}

function longestRun(first: Term, mayBound: (term: Term) => boolean): Term[] {
  const { next, afterNext, steady } = first
  if (steady === 0 || next === null || !IS_WORD.test(next.text)) return [first]
  if (steady === 2 && afterNext !== null && mayBound(afterNext)) return [first, next, afterNext]
  return mayBound(next) ? [first, next] : [first]
}

function joinWords(left: string, right: string): string {
  return left.endsWith("'") || UNSPACED.test(left.slice(-1) + right[0]) ? left + right : `${left} ${right}`
}
