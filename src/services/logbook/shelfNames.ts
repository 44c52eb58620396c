import { hiveIdOf, isCoreType, type AnyRecord } from '@/domain/records/record'

// A shelf is the records that are read together: the core, one hive's history, or one type.
export const CORE_SHELF = 'core'

const HIVE_PREFIX = 'hive/'
const TYPE_PREFIX = 'type/'

export function hiveShelf(hiveId: string): string {
  return HIVE_PREFIX + hiveId
}

export function typeShelf(type: string): string {
  return isCoreType(type) ? CORE_SHELF : TYPE_PREFIX + type
}

/** Needs no schema, so a type from a newer app lands where that app will look for it. */
export function shelfOf(record: AnyRecord): string {
  const hiveId = hiveIdOf(record)
  return hiveId && !isCoreType(record.type) ? hiveShelf(hiveId) : typeShelf(record.type)
}

export function hiveOfShelf(shelf: string): string | null {
  return shelf.startsWith(HIVE_PREFIX) ? shelf.slice(HIVE_PREFIX.length) : null
}

export function isShelf(name: string): boolean {
  return name === CORE_SHELF || name.startsWith(HIVE_PREFIX) || name.startsWith(TYPE_PREFIX)
}
