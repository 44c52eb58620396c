import { recordKey, type AnyRecord } from '@/domain/records/record'
import type { Database } from '../database/tables'
import { recordIn } from './records'

/** Stores versions that no pull gives out. */
export async function keepVersions(
  db: Database,
  userId: string,
  versions: readonly AnyRecord[],
): Promise<void> {
  if (versions.length === 0) return
  const rows = versions.map(record => ({
    user_id: userId,
    key: recordKey(record),
    write_id: record.writeId,
    body: JSON.stringify(record),
  }))
  await db
    .insertInto('versions')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute()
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
  db: Database,
  userId: string,
  keys: readonly string[],
): Promise<AnyRecord[]> {
  if (keys.length === 0) return []
  const rows = await db
    .deleteFrom('versions')
    .where('user_id', '=', userId)
    .where('key', 'in', keys)
    .returning('body')
    .execute()
  return rows.map(recordIn)
}
