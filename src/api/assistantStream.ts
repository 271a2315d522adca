import { createParser } from 'eventsource-parser'
import type { Failure, FailureKind } from '../assistant/conversation'
import type { Line } from '../assistant/silence'
import { failureOfFrame } from './assistantErrors'

export interface ByteStream {
  getReader(): { read(): Promise<{ done: boolean; value?: Uint8Array }> }
}

interface Chunk {
  error?: unknown
  object?: string
  choices?: { delta?: { content?: unknown; refusal?: unknown } | null; finish_reason?: string | null }[] | null
}

const FAILED_FINISH = new Map<string, FailureKind>([
  ['length', 'cutShort'],
  ['model_length', 'cutShort'],
  ['content_filter', 'filtered'],
  ['error', 'providerError'],
])

/** Mistral's content can be a list of parts, of which only the text ones are for the user. */
function textIn(content: unknown): string {
  if (typeof content === 'string') return content
  if (!Array.isArray(content)) return ''
  return content.map((part) => ((part?.type ?? 'text') === 'text' ? textIn(part?.text) : '')).join('')
}

function parseChunk(data: string): Chunk | null {
  try {
    return JSON.parse(data)
  } catch {
    return null
  }
}

/**
 * Reads a reply up to its finish reason, and hands over the text of each read in one piece. A stream that ends without
 * a finish reason was interrupted.
 */
export async function readReply(body: ByteStream, line: Line, onText: (text: string) => void): Promise<Failure | null> {
  let outcome: Failure | null | undefined
  let text = ''
  let hasWords = false

  function take(data: string): Failure | null | undefined {
    if (data.trim() === '[DONE]') return { kind: 'connection' }
    const chunk = parseChunk(data)
    if (!chunk) return { kind: 'providerError' }
    if (chunk.error || chunk.object === 'error') return failureOfFrame(data)

    const choice = chunk.choices?.[0]
    const piece = textIn(choice?.delta?.content) + textIn(choice?.delta?.refusal)
    text += piece
    hasWords ||= piece.trim() !== ''
    if (!choice?.finish_reason) return undefined
    const kind = FAILED_FINISH.get(choice.finish_reason) ?? (hasWords ? null : 'empty')
    return kind && { kind }
  }

  const parser = createParser({
    onEvent({ data }) {
      if (outcome !== undefined || data === '') return
      line.heard()
      outcome = take(data)
    },
  })
  const decoder = new TextDecoder()
  const reader = body.getReader()
  while (outcome === undefined) {
    const { done, value } = await reader.read()
    if (done || line.signal.aborted) return { kind: 'connection' }
    parser.feed(decoder.decode(value, { stream: true }))
    if (text !== '') onText(text)
    text = ''
  }
  return outcome
}
