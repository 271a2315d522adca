import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page, Placeholder } from './ui'

interface Props {
  title: string
  loading: boolean
  children?: ReactNode
}

/** Stands in for a screen whose analysis is still being read, or can't be. */
export function MissingAnalysis({ title, loading, children }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Page title={title}>
      {!loading && (
        <Placeholder icon="document-outline" title={t('result.missingTitle')} text={t('result.missing')}>
          {children}
        </Placeholder>
      )}
    </Page>
  )
}
