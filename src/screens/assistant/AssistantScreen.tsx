import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { MissingAnalysis } from '../../components/MissingAnalysis'
import { Button, ConfirmDialog, Frame, IconButton, Placeholder } from '../../components/ui'
import { readableUrl } from '../../i18n/readableUrl'
import type { StackProps } from '../../navigation/routes'
import { chats, useChat } from '../../stores/chatStore'
import { SPACE, usePalette } from '../../theme'
import { Announcer } from './Announcer'
import { Composer } from './Composer'
import { LinkSheet } from './LinkSheet'
import { ReplyLinksContext, type ReplyLinks } from './markdown/inline'
import { Notices } from './Notices'
import { SummarySheet } from './SummarySheet'
import { Thread } from './Thread'
import { useAsking } from './useAsking'
import { Welcome } from './Welcome'

type Dialog = { kind: 'summary' | 'clear' } | { kind: 'web'; url: string }

export function AssistantScreen(props: StackProps<'Assistant'>): ReactElement {
  const { t } = useTranslation()
  const { rule } = usePalette()
  const { navigation } = props
  const { analysisId } = props.route.params
  const status = useChat(analysisId, (chat) => chat.status)
  const subject = useChat(analysisId, (chat) => chat.subject)
  const started = useChat(analysisId, (chat) => chat.messages.length > 0)
  const asking = useAsking(props)
  const [dialog, setDialog] = useState<Dialog | null>(null)

  useEffect(() => void chats.open(analysisId), [analysisId])

  const show = useCallback((next: Dialog) => {
    Keyboard.dismiss()
    setDialog(next)
  }, [])
  const checks = subject?.report.checks
  const links = useMemo(
    (): ReplyLinks => ({
      checks: checks ?? [],
      statusName: (checkStatus) => t(`status.${checkStatus}`),
      open: (target) =>
        target.kind === 'web'
          ? show(target)
          : navigation.push('Check', { analysisId, checkKey: target.check.checkKey }),
    }),
    [analysisId, checks, navigation, show, t],
  )

  if (status === 'loading') return <Frame title={t('assistant.title')}>{null}</Frame>
  if (!subject) return <MissingAnalysis title={t('assistant.title')} loading={false} />

  const close = (): void => setDialog(null)
  const showSummary = (): void => show({ kind: 'summary' })
  const clear = { label: t('assistant.clear.action'), onPress: () => show({ kind: 'clear' }) }
  const notices = <Notices analysisId={analysisId} clear={clear} />
  return (
    <Frame
      title={t('assistant.title')}
      subtitle={readableUrl(subject.report.finalUrl)}
      actions={
        started && (
          <>
            <IconButton icon="trash-outline" {...clear} />
            <IconButton icon="eye-outline" label={t('assistant.sent.title')} onPress={showSummary} />
          </>
        )
      }
    >
      {status === 'unreadable' ? (
        <View style={styles.unreadable}>
          <Placeholder
            icon="warning-outline"
            title={t('assistant.unreadable.title')}
            text={t('assistant.unreadable.text')}
          >
            <Button label={t('common.retry')} onPress={() => chats.open(analysisId)} />
            <Button kind="danger" {...clear} />
          </Placeholder>
        </View>
      ) : (
        <>
          <View style={[styles.chat, { borderColor: rule }]}>
            {started ? (
              <ReplyLinksContext value={links}>
                <Thread key={analysisId} analysisId={analysisId} subject={subject} asking={asking} notices={notices} />
              </ReplyLinksContext>
            ) : (
              <Welcome subject={subject} asking={asking} notices={notices} onShowSummary={showSummary} />
            )}
          </View>
          <Composer analysisId={analysisId} canAsk={asking.canAsk} />
          <Announcer analysisId={analysisId} />
        </>
      )}
      {dialog?.kind === 'summary' && <SummarySheet subject={subject} onClose={close} />}
      {dialog?.kind === 'web' && <LinkSheet url={dialog.url} onClose={close} />}
      {dialog?.kind === 'clear' && (
        <ConfirmDialog
          title={t('assistant.clear.title')}
          text={t('assistant.clear.text')}
          onConfirm={() => chats.clear(analysisId)}
          onClose={close}
        />
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({
  chat: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  unreadable: { paddingHorizontal: SPACE.screen },
})
