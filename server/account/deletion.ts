import { createHash } from 'node:crypto'
import { setImmediate as letRequestsIn } from 'node:timers/promises'
import type { Database } from '../database/tables'

// No valid email starts like this, so nobody can sign in to a closed account or reset its password.
const CLOSED = 'closed:'

/** The tables that grow with history, each with an indexed column to go by and its rows in a step. */
const BULKY_TABLES = [
  { table: 'pictures', by: 'photo_id', rows: 20 },
  { table: 'records', by: 'stamp', rows: 500 },
  { table: 'versions', by: 'key', rows: 500 },
  { table: 'heads', by: 'head', rows: 500 },
] as const

export const isClosed = ({ email }: { email: string }): boolean => email.startsWith(CLOSED)

export const hashOfId = (userId: string): string =>
  createHash('sha256').update(userId).digest('hex')

export async function noteDeletion(db: Database, idHash: string): Promise<void> {
  await db
    .insertInto('deleted_accounts')
    .values({ id_hash: idHash })
    .onConflict(conflict => conflict.doNothing())
    .execute()
}

export async function wasDeleted(db: Database, userId: string): Promise<boolean> {
  const noted = db
    .selectFrom('deleted_accounts')
    .selectAll()
    .where('id_hash', '=', hashOfId(userId))
  return !!(await noted.executeTakeFirst())
}

/** At once, the account and its public pages are out of reach, and its email and purchases free. */
export function closeAccount(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async db => {
    await db
      .updateTable('users')
      .set({ email: CLOSED + userId })
      .where('id', '=', userId)
      .execute()
    await noteDeletion(db, hashOfId(userId))
    for (const table of ['tokens', 'batch_tokens', 'purchases'] as const) {
      await db.deleteFrom(table).where('user_id', '=', userId).execute()
    }
  })
}

export async function isOpenAccount(db: Database, userId: string): Promise<boolean> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst()
  return !!user && !isClosed(user)
}

/** In steps, because on SQLite one long statement would hold up every other user. */
async function erase(db: Database, userId: string): Promise<void> {
  for (const { table, by, rows } of BULKY_TABLES) {
    const some = db
      .selectFrom(table)
      .select(by)
      .where('user_id', '=', userId)
      .orderBy(by)
      .limit(rows)
    const step = db.deleteFrom(table).where('user_id', '=', userId).where(by, 'in', some)
    while ((await step.executeTakeFirstOrThrow()).numDeletedRows) await letRequestsIn()
  }
  // Every other table of the user's is an `ownedTable`, and goes with this row.
  await db.deleteFrom('users').where('id', '=', userId).execute()
}

export async function eraseClosedAccounts(db: Database): Promise<void> {
  const closed = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'like', `${CLOSED}%`)
    .execute()
  for (const { id } of closed) await erase(db, id)
}
