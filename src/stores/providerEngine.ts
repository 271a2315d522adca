import { createStore, type StoreApi } from 'zustand/vanilla'
import { cleanKey, modelFor, type Access, type AssistantClient, type KeyStore } from '../assistant/client'
import { PROVIDERS, type Failure, type Provider } from '../assistant/conversation'

export type KeyTest = { status: 'idle' | 'testing' | 'passed' } | { status: 'failed'; failure: Failure }

/** A key may be allowed to chat and not to list, so a failed list says nothing about the key. */
export type ModelChoices =
  { status: 'idle' | 'loading' } | { status: 'ready'; models: string[] } | { status: 'failed'; failure: Failure }

export interface Account {
  /** Empty when there is none. */
  key: string
  /** The key works until the app closes, but secure storage refused it. `setKey` with the same key tries again. */
  saveFailed: boolean
  test: KeyTest
  modelChoices: ModelChoices
}

export type Accounts = Record<Provider, Account>

interface Dependencies {
  client: AssistantClient
  keyStore: KeyStore
  /** The model setting of a provider, which may be empty. */
  modelSetting(provider: Provider): string
}

export interface ProviderEngine {
  store: StoreApi<Accounts>
  /** Call it on every change of the field: the text is cleaned, shown at once and saved. Empty removes the key. */
  setKey(provider: Provider, text: string): Promise<void>
  /** Sends the one-token request with the provider's key and model. Does nothing without a key. */
  testKey(provider: Provider): Promise<void>
  /** Fetches the provider's chat models. Does nothing without a key. */
  loadModels(provider: Provider): Promise<void>
  /** Drops a verdict that no longer applies, and the answer to a test under way. */
  resetTest(provider: Provider): void
  /** The key is empty when the provider has none. */
  accessTo(provider: Provider): Access
  /** Never rejects. The iOS keychain outlives the app, so a new install starts by emptying it. */
  loadKeys(isNewInstall: boolean): Promise<void>
  /** Rejects if a key is left in storage. */
  eraseKeys(): Promise<void>
}

const NO_ACCOUNT: Account = { key: '', saveFailed: false, test: { status: 'idle' }, modelChoices: { status: 'idle' } }

export function createProviderEngine({ client, keyStore, modelSetting }: Dependencies): ProviderEngine {
  const store = createStore<Accounts>(() => ({ openai: NO_ACCOUNT, mistral: NO_ACCOUNT }))
  let writes: Promise<unknown> = Promise.resolve()

  const accountOf = (provider: Provider) => store.getState()[provider]

  function patch(provider: Provider, change: Partial<Account>) {
    store.setState({ [provider]: { ...accountOf(provider), ...change } })
  }

  function accessTo(provider: Provider): Access {
    return { provider, key: accountOf(provider).key, model: modelFor(provider, modelSetting(provider)) }
  }

  /** Writes run in order, so the last key typed is the one that stays. */
  function keep(provider: Provider, key: string): Promise<void> {
    patch(provider, key === accountOf(provider).key ? {} : { ...NO_ACCOUNT, key })
    const write = writes.then(() => (key === '' ? keyStore.remove(provider) : keyStore.write(provider, key)))
    writes = write.then(
      () => patch(provider, { saveFailed: false }),
      () => patch(provider, { saveFailed: true }),
    )
    return writes.then(() => write)
  }

  /** Shows `pending` in a field of the account, then the answer, unless the field was reset in between. */
  async function request<Field extends 'test' | 'modelChoices'>(
    provider: Provider,
    field: Field,
    pending: Account[Field],
    ask: (access: Access) => Promise<Account[Field]>,
  ) {
    const access = accessTo(provider)
    if (access.key === '' || accountOf(provider)[field].status === pending.status) return
    patch(provider, { [field]: pending })
    const answer = await ask(access)
    if (accountOf(provider)[field] === pending) patch(provider, { [field]: answer })
  }

  async function eraseKeys() {
    await Promise.all(PROVIDERS.map((provider) => keep(provider, '')))
  }

  async function loadKey(provider: Provider) {
    patch(provider, { key: (await keyStore.read(provider)) ?? '' })
  }

  return {
    store,
    accessTo,
    eraseKeys,
    setKey: (provider, text) => keep(provider, cleanKey(text)).catch(() => {}),
    resetTest: (provider) => patch(provider, { test: NO_ACCOUNT.test }),

    testKey: (provider) =>
      request(provider, 'test', { status: 'testing' }, async (access) => {
        const failure = await client.test(access)
        return failure ? { status: 'failed', failure } : { status: 'passed' }
      }),

    loadModels: (provider) =>
      request(provider, 'modelChoices', { status: 'loading' }, async (access) => {
        const list = await client.listModels(access)
        return 'models' in list ? { status: 'ready', ...list } : { status: 'failed', ...list }
      }),

    async loadKeys(isNewInstall) {
      await Promise.allSettled(isNewInstall ? [eraseKeys()] : PROVIDERS.map(loadKey))
    },
  }
}
