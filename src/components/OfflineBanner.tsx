import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnlineStore } from '../stores/onlineStore'
import { Banner } from './ui'

/** Shows only while the device is offline. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  return useOnlineStore((state) => state.online) ? null : (
    <Banner icon="cloud-offline-outline" text={t('common.offline')} />
  )
}
