import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PROVIDER_FACTS } from '../../assistant/client'
import type { Subject } from '../../assistant/suggestions'
import { WINDOW_MESSAGES } from '../../assistant/turns'
import { Button, Sheet, Type } from '../../components/ui'
import { summaryOf } from '../../stores/chatStore'
import { useSettingsStore } from '../../stores/settingsStore'
import { Verbatim } from './Verbatim'

/** "What is sent": who gets it, and the summary to the letter. */
export function SummarySheet({ subject, onClose }: { subject: Subject; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const { name, host } = useSettingsStore((settings) => PROVIDER_FACTS[settings.provider])
  return (
    <Sheet
      title={t('assistant.sent.title')}
      onClose={onClose}
      footer={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      <Type color="secondary">{t('assistant.sent.text', { provider: name, host, messages: WINDOW_MESSAGES })}</Type>
      <Type variant="caption" color="accent" role="heading" aria-level={2}>
        {t('assistant.sent.summary')}
      </Type>
      <Verbatim text={summaryOf(subject)} />
    </Sheet>
  )
}
