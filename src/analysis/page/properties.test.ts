import assert from 'node:assert/strict'
import { test } from 'node:test'

import * as fc from 'fast-check'
import { parse } from 'parse5'

import { HOSTILE } from '../../../scripts/bench/pages'
import { finish } from '../work'
import { decodePage, readText, scanHtml, scanStyles } from '.'

/** Seeded and quick. For a longer search, set FUZZ_RUNS and FUZZ_SEED. */
const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 49), numRuns: Number(process.env.FUZZ_RUNS ?? 1500) }

const oneOf = (list) => fc.constantFrom(...list.split('|'))
const soup = (...pieces) => fc.array(fc.oneof(...pieces), { maxLength: 40, size: 'max' }).map((parts) => parts.join(''))

const attributes = soup(oneOf(` href=a| HREF="b>c"| href='&amp;&copy=&#65;'| alt| alt = "x"|/| =| "| x="'"|\n`)).map(
  (text) => text.split(' ').slice(0, 4).join(' '),
)
const plainAttributes = soup(oneOf(` href="a"| HREF="b"| alt="&lt;"|\nalt=""| x=">"|"|<a y="z"| /`)).map((text) =>
  text.slice(0, 20),
)
const tag = (names) =>
  fc
    .tuple(oneOf('||/'), oneOf(names), fc.oneof(fc.constant(''), attributes, plainAttributes))
    .map((parts) => `<${parts.join('')}>`)
const noise = oneOf('a| b |&lt;|&amp|<|< |>|</>|<!--|-->|--!>|<!-->|<!x>|<?x>|\r\n|"|é')

function* nodesOf(node) {
  yield node
  if (node.tagName === 'svg') return
  for (const child of node.childNodes ?? []) yield* nodesOf(child)
}

function agree(documents, fromFacts, fromTree) {
  const same = (html) => assert.deepEqual(fromFacts(finish(scanHtml(html))), fromTree(parse(`<!doctype html>${html}`)))
  fc.assert(fc.property(documents, same), RUNS)
}

test('tag soup has the titles, links, images and headings that parse5 finds', () => {
  const names = 'a|A|img|h1|H2|p|div|b|li|br|title|script|STYLE|textarea|noscript|iframe|template|button|form|body'
  agree(
    soup(tag(names), tag(names), noise),
    (page) => [
      page.titles,
      [...new Set(page.links)].sort(),
      page.images.map((i) => i.alt),
      page.headings.map((h) => h.level),
    ],
    (tree) => {
      const named = (pattern) => [...nodesOf(tree)].filter((node) => pattern.test(node.tagName))
      const value = (node, name) => node.attrs.find((attr) => attr.name === name)?.value ?? null
      return [
        named(/^title$/).map((node) => (node.childNodes[0]?.value ?? '').replace(/\s+/g, ' ').trim()),
        // A browser copies a link that a block cuts through.
        [...new Set(named(/^a$/).flatMap((node) => value(node, 'href')?.trim() ?? []))].sort(),
        named(/^img$/).map((node) => value(node, 'alt')),
        named(/^h\d$/).map((node) => Number(node.tagName[1])),
      ]
    },
  )
})

test('omitted and unmatched end tags leave the main text that parse5 finds', () => {
  const names = oneOf('p|div|span|ul|li|dl|dt|dd|h1|h2|nav|aside|section|button|table|tr|td|th|tbody|template')
  const start = fc.tuple(names, oneOf('||| hidden')).map(([name, flag]) => `<${name}${flag}>`)
  // A browser moves what stands between a table's cells, so each table part here leads into a cell.
  const intoCell = (html) => html.replace(/<\/?(?:table|tbody|tr)[^>]*>|<\/t[dh]>/g, '$&<td>')
  const letters = (text) => text.replace(/\W/g, '')
  const visible = (node) =>
    /^(?:nav|aside)$/.test(node.tagName) || node.attrs?.length > 0
      ? ''
      : (node.value ?? (node.childNodes ?? []).map(visible).join(''))
  agree(
    soup(
      start,
      start,
      names.map((name) => `</${name}>`),
      oneOf('a|b|c|d'),
    ).map((html) => intoCell(html).replace(/<template[^>]*>/g, '$&<div>')),
    (page) => letters(page.text.blocks.join('')),
    (tree) => letters(visible(tree)),
  )
})

function readAll(html) {
  const page = finish(scanHtml(html))
  const styles = finish(
    scanStyles(
      page,
      page.styles.filter((style) => 'css' in style),
    ),
  )
  return { page, styles, text: finish(readText(page)) }
}

test('no markup or CSS throws', () => {
  const names =
    'svg|math|title|desc|table|td|tr|col|caption|a|b|select|option|input|label|html|body|picture|source|img|h1|rt|form|template|button'
  const css = soup(
    oneOf(
      '{|}|{|}|;|:|(|)|[|]|,|"|\\|/*|*/|&|>|+| |*|p|body|.a|:not(|:is(|\\ffffff|@media |@layer |@font-face|@import |!important',
    ),
    oneOf(
      'width:900px;|font:|padding:|font-size:var(--a);|--a:var(--a);|calc(|url(|min-width:|<=|constructor|__proto__',
    ),
  )
  const input = fc.tuple(css, soup(tag(names), noise, fc.string({ unit: 'binary' })), css)
  const reads = ([sheet, html, inline]) =>
    readAll(`<style>${sheet}</style><p class=a style='${inline}'>a${html}`).text.words >= 0
  fc.assert(fc.property(input, reads), RUNS)
})

test('no bytes throw', () => {
  const label = oneOf('utf-8|utf-16|shift_jis|euc-kr|iso-2022-jp|gb18030|x-user-defined|replacement|constructor')
  const decodes = (bytes, charset) =>
    finish(decodePage(bytes, `text/html;charset=${charset}`)).text.length <= bytes.length + 1
  fc.assert(fc.property(fc.uint8Array(), label, decodes), RUNS)
})

for (const [name, make] of Object.entries(HOSTILE)) {
  test(`a megabyte of ${name} is read, and what came before it is kept`, () => {
    const { page, text } = readAll(`<title>Kept</title><p>one two</p>${make(1_000_000)}`)
    assert.deepEqual(page.titles, ['Kept'])
    assert.ok(text.words >= 2)
  })
}

test('what follows 100,000 open tags is read', () => {
  const { page, text } = readAll(`${'<div>'.repeat(100_000)}<h1>Deep</h1><p>down here<img>`)
  assert.deepEqual([page.headings[0].text, text.words, page.images.length], ['Deep', 3, 1])
})

test('a flood of one kind of element is kept up to a bound', () => {
  const { page } = readAll('<h1>a</h1><img><input><style></style>'.repeat(50_100))
  const kept = [page.headings.length, page.images.length, page.controls.total, page.styles.length]
  assert.deepEqual(kept, [50_000, 50_000, 50_000, 50_000])
})
