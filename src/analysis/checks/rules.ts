import type { Evidence, Finding, Sample } from '../evidence'
import type { Measured } from '../report'
import { green, orange, red, type Verdict } from './check'
import { coverage, listing } from './measured'

export const SHARE_MESSAGES = ['none', 'ok', 'some'] as const
export const SAMPLE_MESSAGES = [...SHARE_MESSAGES, 'unknown'] as const
export const FINDING_MESSAGES = ['found', 'missing', 'invalid', 'refused', 'unreachable'] as const

type ShareMessage = (typeof SHARE_MESSAGES)[number]

/** Green when no item fails, red when at least half and at least three do, and otherwise orange. */
export function byShare(failing: string[], total: number, more: Measured = {}): Verdict<ShareMessage> {
  const measured = { failing: failing.length, total, ...listing(failing), ...more }
  if (failing.length === 0) return green(total === 0 ? 'none' : 'ok', measured)
  return (failing.length >= 3 && failing.length * 2 >= total ? red : orange)('some', measured)
}

/** A pass can't be vouched for while some of what it rests on couldn't be read. */
export function unlessUnread<Message extends string>(
  unread: string[],
  verdict: Verdict<Message>,
): Verdict<Message | 'unknown'> {
  if (verdict.status !== 'green' || unread.length === 0) return verdict
  return orange('unknown', { ...verdict.measured, unread: unread.length, ...listing(unread) })
}

/** A verdict on the page's CSS, which says how much of that was read. */
export function fromCss<Message extends string>(
  { stylesheets, unreadStyles }: Evidence,
  verdict: Verdict<Message>,
): Verdict<Message | 'unknown'> {
  return unlessUnread(unreadStyles, { ...verdict, measured: { ...verdict.measured, ...coverage(stylesheets) } })
}

/** Judges fetched files by share. Those that couldn't be had stay in the total, so that they never cause a red. */
export function sampleByShare<File extends { url: string; bytes: number }>(
  sample: Sample<File>,
  fromBytes: number,
  passes: (file: File) => boolean,
): Verdict<ShareMessage | 'unknown'> {
  const judged = sample.read.filter(({ bytes }) => bytes >= fromBytes)
  const failing = judged.filter((file) => !passes(file)).map(({ url }) => url)
  return unlessUnread(sample.unread, byShare(failing, judged.length + sample.unread.length, coverage(sample)))
}

/** A required resource's own check is red whenever it can't be had. */
export function byFinding({ state, url, status }: Finding): Verdict<Finding['state']> {
  return (state === 'found' ? green : red)(state, status === undefined ? { url } : { url, status })
}
