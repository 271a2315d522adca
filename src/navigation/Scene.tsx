import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native'

/** In a browser, the tabs that aren't shown lie under the one that is, where the keyboard would still reach them. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const hidden = !useIsFocused() && Platform.OS === 'web'
  return <View style={[styles.scene, hidden && styles.hidden]}>{children}</View>
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } as ViewStyle })
