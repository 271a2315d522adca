import deApp from './locales/de/app.json'
import deAssistant from './locales/de/assistant.json'
import deChecks from './locales/de/checks.json'
import enApp from './locales/en/app.json'
import enAssistant from './locales/en/assistant.json'
import enChecks from './locales/en/checks.json'
import esApp from './locales/es/app.json'
import esAssistant from './locales/es/assistant.json'
import esChecks from './locales/es/checks.json'
import frApp from './locales/fr/app.json'
import frAssistant from './locales/fr/assistant.json'
import frChecks from './locales/fr/checks.json'
import itApp from './locales/it/app.json'
import itAssistant from './locales/it/assistant.json'
import itChecks from './locales/it/checks.json'
import jaApp from './locales/ja/app.json'
import jaAssistant from './locales/ja/assistant.json'
import jaChecks from './locales/ja/checks.json'
import ptApp from './locales/pt/app.json'
import ptAssistant from './locales/pt/assistant.json'
import ptChecks from './locales/pt/checks.json'

export const TEXTS = {
  en: { ...enApp, assistant: enAssistant, checks: enChecks },
  es: { ...esApp, assistant: esAssistant, checks: esChecks },
  fr: { ...frApp, assistant: frAssistant, checks: frChecks },
  it: { ...itApp, assistant: itAssistant, checks: itChecks },
  pt: { ...ptApp, assistant: ptAssistant, checks: ptChecks },
  de: { ...deApp, assistant: deAssistant, checks: deChecks },
  ja: { ...jaApp, assistant: jaAssistant, checks: jaChecks },
}
