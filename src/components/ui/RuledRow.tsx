import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { SIZE, SPACE, usePalette } from '../../theme'
import { Icon } from './Icon'
import { Touch, type TouchProps } from './Touch'

interface Props extends TouchProps {
  /** Tappable too, but not spoken: `label` repeats the children's texts in order, then says what this shows. */
  leading?: ReactNode
  /** A chevron by default. */
  trailing?: ReactNode
  /** A second control, beside the row's own. */
  action?: ReactNode
}

/** A tappable row over a thin rule. Its children stack between what leads and what trails. */
export function RuledRow({ leading, trailing, action, children, style, ...touch }: Props): ReactElement {
  const { rule } = usePalette()
  const { disabled, onPress, onPressIn } = touch
  return (
    <View style={[styles.rule, { borderColor: rule }]}>
      {leading ? (
        <Pressable aria-hidden tabIndex={-1} {...{ disabled, onPress, onPressIn }} style={styles.leading}>
          {leading}
        </Pressable>
      ) : null}
      <Touch {...touch} style={[styles.row, style]}>
        <View style={styles.texts}>{children}</View>
        {trailing === undefined ? <Icon name="chevron-forward" size={16} color="secondary" /> : trailing}
      </Touch>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingVertical: SPACE.md,
  },
  leading: { alignSelf: 'stretch', justifyContent: 'center', paddingRight: SPACE.md },
  texts: { flex: 1, gap: 2 },
})
