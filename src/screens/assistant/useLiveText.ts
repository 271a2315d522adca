import { startTransition, useEffect, useState } from 'react'
import { chats } from '../../stores/chatStore'

function liveTextOf(analysisId: string): string {
  return chats.store.getState()[analysisId]?.liveText ?? ''
}

/**
 * The text of the reply under way. It is drawn as a transition, which yields to typing and scrolling. A store hook
 * would draw each batch in one piece, and a deferred value would start over with every batch.
 */
export function useLiveText(analysisId: string, streaming: boolean): string {
  const [text, setText] = useState(() => (streaming ? liveTextOf(analysisId) : ''))
  useEffect(() => {
    if (!streaming) return
    let shown = ''
    const show = (): void => {
      const next = liveTextOf(analysisId)
      if (next === shown || next === '') return
      if (shown === '') setText(next)
      else startTransition(() => setText(next))
      shown = next
    }
    show()
    return chats.store.subscribe(show)
  }, [analysisId, streaming])
  return text
}
