import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { closeMarks, markdown, NO_BLOCKS, splitBlocks } from './blocksModel'

const sources = (text) => splitBlocks(text).blocks.map(({ source }) => source.trim())

test('a reply is cut into blocks, and a list into its items', () => {
  const blocks = [
    '# Title',
    'One\ntwo',
    '- a\n  - nested',
    '- b',
    '```\n- x\n\n# y\n```',
    '| a |\n| - |\n| 1 |',
    '> q',
    '---',
  ]
  assert.deepEqual(sources(blocks.join('\n\n')), blocks)
  assert.deepEqual(sources('a\r\n\r\nb'), ['a', 'b'])
  assert.deepEqual(sources(' \n'), [])
})

test('items count on from the first number, whatever they are marked with', () => {
  const { blocks } = splitBlocks('3. a\n1. b\n1. c\n\ntext\n\n1. d\n- e')
  assert.deepEqual(
    blocks.map(({ ordinal }) => ordinal),
    [3, 4, 5, undefined, 1, undefined],
  )
})

test('a reply that arrives in any pieces is cut as it is when whole', () => {
  const line = fc.constantFrom(
    ...['', '', 'text', '# h', '1. one', '12. twelve', '1) other', '- item', '  - inner', '   more', '    code'],
    ...['```', '> quote', '| a | b |', '|---|---|', '---', '**bold**', '#hash'],
  )
  const property = fc.property(fc.array(line, { maxLength: 16 }), fc.integer({ min: 1, max: 9 }), (lines, step) => {
    const text = lines.join('\n')
    let split = NO_BLOCKS
    for (let end = step; end < text.length + step; end += step) split = splitBlocks(text.slice(0, end), split)
    assert.deepEqual(split, splitBlocks(text))
  })
  fc.assert(property, { seed: 3, numRuns: 3000 })
})

test('finished blocks are not read again, and another text starts over', () => {
  const before = splitBlocks('a\n\nb\n\nc\n\nd')
  assert.equal(splitBlocks('a\n\nb\n\nc\n\nd and more', before).blocks[0], before.blocks[0])
  assert.deepEqual(splitBlocks('other', before), splitBlocks('other'))
})

test('marks that have only begun are closed or hidden', () => {
  for (const [partial, shown] of [
    ['Add a **meta desc', 'Add a **meta desc**'],
    ['Add a **meta ', 'Add a **meta**'],
    ['Add a **meta*', 'Add a **meta**'],
    ['Add a **', 'Add a '],
    ['Add `<meta na', 'Add `<meta na`'],
    ['Add `', 'Add '],
    ['See [Title len', 'See Title len'],
    ['1. **[Title length](check:titleL', '1. **Title length**'],
    ['![chart](https://tracker.exa', 'chart'],
    ['| Fix | Points |\n| --', ''],
    ['##', ''],
    ['```html\n<p>**\n``', '```html\n<p>**'],
  ]) {
    assert.equal(closeMarks(partial), shown)
  }
})

test('whole marks are left alone', () => {
  for (const whole of ['**a** and [b](check:b).', '`a[0`', 'Disallow `/**`', '| a |\n|---|\n| 1', '42']) {
    assert.equal(closeMarks(whole), whole)
  }
})

test('HTML stays text, quotes stay straight, and file names are not links', () => {
  assert.equal(
    markdown.renderInline('<img src="x"> -- see main.py or a@b.example'),
    '&lt;img src=&quot;x&quot;&gt; -- see main.py or a@b.example',
  )
})

test('bold works beside Japanese punctuation', () => {
  assert.equal(markdown.renderInline('これは**「重要」**です'), 'これは<strong>「重要」</strong>です')
})
