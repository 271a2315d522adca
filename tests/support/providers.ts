import type { IncomingMessage, ServerResponse } from 'node:http'
import { text as readText } from 'node:stream/consumers'
import { setTimeout as pause } from 'node:timers/promises'
import { PROVIDERS, type Provider } from '../../src/assistant/conversation'
import { serve } from './server'

/*
 * Strict loopback stand-ins for OpenAI and Mistral, written from their published schemas and documented errors.
 *
 *   const providers = await startProviders()
 *   await page.addInitScript(providers.browserScript)
 *   await page.reload()
 *   providers.openai.script.push({ chunks: ['Hel', 'lo'], gapMs: 50 }, { error: ERRORS.openai.rateLimited })
 *   // type providers.openai.key into Settings; any other key gets the provider's 401
 */

type Refusal = { status: number; body: unknown; headers?: Record<string, string> }
type ChatBody = { model: string; messages: { role: string; content: string }[]; [field: string]: unknown }

export interface Scripted {
  /** A string is text, an object is a whole event, and a promise holds the stream until it resolves. */
  chunks?: (string | object | Promise<unknown>)[]
  gapMs?: number
  /** A finish reason (`stop` unless given); or `close`, `drop` or `stall` for a stream that never has one. */
  finish?: string
  /** Answers with this in place of a stream. */
  error?: Refusal
}

const ORIGINS = { openai: 'https://api.openai.com', mistral: 'https://api.mistral.ai' }

const openaiError = (status: number, code: string | null, message: string, param: string | null = null): Refusal => ({
  status,
  body: { error: { message, type: status >= 500 ? 'server_error' : 'invalid_request_error', param, code } },
})
const mistralError = (status: number, type: string, message: unknown): Refusal => ({
  status,
  body: { object: 'error', message, type, param: null, code: null },
})

export const ERRORS = {
  openai: {
    rateLimited: openaiError(429, 'rate_limit_exceeded', 'Rate limit reached for requests'),
    noCredit: openaiError(429, 'insufficient_quota', 'You exceeded your current quota'),
    noAccess: openaiError(403, 'unsupported_country_region_territory', 'Country, region, or territory not supported'),
    unknownModel: openaiError(404, 'model_not_found', 'The model does not exist or you do not have access to it.'),
    tooLong: openaiError(400, 'context_length_exceeded', 'Your input exceeds the context window of this model.'),
    providerError: openaiError(500, null, 'The server had an error while processing your request.'),
  },
  mistral: {
    rateLimited: { status: 429, body: { message: 'Requests rate limit exceeded' } },
    noCredit: mistralError(429, 'credit_balance_exhausted', 'No credit left'),
    noAccess: { status: 403, body: { detail: 'Forbidden' } },
    unknownModel: mistralError(400, 'invalid_model', 'Invalid model'),
    tooLong: mistralError(400, 'invalid_request_error', 'Prompt contains 40000 tokens, too large for model'),
    providerError: { status: 503, body: { message: 'Service unavailable' } },
  },
}

const RULES = {
  openai: {
    key: 'sk-standin-openai-0123456789',
    instructionRole: 'developer',
    limit: 'max_completion_tokens',
    extraFields: ['store'],
    models: [{ id: 'gpt-6-luna' }, { id: 'text-embedding-3-small' }, { id: 'gpt-4.1-nano' }, { id: 'o-standin' }],
    refusesEffort: ['gpt-4.1-nano', 'o-standin'],
    badKey: (key: string) => openaiError(401, 'invalid_api_key', `Incorrect API key provided: ${key.slice(0, 8)}***.`),
    invalid: (field: string) => openaiError(400, 'unsupported_value', `Unsupported value: '${field}'`, field),
  },
  mistral: {
    key: 'standinMistral0123456789',
    instructionRole: 'system',
    limit: 'max_tokens',
    extraFields: [],
    models: ['mistral-small-latest', 'mistral-embed', 'mistral-large-latest'].map((id) => ({
      id,
      capabilities: { completion_chat: id !== 'mistral-embed' },
    })),
    refusesEffort: ['mistral-large-latest'],
    badKey: () => ({ status: 401, body: { detail: 'Unauthorized' } }),
    invalid: (field: string) => mistralError(422, 'invalid_request_error', { detail: [{ loc: ['body', field] }] }),
  },
}

/** One event of a provider's stream. */
export function chunkOf(name: Provider, delta: object, finishReason: string | null = null) {
  return {
    id: 'standin-1',
    object: 'chat.completion.chunk',
    created: 1_800_000_000,
    model: 'standin',
    choices: [{ index: 0, delta, finish_reason: finishReason }],
  }
}

/** The first field of a request that the provider would refuse, or that the app has promised not to send. */
function faultIn(name: Provider, body: ChatBody): string | undefined {
  const rules = RULES[name]
  const known = ['model', 'messages', 'stream', 'reasoning_effort', rules.limit, ...rules.extraFields]
  const [instruction, ...turns] = body.messages ?? []
  const isSound = (message: ChatBody['messages'][number] | undefined, role: string) =>
    message?.role === role && message.content?.trim() && Object.keys(message).length === 2
  const inOrder = turns.length % 2 === 1 && turns.every((turn, at) => isSound(turn, at % 2 ? 'assistant' : 'user'))
  if (!isSound(instruction, rules.instructionRole) || !inOrder || turns.length > 20) return 'messages'
  if (body.stream !== true) return 'stream'
  if (name === 'openai' && body.store !== false) return 'store'
  if (body.reasoning_effort && rules.refusesEffort.includes(body.model)) return 'reasoning_effort'
  return Object.keys(body).find((field) => !known.includes(field) || body[field] === null)
}

