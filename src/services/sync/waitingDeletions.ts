import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { Op } from '../logbook/outbox'
import type { Replica } from '../logbook/replica'

interface Found {
  tombstones: AnyRecord[]
  /** Those that hold nothing but tombstones. */
  ops: Op[]
}

/** Finds the deletions in an outbox that is held up, reading each op once. */
export class WaitingDeletions {
  private readThrough = 0
  private readonly waitingWrites = new Set<string>()

  constructor(private readonly replica: Replica) {}

  /** Leaves out a deletion that was undone, and that of a record which the server never got. */
  async sendNew(send: (found: Found) => Promise<void>): Promise<void> {
    const tombstones = new Map<string, AnyRecord>()
    const ops: Op[] = []
    let after = this.readThrough
    for (let chunk; (chunk = await this.replica.nextChunk(after)).length > 0;) {
      for (const record of chunk.flatMap(op => op.records)) {
        const isOnServer = !this.waitingWrites.has(record.stamps?.base.writeId ?? '')
        if (record.deletedAt && isOnServer) tombstones.set(recordKey(record), record)
        else tombstones.delete(recordKey(record))
        this.waitingWrites.add(record.writeId)
      }
      ops.push(...chunk.filter(op => op.records.every(({ deletedAt }) => deletedAt)))
      after = chunk.at(-1)?.number ?? after
    }
    await send({ tombstones: [...tombstones.values()], ops })
    this.readThrough = after
  }
}
