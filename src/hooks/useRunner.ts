import { useNavigation } from '@react-navigation/native'
import type { Analysis } from '../storage/records'
import { useOnlineStore } from '../stores/onlineStore'
import { startRun, useRunStore } from '../stores/runStore'

interface Runner {
  running: boolean
  canRun: boolean
  run(input: string, source: Analysis['source']): void
}

/** Starts analyses from a screen, and opens the Result if the user is still on that screen at the end. */
export function useRunner(): Runner {
  const navigation = useNavigation()
  const running = useRunStore((state) => state.active !== null)
  const canRun = useOnlineStore((state) => state.online) && !running
  return {
    running,
    canRun,
    run(input, source) {
      if (!canRun) return
      void startRun(input, source).then((analysis) => {
        if (!analysis || analysis.status === 'cancelled' || !navigation.isFocused()) return
        navigation.navigate('Result', { analysisId: analysis.id })
      })
    },
  }
}
