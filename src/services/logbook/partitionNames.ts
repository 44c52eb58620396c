import { hiveIdOf, isCoreType, type AnyRecord } from '@/domain/records/record'

// A partition is the records that are read together: the core, one hive's history, or one type.
export const CORE_PARTITION = 'core'

/** Paged like a partition, but not one. */
export const REJECTIONS = 'rejected'

const HIVE_PREFIX = 'hive/'
const TYPE_PREFIX = 'type/'

export function hivePartition(hiveId: string): string {
  return HIVE_PREFIX + hiveId
}

export function typePartition(type: string): string {
  return isCoreType(type) ? CORE_PARTITION : TYPE_PREFIX + type
}

/** Needs no schema, so a type from a newer app lands where that app will look for it. */
export function partitionOf(record: AnyRecord): string {
  const hiveId = hiveIdOf(record)
  return hiveId && !isCoreType(record.type) ? hivePartition(hiveId) : typePartition(record.type)
}

export function hiveOfPartition(partition: string): string | null {
  return partition.startsWith(HIVE_PREFIX) ? partition.slice(HIVE_PREFIX.length) : null
}

export function isPartition(name: string): boolean {
  return name === CORE_PARTITION || name.startsWith(HIVE_PREFIX) || name.startsWith(TYPE_PREFIX)
}
