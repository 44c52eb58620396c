import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs'
import path from 'node:path'
import Sqlite from 'better-sqlite3'
import { Kysely } from 'kysely'
import { carryOver, readAccounts, type Restored } from '../account/carryOver'
import { requireKnownFormat } from './migrate'
import { sqliteDialect, sqliteFile } from './sqlite'
import type { Database, Tables } from './tables'

const FILE_PARTS = ['', '-wal', '-shm']

/** One consistent, flushed file, whatever is being written meanwhile. */
function copyDatabase(source: Sqlite.Database, target: string): void {
  source.pragma('synchronous = FULL')
  // Or the copy's pages would keep stray bytes of rows, which outlive a deleted account.
  source.pragma('secure_delete = ON')
  source.prepare('VACUUM INTO ?').run(target)
}

export function backUpSqlite(folder: string, target: string): void {
  const database = new Sqlite(sqliteFile(folder), { fileMustExist: true })
  try {
    copyDatabase(database, target)
  } finally {
    database.close()
  }
}

function formatsOf(backup: Sqlite.Database): string[] | null {
  try {
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') return null
    return backup.prepare<[], string>('select name from kysely_migration').pluck().all()
  } catch {
    return null
  }
}

/** An open server holds a shared lock. A damaged file fails otherwise, and may be replaced. */
function isInUse(file: string): boolean {
  const database = new Sqlite(file, { timeout: 0 })
  try {
    database.pragma('locking_mode = EXCLUSIVE')
    database.exec('BEGIN EXCLUSIVE; COMMIT')
    return false
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')
  } finally {
    database.close()
  }
}

async function inFile<T>(file: string, work: (db: Database) => Promise<T>): Promise<T> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file) })
  return work(db).finally(() => db.destroy())
}

/** The backup is made ready beside the database, and only then takes its place. */
export async function restoreSqlite(folder: string, source: string): Promise<Restored> {
  const file = sqliteFile(folder)
  const incoming = `${file}.incoming`
  const backup = new Sqlite(source, { readonly: true })
  try {
    const formats = formatsOf(backup)
    if (!formats) throw new Error(`${source} is damaged, or is not a backup of this server.`)
    requireKnownFormat(formats)
    if (existsSync(file) && isInUse(file)) throw new Error('Stop the server before restoring.')
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 })
    for (const part of FILE_PARTS) rmSync(incoming + part, { force: true })
    copyDatabase(backup, incoming)
    chmodSync(incoming, 0o600)
  } finally {
    backup.close()
  }
  const accounts = existsSync(file) ? await inFile(file, readAccounts).catch(() => null) : null
  const carriedOver = await inFile(incoming, db => carryOver(db, [accounts]))
  const replaced = `${file}.replaced-${new Date().toISOString().replaceAll(':', '')}`
  // The old log must go with the old file, or SQLite would replay it into the new one.
  const parts = FILE_PARTS.filter(part => existsSync(file + part))
  for (const part of parts) renameSync(file + part, replaced + part)
  renameSync(incoming, file)
  return { keptAs: parts.includes('') ? replaced : null, carriedOver }
}
