import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'
import { writeJson, type KeyValue } from '../storage/keyValue'
import type { LogbookState, StoredRecord } from './logbookState'
import { META_KEY, type Meta } from './meta'
import type { Op, Outbox } from './outbox'
import type { PageFiles } from './pageFiles'
import type { Rejections } from './rejections'
import { hiveOfPartition } from './partitionNames'
import type { Partition, Partitions } from './partitions'
import type { Summaries } from './summaries'

const HIVES_PER_REBUILD_STEP = 20

export interface Parts {
  state: StoreApi<LogbookState>
  storage: KeyValue
  files: PageFiles
  outbox: Outbox
  partitions: Partitions
  summaries: Summaries
  rejections: Rejections
}

/** Puts committed and pulled records in their partitions. All work on partitions goes through `serially`. */
export class OpApplier {
  meta: Meta
  /** Unfiled ops that the server already has. They are sent once more when filed. */
  readonly delivered = new Set<number>()
  private readonly lane = pLimit(1)

  constructor(
    private readonly parts: Parts,
    stored: Meta,
  ) {
    const queued = [...parts.outbox.counts.keys()]
    this.meta = {
      ...stored,
      filedThrough: queued.reduce((a, b) => Math.max(a, b), stored.filedThrough),
      unfiled: queued.filter(op => op > stored.filedThrough || stored.unfiled.includes(op)),
    }
  }

  serially<T>(work: () => Promise<T>): Promise<T> {
    return this.lane(() => work().finally(() => this.parts.partitions.release()))
  }

  /** Never rejects: the op is committed, and stays in the outbox until it has been filed. */
  async apply(number: number, op?: Op): Promise<void> {
    const { outbox, state } = this.parts
    const unfiled = this.meta.unfiled.filter(other => other !== number)
    const filedThrough = Math.max(this.meta.filedThrough, number)
    try {
      const { records } = op ?? (await outbox.read(number))
      await this.store(
        records.map(record => ({ ...record, op: number })),
        false,
      )
      await this.writeMeta({ filedThrough, unfiled })
      this.delivered.delete(number)
    } catch {
      this.meta = { ...this.meta, filedThrough, unfiled: [...unfiled, number] }
    }
    const stuck = this.meta.unfiled.reduce((sum, other) => sum + (outbox.counts.get(other) ?? 0), 0)
    if (stuck !== state.getState().stuck) state.setState({ stuck })
  }

  async store(records: readonly StoredRecord[], fromServer: boolean): Promise<void> {
    const touched = await this.parts.partitions.merge(records)
    this.summarize(touched)
    this.parts.rejections.settle(records, fromServer)
    await this.flush(touched)
  }

  /** Only the partitions at hand, so that one which cannot be written holds up no other. */
  flush(touched: readonly Partition[]): Promise<void> {
    const { files, summaries, rejections } = this.parts
    return files.save([...touched, summaries.pages, rejections.pages])
  }

  async writeMeta(change: Partial<Meta>): Promise<void> {
    const meta = { ...this.meta, ...change }
    await writeJson(this.parts.storage, META_KEY, meta)
    this.meta = meta
  }

  /** In small steps, so that the app stays usable. A step that fails is tried at the next start. */
  async rebuildSummaries(): Promise<void> {
    const { partitions, state } = this.parts
    const { summaries } = state.getState()
    const stale = partitions.names().filter(name => {
      const hiveId = hiveOfPartition(name)
      return hiveId && !summaries.has(hiveId)
    })
    while (stale.length > 0) {
      const step = stale.splice(0, HIVES_PER_REBUILD_STEP)
      await this.serially(async () => {
        this.summarize(await partitions.openReadable(step))
        await this.flush([])
      }).catch(() => {})
    }
  }

  private summarize(touched: readonly Partition[]): void {
    const histories = touched.flatMap(partition => {
      const hiveId = hiveOfPartition(partition.name)
      return hiveId ? [[hiveId, partition.values()] as const] : []
    })
    this.parts.summaries.update(new Map(histories))
  }
}
