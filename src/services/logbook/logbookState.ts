import { includesVersion } from '@/domain/records/merge'
import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { HiveSummaries } from '@/domain/hives/summary'
import type { Download } from './download'

/** `op` is the save on this device that wrote this version. It never leaves the device. */
export interface StoredRecord extends AnyRecord {
  op?: number
}

export interface Rejection {
  record: AnyRecord
  reason: string
}

/** What screens see. Every value is replaced, never changed. */
export interface LogbookState {
  /** The core, each watched hive and each type partition read so far. Includes deleted records. */
  partitions: Readonly<Record<string, readonly StoredRecord[] | 'unreadable' | undefined>>
  summaries: HiveSummaries
  /** The newest save on this device that touched each hive's history. */
  hiveOps: ReadonlyMap<string, number>
  /** Saves that the server has not acknowledged, with how many records each holds. */
  waiting: ReadonlyMap<number, number>
  /** How many waiting records a storage fault keeps out of their partitions. */
  stuck: number
  /** By record key. */
  rejections: ReadonlyMap<string, Rejection>
  /** False until the server has sent its first page. */
  hasPulled: boolean
  download: Download | null
}

export type SyncState = 'local' | 'synced' | 'error'

export function syncStateOf(state: LogbookState, record: StoredRecord): SyncState {
  const rejected = state.rejections.get(recordKey(record))?.record
  if (rejected && includesVersion(record, rejected)) return 'error'
  return state.waiting.has(record.op ?? 0) ? 'local' : 'synced'
}

/** What one save wrote. */
export interface Receipt {
  op: number
  records: readonly AnyRecord[]
}

export function syncStateOfSave(state: LogbookState, { op, records }: Receipt): SyncState {
  const states = records.map(record => syncStateOf(state, { ...record, op }))
  return states.includes('error') ? 'error' : (states[0] ?? 'synced')
}

export function countWaiting({ waiting }: LogbookState): number {
  let count = 0
  for (const records of waiting.values()) count += records
  return count
}

export function toWire({ op: _op, ...record }: StoredRecord): AnyRecord {
  return record
}
