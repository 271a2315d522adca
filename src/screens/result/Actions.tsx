import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RunProgress } from '../../components/RunProgress'
import { Button } from '../../components/ui'
import { useRunner } from '../../hooks/useRunner'
import type { Analysis } from '../../storage/records'
import { useTargetOf } from '../../stores/historyStore'
import { SPACE } from '../../theme'
import { ChatPreloader } from './ChatPreloader'
import { pairFor } from './resultModel'

export function Actions({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { running, canRun, run } = useRunner()
  const pair = pairFor(useTargetOf(analysis.requestedUrl), analysis.id)
  const again = {
    icon: 'refresh',
    disabled: !canRun,
    onPress: () => run(analysis.requestedUrl, analysis.source),
  } as const

  if (analysis.score === null) return running ? <RunProgress /> : <Button label={t('common.retry')} {...again} />
  return (
    <View style={styles.actions}>
      <Button
        icon="chatbubble-ellipses-outline"
        label={t('result.ask')}
        onPress={() => navigation.navigate('Assistant', { analysisId: analysis.id })}
      />
      <View style={styles.pair}>
        <Button kind="outline" compact label={t('result.reanalyze')} style={styles.half} {...again} />
        <Button
          kind="outline"
          compact
          icon="git-compare-outline"
          label={t('result.compare')}
          disabled={!pair}
          onPress={() => pair && navigation.navigate('Compare', pair)}
          style={styles.half}
        />
      </View>
      <RunProgress />
      <ChatPreloader analysisId={analysis.id} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  half: { flexGrow: 1 },
})
