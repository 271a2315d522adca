import type { ReactElement } from 'react'
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import { BOLD_FALLBACK, fontOf, isBold, usePalette, useTextScale, type ColorName, type TypeVariant } from '../../theme'

export interface TypeProps extends TextProps {
  /** `inherit` is for text nested in other text: it keeps its parent's font and, unless given one, its colour. */
  variant?: TypeVariant | 'inherit'
  color?: ColorName
  center?: boolean
  /** The most that the text size setting may enlarge this text. */
  maxScale?: number
}

/** The system's own text size comes on top of ours, up to this. */
export const MAX_SYSTEM_SCALE = 1.4

/** All text goes through here, so that the text size setting and the theme apply everywhere. */
export function Type({ variant = 'body', color, center, maxScale, style, ...rest }: TypeProps): ReactElement {
  const palette = usePalette()
  const scale = Math.min(useTextScale(), maxScale ?? Infinity)
  const base =
    variant === 'inherit'
      ? null
      : [fontOf(variant, scale), { color: palette.text }, styles.wrap, isBold(variant) && styles.bold]
  return (
    <Text
      maxFontSizeMultiplier={maxScale ? 1 : MAX_SYSTEM_SCALE}
      android_hyphenationFrequency="normal"
      style={[
        base,
        color && { color: palette[color] },
        variant === 'caption' && styles.caption,
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  // The phones break a word that is wider than its line; a browser must be told to.
  wrap: Platform.OS === 'web' ? ({ wordBreak: 'break-word' } as TextStyle) : {},
  bold: BOLD_FALLBACK,
  caption: { letterSpacing: 1.3, textTransform: 'uppercase' },
  center: { textAlign: 'center' },
})
