import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { CarriedOver } from '../account/carryOver'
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

function describeCarriedOver(carried: CarriedOver | null): string {
  if (!carried) {
    return 'No earlier database could be read, so accounts and passwords are as in the backup.'
  }
  return [
    `Password changes carried over: ${carried.passwords}`,
    `Account deletions carried over: ${carried.deletions}`,
    `Accounts that the backup lacks, whose keepers must sign up again: ${carried.missing}`,
  ].join('\n')
}

export async function restore(environment: Environment, file: string): Promise<string> {
  const config = readConfig(environment)
  requireLastingDatabase(config)
  const source = path.resolve(file)
  if (!existsSync(source)) throw new Error(`${source} does not exist.`)
  const { keptAs, carriedOver } = await (config.DATABASE_URL
    ? restorePostgres(config.DATABASE_URL, source)
    : restoreSqlite(config.DATA_DIR, source))
  return [
    `Restored from ${source}`,
    ...(keptAs ? [`The database it replaced is kept as ${keptAs}`] : []),
    'Every device must sign in again, and then sends what the backup lacks.',
    describeCarriedOver(carriedOver),
  ].join('\n')
}
