import type { CheckResult, Notice, Report, Status } from '../../analysis/report'
import { neighboursOf, type TargetGroup } from '../../stores/targetGroups'

export function countStatuses(checks: CheckResult[]): Record<Status, number> {
  const counts = { green: 0, orange: 0, red: 0 }
  for (const check of checks) counts[check.status]++
  return counts
}

/** What Compare opens: this run with the scored one before it or, for the oldest, with the next. */
export function pairFor(group: TargetGroup | undefined, id: string): { olderId: string; newerId: string } | null {
  const { older, newer } = neighboursOf(group, id)
  if (older) return { olderId: older.id, newerId: id }
  return newer ? { olderId: id, newerId: newer.id } : null
}

export function noticeTone(notice: Notice): 'orange' | 'red' {
  return notice === 'blockedAi' || notice === 'needsJavaScript' ? 'orange' : 'red'
}

/** The text that says why a run has no score. */
export function noScoreKey({ errorCode, errorDetail }: Report): string {
  if (errorDetail) return `errorDetails.${errorDetail}`
  return errorCode ? `errors.${errorCode}` : 'result.cancelled'
}

export function secondsOf(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / 100)) / 10
}
