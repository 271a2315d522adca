import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { PROVIDER_FACTS } from '../../assistant/client'
import { EXPLAIN, starterQuestions, type Subject } from '../../assistant/suggestions'
import { Button, Headline, Type } from '../../components/ui'
import { useSettingsStore } from '../../stores/settingsStore'
import { SPACE } from '../../theme'
import { wordQuestion } from './assistantModel'
import { KEYBOARD_HABITS } from './keyboard'
import { StarterRows } from './Questions'
import type { Asking } from './useAsking'

interface Props {
  subject: Subject
  asking: Asking
  notices: ReactNode
  onShowSummary(): void
}

/** The chat before its first question. */
export function Welcome({ subject, asking, notices, onShowSummary }: Props): ReactElement {
  const { t } = useTranslation()
  const provider = useSettingsStore((settings) => PROVIDER_FACTS[settings.provider].name)
  return (
    <ScrollView tabIndex={0} {...KEYBOARD_HABITS} contentContainerStyle={styles.content}>
      {notices}
      <View style={styles.opening}>
        <Headline
          caption={t('assistant.welcome.caption')}
          title={t('assistant.welcome.title')}
          text={t('assistant.welcome.text', { score: subject.report.score })}
        />
        <Button
          icon="sparkles-outline"
          label={wordQuestion(t, EXPLAIN)}
          disabled={!asking.canAsk}
          onPress={() => asking.ask(EXPLAIN)}
        />
      </View>
      <StarterRows offers={starterQuestions(subject)} asking={asking} />
      <View style={styles.privacy}>
        <Type variant="small" color="secondary">
          {t('assistant.welcome.privacy', { provider })}
        </Type>
        <Button compact kind="outline" icon="eye-outline" label={t('assistant.sent.title')} onPress={onShowSummary} />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.section, padding: SPACE.screen },
  privacy: { alignItems: 'flex-start', gap: SPACE.sm },
  opening: { gap: SPACE.screen },
})
