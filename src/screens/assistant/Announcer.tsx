import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native'
import { Type } from '../../components/ui'
import { useChat } from '../../stores/chatStore'
import { replyNews } from './assistantModel'

/** Tells a screen reader when a reply starts and ends, and nothing about one that was over before the chat opened. */
export function Announcer({ analysisId }: { analysisId: string }): ReactElement | null {
  const { t } = useTranslation()
  const focused = useIsFocused()
  const news = useChat(analysisId, (chat) => replyNews(chat.messages.at(-1)))
  const [listening, setListening] = useState(false)
  if (listening ? !focused : focused && news === 'started') setListening(!listening)
  const words = listening && news ? t(`assistant.announce.${news}`) : ''

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibilityWithOptions?.(words, { queue: true })
  }, [words])

  // A browser has no announcements, only live regions.
  return Platform.OS === 'web' ? (
    <Type role="status" aria-live="polite" style={styles.unseen}>
      {words}
    </Type>
  ) : null
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
})
