import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Line, Polyline } from 'react-native-svg'
import { Type } from '../../components/ui'
import { formatDate } from '../../i18n/formats'
import type { ScoredRun } from '../../stores/targetGroups'
import { SPACE, usePalette } from '../../theme'
import { chartPoints, heightOf } from './timelineModel'

const HEIGHT = 170
const AXIS = 34
const MARGIN = 10
/** The scale's ends, and where the bands change. */
const GRID = [0, 50, 80, 100]
const SPOKEN_SCORES = 20

/** `scored` is newest first. */
export function ScoreChart({ scored }: { scored: ScoredRun[] }): ReactElement {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const [width, setWidth] = useState(0)
  const plot = { left: AXIS + MARGIN, top: MARGIN, width: width - AXIS - 2 * MARGIN, height: HEIGHT - 2 * MARGIN }
  const points = chartPoints(scored, plot)
  const radius = Math.max(1.5, Math.min(5, plot.width / points.length / 3))
  const scores = scored.slice(0, SPOKEN_SCORES).map((run) => run.score)
  const ends = [scored[scored.length - 1], scored[0]].flatMap((run) =>
    run ? formatDate(run.startedAt, i18n.language, 'day') : [],
  )

  return (
    <View
      accessible
      role="img"
      aria-label={t('timeline.chart', { scores: scores.reverse().join(', ') })}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {GRID.map((score) => (
          <Line
            key={score}
            x1={AXIS}
            x2={width}
            y1={heightOf(score, plot)}
            y2={heightOf(score, plot)}
            stroke={palette.border}
          />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.main}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={radius} fill={palette.main} />
        ))}
      </Svg>
      {GRID.map((score) => (
        <View key={score} style={[styles.tick, { top: heightOf(score, plot) - MARGIN }]}>
          <Type variant="label" color="secondary" maxScale={1.2}>
            {score}
          </Type>
        </View>
      ))}
      <View style={[styles.dates, ends[0] === ends[1] && styles.oneDate]}>
        {[...new Set(ends)].map((date) => (
          <Type key={date} variant="label" color="secondary" maxScale={1.2}>
            {date}
          </Type>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: AXIS - 6, height: 2 * MARGIN, alignItems: 'flex-end', justifyContent: 'center' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm, marginLeft: AXIS },
  oneDate: { justifyContent: 'center' },
})
