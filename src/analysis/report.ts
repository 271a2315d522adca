export const SECTIONS = ['metadata', 'indexing', 'optimization', 'server', 'content', 'mobile', 'ai'] as const
export type Section = (typeof SECTIONS)[number]

export const STATUSES = ['green', 'orange', 'red'] as const
export type Status = (typeof STATUSES)[number]

export const RUN_STATES = ['running', 'done', 'failed', 'cancelled'] as const

export const ERROR_CODES = [
  'invalidUrl',
  'unreachable',
  'timeout',
  'serverError',
  'notWebPage',
  'tooManyRedirects',
  'tooLarge',
] as const
export type ErrorCode = (typeof ERROR_CODES)[number]

/** The cause of a failure, where its code alone would not tell the user what to change. */
export const ERROR_DETAILS = ['empty', 'scheme', 'host', 'credentials', 'tooLong', 'refusedRedirect'] as const
export type ErrorDetail = (typeof ERROR_DETAILS)[number]

/** What the score can't say, gravest first. */
export const NOTICES = ['challenge', 'errorPage', 'noindex', 'blockedSearch', 'blockedAi', 'needsJavaScript'] as const
export type Notice = (typeof NOTICES)[number]

/**
 * A check's numbers and texts. Shared fields: `offenders` (up to 5) with `offenderCount`, and `checked` of `found`
 * where only some items were checked.
 */
export type Measured = Record<string, string | number | string[]>

export interface CheckResult {
  checkKey: string
  section: Section
  status: Status
  weight: number
  messageKey: string
  measured: Measured
}

export interface SectionScore {
  section: Section
  score: number
}

/** One run of the analysis. Only a run that is `done` has a score, notices, sections and checks. */
export interface Report {
  requestedUrl: string
  finalUrl: string
  status: (typeof RUN_STATES)[number]
  score: number | null
  startedAt: string
  durationMs: number
  httpStatus: number | null
  errorCode: ErrorCode | null
  errorDetail: ErrorDetail | null
  title: string | null
  notices: Notice[]
  sections: SectionScore[]
  checks: CheckResult[]
}

export function startReport(url: string): Report {
  return {
    requestedUrl: url,
    finalUrl: url,
    status: 'running',
    score: null,
    startedAt: new Date().toISOString(),
    durationMs: 0,
    httpStatus: null,
    errorCode: null,
    errorDetail: null,
    title: null,
    notices: [],
    sections: [],
    checks: [],
  }
}

/** Whether a check says "could not tell", which is neither a fault nor a pass. */
export function isUnmeasured(check: CheckResult): boolean {
  return check.messageKey === 'unknown' || check.messageKey === 'refused'
}

export function offendersOf(check: CheckResult): string[] {
  const { offenders } = check.measured
  return Array.isArray(offenders) ? offenders : []
}
