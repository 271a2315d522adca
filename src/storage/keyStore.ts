import * as SecureStore from 'expo-secure-store'
import type { KeyStore } from '../assistant/client'

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const keyStore: KeyStore = {
  read: (provider) => SecureStore.getItemAsync(`aiKey.${provider}`, OPTIONS),
  write: (provider, key) => SecureStore.setItemAsync(`aiKey.${provider}`, key, OPTIONS),
  remove: (provider) => SecureStore.deleteItemAsync(`aiKey.${provider}`, OPTIONS),
}
