import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import type { Status } from '../../analysis/report'
import { usePalette, useTextScale } from '../../theme'

/** A tick, a bang and a cross: a status is never colour alone. */
const MARKS: Record<Status, string> = {
  green: 'M7.5 12.5l3 3 6-7',
  orange: 'M12 6.8v6.2M12 17v.2',
  red: 'M8.3 8.3l7.4 7.4M15.7 8.3l-7.4 7.4',
}

export function StatusDot({ status, size = 22 }: { status: Status; size?: number }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const side = (size * (1 + useTextScale())) / 2
  return (
    <View accessible role="img" aria-label={t(`status.${status}`)} style={styles.dot}>
      <Svg width={side} height={side} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={palette[status]} />
        <Path
          d={MARKS[status]}
          fill="none"
          stroke={palette.onStatus}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ dot: { flexShrink: 0 } })
