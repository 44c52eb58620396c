import { mergeRecords } from '@/domain/records/merge'
import { hiveIdOf, isCoreType, recordKey, type AnyRecord } from '@/domain/records/record'
import type { Database } from '../database/tables'
import { signedOut } from '../errors'
import { bytesOf } from '../storage/sizes'
import { issueHead, stampAt, stampOfHead } from './heads'
import { findRecords } from './records'
import { keepVersions } from './versions'

/** One user's records, inside a transaction that holds that user's lock. */
export interface UserTransaction {
  userId: string
  /** The transaction. Use no other connection while the transaction is open. */
  db: Database
  /** Whatever stores or removes something of the user's counts it here, for the storage limit. */
  addedBytes: number
  /**
   * Merges each with the stored version, keeps those that gave way, and gives what changed.
   * `found` spares a query, where the caller has just read the stored versions of them all.
   */
  write(records: readonly AnyRecord[], found?: ReadonlyMap<string, AnyRecord>): Promise<AnyRecord[]>
}

/** Settings and apiaries, then hives, then each hive's history in one run, then the rest. */
function downloadOrderOf(record: AnyRecord): string {
  const key = recordKey(record)
  if (isCoreType(record.type)) return `${record.type === 'hive' ? 1 : 0}/${key}`
  const hiveId = hiveIdOf(record)
  return hiveId ? `2/${hiveId}/${key}` : `3/${key}`
}

function settle(
  records: readonly AnyRecord[],
  stored: ReadonlyMap<string, AnyRecord>,
): { winners: AnyRecord[]; losers: AnyRecord[] } {
  const winners = new Map<string, AnyRecord>()
  const losers: AnyRecord[] = []
  for (const record of records) {
    const key = recordKey(record)
    const current = winners.get(key) ?? stored.get(key)
    const merged = current ? mergeRecords(current, record) : record
    if (merged === current && record.writeId === current.writeId) continue
    if (merged !== record) losers.push(record)
    if (merged === current) continue
    winners.set(key, merged)
    if (current) losers.push(current)
  }
  return { winners: [...winners.values()], losers }
}

async function storeWinners(
  db: Database,
  userId: string,
  winners: AnyRecord[],
  firstStamp: number,
): Promise<void> {
  const rows = winners.map((record, index) => ({
    user_id: userId,
    key: recordKey(record),
    place: downloadOrderOf(record),
    stamp: firstStamp + index,
    body: JSON.stringify(record),
  }))
  await db
    .insertInto('records')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['user_id', 'key']).doUpdateSet(({ ref }) => ({
        stamp: ref('excluded.stamp'),
        body: ref('excluded.body'),
      })),
    )
    .execute()
}

/** The only way to write records. The lock makes stamps visible in the order they were given. */
export function withUserTransaction<T>(
  database: Database,
  userId: string,
  work: (transaction: UserTransaction) => Promise<T>,
): Promise<{ result: T; head: string }> {
  return database.transaction().execute(async db => {
    const user = await db
      .updateTable('users')
      .set(({ ref }) => ({ head: ref('head') }))
      .where('id', '=', userId)
      .returning(['head', 'stored_bytes'])
      .executeTakeFirst()
    if (!user) throw signedOut()

    let stamp = stampOfHead(user.head)
    let changed = false
    const write: UserTransaction['write'] = async (records, found) => {
      const stored = found ?? (await findRecords(db, userId, records.map(recordKey)))
      const { winners, losers } = settle(records, stored)
      await keepVersions(transaction, losers)
      if (winners.length === 0) return winners
      const firstStamp = Math.max(stamp + 1, stampAt(Date.now()))
      stamp = firstStamp + winners.length - 1
      changed = true
      for (const winner of winners) {
        const before = stored.get(recordKey(winner))
        transaction.addedBytes += bytesOf(winner) - (before ? bytesOf(before) : 0)
      }
      await storeWinners(db, userId, winners, firstStamp)
      return winners
    }

    const transaction: UserTransaction = { userId, db, addedBytes: 0, write }
    const result = await work(transaction)
    if (!changed && transaction.addedBytes === 0) return { result, head: user.head }
    const head = changed ? await issueHead(db, userId, stamp) : user.head
    const stored_bytes = user.stored_bytes + transaction.addedBytes
    await db.updateTable('users').set({ head, stored_bytes }).where('id', '=', userId).execute()
    return { result, head }
  })
}
