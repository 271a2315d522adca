import type { CheckResult } from './report'
import { STATUS_VALUE } from './score'

export interface CheckChange {
  before: CheckResult
  after: CheckResult
}

export type Comparison = Record<'improved' | 'worsened' | 'unchanged', CheckChange[]>

export function compareChecks(older: CheckResult[], newer: CheckResult[]): Comparison {
  const comparison: Comparison = { improved: [], worsened: [], unchanged: [] }
  for (const after of newer) {
    const before = older.find((check) => check.checkKey === after.checkKey)
    if (!before) continue
    const gain = STATUS_VALUE[after.status] - STATUS_VALUE[before.status]
    comparison[gain > 0 ? 'improved' : gain < 0 ? 'worsened' : 'unchanged'].push({ before, after })
  }
  return comparison
}
