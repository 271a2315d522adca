import { SECTIONS, type CheckResult, type SectionScore, type Status } from './report'

export const STATUS_VALUE: Record<Status, number> = { green: 1, orange: 0.5, red: 0 }

type Weighed = Pick<CheckResult, 'status' | 'weight'>

function totalWeight(checks: Weighed[]): number {
  return checks.reduce((sum, check) => sum + check.weight, 0)
}

export function scoreOf(checks: Weighed[]): number {
  const earned = checks.reduce((sum, check) => sum + check.weight * STATUS_VALUE[check.status], 0)
  return Math.round((100 * earned) / totalWeight(checks))
}

export function sectionScores(checks: CheckResult[]): SectionScore[] {
  return SECTIONS.map((section) => ({ section, score: scoreOf(checks.filter((check) => check.section === section)) }))
}

export function bandOf(score: number): Status {
  return score >= 80 ? 'green' : score >= 50 ? 'orange' : 'red'
}

/** The points, to one decimal, that the score gains when this check turns green. */
export function pointsToGain(check: Weighed, all: Weighed[]): number {
  return Math.round((1000 * check.weight * (1 - STATUS_VALUE[check.status])) / totalWeight(all)) / 10
}
