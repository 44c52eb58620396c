import { lastChangedAt } from '../records/merge'
import { allOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { MedicinePurchase, Treatment } from '../records/treatments'

export type Packs = ReadonlyMap<string, RecordOf<'medicinePurchase'>>

/** Includes deleted ones. */
export function packsById(records: readonly AnyRecord[]): Packs {
  return new Map(allOfType(records, 'medicinePurchase').map(pack => [pack.id, pack]))
}

/**
 * A treatment as it stands with its pack. Its `batchOfProduct` is blank while the pack gives the
 * number. A deleted pack is no longer linked, but leaves its number behind.
 */
export function withPack(
  record: RecordOf<'treatment'>,
  packs: Packs,
): Treatment & { purchase?: MedicinePurchase } {
  const { data } = record
  const pack = packs.get(data.purchaseId ?? '')
  if (!pack) return data
  const ofPack = pack.data.batchOfProduct
  const writtenAt = (one: AnyRecord): number => lastChangedAt(one, ['batchOfProduct'])
  // The first release copied the number, and let it be typed over.
  const isCopy = ofPack && (data.batchOfProduct === ofPack || writtenAt(pack) > writtenAt(record))
  const own = isCopy ? '' : data.batchOfProduct
  return pack.deletedAt
    ? { ...data, purchaseId: null, batchOfProduct: own || ofPack }
    : { ...data, purchase: pack.data, batchOfProduct: own }
}
