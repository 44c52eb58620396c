import { fieldStamp } from '../records/merge'
import { allOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { MedicinePurchase, Treatment } from '../records/treatments'
import { findProduct, isSameProduct, type Product } from './products'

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
  const writtenAt = (one: AnyRecord): number =>
    Date.parse(fieldStamp(one, 'batchOfProduct').updatedAt)
  // The first release copied the number, and let it be typed over.
  const isCopy = ofPack && (data.batchOfProduct === ofPack || writtenAt(pack) > writtenAt(record))
  const own = isCopy ? '' : data.batchOfProduct
  return pack.deletedAt
    ? { ...data, purchaseId: null, batchOfProduct: own || ofPack }
    : { ...data, purchase: pack.data, batchOfProduct: own }
}

/** What a treatment takes from the corrected name of its pack; null if it is not of that pack. */
export function followingProduct(
  treatment: Treatment,
  pack: RecordOf<'medicinePurchase'>,
  product: string,
  wordsFor: (ingredient: Product['ingredient']) => string,
): Partial<Treatment> | null {
  // The first release kept the link when another product was typed.
  if (treatment.purchaseId !== pack.id || !isSameProduct(treatment.product, pack.data.product))
    return null
  const [before, after] = [treatment.product, product].map(name => findProduct(name)?.ingredient)
  const stillHolds = before ? before === after : treatment.activeIngredient !== ''
  return after && !stillHolds ? { product, activeIngredient: wordsFor(after) } : { product }
}
