import { createStore, type StoreApi } from 'zustand/vanilla'
import { ChatSession, type ChatDependencies } from './chatSession'
import type { Chat, ChatActions } from './chatState'

export interface ChatEngine extends ChatActions {
  /** The chats that have been opened, by analysis id. */
  store: StoreApi<Record<string, Chat>>
  /** Writes every draft and reply that has changed since it was saved. */
  saveAll(): Promise<void>
  /** Hangs up and drops these chats, or all, from memory at once. Resolves when their last write is over. */
  forget(analysisIds?: string[]): Promise<void>
}

export function createChatEngine(deps: ChatDependencies): ChatEngine {
  const store = createStore<Record<string, Chat>>(() => ({}))
  const sessions = new Map<string, ChatSession>()

  function sessionOf(id: string): ChatSession {
    const session = sessions.get(id) ?? new ChatSession(id, deps, (chat) => store.setState({ [id]: chat }))
    sessions.set(id, session)
    return session
  }

  return {
    store,
    open: (id) => sessionOf(id).open(),
    setDraft: (id, text) => sessionOf(id).setDraft(text),
    send: (id) => sessionOf(id).send(),
    ask: (id, suggestionId, text) => sessionOf(id).ask(suggestionId, text),
    answerAgain: (id) => sessionOf(id).answerAgain(),
    stop: (id) => sessionOf(id).stop(),
    clear: (id) => sessionOf(id).clear(),
    save: (id) => sessionOf(id).save(),

    async saveAll() {
      await Promise.all([...sessions.values()].map((session) => session.saveChanges()))
    },

    async forget(ids = [...sessions.keys()]) {
      const writes = ids.map((id) => sessions.get(id)?.close())
      ids.forEach((id) => sessions.delete(id))
      store.setState((chats) => Object.fromEntries(Object.entries(chats).filter(([id]) => sessions.has(id))), true)
      await Promise.all(writes)
    },
  }
}
