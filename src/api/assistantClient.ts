import * as v from 'valibot'
import { PROVIDER_FACTS, type Access, type AssistantClient, type ReplyRequest } from '../assistant/client'
import type { Failure, FailureKind } from '../assistant/conversation'
import { untilSilent, type Line } from '../assistant/silence'
import { DIALECTS } from './assistantDialects'
import { failureOfAnswer } from './assistantErrors'
import { readReply, type ByteStream } from './assistantStream'

interface Answer {
  status: number
  headers: { get(name: string): string | null }
  body: ByteStream | null
  text(): Promise<string>
}

interface Call {
  method: 'GET' | 'POST'
  headers: Record<string, string>
  body?: string
  signal: AbortSignal
  redirect: 'manual'
  credentials: 'omit'
}

interface Options {
  fetch(url: string, call: Call): Promise<Answer>
  /** Added to every request. */
  headers?: Record<string, string>
}

type Question = Pick<ReplyRequest, 'access' | 'instruction' | 'turns'>

const HEADER_SAFE = /^[!-~]+$/
const MAX_MODEL_PAGES = 20

/** How a one-token reply may end although the key and the model were accepted. */
const PASSES_TEST: FailureKind[] = ['cutShort', 'empty', 'filtered', 'connection']

const modelPageSchema = v.object({
  data: v.array(
    v.object({
      id: v.string(),
      shutdown_date: v.fallback(v.nullish(v.string()), null),
      capabilities: v.optional(v.object({ completion_chat: v.optional(v.boolean()) })),
    }),
  ),
  has_more: v.nullish(v.boolean()),
})

/** Both providers' chat completions, over any `fetch` that can stream. */
export function createAssistantClient({ fetch, headers }: Options): AssistantClient {
  const refusesEffort = new Set<string>()

  function exchange<T>(access: Access, run: (line: Line) => Promise<T>, stop?: AbortSignal): Promise<T | Failure> {
    if (!HEADER_SAFE.test(access.key)) return Promise.resolve({ kind: 'keyMalformed' })
    return untilSilent(run, stop)
  }

  async function call({ provider, key }: Access, path: string, line: Line, body?: object): Promise<Answer> {
    const answer = await fetch(`https://${PROVIDER_FACTS[provider].host}/v1/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...headers,
        Authorization: `Bearer ${key}`,
        Accept: body ? 'text/event-stream' : 'application/json',
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: line.signal,
      redirect: 'manual',
      credentials: 'omit',
    })
    line.heard()
    return answer
  }

  async function refusalIn(answer: Answer): Promise<{ failure: Failure; body: string }> {
    const body = await answer.text().catch(() => '')
    return { failure: failureOfAnswer(answer.status, body, answer.headers.get('retry-after')), body }
  }

  async function openStream(question: Question, tokens: number, line: Line): Promise<ByteStream | Failure> {
    const { access, instruction, turns } = question
    const modelId = `${access.provider}/${access.model}`
    const sendsEffort = !refusesEffort.has(modelId)
    const answer = await call(access, 'chat/completions', line, {
      model: access.model,
      ...DIALECTS[access.provider].fields(instruction, turns, tokens),
      stream: true,
      ...(sendsEffort && { reasoning_effort: 'none' }),
    })
    if (answer.status === 200) {
      const isPage = answer.headers.get('content-type')?.includes('html')
      return answer.body && !isPage ? answer.body : { kind: 'providerError' }
    }

    const { failure, body } = await refusalIn(answer)
    if (!sendsEffort || ![400, 422].includes(answer.status) || !/reasoning[_. ]effort/i.test(body)) return failure
    refusesEffort.add(modelId)
    return openStream(question, tokens, line)
  }

  async function readModels(access: Access, line: Line): Promise<string[] | Failure> {
    const models = new Set<string>()
    let path = 'models'
    for (let count = 0; count < MAX_MODEL_PAGES; count++) {
      const answer = await call(access, path, line)
      if (answer.status !== 200) return (await refusalIn(answer)).failure
      const page = v.safeParse(v.pipe(v.string(), v.parseJson(), modelPageSchema), await answer.text())
      if (!page.success) return { kind: 'providerError' }
      const { data, has_more } = page.output
      data.filter(DIALECTS[access.provider].canChat).forEach(({ id }) => models.add(id))
      const last = data.at(-1)
      if (!has_more || !last) break
      path = `models?after=${encodeURIComponent(last.id)}`
    }
    return [...models].sort()
  }

  return {
    reply: (request) =>
      exchange(
        request.access,
        async (line) => {
          const stream = await openStream(request, DIALECTS[request.access.provider].replyTokens, line)
          return 'kind' in stream ? stream : readReply(stream, line, request.onText)
        },
        request.signal,
      ),

    test: (access) =>
      exchange(access, async (line) => {
        const turns = [{ role: 'user' as const, content: 'Hi' }]
        const stream = await openStream({ access, instruction: 'Answer in one word.', turns }, 1, line)
        const failure = 'kind' in stream ? stream : await readReply(stream, line, () => {})
        return failure && PASSES_TEST.includes(failure.kind) ? null : failure
      }),

    async listModels(access) {
      const result = await exchange(access, (line) => readModels(access, line))
      return Array.isArray(result) ? { models: result } : { failure: result }
    },
  }
}
