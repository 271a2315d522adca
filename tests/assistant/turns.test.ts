import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { recentTurns } from '../../src/assistant/turns'

const user = (content) => ({ role: 'user', content })
const assistant = (content) => ({ role: 'assistant', content })

test('empty replies are left out, and the questions around them joined', () => {
  const turns = recentTurns([
    user('One'),
    assistant(' '),
    user('Two'),
    assistant('Reply'),
    user('Three'),
    assistant(''),
  ])
  assert.deepEqual(turns, [user('One\n\nTwo'), assistant('Reply'), user('Three')])
})

test('a long chat sends its last 20 messages, from the first question among them', () => {
  const messages = Array.from({ length: 41 }, (_, at) => (at % 2 ? assistant : user)(`${at}`))
  assert.deepEqual(recentTurns(messages), messages.slice(22))
})

test('any chat gives alternating turns that start and end with the user, from at most 20 messages', () => {
  const message = fc.record({
    role: fc.constantFrom('user', 'assistant', 'system'),
    content: fc.constantFrom('', ' ', 'word', 'word'),
  })
  const property = fc.property(fc.array(message, { maxLength: 90, size: 'max' }), (earlier) => {
    const turns = recentTurns([...earlier, user('last')])
    turns.forEach(({ role }, at) => assert.equal(role, at % 2 ? 'assistant' : 'user'))
    const words = turns.flatMap(({ content }) => content.split('\n\n'))
    assert.match(words.join(' '), /^(word ){0,19}last$/)
    assert.equal(turns.at(-1).role, 'user')
  })
  fc.assert(property, { seed: 20, numRuns: 300 })
})
