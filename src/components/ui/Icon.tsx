import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactElement } from 'react'
import { usePalette, type ColorName } from '../../theme'

export type IconName = ComponentProps<typeof Ionicons>['name']

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />
}
