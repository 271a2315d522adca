import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { chats, useChat } from '../../stores/chatStore'

const AFTER_TRANSITION_MS = 500

/** Reads a run's conversation ahead and, if there is one, draws it out of sight, so that it opens at once. */
export function ChatPreloader({ analysisId }: { analysisId: string }): null {
  const navigation = useNavigation()
  const focused = useIsFocused()
  const started = useChat(analysisId, (chat) => chat.messages.length > 0)
  useEffect(() => void chats.open(analysisId), [analysisId])
  useEffect(() => {
    if (!focused || !started) return
    const timer = setTimeout(
      () => navigation.dispatch(CommonActions.preload('Assistant', { analysisId })),
      AFTER_TRANSITION_MS,
    )
    return () => clearTimeout(timer)
  }, [analysisId, focused, navigation, started])
  return null
}
