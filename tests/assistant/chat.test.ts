import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as v from 'valibot'
import { byteLength, MAX_DRAFT_LENGTH, MAX_QUESTION_LENGTH, MAX_REPLY_LENGTH } from '../../src/assistant/limits'
import { scriptedClient } from '../../src/assistant/scriptedClient'
import { conversationSchema } from '../../src/storage/conversationRecord'
import { createChatEngine } from '../../src/stores/chatEngine'
import { settle } from './support'

const ID = 'run-1'
const lines = (messages) => messages.map(({ role, content, state }) => `${role} ${state}: ${content}`)

/** An open chat on mocked timers. `world` holds what a test may change, and `relaunch` keeps only the disk. */
async function openChat(t, script = [], start = {}) {
  t.mock.timers.enable({ apis: ['setTimeout'] })
  const disk = new Map()
  const client = scriptedClient(script)
  const access = { provider: 'openai', key: 'secret-key', model: 'model-a' }
  const world = { access, online: true, diskFull: false, writing: null, subject: { report: {} }, ...start }
  if (world.record) disk.set(ID, world.record)
  const saved = (id = ID) => (disk.has(id) ? v.parse(conversationSchema, JSON.parse(disk.get(id))) : null)
  let ids = 0
  const deps = {
    client,
    repository: {
      loadConversation: async (id) => saved(id),
      deleteConversation: async (id) => disk.delete(id),
      async saveConversation(conversation) {
        await world.writing
        if (world.diskFull) throw new Error('Disk full')
        disk.set(conversation.analysisId, JSON.stringify(conversation))
      },
    },
    loadSubject: async () => world.subject,
    instructionFor: () => 'The instruction',
    access: () => world.access,
    isOnline: () => world.online,
    newId: () => `id-${ids++}`,
  }
  async function relaunch() {
    const chats = createChatEngine(deps)
    await chats.open(ID)
    const chat = () => chats.store.getState()[ID]
    async function say(text) {
      chats.setDraft(ID, text)
      const result = chats.send(ID)
      await settle()
      return result
    }
    return { chats, chat, say, last: () => chat().messages.at(-1) }
  }
  async function tick(ms) {
    await settle()
    t.mock.timers.tick(ms)
    await settle()
  }
  return { ...(await relaunch()), relaunch, tick, client, world, disk, saved }
}

test('a question is answered and saved without the key, and is there after a relaunch', async (t) => {
  const { say, chat, disk, relaunch, client } = await openChat(t, [{ chunks: ['\nBe', 'cause.'] }])
  assert.equal(await say('  Why?\n'), 'sent')
  assert.deepEqual(lines(chat().messages), ['user done: Why?', 'assistant done: Because.'])
  assert.deepEqual([chat().draft, chat().replying], ['', false])
  assert.deepEqual(client.requests[0].turns, [{ role: 'user', content: 'Why?' }])
  assert.equal(disk.get(ID).includes('secret-key'), false)
  assert.deepEqual((await relaunch()).chat().messages, chat().messages)
})

test('the question is saved before it is sent', async (t) => {
  const { say, world, client, saved } = await openChat(t, [{ ending: 'stall' }])
  let finishWrite
  world.writing = new Promise((resolve) => (finishWrite = resolve))
  await say('Why?')
  assert.equal(client.requests.length, 0)
  finishWrite()
  await settle()
  assert.equal(client.requests.length, 1)
  assert.equal(saved().messages[0].content, 'Why?')
})

test('the first words show at once and the rest in batches, while the list stays the same', async (t) => {
  const { say, chat, chats, tick } = await openChat(t, [{ chunks: Array(2000).fill('a'), ending: 'stall' }])
  const states = []
  chats.store.subscribe(() => chat().replying && states.push(chat()))
  await say('Why?')
  await tick(80)
  assert.deepEqual(
    states.map(({ liveText }) => liveText.length),
    [0, 1, 2000],
  )
  assert.equal(new Set(states.map(({ messages }) => messages)).size, 1)
})

