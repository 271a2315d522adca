import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'
import { Icon, Touch, Type, type IconName } from '../components/ui'
import { RADIUS, SIZE, usePalette } from '../theme'
import type { TabParams } from './routes'

const ICONS: Record<keyof TabParams, IconName> = {
  Analyze: 'speedometer-outline',
  History: 'time-outline',
  Showcase: 'compass-outline',
  Settings: 'options-outline',
}
const DISC = 46
const INSET = 5

function Disc({ x }: { x: number }): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(x, { duration: 320, dampingRatio: 0.8 }) }],
  }))
  return <Animated.View style={[styles.disc, { backgroundColor: usePalette().main }, slide]} />
}

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const [width, setWidth] = useState(0)
  const look = { backgroundColor: palette.bar, borderColor: palette.border, boxShadow: `0 8px 24px ${palette.shadow}` }
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width - 2)}
      style={[styles.bar, look, { bottom: Math.max(insets.bottom, SIZE.tabBarMargin) }]}
    >
      {width > 0 && <Disc x={((state.index + 0.5) * width) / state.routes.length - DISC / 2} />}
      {state.routes.map((route, index) => {
        const active = index === state.index
        const label = t(`tabs.${route.name}`)
        return (
          <Touch
            key={route.key}
            role="tab"
            label={label}
            aria-selected={active}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={ICONS[route.name as keyof TabParams]} size={22} color={active ? 'onMain' : 'secondary'} />
            </View>
            <Type
              variant="caption"
              color={active ? 'text' : 'secondary'}
              maxScale={1.15}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Type>
          </Touch>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SIZE.tabBarMargin,
    right: SIZE.tabBarMargin,
    height: SIZE.tabBar,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  disc: { position: 'absolute', top: INSET, left: 0, width: DISC, height: DISC, borderRadius: RADIUS.round },
  tab: { flex: 1, alignItems: 'center' },
  icon: { height: DISC, marginTop: INSET, justifyContent: 'center' },
  label: { letterSpacing: 0, textTransform: 'none' },
})
