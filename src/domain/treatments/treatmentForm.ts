import { z } from 'zod'
import { idField } from '../records/fields'
import { applicationSchema, treatmentSchema, type Treatment } from '../records/treatments'
import { problem, requiredNumber, typedDay, typedNotes } from '../typing/formFields'
import { withdrawalEndsAt } from './withdrawal'

const { shape } = treatmentSchema

const datesSchema = z.object({
  startAt: typedDay,
  endAt: typedDay,
  withdrawalDays: requiredNumber(shape.withdrawalDays),
})

export const treatmentFormSchema = datesSchema
  .extend({
    hiveIds: z.array(idField).min(1),
    product: shape.product,
    activeIngredient: shape.activeIngredient,
    dose: shape.dose,
    method: shape.method,
    applications: z.array(applicationSchema),
    batchOfProduct: shape.batchOfProduct,
    vet: shape.vet.unwrap().unwrap(),
    prescription: shape.prescription.unwrap().unwrap(),
    purchaseId: idField.nullable(),
    notes: typedNotes,
  })
  .superRefine(({ startAt, endAt, applications }, context) => {
    if (!startAt || !endAt) return
    if (endAt < startAt) context.addIssue({ code: 'custom', ...problem('endBeforeStart', 'endAt') })
    // Withdrawal counts from the end, so an application after it would shorten the wait.
    applications.forEach(({ at }, index) => {
      if (at > startAt && at <= endAt) return
      const path = ['applications', index, 'at']
      context.addIssue({ code: 'custom', ...problem('outsideTreatment'), path })
    })
  })

export type TreatmentTyped = z.input<typeof treatmentFormSchema>
export type TreatmentValues = z.output<typeof treatmentFormSchema>

/** The end and the withdrawal days start blank: a default left unnoticed would be a wrong date. */
export function typedTreatment(
  hiveIds: string[],
  today: string,
  saved?: Treatment,
): TreatmentTyped {
  return {
    hiveIds,
    product: saved?.product ?? '',
    activeIngredient: saved?.activeIngredient ?? '',
    dose: saved?.dose ?? '',
    method: saved?.method ?? '',
    startAt: saved?.startAt ?? today,
    endAt: saved?.endAt ?? '',
    applications: saved?.applications ?? [],
    withdrawalDays: String(saved?.withdrawalDays ?? ''),
    batchOfProduct: saved?.batchOfProduct ?? '',
    vet: saved?.vet ?? '',
    prescription: saved?.prescription ?? '',
    purchaseId: saved?.purchaseId ?? null,
    notes: saved?.notes ?? '',
  }
}

/** What the half-filled form would give, or null while it cannot be told. */
export function previewWithdrawalEnd(typed: z.input<typeof datesSchema>): string | null {
  const { data } = datesSchema.safeParse(typed)
  return data && data.startAt <= data.endAt ? withdrawalEndsAt(data) : null
}
