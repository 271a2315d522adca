import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'
import { AppState } from 'react-native'
import { repository } from '../../src/storage'
import { chats } from '../../src/stores/chatStore'
import { deleteEverything, hydrate } from '../../src/stores/lifecycle'
import { providers } from '../../src/stores/providerStore'
import { runOf, sloppyReport } from '../support/savedRuns'

const mockKeychain = new Map()
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: async (name) => mockKeychain.get(name)?.value ?? null,
  setItemAsync: async (name, value, options) => void mockKeychain.set(name, { value, ...options }),
  deleteItemAsync: async (name) => void mockKeychain.delete(name),
}))

test('keys live in the keychain alone, a draft is saved on backgrounding, and Delete all data takes both', async () => {
  await SecureStore.setItemAsync('aiKey.mistral', 'from an earlier install')
  await hydrate()
  await providers.setKey('openai', 'sk-secret\n')
  expect([...mockKeychain]).toEqual([['aiKey.openai', { value: 'sk-secret', keychainAccessible: 'this device only' }]])

  const run = runOf(await sloppyReport(), 'https://bakery.example')
  const { id } = run.analysis
  await repository.saveRun(run)
  await chats.open(id)
  chats.setDraft(id, 'Half a thought')
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'))
  await new Promise(setImmediate)
  expect((await repository.loadConversation(id)).draft).toBe('Half a thought')
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('sk-secret')

  await deleteEverything()
  expect([mockKeychain.size, providers.accessTo('openai').key, chats.store.getState()]).toEqual([0, '', {}])
  expect(await repository.loadConversation(id)).toBeNull()
})
