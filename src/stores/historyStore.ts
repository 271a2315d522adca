import { create } from 'zustand'
import { targetKey } from '../analysis/url'
import { repository } from '../storage'
import { summarize, type Analysis, type Run, type RunSummary } from '../storage/records'
import { groupByTarget, neighboursOf, newestFirst, type TargetGroup } from './targetGroups'

interface HistoryState {
  /** The runs that have ended, newest first. */
  runs: RunSummary[]
  /** By normalized URL. */
  targets: Map<string, TargetGroup>
  /** Analyses that could not be saved, by id. They last until the app closes. */
  unsaved: Record<string, Analysis>
}

export const useHistoryStore = create<HistoryState>(() => ({ runs: [], targets: new Map(), unsaved: {} }))

export function showRuns(unordered: RunSummary[]): void {
  const runs = newestFirst(unordered)
  useHistoryStore.setState({ runs, targets: groupByTarget(runs) })
}

export async function addRun(run: Run): Promise<void> {
  await repository.saveRun(run).catch(() => {
    useHistoryStore.setState(({ unsaved }) => ({ unsaved: { ...unsaved, [run.analysis.id]: run.analysis } }))
  })
  showRuns([summarize(run), ...useHistoryStore.getState().runs])
}

export function hideRuns(ids: string[]): void {
  const gone = new Set(ids)
  const { runs, unsaved } = useHistoryStore.getState()
  useHistoryStore.setState({ unsaved: Object.fromEntries(Object.entries(unsaved).filter(([id]) => !gone.has(id))) })
  showRuns(runs.filter((run) => !gone.has(run.id)))
}

/** Null if the analysis is gone or unreadable. */
export async function loadAnalysis(id: string): Promise<Analysis | null> {
  return useHistoryStore.getState().unsaved[id] ?? repository.loadAnalysis(id).catch(() => null)
}

/** The scored run of the same Target before this one. */
export async function loadPreviousAnalysis(id: string): Promise<Analysis | null> {
  const { runs, targets } = useHistoryStore.getState()
  const url = runs.find((run) => run.id === id)?.target.normalizedUrl
  const { older } = neighboursOf(targets.get(url ?? ''), id)
  return older ? loadAnalysis(older.id) : null
}

export function useTargetOf(url: string): TargetGroup | undefined {
  const key = targetKey(url)
  return useHistoryStore((state) => state.targets.get(key))
}
