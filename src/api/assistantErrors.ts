import type { Failure, FailureKind } from '../assistant/conversation'

/** Error bodies differ by provider and by error, and a proxy's is HTML, so they are searched as text. */
const NO_CREDIT = /insufficient_quota|credit_balance_exhausted/
const SIGNS: [RegExp, FailureKind][] = [
  [NO_CREDIT, 'noCredit'],
  [/rate_limit/, 'rateLimited'],
  [/invalid_model|model_not_found/, 'unknownModel'],
  [/context_length_exceeded|too large for model/, 'tooLong'],
  [/output limit|max_\w*tokens[^"]{0,80}(reached|minimum)/, 'cutShort'],
]

const BY_STATUS: Record<number, FailureKind> = {
  401: 'keyRejected',
  402: 'noCredit',
  403: 'noAccess',
  404: 'unknownModel',
  408: 'providerError',
  413: 'tooLong',
}

function signIn(body: string): FailureKind | undefined {
  return SIGNS.find(([sign]) => sign.test(body))?.[1]
}

function kindOf(status: number, body: string): FailureKind {
  if (status === 429) return NO_CREDIT.test(body) ? 'noCredit' : 'rateLimited'
  return BY_STATUS[status] ?? (status >= 400 && status < 500 ? (signIn(body) ?? 'badRequest') : 'providerError')
}

/** `Retry-After` is a number of seconds or a date. */
function secondsToWait(header: string): number {
  return Math.ceil(/^[\d.]+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000)
}

/** The meaning of an answer that is not a 200. Nothing of the body is kept: OpenAI's echoes part of the key. */
export function failureOfAnswer(status: number, body: string, retryAfter: string | null): Failure {
  const kind = kindOf(status, body)
  const retryAfterSeconds = kind === 'rateLimited' && retryAfter ? secondsToWait(retryAfter) : 0
  return {
    kind,
    // A browser reports a redirect that it didn't follow as status 0.
    ...(status > 0 && { httpStatus: status }),
    ...(retryAfterSeconds > 0 && Number.isFinite(retryAfterSeconds) && { retryAfterSeconds }),
  }
}

/** The meaning of an error that arrives inside the stream. */
export function failureOfFrame(frame: string): Failure {
  return { kind: signIn(frame) ?? 'providerError' }
}
