import { randomBytes } from 'node:crypto'
import { statfsSync } from 'node:fs'
import { sql } from 'kysely'
import pLimit from 'p-limit'
import type { Config } from './config'
import type { Routes } from './context'
import type { Database } from './database/tables'
import { DISK_FULL, HttpError, isDiskFull } from './errors'

// Enough for the largest push.
const ROOM_BYTES = 8_000_000
const TRIAL_PAUSE_MS = 1000

/** Only SQLite's disk can be seen from here. */
function isDiskNearlyFull({ DATABASE_URL, DATA_DIR }: Config): boolean {
  if (DATABASE_URL) return false
  const { bavail, bsize } = statfsSync(DATA_DIR)
  return bavail * bsize < ROOM_BYTES
}

function writeOnTrial(database: Database): Promise<void> {
  return database.transaction().execute(async db => {
    await sql`create table trial_write (bytes bytea)`.execute(db)
    await sql`insert into trial_write values (${randomBytes(ROOM_BYTES)})`.execute(db)
    await sql`drop table trial_write`.execute(db)
  })
}

/** Call it on the root scope, where it hears of every route's failures. */
export const addHealthRoute: Routes = async (app, { db, config }) => {
  /** When a write last found no room, unless one has found room since. */
  let fullAt: number | null = null
  app.addHook('onError', async (_request, _reply, error) => {
    if (isDiskFull(error)) fullAt = Date.now()
  })

  const serially = pLimit(1)
  async function isStillFull(): Promise<boolean> {
    if (fullAt !== null && Date.now() - fullAt > TRIAL_PAUSE_MS) {
      fullAt = await writeOnTrial(db).then(() => null, Date.now)
    }
    return fullAt !== null
  }

  app.get('/health', async ({ log }) => {
    await sql`select 1`.execute(db).catch((err: unknown) => {
      log.error({ err }, 'the database does not answer')
      throw new HttpError(503, 'server_error', 'The database does not answer.')
    })
    if (isDiskNearlyFull(config) || (await serially(isStillFull))) {
      throw new HttpError(503, DISK_FULL.code, DISK_FULL.message)
    }
    return { status: 'ok' }
  })
}
