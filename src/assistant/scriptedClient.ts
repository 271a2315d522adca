import { PROVIDER_FACTS, type AssistantClient, type ReplyRequest } from './client'
import type { Failure } from './conversation'
import { untilSilent } from './silence'

export interface ScriptedReply {
  chunks?: string[]
  /** The pause before each chunk. */
  gapMs?: number
  /** What follows the chunks; without it the reply is complete. */
  ending?: 401 | 429 | 'stall' | Failure
}

export interface ScriptedClient extends AssistantClient {
  /** The replies still to come, one for each request or test. */
  script: ScriptedReply[]
  requests: ReplyRequest[]
}

const REFUSALS: Record<401 | 429, Failure> = {
  401: { kind: 'keyRejected', httpStatus: 401 },
  429: { kind: 'rateLimited', httpStatus: 429 },
}

/** An `AssistantClient` that needs no network. */
export function scriptedClient(script: ScriptedReply[] = []): ScriptedClient {
  const requests: ReplyRequest[] = []

  function play(request?: ReplyRequest): Promise<Failure | null> {
    const { chunks = [], gapMs, ending } = script.shift() ?? { ending: { kind: 'empty' } }
    return untilSilent(async (line) => {
      for (const chunk of chunks) {
        if (gapMs) await new Promise((resume) => setTimeout(resume, gapMs))
        if (line.signal.aborted) return null
        line.heard()
        request?.onText(chunk)
      }
      if (ending === 'stall') return new Promise<never>(() => {})
      return typeof ending === 'number' ? REFUSALS[ending] : (ending ?? null)
    }, request?.signal)
  }

  return {
    script,
    requests,
    reply(request) {
      requests.push(request)
      return play(request)
    },
    test: () => play(),
    listModels: async ({ provider }) => ({ models: [PROVIDER_FACTS[provider].defaultModel] }),
  }
}
