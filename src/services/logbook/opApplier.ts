import pLimit from 'p-limit'
import type { StoreApi } from 'zustand/vanilla'
import { logError, logged } from '../diagnostics/errorLog'
import { paceBy } from '../pacing'
import type { LogbookState, StoredRecord } from './logbookState'
import type { MetaFile } from './meta'
import type { Op, Outbox } from './outbox'
import type { PageFiles } from './pageFiles'
import { readOp } from './readOp'
import type { Rejections } from './rejections'
import { hiveOfPartition, hivePartition, partitionOf } from './partitionNames'
import type { Partition, Partitions } from './partitions'
import type { Summaries } from './summaries'

const HIVES_PER_STEP = 20
// Each write waits for the disk, so there are fewer of them than steps.
const HIVES_PER_WRITE = 6 * HIVES_PER_STEP

export interface Parts {
  state: StoreApi<LogbookState>
  meta: MetaFile
  files: PageFiles
  outbox: Outbox
  partitions: Partitions
  summaries: Summaries
  rejections: Rejections
}

function historiesIn(partitions: readonly Partition[]): Map<string, StoredRecord[]> {
  return new Map(
    partitions.flatMap(partition => {
      const hiveId = hiveOfPartition(partition.name)
      return hiveId ? [[hiveId, partition.values()] as const] : []
    }),
  )
}

/** Puts committed and pulled records in their partitions. All work on partitions goes through `serially`. */
export class OpApplier {
  /** Unapplied ops that the server already has. They are sent once more when applied. */
  readonly delivered = new Set<number>()
  /** Ops that a storage fault keeps out of their partitions. */
  private readonly stuck = new Set<number>()
  private readonly lane = pLimit(1)

  constructor(private readonly parts: Parts) {
    const { meta, outbox } = parts
    const queued = [...outbox.counts.keys()]
    const isRepairing = meta.value.repair && !meta.value.isComplete
    meta.value = {
      ...meta.value,
      appliedThrough: outbox.newest,
      // A repair may have lost track of which ops are applied, and applying twice does no harm.
      unapplied: queued.filter(op => isRepairing || !meta.isApplied(op)),
    }
  }

  serially<T>(work: () => Promise<T>): Promise<T> {
    return this.lane(() => work().finally(() => this.parts.partitions.release()))
  }

  /** Never rejects: the ops are committed, and stay in the outbox until they have been applied. */
  async apply(numbers: readonly number[], ops?: readonly Op[]): Promise<void> {
    const { meta, outbox, state } = this.parts
    const appliedThrough = Math.max(meta.value.appliedThrough, ...numbers)
    const others = (): number[] => meta.value.unapplied.filter(other => !numbers.includes(other))
    try {
      const read = ops ?? (await Promise.all(numbers.map(number => readOp(this.parts, number))))
      await this.store(
        read.flatMap(({ number, records }) => records.map(record => ({ ...record, op: number }))),
        false,
      )
      await meta.write({ appliedThrough, unapplied: others() })
      for (const number of numbers) {
        this.delivered.delete(number)
        this.stuck.delete(number)
      }
    } catch (error) {
      logError('applying a save', error)
      meta.value = { ...meta.value, appliedThrough, unapplied: [...others(), ...numbers] }
      numbers.forEach(number => this.stuck.add(number))
    }
    const stuck = [...this.stuck].reduce((sum, op) => sum + (outbox.counts.get(op) ?? 0), 0)
    if (stuck !== state.getState().stuck) state.setState({ stuck })
  }

  /** Applies what a kill, a storage fault or damage has kept out of the partitions. Never rejects. */
  applyLeftovers(): Promise<void> {
    const { meta, rejections } = this.parts
    return this.serially(async () => {
      for (const number of meta.value.unapplied) await this.apply([number])
      const damaged = meta.value.repair?.partitions ?? []
      if (damaged.length === 0) return
      // No download brings back a record that the server rejected.
      const rejected = rejections.pages.values().map(({ record }) => record)
      const missing = rejected.filter(record => damaged.includes(partitionOf(record)))
      await this.store(missing, false).catch(logged('restoring rejected records'))
    })
  }

  async store(records: readonly StoredRecord[], fromServer: boolean): Promise<void> {
    const { touched, changed } = await this.parts.partitions.merge(records)
    this.parts.rejections.settle(records, fromServer)
    await this.flush(touched, changed)
  }

  /**
   * Saves only the partitions at hand, so that one which cannot be written holds up no other.
   * Screens are shown the `changed` ones and all the new summaries together.
   */
  async flush(touched: readonly Partition[], changed: readonly Partition[] = []): Promise<void> {
    const { files, partitions, summaries, rejections } = this.parts
    try {
      for (let done = 0; done < touched.length; done += HIVES_PER_STEP) {
        // A write that fails is tried again with the last.
        if (done > 0 && done % HIVES_PER_WRITE === 0) {
          await files.save(touched.slice(done - HIVES_PER_WRITE, done)).catch(() => {})
        } else if (done > 0) await paceBy(() => files.giveTurn())
        summaries.update(historiesIn(touched.slice(done, done + HIVES_PER_STEP)))
      }
    } finally {
      partitions.show(changed)
      summaries.showUpdated()
    }
    const behind = summaries.behindUnions().map(hivePartition)
    if (behind.length > 0) {
      summaries.update(historiesIn(await partitions.openReadable(behind)))
      summaries.showUpdated()
    }
    await files.save([...touched, summaries.pages, rejections.pages])
  }

  /** In small steps, so that the app stays usable. A step that fails is tried at the next start. */
  async rebuildSummaries(): Promise<void> {
    const { partitions, state } = this.parts
    const { summaries } = state.getState()
    const stale = partitions.names().filter(name => {
      const hiveId = hiveOfPartition(name)
      return hiveId && !summaries.has(hiveId)
    })
    if (stale.length === 0) return
    state.setState({ isSummarizing: true })
    while (stale.length > 0) {
      const step = stale.splice(0, HIVES_PER_STEP)
      await this.serially(async () => this.flush(await partitions.openReadable(step))).catch(
        logged('rebuilding summaries'),
      )
    }
    state.setState({ isSummarizing: false })
  }
}
