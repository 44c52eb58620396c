import { existsSync } from 'node:fs'
import { IN_MEMORY, type Config } from '../config'
import { sqliteFile } from '../database/sqlite'

export function requireLastingDatabase({ DATABASE_URL }: Config): void {
  if (DATABASE_URL === IN_MEMORY) throw new Error('An in-memory database keeps nothing.')
}

/** Run from the wrong folder, a command would otherwise make an empty database and work on that. */
export function requireStoredData(config: Config): void {
  requireLastingDatabase(config)
  if (!config.DATABASE_URL && !existsSync(sqliteFile(config.DATA_DIR))) {
    throw new Error(`${config.DATA_DIR} holds no database. Set DATA_DIR as for the server.`)
  }
}
