import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { PullReply, PushResult } from '@/domain/sync/wire'
import { downloadAfter } from './download'
import type { Filing, Parts } from './filing'
import { toWire } from './logbookState'
import type { Bookmark } from './meta'
import type { Op } from './outbox'
import { hiveOfShelf, shelfOf } from './shelfNames'

/** The logbook's side of a sync: what waits to be sent, and what the server answers. */
export class SyncDesk {
  constructor(
    private readonly parts: Parts,
    private readonly filing: Filing,
    private readonly commit: (records: readonly AnyRecord[]) => Promise<number>,
  ) {}

  get bookmark(): Bookmark {
    return this.filing.meta
  }

  moveBookmark(change: Partial<Bookmark>): Promise<void> {
    return this.filing.inTurn(() => this.filing.writeMeta(change))
  }

  async nextBatch(after: number): Promise<Op[]> {
    const { outbox, state } = this.parts
    const ops = await outbox.nextBatch(after, async number => {
      if (this.filing.delivered.has(number)) return null
      return outbox.read(number).catch(() => this.recall(number).catch(() => null))
    })
    // Reading them may have shown that some are versions of one record.
    if (ops.length > 1) state.setState({ waiting: outbox.distinctCounts() })
    return ops
  }

  /** Takes the server's answer to a push of `sent`, and drops the `ops` that it came from. */
  acknowledge(sent: AnyRecord[], results: PushResult[], ops: Op[]): Promise<void> {
    const { filing } = this
    const { shelves, rejections, outbox, state } = this.parts
    const verdicts = new Map(results.map(result => [result.writeId, result]))
    return filing.inTurn(async () => {
      const { unfiled } = filing.meta
      for (const record of sent) {
        const verdict = verdicts.get(record.writeId)
        if (!verdict) throw new Error('The reply left out a record')
        if (verdict.status === 'ok') {
          rejections.settle([record], true)
          continue
        }
        const [shelf] = await shelves.open([shelfOf(record)]).catch(error => {
          // Its op is unfiled, so it stays, and the refusal is noted when it is sent again.
          if (ops.some(op => unfiled.includes(op.number) && op.records.includes(record))) return []
          throw error
        })
        if (shelf?.get(recordKey(record))?.writeId === record.writeId) {
          rejections.add({ record, reason: verdict.reason ?? 'rejected' })
        }
      }
      await filing.flush([])
      await filing.writeMeta({})
      const numbers = ops.map(({ number }) => number)
      numbers.filter(number => unfiled.includes(number)).forEach(it => filing.delivered.add(it))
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
    const { filing } = this
    return filing.inTurn(async () => {
      await filing.shelve(await this.setAsideUnshelvable(records), true)
      const download = downloadAfter(filing.meta.download, records.length, page)
      const moved = cursor !== filing.meta.cursor || download !== filing.meta.download
      if (!moved) return
      await filing.writeMeta({ cursor, download })
      this.parts.state.setState({ hasPulled: true, download })
    })
  }

  /** For a server that has lost data: all that is held goes up again, and is then pulled afresh. */
  startOver(): Promise<void> {
    this.filing.delivered.clear()
    return this.filing.inTurn(() =>
      this.filing.writeMeta({ cursor: null, seen: null, resend: this.parts.shelves.names() }),
    )
  }

  /** Makes an unreadable op again from the shelves that it was filed on. */
  private recall(number: number): Promise<Op | null> {
    const { shelves, state } = this.parts
    return this.filing.inTurn(async () => {
      if (this.filing.meta.unfiled.includes(number)) return null
      const { summaries, hiveOps } = state.getState()
      const writtenSince = shelves.names().filter(name => {
        const hiveId = hiveOfShelf(name)
        return !hiveId || !summaries.has(hiveId) || (hiveOps.get(hiveId) ?? 0) >= number
      })
      const held = (await shelves.open(writtenSince)).flatMap(shelf => shelf.values())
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
}
