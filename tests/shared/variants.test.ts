import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parse } from 'parse5'

import { analyzeSite } from '../../scripts/hermes/cannedSite'
import { loadCorpus, textOf } from './corpus'

const VOID = /^(?:area|base|br|col|embed|frame|hr|img|input|link|meta|param|source|track|wbr)$/
const RAW = /^(?:script|style|noscript|iframe|noembed|noframes|xmp)$/
const BLOCK = /^(?:div|p|ul|ol|li|table|tr|td|section|h[1-6])$/
const escaped = (text, pattern) => text.replace(pattern, (character) => `&#${character.codePointAt(0)};`)

/** Whether the standard lets an element's end tag be left out, judged by the element after it. */
function endIsOptional(node) {
  const siblings = node.parentNode.childNodes
  const next = siblings[siblings.indexOf(node) + 1]
  if (/^(?:html|head|body)$/.test(node.tagName)) return true
  return /^(?:p|li|dd|td|tr|option)$/.test(node.tagName) && next?.tagName === node.tagName
}

/** Writes a parsed page out again in another style. */
function write(node, style) {
  if (node.nodeName === '#text') {
    if (RAW.test(node.parentNode.tagName)) return node.value
    return escaped(
      style.minified ? node.value.replace(/[ \t\n]+/g, ' ') : node.value,
      style.entities ? /[&<]|[^\0-\x9f]/gu : /[&<]/g,
    )
  }
  const inside = ((node.content ?? node).childNodes ?? []).map((child) => write(child, style)).join('')
  if (!node.tagName) return inside
  const cased = (name) => (style.upperCase ? name.toUpperCase() : name)
  const attributes = node.attrs.map(({ prefix, name, value }) => {
    const written = style.unquoted && value ? escaped(value, /[&"'<>=` \t\n\f]/g) : `"${escaped(value, /[&"]/g)}"`
    return ` ${cased(prefix ? `${prefix}:${name}` : name)}=${written}`
  })
  const indent = style.indented && BLOCK.test(node.tagName) ? '\n    ' : ''
  const end = VOID.test(node.tagName) || (style.minified && endIsOptional(node)) ? '' : `</${cased(node.tagName)}>`
  return `${indent}<${cased(node.tagName)}${attributes.join('')}>${indent}${inside}${end}`
}

async function verdictsOf(page, charset = 'utf-8') {
  const contentType = `text/html; charset=${charset}`
  const { checks } = await analyzeSite({ address: 'example.org', page: Buffer.from(page), contentType })
  assert.equal(checks.length, 49)
  return checks.map(({ checkKey, status, measured: { phrase, words, count, length } }) =>
    [checkKey, status, phrase, words, count, length].join(' '),
  )
}

for (const saved of loadCorpus()) {
  test(`${saved.name} gets the same verdicts however it is saved`, async () => {
    const html = textOf(saved)
    const tree = parse(html)
    const expected = await verdictsOf(html)
    const variants = {
      'CRLF and a BOM': [`\ufeff${html.replace(/\r?\n/g, '\r\n')}`],
      'UTF-16': [Buffer.from(html, 'utf16le'), 'utf-16le'],
      'upper case, indented, with entities': [write(tree, { upperCase: true, indented: true, entities: true })],
      'minified, unquoted, without optional tags': [write(tree, { minified: true, unquoted: true })],
    }
    for (const [name, variant] of Object.entries(variants)) {
      const changed = (await verdictsOf(...variant)).flatMap((verdict, at) =>
        verdict === expected[at] ? [] : `${expected[at]} -> ${verdict}`,
      )
      assert.equal(changed.join('; '), '', `${name}: ${changed.join('; ')}`)
    }
  })
}
