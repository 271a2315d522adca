import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { bandOf } from '../../analysis/score'
import { Type } from '../../components/ui'
import { MOTION, usePalette, useTextScale } from '../../theme'

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** Three quarters of a circle of radius 45, open at the bottom. */
const ARC = 'M18.18 81.82A45 45 0 1 1 81.82 81.82'
const ARC_LENGTH = 1.5 * Math.PI * 45
const stroke = { d: ARC, fill: 'none', strokeWidth: 8, strokeLinecap: 'round' } as const

export function Gauge({ score }: { score: number }): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const scale = useTextScale()
  const band = bandOf(score)
  const side = 140 * Math.max(1, (1 + scale) / 2)
  const filled = useSharedValue(0)
  useEffect(() => {
    filled.set(withTiming(score / 100, { duration: MOTION.gauge, easing: Easing.out(Easing.cubic) }))
  }, [filled, score])
  const fill = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - filled.get()) }))

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('score.label', { score })}, ${t(`bands.${band}`)}`}
      style={styles.gauge}
    >
      <View style={{ width: side, height: side * 0.9 }}>
        <Svg width={side} height={side * 0.9} viewBox="0 0 100 90">
          <Path {...stroke} stroke={palette.rule} />
          <AnimatedPath
            {...stroke}
            stroke={palette[band]}
            strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
            animatedProps={fill}
          />
        </Svg>
        <View style={[styles.center, { height: side }]}>
          <Type variant="score" maxScale={scale}>
            {score}
          </Type>
          <Type variant="label" color="secondary" maxScale={1.25}>
            {t('score.outOf')}
          </Type>
        </View>
      </View>
      <Type variant="caption" color={band} center>
        {t(`bands.${band}`)}
      </Type>
    </View>
  )
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', gap: 4 },
  center: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
})
