import enApp from './locales/en/app.json'
import enAssistant from './locales/en/assistant.json'
import enChecks from './locales/en/checks.json'

const en = { ...enApp, assistant: enAssistant, checks: enChecks }
export const TEXTS = { en, es: en, fr: en, it: en, pt: en, de: en, ja: en }
