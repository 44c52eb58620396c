import { mkdirSync } from 'node:fs'
import { Kysely, type Dialect } from 'kysely'
import { IN_MEMORY, type Config } from '../config'
import { migrate } from './migrate'
import { postgresDialect } from './postgres'
import { sqliteDialect, sqliteFile } from './sqlite'
import type { Database, Tables } from './tables'

function dialectOf({ DATA_DIR, DATABASE_URL }: Config): Dialect {
  if (DATABASE_URL === IN_MEMORY) return sqliteDialect(IN_MEMORY)
  if (DATABASE_URL) return postgresDialect(DATABASE_URL)
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 })
  return sqliteDialect(sqliteFile(DATA_DIR))
}

/** Opens the database that the settings name, and brings it to the current format. */
export async function openDatabase(config: Config): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: dialectOf(config) })
  try {
    await migrate(db)
  } catch (error) {
    await db.destroy()
    throw error
  }
  return db
}
