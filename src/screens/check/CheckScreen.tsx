import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isUnmeasured, offendersOf, type CheckResult } from '../../analysis/report'
import { pointsToGain } from '../../analysis/score'
import { MissingAnalysis } from '../../components/MissingAnalysis'
import { Button, Group, Page, StatusDot, Type } from '../../components/ui'
import { useAnalysis } from '../../hooks/useAnalysis'
import { checkName, measuredLine } from '../../i18n/checkTexts'
import type { StackProps } from '../../navigation/routes'
import { FONTS, RADIUS, SPACE, usePalette } from '../../theme'
import { hiddenOffenders, sampleOf, splitAtTags } from './checkModel'

function Measurement({ check }: { check: CheckResult }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const offenders = offendersOf(check)
  const sample = sampleOf(check)
  const more = hiddenOffenders(check)
  return (
    <View style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.rule }]}>
      <Type variant="caption" color="secondary">
        {t('check.measured')}
      </Type>
      <Type variant="strong" selectable>
        {measuredLine(t, check)}
      </Type>
      {sample && (
        <Type variant="small" color="secondary">
          {t('check.sampled', sample)}
        </Type>
      )}
      {offenders.map((offender, index) => (
        <View key={index} style={[styles.offender, { borderColor: palette.rule }]}>
          <Type variant="code" selectable>
            {offender}
          </Type>
        </View>
      ))}
      {more > 0 && (
        <Type variant="small" color="secondary">
          {t('check.more', { more })}
        </Type>
      )}
    </View>
  )
}

export function CheckScreen({ route, navigation }: StackProps<'Check'>): ReactElement {
  const { t } = useTranslation()
  const { analysisId, checkKey } = route.params
  const analysis = useAnalysis(analysisId)
  const check = analysis?.checks.find((candidate) => candidate.checkKey === checkKey)
  if (!analysis || !check) return <MissingAnalysis title="" loading={analysis === undefined} />

  // Goes back to the chat if that is where we came from. With `pop`, the router would lose a preloaded chat.
  const ask = (): void => {
    const pop = navigation.getState().routes.some(({ name }) => name === 'Assistant')
    navigation.navigate('Assistant', { analysisId, checkKey }, { pop })
  }
  const gain = isUnmeasured(check) ? 0 : pointsToGain(check, analysis.checks)
  return (
    <Page title={t(`sections.${check.section}`)}>
      <View style={styles.head}>
        <Type variant="title" role="heading">
          {checkName(t, checkKey)}
        </Type>
        <View style={styles.status}>
          <View aria-hidden>
            <StatusDot status={check.status} />
          </View>
          <Type variant="strong" color={check.status} style={styles.statusText}>
            {isUnmeasured(check) ? t('unmeasured') : t(`status.${check.status}`)}
          </Type>
        </View>
      </View>
      <Measurement check={check} />
      <Group title={t('check.meaning')}>
        <Type>{t(`checks.${checkKey}.explanation`)}</Type>
      </Group>
      <Group title={t('check.fix')}>
        {check.status === 'green' && <Type variant="strong">{t('check.nothingToFix')}</Type>}
        <Type selectable>
          {splitAtTags(t(`checks.${checkKey}.fix`)).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Type key={index} variant="inherit" style={styles.tag}>
                {part}
              </Type>
            ),
          )}
        </Type>
        {gain > 0 && (
          <Type variant="small" color="secondary">
            {t('check.gain', { count: gain })}
          </Type>
        )}
      </Group>
      <Button icon="chatbubble-ellipses-outline" label={t('check.ask')} onPress={ask} />
    </Page>
  )
}

const styles = StyleSheet.create({
  head: { gap: SPACE.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  statusText: { flex: 1 },
  card: { gap: SPACE.sm, padding: SPACE.lg, borderWidth: 1, borderRadius: RADIUS.field },
  tag: { fontFamily: FONTS.mono },
  offender: { paddingTop: SPACE.sm, borderTopWidth: 1 },
})
