import type { Work } from '../../work'
import type { PageFacts, TextFacts } from '../facts'
import { findKeyPhrase } from './keyPhrase'
import { countWords } from './words'

/** Counts the words of the main text, and finds its key phrase. */
export function* readText({ text }: PageFacts): Work<TextFacts> {
  const { all, main, article } = text.prose
  const prose = main.length > 0 ? main : article.length > 0 ? article : all
  return { words: yield* countWords(text.blocks), keyPhrase: yield* findKeyPhrase(prose) }
}
