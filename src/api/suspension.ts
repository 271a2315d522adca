import { AppState } from 'react-native'

/** Calls back when the platform is about to pause our timers and drop our connections. */
export function watchSuspension(onSuspend: () => void): void {
  AppState.addEventListener('change', (state) => state === 'background' && onSuspend())
}
