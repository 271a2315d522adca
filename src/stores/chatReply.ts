import type { AssistantClient, ReplyRequest } from '../assistant/client'
import type { Failure, Message } from '../assistant/conversation'
import { MAX_REPLY_LENGTH } from '../assistant/limits'

const SHOW_EVERY_MS = 80
const SAVE_EVERY_MS = 2_000

/** How a reply ended: complete, stopped by the user, or failed. */
export type Ending = null | 'stopped' | Failure

interface Listeners {
  show(text: string): void
  save(): void
  end(ending: Ending): void
}

export interface LiveReply {
  text(): string
  start(client: AssistantClient, request: Omit<ReplyRequest, 'signal' | 'onText'>): Promise<void>
  /** After this no listener is called again. */
  hangUp(): void
}

/** A reply under way. Its first words are shown at once, and the rest in batches. */
export function liveReply({ show, save, end }: Listeners): LiveReply {
  const controller = new AbortController()
  let text = ''
  let shown = ''
  let showTimer: ReturnType<typeof setTimeout> | undefined
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  function showBatch() {
    showTimer = undefined
    if (text === shown) return
    shown = text
    showTimer = setTimeout(showBatch, SHOW_EVERY_MS)
    show(text)
  }

  function onText(piece: string) {
    text = text === '' ? piece.trimStart() : text + piece
    if (text.length > MAX_REPLY_LENGTH) {
      text = text.slice(0, MAX_REPLY_LENGTH).replace(/[\ud800-\udbff]$/, '')
      return end({ kind: 'cutShort' })
    }
    saveTimer ??= setTimeout(() => {
      saveTimer = undefined
      save()
    }, SAVE_EVERY_MS)
    if (!showTimer) showBatch()
  }

  return {
    text: () => text,
    async start(client, request) {
      const { signal } = controller
      if (signal.aborted) return
      const failure = await client.reply({ ...request, signal, onText })
      if (!signal.aborted) end(failure)
    },
    hangUp() {
      clearTimeout(showTimer)
      clearTimeout(saveTimer)
      controller.abort()
    },
  }
}

/** The message that a `sending` reply becomes. Without new text it keeps the text of the reply that it replaced. */
export function endedReply(reply: Message, text: string, ending: Ending): Message {
  const content = text || reply.content
  if (ending === null) return { ...reply, content, state: 'done' }
  if (ending === 'stopped') return { ...reply, content, state: 'done', stopped: true }
  return { ...reply, content, state: 'error', failure: ending }
}
