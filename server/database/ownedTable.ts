import type { CreateTableBuilder, Kysely } from 'kysely'

/** Starts a table whose rows belong to a user, and go when the account does. */
export function ownedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('user_id', 'text', column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
}
