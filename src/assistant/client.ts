import type { Failure, Provider } from './conversation'

export const PROVIDER_FACTS: Record<Provider, { name: string; host: string; defaultModel: string }> = {
  openai: { name: 'OpenAI', host: 'api.openai.com', defaultModel: 'gpt-6-luna' },
  mistral: { name: 'Mistral', host: 'api.mistral.ai', defaultModel: 'mistral-small-latest' },
}

/** A provider with the key and the model that belong to it. */
export interface Access {
  provider: Provider
  key: string
  model: string
}

export interface Turn {
  role: 'user' | 'assistant'
  content: string
}

export interface ReplyRequest {
  access: Access
  /** The prompt and the summary. */
  instruction: string
  turns: Turn[]
  /** Hangs up. No text follows, and the outcome is `interrupted`. */
  signal: AbortSignal
  onText(text: string): void
}

export type ModelList = { models: string[] } | { failure: Failure }

/** No method rejects: a failure is a value, and null is success. */
export interface AssistantClient {
  reply(request: ReplyRequest): Promise<Failure | null>
  test(access: Access): Promise<Failure | null>
  listModels(access: Access): Promise<ModelList>
}

/** Where each provider's key is kept, apart from every record. */
export interface KeyStore {
  read(provider: Provider): Promise<string | null>
  write(provider: Provider, key: string): Promise<void>
  remove(provider: Provider): Promise<void>
}

/** An empty setting means the app's default, so that an update can move it. */
export function modelFor(provider: Provider, setting: string): string {
  return setting.trim() || PROVIDER_FACTS[provider].defaultModel
}

/** Drops the spaces, line breaks and invisible characters that come along with a pasted key. */
export function cleanKey(text: string): string {
  return text.replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '')
}
