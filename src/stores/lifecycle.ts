import { watchConnection } from '../api/connectivity'
import { watchSuspension } from '../api/suspension'
import { repository } from '../storage'
import { eraseAssistant, forgetChats, hydrateAssistant } from './assistantLifecycle'
import { hideRuns, showRuns, useHistoryStore } from './historyStore'
import { useOnlineStore } from './onlineStore'
import { cancelRun } from './runStore'
import { useSettingsStore } from './settingsStore'

/** Fills the stores from the device. Nothing is drawn before it, so the wrong theme or language never shows. */
export async function hydrate(): Promise<void> {
  const { isNewInstall, settings, runs } = await repository.open()
  useSettingsStore.setState(settings)
  showRuns(runs)
  // A run that loses the network on our side would blame the site for every request that fails, so it is cancelled.
  watchSuspension(() => void cancelRun())
  watchConnection((online) => {
    useOnlineStore.setState({ online })
    if (!online) void cancelRun()
  })
  await hydrateAssistant(isNewInstall)
}

export async function deleteRuns(ids: string[]): Promise<void> {
  await repository.deleteRuns(ids)
  forgetChats(ids)
  hideRuns(ids)
}

/** Removes every analysis, conversation and key. The settings stay. */
export async function deleteEverything(): Promise<void> {
  await cancelRun()
  await eraseAssistant()
  await repository.deleteAllRuns()
  hideRuns(useHistoryStore.getState().runs.map((run) => run.id))
}
