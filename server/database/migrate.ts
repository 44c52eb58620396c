import { Migrator, sql, type Migration } from 'kysely'
import { accountTables } from '../account/tables'
import { authTables } from '../auth/tables'
import { batchTables } from '../batches/tables'
import { photoTables } from '../photos/tables'
import { planTables } from '../plans/tables'
import { storageColumns } from '../storage/tables'
import { futureTimes } from '../sync/futureTimes'
import { accountsAndRecords } from './accountsAndRecords'
import type { Database } from './tables'

/** The database's format version is the last of these that it has run. Never edit a released one. */
const migrations: Record<string, Migration> = {
  '001-accounts-and-records': accountsAndRecords,
  '002-photos': photoTables,
  '003-batches': batchTables,
  '004-plans': planTables,
  '005-password-resets': authTables,
  '006-storage-limit': storageColumns,
  '007-carried-over': accountTables,
  '008-future-times': futureTimes,
}

/** Rejects a database that has run a migration which this version does not know. */
export function requireKnownFormat(executed: readonly string[]): void {
  const unknown = executed.find(name => !Object.hasOwn(migrations, name))
  if (unknown) {
    throw new Error(`The database has a newer format (${unknown}). Update Beekeeping Log.`)
  }
}

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (!error) return
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`
    .execute(db)
    .catch(() => ({ rows: [] }))
  requireKnownFormat(rows.map(({ name }) => name))
  throw error
}
