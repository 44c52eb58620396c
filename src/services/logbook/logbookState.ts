import { includesVersion } from '@/domain/records/merge'
import { hiveIdOf, recordKey, type AnyRecord } from '@/domain/records/record'
import type { HiveSummaries } from '@/domain/hives/summary'
import type { Download } from './download'
import type { Repair } from './meta'

/** `op` is the save on this device that wrote this version. It never leaves the device. */
export interface StoredRecord extends AnyRecord {
  op?: number
}

export interface Rejection {
  record: AnyRecord
  reason: string
}

/** Neither is known for a photo file that the server once had and has lost. */
export interface WaitingPhoto {
  hiveId?: string
  /** Its inspection or action. */
  ownerId?: string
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
  /** False while records are still to come from the server, so that what is held is not all. */
  isComplete: boolean
  /** While summaries are being made again, as after an update. */
  isSummarizing?: boolean
  download: Download | null
  /** All that is held is being sent again, because the server may lack some of it. */
  isResending: boolean
  /** Damage that was found, until the keeper has been told. */
  repair: Repair | null
  /** By id, the photos whose files only this device has. Null while they are being counted. */
  waitingPhotos: ReadonlyMap<string, WaitingPhoto> | null
}

export type SyncState = 'local' | 'synced' | 'error'

function hasWaitingPhoto(state: LogbookState, by: keyof WaitingPhoto, id: string): boolean {
  for (const photo of state.waitingPhotos?.values() ?? []) if (photo[by] === id) return true
  return false
}

/** "Synced" means that this device could be lost with nothing of the record gone, photos included. */
export function syncStateOf(state: LogbookState, record: StoredRecord): SyncState {
  const rejected = state.rejections.get(recordKey(record))?.record
  if (rejected && includesVersion(record, rejected)) return 'error'
  const isWaiting =
    state.waiting.has(record.op ?? 0) || hasWaitingPhoto(state, 'ownerId', record.id)
  return isWaiting ? 'local' : 'synced'
}

/** The worst state of the hive and all in its history. */
export function syncStateOfHive(state: LogbookState, hiveId: string): SyncState {
  for (const { record } of state.rejections.values()) {
    if (record.id === hiveId || hiveIdOf(record) === hiveId) return 'error'
  }
  const isWaiting = state.waiting.has(state.hiveOps.get(hiveId) ?? 0)
  return isWaiting || hasWaitingPhoto(state, 'hiveId', hiveId) ? 'local' : 'synced'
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

/** Whether the summaries tell of the whole account. */
export function knowsEveryHive({ isComplete, isSummarizing }: LogbookState): boolean {
  return isComplete && !isSummarizing
}

export function countWaiting({ waiting }: LogbookState): number {
  let count = 0
  for (const records of waiting.values()) count += records
  return count
}

export function toWire({ op: _op, ...record }: StoredRecord): AnyRecord {
  return record
}
