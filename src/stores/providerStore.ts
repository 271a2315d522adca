import { useStore } from 'zustand'
import { assistantClient } from '../api/assistant'
import { PROVIDERS, type Provider } from '../assistant/conversation'
import { keyStore } from '../storage/keyStore'
import { createProviderEngine, type Account } from './providerEngine'
import { useSettingsStore } from './settingsStore'

/**
 * Keys, Test and the model list: `setKey`, `testKey` and `loadModels`. The chosen provider and each provider's model
 * are settings; `PROVIDER_FACTS` has each one's name, host and default model.
 */
export const providers = createProviderEngine({
  client: assistantClient,
  keyStore,
  modelSetting: (provider) => useSettingsStore.getState().models[provider],
})

useSettingsStore.subscribe(({ models }, before) => {
  PROVIDERS.filter((provider) => models[provider] !== before.models[provider]).forEach(providers.resetTest)
})

export function useAccount(provider: Provider): Account {
  return useStore(providers.store, (accounts) => accounts[provider])
}

/** Whether the chosen provider has a key. */
export function useHasKey(): boolean {
  const provider = useSettingsStore((settings) => settings.provider)
  return useStore(providers.store, (accounts) => accounts[provider].key !== '')
}
