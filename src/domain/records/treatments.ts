import { z } from 'zod'
import { dayField, idField, nameField, notesField } from './fields'

const text = (limit: number): z.ZodString => z.string().trim().max(limit)

export const MOST_APPLICATIONS = 30

export const applicationSchema = z.object({ at: dayField, quantity: text(120) })

export const treatmentSchema = z.object({
  hiveId: idField,
  /** The names at the time, which reports keep whatever becomes of the hive. */
  hiveName: text(40).nullish(),
  apiaryName: text(60).nullish(),
  product: nameField(80),
  activeIngredient: text(120),
  dose: text(120),
  method: text(120),
  startAt: dayField,
  endAt: dayField,
  /** Repeat applications, after the first: that one is `dose`, given on `startAt`. */
  applications: z.array(applicationSchema).max(MOST_APPLICATIONS).nullish(),
  withdrawalDays: z.number().int().min(0).max(730),
  batchOfProduct: text(80),
  vet: text(200).nullish(),
  prescription: text(120).nullish(),
  purchaseId: idField.nullish(),
  notes: notesField.nullish(),
})

/** A pack of medicine, which many treatments may point to, and what became of its remainder. */
export const medicinePurchaseSchema = z.object({
  product: nameField(80),
  batchOfProduct: text(80),
  at: dayField,
  quantity: text(120),
  supplierName: text(120),
  supplierAddress: text(300),
  receipt: text(120),
  disposal: z.object({ at: dayField, quantity: text(120), how: text(300) }).nullish(),
})

export const treatmentSchemas = {
  treatment: treatmentSchema.refine(({ startAt, endAt }) => startAt <= endAt, {
    path: ['endAt'],
    params: { key: 'endBeforeStart' },
  }),
  medicinePurchase: medicinePurchaseSchema,
}

export type Treatment = z.infer<typeof treatmentSchema>
export type MedicinePurchase = z.infer<typeof medicinePurchaseSchema>
