import {
  activeHives,
  isActive,
  remainingHives,
  type ApiaryRecord,
  type HiveRecord,
  type HiveIndex,
} from './hiveIndex'

export type Restorable = ApiaryRecord | HiveRecord

/** Newest first. A hive that its apiary's deletion also took is offered once that is back. */
export function restorableRecords({
  apiaryById,
  hiveById,
  hivesByApiary,
}: HiveIndex): Restorable[] {
  const hives = [...hiveById.values()].flatMap(hive => {
    const apiary = hive.deletedAt && apiaryById.get(hive.data.apiaryId)
    return apiary && hivesByApiary.has(apiary.id) ? remainingHives(apiary, [hive]) : []
  })
  return [...apiaryById.values(), ...hives]
    .filter(({ deletedAt }) => deletedAt)
    .sort((a, b) => Date.parse(b.deletedAt ?? '') - Date.parse(a.deletedAt ?? ''))
}

/** An apiary's hives with no deletion of their own. They go and come back with it. */
export function hivesInside({ hiveById }: HiveIndex, apiaryId: string): HiveRecord[] {
  return [...hiveById.values()].filter(hive => hive.data.apiaryId === apiaryId && !hive.deletedAt)
}

/** How many active hives come back with this record, to be counted against the plan's cap. */
export function hivesRestoredWith(hiveIndex: HiveIndex, record: Restorable): number {
  if (record.type === 'hive') return isActive(record) ? 1 : 0
  const listed = activeHives(hiveIndex, record.id)
  return hivesInside(hiveIndex, record.id).filter(isActive).length - listed.length
}
