/** Control, direction and tag characters, which a reader of "What is sent" could not see. */
const INVISIBLE = /[\0-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\udb40[\udc00-\udc7f]/g
const LOOKS_LIKE_ADDRESS = /^\W?(?:\.{0,2}\/|www\.)|:\/\/|\?[^=]*=|\w[./]\w[^?]*\?\w/

function withoutQuery(word: string): string {
  return LOOKS_LIKE_ADDRESS.test(word) ? word.replace(/#.*/, '').replace(/\?.+/, '?…') : word
}

/** Text from the page on one line, cut to `length` characters. An address keeps only a mark where its query was. */
export function pageText(text: string, length: number): string {
  const words = text.replace(/\s+/g, ' ').replace(INVISIBLE, '').trim().split(' ')
  const characters = Array.from(words.map(withoutQuery).join(' '))
  return characters.length > length ? `${characters.slice(0, length).join('')}…` : characters.join('')
}

/** JSON, in which no text can close its quotes or open a tag. */
export function quoted(value: unknown): string {
  return JSON.stringify(value).replace(/</g, '\\u003c')
}
