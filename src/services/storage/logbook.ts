import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { recordKey, type AnyRecord } from '@/domain/records/record'
import { toBatches } from '@/domain/sync/batches'
import type { PullReply, PushResult } from '@/domain/sync/wire'
import { downloadAfter } from './download'
import { withPrefix, writeJson, type KeyValue } from './keyValue'
import { toWire, type LogbookState, type StoredRecord } from './logbookState'
import { META_KEY, readMeta, type Bookmark, type Meta } from './meta'
import { Outbox, type Op } from './outbox'
import { PageFiles } from './pageFiles'
import { Rejections } from './rejections'
import { CORE_SHELF, hiveOfShelf, shelfOf } from './shelfNames'
import { Shelves, type Shelf } from './shelves'
import { Summaries } from './summaries'

const HIVES_PER_REBUILD_STEP = 20

export class ReadOnlyError extends Error {}

interface Parts {
  storage: KeyValue
  files: PageFiles
  outbox: Outbox
  shelves: Shelves
  summaries: Summaries
  rejections: Rejections
}

/**
 * One user's records on this device. A save is committed by writing one op, and is filed on its
 * shelves afterwards, so its cost does not depend on how much is stored.
 */
export class Logbook {
  /** Set on a sandbox: every later commit is refused. */
  readOnly = false
  /** For what stays on this device: drafts, calendar event ids. Keys must not end in `/<digits>`. */
  readonly deviceOnly: KeyValue

  // Commits have a lane of their own, so that a download never delays a save.
  private readonly commitLane = pLimit(1)
  private readonly filingLane = pLimit(1)

  /** Unfiled ops that the server already has. They are sent once more when filed. */
  private readonly delivered = new Set<number>()

  private constructor(
    readonly state: StoreApi<LogbookState>,
    private readonly parts: Parts,
    private meta: Meta,
  ) {
    this.deviceOnly = withPrefix(parts.storage, 'device/')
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
    core.forEach(shelf => shelves.show(shelf))

    const logbook = new Logbook(
      state,
      { storage, files, outbox, shelves, summaries, rejections },
      {
        ...meta,
        filedThrough: [...outbox.counts.keys()].reduce((a, b) => Math.max(a, b), meta.filedThrough),
        unfiled: [...outbox.counts.keys()].filter(
          number => number > meta.filedThrough || meta.unfiled.includes(number),
        ),
      },
    )
    if (rejections.wereLost) await logbook.moveBookmark({ resend: shelves.names() })
    await logbook.fileLeftovers()
    void logbook.rebuildSummaries()
    return logbook
  }

  get bookmark(): Bookmark & { resending: boolean } {
    return { ...this.meta, resending: this.meta.resend.length > 0 }
  }

