import type { TFunction } from 'i18next'
import { PROVIDER_FACTS } from '../../../assistant/client'
import type { Failure, FailureKind, Provider } from '../../../assistant/conversation'
import { describeFailure } from '../../assistant/failureModel'

/** The default comes first and is saved as an empty setting, so that an update can move it. */
export function modelOptions(provider: Provider, listed: string[]): { name: string; value: string }[] {
  const { defaultModel } = PROVIDER_FACTS[provider]
  const others = [...new Set(listed)].filter((name) => name !== defaultModel)
  return [{ name: defaultModel, value: '' }, ...others.map((name) => ({ name, value: name }))]
}

/** These mean the same for the list as for a chat. A refusal doesn't: a key may be allowed to chat and not to list. */
const SAME_FOR_LIST: FailureKind[] = ['keyMalformed', 'rateLimited', 'providerError', 'connection', 'stalled']

export function listFailure(t: TFunction, failure: Failure): { title: string; text: string } {
  const text = SAME_FOR_LIST.includes(failure.kind)
    ? describeFailure(t, failure).text
    : t('assistant.settings.listFailedText')
  return { title: t('assistant.settings.listFailed'), text }
}
