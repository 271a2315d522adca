import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AssistantScreen } from '../screens/assistant/AssistantScreen'
import { CheckScreen } from '../screens/check/CheckScreen'
import { CompareScreen } from '../screens/compare/CompareScreen'
import { HistoryScreen } from '../screens/history/HistoryScreen'
import { HomeScreen } from '../screens/home/HomeScreen'
import { ResultScreen } from '../screens/result/ResultScreen'
import { AiSettingsScreen } from '../screens/settings/AiSettingsScreen'
import { SettingsScreen } from '../screens/settings/SettingsScreen'
import { ShowcaseScreen } from '../screens/showcase/ShowcaseScreen'
import { TimelineScreen } from '../screens/timeline/TimelineScreen'
import { usePalette, useScheme } from '../theme'
import { FloatingTabs } from './FloatingTabs'
import type { StackParams, TabParams } from './routes'
import { Scene } from './Scene'

const Tab = createBottomTabNavigator<TabParams>()
const Stack = createNativeStackNavigator<StackParams>()

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <FloatingTabs {...props} />}
    >
      <Tab.Screen name="Analyze" component={HomeScreen} />
      {/* Mounted at launch, so that a long history opens at once. */}
      <Tab.Screen name="History" component={HistoryScreen} options={{ lazy: false }} />
      <Tab.Screen name="Showcase" component={ShowcaseScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}

export function Navigation(): ReactElement {
  const { t } = useTranslation()
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const theme = { ...base, colors: { ...base.colors, background: usePalette().canvas } }
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('home.caption') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Check" component={CheckScreen} />
        <Stack.Screen name="Timeline" component={TimelineScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
