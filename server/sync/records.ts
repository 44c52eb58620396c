import { recordKey, type AnyRecord, type RecordOf } from '@/domain/records/record'
import type { RecordType } from '@/domain/records/registry'
import type { Database } from '../database/tables'

export const recordIn = ({ body }: { body: string }): AnyRecord => JSON.parse(body) as AnyRecord

/** By `<type>/<id>`, deleted records included. */
export async function findRecords(
  db: Database,
  userId: string,
  keys: readonly string[],
): Promise<Map<string, AnyRecord>> {
  if (keys.length === 0) return new Map()
  const rows = await db
    .selectFrom('records')
    .select(['key', 'body'])
    .where('user_id', '=', userId)
    .where('key', 'in', keys)
    .execute()
  return new Map(rows.map(row => [row.key, recordIn(row)]))
}

export async function findRecord<T extends RecordType>(
  db: Database,
  userId: string,
  type: T,
  id: string,
): Promise<RecordOf<T> | undefined> {
  const key = recordKey({ type, id })
  return (await findRecords(db, userId, [key])).get(key) as RecordOf<T> | undefined
}
