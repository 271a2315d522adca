import { useEffect, useState } from 'react'
import { Keyboard, Platform, type ScrollViewProps } from 'react-native'

/** A drag puts the keyboard away. A browser would take the list's own scrolling for a drag, and blur the field. */
export const KEYBOARD_HABITS: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
}

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false)
  useEffect(() => {
    // Only iOS tells before the keyboard moves.
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did'
    const listeners = [
      Keyboard.addListener(`keyboard${tense}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setShown(false)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])
  return shown
}
