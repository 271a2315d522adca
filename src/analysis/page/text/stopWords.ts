import { stopwords as english } from '@orama/stopwords/english'
import { stopwords as french } from '@orama/stopwords/french'
import { stopwords as german } from '@orama/stopwords/german'
import { stopwords as italian } from '@orama/stopwords/italian'
import { stopwords as portuguese } from '@orama/stopwords/portuguese'
import { nld, pol, rus, spa, swe, tur } from 'stopword'

/** Each published list, with the function words that it lacks. */
const LISTS: [string[], string][] = [
  [
    english,
    `a also can will may might must shall just like one two three many much every well even still yet now however
    within without via per etc get gets got said says`,
  ],
  [
    spa,
    `es son era eran fue fueron ser sido será está están estar estaba este esta estos estas esto esa esos esas ha han
    hay había haber has hemos tiene tienen tener puede pueden hace hacer todo toda todos todas otra otros otras unos
    unas ellos ellas les cada entre según tras ante bajo hacia así aquí ahora solo sólo aunque mientras pues cómo
    además después antes bien tan tanto menos mucho muchos dos tres dijo tus mis nuestro nuestra nuestros`,
  ],
  [
    french,
    `plus tout tous toute toutes comme aussi très bien être avoir fait faire peut entre sous chez dont donc alors puis
    encore ainsi après avant depuis autre autres deux trois chaque quand cela ça où env`,
  ],
  [italian, 'poi così essere può fare molto ogni dopo prima ancora solo sempre senza tra fra quando già due tre circa'],
  [
    portuguese,
    'é ser ter pode todo toda todos todas cada sobre ainda aqui assim após onde porque pois bem outro outra dois duas três',
  ],
  [german, 'dass mehr sowie schon immer sei beim dabei gibt wurde wurden zwei drei etwa bzw ca'],
  [[], 'の は を に が と で 場合 必要 可能 以上 以下 今回 詳細 一覧 本当 自分 今日 現在'],
  ...[nld, pol, rus, swe, tur].map((list): [string[], string] => [list, '']),
]

const UNITS = new Set(
  `cup cups tbsp tsp tablespoon tablespoons teaspoon teaspoons ounce ounces pound pounds lbs gram grams kcal inch inches
  min mins minute minutes hour hours sec seconds percent million millions billion usd eur euro euros dollar dollars
  gramos cucharada cucharadas cucharadita taza tazas minuto minutos hora horas millón millones dólares grados metros
  grammes cuillère cuillères heure heures milliards degrés mètres portion portions
  grammi cucchiaio cucchiai cucchiaino minuti ore milioni miliardi gradi metri
  gramas colher colheres xícara xícaras milhões reais graus
  gramm esslöffel teelöffel minuten stunde stunden uhr prozent millionen milliarden grad meter kilometer liter stück
  グラム キロ メートル センチ リットル パーセント ドル ユーロ カップ 時間 立方`.split(/\s+/),
)

export function isUnit(word: string): boolean {
  return UNITS.has(word)
}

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
