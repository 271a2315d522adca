import type { TFunction } from 'i18next'
import type { Failure, FailureKind } from '../../assistant/conversation'

/** The failures that another key, model or provider would mend. */
const MENDED_IN_SETTINGS: FailureKind[] = [
  'keyRejected',
  'keyMalformed',
  'unknownModel',
  'noAccess',
  'badRequest',
  'tooLong',
  'empty',
]

/** The failures that pass by themselves, or that left a usable reply. */
const MILD: FailureKind[] = ['rateLimited', 'cutShort', 'interrupted']

export interface FailureWords {
  title: string
  text: string
  tone: 'orange' | 'red'
  offersSettings: boolean
}

/** A failure's cause and the next step. */
export function describeFailure(t: TFunction, { kind, retryAfterSeconds }: Failure): FailureWords {
  const seconds = kind === 'rateLimited' ? retryAfterSeconds : undefined
  return {
    title: t(`assistant.failures.${kind}.title`),
    text: seconds ? t('assistant.retryAfter', { seconds: Math.ceil(seconds) }) : t(`assistant.failures.${kind}.text`),
    tone: MILD.includes(kind) ? 'orange' : 'red',
    offersSettings: MENDED_IN_SETTINGS.includes(kind),
  }
}
