import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/ui'
import { useSettingsStore } from '../../stores/settingsStore'

export function SaveWarning(): ReactElement | null {
  const { t } = useTranslation()
  return useSettingsStore((state) => state.saveFailed) ? <Banner tone="red" text={t('settings.notSaved')} /> : null
}