  /** Resolves with the op's number once the records would survive a kill. */
  commit(records: readonly AnyRecord[]): Promise<number> {
    return this.commitLane(async () => {
      if (this.readOnly) throw new ReadOnlyError()
      let number = 0
      for (const batch of toBatches(records)) {
        const op = await this.parts.outbox.add(batch)
        number = op.number
        this.publishWaiting()
        void this.inTurn(() => this.file(op.number, op))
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
    return this.inTurn(async () => {})
  }

  shelfNames(): string[] {
    return this.parts.shelves.names()
  }

  /** The records of these shelves, deleted ones included. Read a few dozen hives at a time. */
  read(names: readonly string[]): Promise<StoredRecord[]> {
    return this.inTurn(async () =>
      (await this.parts.shelves.open(names)).flatMap(shelf => shelf.values()),
    )
  }

  /** Keeps a shelf in `state.shelves` until the returned function is called. */
  watch(name: string): () => void {
    const { shelves } = this.parts
    shelves.countWatcher(name, 1)
    if (!Array.isArray(this.state.getState().shelves[name])) {
      void this.inTurn(() =>
        shelves.open([name]).then(
          opened => opened.forEach(shelf => shelves.show(shelf)),
          () => shelves.publish(name, 'unreadable'),
        ),
      )
    }
    return () => {
      shelves.countWatcher(name, -1)
      void this.settled()
    }
  }

  async nextBatch(after: number): Promise<Op[]> {
    const { outbox } = this.parts
    const ops = await outbox.nextBatch(after, async number => {
      if (this.delivered.has(number)) return null
      return outbox.read(number).catch(() => this.recall(number).catch(() => null))
    })
    // Reading them may have shown that some are versions of one record.
    if (ops.length > 1) this.publishWaiting()
    return ops
  }

  /** Takes the server's answer to a push of `sent`, and drops the `ops` that it came from. */
  acknowledge(sent: AnyRecord[], results: PushResult[], ops: Op[]): Promise<void> {
    const { shelves, rejections, outbox } = this.parts
    const verdicts = new Map(results.map(result => [result.writeId, result]))
    return this.inTurn(async () => {
      for (const record of sent) {
        const verdict = verdicts.get(record.writeId)
        if (!verdict) throw new Error('The reply left out a record')
        if (verdict.status === 'ok') {
          rejections.settle([record], true)
          continue
        }
        const [shelf] = await shelves.open([shelfOf(record)]).catch(error => {
          // Its op is unfiled, so it stays, and the refusal is noted when it is sent again.
          if (this.holdsUnfiled(ops, record)) return []
          throw error
        })
        if (shelf?.get(recordKey(record))?.writeId === record.writeId) {
          rejections.add({ record, reason: verdict.reason ?? 'rejected' })
        }
      }
      await this.flush([])
      await this.writeMeta({})
      const numbers = ops.map(({ number }) => number)
      const { unfiled } = this.meta
      numbers.filter(number => unfiled.includes(number)).forEach(it => this.delivered.add(it))
      await outbox.remove(numbers.filter(number => !unfiled.includes(number)))
      this.publishWaiting()
    })
  }

  /** Stores a pulled page. The cursor goes last, so that a kill repeats the page. */
  receive(
    records: readonly AnyRecord[],
    cursor: string,
    page: Pick<PullReply, 'more' | 'total'> = { more: false },
  ): Promise<void> {
    return this.inTurn(async () => {
      await this.shelve(await this.setAsideUnshelvable(records), true)
      const download = downloadAfter(this.meta.download, records.length, page)
      const moved = cursor !== this.meta.cursor || download !== this.meta.download
      if (!moved) return
      await this.writeMeta({ cursor, download })
      this.state.setState({ hasPulled: true, download })
    })
  }

  /** For a server that has lost data: all that is held goes up again, and is then pulled afresh. */
  startOver(): Promise<void> {
    this.delivered.clear()
    return this.inTurn(() =>
      this.writeMeta({ cursor: null, seen: null, resend: this.shelfNames() }),
    )
  }

  moveBookmark(change: Partial<Bookmark>): Promise<void> {
    return this.inTurn(() => this.writeMeta(change))
  }

  /** Files the ops that a kill or a storage fault kept off their shelves. */
  fileLeftovers(): Promise<void> {
    return this.inTurn(async () => {
      for (const number of this.meta.unfiled) await this.file(number)
    })
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.filingLane(() => work().finally(() => this.parts.shelves.release()))
  }

  /** Never rejects: the op is committed, and stays in the outbox until it has been filed. */
  private async file(number: number, op?: Op): Promise<void> {
    const unfiled = this.meta.unfiled.filter(other => other !== number)
    const filedThrough = Math.max(this.meta.filedThrough, number)
    try {
      const { records } = op ?? (await this.parts.outbox.read(number))
      await this.shelve(
        records.map(record => ({ ...record, op: number })),
        false,
      )
      await this.writeMeta({ filedThrough, unfiled })
      this.delivered.delete(number)
    } catch {
      this.meta = { ...this.meta, filedThrough, unfiled: [...unfiled, number] }
    }
    const { counts } = this.parts.outbox
    const stuck = this.meta.unfiled.reduce((sum, other) => sum + (counts.get(other) ?? 0), 0)
    if (stuck !== this.state.getState().stuck) this.state.setState({ stuck })
  }

  private holdsUnfiled(ops: readonly Op[], record: AnyRecord): boolean {
    return ops.some(op => this.meta.unfiled.includes(op.number) && op.records.includes(record))
  }

  /** Makes an unreadable op again from the shelves that it was filed on. */
  private recall(number: number): Promise<Op | null> {
    return this.inTurn(async () => {
      if (this.meta.unfiled.includes(number)) return null
      const { summaries, hiveOps } = this.state.getState()
      const writtenSince = this.shelfNames().filter(name => {
        const hiveId = hiveOfShelf(name)
        return !hiveId || !summaries.has(hiveId) || (hiveOps.get(hiveId) ?? 0) >= number
      })
      const held = (await this.parts.shelves.open(writtenSince)).flatMap(shelf => shelf.values())
      return { number, records: held.filter(({ op }) => op === number).map(toWire) }
    })
  }

  /** Pulled records whose shelf cannot be read wait as an op, so that they stop no download. */
  private async setAsideUnshelvable(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
    const names = new Set(records.map(shelfOf))
    for (const { name } of await this.parts.shelves.openReadable([...names])) names.delete(name)
    for (const name of names) await this.commit(records.filter(it => shelfOf(it) === name))
    return records.filter(record => !names.has(shelfOf(record)))
  }

  private async shelve(records: readonly StoredRecord[], fromServer: boolean): Promise<void> {
    const touched = await this.parts.shelves.merge(records)
    this.summarize(touched)
    this.parts.rejections.settle(records, fromServer)
    await this.flush(touched)
  }

  private summarize(touched: readonly Shelf[]): void {
    const histories = touched.flatMap(shelf => {
      const hiveId = hiveOfShelf(shelf.name)
      return hiveId ? [[hiveId, shelf.values()] as const] : []
    })
    this.parts.summaries.update(new Map(histories))
  }

  /** Only the shelves at hand, so that one which cannot be written holds up no other. */
  private flush(touched: readonly Shelf[]): Promise<void> {
    const { files, summaries, rejections } = this.parts
    return files.save([...touched, summaries.pages, rejections.pages])
  }

  private async writeMeta(change: Partial<Meta>): Promise<void> {
    const meta = { ...this.meta, ...change }
    await writeJson(this.parts.storage, META_KEY, meta)
    this.meta = meta
  }

  private publishWaiting(): void {
    this.state.setState({ waiting: this.parts.outbox.distinctCounts() })
  }

  /** In small steps, so that the app stays usable. A step that fails is tried at the next start. */
  private async rebuildSummaries(): Promise<void> {
    const { summaries } = this.state.getState()
    const stale = this.shelfNames().filter(name => {
      const hiveId = hiveOfShelf(name)
      return hiveId && !summaries.has(hiveId)
    })
    while (stale.length > 0) {
      const step = stale.splice(0, HIVES_PER_REBUILD_STEP)
      await this.inTurn(async () => {
        this.summarize(await this.parts.shelves.openReadable(step))
        await this.flush([])
      }).catch(() => {})
    }
  }
}
