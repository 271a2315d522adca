import { loadAsync } from 'expo-font'
import { useLocales } from 'expo-localization'
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen'
import { useCallback, useEffect, useLayoutEffect, useState } from 'react'
import { Platform } from 'react-native'
import { i18n, pickLanguage } from '../i18n'
import { hydrate } from '../stores/lifecycle'
import { useSettingsStore } from '../stores/settingsStore'
import { FONT_FILES } from '../theme/fontFiles'

type LaunchState = 'loading' | 'ready' | 'failed'

void preventAutoHideAsync()

/** Loads the fonts and the saved data behind the splash screen, and keeps the language in step with its setting. */
export function useLaunch(): { state: LaunchState; retry(): void } {
  const [state, setState] = useState<LaunchState>('loading')
  const launch = useCallback(() => {
    // Without our fonts, the system's will do.
    void Promise.allSettled([hydrate(), loadAsync(FONT_FILES)]).then(([data]) =>
      setState(data.status === 'fulfilled' ? 'ready' : 'failed'),
    )
  }, [])
  useEffect(launch, [launch])
  useEffect(() => {
    if (state !== 'loading') void hideAsync()
  }, [state])

  const systemCodes = useLocales().map((locale) => locale.languageCode)
  const language = useSettingsStore((settings) => pickLanguage(settings.language, systemCodes))
  useLayoutEffect(() => {
    void i18n.changeLanguage(language)
    if (Platform.OS === 'web') document.documentElement.lang = language
  }, [language])

  return { state, retry: launch }
}
