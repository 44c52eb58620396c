import type { Migration } from 'kysely'

export interface AccountTables {
  /** A hash of each deleted account's id, so that no backup brings the account back. */
  deleted_accounts: { id_hash: string }
}

/** What a restore carries over. */
export const accountTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('deleted_accounts')
      .addColumn('id_hash', 'text', column => column.primaryKey())
      .execute()
    await db.schema
      .alterTable('users')
      .addColumn('password_changed_at', 'text', column => column.notNull().defaultTo(''))
      .execute()
  },
}
