import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { LANGUAGES, type Language, type Settings } from '../storage/records'
import { TEXTS } from './texts'

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  de: 'Deutsch',
  ja: '日本語',
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: TEXTS[language] }])),
  initAsync: false,
  // Values end up in text nodes, never in HTML.
  interpolation: { escapeValue: false },
})

/** The chosen language or, when following the system, the first of its languages that we have. */
export function pickLanguage(setting: Settings['language'], systemCodes: (string | null)[]): Language {
  if (setting !== 'system') return setting
  return systemCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en'
}
