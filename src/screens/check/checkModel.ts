import { offendersOf, type CheckResult } from '../../analysis/report'

/** "n of m", where only some of the items were checked. */
export function sampleOf({ measured: { checked, found } }: CheckResult): { checked: number; found: number } | null {
  return typeof checked === 'number' && typeof found === 'number' && checked < found ? { checked, found } : null
}

/** How many offenders there are beyond those listed. */
export function hiddenOffenders(check: CheckResult): number {
  return Math.max(0, Number(check.measured.offenderCount ?? 0) - offendersOf(check).length)
}

/** Prose and the HTML tags in it, in turns, starting with prose. */
export function splitAtTags(text: string): string[] {
  return text.split(/(<[^<>]+>)/)
}
