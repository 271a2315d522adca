import { createContext, useContext } from 'react'
import { useColorScheme, type TextStyle } from 'react-native'
import { useSettingsStore } from '../stores/settingsStore'
import { PALETTES, type Palette } from './palette'
import { FONTS, TYPE_SCALE, type TypeVariant } from './typeScale'

export { MOTION, RADIUS, SIZE, SPACE } from './metrics'
export { PALETTES, type ColorName, type Palette } from './palette'
export { BOLD_FALLBACK, FONTS, isBold, type TypeVariant } from './typeScale'

export const PaletteContext = createContext<Palette>(PALETTES.light)

/** The colours for the surface that the component stands on. */
export function usePalette(): Palette {
  return useContext(PaletteContext)
}

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme()
  const theme = useSettingsStore((state) => state.theme)
  return theme !== 'system' ? theme : system === 'dark' ? 'dark' : 'light'
}

export function useTextScale(): number {
  return useSettingsStore((state) => state.textScale)
}

const SMALLEST_TEXT = 11
const LARGE_TEXT = 28

/** The font of a variant at the user's text size. Large headings grow half as much, as they do on both phones. */
export function fontOf(
  variant: TypeVariant,
  scale: number,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { font, size, line } = TYPE_SCALE[variant]
  const factor = Math.max(size >= LARGE_TEXT ? (1 + scale) / 2 : scale, SMALLEST_TEXT / size)
  return { fontFamily: FONTS[font], fontSize: size * factor, lineHeight: line * factor }
}
