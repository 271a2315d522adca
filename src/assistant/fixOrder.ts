import { isUnmeasured, offendersOf, type CheckResult, type Report } from '../analysis/report'
import { STATUS_VALUE } from '../analysis/score'

/** One piece of work: a check, and the other checks that fail only because it does. */
export interface Fix {
  check: CheckResult
  followers: CheckResult[]
  /** Whether it keeps the page, or its text, out of search or AI search. */
  blocking: boolean
  /** Whether it rests on a guess, or is something that many good sites have no use for. */
  optional: boolean
}

/** When the element is missing, the checks on its content fail with it. */
const FOLLOWERS: Record<string, string[]> = {
  titlePresent: ['titleLength', 'keyPhraseInTitle'],
  metaDescription: ['keyPhraseInDescription'],
  singleH1: ['keyPhraseInH1'],
  jsonLdPresent: ['jsonLdValid'],
}

/** What fails on a page that is empty until its scripts run. */
const NEED_TEXT = ['singleH1', 'headingOrder', 'headingParagraphs', 'keyPhraseInH1', 'internalLinks', 'landmarks']

const OPTIONAL = /^(keyPhraseIn\w+|manifest|serviceWorker)$/

/** Whether the checks describe a bot challenge or an error page, and not the page that was asked for. */
export function isWrongPage(report: Report): boolean {
  return report.notices.includes('challenge') || report.notices.includes('errorPage')
}

function blockingKeys({ notices, checks }: Report): string[] {
  const isRed = (key: string) => checks.some(({ checkKey, status }) => checkKey === key && status === 'red')
  return [
    ...['statusCode', 'metaRobots', 'robotsAllows'].filter(isRed),
    ...(notices.includes('blockedAi') ? ['robotsAllows'] : []),
    ...(notices.includes('needsJavaScript') ? ['wordCount'] : []),
  ]
}

function isFixedByViewport(check: CheckResult): boolean {
  return check.checkKey === 'fixedWidth' && offendersOf(check).some((offender) => offender.startsWith('viewport '))
}

function followerKeys({ checkKey, status }: CheckResult, report: Report): string[] {
  if (checkKey === 'wordCount' && report.notices.includes('needsJavaScript')) return NEED_TEXT
  if (checkKey === 'viewport') return report.checks.some(isFixedByViewport) ? ['fixedWidth'] : []
  return status === 'red' || checkKey === 'jsonLdPresent' ? (FOLLOWERS[checkKey] ?? []) : []
}

function lostWeight({ check, followers }: Fix): number {
  return [check, ...followers].reduce((sum, { weight, status }) => sum + weight * (1 - STATUS_VALUE[status]), 0)
}

/** The work to do: what keeps the page out of search, then the most points. An unmeasured check is no fault. */
export function fixOrder(report: Report): Fix[] {
  const blocking = blockingKeys(report)
  const urgency = ({ check, optional }: Fix) =>
    blocking.includes(check.checkKey) ? blocking.indexOf(check.checkKey) : blocking.length + Number(optional)
  const faults = report.checks
    .filter((check) => check.status !== 'green' && !isUnmeasured(check))
    .filter((check) => !isWrongPage(report) || check.checkKey === 'statusCode')

  const fixes = faults.map((check): Fix => {
    const keys = followerKeys(check, report)
    const followers = faults.filter((other) => keys.includes(other.checkKey))
    return { check, followers, blocking: blocking.includes(check.checkKey), optional: OPTIONAL.test(check.checkKey) }
  })
  return fixes
    .filter(({ check }) => !fixes.some(({ followers }) => followers.includes(check)))
    .sort((a, b) => urgency(a) - urgency(b) || lostWeight(b) - lostWeight(a) || b.check.weight - a.check.weight)
}
