import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/ui'
import { AiSettings } from './ai/AiSettings'
import { SaveWarning } from './SaveWarning'

export function AiSettingsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.Settings')}>
      <SaveWarning />
      <AiSettings />
    </Page>
  )
}
