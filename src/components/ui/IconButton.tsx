import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS, SIZE, usePalette } from '../../theme'
import { Icon, type IconName } from './Icon'
import { Touch, type TouchProps } from './Touch'

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName
  kind?: 'outline' | 'main' | 'bare'
}

export function IconButton({ icon, kind = 'outline', style, ...touch }: Props): ReactElement {
  const palette = usePalette()
  const look = {
    outline: { backgroundColor: palette.raised, borderColor: palette.border, borderWidth: 1 },
    main: { backgroundColor: palette.main },
    bare: null,
  }[kind]
  return (
    <Touch {...touch} style={[styles.button, look, style]}>
      <Icon name={icon} color={kind === 'main' ? 'onMain' : kind === 'bare' ? 'secondary' : 'text'} />
    </Touch>
  )
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touch,
    height: SIZE.touch,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
