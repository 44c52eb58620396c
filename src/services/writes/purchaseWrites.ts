import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import { MOST_FORMER_PRODUCTS, type MedicinePurchase } from '@/domain/records/treatments'
import { followingProduct, type IngredientWords } from '@/domain/treatments/packs'
import type { Logbook } from '../logbook/logbook'
import { readHistories } from '../logbook/readHistories'
import { editedRecord } from './recordWrites'

/** A corrected name is written to the pack's treatments, since a hive's summary reads no pack. */
export async function editedPurchase(
  logbook: Logbook,
  pack: RecordOf<'medicinePurchase'>,
  changes: Partial<MedicinePurchase>,
  wordsFor: IngredientWords,
): Promise<AnyRecord[]> {
  if (!changes.product) return [editedRecord(pack, changes)]
  const names = [...(pack.data.formerProducts ?? []), pack.data.product]
  const formerProducts = names.slice(-MOST_FORMER_PRODUCTS)
  const renamed = editedRecord(pack, { ...changes, formerProducts })
  const treatments = liveOfType(await readHistories(logbook, ['treatment']), 'treatment')
  const corrected = treatments.flatMap(treatment => {
    const followed =
      treatment.data.purchaseId === pack.id &&
      followingProduct(treatment.data, renamed.data, wordsFor)
    return followed ? [editedRecord(treatment, followed)] : []
  })
  // The pack goes last: a large save is written in parts, and a retry must find the same change.
  return [...corrected, renamed]
}
