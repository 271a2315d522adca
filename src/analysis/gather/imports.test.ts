import assert from 'node:assert/strict'
import { test } from 'node:test'
import { many, run } from '../../../tests/support/cannedSite'

const WIDE = { body: 'body{width:960px}' }
const style = (css) => `<style>${css}</style>`

test('an imported sheet is judged, however the rule is written', async () => {
  for (const rule of [
    '@import "a.css";',
    "@IMPORT url( 'a.css' ) screen;",
    '@import url(a.css)',
    '<!-- @charset "utf-8"; /* theme */ @layer base; @import"a.css"layer(base) supports((display:grid)) (max-width:500px);',
  ]) {
    const { checks } = await run({ head: style(rule), files: { '/a.css': WIDE } })
    assert.equal(checks.fixedWidth.status, 'red', rule)
  }
})

test('an import that a phone would not apply is not asked for', async () => {
  for (const css of ['@import "a.css" print;', '/* @import "a.css"; */', 'p{color:red} @import "a.css";']) {
    const { checks, asked } = await run({ head: style(css), files: { '/a.css': WIDE } })
    assert.deepEqual([checks.fixedWidth.status, asked.includes('GET /a.css')], ['green', false], css)
  }
})

test('imports resolve against their sheet, come before its rules, and may form a loop', async () => {
  const { checks, asked } = await run({
    head: '<link rel="stylesheet" href="/css/site.css">',
    files: {
      '/css/site.css': {
        body: '@import "old.css"; @import url("https://fonts.example/css2?family=A:wght@400;700"); body{width:auto}',
      },
      '/css/old.css': { body: `@import "site.css"; ${WIDE.body}` },
      'https://fonts.example/css2?family=A:wght@400;700': { body: '@font-face{font-family:A;src:url(a.woff2)}' },
    },
  })
  assert.equal(checks.fixedWidth.status, 'green')
  assert.deepEqual(checks.fontDisplay.measured.offenders, ['A'])
  assert.equal(asked.filter((line) => line.includes('css')).length, 3)
})

test("an import that can't be had, or names a private address, leaves the CSS checks unknown", async () => {
  for (const href of ['/gone.css', 'http://localhost/a.css']) {
    const { checks, asked } = await run({ head: style(`@import "${href}";`) })
    assert.equal(checks.fixedWidth.messageKey, 'unknown')
    assert.ok(!asked.join().includes('localhost'))
  }
})

test('imports count towards the 30 stylesheets', async () => {
  const head = style(many(25, (n) => `@import "${n}.css";`))
  const { asked } = await run({ head, otherwise: ({ url }) => ({ body: `@import "${url}.css";` }) })
  assert.equal(asked.filter((line) => line.endsWith('.css')).length, 30)
})
