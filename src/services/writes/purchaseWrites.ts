import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import type { MedicinePurchase } from '@/domain/records/treatments'
import { followingProduct } from '@/domain/treatments/packs'
import type { Product } from '@/domain/treatments/products'
import type { Logbook } from '../logbook/logbook'
import { readHistories } from '../logbook/readHistories'
import { editedRecord } from './recordWrites'

/** A corrected name is written to the pack's treatments, since a hive's summary reads no pack. */
export async function editedPurchase(
  logbook: Logbook,
  pack: RecordOf<'medicinePurchase'>,
  changes: Partial<MedicinePurchase>,
  wordsFor: (ingredient: Product['ingredient']) => string,
): Promise<AnyRecord[]> {
  const { product } = changes
  if (!product) return [editedRecord(pack, changes)]
  const treatments = liveOfType(await readHistories(logbook, ['treatment']), 'treatment')
  const corrected = treatments.flatMap(treatment => {
    const followed = followingProduct(treatment.data, pack, product, wordsFor)
    return followed ? [editedRecord(treatment, followed)] : []
  })
  // The pack goes last: a large save is written in parts, and a retry must find the same change.
  return [...corrected, editedRecord(pack, changes)]
}
