// Character classes by Unicode block, for use inside `[...]`. On Hermes they are many times faster than `\p{L}`.

/** Letters, marks and digits of the scripts that put spaces between words. */
export const LETTERS =
  '0-9A-Za-z\\u00aa\\u00b5\\u00ba\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u037d\\u0386\\u0388-\\u0559' +
  '\\u0560-\\u0588\\u0591-\\u05f2\\u0620-\\u0669\\u066e-\\u06d3\\u06d5-\\u0963\\u0966-\\u1fff\\uac00-\\ud7a3' +
  '\\ufb00-\\ufb06\\uff10-\\uff19\\uff21-\\uff3a\\uff41-\\uff5a'
export const KANJI = '\\u3005-\\u3007\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff'
export const HIRAGANA = '\\u3041-\\u309f'
export const KATAKANA = '\\u30a1-\\u30fa\\u30fc-\\u30ff\\uff66-\\uff9f'

export const UNSPACED = new RegExp(`[${KANJI}${HIRAGANA}${KATAKANA}]`)
/** Soft hyphens and zero-width characters, which stand inside a word without being part of it. */
export const INVISIBLE = /[\u00ad\u200b-\u200d\u2060\ufeff]/g
