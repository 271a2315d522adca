import { isUnmeasured, type CheckResult, type Report } from '../analysis/report'
import { STATUS_VALUE } from '../analysis/score'

/** One piece of work: a check, and the other checks that fail only because it does. */
export interface Fix {
  check: CheckResult
  followers: CheckResult[]
  /** Whether it keeps the page, or its text, out of search or AI search. */
  blocking: boolean
}

/** When the element is missing, the checks on its content fail with it. */
const FOLLOWERS: Record<string, string[]> = {
  titlePresent: ['titleLength', 'keyPhraseInTitle'],
  metaDescription: ['keyPhraseInDescription'],
  singleH1: ['keyPhraseInH1'],
  jsonLdPresent: ['jsonLdValid'],
}

/** What fails on a page that is empty until its scripts run. */
const NEED_TEXT = [
  ...['singleH1', 'headingOrder', 'headingParagraphs', 'internalLinks', 'landmarks'],
  ...['keyPhraseInTitle', 'keyPhraseInH1', 'keyPhraseInDescription'],
]

/** Checks that rest on a guess, or that many good sites have no use for. */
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

function followerKeys({ checkKey, status }: CheckResult, report: Report): string[] {
  if (checkKey === 'wordCount' && report.notices.includes('needsJavaScript')) return NEED_TEXT
  return status === 'red' || checkKey === 'jsonLdPresent' ? (FOLLOWERS[checkKey] ?? []) : []
}

function lostWeight(check: CheckResult): number {
  return check.weight * (1 - STATUS_VALUE[check.status])
}

/** The work to do: what keeps the page out of search, then the most points. An unmeasured check is no fault. */
export function fixOrder(report: Report): Fix[] {
  const blocking = blockingKeys(report)
  const urgency = ({ checkKey }: CheckResult) =>
    blocking.includes(checkKey) ? blocking.indexOf(checkKey) : blocking.length + Number(OPTIONAL.test(checkKey))
  const faults = report.checks
    .filter((check) => check.status !== 'green' && !isUnmeasured(check))
    .filter((check) => !isWrongPage(report) || check.checkKey === 'statusCode')
    .sort((a, b) => urgency(a) - urgency(b) || lostWeight(b) - lostWeight(a) || b.weight - a.weight)

  const taken = new Set<CheckResult>()
  const fixes = faults.map((check): Fix => {
    const keys = taken.has(check) ? [] : followerKeys(check, report)
    const followers = faults.filter((other) => keys.includes(other.checkKey) && !taken.has(other))
    followers.forEach((follower) => taken.add(follower))
    return { check, followers, blocking: blocking.includes(check.checkKey) }
  })
  return fixes.filter(({ check }) => !taken.has(check))
}
