import { create } from 'zustand'
import { repository } from '../storage'
import { DEFAULT_SETTINGS, type Settings } from '../storage/records'

interface SettingsState extends Settings {
  /** The last change applies, but will not survive a restart. */
  saveFailed: boolean
  update(patch: Partial<Settings>): void
}

export const useSettingsStore = create<SettingsState>((set, get) => ({
  ...DEFAULT_SETTINGS,
  saveFailed: false,
  update(patch) {
    set(patch)
    const { provider, models, language, theme, textScale } = get()
    repository.saveSettings({ provider, models, language, theme, textScale }).then(
      () => set({ saveFailed: false }),
      () => set({ saveFailed: true }),
    )
  },
}))
