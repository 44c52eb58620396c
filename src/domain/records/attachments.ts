import { z } from 'zod'
import { idField, instantField } from './fields'

// These arrive after the inspection, as records of their own, so they never overwrite an edit.

/** Under its inspection's id. */
export const weatherSchema = z.object({
  hiveId: idField,
  tempC: z.number(),
  humidity: z.number(),
  windKph: z.number(),
  /** WMO weather code, put into words on display. */
  code: z.number().int(),
  source: z.string().max(100),
  observedAt: instantField,
})

export const attachmentSchemas = { weather: weatherSchema }
