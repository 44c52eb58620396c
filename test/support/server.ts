import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Client } from 'pg'
import { startServer } from '../../server/app'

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
  const settings = { PORT: '0', DATA_DIR: folder }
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
