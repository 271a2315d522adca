import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import type { Suggestion } from '../../assistant/suggestions'
import { Icon, IconTile, RuledRow, Touch, Type, type IconName } from '../../components/ui'
import { RADIUS, SPACE, usePalette, useTextScale } from '../../theme'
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
  offers: Suggestion[]
  asking: Asking
}

function useQuestions({ offers, asking }: Props) {
  const { t } = useTranslation()
  return withWaiting(asking.waiting, offers).map((question) => ({
    id: question.id,
    icon: ICONS[question.kind],
    touch: { label: wordQuestion(t, question), disabled: !asking.canAsk, onPress: () => asking.ask(question) },
  }))
}

/** The questions that open a chat, as ruled rows. One tap sends. */
export function StarterRows(props: Props): ReactElement | null {
  const { t } = useTranslation()
  const questions = useQuestions(props)
  if (questions.length === 0) return null
  return (
    <View>
      <Type variant="caption" color="secondary" role="heading" aria-level={2}>
        {t('assistant.welcome.starters')}
      </Type>
      {questions.map(({ id, icon, touch }) => (
        <RuledRow
          key={id}
          {...touch}
          leading={<IconTile name={icon} size={36} />}
          trailing={<Icon name="arrow-forward" size={16} color="secondary" />}
        >
          <Type variant="small">{touch.label}</Type>
        </RuledRow>
      ))}
    </View>
  )
}

/** The questions after a reply. They share one row, so that they don't push the reply out of view as it ends. */
export function FollowUpChips(props: Props): ReactElement | null {
  const { t } = useTranslation()
  const { border, raised } = usePalette()
  const maxWidth = 80 + 130 * useTextScale()
  const questions = useQuestions(props)
  if (questions.length === 0) return null
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('assistant.followUps')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {questions.map(({ id, icon, touch }) => (
        <Touch key={id} {...touch} style={[styles.chip, { maxWidth, borderColor: border, backgroundColor: raised }]}>
          <Icon name={icon} size={18} color="accent" />
          <Type variant="small" style={styles.words}>
            {touch.label}
          </Type>
        </Touch>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: -SPACE.sm, marginHorizontal: -SPACE.screen },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.screen },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  words: { flexShrink: 1 },
})
