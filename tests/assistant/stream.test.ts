import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { createAssistantClient } from '../../src/api/assistantClient'
import { chunkOf } from '../support/providers'
import { replyOf, settle } from './support'

const ACCESS = { provider: 'openai', key: 'key', model: 'model' }
const NEVER = new Promise(() => {})

const event = (data) => `data: ${JSON.stringify(data)}\n\n`
const say = (content, finish = null) => event(chunkOf('openai', { content }, finish))
const END = `${say(undefined, 'stop')}data: [DONE]\n\n`
const bytesOf = (text) => new TextEncoder().encode(text)

/** A client over a fetch like the phones': its reads take no notice of an abort. `reads` may hold promises. */
function clientReading(reads) {
  const calls = []
  const read = async () => {
    const value = await reads.shift()
    return { done: value === undefined, value: typeof value === 'string' ? bytesOf(value) : value }
  }
  const fetch = async (_, call) => {
    calls.push(call)
    return { status: 200, headers: new Headers(), body: { getReader: () => ({ read }) } }
  }
  return { client: createAssistantClient({ fetch }), calls }
}

const replyFrom = (reads, request = {}) => replyOf(clientReading(reads).client, ACCESS, request)

const thinking = { type: 'thinking', thinking: [{ type: 'text', text: 'Hmm' }] }
const SHAPES = {
  'null and absent content': [say(null) + say(undefined) + say('A') + END, 'A'],
  'a refusal': [event(chunkOf('openai', { content: null, refusal: 'I can’t.' })) + END, 'I can’t.'],
  'empty choices and unknown keys': [event({ choices: [], obfuscation: 'x' }) + event({ p: 1 }) + say('A') + END, 'A'],
  'thinking and text parts': [say([thinking]) + say([thinking, { type: 'text', text: 'A' }]) + say('B') + END, 'AB'],
  'text beside the finish reason': [say('A') + say('B', 'stop'), 'AB'],
  'comments and CRLF': [`: ping\n\n${say('A')}${END}`.replaceAll('\n', '\r\n'), 'A'],
  'text after the finish reason': [say('A', 'stop') + say('B'), 'A'],
  length: [say('A', 'length'), 'A', 'cutShort'],
  model_length: [say('A', 'model_length'), 'A', 'cutShort'],
  content_filter: [say('A', 'content_filter'), 'A', 'filtered'],
  'the finish reason error': [say('A', 'error'), 'A', 'providerError'],
  'an error after the 200': [say('A') + event({ error: { message: 'Oops' } }) + END, 'A', 'providerError'],
  'a rate limit after the 200': [event({ error: { code: 'rate_limit_exceeded' } }), '', 'rateLimited'],
  'an error in Mistral’s shape': [event({ object: 'error', message: 'Oops' }), '', 'providerError'],
  'an event that isn’t JSON': [`${say('A')}data: {oops\n\n${END}`, 'A', 'providerError'],
  'no finish reason': [`${say('A')}data: [DONE]\n\n`, 'A', 'connection'],
  'a close inside an event': [say('A') + say('B').slice(0, 30), 'A', 'connection'],
  'no text': [END, '', 'empty'],
  'only white space and thinking': [say([thinking]) + say('\n') + END, '\n', 'empty'],
}

for (const [name, [stream, text, kind]] of Object.entries(SHAPES)) {
  test(`a stream with ${name}`, async () => {
    assert.deepEqual(await replyFrom([stream]), { text, failure: kind ? { kind } : null })
  })
}

test('a stream cut at any bytes gives the same text', async () => {
  const pieces = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 20 })
  const property = fc.asyncProperty(pieces, fc.array(fc.nat(), { size: 'large' }), fc.boolean(), async (...drawn) => {
    const [random, cuts, crlf] = drawn
    const texts = ['é「重要」🙂\n\ndata: ', ...random]
    const stream = texts.map((text, at) => say(at % 2 ? [thinking, { type: 'text', text }] : text)).join('') + END
    const bytes = bytesOf(crlf ? stream.replaceAll('\n', '\r\n') : stream)
    const ends = [...cuts.map((cut) => cut % bytes.length).sort((a, b) => a - b), bytes.length]
    const expected = { text: texts.join(''), failure: null }
    assert.deepEqual(await replyFrom(ends.map((end, at) => bytes.subarray(ends[at - 1] ?? 0, end))), expected)
    assert.deepEqual(await replyFrom(Array.from(bytes, (byte) => Uint8Array.of(byte))), expected)
  })
  await fc.assert(property, { seed: 49, numRuns: 150 })
})

test('60 s of silence ends a read that hangs; every event restarts the clock, and a keep-alive doesn’t', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const after = (ms, text) => new Promise((resolve) => setTimeout(() => resolve(text), ms))
  const { client, calls } = clientReading([
    say('A'),
    after(50_000, say([thinking])),
    after(100_000, ': ping\n\n'),
    NEVER,
  ])
  const reply = replyOf(client, ACCESS)
  for (const ms of [0, 50_000, 50_000, 9_999]) {
    t.mock.timers.tick(ms)
    await settle()
  }
  assert.equal(calls[0].signal.aborted, false)
  t.mock.timers.tick(1)
  assert.deepEqual(await reply, { text: 'A', failure: { kind: 'stalled' } })
  assert.equal(calls[0].signal.aborted, true)
})

test('silence before the headers ends the same way', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const verdict = createAssistantClient({ fetch: () => NEVER }).test(ACCESS)
  t.mock.timers.tick(60_000)
  assert.deepEqual(await verdict, { kind: 'stalled' })
})

test('chunks that arrive after Stop are dropped', async () => {
  const stop = new AbortController()
  const pieces = []
  const onText = (piece) => {
    pieces.push(piece)
    stop.abort()
  }
  await replyFrom([say('A'), say('B'), END], { signal: stop.signal, onText })
  await settle()
  assert.deepEqual(pieces, ['A'])
})

test('a request goes without cookies, and is closed when the reply is complete', async () => {
  const { client, calls } = clientReading([say('A', 'stop'), NEVER])
  assert.equal((await replyOf(client, ACCESS)).failure, null)
  assert.equal(calls[0].credentials, 'omit')
  assert.equal(calls[0].signal.aborted, true)
})
