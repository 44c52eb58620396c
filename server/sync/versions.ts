import { sql } from 'kysely'
import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { Database } from '../database/tables'
import { rowBytes, totalBytes } from '../storage/sizes'
import { stampAt } from './heads'
import { recordIn } from './records'
import type { UserTransaction } from './userTransaction'

// Some 500 edits of a real record, and more than the app sends in one push, which may be repeated.
const BYTES_PER_RECORD = 500_000

async function dropOldest(transaction: UserTransaction, keys: readonly string[]): Promise<void> {
  const { db, userId } = transaction
  const { rows } = await sql<{ bytes: number }>`
    delete from versions where user_id = ${userId} and (key, write_id) in (
      select key, write_id from (
        select key, write_id,
          -- Where kept_at is unknown, the time of writing decides: a body starts with it.
          sum(${rowBytes}) over (
            partition by key order by kept_at desc, substr(body, 1, 300) desc, write_id
          ) as with_newer
        from versions where user_id = ${userId} and key in (${sql.join(keys)})
      ) as kept where with_newer > ${BYTES_PER_RECORD}
    ) returning ${rowBytes} as bytes`.execute(db)
  transaction.addedBytes -= totalBytes(rows)
}

/** Stores versions that no pull gives out. Those that gave way longest ago make room for them. */
export async function keepVersions(
  transaction: UserTransaction,
  versions: readonly AnyRecord[],
): Promise<void> {
  if (versions.length === 0) return
  const now = stampAt(Date.now())
  const rows = versions.map((record, index) => ({
    user_id: transaction.userId,
    key: recordKey(record),
    write_id: record.writeId,
    body: JSON.stringify(record),
    kept_at: now + index,
  }))
  const added = await transaction.db
    .insertInto('versions')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning(['key', rowBytes.as('bytes')])
    .execute()
  transaction.addedBytes += totalBytes(added)
  if (added.length > 0) await dropOldest(transaction, [...new Set(added.map(({ key }) => key))])
}

export async function findVersions(
  db: Database,
  userId: string,
  keys: readonly string[],
): Promise<AnyRecord[]> {
  if (keys.length === 0) return []
  const mine = db.selectFrom('versions').select('body').where('user_id', '=', userId)
  return (await mine.where('key', 'in', keys).execute()).map(recordIn)
}

/** Removes the kept versions of these records, and gives them. */
export async function takeVersions(
  transaction: UserTransaction,
  keys: readonly string[],
): Promise<AnyRecord[]> {
  if (keys.length === 0) return []
  const rows = await transaction.db
    .deleteFrom('versions')
    .where('user_id', '=', transaction.userId)
    .where('key', 'in', keys)
    .returning(['body', rowBytes.as('bytes')])
    .execute()
  transaction.addedBytes -= totalBytes(rows)
  return rows.map(recordIn)
}
