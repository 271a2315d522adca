import { useEffect, useState } from 'react'
import { aboutCheck, type Suggestion } from '../../assistant/suggestions'
import { i18n } from '../../i18n'
import type { StackProps } from '../../navigation/routes'
import { chats, useChat } from '../../stores/chatStore'
import { useOnlineStore } from '../../stores/onlineStore'
import { useHasKey } from '../../stores/providerStore'
import { wordQuestion } from './assistantModel'

export interface Asking {
  /** There is a key and a connection, which is enough for Retry. */
  canReach: boolean
  canAsk: boolean
  /** The question from Check detail, if it couldn't be sent on arrival. */
  waiting: Suggestion | null
  ask(suggestion: Suggestion): void
}

async function send(analysisId: string, suggestion: Suggestion): Promise<boolean> {
  return (await chats.ask(analysisId, suggestion.id, wordQuestion(i18n.t, suggestion))) === 'sent'
}

/** Sends suggested questions, and the one that the route carries. */
export function useAsking({ navigation, route }: StackProps<'Assistant'>): Asking {
  const { analysisId, checkKey } = route.params
  const online = useOnlineStore((state) => state.online)
  const canReach = useHasKey() && online
  const full = useChat(analysisId, (chat) => chat.full)
  const [waiting, setWaiting] = useState<Suggestion | null>(null)

  useEffect(() => {
    if (!checkKey) return
    navigation.setParams({ checkKey: undefined })
    const question = aboutCheck(checkKey)
    void send(analysisId, question).then((sent) => setWaiting(sent ? null : question))
  }, [analysisId, checkKey, navigation])

  async function ask(suggestion: Suggestion) {
    if ((await send(analysisId, suggestion)) && suggestion.id === waiting?.id) setWaiting(null)
  }

  return { canReach, canAsk: canReach && !full, waiting, ask }
}
