import * as v from 'valibot'
import { ERROR_CODES, ERROR_DETAILS, NOTICES, RUN_STATES, SECTIONS, STATUSES } from '../analysis/report'

/** Stored with every record. Raising it needs a migration, and a sample in `tests/fixtures`. */
export const FORMAT = 1

export const LANGUAGES = ['en', 'es', 'fr', 'it', 'pt', 'de', 'ja'] as const
export type Language = (typeof LANGUAGES)[number]
export const THEMES = ['system', 'light', 'dark'] as const
export const TEXT_SCALE = { min: 0.85, max: 1.5 }

const score = v.pipe(v.number(), v.minValue(0), v.maxValue(100))
const timestamp = v.pipe(v.string(), v.isoTimestamp())

const targetSchema = v.object({
  id: v.string(),
  normalizedUrl: v.string(),
  displayName: v.string(),
  createdAt: timestamp,
})

const analysisSchema = v.object({
  id: v.string(),
  targetId: v.string(),
  source: v.picklist(['user', 'showcase']),
  requestedUrl: v.string(),
  finalUrl: v.string(),
  status: v.picklist(RUN_STATES),
  score: v.nullable(score),
  startedAt: timestamp,
  durationMs: v.number(),
  httpStatus: v.nullable(v.number()),
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  errorDetail: v.nullable(v.picklist(ERROR_DETAILS)),
  title: v.nullable(v.string()),
  notices: v.array(v.picklist(NOTICES)),
  sections: v.array(v.object({ section: v.picklist(SECTIONS), score })),
  checks: v.array(
    v.object({
      checkKey: v.string(),
      section: v.picklist(SECTIONS),
      status: v.picklist(STATUSES),
      weight: v.number(),
      messageKey: v.string(),
      measured: v.record(v.string(), v.union([v.string(), v.number(), v.array(v.string())])),
    }),
  ),
})

/** A run carries its Target, so that one write saves both and a Target ends with its last run. */
export const runSchema = v.object({ target: targetSchema, analysis: analysisSchema })

export const summarySchema = v.object({
  ...v.pick(analysisSchema, ['id', 'status', 'score', 'startedAt', 'title']).entries,
  target: targetSchema,
})

const model = v.fallback(v.string(), '')

/** Each setting falls back by itself, so that one bad value doesn't reset the others. */
export const settingsSchema = v.object({
  provider: v.fallback(v.picklist(['openai', 'mistral']), 'openai'),
  models: v.fallback(v.object({ openai: model, mistral: model }), { openai: '', mistral: '' }),
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  textScale: v.fallback(v.pipe(v.number(), v.minValue(TEXT_SCALE.min), v.maxValue(TEXT_SCALE.max)), 1),
})

export type Target = v.InferOutput<typeof targetSchema>
export type Analysis = v.InferOutput<typeof analysisSchema>
export type Run = v.InferOutput<typeof runSchema>
/** What the lists show of a run. */
export type RunSummary = v.InferOutput<typeof summarySchema>
export type Settings = v.InferOutput<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, {})

export function summarize({ target, analysis }: Run): RunSummary {
  const { id, status, score, startedAt, title } = analysis
  return { id, status, score, startedAt, title: title?.slice(0, 200) ?? null, target }
}
