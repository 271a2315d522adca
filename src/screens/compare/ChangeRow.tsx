import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { CheckChange } from '../../analysis/compare'
import { CheckRow } from '../../components/CheckRow'
import { StatusDot, Type } from '../../components/ui'
import { measuredLine } from '../../i18n/checkTexts'
import { SPACE } from '../../theme'

export function ChangeRow({ analysisId, change }: { analysisId: string; change: CheckChange }): ReactElement {
  const { t } = useTranslation()
  const sides = [
    { when: t('compare.older'), status: change.before.status, line: measuredLine(t, change.before) },
    { when: t('compare.newer'), status: change.after.status, line: measuredLine(t, change.after) },
  ]
  const lines = sides.map(({ when, line }) => `${when} · ${line}`)
  const spoken = [...lines, ...sides.map(({ when, status }) => `${when}: ${t(`status.${status}`)}.`)].join(' ')
  return (
    <CheckRow analysisId={analysisId} check={change.after} spoken={spoken}>
      {sides.map(({ when, status, line }) => (
        <View key={when} style={styles.side}>
          <View style={styles.dot}>
            <StatusDot status={status} size={16} />
          </View>
          <Type variant="small" color="secondary" numberOfLines={5} style={styles.line}>
            <Type variant="inherit" color="text">
              {when}
            </Type>
            {` · ${line}`}
          </Type>
        </View>
      ))}
    </CheckRow>
  )
}

const styles = StyleSheet.create({
  side: { flexDirection: 'row', gap: SPACE.sm, marginTop: SPACE.xs },
  dot: { paddingTop: 3 },
  line: { flex: 1 },
})
