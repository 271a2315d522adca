import { compareChecks, type CheckChange } from '../analysis/compare'
import {
  isUnmeasured,
  STATUSES,
  type CheckResult,
  type Measured,
  type Notice,
  type Report,
  type Section,
} from '../analysis/report'
import { bandOf, pointsToGain, scoreOf } from '../analysis/score'
import { fixOrder, isWrongPage } from './fixOrder'
import { byteLength } from './limits'
import { pageText, quoted } from './quoting'
import type { Subject } from './suggestions'

export const MAX_SUMMARY_BYTES = 12_000

/** The app's own texts for a check, in the interface language. */
export interface CheckWords {
  name(checkKey: string): string
  finding(check: CheckResult): string
}

/** How much is told of a check: items of a list, characters of a text, and the finding as a sentence or as its key. */
interface Detail {
  items: number
  length: number
  sentence: boolean
}

const FULL: Detail = { items: 5, length: 200, sentence: true }
const SHORT: Detail = { items: 2, length: 100, sentence: true }
const BRIEF: Detail = { items: 1, length: 60, sentence: false }
const BARE: Detail = { items: 0, length: 0, sentence: false }

/** The detail for faults and for passes, richest first. The last holds no measured values, so it always fits. */
const LEVELS: [faults: Detail, passes: Detail][] = [
  [FULL, FULL],
  [{ ...FULL, items: 3 }, FULL],
  [{ ...FULL, items: 2 }, FULL],
  [SHORT, { ...FULL, sentence: false }],
  [{ ...SHORT, items: 1 }, BRIEF],
  [BRIEF, BRIEF],
  [BRIEF, BARE],
  [{ ...BRIEF, items: 0, length: 10 }, BARE],
  [BARE, BARE],
]

const NOTICE_MEANINGS: Record<Notice, string> = {
  challenge:
    'The site answered our analyzer with a bot challenge. The score and the checks describe that challenge page, not the real one. Whether search crawlers are challenged too is unknown.',
  errorPage:
    'The address answered our analyzer with an error. The score and the checks describe that error page, not the page that was meant.',
  noindex: 'The page tells search engines not to list it (noindex), whatever its score. That may be on purpose.',
  blockedSearch: 'robots.txt forbids a search engine to read the page, whatever its score. That may be on purpose.',
  blockedAi: 'robots.txt forbids an AI search crawler to read the page. That may be on purpose.',
  needsJavaScript:
    'The HTML has almost no text, so scripts probably add it. We run none, nor do most AI crawlers; Google does. If visitors see the text, the fix for wordCount is to send it in the HTML (server rendering), not to write more.',
}

const SECTION_NAMES: Record<Section, string> = {
  metadata: 'Metadata',
  indexing: 'Indexing',
  optimization: 'Optimization',
  server: 'Server and security',
  content: 'Content quality',
  mobile: 'Mobile and PWA',
  ai: 'AI quality',
}

const RANKED_FIXES = 8

function statusOf(check: CheckResult): string {
  return isUnmeasured(check) ? `${check.status}, not measured` : check.status
}

function keysOf(checks: CheckResult[]): string {
  return checks.map((check) => check.checkKey).join(', ') || 'none'
}

function overview(report: Report): string[] {
  const score = report.score ?? scoreOf(report.checks)
  const count = (status: string) => `${report.checks.filter((check) => check.status === status).length} ${status}`
  const [url, requested] = [report.finalUrl, report.requestedUrl].map((address) => quoted(pageText(address, 200)))
  return [
    `URL: ${url}`,
    ...(requested === url ? [] : [`Requested as: ${requested}`]),
    `Page title: ${report.title ? quoted(pageText(report.title, 100)) : 'none'}`,
    `Analyzed on ${report.startedAt.slice(0, 10)}, HTTP status ${report.httpStatus}`,
    `Score: ${score} of 100, ${bandOf(score)} band. Checks: ${STATUSES.map(count).join(', ')}.`,
    `Notices:${report.notices.length === 0 ? ' none' : ''}`,
    ...report.notices.map((notice) => `- ${NOTICE_MEANINGS[notice]}`),
  ]
}

function scoreAfter(fixed: CheckResult[], { checks }: Report): number {
  return scoreOf(checks.map((check) => (fixed.includes(check) ? { ...check, status: 'green' } : check)))
}

function pointsOf(some: CheckResult[], { checks }: Report): string {
  return some.reduce((sum, check) => sum + pointsToGain(check, checks), 0).toFixed(1)
}

function unmeasured(report: Report): string[] {
  const checks = report.checks.filter(isUnmeasured)
  const heading = `Not measured, so neither a fault nor a pass: ${keysOf(checks)}`
  if (checks.length === 0) return [heading]
  return [heading, `That holds back ${pointsOf(checks, report)} points, which the page may deserve.`]
}

