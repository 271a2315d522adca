export const PROVIDERS = ['openai', 'mistral'] as const
export type Provider = (typeof PROVIDERS)[number]

export const FAILURE_KINDS = [
  'keyRejected',
  'keyMalformed',
  'rateLimited',
  'noCredit',
  'unknownModel',
  'noAccess',
  'tooLong',
  'badRequest',
  'providerError',
  'cutShort',
  'filtered',
  'empty',
  'connection',
  'stalled',
  'interrupted',
] as const
export type FailureKind = (typeof FAILURE_KINDS)[number]

/** Why a request failed. It holds none of the provider's words, which can echo the key. */
export interface Failure {
  kind: FailureKind
  httpStatus?: number
  retryAfterSeconds?: number
}

export interface Message {
  id: string
  conversationId: string
  role: 'user' | 'assistant' | 'system'
  content: string
  createdAt: string
  state: 'sending' | 'done' | 'error'
  /** On a question that the app suggested: the suggestion's id, so that it isn't offered again. */
  suggestionId?: string
  /** On a reply in the `error` state. The text that had arrived stays in `content`. */
  failure?: Failure
  /** On a reply that the user stopped, which is `done` and no failure. */
  stopped?: boolean
}

/** The one conversation of an analysis. `provider` and `model` are those of its latest request. */
export interface Conversation {
  id: string
  analysisId: string
  provider: Provider
  model: string
  createdAt: string
  messages: Message[]
  draft: string
}
