import { z } from 'zod'
import { idField, instantField } from './fields'

// These arrive after the inspection, as records of their own, so they never overwrite an edit.

/** Under its inspection's id. */
export const weatherSchema = z.object({
  hiveId: idField,
  /** Whose weather it is. It no longer fits once a corrected move puts the hive elsewhere. */
  apiaryId: idField.nullish(),
  tempC: z.number(),
  humidity: z.number(),
  windKph: z.number(),
  /** WMO weather code, put into words on display. */
  code: z.number().int(),
  source: z.string().max(100),
  observedAt: instantField,
})

/** Under its photo's id. The server writes it from the moment it holds the photo file. */
export const analysisSchema = z.object({
  hiveId: idField,
  /** "limited": the plan's analyses for the month are used up. "refused": not a usable photo file. */
  state: z.enum(['pending', 'done', 'failed', 'limited', 'refused']),
  /** What was measured, as codes that are put into words on display. */
  findings: z.array(z.string().max(40)).max(20),
  /** How far the measures lie from their limits, from 0.5 to 1. Not a probability. */
  confidence: z.number().min(0).max(1).nullish(),
  /** A vision model's words, in the keeper's language. */
  suggestions: z.array(z.string().max(300)).max(6).nullish(),
  /** Fixed findings from the stand-in server. */
  sample: z.boolean().nullish(),
})

export type Weather = z.infer<typeof weatherSchema>
export type Analysis = z.infer<typeof analysisSchema>

export const attachmentSchemas = { weather: weatherSchema, analysis: analysisSchema }
