import { isActive, type ApiaryRecord, type HiveRecord, type HiveIndex } from './hiveIndex'

export type Restorable = ApiaryRecord | HiveRecord

/** Newest first. A hive of a deleted apiary is offered once that apiary is back. */
export function restorableRecords({
  apiaryById,
  hiveById,
  hivesByApiary,
}: HiveIndex): Restorable[] {
  const hives = [...hiveById.values()].filter(({ data }) => hivesByApiary.has(data.apiaryId))
  return [...apiaryById.values(), ...hives]
    .filter(({ deletedAt }) => deletedAt)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
}

/** How many active hives come back with this record, to be counted against the plan's cap. */
export function hivesRestoredWith({ hiveById }: HiveIndex, record: Restorable): number {
  if (record.type === 'hive') return isActive(record) ? 1 : 0
  return [...hiveById.values()].filter(
    hive => hive.data.apiaryId === record.id && !hive.deletedAt && isActive(hive),
  ).length
}
