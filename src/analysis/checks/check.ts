import type { Evidence } from '../evidence'
import type { Measured, Status } from '../report'

export interface Verdict<Message extends string = string> {
  status: Status
  messageKey: Message
  measured: Measured
}

export interface Check {
  key: string
  weight: number
  /** Every message that `judge` can pick. */
  messages: readonly string[]
  judge(evidence: Evidence): Verdict
}

export function check<const Message extends string>(
  key: string,
  weight: 1 | 2 | 3,
  messages: readonly Message[],
  judge: (evidence: Evidence) => Verdict<NoInfer<Message>>,
): Check {
  return { key, weight, messages, judge }
}

function verdictOf(status: Status) {
  return <Message extends string>(messageKey: Message, measured: Measured = {}): Verdict<Message> => ({
    status,
    messageKey,
    measured,
  })
}

export const green = verdictOf('green')
export const orange = verdictOf('orange')
export const red = verdictOf('red')
