import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import { OpApplier, type Parts } from './opApplier'
import { withPrefix, type KeyValue } from '../storage/keyValue'
import type { LogbookState, StoredRecord } from './logbookState'
import { readMeta, type Meta } from './meta'
import { Outbox } from './outbox'
import { PageFiles } from './pageFiles'
import { Rejections } from './rejections'
import { CORE_PARTITION } from './partitionNames'
import { Partitions } from './partitions'
import { Summaries } from './summaries'
import { Replica } from './replica'

export class ReadOnlyError extends Error {}

/**
 * One user's records on this device. A save is committed by writing one op, and is filed on its
 * partitions afterwards, so its cost does not depend on how much is stored.
 */
export class Logbook {
  /** Set on a sandbox: every later commit is rejected. */
  readOnly = false
  readonly state: StoreApi<LogbookState>
  /** For what stays on this device: drafts, calendar event ids. Keys must not end in `/<digits>`. */
  readonly deviceOnly: KeyValue
  readonly sync: Replica

  private readonly applier: OpApplier
  // Commits have a lane of their own, so that a download never delays a save.
  private readonly commitLane = pLimit(1)

  private constructor(
    private readonly parts: Parts,
    meta: Meta,
  ) {
    this.state = parts.state
    this.deviceOnly = withPrefix(parts.storage, 'device/')
    this.applier = new OpApplier(parts, meta)
    this.sync = new Replica(parts, this.applier, records => this.commit(records))
  }

  static async open(storage: KeyValue): Promise<Logbook> {
    const [keys, meta] = await Promise.all([storage.keys(''), readMeta(storage)])
    const files = new PageFiles(storage, keys)
    const outbox = new Outbox(storage, keys, meta.filedThrough)
    const state = createStore<LogbookState>(() => ({
      partitions: {},
      summaries: new Map(),
      hiveOps: new Map(),
      waiting: new Map(outbox.counts),
      stuck: 0,
      rejections: new Map(),
      hasPulled: meta.cursor !== null,
      download: meta.download,
    }))
    const partitions = new Partitions(files, state)
    const [core, summaries, rejections] = await Promise.all([
      partitions.open([CORE_PARTITION]),
      Summaries.open(files, state),
      Rejections.open(files, state),
    ])
    partitions.show(core)

    const parts = { state, storage, files, outbox, partitions, summaries, rejections }
    const logbook = new Logbook(parts, meta)
    if (rejections.wereLost) await logbook.sync.saveCheckpoint({ resend: partitions.names() })
    await logbook.applyLeftovers()
    void logbook.applier.rebuildSummaries()
    return logbook
  }

  /** Resolves with the op's number once the records would survive a kill. */
  commit(records: readonly AnyRecord[]): Promise<number> {
    const { outbox } = this.parts
    return this.commitLane(async () => {
      if (this.readOnly) throw new ReadOnlyError()
      let number = 0
      for (const chunk of toChunks(records)) {
        const op = await outbox.add(chunk)
        number = op.number
        this.state.setState({ waiting: outbox.distinctCounts() })
        void this.applier.serially(() => this.applier.apply(op.number, op))
      }
      return number
    })
  }

  /** `commit`, and then waits until screens show the records. */
  async save(records: readonly AnyRecord[]): Promise<number> {
    const number = await this.commit(records)
    await this.settled()
    return number
  }

  settled(): Promise<void> {
    return this.applier.serially(async () => {})
  }

  /** Files the ops that a kill or a storage fault kept out of their partitions. */
  applyLeftovers(): Promise<void> {
    return this.applier.serially(async () => {
      for (const number of this.applier.meta.unfiled) await this.applier.apply(number)
    })
  }

  partitionNames(): string[] {
    return this.parts.partitions.names()
  }

  /** The records of these partitions, deleted ones included. Read a few dozen hives at a time. */
  read(names: readonly string[]): Promise<StoredRecord[]> {
    return this.applier.serially(async () =>
      (await this.parts.partitions.open(names)).flatMap(partition => partition.values()),
    )
  }

  /** Keeps these partitions in `state.partitions` until the returned function is called. */
  watch(names: readonly string[]): () => void {
    const { partitions } = this.parts
    partitions.countWatchers(names, 1)
    const absent = names.filter(name => !Array.isArray(this.state.getState().partitions[name]))
    if (absent.length > 0) void this.applier.serially(() => partitions.openAndShow(absent))
    return () => {
      partitions.countWatchers(names, -1)
      void this.settled()
    }
  }
}
