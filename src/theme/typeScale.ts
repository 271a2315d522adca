import { Platform, type TextStyle } from 'react-native'

/** A browser needs a fallback named for the glyphs that our fonts lack; the phones find their own. */
const face = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name)

export const FONTS = {
  display: face('SpaceGrotesk_700Bold'),
  regular: face('Manrope_500Medium'),
  bold: face('Manrope_700Bold'),
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
}

/** Goes with a bold font. A browser needs it to take the fallback's bold for Japanese, and to leave ours as it is. */
export const BOLD_FALLBACK = Platform.OS === 'web' ? ({ fontWeight: '700', fontSynthesis: 'none' } as TextStyle) : {}

export function isBold(variant: TypeVariant): boolean {
  return ['display', 'bold'].includes(TYPE_SCALE[variant].font)
}

export const TYPE_SCALE = {
  score: { font: 'display', size: 44, line: 48 },
  title: { font: 'display', size: 28, line: 34 },
  heading: { font: 'display', size: 20, line: 26 },
  number: { font: 'display', size: 16, line: 22 },
  body: { font: 'regular', size: 15, line: 24 },
  strong: { font: 'bold', size: 15, line: 22 },
  small: { font: 'regular', size: 14, line: 21 },
  label: { font: 'bold', size: 12, line: 16 },
  caption: { font: 'bold', size: 11, line: 14 },
  code: { font: 'mono', size: 13, line: 20 },
} as const

export type TypeVariant = keyof typeof TYPE_SCALE
