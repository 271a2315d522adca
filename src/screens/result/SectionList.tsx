import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { CheckRow } from '../../components/CheckRow'
import { ScoreBadge } from '../../components/ScoreBadge'
import { Collapsible, StatusDot, Type } from '../../components/ui'
import { measuredLine } from '../../i18n/checkTexts'
import type { Analysis } from '../../storage/records'
import { SPACE } from '../../theme'
import { countStatuses } from './resultModel'

export function SectionList({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      {analysis.sections.map(({ section, score }) => {
        const checks = analysis.checks.filter((check) => check.section === section)
        const name = t(`sections.${section}`)
        const passed = t('result.passed', { passed: countStatuses(checks).green, total: checks.length })
        return (
          <Collapsible
            key={section}
            label={`${name}, ${passed}, ${t('score.label', { score })}`}
            startsOpen={false}
            leading={<ScoreBadge score={score} />}
            header={
              <>
                <Type variant="number">{name}</Type>
                <Type variant="label" color="secondary">
                  {passed}
                </Type>
              </>
            }
          >
            {checks.map((check) => (
              <CheckRow
                key={check.checkKey}
                analysisId={analysis.id}
                check={check}
                spoken={`${measuredLine(t, check)} ${t(`status.${check.status}`)}`}
                leading={
                  <View style={styles.dot}>
                    <StatusDot status={check.status} />
                  </View>
                }
              >
                <Type variant="small" color="secondary" numberOfLines={2}>
                  {measuredLine(t, check)}
                </Type>
              </CheckRow>
            ))}
          </Collapsible>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({ dot: { paddingHorizontal: SPACE.md - 1 } })
