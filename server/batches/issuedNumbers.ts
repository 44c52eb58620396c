import { randomUUID } from 'node:crypto'
import type { BatchNumber } from '@/domain/records/harvests'
import { stampAfter, type AnyRecord } from '@/domain/records/record'
import type { UserTransaction } from '../sync/userTransaction'
import { findRecord } from '../sync/records'
import type { NumberRow } from './tables'

const YEAR_2100 = Date.UTC(2100, 0)

/**
 * The first number given to a batch must win, where sync lets the last write win. So these stamps
 * run backwards, through the 1970s: a number that a phone brings back after a restore then
 * outranks any given since.
 */
function firstWinsStamp(issuedAt: string): string {
  return new Date(Math.floor((YEAR_2100 - Date.parse(issuedAt)) / 10)).toISOString()
}

/** One user's batch numbers, under that user's lock. */
export class IssuedNumbers {
  constructor(private readonly transaction: UserTransaction) {}

  find(batchId: string): Promise<NumberRow | undefined> {
    return this.where('batch_id', batchId).then(([row]) => row)
  }

  /** Earliest issued first. */
  where(column: 'batch_id' | 'number', value: string): Promise<NumberRow[]> {
    return this.transaction.db
      .selectFrom('batch_numbers')
      .selectAll()
      .where('user_id', '=', this.transaction.userId)
      .where(column, '=', value)
      .orderBy('issued_at')
      .execute()
  }

  async nextNumber(year: string): Promise<string> {
    const counter = await this.transaction.db
      .selectFrom('batch_counters')
      .select('highest')
      .where('user_id', '=', this.transaction.userId)
      .where('year', '=', year)
      .executeTakeFirst()
    return `${year}-${String((counter?.highest ?? 0) + 1).padStart(3, '0')}`
  }

  /** Gives the batch this number and token, and sends them to the user's devices. */
  async enter(entry: Omit<NumberRow, 'user_id'>, formerNumber?: string): Promise<void> {
    const { db, userId: user_id } = this.transaction
    const { batch_id, number, token, issued_at } = entry
    const highest = Number(number.slice(5))
    await db
      .insertInto('batch_numbers')
      .values({ ...entry, user_id })
      .onConflict(conflict =>
        conflict.columns(['user_id', 'batch_id']).doUpdateSet({ number, token, issued_at }),
      )
      .execute()
    await db
      .insertInto('batch_counters')
      .values({ user_id, year: number.slice(0, 4), highest })
      .onConflict(conflict =>
        conflict
          .columns(['user_id', 'year'])
          .doUpdateSet({ highest })
          .where('batch_counters.highest', '<', highest),
      )
      .execute()
    await db
      .insertInto('batch_tokens')
      .values({ user_id, token, batch_id })
      .onConflict(conflict => conflict.doNothing())
      .execute()
    const data = { number, publicToken: token, issuedAt: issued_at }
    await this.publish(batch_id, formerNumber ? { ...data, formerNumber } : data, issued_at)
  }

  private async publish(id: string, data: BatchNumber, issuedAt: string): Promise<void> {
    const { db, userId } = this.transaction
    const current: AnyRecord | undefined = await findRecord(db, userId, 'batchNumber', id)
    const agrees = Object.entries(data).every(([name, value]) => current?.data[name] === value)
    if (agrees && !current?.deletedAt) return
    const updatedAt = current ? stampAfter(current, 0) : firstWinsStamp(issuedAt)
    await this.transaction.write([
      { type: 'batchNumber', id, updatedAt, writeId: randomUUID(), deletedAt: null, data },
    ])
  }
}
