import { migrate } from '../database/migrate'
import type { Database, Tables } from '../database/tables'
import { closeAccount, hashOfId, isClosed, noteDeletion } from './deletion'

type User = Tables['users']

/** What a database that is being replaced knows of its accounts. */
export interface Accounts {
  /** Format 5 has no time of change. */
  users: (Pick<User, 'id' | 'email' | 'password_hash'> & Partial<User>)[]
  deletedIdHashes: string[]
}

export interface CarriedOver {
  passwords: number
  deletions: number
  /** Accounts that were made after the backup. */
  missing: number
}

/** Changes nothing, whatever the format. Null if the database is empty or cannot be read. */
export async function readAccounts(db: Database): Promise<Accounts | null> {
  try {
    const users = await db.selectFrom('users').selectAll().execute()
    const notesDeletions = await db
      .withTables<{ kysely_migration: { name: string } }>()
      .selectFrom('kysely_migration')
      .select('name')
      .where('name', 'like', '007-%')
      .executeTakeFirst()
    const noted = notesDeletions
      ? await db.selectFrom('deleted_accounts').selectAll().execute()
      : []
    const closed = users.filter(isClosed).map(({ id }) => hashOfId(id))
    return {
      users: users.filter(user => !isClosed(user)),
      deletedIdHashes: [...noted.map(({ id_hash }) => id_hash), ...closed],
    }
  } catch {
    return null
  }
}

/**
 * Brings a restored database to the current format, ends every token and reset code in it, and
 * repeats what the replaced databases know to have happened since. A replaced database may be
 * empty or older than the backup, so an account that it merely lacks is never taken for deleted.
 */
export async function carryOver(
  db: Database,
  replaced: readonly (Accounts | null)[],
): Promise<CarriedOver | null> {
  await migrate(db)
  await db.deleteFrom('tokens').execute()
  await db.deleteFrom('reset_codes').execute()
  const readable = replaced.filter(accounts => accounts !== null)
  if (readable.length === 0) return null

  const restored = await db.selectFrom('users').select(['id', 'email']).execute()
  const deleted = new Set(readable.flatMap(({ deletedIdHashes }) => deletedIdHashes))
  await db.transaction().execute(async transaction => {
    for (const idHash of deleted) await noteDeletion(transaction, idHash)
  })
  const returned = restored.filter(user => !isClosed(user) && deleted.has(hashOfId(user.id)))
  for (const { id } of returned) await closeAccount(db, id)

  const known = readable
    .flatMap(({ users }) => users)
    .filter(({ id }) => !deleted.has(hashOfId(id)))
  const changed = new Set<string>()
  for (const { id, password_hash, password_changed_at = '' } of known) {
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set({ password_hash, password_changed_at })
      .where('id', '=', id)
      .where('password_hash', '!=', password_hash)
      .where('password_changed_at', '<=', password_changed_at)
      .executeTakeFirstOrThrow()
    if (numUpdatedRows) changed.add(id)
  }
  const missing = new Set(known.map(({ id }) => id))
  for (const { id } of restored) missing.delete(id)
  return { passwords: changed.size, deletions: returned.length, missing: missing.size }
}

export interface Restored {
  /** Where the database that was replaced is kept, if there was one. */
  keptAs: string | null
  carriedOver: CarriedOver | null
}
