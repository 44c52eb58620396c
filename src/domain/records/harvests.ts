import { z } from 'zod'
import { dayField, idField } from './fields'

const text = (limit: number): z.ZodString => z.string().trim().max(limit)
const minorUnits = z.number().int().min(0).max(1e11)

export const harvestSchema = z.object({
  hiveId: idField,
  /** The names at the time, which reports keep whatever becomes of the hive. */
  hiveName: text(40).nullish(),
  apiaryName: text(60).nullish(),
  at: dayField,
  weightKg: z.number().positive().max(500),
  honeyType: text(60),
  moisturePct: z.number().min(5).max(40).nullish(),
  batchId: idField,
})

export const batchSchema = z.object({
  jarsFilled: z.number().int().min(0).max(1_000_000),
})

/** Written by the server, under its batch's id. */
export const batchNumberSchema = z.object({
  number: z.string().regex(/^\d{4}-\d{3,}$/),
  publicToken: z.string().min(20).max(100),
})

/** Money is in minor units of `currency`. A cost alone has quantity 0. */
export const saleSchema = z.object({
  batchId: idField.nullish(),
  at: dayField,
  qty: z.number().int().min(0).max(1_000_000),
  unitPrice: minorUnits,
  cost: minorUnits,
  currency: z.string().regex(/^[A-Z]{3}$/),
  customer: text(120).nullish(),
  description: text(200).nullish(),
})

export const harvestSchemas = {
  harvest: harvestSchema,
  batch: batchSchema,
  batchNumber: batchNumberSchema,
  sale: saleSchema,
}

export type Harvest = z.infer<typeof harvestSchema>
export type Sale = z.infer<typeof saleSchema>
