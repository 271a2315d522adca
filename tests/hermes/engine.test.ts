import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { generatedPage } from '../../scripts/bench/pages'
import { hermesMissing } from '../../scripts/hermes/run'
import { SLOPPY_CSS, SLOPPY_HTML } from '../support/pages'
import { analyzeOnBoth } from './onBoth'

const JAPAN = '\x93\xfa\x96\x7b'
const SHIFT_JIS = Buffer.from(
  `<meta charset=shift_jis><title>${JAPAN}</title><p>${JAPAN}\x82\xcc\x8b\xf3 ${JAPAN}`,
  'latin1',
)
const FRENCH = `<title>L’ÉCLAIR</title><p>Un e\u0301clair et l’éclair.<a href="https://münchen.de/straße">Ici</a>
  <script>var s=navigator.serviceWorker;s.register("/sw.js")</script>`

test('the engine gives the same verdicts on Hermes as on Node', { skip: hermesMissing }, async () => {
  const site = { address: 'example.org', contentType: 'text/html' }
  const [sloppy, japanese, french] = await analyzeOnBoth([
    { ...site, page: SLOPPY_HTML, css: SLOPPY_CSS },
    { ...site, page: SHIFT_JIS },
    { ...site, address: 'MÜNCHEN.de/été', page: FRENCH },
    { ...site, page: generatedPage(60_000), css: readFileSync('node_modules/bootstrap/dist/css/bootstrap.css') },
  ])
  const check = (report, key) => report.checks.find(({ checkKey }) => checkKey === key)
  assert.equal(check(sloppy, 'fixedWidth').status, 'orange')
  assert.deepEqual([japanese.title, check(japanese, 'keyPhraseInTitle').measured.phrase], ['日本', '日本'])
  assert.equal(french.finalUrl, 'https://xn--mnchen-3ya.de/%C3%A9t%C3%A9')
  for (const key of ['keyPhraseInTitle', 'internalLinks', 'serviceWorker'])
    assert.equal(check(french, key).status, 'green', key)
})
