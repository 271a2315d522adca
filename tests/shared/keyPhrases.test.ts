import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readText } from '../../src/analysis/page'
import { finish } from '../../src/analysis/work'
import { factsOf, loadCorpus } from './corpus'

/** The pages whose most repeated term names their subject, or who or what the story is about (model-labelled). */
const SENSIBLE = Object.fromEntries(
  `de-ad-magazin spa; de-auto-presse toyota; de-beltz-shop pflege; de-essen-und-trinken kritharaki-salat;
  de-franzoesischkochen feigen; de-it-for-kids variablen; de-kirche-und-leben kessmann; de-maescot schaf;
  de-minusl-shop joghurt; de-next2games anno; de-rheinruhronline essen; de-singapur-reiseinfo singapur;
  de-tour-magazin bernal; de-winfuture nasa; en-docker-docs docker; en-google-security-blog google; en-i4online kpmg;
  en-icone-shop-shade copper; en-itunes itunes; en-kikkoman bacon; en-python-insider python; en-python-wiki python;
  en-pythonspeed dependencies; en-ramda-docs function; en-rutgers blood; en-thespicetrain tuna; en-wikibooks pumpkin;
  en-wikipedia-tsne t-sne; es-diariolibre alimentos; es-lacuarta aravena; es-laprensagrafica régimen de excepción;
  es-tribuna habana; es-ultimahora tribunal; fr-cuisineaz saumon; fr-loldf pma; fr-psl université;
  fr-sauvonsluniversite éducation; fr-soundofscience recherche; fr-sports wissa; it-fattoincasa limone;
  it-lastampa temperature; it-pastificiosorrentino spada; it-ricetteperbimby crema pasticcera; ja-afpbb 自爆攻撃;
  ja-auone 岸田総理; ja-netkeiba-odds-2026 オッズ; ja-yomiuri-2011-gifu チューリップ; pt-correio24horas suzart;
  pt-cybercook frango; pt-mundodereceitas polvo; pt-panelinha rosbife; pt-tudoreceitas frango`
    .split(';')
    .map((entry) => /(\S+) (.*)/.exec(entry).slice(1)),
)

/** On these pages a unit, a label or a function word is the most frequent word, and must not win. */
const NOT_THIS = {
  'en-barefootcontessa': 'cup',
  'es-100noticias': 'millones',
  'fr-bettybossi': 'env',
  'fr-jow': 'portion',
  'ja-yomiuri-2011-science': '号機',
  'pl-gazeta': 'nie',
}

const corpus = loadCorpus()
const phraseOf = (name) => finish(readText(factsOf(corpus.find((saved) => saved.name === name)))).keyPhrase

for (const [name, phrase] of Object.entries(SENSIBLE)) {
  test(`${name} is about "${phrase}"`, () => assert.equal(phraseOf(name), phrase))
}

for (const [name, word] of Object.entries(NOT_THIS)) {
  test(`${name} has a phrase other than "${word}"`, () => assert.notEqual(phraseOf(name) ?? word, word))
}
