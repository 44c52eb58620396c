import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { readConfig, type Environment } from '../config'
import { backUpPostgres, restorePostgres } from '../database/postgresBackup'
import { backUpSqlite, restoreSqlite } from '../database/sqliteBackup'
import { requireLastingDatabase, requireStoredData } from './storedData'

export function backUp(environment: Environment, file: string): string {
  const config = readConfig(environment)
  requireStoredData(config)
  const target = path.resolve(file)
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`)
  // A backup that was cut short never has the name of a whole one.
  const partial = `${target}.partial`
  writeFileSync(partial, '', { mode: 0o600 })
  try {
    if (config.DATABASE_URL) backUpPostgres(config.DATABASE_URL, partial)
    else backUpSqlite(config.DATA_DIR, partial)
    renameSync(partial, target)
  } finally {
    rmSync(partial, { force: true })
  }
  return `Backed up to ${target}`
}

export function restore(environment: Environment, file: string): string {
  const config = readConfig(environment)
  requireLastingDatabase(config)
  const source = path.resolve(file)
  if (!existsSync(source)) throw new Error(`${source} does not exist.`)
  const done = `Restored from ${source}`
  if (config.DATABASE_URL) {
    restorePostgres(config.DATABASE_URL, source)
    return done
  }
  const replaced = restoreSqlite(config.DATA_DIR, source)
  return replaced ? `${done}\nThe database it replaced is kept as ${replaced}` : done
}