test('a reply is saved every 2 s and on backgrounding; after a kill it is there to retry', async (t) => {
  const script = [{ chunks: ['A', 'B', 'C'], gapMs: 1500, ending: 'stall' }, { chunks: ['Whole'] }]
  const { say, chats, tick, saved, relaunch } = await openChat(t, script)
  await say('Why?')
  for (const ms of [1500, 1500, 500]) await tick(ms)
  assert.equal(saved().messages[1].content, 'AB')
  await tick(1000)
  await chats.saveAll()

  const after = await relaunch()
  assert.deepEqual([after.last().content, after.last().failure], ['ABC', { kind: 'interrupted' }])
  after.chats.answerAgain(ID)
  await settle()
  assert.deepEqual(lines(saved().messages), ['user done: Why?', 'assistant done: Whole'])
})

test('Stop keeps all the text, hangs up and is no failure', async (t) => {
  const { say, chats, last, client, tick, saved } = await openChat(t, [{ chunks: ['A', 'B', 'C'], gapMs: 10 }])
  await say('Why?')
  for (const ms of [10, 10]) await tick(ms)
  chats.stop(ID)
  await tick(100)
  assert.deepEqual([last().content, last().state, last().stopped, last().failure], ['AB', 'done', true, undefined])
  assert.equal(client.requests[0].signal.aborted, true)
  assert.deepEqual(saved().messages[1], last())
})

test('Stop before the question is saved sends nothing', async (t) => {
  const { chats, client, last } = await openChat(t)
  chats.setDraft(ID, 'Why?')
  chats.send(ID)
  chats.stop(ID)
  await settle()
  assert.deepEqual([client.requests.length, last().stopped], [0, true])
})

for (const [ending, kind] of [
  [401, 'keyRejected'],
  [429, 'rateLimited'],
  ['stall', 'stalled'],
]) {
  test(`after ${kind}, Retry answers without repeating the question`, async (t) => {
    const { say, chats, chat, last, client, tick } = await openChat(t, [{ ending }, { chunks: ['Because.'] }])
    await say('Why?')
    await tick(60_000)
    assert.deepEqual([last().state, last().failure.kind], ['error', kind])
    assert.equal(chats.answerAgain(ID), 'sent')
    await settle()
    assert.deepEqual(lines(chat().messages), ['user done: Why?', 'assistant done: Because.'])
    assert.deepEqual(client.requests[1].turns, client.requests[0].turns)
  })
}

test('Regenerate loses the old reply only to new text', async (t) => {
  const script = [{ chunks: ['Old'] }, { ending: 'stall' }, { ending: 429 }, { chunks: ['New'] }]
  const { say, chats, chat, last, client } = await openChat(t, script)
  await say('Why?')
  const old = last()
  const regenerate = () => (chats.answerAgain(ID), settle())
  await regenerate()
  chats.stop(ID)
  assert.equal(last(), old)
  await regenerate()
  assert.deepEqual([last().content, last().failure.kind], ['Old', 'rateLimited'])
  await regenerate()
  assert.deepEqual(lines(chat().messages), ['user done: Why?', 'assistant done: New'])
  assert.deepEqual(client.requests[3].turns, [{ role: 'user', content: 'Why?' }])
})

test('a double tap sends once, and a suggestion leaves the draft alone', async (t) => {
  const { chats, chat, client } = await openChat(t, [{ ending: 'stall' }, { ending: 'stall' }])
  chats.setDraft(ID, 'Why?')
  assert.deepEqual([chats.send(ID), chats.send(ID), chats.answerAgain(ID)], ['sent', 'empty', 'busy'])
  await settle()
  chats.stop(ID)
  chats.setDraft(ID, 'Half a thought')
  const tap = () => chats.ask(ID, 'explain', 'Explain my results')
  assert.deepEqual(await Promise.all([tap(), tap()]), ['sent', 'busy'])
  await settle()
  assert.equal(client.requests.length, 2)
  assert.deepEqual([chat().draft, chat().messages[2].suggestionId], ['Half a thought', 'explain'])
})

test('asking opens the chat, chats don’t mix, and reopening leaves a reply running', async (t) => {
  const script = [{ chunks: ['First'], gapMs: 10 }, { chunks: ['Second'] }]
  const { say, chats, saved, tick } = await openChat(t, script)
  await say('One?')
  assert.equal(await chats.ask('run-2', 'check:csp', 'Two?'), 'sent')
  await chats.open(ID)
  await tick(10)
  assert.deepEqual(lines(saved().messages), ['user done: One?', 'assistant done: First'])
  assert.deepEqual(lines(saved('run-2').messages), ['user done: Two?', 'assistant done: Second'])
})

