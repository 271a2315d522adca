import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Button, Page, Placeholder } from './src/components/ui'
import { useLaunch } from './src/hooks/useLaunch'
import { Navigation } from './src/navigation/Navigation'
import { PaletteContext, PALETTES, SIZE, useScheme } from './src/theme'

export default function App(): ReactElement | null {
  const { t } = useTranslation()
  const { state, retry } = useLaunch()
  const scheme = useScheme()
  const palette = PALETTES[scheme]

  useEffect(() => {
    if (state !== 'loading') void setBackgroundColorAsync(palette.canvas)
  }, [state, palette])

  if (state === 'loading') return null
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: palette.canvas }]}>
      <View
        style={[styles.app, Platform.OS === 'web' && [styles.preview, { boxShadow: `0 0 48px ${palette.shadow}` }]]}
      >
        <SafeAreaProvider>
          <PaletteContext value={palette}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {state === 'ready' ? (
              <Navigation />
            ) : (
              <Page>
                <Placeholder
                  icon="warning-outline"
                  title={t('common.launchFailedTitle')}
                  text={t('common.launchFailed')}
                >
                  <Button label={t('common.retry')} onPress={retry} />
                </Placeholder>
              </Page>
            )}
          </PaletteContext>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  app: { flex: 1, width: '100%' },
  preview: { maxWidth: SIZE.preview, overflow: 'hidden' },
})
