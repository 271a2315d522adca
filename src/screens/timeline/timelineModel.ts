import type { ScoredRun } from '../../stores/targetGroups'

export interface Plot {
  left: number
  top: number
  width: number
  height: number
}

export function heightOf(score: number, plot: Plot): number {
  return plot.top + plot.height * (1 - score / 100)
}

/** Evenly spaced points, oldest first, for runs that are newest first. A single one stands in the middle. */
export function chartPoints(scored: ScoredRun[], plot: Plot): { id: string; x: number; y: number }[] {
  const last = scored.length - 1
  return [...scored].reverse().map(({ id, score }, index) => ({
    id,
    x: plot.left + plot.width * (last === 0 ? 0.5 : index / last),
    y: heightOf(score, plot),
  }))
}

export function inOrder(first: ScoredRun, second: ScoredRun): { olderId: string; newerId: string } {
  const [older, newer] = first.startedAt <= second.startedAt ? [first, second] : [second, first]
  return { olderId: older.id, newerId: newer.id }
}
