import { mergeGroupOf } from '../records/mergeGroups'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Treatment } from '../records/treatments'
import { apiaryIdOf, type Places } from '../work/place'
import { isSameProduct } from './products'

type TreatmentRecord = RecordOf<'treatment'>

/** What decides a withdrawal. */
const COURSE = ['product', 'startAt', 'endAt', 'applications', 'withdrawalDays'] as const

/** Fields that another hive cannot take one by one. */
const PACK = ['product', 'activeIngredient', 'purchaseId', 'batchOfProduct']

/** A list that was never filled in equals one that is empty. */
const textOf = (value: unknown): string => JSON.stringify(value ?? [])

/** The other hives that stood in that apiary when it began, wherever they are now, or deleted. */
export function hivesTreatedBeside(treatment: Treatment, places: Places): string[] {
  const placeOf = (hiveId: string): string =>
    apiaryIdOf(places, { ...treatment, hiveId }, treatment.startAt)
  const apiaryId = placeOf(treatment.hiveId)
  const hiveIds = [...places.hiveIndex.hiveById.keys()]
  return hiveIds.filter(id => id !== treatment.hiveId && placeOf(id) === apiaryId)
}

/** Among those hives' records: the ones saved with this, or of its product, day and place. */
export function siblingsOf(
  treatment: Treatment,
  records: readonly AnyRecord[],
  places: Places,
): TreatmentRecord[] {
  const { groupId, product, startAt } = treatment
  const placeOf = (one: Treatment): string => apiaryIdOf(places, one, startAt)
  return liveOfType(records, 'treatment').filter(
    ({ data }) =>
      (groupId && data.groupId === groupId) ||
      (data.startAt === startAt &&
        isSameProduct(data.product, product) &&
        placeOf(data) === placeOf(treatment)),
  )
}

export function courseDifferences(a: Treatment, b: Treatment): string[] {
  return COURSE.filter(field => textOf(a[field]) !== textOf(b[field]))
}

/** These fields of a treatment, with those that only make sense beside them. */
export function sharedFields(
  treatment: Partial<Treatment>,
  fields: readonly string[],
): Partial<Treatment> {
  const wanted = fields.flatMap(field => mergeGroupOf('treatment', field))
  if (wanted.includes('purchaseId')) wanted.push(...PACK)
  return Object.fromEntries(Object.entries(treatment).filter(([field]) => wanted.includes(field)))
}
