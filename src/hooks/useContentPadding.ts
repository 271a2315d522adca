import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SIZE, SPACE } from '../theme'

/** The padding that keeps scrolling content clear of the home bar and, in a tab, of the floating tab bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingTop: number; paddingBottom: number } {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined
  const { bottom } = useSafeAreaInsets()
  return {
    paddingHorizontal: SPACE.screen,
    paddingTop: inTab ? SPACE.section : SPACE.md,
    paddingBottom: bottom + SPACE.section + (inTab ? SIZE.tabBar + SIZE.tabBarMargin : 0),
  }
}
