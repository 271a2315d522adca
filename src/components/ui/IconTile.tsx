import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePalette } from '../../theme'
import { Icon, type IconName } from './Icon'

export function IconTile({ name, size = 40 }: { name: IconName; size?: number }): ReactElement {
  const { tile } = usePalette()
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.38, backgroundColor: tile }]}>
      <Icon name={name} size={size / 2} color="accent" />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
