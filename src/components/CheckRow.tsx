import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { CheckResult } from '../analysis/report'
import { checkName } from '../i18n/checkTexts'
import { RuledRow, Type } from './ui'

interface Props {
  analysisId: string
  check: CheckResult
  /** What `leading` and the children show, for screen readers. */
  spoken: string
  leading?: ReactNode
  children: ReactNode
}

/** A check by its name, which opens its detail. */
export function CheckRow({ analysisId, check, spoken, leading, children }: Props): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = checkName(t, check.checkKey)
  return (
    <RuledRow
      label={`${name}, ${spoken}`}
      leading={leading}
      onPress={() => navigation.navigate('Check', { analysisId, checkKey: check.checkKey })}
    >
      <Type variant="strong">{name}</Type>
      {children}
    </RuledRow>
  )
}
