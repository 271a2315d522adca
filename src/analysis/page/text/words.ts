import type { Work } from '../../work'
import { byPieces, inBatches } from './batches'
import { HIRAGANA, KANJI, KATAKANA, LETTERS, UNSPACED } from './letters'

const WORD = new RegExp(`[${LETTERS}][^\\s\\u2014\\u3000-\\u9fff\\uff0c\\uff66-\\uff9f]*`, 'g')
const KATAKANA_RUN = new RegExp(`[${KATAKANA}]+`, 'g')
const HALF_WORDS = new RegExp(`[${KANJI}${HIRAGANA}]+`, 'g')

/** In Japanese and Chinese, two kanji or hiragana count as a word, as does each katakana or Latin run. */
export function* countWords(blocks: string[]): Work<number> {
  const wordsByPiece = byPieces((piece) => piece.match(WORD)?.length ?? 0)
  let words = 0
  yield* inBatches(blocks, ' ', (text) => {
    const counts = wordsByPiece(text)
    for (let at = 0; at < counts.length; at++) words += counts[at]!
    if (!UNSPACED.test(text)) return
    words += (text.match(KATAKANA_RUN)?.length ?? 0) + (text.match(HALF_WORDS)?.join('').length ?? 0) / 2
  })
  return Math.ceil(words)
}
