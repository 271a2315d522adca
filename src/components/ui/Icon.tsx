import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactElement } from 'react'
import { usePalette, type ColorName } from '../../theme'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: IconName
  size?: number
  color?: ColorName
  /** For an icon inside a line of text. */
  inline?: boolean
}

/** A browser sets the glyph on the baseline, which is too high beside letters. The phones ignore this. */
const IN_LINE = { position: 'relative', top: 2 } as const

export function Icon({ name, size = 20, color = 'text', inline }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} style={inline && IN_LINE} aria-hidden />
}
