import { HIRAGANA, INVISIBLE, KANJI, KATAKANA, LETTERS } from './letters'

const FULL_WIDTH =
  /[\u1100-\u115f\u2e80-\u303e\u3041-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff01-\uff60\uffe0-\uffe6]|[\ud840-\ud8bf][\udc00-\udfff]/g
const ASTRAL = /[\ud800-\udbff][\udc00-\udfff]/g
const UNIT = new RegExp(`[${LETTERS}]+|[${KANJI}${HIRAGANA}${KATAKANA}]`, 'g')
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i', ς: 'σ' }

/** The length of a text in characters, where a full-width one counts 2. */
export function textLength(text: string): number {
  return text.normalize('NFC').replace(FULL_WIDTH, '__').replace(ASTRAL, '_').length
}

/** Whether a text holds a phrase as whole words, whatever the case, accents and punctuation. */
export function holdsPhrase(text: string, phrase: string): boolean {
  const wanted = fold(phrase)
  return wanted !== '' && ` ${fold(text)} `.includes(` ${wanted} `)
}

/** Bare words with a space between them. Japanese marks no word ends, so each of its characters stands alone. */
function fold(text: string): string {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßœæøłıς]/g, (letter) => PLAIN_LETTERS[letter]!)
    .normalize('NFC')
  return bare.match(UNIT)?.join(' ') ?? ''
}
