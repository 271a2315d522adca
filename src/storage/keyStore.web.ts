import type { KeyStore } from '../assistant/client'
import type { Provider } from '../assistant/conversation'

const keys = new Map<Provider, string>()

/** A browser has no secure storage, so the preview forgets its keys on reload. */
export const keyStore: KeyStore = {
  read: async (provider) => keys.get(provider) ?? null,
  write: async (provider, key) => void keys.set(provider, key),
  remove: async (provider) => void keys.delete(provider),
}
