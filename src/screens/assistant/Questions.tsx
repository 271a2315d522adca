import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Suggestion } from '../../assistant/suggestions'
import { Icon, IconTile, RuledRow, Type, type IconName } from '../../components/ui'
import { withWaiting, wordQuestion } from './assistantModel'
import type { Asking } from './useAsking'

const ICONS: Record<Suggestion['kind'], IconName> = {
  explain: 'sparkles-outline',
  notice: 'warning-outline',
  fix: 'construct-outline',
  check: 'help-circle-outline',
  clientNote: 'mail-outline',
  developerList: 'list-outline',
  changes: 'git-compare-outline',
  aiVisibility: 'telescope-outline',
}

interface Props {
  title: string
  offers: Suggestion[]
  asking: Asking
}

/** Questions that one tap sends. */
export function Questions({ title, offers, asking }: Props): ReactElement | null {
  const { t } = useTranslation()
  const questions = withWaiting(asking.waiting, offers)
  if (questions.length === 0) return null
  return (
    <View>
      <Type variant="caption" color="secondary" role="heading" aria-level={2}>
        {title}
      </Type>
      {questions.map((question) => {
        const words = wordQuestion(t, question)
        return (
          <RuledRow
            key={question.id}
            label={words}
            disabled={!asking.canAsk}
            onPress={() => asking.ask(question)}
            leading={<IconTile name={ICONS[question.kind]} size={36} />}
            trailing={<Icon name="arrow-forward" size={16} color="secondary" />}
          >
            <Type variant="small">{words}</Type>
          </RuledRow>
        )
      })}
    </View>
  )
}
