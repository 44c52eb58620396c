import type { Migration } from 'kysely'
import { ownedTable } from '../database/ownedTable'

/** A batch's number. The `batchNumber` record is only a copy, which phones can write. */
export interface NumberRow {
  user_id: string
  batch_id: string
  number: string
  token: string
  issued_at: string
}

export interface BatchTables {
  batch_numbers: NumberRow
  /** The highest number ever seen in a year. It never falls. */
  batch_counters: { user_id: string; year: string; highest: number }
  /** Every token that may be on a jar. After a restore, a batch can have several. */
  batch_tokens: { user_id: string; token: string; batch_id: string }
  /** Live harvests by batch. `key` is the record's. */
  batch_harvests: { user_id: string; key: string; batch_id: string }
}

const COLUMNS = {
  batch_numbers: ['batch_id', 'number', 'token', 'issued_at'],
  batch_counters: ['year'],
  batch_tokens: ['token', 'batch_id'],
  batch_harvests: ['key', 'batch_id'],
}

export const batchTables: Migration = {
  async up(db) {
    const table = (name: keyof typeof COLUMNS, key: string[]): ReturnType<typeof ownedTable> =>
      COLUMNS[name]
        .reduce(
          (builder, column) => builder.addColumn(column, 'text', added => added.notNull()),
          ownedTable(db, name),
        )
        .addPrimaryKeyConstraint(`${name}_key`, key)
    const index = (name: keyof typeof COLUMNS, column: string): Promise<void> =>
      db.schema.createIndex(`${name}_by_${column}`).on(name).columns(['user_id', column]).execute()

    await table('batch_numbers', ['user_id', 'batch_id']).execute()
    await index('batch_numbers', 'number')
    await table('batch_counters', ['user_id', 'year'])
      .addColumn('highest', 'integer', column => column.notNull())
      .execute()
    await table('batch_tokens', ['token']).execute()
    await index('batch_tokens', 'batch_id')
    await table('batch_harvests', ['user_id', 'key']).execute()
    await index('batch_harvests', 'batch_id')
  },
}
