import { z } from 'zod'
import { dayField, idField, instantField, nameField, textField } from './fields'

const minorUnits = z.number().int().min(0).max(1e11)

/** A harvest taken on `at`, inside a treatment's withdrawal window. */
const warningSchema = z.object({
  treatmentId: idField,
  product: textField(80),
  at: dayField,
  withdrawalEndsAt: dayField,
})

export const HEAVIEST_HARVEST_KG = 500

export const harvestSchema = z.object({
  hiveId: idField,
  /** The names at the time, which reports keep whatever becomes of the hive. */
  hiveName: textField(40).nullish(),
  apiaryName: textField(60).nullish(),
  /** Where the hive stood, so that moving it later takes no honey from that apiary's yield. */
  apiaryId: idField.nullish(),
  at: dayField,
  weightKg: z.number().positive().max(HEAVIEST_HARVEST_KG),
  /** Set if `weightKg` is an even share of one weight, entered for this many hives. */
  sharedAmong: z.number().int().min(2).nullish(),
  honeyType: textField(60),
  moisturePct: z.number().min(5).max(40).nullish(),
  batchId: idField,
  /** The warnings that the keeper confirmed. */
  warnings: z.array(warningSchema).nullish(),
})

/** Its honey, apiaries, dates and warnings are those of its harvests. */
export const batchSchema = z.object({
  jarsFilled: z.number().int().min(0).max(1_000_000),
  /** The date of the harvest that began it, which gives its number its year. */
  at: dayField.nullish(),
  /** Where the first release stored confirmed warnings. They are read, and never written. */
  warnings: z.array(warningSchema.extend({ harvestId: idField })).nullish(),
  /** The first release's copy of the type, from which it named the label. Never written. */
  honeyType: textField(60).nullish(),
})

/** Written by the server, under its batch's id. */
const batchNumberSchema = z.object({
  number: z.string().regex(/^\d{4}-\d{3,}$/),
  publicToken: z.string().min(20).max(100),
  issuedAt: instantField.nullish(),
  /** Set if the batch had to give up a number that a restored server gave out twice. */
  formerNumber: textField(20).nullish(),
  /** The account that the token was made for, if the batch has moved to another. */
  issuedTo: idField.nullish(),
})

/** A batch's jar label, under its batch's id. A null name or address follows the honey or keeper. */
export const labelSchema = z.object({
  template: z.enum(['plain', 'classic', 'band']),
  market: z.enum(['eu', 'us']),
  sheet: z.enum(['L7163', 'L7165', '5163']),
  productName: nameField(60).nullable(),
  netWeight: z.number().min(0.1).max(50_000),
  weightUnit: z.enum(['g', 'oz']),
  bestBefore: dayField.nullish(),
  producerName: nameField(120).nullable(),
  producerAddress: nameField(300).nullable(),
  country: textField(80),
  region: textField(80),
  /** What the keeper has let buyers see, which a reprint may be ahead of. Read `shownToBuyers`. */
  published: z
    .object({
      producerName: textField(120).nullable(),
      region: textField(80),
      country: textField(80),
    })
    .nullish(),
})

/** Money is in minor units of `currency`. A cost alone has quantity 0. */
export const saleSchema = z.object({
  batchId: idField.nullish(),
  at: dayField,
  qty: z.number().int().min(0).max(1_000_000),
  unitPrice: minorUnits,
  cost: minorUnits,
  currency: z.string().regex(/^[A-Z]{3}$/),
  customer: textField(120).nullish(),
  description: textField(200).nullish(),
})

export const harvestSchemas = {
  harvest: harvestSchema,
  batch: batchSchema,
  batchNumber: batchNumberSchema,
  label: labelSchema,
  sale: saleSchema,
}

export type Harvest = z.infer<typeof harvestSchema>
export type Sale = z.infer<typeof saleSchema>
export type BatchNumber = z.infer<typeof batchNumberSchema>
export type ConfirmedWarning = z.infer<typeof warningSchema>
export type Label = z.infer<typeof labelSchema>
