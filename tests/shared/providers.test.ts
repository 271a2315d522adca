import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import Ajv from 'ajv/dist/2020'
import { byteLength } from '../../src/assistant/limits'
import { instructionFor } from '../../src/assistant/prompt'
import { reportOf, summaryOf } from '../assistant/subjects'
import { connect, QUESTION } from '../assistant/support'
import { image } from '../support/cannedSite'
import { loadCorpus } from './corpus'

const SCHEMAS = {
  openai: { request: 'CreateChatCompletionRequest', chunk: 'CreateChatCompletionStreamResponse' },
  mistral: { request: 'ChatCompletionRequest', chunk: 'CompletionChunk' },
}

function validatorFor(provider, name, extra = {}) {
  const { $defs } = JSON.parse(readFileSync(`../shared/providers/${provider}.schema.json`, 'utf8'))
  return new Ajv({ strict: false, validateFormats: false }).compile({ $defs, $ref: `#/$defs/${name}`, ...extra })
}

for (const [provider, names] of Object.entries(SCHEMAS)) {
  test(`our requests and the stand-in’s chunks fit the schemas of ${provider}`, async (t) => {
    const { play, client, access, standIn } = await connect(t, provider)
    const instruction = instructionFor(summaryOf(await reportOf({ description: '' })), 'en')
    const turns = [...QUESTION.turns, { role: 'assistant', content: 'Because.' }, ...QUESTION.turns]
    assert.equal((await play({ chunks: ['A', '語'] }, { instruction, turns })).failure, null)
    assert.equal(await client.test(access), null)

    const isRequest = validatorFor(provider, names.request, { unevaluatedProperties: false })
    const isChunk = validatorFor(provider, names.chunk)
    assert.deepEqual([standIn.chats.length, standIn.events.length], [2, 7])
    for (const { body } of standIn.chats) assert.ok(isRequest(body), JSON.stringify(isRequest.errors))
    for (const event of standIn.events) assert.ok(isChunk(event), JSON.stringify(isChunk.errors))
    assert.equal(isRequest({ ...standIn.chats[0].body, invented: true }), false)
  })
}

test('the summary of every real page is whole, under 12 KB, and free of markup and queries', async () => {
  for (const { name, bytes, contentType } of loadCorpus()) {
    const changes = { page: { body: bytes }, headers: { 'content-type': contentType } }
    const report = await reportOf({ ...changes, otherwise: image(9_000, 'image/png') })
    for (const language of ['en', 'ja']) {
      const summary = summaryOf(report, { previous: report, language })
      assert.ok(byteLength(summary) < 12_000, name)
      assert.equal(summary.match(/^\w+ \| .* \| (green|orange|red)\b/gm).length, 49, name)
      assert.doesNotMatch(summary, /<|\?[\w-]+=|\{\{\w+(, number)?\}\}/, name)
    }
  }
})
