import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'
import { mergeRecords } from '@/domain/records/merge'
import { recordKey } from '@/domain/records/record'
import type { LogbookState, StoredRecord } from './logbookState'
import type { PageFiles } from './pageFiles'
import type { Pages } from './pages'
import { hiveOfPartition, isPartition, partitionOf } from './partitionNames'
import { looksLikeRecord } from './repair'
import { logged } from '../diagnostics/errorLog'

// Starting hundreds of reads in one go would freeze the screen.
const READS_AT_ONCE = 60

export type Partition = Pages<StoredRecord>

function keyOfWhole(record: StoredRecord): string {
  if (!looksLikeRecord(record)) throw new Error('Not a record')
  return recordKey(record)
}

/** A mix of two versions is waiting for as long as this device's part of it is. */
function mergeStored(current: StoredRecord, record: StoredRecord): StoredRecord {
  const merged = mergeRecords(current, record)
  const op = Math.max(current.op ?? 0, record.op ?? 0)
  return merged === current || merged === record || !op ? merged : { ...merged, op }
}

/** The partitions in memory. A hive's stays only while it is watched or has unsaved changes. */
export class Partitions {
  private readonly held = new Map<string, Partition>()
  private readonly watchers = new Map<string, number>()

  constructor(
    private readonly files: PageFiles,
    private readonly state: StoreApi<LogbookState>,
  ) {}

  names(): string[] {
    return [...new Set([...this.files.names().filter(isPartition), ...this.held.keys()])]
  }

  /** Opens all or none, so that a failure leaves no read still running. */
  async open(names: readonly string[]): Promise<Partition[]> {
    const inTurn = pLimit(READS_AT_ONCE)
    const load = (name: string): Promise<Partition> => this.files.load(name, keyOfWhole)
    const loads = names.map(
      name =>
        this.held.get(name) ?? (names.length > READS_AT_ONCE ? inTurn(load, name) : load(name)),
    )
    await Promise.allSettled(loads)
    const partitions = await Promise.all(loads)
    partitions.forEach(partition => this.held.set(partition.name, partition))
    return partitions
  }

  /** Opens those that can be read. */
  async openReadable(names: readonly string[]): Promise<Partition[]> {
    const inTurn = pLimit(READS_AT_ONCE)
    const opening = names.map(name =>
      inTurn(() => this.open([name])).catch(logged('reading records', [])),
    )
    return (await Promise.all(opening)).flat()
  }

  /** Merges each record with the version in its partition. What has changed is yet to be shown. */
  async merge(
    records: readonly StoredRecord[],
  ): Promise<{ touched: Partition[]; changed: Partition[] }> {
    const touched = await this.open([...new Set(records.map(partitionOf))])
    const changed = new Set<Partition>()
    for (const record of records) {
      const partition = this.held.get(partitionOf(record))
      const current = partition?.get(recordKey(record))
      const merged = current ? mergeStored(current, record) : record
      if (!partition || merged === current) continue
      partition.put(merged)
      changed.add(partition)
    }
    return { touched, changed: [...changed] }
  }

  countWatchers(names: readonly string[], change: 1 | -1): void {
    for (const name of names) {
      const count = (this.watchers.get(name) ?? 0) + change
      if (count > 0) this.watchers.set(name, count)
      else this.watchers.delete(name)
    }
  }

  async openAndShow(names: readonly string[]): Promise<void> {
    const opened = new Map(
      (await this.openReadable(names)).map(partition => [partition.name, partition]),
    )
    this.publish(names.map(name => [name, opened.get(name)?.values() ?? 'unreadable']))
  }

  show(partitions: readonly Partition[]): void {
    const wanted = partitions.filter(({ name }) => this.isWanted(name))
    this.publish(wanted.map(partition => [partition.name, partition.values()]))
  }

  release(): void {
    for (const [name, partition] of this.held) {
      if (!this.isWanted(name) && partition.isSaved) this.held.delete(name)
    }
    const shown = Object.entries(this.state.getState().partitions)
    const kept = shown.filter(([name]) => this.isWanted(name))
    if (kept.length < shown.length) this.state.setState({ partitions: Object.fromEntries(kept) })
  }

  /** As one change, so that a screen that watches many partitions is drawn once. */
  private publish(entries: readonly [string, LogbookState['partitions'][string]][]): void {
    if (entries.length === 0) return
    this.state.setState(({ partitions }) => ({
      partitions: { ...partitions, ...Object.fromEntries(entries) },
    }))
  }

  private isWanted(name: string): boolean {
    return !hiveOfPartition(name) || this.watchers.has(name)
  }
}
