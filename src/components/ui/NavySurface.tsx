import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { PaletteContext, PALETTES, usePalette } from '../../theme'

/** A navy ground. What stands on it takes the colours made for navy. */
export function NavySurface({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const { hero, heroGlow } = usePalette()
  return (
    <LinearGradient colors={[hero, heroGlow]} style={[{ backgroundColor: hero }, style]}>
      <PaletteContext value={PALETTES.hero}>{children}</PaletteContext>
    </LinearGradient>
  )
}
