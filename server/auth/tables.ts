import type { Migration } from 'kysely'
import { ownedTable } from '../database/ownedTable'

interface ResetCodeRow {
  user_id: string
  hash: string
  expires_at: string
}

/** How often something was tried on an account since its window began. */
interface AttemptRow {
  user_id: string
  kind: string
  tries: number
  expires_at: string
}

export interface AuthTables {
  reset_codes: ResetCodeRow
  attempts: AttemptRow
}

export const authTables: Migration = {
  async up(db) {
    await ownedTable(db, 'reset_codes')
      .addColumn('hash', 'text', column => column.notNull())
      .addColumn('expires_at', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('reset_codes_key', ['user_id'])
      .execute()
    await ownedTable(db, 'attempts')
      .addColumn('kind', 'text', column => column.notNull())
      .addColumn('tries', 'integer', column => column.notNull())
      .addColumn('expires_at', 'text', column => column.notNull())
      .addPrimaryKeyConstraint('attempts_key', ['user_id', 'kind'])
      .execute()
    await db.schema.createIndex('tokens_by_user').on('tokens').column('user_id').execute()
  },
}
