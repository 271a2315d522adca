import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, usePalette } from '../../theme'
import { Touch } from './Touch'
import { Type } from './Type'

interface Props<T> {
  label: string
  options: { value: T; label: string }[]
  value: T
  onChange(value: T): void
}

export function RadioChips<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  const palette = usePalette()
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const checked = option.value === value
        const colors = checked
          ? { backgroundColor: palette.main, borderColor: palette.main }
          : { backgroundColor: palette.raised, borderColor: palette.border }
        return (
          <Touch
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.chip, colors]}
          >
            <Type variant="strong" color={checked ? 'onMain' : 'text'}>
              {option.label}
            </Type>
          </Touch>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
})
