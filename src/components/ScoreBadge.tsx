import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { bandOf } from '../analysis/score'
import { RADIUS, usePalette, useTextScale } from '../theme'
import { Icon, Type, type IconName } from './ui'

/** A score in a ring of its band's colour, or an icon where there is none. The row around it speaks for it. */
export function ScoreBadge({ score, icon = 'remove' }: { score: number | null; icon?: IconName }): ReactElement {
  const palette = usePalette()
  const side = 44 * Math.min(Math.max(1, useTextScale()), 1.2)
  const color = score === null ? 'border' : bandOf(score)
  return (
    <View style={[styles.ring, { width: side, height: side, borderColor: palette[color] }]}>
      {score === null ? (
        <Icon name={icon} color="secondary" />
      ) : (
        <Type variant="number" color={color} maxScale={1.2}>
          {score}
        </Type>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: RADIUS.round },
})
