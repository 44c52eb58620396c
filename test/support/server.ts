import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { sql } from 'kysely'
import { Client } from 'pg'
import { startServer } from '../../server/app'
import { photoFileBytes, rowBytes } from '../../server/storage/sizes'

const CLUSTER = process.env.TEST_DATABASE_URL

export const onPostgres = !!CLUSTER

async function inCluster(statement) {
  const client = new Client(CLUSTER)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** Settings for a data folder of its own and, with `TEST_DATABASE_URL`, a database of its own. */
export async function createTestStore() {
  const folder = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-'))
  const settings = { PORT: '0', DATA_DIR: folder, LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' }
  const name = `test_${randomUUID().replaceAll('-', '')}`
  if (CLUSTER) {
    await inCluster(`create database ${name}`)
    settings.DATABASE_URL = Object.assign(new URL(CLUSTER), { pathname: name }).href
  }
  async function remove() {
    if (CLUSTER) await inCluster(`drop database ${name} with (force)`)
    rmSync(folder, { recursive: true })
  }
  return { settings, remove }
}

/** The real server, in this process, on a free port and a store of its own. */
export async function startTestServer(environment = {}) {
  const store = await createTestStore()
  const server = await startServer({ ...store.settings, ...environment }).catch(async error => {
    await store.remove()
    throw error
  })
  async function stop() {
    await server.app.close()
    await store.remove()
  }
  return { ...server, stop }
}

/** What counts against an account's limit: as the server has counted it, and as its rows add up. */
export async function storedBytes(db, userId) {
  const sumOf = (table, bytes) =>
    sql`(select coalesce(sum(${bytes}), 0) from ${sql.table(table)} where user_id = ${userId})`
  const parts = [
    sumOf('records', rowBytes),
    sumOf('versions', rowBytes),
    sumOf('pictures', photoFileBytes),
  ]
  const { rows } = await sql`select stored_bytes as counted, ${sql.join(parts, sql` + `)} as held
    from users where id = ${userId}`.execute(db)
  return rows[0]
}
