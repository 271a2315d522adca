import type { Message } from './conversation'

export const MAX_QUESTION_LENGTH = 8_000
/** A draft is saved up to this length, which is far past what can be sent. */
export const MAX_DRAFT_LENGTH = 20_000
export const MAX_REPLY_LENGTH = 60_000

/** With one more question, reply and draft at their longest, the record is still under Android's 2 MB. */
const FULL_BYTES = 1_000_000

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length
}

/** A full conversation takes no new question until it is cleared. Nothing is ever dropped to make room. */
export function isFull(messages: Message[]): boolean {
  const json = JSON.stringify(messages)
  return json.length * 3 >= FULL_BYTES && byteLength(json) >= FULL_BYTES
}
