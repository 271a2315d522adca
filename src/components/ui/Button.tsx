import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { RADIUS, SIZE, SPACE, usePalette, type ColorName } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Touch, type TouchProps } from './Touch'
import { Type } from './Type'

interface Props extends Omit<TouchProps, 'children'> {
  kind?: keyof typeof KINDS
  icon?: IconName
  /** 44 high instead of 56. */
  compact?: boolean
  busy?: boolean
}

const KINDS = {
  main: { fill: 'main', edge: 'main', ink: 'onMain' },
  outline: { fill: null, edge: 'border', ink: 'text' },
  danger: { fill: null, edge: 'border', ink: 'red' },
} satisfies Record<string, { fill: ColorName | null; edge: ColorName; ink: ColorName }>

export function Button({ kind = 'main', icon, compact, busy, style, ...touch }: Props): ReactElement {
  const palette = usePalette()
  const { fill, edge, ink } = KINDS[kind]
  const colors = { borderColor: palette[edge], backgroundColor: fill ? palette[fill] : undefined }
  return (
    <Touch {...touch} aria-busy={busy} style={[styles.button, compact ? styles.compact : styles.full, colors, style]}>
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Type variant="strong" color={ink} center style={styles.label}>
        {touch.label}
      </Type>
    </Touch>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    borderWidth: 1,
  },
  full: { minHeight: SIZE.control, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.field },
  compact: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.md },
  label: { flexShrink: 1 },
})
