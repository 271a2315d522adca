import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OfflineBanner } from '../../components/OfflineBanner'
import { Banner, Button } from '../../components/ui'
import { chats, useChat } from '../../stores/chatStore'
import { useHasKey } from '../../stores/providerStore'

/** Opens the AI settings over the chat, so that Back returns to it. */
export function SettingsButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return <Button compact label={t('assistant.openSettings')} onPress={() => navigation.navigate('AiSettings')} />
}

interface Props {
  analysisId: string
  clear: { label: string; onPress(): void }
}

/** Whatever stands between the user and the next question. */
export function Notices({ analysisId, clear }: Props): ReactElement {
  const { t } = useTranslation()
  const hasKey = useHasKey()
  const saveFailed = useChat(analysisId, (chat) => chat.saveFailed)
  const full = useChat(analysisId, (chat) => chat.full)
  return (
    <>
      <OfflineBanner />
      {!hasKey && (
        <Banner icon="key-outline" title={t('assistant.noKey.title')} text={t('assistant.noKey.text')}>
          <SettingsButton />
        </Banner>
      )}
      {saveFailed && (
        <Banner tone="red" text={t('assistant.saveFailed')}>
          <Button compact label={t('assistant.saveAgain')} onPress={() => chats.save(analysisId)} />
        </Banner>
      )}
      {full && (
        <Banner text={t('assistant.full')}>
          <Button compact {...clear} />
        </Banner>
      )}
    </>
  )
}
