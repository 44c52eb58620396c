import { Migrator, type Migration } from 'kysely'
import { batchTables } from '../batches/tables'
import { photoTables } from '../photos/tables'
import { planTables } from '../plans/tables'
import { accountsAndRecords } from './accountsAndRecords'
import type { Database } from './tables'

/** The database's format version is the last of these that it has run. Never edit a released one. */
const migrations: Record<string, Migration> = {
  '001-accounts-and-records': accountsAndRecords,
  '002-photos': photoTables,
  '003-batches': batchTables,
  '004-plans': planTables,
}

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
