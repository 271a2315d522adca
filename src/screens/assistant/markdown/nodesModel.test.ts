import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addCursor, columnWidths, hasLink, plainText } from './nodesModel'

const node = (type, children = [], more = {}) => ({ type, children, content: '', attributes: {}, ...more })
const text = (content) => node('text', [], { content })
const link = node('link', [text('Title')], { attributes: { href: 'check:title' } })

test('a line reads as its words, with what is said about each link', () => {
  const line = node('inline', [text('Fix '), node('strong', [link]), node('softbreak'), text('now')])
  assert.equal(plainText(line), 'Fix Title\nnow')
  assert.equal(
    plainText(line, (href) => ` (${href})`),
    'Fix Title (check:title)\nnow',
  )
  assert.deepEqual([hasLink(line), hasLink(node('inline', [text('no')]))], [true, false])
})

test('the cursor follows the last line, however deep it is', () => {
  const [first, last] = [node('inline', [text('a')]), node('inline', [link])]
  addCursor([node('bullet_list', [node('list_item', [first]), node('list_item', [node('paragraph', [last])])])])
  assert.deepEqual(
    [first, last].map((line) => line.children.map(({ type }) => type)),
    [['text'], ['link', 'cursor']],
  )
})

test('a column fits its longest word, lets sentences wrap, and grows with the text size', () => {
  const rows = [['+3', 'Content-Security-Policy', 'A long sentence that has to wrap', '説明文の長さ', 'abcdef']]
  const [number, word, sentence, japanese, latin] = columnWidths(rows, 1)
  assert.ok(number < sentence && sentence < word)
  assert.ok(japanese > latin)
  assert.ok(columnWidths(rows, 1.5)[1] > 1.4 * word)
})
