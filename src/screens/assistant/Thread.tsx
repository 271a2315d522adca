import {
  startTransition,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { followUps, type Subject } from '../../assistant/suggestions'
import { IconButton } from '../../components/ui'
import { useChat } from '../../stores/chatStore'
import { SPACE, usePalette } from '../../theme'
import { KEYBOARD_HABITS } from './keyboard'
import { MessageRow } from './MessageRow'
import { FollowUpChips } from './Questions'
import { pageStart } from './scrollModel'
import type { Asking } from './useAsking'
import { useFollowing } from './useFollowing'

/** The phones hold the reader's place when earlier messages are added above. */
const HOLD_PLACE = { minIndexForVisible: 0 }

interface Props {
  analysisId: string
  subject: Subject
  asking: Asking
  notices: ReactNode
}

/** The messages. It opens at the last page of them, and adds earlier pages as the reader scrolls up. */
export function Thread({ analysisId, subject, asking, notices }: Props): ReactElement {
  const { t } = useTranslation()
  const { shadow } = usePalette()
  // Drawn in the background, so that neither a reply's end nor its follow-ups hold up a frame.
  const messages = useDeferredValue(useChat(analysisId, (chat) => chat.messages))
  const opened = useDeferredValue(true, false)
  const last = messages.at(-1)
  const replying = useChat(analysisId, (chat) => chat.replying)
  const [first, setFirst] = useState(() => pageStart(messages, messages.length))
  const list = useRef<ScrollView>(null)
  const { following, placed, jumpDown, keepUp, scrollProps } = useFollowing(list, () => {
    if (first > 0) startTransition(() => setFirst(pageStart(messages, first)))
    return first > 0
  })

  useLayoutEffect(keepUp, [keepUp, messages, opened])
  const showNewReply = useEffectEvent(jumpDown)
  useEffect(() => {
    if (replying) showNewReply()
  }, [replying])

  return (
    <View style={styles.thread}>
      <ScrollView
        ref={list}
        testID="thread"
        tabIndex={0}
        maintainVisibleContentPosition={HOLD_PLACE}
        style={!placed && styles.unplaced}
        contentContainerStyle={styles.content}
        {...KEYBOARD_HABITS}
        {...scrollProps}
      >
        {messages.slice(first).map((message) => (
          <MessageRow
            key={message.id}
            analysisId={analysisId}
            message={message}
            onGrow={keepUp}
            isLast={message === last}
            canRetry={message === last && asking.canReach}
          />
        ))}
        {opened && !replying && (asking.canAsk || asking.waiting) && (
          <FollowUpChips offers={followUps(subject, messages)} asking={asking} />
        )}
        {notices}
      </ScrollView>
      {!following && (
        <IconButton
          icon="arrow-down"
          label={t('assistant.jumpDown')}
          onPress={jumpDown}
          style={[styles.jump, { boxShadow: `0 4px 12px ${shadow}` }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  unplaced: { opacity: 0 },
  content: { gap: SPACE.lg, padding: SPACE.screen },
  jump: { position: 'absolute', bottom: SPACE.md, alignSelf: 'center' },
})
