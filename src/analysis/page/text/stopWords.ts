import { stopwords as english } from '@orama/stopwords/english'
import { stopwords as french } from '@orama/stopwords/french'
import { stopwords as german } from '@orama/stopwords/german'
import { stopwords as italian } from '@orama/stopwords/italian'
import { stopwords as portuguese } from '@orama/stopwords/portuguese'
import { spa } from 'stopword'

const LISTS: [string[], string][] = [
  [english, 'a'],
  [spa, ''],
  [french, 'plus'],
  [italian, ''],
  [portuguese, 'é'],
  [german, 'dass'],
]

let languagesByWord: Map<string, number> | undefined

/** The languages in which a lower-case word is a stop word, one bit for each. */
export function stopLanguages(word: string): number {
  if (languagesByWord === undefined) {
    const found = new Map<string, number>()
    LISTS.forEach(([list, additions], language) => {
      for (const stop of [...list, ...additions.split(/\s+/)]) found.set(stop, (found.get(stop) ?? 0) | (1 << language))
    })
    languagesByWord = found
  }
  return languagesByWord.get(word) ?? 0
}

export const LANGUAGES = LISTS.map((_, language) => 1 << language)
