import assert from 'node:assert/strict'
import { test } from 'node:test'

import { finish } from '../work'
import { isMinified, registersServiceWorker } from './code'

test('lines that average over 500 characters are minified', () => {
  const lines = (length, end) => `${'a '.repeat(length / 2)}a${end}`.repeat(50)
  for (const end of ['\n', '\r\n']) {
    assert.deepEqual([finish(isMinified(lines(500, end))), finish(isMinified(lines(498, end)))], [true, false])
  }
})

test('under 5% whitespace is minified', () => {
  assert.equal(finish(isMinified(`${'a'.repeat(20)}\n`.repeat(100))), true)
  assert.equal(finish(isMinified(`${'a'.repeat(18)}\n`.repeat(100))), false)
})

for (const [script, registers] of [
  ['"serviceWorker"in navigator&&navigator.serviceWorker.register("/sw.js")', true],
  ['navigator.serviceWorker\n  ?.register(url)', true],
  ['navigator["serviceWorker"]["register"](u)', true],
  ['var $e=window.navigator.serviceWorker;$e&&$e.register(u)', true],
  ['const{serviceWorker:t}=navigator;t.register(u)', true],
  ['const { serviceWorker } = navigator; serviceWorker.register(u)', true],
  ['const wb = new Workbox("/sw.js"); wb.register()', true],
  ['navigator.serviceWorker.getRegistrations().then(r=>r[0].unregister())', false],
  ['var e=navigator.serviceWorker;plugins.register(e)', false],
  ['// navigator.serviceWorker.register("/sw.js")', false],
]) {
  test(`${registers ? 'a' : 'no'} registration in ${script}`, () =>
    assert.equal(registersServiceWorker(script), registers))
}
