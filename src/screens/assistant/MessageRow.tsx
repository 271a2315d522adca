import { memo, useLayoutEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { forPasting } from '../../assistant/checkLinks'
import type { Message } from '../../assistant/conversation'
import { Banner, Button, Icon, IconButton, Type } from '../../components/ui'
import { chats } from '../../stores/chatStore'
import { RADIUS, SPACE, usePalette } from '../../theme'
import { CopyButton } from './CopyButton'
import { describeFailure } from './failureModel'
import { ReplyText } from './markdown/ReplyText'
import { SettingsButton } from './Notices'
import { useLiveText } from './useLiveText'
import { Waiting } from './Waiting'

interface Props {
  analysisId: string
  message: Message
  /** Only the last reply can be asked for again. */
  isLast: boolean
  canRetry: boolean
  onGrow(): void
}

function Question({ text }: { text: string }): ReactElement {
  const { t } = useTranslation()
  const spoken = Platform.OS === 'web' ? undefined : t('assistant.reply.yours', { text })
  return (
    <View style={[styles.bubble, { backgroundColor: usePalette().main }]}>
      <Type color="onMain" selectable aria-label={spoken}>
        {text}
      </Type>
    </View>
  )
}

/** What follows a reply that has ended: how it ended, and what can be done with it. */
function Outcome({ analysisId, message, isLast, canRetry }: Props): ReactElement {
  const { t } = useTranslation()
  const failure = message.failure && describeFailure(t, message.failure)
  const note = message.stopped ? t('assistant.reply.stopped') : !isLast && failure?.title
  const again = { disabled: !canRetry, onPress: () => chats.answerAgain(analysisId) }
  const regenerates = isLast && !failure
  return (
    <View>
      {note ? (
        <View style={styles.line}>
          <Icon name={message.stopped ? 'stop-circle-outline' : 'alert-circle-outline'} size={16} color="secondary" />
          <Type variant="small" color="secondary" style={styles.note}>
            {note}
          </Type>
        </View>
      ) : null}
      {isLast && failure && (
        <Banner tone={failure.tone} title={failure.title} text={failure.text}>
          {failure.offersSettings && <SettingsButton />}
          <Button compact kind={failure.offersSettings ? 'outline' : 'main'} label={t('common.retry')} {...again} />
        </Banner>
      )}
      <View style={[styles.actions, !note && !failure && styles.tucked]}>
        {message.content !== '' && <CopyButton label={t('assistant.reply.copy')} text={forPasting(message.content)} />}
        {regenerates && <IconButton kind="bare" icon="refresh" label={t('assistant.reply.regenerate')} {...again} />}
      </View>
    </View>
  )
}

function Reply(props: Props): ReactElement {
  const { t } = useTranslation()
  const { analysisId, message, onGrow } = props
  const streaming = message.state === 'sending'
  const liveText = useLiveText(analysisId, streaming)
  const text = streaming ? liveText : message.content
  useLayoutEffect(() => {
    if (liveText !== '') onGrow()
  }, [liveText, onGrow])
  const ended = message.stopped || message.failure ? 'cut' : 'complete'
  return (
    <View testID="reply" style={styles.reply}>
      <View style={styles.line}>
        <Icon name="sparkles" size={14} color="accent" />
        <Type variant="caption" color="accent">
          {t('assistant.title')}
        </Type>
      </View>
      {text === '' ? streaming && <Waiting /> : <ReplyText text={text} progress={streaming ? 'streaming' : ended} />}
      {!streaming && <Outcome {...props} />}
    </View>
  )
}

export const MessageRow = memo(function MessageRow(props: Props) {
  return props.message.role === 'user' ? <Question text={props.message.content} /> : <Reply {...props} />
})

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 5,
  },
  reply: { gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  note: { flex: 1 },
  // The icons, not their touch targets, line up with the text.
  actions: { flexDirection: 'row', marginLeft: -SPACE.md },
  tucked: { marginTop: -SPACE.xs },
})
