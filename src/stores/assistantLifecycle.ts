import { AppState, type NativeEventSubscription } from 'react-native'
import { chats } from './chatStore'
import { providers } from './providerStore'

let backgrounding: NativeEventSubscription | undefined

/** Loads the keys, and from then on saves replies and drafts whenever the app leaves the front. Never rejects. */
export function hydrateAssistant(isNewInstall: boolean): Promise<void> {
  backgrounding ??= AppState.addEventListener('change', (state) => {
    if (state !== 'active') void chats.saveAll()
  })
  return providers.loadKeys(isNewInstall)
}

/** Call it once these runs are deleted: a delete that fails must leave their chats as they are. */
export function forgetChats(analysisIds: string[]): void {
  void chats.forget(analysisIds)
}

/** Stops every reply and removes both keys. Rejects if a key is left in storage. */
export async function eraseAssistant(): Promise<void> {
  await Promise.all([chats.forget(), providers.eraseKeys()])
}
