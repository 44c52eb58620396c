import { mkdirSync } from 'node:fs'
import path from 'node:path'
import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import type { Config } from '../config'
import { migrate } from './migrate'
import type { Database, Tables } from './tables'

export async function openDatabase({ DATA_DIR }: Config): Promise<Database> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 })
  const sqlite = new Sqlite(path.join(DATA_DIR, 'beekeeping-log.sqlite'))
  sqlite.pragma('journal_mode = WAL')
  // In WAL mode a commit is not flushed to disk without this.
  sqlite.pragma('synchronous = FULL')
  sqlite.pragma('foreign_keys = ON')
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) })
  await migrate(db)
  return db
}
