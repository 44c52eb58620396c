import { z } from 'zod'
import { dayField, idField, nameField, notesField, textField } from './fields'

export const MOST_APPLICATIONS = 30

export const MOST_FORMER_PRODUCTS = 10

export const applicationSchema = z.object({ at: dayField, quantity: textField(120) })

export const treatmentSchema = z.object({
  hiveId: idField,
  /** The names at the time, which reports keep whatever becomes of the hive. */
  hiveName: textField(40).nullish(),
  apiaryName: textField(60).nullish(),
  /** Where the hive stood as far as was known at the save. Read it through `apiaryIdOf`. */
  apiaryId: idField.nullish(),
  /** The same on the records of all the hives that were treated in one save. */
  groupId: idField.nullish(),
  product: nameField(80),
  activeIngredient: textField(120),
  dose: textField(120),
  method: textField(120),
  startAt: dayField,
  endAt: dayField,
  /** Repeat applications, after the first: that one is `dose`, given on `startAt`. */
  applications: z.array(applicationSchema).max(MOST_APPLICATIONS).nullish(),
  withdrawalDays: z.number().int().min(0).max(730),
  /** Blank while the linked purchase gives it. Read it through `withPack`. */
  batchOfProduct: textField(80),
  vet: textField(200).nullish(),
  prescription: textField(120).nullish(),
  purchaseId: idField.nullish(),
  notes: notesField.nullish(),
})

/** A pack of medicine, which many treatments may point to, and what became of its remainder. */
export const medicinePurchaseSchema = z.object({
  product: nameField(80),
  batchOfProduct: textField(80),
  at: dayField,
  quantity: textField(120),
  supplierName: textField(120),
  supplierAddress: textField(300),
  receipt: textField(120),
  disposal: z.object({ at: dayField, quantity: textField(120), how: textField(300) }).nullish(),
  /** Its names before they were corrected, which a treatment from another device may still bear. */
  formerProducts: z.array(nameField(80)).max(MOST_FORMER_PRODUCTS).nullish(),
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
