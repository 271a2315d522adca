import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'
import type { CheckResult, Report } from '../../src/analysis/report'
import type { LocalServer } from './server'

export function checkOf(report: Report, key: string): CheckResult {
  const check = report.checks.find(({ checkKey }) => checkKey === key)
  assert.ok(check, `No ${key} check: the run is ${report.status} (${report.errorCode})`)
  return check
}

/** Waits for what another socket or process is about to do. */
export async function until(holds: () => boolean, what = () => `Never true: ${holds}`): Promise<void> {
  for (let tries = 0; tries < 500 && !holds(); tries++) await sleep(20)
  assert.ok(holds(), what())
}

export function noRequestLeftOpen(server: LocalServer): Promise<void> {
  return until(
    () => server.unfinished().length === 0,
    () => `Left open: ${server.unfinished().join(', ')}`,
  )
}
