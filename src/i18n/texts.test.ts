import assert from 'node:assert/strict'
import { test } from 'node:test'
import { i18n, pickLanguage } from '.'
import { CHECKS } from '../analysis/checks'
import { ERROR_CODES, ERROR_DETAILS, NOTICES, SECTIONS } from '../analysis/report'
import { LANGUAGES } from '../storage/records'
import { measuredLine } from './checkTexts'
import { formatDate } from './formats'
import { readableUrl } from './readableUrl'
import { TEXTS } from './texts'

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  )
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort()
const english = new Map(flatten(TEXTS.en))

for (const language of LANGUAGES) {
  const texts = new Map(flatten(TEXTS[language]))

  test(`${language} has the English keys and placeholders, with its own plural forms`, () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories
    const expected = [...english].flatMap(([key, text]) => {
      if (key.endsWith('_one')) return []
      const keys = key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key]
      return keys.map((name) => [name, placeholders(text)])
    })
    const actual = [...texts].map(([key, text]) => [key, placeholders(text)])
    assert.deepEqual(Object.fromEntries(actual), Object.fromEntries(expected))
  })

  test(`${language} has a text for everything that the engine can return`, () => {
    const keys = [
      ...CHECKS.flatMap(({ key, messages }) =>
        ['name', 'explanation', 'fix', ...messages.map((message) => `messages.${message}`)].map(
          (part) => `checks.${key}.${part}`,
        ),
      ),
      ...SECTIONS.map((name) => `sections.${name}`),
      ...NOTICES.map((name) => `notices.${name}`),
      ...ERROR_CODES.map((name) => `errors.${name}`),
      ...ERROR_DETAILS.map((name) => `errorDetails.${name}`),
    ]
    assert.deepEqual(
      keys.filter((key) => !texts.get(key)),
      [],
    )
  })

  if (language === 'en') continue
  test(`${language} leaves no English sentence`, () => {
    const sentences = [...texts].filter(([key, text]) => text === english.get(key) && text.split(' ').length > 5)
    assert.deepEqual(sentences, [])
  })
}

test('plurals, numbers and dates follow the language', () => {
  const runs = (lng, count) => i18n.t('history.runs', { lng, count })
  assert.deepEqual([runs('en', 1), runs('en', 2), runs('en', 1200)], ['1 run', '2 runs', '1,200 runs'])
  assert.match(runs('de', 1200), /^1\.200 /)
  assert.match(runs('ja', 1), /^1\s?[回件]/)
  assert.equal(formatDate('2027-03-15T12:00:00.000Z', 'ja', 'day'), '2027年3月15日')
})

test("a page's text is never read as a translation's syntax", () => {
  const title = '$t(common.back) {{title}} $& <b>'
  const check = { checkKey: 'titlePresent', messageKey: 'ok', measured: { title } }
  assert.ok(measuredLine(i18n.t, check).includes(title))
})

test('following the system takes its first language that we have', () => {
  assert.equal(pickLanguage('system', ['ko', null, 'pt', 'en']), 'pt')
  assert.equal(pickLanguage('system', ['ko']), 'en')
  assert.equal(pickLanguage('de', ['ja']), 'de')
})

test('URLs are shown as people write them, with nothing invisible', () => {
  assert.equal(readableUrl('https://www.xn--mnchen-3ya.de/'), 'www.münchen.de')
  assert.equal(readableUrl('http://a.example/%E6%97%A5%20%E2%80%AEx'), 'http://a.example/日%20%E2%80%AEx')
  assert.equal(readableUrl('https://a.example/100%'), 'a.example/100%')
})
