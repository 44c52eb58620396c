import { recordKey, type AnyRecord } from '@/domain/records/record'
import { PUSH_LIMIT, type PullReply, type PushResult } from '@/domain/sync/wire'
import { logged } from '../diagnostics/errorLog'
import { downloadAfter } from './download'
import type { OpApplier, Parts } from './opApplier'
import type { Checkpoint } from './meta'
import type { Op } from './outbox'
import { partitionOf } from './partitionNames'
import type { Partition } from './partitions'
import { readOp } from './readOp'

interface PageFacts extends Pick<PullReply, 'more' | 'total'> {
  /** The cursor that the page was asked for with. */
  since?: string | null
}

/** The logbook's side of a sync: what waits to be sent, and what the server answers. */
export class Replica {
  constructor(
    private readonly parts: Parts,
    private readonly applier: OpApplier,
    private readonly commit: (records: readonly AnyRecord[]) => Promise<number>,
  ) {}

  get checkpoint(): Checkpoint {
    return this.parts.meta.value
  }

  saveCheckpoint(change: Partial<Checkpoint>): Promise<void> {
    return this.applier.serially(() => this.parts.meta.write(change))
  }

  async nextChunk(after: number, size = PUSH_LIMIT): Promise<Op[]> {
    const { applier, parts } = this
    const ops = await parts.outbox.nextChunk(after, size, async number => {
      if (applier.delivered.has(number)) return null
      return parts.outbox
        .read(number)
        .catch(() => applier.serially(() => readOp(parts, number)))
        .catch(logged('reading a save', null))
    })
    // Reading them may have shown that some are versions of one record.
    if (ops.length > 1) parts.state.setState({ waiting: parts.outbox.distinctCounts() })
    return ops
  }

  /** Takes the server's answer to each of `sent`, and drops the `ops` that they came from. */
  acknowledge(sent: ReadonlyMap<AnyRecord, PushResult>, ops: Op[]): Promise<void> {
    const { applier } = this
    const { meta, partitions, rejections, outbox, state } = this.parts
    return applier.serially(async () => {
      const corrected = new Set<Partition>()
      for (const [record, verdict] of sent) {
        if (verdict.status === 'ok') rejections.settle([record], true)
        if (verdict.status === 'ok' && !verdict.record) continue
        const op = ops.find(({ records }) => records.includes(record))
        const [partition] = await partitions.open([partitionOf(record)]).catch((error: unknown) => {
          // An unapplied op stays, and its answer is taken when it is sent again.
          if (op && !meta.isApplied(op.number)) return []
          throw error
        })
        if (!partition) continue
        if (verdict.record) corrected.add(partition)
        const held = partition.get(recordKey(record))
        // Merged with another device's later edit, it has that one's writeId but still this op.
        const isLastSave = held?.writeId === record.writeId || (op && op.number === held?.op)
        if (!isLastSave) continue
        if (!verdict.record) rejections.add({ record, reason: verdict.reason ?? 'rejected' })
        // A merge would keep the fast clock's stamps. A server that lost data is sent ours first.
        else if (!op || !meta.value.resend.includes(partition.name)) partition.put(verdict.record)
      }
      await applier.flush([...corrected], [...corrected])
      await meta.write({})
      const numbers = ops.map(({ number }) => number)
      numbers.filter(op => !meta.isApplied(op)).forEach(op => applier.delivered.add(op))
      await outbox
        .remove(numbers.filter(op => meta.isApplied(op)))
        .finally(() => state.setState({ waiting: outbox.distinctCounts() }))
    })
  }

  /** Stores a pulled page. The cursor goes last, so that a kill repeats the page. */
  receive(
    records: readonly AnyRecord[],
    cursor: string,
    page: PageFacts = { more: false },
  ): Promise<void> {
    const { applier } = this
    const { meta, partitions } = this.parts
    return applier.serially(async () => {
      await applier.store(await this.queueUnstorable(records), true)
      const repaired = page.more ? [] : (meta.value.repair?.partitions ?? [])
      if (repaired.length > 0) await applier.flush(await partitions.open(repaired))
      // Damage was found meanwhile, and the download starts again.
      if (page.since && page.since !== meta.value.cursor) return
      const isComplete = !page.more
      if (cursor === meta.value.cursor && isComplete === meta.value.isComplete) return
      await meta.write(({ download, repair }) => ({
        cursor,
        isComplete,
        download: downloadAfter(download, records.length, page),
        repair: repair && isComplete ? { ...repair, partitions: [] } : repair,
      }))
    })
  }

  /** For a server that has lost data: all that is held goes up again, and is then pulled afresh. */
  startOver(): Promise<void> {
    const { meta, partitions } = this.parts
    this.applier.delivered.clear()
    return this.applier.serially(() =>
      meta.write({ cursor: null, seen: null, resend: partitions.names() }),
    )
  }

  /** For an account that has just been made: there is nothing to wait for. */
  expectNothing(): Promise<void> {
    return this.applier.serially(() => this.parts.meta.write({ isComplete: true }))
  }

  /** Pulled records whose partition cannot be read wait as an op, so that they stop no download. */
  private async queueUnstorable(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
    const names = new Set(records.map(partitionOf))
    for (const { name } of await this.parts.partitions.openReadable([...names])) names.delete(name)
    for (const name of names) await this.commit(records.filter(it => partitionOf(it) === name))
    return records.filter(record => !names.has(partitionOf(record)))
  }
}