function plan(report: Report): string[] {
  if (isWrongPage(report)) return ['Fix order: get the real page to answer (statusCode), then analyze it again.']
  const fixes = fixOrder(report)
  if (fixes.length === 0) return ['Fix order: nothing to fix.']

  const lines = fixes.slice(0, RANKED_FIXES).map(({ check, followers, blocking, optional }, index) => {
    const more = pointsOf(followers, report)
    return [
      `${index + 1}. ${check.checkKey} +${pointsToGain(check, report.checks)}`,
      blocking ? ', ahead of the rest because of its notice' : '',
      optional ? ', optional' : '',
      followers.length > 0 ? `; the same work can win up to ${more} more in ${keysOf(followers)}` : '',
    ].join('')
  })
  const first = fixes.slice(0, 3)
  const [least, most] = [
    scoreAfter(
      first.map((fix) => fix.check),
      report,
    ),
    scoreAfter(
      first.flatMap((fix) => [fix.check, ...fix.followers]),
      report,
    ),
  ]
  const later = fixes.slice(RANKED_FIXES).map((fix) => fix.check)
  return [
    'Fix order, with the points to gain:',
    ...lines,
    ...(later.length > 0 ? [`Then: ${keysOf(later)}`] : []),
    `Score after the first ${first.length}: ${least === most ? least : `${least} to ${most}`}`,
  ]
}

function history({ report, previous }: Subject): string[] {
  if (!previous || previous.score === null) return ['Previous run: none to compare with.']
  const { improved, worsened } = compareChecks(previous.checks, report.checks)
  const delta = scoreOf(report.checks) - previous.score
  const list = (changes: CheckChange[]) =>
    changes.map(({ before, after }) => `${after.checkKey} (was ${statusOf(before)})`).join(', ') || 'none'
  const heading = `Previous run, on ${previous.startedAt.slice(0, 10)}: score ${previous.score}`
  if (isWrongPage(previous) || isWrongPage(report)) return [`${heading}. Not comparable: a run saw an error page.`]
  return [
    `${heading}, so the change is ${delta > 0 ? '+' : ''}${delta}.`,
    `Improved: ${list(improved)}`,
    `Worsened: ${list(worsened)}`,
  ]
}

function cut(measured: Measured, { items, length }: Detail): Measured {
  const kept: Measured = {}
  for (const [field, value] of length === 0 ? [] : Object.entries(measured)) {
    if (typeof value === 'number') kept[field] = value
    else if (typeof value === 'string') kept[field] = pageText(value, length)
    else if (items > 0) kept[field] = value.slice(0, items).map((item) => pageText(item, length))
  }
  return kept
}

/** The values that the finding doesn't already give. Those of an unmeasured check would read as faults. */
function furtherValues(check: CheckResult, finding: string): string[] {
  const values = Object.entries(check.measured).filter(
    ([, value]) => typeof value !== 'string' || !finding.includes(value),
  )
  return values.length === 0 || isUnmeasured(check) ? [] : [quoted(Object.fromEntries(values))]
}

function checkLine(full: CheckResult, report: Report, words: CheckWords, detail: Detail): string {
  const check = { ...full, measured: cut(full.measured, detail) }
  const canGain = check.status !== 'green' && !isUnmeasured(check) && !isWrongPage(report)
  const finding = detail.sentence ? words.finding(check) : ''
  return [
    check.checkKey,
    words.name(check.checkKey),
    statusOf(check) + (canGain ? ` +${pointsToGain(check, report.checks)}` : ''),
    finding ? quoted(finding) : check.messageKey,
    ...furtherValues(check, finding),
  ].join(' | ')
}

/** All that the provider learns of an analysis. It holds no HTML, and text from the page only inside JSON quotes. */
export function summarize(subject: Subject, words: CheckWords): string {
  const { report } = subject
  const head = [overview(report), plan(report), unmeasured(report), history(subject)].map((lines) => lines.join('\n'))

  let summary = ''
  for (const [faults, passes] of LEVELS) {
    const sections = report.sections.map(({ section, score }) => {
      const lines = report.checks
        .filter((check) => check.section === section)
        .map((check) => checkLine(check, report, words, check.status === 'green' ? passes : faults))
      return [`${SECTION_NAMES[section]}: ${score} of 100`, ...lines].join('\n')
    })
    summary = [...head, 'Checks: key | name | status and points to gain | finding | values', ...sections].join('\n\n')
    if (byteLength(summary) < MAX_SUMMARY_BYTES) break
  }
  return summary
}
