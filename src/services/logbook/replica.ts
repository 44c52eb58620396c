import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { PullReply, PushResult } from '@/domain/sync/wire'
import { downloadAfter } from './download'
import type { OpApplier, Parts } from './opApplier'
import { toWire } from './logbookState'
import type { Checkpoint } from './meta'
import type { Op } from './outbox'
import { hiveOfPartition, partitionOf } from './partitionNames'

/** The logbook's side of a sync: what waits to be sent, and what the server answers. */
export class Replica {
  constructor(
    private readonly parts: Parts,
    private readonly applier: OpApplier,
    private readonly commit: (records: readonly AnyRecord[]) => Promise<number>,
  ) {}

  get checkpoint(): Checkpoint {
    return this.applier.meta
  }

  saveCheckpoint(change: Partial<Checkpoint>): Promise<void> {
    return this.applier.serially(() => this.applier.writeMeta(change))
  }

  async nextChunk(after: number): Promise<Op[]> {
    const { outbox, state } = this.parts
    const ops = await outbox.nextChunk(after, async number => {
      if (this.applier.delivered.has(number)) return null
      return outbox.read(number).catch(() => this.rebuildOp(number).catch(() => null))
    })
    // Reading them may have shown that some are versions of one record.
    if (ops.length > 1) state.setState({ waiting: outbox.distinctCounts() })
    return ops
  }

  /** Takes the server's answer to a push of `sent`, and drops the `ops` that it came from. */
  acknowledge(sent: AnyRecord[], results: PushResult[], ops: Op[]): Promise<void> {
    const { applier } = this
    const { partitions, rejections, outbox, state } = this.parts
    const verdicts = new Map(results.map(result => [result.writeId, result]))
    return applier.serially(async () => {
      const { unfiled } = applier.meta
      for (const record of sent) {
        const verdict = verdicts.get(record.writeId)
        if (!verdict) throw new Error('The reply left out a record')
        if (verdict.status === 'ok') {
          rejections.settle([record], true)
          continue
        }
        const [partition] = await partitions.open([partitionOf(record)]).catch(error => {
          // Its op is unfiled, so it stays, and the rejection is noted when it is sent again.
          if (ops.some(op => unfiled.includes(op.number) && op.records.includes(record))) return []
          throw error
        })
        const held = partition?.get(recordKey(record))
        // Merged with another device's later edit, it has that one's writeId but still this op.
        const lastSave = ops.find(({ number }) => number === held?.op)
        if (held?.writeId === record.writeId || lastSave?.records.includes(record)) {
          rejections.add({ record, reason: verdict.reason ?? 'rejected' })
        }
      }
      await applier.flush([])
      await applier.writeMeta({})
      const numbers = ops.map(({ number }) => number)
      numbers.filter(number => unfiled.includes(number)).forEach(it => applier.delivered.add(it))
      await outbox.remove(numbers.filter(number => !unfiled.includes(number)))
      state.setState({ waiting: outbox.distinctCounts() })
    })
  }

  /** Stores a pulled page. The cursor goes last, so that a kill repeats the page. */
  receive(
    records: readonly AnyRecord[],
    cursor: string,
    page: Pick<PullReply, 'more' | 'total'> = { more: false },
  ): Promise<void> {
    const { applier } = this
    return applier.serially(async () => {
      await applier.store(await this.setAsideUnstorable(records), true)
      const download = downloadAfter(applier.meta.download, records.length, page)
      const moved = cursor !== applier.meta.cursor || download !== applier.meta.download
      if (!moved) return
      await applier.writeMeta({ cursor, download })
      this.parts.state.setState({ hasPulled: true, download })
    })
  }

  /** For a server that has lost data: all that is held goes up again, and is then pulled afresh. */
  startOver(): Promise<void> {
    this.applier.delivered.clear()
    return this.applier.serially(() =>
      this.applier.writeMeta({ cursor: null, seen: null, resend: this.parts.partitions.names() }),
    )
  }

  /** Makes an unreadable op again from the partitions that it was filed on. */
  private rebuildOp(number: number): Promise<Op | null> {
    const { partitions, state } = this.parts
    return this.applier.serially(async () => {
      if (this.applier.meta.unfiled.includes(number)) return null
      const { summaries, hiveOps } = state.getState()
      const writtenSince = partitions.names().filter(name => {
        const hiveId = hiveOfPartition(name)
        return !hiveId || !summaries.has(hiveId) || (hiveOps.get(hiveId) ?? 0) >= number
      })
      const held = (await partitions.open(writtenSince)).flatMap(partition => partition.values())
      return { number, records: held.filter(({ op }) => op === number).map(toWire) }
    })
  }

  /** Pulled records whose partition cannot be read wait as an op, so that they stop no download. */
  private async setAsideUnstorable(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
    const names = new Set(records.map(partitionOf))
    for (const { name } of await this.parts.partitions.openReadable([...names])) names.delete(name)
    for (const name of names) await this.commit(records.filter(it => partitionOf(it) === name))
    return records.filter(record => !names.has(partitionOf(record)))
  }
}
