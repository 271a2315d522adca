import * as v from 'valibot'
import { conversationSchema, type Conversation } from './conversationRecord'
import { idsIn, readRecord, writeRecord, type Disk } from './disk'
import { DEFAULT_SETTINGS, runSchema, settingsSchema, summarize } from './records'
import type { Analysis, Run, RunSummary, Settings } from './records'
import { RunIndex } from './runIndex'

const RUN = 'run:'
const CHAT = 'chat:'
const DELETING = 'deleting:'
const SETTINGS = 'settings'

export interface Launch {
  /** Nothing was stored yet, so whatever the keychain holds is from an earlier install. */
  isNewInstall: boolean
  settings: Settings
  runs: RunSummary[]
}

/** Reads give null for a missing record and reject for an unreadable one. Writes reject when they fail. */
export interface Repository {
  open(): Promise<Launch>
  saveSettings(settings: Settings): Promise<void>
  saveRun(run: Run): Promise<void>
  loadAnalysis(id: string): Promise<Analysis | null>
  /** Takes their conversations too. Once it resolves they are gone, even if the app dies; if it rejects, none is. */
  deleteRuns(ids: string[]): Promise<void>
  /** Every run and conversation, the unreadable ones too. */
  deleteAllRuns(): Promise<void>
  loadConversation(analysisId: string): Promise<Conversation | null>
  /** Does nothing once its analysis is deleted. */
  saveConversation(conversation: Conversation): Promise<void>
  deleteConversation(analysisId: string): Promise<void>
}

const ignore = (): null => null

export function createRepository(disk: Disk): Repository {
  const index = new RunIndex(disk)
  const deleted = new Set<string>()
  let queue: Promise<unknown> = Promise.resolve()

  /** One operation at a time, in order, so that a late save can't undo a delete. */
  function inTurn<T>(operation: () => Promise<T>): Promise<T> {
    const result = queue.then(operation)
    queue = result.catch(ignore)
    return result
  }

  /** The note stays until all else has succeeded, so that the next launch can finish the job. */
  async function finishDelete(note: string, ids: string[]): Promise<void> {
    for (const id of ids) {
      deleted.add(id)
      index.drop(id)
    }
    await disk.multiRemove(ids.flatMap((id) => [RUN + id, CHAT + id]))
    await index.flush()
    await disk.multiRemove([note])
  }

  async function deleteRuns(ids: string[]): Promise<void> {
    const fresh = ids.filter((id) => !deleted.has(id))
    if (fresh.length === 0) return
    const note = DELETING + fresh[0]
    await writeRecord(disk, note, fresh)
    await finishDelete(note, fresh).catch(ignore)
  }

  async function reindex(id: string): Promise<void> {
    const run = await readRecord(disk, RUN + id, runSchema).catch(ignore)
    if (!run) return index.drop(id)
    const diedIn = run.analysis.status === 'running'
    if (diedIn) run.analysis.status = 'cancelled'
    if (diedIn) await writeRecord(disk, RUN + id, run).catch(ignore)
    index.put(summarize(run))
  }

  async function open(): Promise<Launch> {
    const keys = await disk.getAllKeys()
    await index.load(keys)
    for (const id of idsIn(keys, DELETING)) {
      const ids = await readRecord(disk, DELETING + id, v.array(v.string())).catch(ignore)
      if (ids) await finishDelete(DELETING + id, ids).catch(ignore)
    }
    const stored = new Set(idsIn(keys, RUN).filter((id) => !deleted.has(id)))
    for (const id of index.runs.keys()) if (!stored.has(id)) index.drop(id)
    for (const id of stored) if ((index.runs.get(id)?.status ?? 'running') === 'running') await reindex(id)
    await index.flush().catch(ignore)

    if (!keys.includes(SETTINGS)) await writeRecord(disk, SETTINGS, DEFAULT_SETTINGS).catch(ignore)
    const settings = (await readRecord(disk, SETTINGS, settingsSchema).catch(ignore)) ?? DEFAULT_SETTINGS
    return { isNewInstall: keys.length === 0, settings, runs: [...index.runs.values()] }
  }

  return {
    open: () => inTurn(open),
    saveSettings: (settings) => inTurn(() => writeRecord(disk, SETTINGS, settings)),
    saveRun: (run) =>
      inTurn(async () => {
        if (deleted.has(run.analysis.id)) return
        await writeRecord(disk, RUN + run.analysis.id, run)
        index.put(summarize(run))
        await index.flush().catch(ignore)
      }),
    loadAnalysis: (id) =>
      inTurn(async () => (deleted.has(id) ? null : ((await readRecord(disk, RUN + id, runSchema))?.analysis ?? null))),
    deleteRuns: (ids) => inTurn(() => deleteRuns(ids)),
    deleteAllRuns: () =>
      inTurn(async () => {
        const keys = await disk.getAllKeys()
        await deleteRuns([...new Set([...idsIn(keys, RUN), ...idsIn(keys, CHAT)])])
      }),
    loadConversation: (id) =>
      inTurn(async () => (deleted.has(id) ? null : readRecord(disk, CHAT + id, conversationSchema))),
    saveConversation: (conversation) =>
      inTurn(async () => {
        const id = conversation.analysisId
        if (deleted.has(id)) return
        if (index.runs.get(id)?.status !== 'done') throw new Error('The analysis of this conversation is not saved')
        await writeRecord(disk, CHAT + id, conversation)
      }),
    deleteConversation: (id) => inTurn(() => disk.multiRemove([CHAT + id])),
  }
}
