import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { sql } from 'kysely'
import { callerOf } from '@test/support/caller'
import { anApiary } from '@test/support/records'
import { createTestStore, startTestServer } from '@test/support/server'
import { patchRecord } from '@/domain/records/merge'
import { stampAfter } from '@/domain/records/record'
import { readConfig } from '../config'
import { openDatabase } from './open'
import { sqliteFile } from './sqlite'
import { restoreSqlite } from './sqliteBackup'

const FOLDER = 'test/fixtures'
const fixtures = readdirSync(FOLDER).filter(name => /^database-\d+\.sqlite$/.test(name))

let store, server
beforeEach(async () => (store = await createTestStore()))
afterEach(async () => {
  await server?.stop()
  server = undefined
  await store.remove()
})

const serveFolder = () => startTestServer({ DATA_DIR: store.settings.DATA_DIR, DATABASE_URL: '' })

async function schemaOf(db) {
  const { rows } = await sql`select name, sql from sqlite_schema order by name`.execute(db)
  return rows
}

test.each(fixtures)('%s opens whole', async name => {
  const file = path.join(FOLDER, name)
  const { email, password, data } = JSON.parse(readFileSync(file.replace(/sqlite$/, 'json')))
  copyFileSync(file, sqliteFile(store.settings.DATA_DIR))
  server = await serveFolder()

  // This fails when a released migration is edited, where a new one should have been added.
  const fresh = await openDatabase(readConfig({ DATABASE_URL: ':memory:' }))
  expect(await schemaOf(server.db)).toEqual(await schemaOf(fresh))
  await fresh.destroy()

  const { token } = (await callerOf(server.url).post('/auth/sign-in', { email, password })).body
  const keeper = callerOf(server.url, token)
  const { user, records, olderVersions } = data
  expect((await keeper.call('GET', '/account/data')).body).toMatchObject({
    user,
    records,
    olderVersions,
  })
  expect(await keeper.download()).toEqual(records)

  const first = type => records.find(record => record.type === type)
  const photoFile = await fetch(`${server.url}/photos/${first('photo').id}`, {
    headers: { authorization: `Bearer ${token}` },
  })
  expect(photoFile.headers.get('content-type')).toBe('image/jpeg')
  const { number, publicToken } = first('batchNumber').data
  expect(await (await fetch(`${server.url}/honey/${publicToken}`)).text()).toContain(number)
  expect((await keeper.post('/sync', { records: [anApiary()] })).body.results[0].status).toBe('ok')

  const hive = first('hive')
  const edits = [{ type: 'Dadant' }, { queenYear: 2025 }].map((changes, index) =>
    patchRecord(hive, { changes }, { updatedAt: stampAfter(hive, 0), writeId: `edit-${index}` }),
  )
  await keeper.post('/sync', { records: edits })
  const edited = (await keeper.download()).find(({ id }) => id === hive.id)
  expect(edited.data).toEqual({ ...hive.data, type: 'Dadant', queenYear: 2025 })
})

test('deleting the only account leaves nothing of it in a table or in the file', async () => {
  const file = path.join(FOLDER, fixtures.at(-1))
  const { email, password, data } = JSON.parse(readFileSync(file.replace(/sqlite$/, 'json')))
  const copy = sqliteFile(store.settings.DATA_DIR)
  copyFileSync(file, copy)
  server = await serveFolder()
  const { token } = (await callerOf(server.url).post('/auth/sign-in', { email, password })).body
  expect(readFileSync(copy).includes(data.user.id)).toBe(true)
  await callerOf(server.url, token).call('DELETE', '/account', { password })
  await server.app.close()
  expect(readFileSync(copy).includes(data.user.id)).toBe(false)
})

test('a database from a newer version is rejected', async () => {
  const config = readConfig(store.settings)
  const db = await openDatabase(config)
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    db,
  )
  await db.destroy()
  await expect(openDatabase(config)).rejects.toThrow('newer format (999-future)')
})

test('a backup replaces a damaged database, which is kept aside', async () => {
  const folder = store.settings.DATA_DIR
  writeFileSync(sqliteFile(folder), 'What is left after a disk failure.'.repeat(100))
  const { keptAs, carriedOver } = await restoreSqlite(folder, path.join(FOLDER, fixtures.at(-1)))
  expect([existsSync(keptAs), carriedOver]).toEqual([true, null])
  server = await serveFolder()
  expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(1)
})
