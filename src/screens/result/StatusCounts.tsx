import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { STATUSES, type CheckResult } from '../../analysis/report'
import { StatusDot, Type } from '../../components/ui'
import { SPACE } from '../../theme'
import { countStatuses } from './resultModel'

export function StatusCounts({ checks }: { checks: CheckResult[] }): ReactElement {
  const { t } = useTranslation()
  const counts = countStatuses(checks)
  return (
    <View style={styles.counts}>
      {STATUSES.map((status) => (
        <View key={status} accessible style={styles.count}>
          <View style={styles.figure}>
            <View aria-hidden>
              <StatusDot status={status} size={18} />
            </View>
            <Type variant="heading">{counts[status]}</Type>
          </View>
          <Type variant="label" color="secondary" center maxScale={1.2}>
            {t(`statusCounts.${status}`)}
          </Type>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: SPACE.xs },
  count: { flex: 1, alignItems: 'center', gap: 2 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
})
