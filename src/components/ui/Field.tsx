import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { fontOf, RADIUS, SIZE, SPACE, usePalette, useScheme, useTextScale } from '../../theme'
import { Icon, type IconName } from './Icon'
import { MAX_SYSTEM_SCALE, Type } from './Type'

interface Props extends Omit<TextInputProps, 'style'> {
  label: string
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean
  icon?: IconName
  error?: string | null
  /** Shown inside the box, after the text. */
  trailing?: ReactNode
}

/** A one-line field for addresses, keys and names, which the keyboard must not correct. */
export function Field({ label, hideLabel, icon, error, trailing, onFocus, onBlur, ...input }: Props): ReactElement {
  const palette = usePalette()
  const { fontFamily, fontSize } = fontOf('body', useTextScale())
  const [focused, setFocused] = useState(false)
  const borderColor = error ? palette.red : focused ? palette.main : palette.border
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Type variant="label" color="secondary" aria-hidden>
          {label}
        </Type>
      )}
      <View style={[styles.box, { borderColor, backgroundColor: palette.raised }]}>
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={useScheme()}
          maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
          placeholderTextColor={palette.secondary}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, { fontFamily, fontSize, color: palette.text }]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Type variant="small" color="red" role="alert" aria-live="polite">
          {error}
        </Type>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZE.control - 2, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
})
