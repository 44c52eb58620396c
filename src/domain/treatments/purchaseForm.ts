import { z } from 'zod'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { medicinePurchaseSchema, type MedicinePurchase } from '../records/treatments'
import { problem, typedDay } from '../typing/formFields'

const disposalSchema = medicinePurchaseSchema.shape.disposal.unwrap().unwrap()

const purchaseSchema = medicinePurchaseSchema
  .omit({ formerProducts: true })
  .extend({ at: typedDay, disposal: disposalSchema.extend({ at: typedDay }).nullable() })
  .refine(({ at, disposal }) => !disposal || disposal.at >= at, {
    ...problem('beforePurchase'),
    path: ['disposal', 'at'],
  })

type PurchaseTyped = MedicinePurchase & {
  disposed: boolean
  disposal: z.input<typeof disposalSchema>
}

/** The disposal's fields keep their text while hidden, and are then neither checked nor saved. */
export const purchaseFormSchema: z.ZodType<MedicinePurchase, PurchaseTyped> = z
  .custom<PurchaseTyped>()
  .transform(({ disposed, ...typed }) => ({ ...typed, disposal: disposed ? typed.disposal : null }))
  .pipe(purchaseSchema)

export function typedPurchase(today: string, saved?: Partial<MedicinePurchase>): PurchaseTyped {
  return {
    product: saved?.product ?? '',
    batchOfProduct: saved?.batchOfProduct ?? '',
    at: saved?.at ?? today,
    quantity: saved?.quantity ?? '',
    supplierName: saved?.supplierName ?? '',
    supplierAddress: saved?.supplierAddress ?? '',
    receipt: saved?.receipt ?? '',
    disposed: !!saved?.disposal,
    disposal: saved?.disposal ?? { at: today, quantity: '', how: '' },
  }
}

export function purchasesNewestFirst(
  records: readonly AnyRecord[],
): RecordOf<'medicinePurchase'>[] {
  return liveOfType(records, 'medicinePurchase').sort(
    (a, b) => Date.parse(b.data.at) - Date.parse(a.data.at) || (a.id < b.id ? -1 : 1),
  )
}
