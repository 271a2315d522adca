import type { TFunction } from 'i18next'
import type { Message } from '../../assistant/conversation'
import type { Suggestion } from '../../assistant/suggestions'
import { checkName } from '../../i18n/checkTexts'

/** A suggestion in the user's voice. */
export function wordQuestion(t: TFunction, suggestion: Suggestion): string {
  if (suggestion.kind === 'notice') return t(`assistant.questions.notice.${suggestion.notice}`)
  const name = 'checkKey' in suggestion ? checkName(t, suggestion.checkKey) : undefined
  return t(`assistant.questions.${suggestion.kind}`, { name })
}

/** A question that came from Check detail and couldn't be sent yet stands before the app's own. */
export function withWaiting(waiting: Suggestion | null, offers: Suggestion[]): Suggestion[] {
  return waiting ? [waiting, ...offers.filter(({ id }) => id !== waiting.id).slice(0, 2)] : offers
}

export type ReplyNews = 'started' | 'finished' | 'stopped' | 'failed'

/** What a screen reader is told about the last message. */
export function replyNews(last: Message | undefined): ReplyNews | null {
  if (last?.role !== 'assistant') return null
  if (last.state === 'sending') return 'started'
  if (last.state === 'error') return 'failed'
  return last.stopped ? 'stopped' : 'finished'
}

export interface KeyPress {
  key: string
  shiftKey?: boolean
  isComposing?: boolean
  keyCode?: number
}

/** Safari ends a composition before its Enter arrives, and marks that Enter only with this code. */
const COMPOSING_KEY_CODE = 229

/** Enter sends, unless it breaks the line or confirms Japanese input. */
export function sendsOnKey({ key, shiftKey, isComposing, keyCode }: KeyPress): boolean {
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING_KEY_CODE
}
