import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { LLMock } from '@copilotkit/aimock'
import { createAssistantClient } from '../../src/api/assistantClient'
import { PROVIDERS } from '../../src/assistant/conversation'
import { ERRORS, fetchVia } from '../support/providers'
import { serve } from '../support/server'
import { connect, QUESTION, replyOf, until } from './support'

const REQUESTS = {
  openai: {
    model: 'gpt-6-luna',
    messages: [{ role: 'developer', content: 'Be brief.' }, ...QUESTION.turns],
    max_completion_tokens: 8192,
    store: false,
  },
  mistral: {
    model: 'mistral-small-latest',
    messages: [{ role: 'system', content: 'Be brief.' }, ...QUESTION.turns],
    max_tokens: 4096,
  },
}
const WITHOUT_EFFORT = { openai: 'gpt-4.1-nano', mistral: 'mistral-large-latest' }
const CHAT_MODELS = {
  openai: ['gpt-4.1-nano', 'gpt-6-luna', 'o-standin'],
  mistral: ['mistral-large-latest', 'mistral-small-latest'],
}

for (const provider of PROVIDERS) {
  describe(provider, { timeout: 60_000 }, () => {
    test('sends its own request and nothing else, and streams the reply', async (t) => {
      const { play, standIn } = await connect(t, provider)
      assert.deepEqual(await play({ chunks: ['日本', '語 ok'] }), { text: '日本語 ok', failure: null })
      const [{ headers, body }] = standIn.chats
      assert.deepEqual(body, { ...REQUESTS[provider], stream: true, reasoning_effort: 'none' })
      assert.equal(headers.authorization, `Bearer ${standIn.key}`)
    })

    test('a rejected key gives a failure with none of the provider’s words', async (t) => {
      const { client, access } = await connect(t, provider)
      const wrong = { ...access, key: 'sk-wrong-key' }
      const failure = { kind: 'keyRejected', httpStatus: 401 }
      assert.deepEqual(await replyOf(client, wrong), { text: '', failure })
      assert.deepEqual(await client.test(wrong), failure)
      assert.deepEqual(await client.listModels(wrong), { failure })
    })

    test('a key that can’t be a header is named as such, and not sent', async (t) => {
      const { client, access, standIn } = await connect(t, provider)
      for (const key of ['sk-a\nb', 'ｓｋ－ａ', 'sk-…abcd']) {
        assert.deepEqual(await client.test({ ...access, key }), { kind: 'keyMalformed' })
      }
      assert.deepEqual(standIn.requests, [])
    })

    for (const [kind, error] of Object.entries(ERRORS[provider])) {
      test(`names ${kind}, and doesn’t try again by itself`, async (t) => {
        const { play, standIn } = await connect(t, provider)
        assert.deepEqual((await play({ error })).failure, { kind, httpStatus: error.status })
        assert.equal(standIn.chats.length, 1)
      })
    }

    test('reads Retry-After where it makes sense', async (t) => {
      const { play } = await connect(t, provider)
      const waitFor = async (value) => {
        const error = { ...ERRORS[provider].rateLimited, headers: { 'retry-after': value } }
        return (await play({ error })).failure.retryAfterSeconds
      }
      assert.equal(await waitFor('20'), 20)
      assert.equal(await waitFor('soon'), undefined)
      t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-06T08:00:00Z') })
      assert.equal(await waitFor('Wed, 06 Jan 2027 08:01:30 GMT'), 90)
    })

    test('copes with a proxy’s HTML and with an unknown refusal', async (t) => {
      const { play } = await connect(t, provider)
      const kindOf = async (status, body) => (await play({ error: { status, body } })).failure.kind
      assert.equal(await kindOf(502, '<h1>Bad gateway</h1>'), 'providerError')
      assert.equal(await kindOf(200, '<h1>Sign in to the network</h1>'), 'providerError')
      assert.equal(await kindOf(422, { message: { detail: [{ msg: 'Input should be a list' }] } }), 'badRequest')
    })

    test('follows no redirect', async (t) => {
      const elsewhere = await serve((_, response) => response.end())
      t.after(elsewhere.close)
      const { play } = await connect(t, provider)
      const { failure } = await play({ error: { status: 307, body: '', headers: { location: elsewhere.url } } })
      assert.deepEqual(failure, { kind: 'providerError', httpStatus: 307 })
      assert.deepEqual(elsewhere.requests, [])
    })

    test('drops reasoning_effort for a model that refuses it, and remembers', async (t) => {
      const { client, access, standIn } = await connect(t, provider)
      const plain = { ...access, model: WITHOUT_EFFORT[provider] }
      for (const each of [plain, plain, access]) assert.equal((await replyOf(client, each)).failure, null)
      const efforts = standIn.chats.map(({ body }) => body.reasoning_effort)
      assert.deepEqual(efforts, ['none', undefined, undefined, 'none'])
    })

    test('tries without reasoning_effort only once', async (t) => {
      const { play, standIn } = await connect(t, provider)
      const error = { status: 400, body: { message: 'reasoning_effort is wrong' } }
      standIn.script.push({ error })
      assert.equal((await play({ error })).failure.kind, 'badRequest')
      assert.equal(standIn.chats.length, 2)
    })

    for (const [finish, kind] of [
      ['drop', 'connection'],
      ['close', 'connection'],
      ['length', 'cutShort'],
    ]) {
      test(`keeps the text of a stream that ends in ${finish}`, async (t) => {
        const { play } = await connect(t, provider)
        assert.deepEqual(await play({ chunks: ['So far'], finish }), { text: 'So far', failure: { kind } })
      })
    }

    test('a refused connection is a failure, not a throw', async (t) => {
      const { play, standIn } = await connect(t, provider)
      await standIn.close()
      assert.deepEqual((await play(null)).failure, { kind: 'connection' })
    })

    test('Stop hangs up', async (t) => {
      const { play, standIn } = await connect(t, provider)
      const stop = new AbortController()
      const request = { signal: stop.signal, onText: () => stop.abort() }
      assert.deepEqual((await play({ chunks: ['One'], finish: 'stall' }, request)).failure, { kind: 'interrupted' })
      await until(() => standIn.unfinished().length === 0)
    })

    test('Test asks for one token, and passes on any 200 without an error frame', async (t) => {
      const { client, access, standIn } = await connect(t, provider)
      assert.equal(await client.test(access), null)
      const { body } = standIn.chats[0]
      assert.equal(body.max_tokens ?? body.max_completion_tokens, 1)

      const message = 'Could not finish the message because max_tokens or model output limit was reached.'
      for (const scripted of [{}, { finish: 'close' }, { error: { status: 400, body: { error: { message } } } }]) {
        standIn.script.push(scripted)
        assert.equal(await client.test(access), null)
      }
      standIn.script.push({ chunks: [{ error: { code: 'insufficient_quota' } }] })
      assert.deepEqual(await client.test(access), { kind: 'noCredit' })
      assert.equal((await client.test({ ...access, model: 'retired' })).kind, 'unknownModel')
      await standIn.close()
      assert.deepEqual(await client.test(access), { kind: 'connection' })
    })

    test('lists the models that can chat, from every page', async (t) => {
      const { client, access, standIn } = await connect(t, provider)
      standIn.models.push({ id: 'gpt-gone', shutdown_date: '2020-01-01' })
      assert.deepEqual(await client.listModels(access), { models: CHAT_MODELS[provider] })
      standIn.listError = { status: 200, body: '<p>Not a list</p>' }
      assert.deepEqual(await client.listModels(access), { failure: { kind: 'providerError' } })
    })

    test('a key that may not list can still chat', async (t) => {
      const { client, access, standIn } = await connect(t, provider)
      standIn.listError = ERRORS[provider].noAccess
      assert.equal((await client.listModels(access)).failure.kind, 'noAccess')
      assert.equal(await client.test(access), null)
    })
  })
}

test('an independent mock server accepts both requests, and its stream and its 429 are understood', async (t) => {
  const content = 'A reply of some length, in several chunks: 説明文を追加してください。'
  const mock = new LLMock({ port: 0, host: '127.0.0.1', chunkSize: 7 })
  mock.onMessage('Why?', { content })
  await mock.start()
  t.after(() => mock.stop())
  const client = createAssistantClient({ fetch: fetchVia({ openai: mock.url, mistral: mock.url }) })
  for (const provider of PROVIDERS) {
    const access = { provider, key: 'mock', model: REQUESTS[provider].model }
    assert.deepEqual(await replyOf(client, access), { text: content, failure: null })
    mock.nextRequestError(429)
    assert.equal((await replyOf(client, access)).failure.kind, 'rateLimited')
  }
})
