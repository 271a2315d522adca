import assert from 'node:assert/strict'
import { test } from 'node:test'
import { followsAfter, nearsTop, pageStart } from './scrollModel'

const at = (offset, content = 2000, viewport = 600) => ({ offset, content, viewport })
const END = at(1400)

test('the reader leaves the end by scrolling up, even while the reply grows', () => {
  assert.equal(followsAfter(true, END, at(1390)), false)
  assert.equal(followsAfter(true, END, at(1390, 2100)), false)
})

test('growth, a keyboard, a shorter reply and a bounce are not the reader leaving', () => {
  assert.ok(followsAfter(true, END, at(1400, 2600)))
  assert.ok(followsAfter(true, END, at(1450, 2600)))
  assert.ok(followsAfter(true, END, at(1400, 2000, 300)))
  assert.ok(followsAfter(true, END, at(900, 1600)))
  assert.ok(followsAfter(true, at(1480), at(1420)))
})

test('the reader rejoins only by scrolling down to near the end', () => {
  assert.equal(followsAfter(false, at(500), at(900)), false)
  assert.equal(followsAfter(false, at(1390), at(1380)), false)
  assert.equal(followsAfter(false, at(900), at(1370)), true)
})

test('a long chat is drawn in pages that reach its first message', () => {
  const messages = Array.from({ length: 200 }, (_, n) => ({ content: n % 2 ? 'x'.repeat(5000) : 'Why?' }))
  assert.equal(pageStart(messages, 200), 199)
  assert.equal(pageStart(messages, 199), 197)
  assert.equal(pageStart(messages, 1), 0)
  assert.equal(pageStart([{ content: 'Hi' }, { content: '' }], 2), 0)
  assert.deepEqual([nearsTop(at(300)), nearsTop(END)], [true, false])
})
