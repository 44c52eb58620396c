import { recordKey, type AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import type { PushResult } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import { logged } from '../diagnostics/errorLog'
import type { Logbook } from '../logbook/logbook'
import { toWire, type StoredRecord } from '../logbook/logbookState'
import type { Op } from '../logbook/outbox'
import type { Replica } from '../logbook/replica'
import { paced, paceOf } from './pace'
import { WaitingDeletions } from './waitingDeletions'

const PARTITIONS_PER_STEP = 20
// Our server's verdicts on what a push holds: sending the same again would never help.
const REJECTED_CONTENT = [400, 413, 422]

const writeKey = (record: AnyRecord): string => `${recordKey(record)} ${record.writeId}`

const isStorageFull = (error: unknown): boolean =>
  error instanceof ApiFailure && error.code === 'storage_full'

/** Stored before anything that rests on it, so that a server restored later is always noticed. */
export async function noteHead(replica: Replica, head: string): Promise<void> {
  if (head !== replica.checkpoint.seen) await replica.saveCheckpoint({ seen: head })
}

/** Sends one logbook's records, in pushes as large as the signal allows. */
export class Pusher {
  /** The answers so far to an op that takes several pushes, so that a lost signal repeats one. */
  private readonly answers = new Map<string, PushResult>()
  /** Set while the account is at its storage limit, when only deletions are sent. */
  private deletions: WaitingDeletions | null = null

  constructor(private readonly logbook: Logbook) {}

  /** For a server that has lost data. */
  startOver(): Promise<void> {
    this.answers.clear()
    return this.logbook.sync.startOver()
  }

  async sendAll(api: SyncApi): Promise<void> {
    if (!this.deletions) {
      try {
        return await this.sendInOrder(api)
      } catch (error) {
        if (!isStorageFull(error)) throw error
        this.deletions = new WaitingDeletions(this.logbook.sync)
      }
    }
    await this.deletions.sendNew(async ({ tombstones, ops }) => {
      await this.pushUnanswered(api, tombstones)
      const answered = ops.filter(op => op.records.every(it => this.answers.has(writeKey(it))))
      const records = answered.flatMap(op => op.records)
      if (answered.length > 0) await this.send(api, records, answered)
    })
  }

  /** For when the account has room. Says whether anything was held back. */
  resume(): boolean {
    const wasHeldBack = this.deletions !== null
    this.deletions = null
    return wasHeldBack
  }

  /** Each step is noted, so a lost signal repeats little. An unreadable partition waits for next time. */
  private async sendInOrder(api: SyncApi): Promise<void> {
    const { sync } = this.logbook
    await this.sendOutbox(api)
    const ahead = [...sync.checkpoint.resend]
    while (ahead.length > 0) {
      const step = ahead.splice(0, PARTITIONS_PER_STEP)
      let held = await this.read(step)
      // Saves made meanwhile go first, so that the server gets a record's writes in their order.
      while (await this.sendOutbox(api)) held = await this.read(step)
      await this.send(api, held.flatMap(partition => partition ?? []).map(toWire), [])
      const sent = new Set(step.filter((_, index) => held[index]))
      await sync.saveCheckpoint({ resend: sync.checkpoint.resend.filter(it => !sent.has(it)) })
    }
  }

  private read(names: readonly string[]): Promise<(StoredRecord[] | null)[]> {
    return Promise.all(
      names.map(name => this.logbook.read([name]).catch(logged('reading records to resend', null))),
    )
  }

  /** Says whether there was anything to send. */
  private async sendOutbox(api: SyncApi): Promise<boolean> {
    const { sync } = this.logbook
    for (let after = 0; ;) {
      const ops = await sync.nextChunk(after, paceOf(sync, 'pushSize'))
      const last = ops.at(-1)
      if (!last) return after > 0
      const records = ops.flatMap(op => op.records)
      await this.send(api, records, ops)
      after = last.number
    }
  }

  private async pushUnanswered(api: SyncApi, records: AnyRecord[]): Promise<void> {
    const { sync } = this.logbook
    const ahead = records.filter(record => !this.answers.has(writeKey(record)))
    while (ahead.length > 0) {
      const [chunk = []] = toChunks(ahead.slice(0, paceOf(sync, 'pushSize')))
      await this.push(api, ahead.splice(0, chunk.length))
    }
  }

  private async send(api: SyncApi, records: AnyRecord[], ops: Op[]): Promise<void> {
    const { sync } = this.logbook
    await this.pushUnanswered(api, records)
    const sent = new Map<AnyRecord, PushResult>()
    for (const record of records) {
      const answer = this.answers.get(writeKey(record))
      if (!answer) throw new Error('The reply left out a record')
      sent.set(record, answer)
    }
    this.answers.clear()
    await sync.acknowledge(sent, ops)
  }

  /** A push rejected as a whole is halved until the records at fault stand alone. */
  private async push(api: SyncApi, records: AnyRecord[]): Promise<void> {
    const { sync } = this.logbook
    let results: PushResult[]
    try {
      const seen = sync.checkpoint.seen ?? undefined
      const reply = await paced(sync, 'pushSize', records.length, () => api.push({ records, seen }))
      await noteHead(sync, reply.head)
      results = reply.results
    } catch (error) {
      const isRejected = error instanceof ApiFailure && REJECTED_CONTENT.includes(error.status ?? 0)
      // A deletion that brings a large edit with it waits, and must not hold up the others.
      const mustWait = this.deletions !== null && isStorageFull(error)
      if (!isRejected && !mustWait) throw error
      if (records.length > 1) {
        const half = Math.ceil(records.length / 2)
        await this.push(api, records.slice(0, half))
        return this.push(api, records.slice(half))
      }
      if (!isRejected) return
      results = records.map(({ writeId }) => ({ writeId, status: 'rejected', reason: error.code }))
    }
    records.forEach((record, index) => {
      const result = results[index]
      if (result?.writeId === record.writeId) this.answers.set(writeKey(record), result)
    })
  }
}
