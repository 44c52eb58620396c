import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AnyRecord } from '@/domain/records/record'
import { toBatches } from '@/domain/sync/batches'
import { Filing, type Parts } from './filing'
import { withPrefix, type KeyValue } from '../storage/keyValue'
import type { LogbookState, StoredRecord } from './logbookState'
import { readMeta, type Meta } from './meta'
import { Outbox } from './outbox'
import { PageFiles } from './pageFiles'
import { Rejections } from './rejections'
import { CORE_SHELF } from './shelfNames'
import { Shelves } from './shelves'
import { Summaries } from './summaries'
import { SyncDesk } from './syncDesk'

export class ReadOnlyError extends Error {}

/**
 * One user's records on this device. A save is committed by writing one op, and is filed on its
 * shelves afterwards, so its cost does not depend on how much is stored.
 */
export class Logbook {
  /** Set on a sandbox: every later commit is refused. */
  readOnly = false
  readonly state: StoreApi<LogbookState>
  /** For what stays on this device: drafts, calendar event ids. Keys must not end in `/<digits>`. */
  readonly deviceOnly: KeyValue
  readonly sync: SyncDesk

  private readonly filing: Filing
  // Commits have a lane of their own, so that a download never delays a save.
  private readonly commitLane = pLimit(1)

  private constructor(
    private readonly parts: Parts,
    meta: Meta,
  ) {
    this.state = parts.state
    this.deviceOnly = withPrefix(parts.storage, 'device/')
    this.filing = new Filing(parts, meta)
    this.sync = new SyncDesk(parts, this.filing, records => this.commit(records))
  }

  static async open(storage: KeyValue): Promise<Logbook> {
    const [keys, meta] = await Promise.all([storage.keys(''), readMeta(storage)])
    const files = new PageFiles(storage, keys)
    const outbox = new Outbox(storage, keys, meta.filedThrough)
    const state = createStore<LogbookState>(() => ({
      shelves: {},
      summaries: new Map(),
      hiveOps: new Map(),
      waiting: new Map(outbox.counts),
      stuck: 0,
      rejections: new Map(),
      hasPulled: meta.cursor !== null,
      download: meta.download,
    }))
    const shelves = new Shelves(files, state)
    const [core, summaries, rejections] = await Promise.all([
      shelves.open([CORE_SHELF]),
      Summaries.open(files, state),
      Rejections.open(files, state),
    ])
    shelves.show(core)

    const parts = { state, storage, files, outbox, shelves, summaries, rejections }
    const logbook = new Logbook(parts, meta)
    if (rejections.wereLost) await logbook.sync.moveBookmark({ resend: shelves.names() })
    await logbook.fileLeftovers()
    void logbook.filing.rebuildSummaries()
    return logbook
  }

  /** Resolves with the op's number once the records would survive a kill. */
  commit(records: readonly AnyRecord[]): Promise<number> {
    const { outbox } = this.parts
    return this.commitLane(async () => {
      if (this.readOnly) throw new ReadOnlyError()
      let number = 0
      for (const batch of toBatches(records)) {
        const op = await outbox.add(batch)
        number = op.number
        this.state.setState({ waiting: outbox.distinctCounts() })
        void this.filing.inTurn(() => this.filing.file(op.number, op))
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
    return this.filing.inTurn(async () => {})
  }

  /** Files the ops that a kill or a storage fault kept off their shelves. */
  fileLeftovers(): Promise<void> {
    return this.filing.inTurn(async () => {
      for (const number of this.filing.meta.unfiled) await this.filing.file(number)
    })
  }

  shelfNames(): string[] {
    return this.parts.shelves.names()
  }

  /** The records of these shelves, deleted ones included. Read a few dozen hives at a time. */
  read(names: readonly string[]): Promise<StoredRecord[]> {
    return this.filing.inTurn(async () =>
      (await this.parts.shelves.open(names)).flatMap(shelf => shelf.values()),
    )
  }

  /** Keeps these shelves in `state.shelves` until the returned function is called. */
  watch(names: readonly string[]): () => void {
    const { shelves } = this.parts
    shelves.countWatchers(names, 1)
    const absent = names.filter(name => !Array.isArray(this.state.getState().shelves[name]))
    if (absent.length > 0) void this.filing.inTurn(() => shelves.openAndShow(absent))
    return () => {
      shelves.countWatchers(names, -1)
      void this.settled()
    }
  }
}
