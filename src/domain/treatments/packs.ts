import { fieldStamp } from '../records/merge'
import { allOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { MedicinePurchase, Treatment } from '../records/treatments'
import { findProduct, isSameProduct, type Product } from './products'

export type Packs = ReadonlyMap<string, RecordOf<'medicinePurchase'>>

export type IngredientWords = (ingredient: Product['ingredient']) => string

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
  wordsFor: IngredientWords,
): Treatment & { purchase?: MedicinePurchase } {
  const pack = packs.get(record.data.purchaseId ?? '')
  if (!pack) return record.data
  const data = { ...record.data, ...followingProduct(record.data, pack.data, wordsFor) }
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

/** What a treatment takes from the corrected name of its pack; null if it has nothing to take. */
export function followingProduct(
  treatment: Treatment,
  { product, formerProducts }: MedicinePurchase,
  wordsFor: IngredientWords,
): Partial<Treatment> | null {
  // The first release kept the link when another product was typed.
  const isOfPack = formerProducts?.some(former => isSameProduct(former, treatment.product))
  if (!isOfPack || treatment.product === product) return null
  const [before, after] = [treatment.product, product].map(name => findProduct(name)?.ingredient)
  const stillHolds = before ? before === after : treatment.activeIngredient !== ''
  return after && !stillHolds ? { product, activeIngredient: wordsFor(after) } : { product }
}
