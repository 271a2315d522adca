import assert from 'node:assert/strict'
import { test } from 'node:test'
import { NOTICES } from '../../analysis/report'
import { FAILURE_KINDS } from '../../assistant/conversation'
import { aboutCheck, EXPLAIN } from '../../assistant/suggestions'
import { i18n } from '../../i18n'
import { replyNews, sendsOnKey, withWaiting, wordQuestion } from './assistantModel'
import { describeFailure } from './failureModel'

const t = i18n.getFixedT('en')

test('every suggestion is worded as a question of the user', () => {
  assert.equal(wordQuestion(t, EXPLAIN), 'Explain my results')
  assert.equal(wordQuestion(t, aboutCheck('metaDescription', 'fix')), 'How do I fix “Meta description”?')
  for (const notice of NOTICES) assert.match(wordQuestion(t, { id: notice, kind: 'notice', notice }), /\?$/)
})

test('a waiting question comes first, and is not offered twice', () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((key) => aboutCheck(key))
  assert.deepEqual(withWaiting(null, [a, b, c]), [a, b, c])
  assert.deepEqual(withWaiting(d, [a, b, c]), [d, a, b])
  assert.deepEqual(withWaiting(b, [a, b, c]), [b, a, c])
})

test('a stopped reply is news of its own, and no failure', () => {
  const replies = [{ state: 'sending' }, { state: 'done' }, { state: 'done', stopped: true }, { state: 'error' }]
  assert.deepEqual(
    replies.map((reply) => replyNews({ role: 'assistant', ...reply })),
    ['started', 'finished', 'stopped', 'failed'],
  )
  assert.equal(replyNews(undefined), null)
})

test('Enter sends, but not with Shift or while it confirms Japanese input', () => {
  assert.ok(sendsOnKey({ key: 'Enter', keyCode: 13 }))
  for (const other of [{ key: 'a' }, { shiftKey: true }, { isComposing: true }, { keyCode: 229 }]) {
    assert.ok(!sendsOnKey({ key: 'Enter', ...other }))
  }
})

test('every failure has a cause and a next step of its own', () => {
  const all = FAILURE_KINDS.map((kind) => describeFailure(t, { kind }))
  assert.equal(new Set(all.map(({ text }) => text)).size, FAILURE_KINDS.length)
  for (const { title, text } of all) assert.doesNotMatch(title + text, /assistant\.failures|\{\{/)
})

test('a rejected key leads to Settings; a rate limit says how long to wait, unless waiting cannot help', () => {
  assert.ok(describeFailure(t, { kind: 'keyRejected' }).offersSettings)
  assert.ok(!describeFailure(t, { kind: 'connection' }).offersSettings)
  assert.match(describeFailure(t, { kind: 'rateLimited', retryAfterSeconds: 19.2 }).text, /wait 20 s/)
  assert.match(describeFailure(t, { kind: 'noCredit', retryAfterSeconds: 20 }).text, /out of credit/)
})
