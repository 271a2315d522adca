import type { RunSummary, Target } from '../storage/records'

export type ScoredRun = RunSummary & { score: number }

/** A Target with its runs, newest first. */
export interface TargetGroup {
  target: Target
  runs: RunSummary[]
  scored: ScoredRun[]
}

export function newestFirst(runs: RunSummary[]): RunSummary[] {
  return [...runs].sort((a, b) => (a.startedAt < b.startedAt ? 1 : a.startedAt > b.startedAt ? -1 : 0))
}

export function isScored(run: RunSummary): run is ScoredRun {
  return run.score !== null
}

/** Groups runs that are newest first by their Target's URL. The Target that was run last comes first. */
export function groupByTarget(runs: RunSummary[]): Map<string, TargetGroup> {
  const groups = new Map<string, TargetGroup>()
  for (const run of runs) {
    const group = groups.get(run.target.normalizedUrl) ?? { target: run.target, runs: [], scored: [] }
    groups.set(run.target.normalizedUrl, group)
    group.runs.push(run)
    if (isScored(run)) group.scored.push(run)
  }
  return groups
}

/** The scored runs of the same Target just before and just after a scored run. */
export function neighboursOf(group: TargetGroup | undefined, id: string): { older?: ScoredRun; newer?: ScoredRun } {
  const at = group?.scored.findIndex((run) => run.id === id) ?? -1
  return at < 0 ? {} : { older: group?.scored[at + 1], newer: group?.scored[at - 1] }
}
