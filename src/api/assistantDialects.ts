import type { Turn } from '../assistant/client'
import type { Provider } from '../assistant/conversation'

export interface ListedModel {
  id: string
  shutdown_date?: string | null
  capabilities?: { completion_chat?: boolean }
}

/** Where the two providers differ. Mistral answers any field that it doesn't know with a 422. */
interface Dialect {
  replyTokens: number
  fields(instruction: string, turns: Turn[], tokens: number): object
  canChat(model: ListedModel): boolean
}

/** OpenAI's list doesn't say what a model is for, so its name has to. */
const NOT_FOR_CHAT =
  /embedding|moderation|whisper|transcribe|tts|audio|realtime|dall-e|image|sora|davinci|babbage|instruct/

export const DIALECTS: Record<Provider, Dialect> = {
  openai: {
    // Reasoning counts against this limit, on the models that can't turn it off.
    replyTokens: 8192,
    fields: (instruction, turns, tokens) => ({
      messages: [{ role: 'developer', content: instruction }, ...turns],
      max_completion_tokens: tokens,
      store: false,
    }),
    canChat: ({ id, shutdown_date }) => !NOT_FOR_CHAT.test(id) && !(Date.parse(shutdown_date ?? '') <= Date.now()),
  },
  mistral: {
    replyTokens: 4096,
    fields: (instruction, turns, tokens) => ({
      messages: [{ role: 'system', content: instruction }, ...turns],
      max_tokens: tokens,
    }),
    canChat: ({ capabilities }) => capabilities?.completion_chat === true,
  },
}
