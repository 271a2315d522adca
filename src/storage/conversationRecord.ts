import * as v from 'valibot'
import { FAILURE_KINDS, PROVIDERS, type Conversation } from '../assistant/conversation'

export type { Conversation }

const failureSchema = v.object({
  kind: v.picklist(FAILURE_KINDS),
  httpStatus: v.optional(v.number()),
  retryAfterSeconds: v.optional(v.number()),
})

const messageSchema = v.object({
  id: v.string(),
  conversationId: v.string(),
  role: v.picklist(['user', 'assistant', 'system']),
  content: v.string(),
  createdAt: v.string(),
  state: v.picklist(['sending', 'done', 'error']),
  suggestionId: v.optional(v.string()),
  failure: v.optional(failureSchema),
  stopped: v.optional(v.boolean()),
})

/** One record per analysis. The chat takes no new question once the record nears Android's limit for a value. */
export const conversationSchema: v.GenericSchema<Conversation> = v.object({
  id: v.string(),
  analysisId: v.string(),
  provider: v.picklist(PROVIDERS),
  model: v.string(),
  createdAt: v.string(),
  messages: v.array(messageSchema),
  draft: v.string(),
})
