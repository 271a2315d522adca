import type { Message } from '../assistant/conversation'
import type { Subject } from '../assistant/suggestions'

/** One analysis's chat. Each field keeps its identity until it changes, so select fields one by one. */
export interface Chat {
  /**
   * `missing`: the analysis is gone or has no score. `unreadable`: the saved record is damaged or could not be read;
   * it is left alone, `open` tries again and `clear` deletes it.
   */
  status: 'loading' | 'ready' | 'missing' | 'unreadable'
  subject: Subject | null
  /** Changes only when a reply starts or ends. A reply under way is the last message, in the `sending` state. */
  messages: Message[]
  /** What to show for the `sending` message, in place of its `content`. Empty while waiting for the first words. */
  liveText: string
  replying: boolean
  draft: string
  /** The last write failed. Everything is still in memory; the next change, or `save`, tries again. */
  saveFailed: boolean
  /** The record has no room for another question until the conversation is cleared. */
  full: boolean
}

export const UNOPENED: Chat = {
  status: 'loading',
  subject: null,
  messages: [],
  liveText: '',
  replying: false,
  draft: '',
  saveFailed: false,
  full: false,
}

/** `sent`, or why not. A question that wasn't sent changes nothing. `tooLong` is past `MAX_QUESTION_LENGTH`. */
export type SendResult = 'sent' | 'empty' | 'tooLong' | 'busy' | 'noKey' | 'offline' | 'full' | 'unavailable'

export interface ChatActions {
  /** Call it whenever a screen shows the chat. Nothing needs closing: a reply goes on after the screen has gone. */
  open(analysisId: string): Promise<void>
  setDraft(analysisId: string, text: string): void
  /** Sends the draft and empties it. */
  send(analysisId: string): SendResult
  /** Sends a suggestion as the screen worded it, and leaves the draft alone. Opens the chat if need be. */
  ask(analysisId: string, suggestionId: string, text: string): Promise<SendResult>
  /** Retry and Regenerate: answers the last question anew. The old reply's text stays unless new text arrives. */
  answerAgain(analysisId: string): SendResult
  /**
   * Hangs up and keeps the text so far, as a `done` reply marked `stopped`. A button that turns from Send to Stop has
   * to ignore the second half of a double tap itself.
   */
  stop(analysisId: string): void
  /** Deletes the messages and keeps the draft. */
  clear(analysisId: string): Promise<void>
  save(analysisId: string): Promise<void>
}
