import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSlicer } from './work'

/** Makes work whose every step takes 10 ms on a mocked clock. */
function slowWork(t, log) {
  t.mock.timers.enable({ apis: ['Date'] })
  return function* (steps) {
    for (let step = 0; step < steps; step++) {
      t.mock.timers.tick(10)
      log.push('step')
      yield
    }
    return steps
  }
}

test('several pieces of work share one slice', async (t) => {
  const log = []
  const work = slowWork(t, log)
  const compute = createSlicer(() => {})
  setTimeout(() => log.push('screen'), 0)
  assert.deepEqual(await Promise.all([1, 2, 3, 4, 5, 6].map((steps) => compute(work(steps)))), [1, 2, 3, 4, 5, 6])
  assert.equal(log.indexOf('screen'), 3)
})

test('a checkpoint that throws abandons the work at the next pause', async (t) => {
  const log = []
  const work = slowWork(t, log)
  const controller = new AbortController()
  setTimeout(() => controller.abort(), 0)
  await assert.rejects(createSlicer(() => controller.signal.throwIfAborted())(work(100)))
  assert.equal(log.length, 3)
})
