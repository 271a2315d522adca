import { randomUUID } from 'expo-crypto'
import { useStore } from 'zustand'
import { assistantClient } from '../api/assistant'
import { instructionFor } from '../assistant/prompt'
import type { Subject } from '../assistant/suggestions'
import { summarize } from '../assistant/summary'
import { i18n } from '../i18n'
import { checkName, measuredLine } from '../i18n/checkTexts'
import { repository } from '../storage'
import { createChatEngine } from './chatEngine'
import { UNOPENED, type Chat } from './chatState'
import { loadAnalysis, loadPreviousAnalysis } from './historyStore'
import { useOnlineStore } from './onlineStore'
import { providers } from './providerStore'
import { useSettingsStore } from './settingsStore'

/** The exact summary that the next request carries, for "What is sent". */
export function summaryOf(subject: Subject): string {
  return summarize(subject, {
    name: (checkKey) => checkName(i18n.t, checkKey),
    finding: (check) => measuredLine(i18n.t, check),
  })
}

/**
 * The chats' actions, described in `ChatActions`. The questions to offer come from `assistant/suggestions`, and what a
 * link in a reply may do, and the text to copy, from `assistant/checkLinks`.
 */
export const chats = createChatEngine({
  client: assistantClient,
  repository,
  async loadSubject(analysisId) {
    const [report, previous] = await Promise.all([
      loadAnalysis(analysisId),
      loadPreviousAnalysis(analysisId).catch(() => null),
    ])
    return report?.status === 'done' ? { report, previous } : null
  },
  instructionFor: (subject) => instructionFor(summaryOf(subject), i18n.language),
  access: () => providers.accessTo(useSettingsStore.getState().provider),
  isOnline: () => useOnlineStore.getState().online,
  newId: randomUUID,
})

/** One field of a chat, such as `useChat(id, (chat) => chat.draft)`. Only `liveText` changes while a reply streams. */
export function useChat<T>(analysisId: string, select: (chat: Chat) => T): T {
  return useStore(chats.store, (all) => select(all[analysisId] ?? UNOPENED))
}
