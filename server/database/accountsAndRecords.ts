import type { Migration } from 'kysely'
import { ownedTable } from './ownedTable'

export const accountsAndRecords: Migration = {
  async up(db) {
    await db.schema
      .createTable('users')
      .addColumn('id', 'text', column => column.primaryKey())
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('password_hash', 'text', column => column.notNull())
      .addColumn('head', 'text', column => column.notNull())
      .addColumn('created_at', 'text', column => column.notNull())
      .execute()
    await ownedTable(db, 'tokens')
      .addColumn('hash', 'text', column => column.primaryKey())
      .addColumn('created_at', 'text', column => column.notNull())
      .execute()
    await ownedTable(db, 'records')
      .addColumn('key', 'text', column => column.notNull())
      .addColumn('place', 'text', column => column.notNull())
      .addColumn('stamp', 'bigint', column => column.notNull())
      .addColumn('body', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('records_key', ['user_id', 'key'])
      .execute()
    for (const column of ['place', 'stamp']) {
      await db.schema
        .createIndex(`records_by_${column}`)
        .on('records')
        .columns(['user_id', column])
        .execute()
    }
    await ownedTable(db, 'versions')
      .addColumn('key', 'text', column => column.notNull())
      .addColumn('write_id', 'text', column => column.notNull())
      .addColumn('body', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('versions_key', ['user_id', 'key', 'write_id'])
      .execute()
    await ownedTable(db, 'heads')
      .addColumn('head', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('heads_key', ['user_id', 'head'])
      .execute()
  },
}
