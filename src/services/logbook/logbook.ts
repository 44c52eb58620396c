import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import type { AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import { OpApplier, type Parts } from './opApplier'
import { withPrefix, type KeyValue } from '../storage/keyValue'
import type { LogbookState, StoredRecord } from './logbookState'
import { MetaFile, type Meta } from './meta'
import { Outbox, type Op } from './outbox'
import { PageFiles } from './pageFiles'
import { Rejections } from './rejections'
import { CORE_PARTITION, isPartition } from './partitionNames'
import { Partitions } from './partitions'
import { Summaries, type NotesListener } from './summaries'
import { repairPlan } from './repair'
import { Replica } from './replica'

export class ReadOnlyError extends Error {}

type ShownMeta = Pick<LogbookState, 'isComplete' | 'download' | 'repair' | 'isResending'>

function shownOf({ isComplete, download, repair, resend }: Meta): ShownMeta {
  return { isComplete, download, repair, isResending: resend.length > 0 }
}

/**
 * One user's records on this device. A save is committed by writing one op, and is applied to its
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
    storage: KeyValue,
  ) {
    this.state = parts.state
    this.deviceOnly = withPrefix(storage, 'device/')
    this.applier = new OpApplier(parts)
    this.sync = new Replica(parts, this.applier, records => this.commit(records))
  }

  static async open(storage: KeyValue): Promise<Logbook> {
    const listing = storage.keys('').then(keys => ({ keys, files: new PageFiles(storage, keys) }))
    const partitionNames = listing.then(({ files }) => files.names().filter(isPartition))
    const meta = await MetaFile.open(storage, partitionNames)
    const { keys, files } = await listing
    const outbox = new Outbox(storage, keys, meta.value.appliedThrough)
    const state = createStore<LogbookState>(() => ({
      partitions: {},
      summaries: new Map(),
      hiveOps: new Map(),
      waiting: new Map(outbox.counts),
      stuck: 0,
      rejections: new Map(),
      waitingPhotos: new Map(),
      ...shownOf(meta.value),
    }))
    meta.onChange = now => {
      const before = state.getState()
      const after = { ...before, ...shownOf(now) }
      if (!shallow(before, after)) state.setState(after)
    }
    const partitions = new Partitions(files, state)
    let logbook: Logbook | null = null
    files.onDamage = async name => {
      const held = { ops: [...outbox.counts.keys()], partitions: partitions.names() }
      await meta.write(before => repairPlan(name, before, held))
      void logbook?.applyLeftovers()
    }
    const opening = [
      partitions.open([CORE_PARTITION]),
      Summaries.open(files, state),
      Rejections.open(files, state),
    ] as const
    // A repair must not still be writing when a failed opening is tried again.
    await Promise.allSettled(opening)
    const [core, summaries, rejections] = await Promise.all(opening)
    partitions.show(core)

    const parts = { state, meta, files, outbox, partitions, summaries, rejections }
    logbook = new Logbook(parts, storage)
    if (rejections.wereLost) await logbook.sync.saveCheckpoint({ resend: partitions.names() })
    // After a wipe, the list of rejections is all that has come back of the records on it.
    const rejected = rejections.pages.values().map(({ record }) => record)
    if (rejected.length > 0 && (await partitionNames).length === 0) await logbook.commit(rejected)
    await logbook.applyLeftovers()
    void logbook.applier.rebuildSummaries()
    return logbook
  }

  /**
   * Resolves with the op's number once the records would survive a kill. Applying them waits for
   * `confirmed`, which must not reject, so that reading a history never delays the confirmation.
   */
  commit(records: readonly AnyRecord[], confirmed?: Promise<unknown>): Promise<number> {
    const { outbox } = this.parts
    return this.commitLane(async () => {
      if (this.readOnly) throw new ReadOnlyError()
      const ops: Op[] = []
      try {
        for (const chunk of toChunks(records)) ops.push(await outbox.add(chunk))
      } finally {
        if (ops.length > 0) this.applySoon(ops, confirmed)
      }
      return ops.at(-1)?.number ?? 0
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

  applyLeftovers(): Promise<void> {
    return this.applier.applyLeftovers()
  }

  /** The keeper has read that a repair is done. */
  dismissRepair(): Promise<void> {
    return this.applier.serially(() =>
      this.parts.meta.write(({ isComplete }) => (isComplete ? { repair: null } : {})),
    )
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

  /** Hands over each history whose notes have changed, until the returned function is called. */
  onNotesChange(listener: NotesListener): () => void {
    const { notesListeners } = this.parts.summaries
    notesListeners.add(listener)
    return () => notesListeners.delete(listener)
  }

  private applySoon(ops: readonly Op[], confirmed?: Promise<unknown>): void {
    const numbers = ops.map(({ number }) => number)
    void this.applier.serially(async () => {
      await confirmed
      await this.applier.apply(numbers, ops)
    })
    this.state.setState({ waiting: this.parts.outbox.distinctCounts() })
  }
}