function answer(response: ServerResponse, { status, body, headers }: Refusal) {
  const isPage = typeof body === 'string'
  response.writeHead(status, { 'content-type': isPage ? 'text/html' : 'application/json', ...headers })
  response.end(isPage ? body : JSON.stringify(body))
}

async function startProvider(name: Provider) {
  const rules = RULES[name]
  const state = {
    key: rules.key,
    /** The coming replies. Test takes one too. Once they run out, every reply is a short greeting. */
    script: [] as Scripted[],
    /** Every chat request, also the refused ones. */
    chats: [] as { headers: IncomingMessage['headers']; body: ChatBody }[],
    /** Every event that was streamed. */
    events: [] as object[],
    models: [...rules.models] as { id: string }[],
    listError: null as Refusal | null,
  }

  async function stream(response: ServerResponse, { chunks = [], gapMs, finish = 'stop' }: Scripted) {
    const send = (event: object) => {
      state.events.push(event)
      response.write(`data: ${JSON.stringify(event)}\n\n`)
    }
    response.writeHead(200, { 'content-type': 'text/event-stream' })
    send(chunkOf(name, { role: 'assistant', content: '' }))
    for (const chunk of chunks) {
      if (gapMs) await pause(gapMs)
      if (response.destroyed) return
      if (chunk instanceof Promise) await chunk
      else send(typeof chunk === 'string' ? chunkOf(name, { content: chunk }) : chunk)
    }
    if (finish === 'stall') return
    if (finish === 'close') return response.end()
    if (finish === 'drop') return response.socket?.end()
    send(chunkOf(name, name === 'openai' ? {} : { content: '' }, finish))
    response.end('data: [DONE]\n\n')
  }

  function listModels(response: ServerResponse, after: string | null) {
    const start = state.models.findIndex(({ id }) => id === after) + 1
    const end = name === 'openai' ? start + 3 : Infinity
    const paging = name === 'openai' && { has_more: end < state.models.length }
    const body = { object: 'list', data: state.models.slice(start, end), ...paging }
    answer(response, state.listError ?? { status: 200, body })
  }

  const server = await serve(async (request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('access-control-allow-headers', 'authorization, content-type')
    response.setHeader('access-control-expose-headers', 'retry-after')
    if (request.method === 'OPTIONS') return response.writeHead(204).end()

    const { pathname, searchParams } = new URL(request.url!, 'http://localhost')
    const route = `${request.method} ${pathname}`
    const body = JSON.parse((await readText(request).catch(() => '')) || '{}')
    if (route === 'POST /v1/chat/completions') state.chats.push({ headers: request.headers, body })
    const key = request.headers.authorization?.replace(/^Bearer /, '') ?? ''
    if (key !== state.key) return answer(response, rules.badKey(key))
    if (route === 'GET /v1/models') return listModels(response, searchParams.get('after'))
    if (route !== 'POST /v1/chat/completions') return answer(response, { status: 404, body: { detail: 'Not Found' } })
    if (!state.models.some(({ id }) => id === body.model)) return answer(response, ERRORS[name].unknownModel)
    const fault = request.headers['content-type'] === 'application/json' ? faultIn(name, body) : 'content-type'
    if (fault) return answer(response, rules.invalid(fault))

    const usual = body[rules.limit] === 1 ? { chunks: ['Hi'], finish: 'length' } : { chunks: ['Hello', ' there.'] }
    const scripted: Scripted = state.script.shift() ?? usual
    return scripted.error ? answer(response, scripted.error) : stream(response, scripted)
  })
  return Object.assign(state, server)
}

/** A `fetch` that sends each provider's requests to its loopback address, and refuses any other. */
export function fetchVia(addresses: Partial<Record<Provider, string>>) {
  return (url: string, init: RequestInit) => {
    const name = PROVIDERS.find((provider) => url.startsWith(`${ORIGINS[provider]}/`))
    const address = name && addresses[name]
    if (!name || !address) throw new Error(`No stand-in for ${url}`)
    return fetch(url.replace(ORIGINS[name], address), init)
  }
}

export async function startProviders() {
  const [openai, mistral] = await Promise.all([startProvider('openai'), startProvider('mistral')])
  const moves = JSON.stringify({ [ORIGINS.openai]: openai.url, [ORIGINS.mistral]: mistral.url })
  return {
    openai,
    mistral,
    fetch: fetchVia({ openai: openai.url, mistral: mistral.url }),
    /** For `addInitScript`: it has to run before the app, which takes hold of `fetch` as it loads. */
    browserScript: `{
      const send = window.fetch.bind(window)
      const move = (url) => url.replace(/^https:\\/\\/[^/]+/, (origin) => (${moves})[origin] ?? origin)
      window.fetch = (url, init) => send(typeof url === 'string' ? move(url) : url, init)
    }`,
    async close() {
      await Promise.all([openai.close(), mistral.close()])
    },
  }
}
