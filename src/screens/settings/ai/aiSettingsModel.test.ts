import assert from 'node:assert/strict'
import { test } from 'node:test'
import { i18n } from '../../../i18n'
import { listFailure, modelOptions } from './aiSettingsModel'

test('the default model is listed once, first, and is saved as an empty setting', () => {
  assert.deepEqual(modelOptions('mistral', ['a', 'mistral-small-latest', 'a']), [
    { name: 'mistral-small-latest', value: '' },
    { name: 'a', value: 'a' },
  ])
})

test('a refused list does not blame the key, and a lost connection says so', () => {
  const t = i18n.getFixedT('en')
  assert.match(listFailure(t, { kind: 'keyRejected' }).text, /allowed to chat and not to list/)
  assert.match(listFailure(t, { kind: 'connection' }).text, /Check your network/)
})
