import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { MOTION, SIZE } from '../../theme'

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Whatever can be tapped: named, large enough for a thumb, and visibly pressed. */
export function Touch({ label, style, disabled, role = 'button', ...rest }: TouchProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.8, transform: [{ scale: MOTION.pressedScale }] },
  disabled: { opacity: 0.4 },
})
