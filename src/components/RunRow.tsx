import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDate } from '../i18n/formats'
import type { RunSummary } from '../storage/records'
import { ScoreBadge } from './ScoreBadge'
import { RuledRow, Type } from './ui'

interface Props {
  run: RunSummary
  /** Names the page. Without it, the date leads. */
  named?: boolean
  action?: ReactNode
}

/** A saved run, which opens its Result. */
export function RunRow({ run, named, action }: Props): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const date = formatDate(run.startedAt, i18n.language)
  const outcome = run.score === null ? t(`runStates.${run.status}`) : t('score.label', { score: run.score })
  const heading = named ? run.target.displayName : date
  const details = [run.score === null && outcome, named && date].filter(Boolean).join('\n')
  return (
    <RuledRow
      label={[heading, details, run.score !== null && outcome].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Result', { analysisId: run.id })}
      leading={<ScoreBadge score={run.score} icon={run.status === 'failed' ? 'alert' : 'stop-outline'} />}
      trailing={action ? null : undefined}
      action={action}
    >
      <Type variant="strong" numberOfLines={2}>
        {heading}
      </Type>
      {details ? (
        <Type variant="small" color="secondary">
          {details}
        </Type>
      ) : null}
    </RuledRow>
  )
}