test('a question that can’t be sent stays in the draft, which is saved', async (t) => {
  const { say, chat, world, client, tick, relaunch } = await openChat(t)
  assert.equal(await say(' \n'), 'empty')
  assert.equal(await say('x'.repeat(MAX_QUESTION_LENGTH + 1)), 'tooLong')
  world.online = false
  assert.equal(await say('Why?'), 'offline')
  world.access = { ...world.access, key: '' }
  assert.equal(await say('Why?'), 'noKey')
  assert.deepEqual([chat().messages, client.requests], [[], []])
  await tick(500)
  assert.equal((await relaunch()).chat().draft, 'Why?')
})

test('each request goes to the provider chosen at the time', async (t) => {
  const { say, world, client, saved } = await openChat(t, [{ chunks: ['A'] }, { chunks: ['B'] }])
  await say('One?')
  world.access = { provider: 'mistral', key: 'other-key', model: 'model-b' }
  await say('Two?')
  assert.deepEqual(client.requests[1].access, world.access)
  assert.deepEqual([saved().provider, saved().model, client.requests[1].turns.length], ['mistral', 'model-b', 3])
})

for (const action of ['clear', 'forget']) {
  test(`${action} in mid-reply hangs up, and nothing comes back`, async (t) => {
    const { say, chats, chat, client, disk, tick } = await openChat(t, [{ chunks: ['A', 'B'], gapMs: 10 }])
    await say('Why?')
    await tick(10)
    await (action === 'clear' ? chats.clear(ID) : chats.forget([ID]).then(() => disk.clear()))
    await tick(5000)
    await chats.saveAll()
    assert.equal(client.requests[0].signal.aborted, true)
    assert.deepEqual([disk.size, chat()?.messages], [0, action === 'clear' ? [] : undefined])
  })
}

test('a failed save is shown, loses nothing, and is made up for', async (t) => {
  const { say, chats, chat, world, saved } = await openChat(t, [{ chunks: ['A'] }], { diskFull: true })
  await say('Why?')
  assert.deepEqual([chat().saveFailed, chat().messages.length, saved()], [true, 2, null])
  world.diskFull = false
  await chats.saveAll()
  assert.deepEqual([chat().saveFailed, saved().messages], [false, chat().messages])
})

test('an unreadable record is left alone until the user clears it', async (t) => {
  const { say, chats, chat, disk } = await openChat(t, [{ chunks: ['A'] }], { record: '{"damaged' })
  assert.equal(await chats.ask(ID, 'explain', 'Explain'), 'unavailable')
  await chats.save(ID)
  assert.deepEqual([chat().status, disk.get(ID)], ['unreadable', '{"damaged'])
  await chats.clear(ID)
  assert.equal(await say('Why?'), 'sent')
})

test('there is no chat about an analysis that is gone', async (t) => {
  const { chats, chat } = await openChat(t, [], { subject: null })
  assert.deepEqual([chat().status, await chats.ask(ID, 'explain', 'Explain')], ['missing', 'unavailable'])
})

test('the record stays under 2 MB and drops no message: an endless reply is cut, a full chat says so', async (t) => {
  const { say, chats, chat, last, client, disk, saved } = await openChat(t)
  const costliest = (length) => '\u0001'.repeat(length)
  let sent = 0
  for (; !chat().full; sent++) {
    client.script.push({ chunks: [costliest(MAX_REPLY_LENGTH), 'more'], ending: 'stall' })
    await say(costliest(MAX_QUESTION_LENGTH))
    assert.deepEqual([last().content.length, last().failure.kind], [MAX_REPLY_LENGTH, 'cutShort'])
  }
  assert.equal(await say('More?'), 'full')
  chats.setDraft(ID, costliest(50 * MAX_DRAFT_LENGTH))
  await chats.saveAll()
  assert.equal(saved().messages.length, 2 * sent)
  assert.ok(byteLength(disk.get(ID)) < 1_600_000)
  await chats.clear(ID)
  assert.equal(await say('More?'), 'sent')
})
