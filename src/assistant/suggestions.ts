import type { Notice, Report } from '../analysis/report'
import type { Message } from './conversation'
import { fixOrder, isWrongPage } from './fixOrder'

/** The run that a chat is about, and the run of the same page before it. */
export interface Subject {
  report: Report
  previous: Report | null
}

type General = 'explain' | 'clientNote' | 'developerList' | 'changes' | 'aiVisibility'

/**
 * A question that the app offers. The screen words it, in the user's voice:
 * - `explain`: "Explain my results"
 * - `notice`: what this notice means and what to do about it
 * - `fix`: how to fix this check
 * - `check`: "Ask about this check", for a check of any status
 * - `clientNote`: "Write this as a note to my client"
 * - `developerList`: a to-do list for a developer
 * - `changes`: what changed since the previous run
 * - `aiVisibility`: how visible the page is to AI search
 */
export type Suggestion = { id: string } & (
  { kind: General } | { kind: 'notice'; notice: Notice } | { kind: 'fix' | 'check'; checkKey: string }
)

const SHOWN = 3

/** The check whose fix a notice's question already covers. */
const NOTICE_CHECK: Record<Notice, string> = {
  challenge: 'statusCode',
  errorPage: 'statusCode',
  noindex: 'metaRobots',
  blockedSearch: 'robotsAllows',
  blockedAi: 'robotsAllows',
  needsJavaScript: 'wordCount',
}

function general(kind: General): Suggestion {
  return { id: kind, kind }
}

export const EXPLAIN = general('explain')

/** Both kinds share an id, so a check that was asked about isn't offered again. */
export function aboutCheck(checkKey: string, kind: 'fix' | 'check' = 'check'): Suggestion {
  return { id: `check:${checkKey}`, kind, checkKey }
}

function worstFindings(report: Report): Suggestion[] {
  const notices = isWrongPage(report) ? report.notices.slice(0, 1) : report.notices
  const covered = notices.map((notice) => NOTICE_CHECK[notice])
  return [
    ...notices.map((notice): Suggestion => ({ id: `notice:${notice}`, kind: 'notice', notice })),
    ...fixOrder(report)
      .filter(({ check }) => !covered.includes(check.checkKey))
      .map(({ check }) => aboutCheck(check.checkKey, 'fix')),
  ]
}

/** Up to three questions to stand under "Explain my results". */
export function starterQuestions({ report }: Subject): Suggestion[] {
  return [...worstFindings(report), ...(isWrongPage(report) ? [] : [general('aiVisibility')])].slice(0, SHOWN)
}

/** Up to three questions not yet asked. There are none unless the chat ends in a reply that has text and no failure. */
export function followUps({ report, previous }: Subject, messages: Message[]): Suggestion[] {
  const last = messages.at(-1)
  if (last?.role !== 'assistant' || last.state !== 'done' || last.content === '') return []

  const asked = new Set(messages.map((message) => message.suggestionId))
  const isNew = ({ id }: Suggestion) => !asked.has(id)
  const findings = worstFindings(report)
  const [next, ...later] = findings.filter(isNew)
  const offers = [
    general('clientNote'),
    next,
    EXPLAIN,
    previous && general('changes'),
    findings.length > 0 && general('developerList'),
    !isWrongPage(report) && general('aiVisibility'),
    ...later,
  ]
  return offers.filter((offer): offer is Suggestion => !!offer && isNew(offer)).slice(0, SHOWN)
}
