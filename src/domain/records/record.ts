import type { DataOf, RecordType } from './registry'

export interface Version {
  updatedAt: string
  writeId: string
}

/** Which write each part of an edited record comes from. */
export interface Stamps {
  /** Of all that is not named below. */
  base: Version
  fields: Record<string, Version>
  /** Of the last Delete or Restore. */
  deletion?: Version
}

/** A record of any type, including those that only a newer app knows. */
export interface AnyRecord extends Version {
  type: string
  id: string
  deletedAt: string | null
  data: Record<string, unknown>
  /** Without them, the whole record comes from one write: its own `updatedAt` and `writeId`. */
  stamps?: Stamps
}

export interface RecordOf<T extends RecordType> extends AnyRecord {
  type: T
  data: DataOf<T>
  /** Set where `data` has been changed for display. Edits are laid on this. */
  storedData?: DataOf<T>
}

export function recordKey({ type, id }: Pick<AnyRecord, 'type' | 'id'>): string {
  return `${type}/${id}`
}

/** An edit outranks what it edits, even on a phone whose clock is slow. */
export function stampAfter(previous: Version | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString()
}

/** Includes deleted records. */
export function allOfType<T extends RecordType>(
  records: readonly AnyRecord[],
  type: T,
): RecordOf<T>[] {
  return records.filter((record): record is RecordOf<T> => record.type === type)
}

export function liveOfType<T extends RecordType>(
  records: readonly AnyRecord[],
  type: T,
): RecordOf<T>[] {
  return allOfType(records, type).filter(record => !record.deletedAt)
}

const CORE_TYPES = ['settings', 'apiary', 'hive']

/** Core records are read at start-up and downloaded first. */
export function isCoreType(type: string): boolean {
  return CORE_TYPES.includes(type)
}

/** A record with a `hiveId` is part of that hive's history, for good. */
export function hiveIdOf({ data }: AnyRecord): string | null {
  return typeof data.hiveId === 'string' ? data.hiveId : null
}
