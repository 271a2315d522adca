import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { analyze, type Progress } from '../analysis/analyze'
import { startReport, type Report } from '../analysis/report'
import { parseInput, targetKey } from '../analysis/url'
import { pageFetcher } from '../api/pageFetcher'
import { readableUrl } from '../i18n/readableUrl'
import { repository } from '../storage'
import type { Analysis, Run } from '../storage/records'
import { addRun, useHistoryStore } from './historyStore'

export interface ActiveRun extends Progress {
  url: string
}

/** The analysis under way. There is one at most. */
export const useRunStore = create<{ active: ActiveRun | null }>(() => ({ active: null }))

let current: { controller: AbortController; ended: Promise<unknown> } | null = null

function toRun(id: string, source: Analysis['source'], report: Report): Run {
  const normalizedUrl = targetKey(report.requestedUrl)
  const target = useHistoryStore.getState().targets.get(normalizedUrl)?.target ?? {
    id: randomUUID(),
    normalizedUrl,
    displayName: readableUrl(normalizedUrl),
    createdAt: report.startedAt,
  }
  return { target, analysis: { ...report, id, targetId: target.id, source } }
}

async function perform(input: string, url: string, source: Analysis['source'], signal: AbortSignal): Promise<Analysis> {
  const id = randomUUID()
  // Saved at the start too, so that a run the app dies in shows as cancelled.
  repository.saveRun(toRun(id, source, startReport(url))).catch(() => {})
  const onProgress = (progress: Progress): void => useRunStore.setState({ active: { url, ...progress } })
  onProgress({ section: 'metadata', fraction: 0 })
  const run = toRun(id, source, await analyze(input, { fetcher: pageFetcher, signal, onProgress }))
  await addRun(run)
  return run.analysis
}

/** Analyzes and saves. Null, with nothing stored, if the input isn't a URL or another run is under way. */
export async function startRun(input: string, source: Analysis['source']): Promise<Analysis | null> {
  const parsed = parseInput(input)
  if (current || 'problem' in parsed) return null
  const controller = new AbortController()
  const ended = perform(input, parsed.url, source, controller.signal).finally(() => {
    current = null
    useRunStore.setState({ active: null })
  })
  current = { controller, ended }
  return ended
}

/** Resolves once the run is recorded as cancelled. */
export async function cancelRun(): Promise<void> {
  current?.controller.abort()
  await current?.ended
}
