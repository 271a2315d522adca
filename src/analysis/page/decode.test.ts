import assert from 'node:assert/strict'
import { test } from 'node:test'

import { finish } from '../work'
import { decodePage } from './decode'

const PADDING = `<!--${' '.repeat(1100)}-->`

for (const [name, bytes, contentType, ending, charset] of [
  ['Shift_JIS', '<meta charset=Shift_JIS>\x93\xfa\x96\x7b', null, '日本', 'early'],
  ['windows-1252', '<meta charset=utf-8>\x80 caf\xe9', 'text/html; Charset="latin1"', '€ café', 'header'],
  ['a byte order mark', '\xff\xfea\0\xe9\0', 'text/html; charset=utf-8', 'aé', 'bom'],
  ['an unknown label', 'caf\xc3\xa9', 'text/html; charset=nonsense', 'café', 'none'],
  ['a late tag', `${PADDING}<meta http-equiv=content-type content="a; charset=utf-8">`, null, '>', 'late'],
  ['a tag in a comment', `${PADDING}<!-- <meta charset=utf-8> -->`, null, '>', 'none'],
  ['an encoding that browsers refuse', 'abc', 'text/html; charset=iso-2022-kr', '\ufffd', 'header'],
]) {
  test(`decodes a page with ${name}`, () => {
    const page = finish(decodePage(Buffer.from(bytes, 'latin1'), contentType))
    assert.deepEqual([page.text.slice(-ending.length), page.charset], [ending, charset])
  })
}

test('keeps characters whole across pauses', () => {
  const text = '日本語😀'.repeat(20_000)
  assert.ok(finish(decodePage(Buffer.from(text), null)).text === text)
})
