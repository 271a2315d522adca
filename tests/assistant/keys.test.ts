import assert from 'node:assert/strict'
import { test } from 'node:test'
import { scriptedClient } from '../../src/assistant/scriptedClient'
import { createProviderEngine } from '../../src/stores/providerEngine'
import { connect, settle } from './support'

function keysOver(client, stored = {}, models = {}) {
  const keychain = { stored, locked: false, slowWrites: 0 }
  const unlocked = (operation) => async (provider, key) => {
    if (keychain.slowWrites-- > 0) await settle()
    if (keychain.locked) throw new Error('Keychain locked')
    return operation(provider, key)
  }
  const keyStore = {
    read: unlocked((provider) => stored[provider] ?? null),
    write: unlocked((provider, key) => (stored[provider] = key)),
    remove: unlocked((provider) => delete stored[provider]),
  }
  const engine = createProviderEngine({ client, keyStore, modelSetting: (provider) => models[provider] ?? '' })
  return { engine, keychain, account: (provider = 'openai') => engine.store.getState()[provider] }
}

test('a key pasted with a line break is cleaned, saved and passes Test; a wrong one is rejected', async (t) => {
  const { client, standIn } = await connect(t, 'openai')
  const { engine, keychain, account } = keysOver(client)
  await engine.setKey('openai', ` \u200b${standIn.key.slice(0, 9)}\r\n${standIn.key.slice(9)}\n`)
  await Promise.all([engine.testKey('openai'), engine.testKey('openai')])
  assert.deepEqual([keychain.stored, account().test], [{ openai: standIn.key }, { status: 'passed' }])
  assert.equal(standIn.chats.length, 1)

  await engine.setKey('openai', 'sk-wrong')
  assert.deepEqual(account().test, { status: 'idle' })
  await engine.testKey('openai')
  assert.deepEqual(account().test, { status: 'failed', failure: { kind: 'keyRejected', httpStatus: 401 } })
})

test('a provider gets only its own key and model', async (t) => {
  const { client, providers } = await connect(t, 'openai')
  const { engine, account } = keysOver(client, {}, { openai: ' o-standin ' })
  await engine.setKey('openai', providers.openai.key)
  await engine.testKey('mistral')
  await engine.loadModels('mistral')
  assert.deepEqual(providers.mistral.requests, [])

  await engine.setKey('mistral', providers.mistral.key)
  await Promise.all([engine.testKey('openai'), engine.testKey('mistral'), engine.loadModels('mistral')])
  const sent = ({ chats: [{ headers, body }] }) => [headers.authorization, body.model]
  assert.deepEqual(sent(providers.openai), [`Bearer ${providers.openai.key}`, 'o-standin'])
  assert.deepEqual(sent(providers.mistral), [`Bearer ${providers.mistral.key}`, 'mistral-small-latest'])
  assert.deepEqual(account('mistral').modelChoices.models, ['mistral-large-latest', 'mistral-small-latest'])
})

test('a verdict that arrives after the key or the model has changed is dropped', async () => {
  const { engine, account } = keysOver(scriptedClient([{}, {}]))
  await engine.setKey('openai', 'first')
  for (const change of [() => engine.setKey('openai', 'second'), () => engine.resetTest('openai')]) {
    await Promise.all([engine.testKey('openai'), change()])
    assert.deepEqual(account().test, { status: 'idle' })
  }
})

test('the last key typed is the one that stays, and an empty field removes it', async () => {
  const { engine, keychain } = keysOver(scriptedClient())
  keychain.slowWrites = 1
  await Promise.all([engine.setKey('openai', 'a'), engine.setKey('openai', 'ab')])
  assert.deepEqual(keychain.stored, { openai: 'ab' })
  await engine.setKey('openai', ' ')
  assert.deepEqual(keychain.stored, {})
})

test('keys are loaded at launch, but a new install deletes what the keychain kept', async () => {
  for (const isNewInstall of [false, true]) {
    const { engine, keychain, account } = keysOver(scriptedClient(), { mistral: 'old' })
    await engine.loadKeys(isNewInstall)
    assert.deepEqual([account('mistral').key, keychain.stored.mistral], isNewInstall ? ['', undefined] : ['old', 'old'])
  }
})

test('a keychain that fails doesn’t stop the launch, and is reported on saving and on erasing', async () => {
  const { engine, keychain, account } = keysOver(scriptedClient(), { mistral: 'old' })
  keychain.locked = true
  await engine.loadKeys(false)
  await engine.setKey('openai', 'new')
  assert.deepEqual([account().key, account().saveFailed], ['new', true])
  await assert.rejects(engine.eraseKeys())
  keychain.locked = false
  await engine.eraseKeys()
  assert.deepEqual([keychain.stored, account().key, account().saveFailed], [{}, '', false])
})
