import fs from 'node:fs'
import { sql } from 'kysely'
import { createAccount } from '@test/support/account'
import { errorReply } from '@test/support/caller'
import { anApiary } from '@test/support/records'
import { onPostgres, startTestServer } from '@test/support/server'

let server, account, output
beforeEach(async () => {
  output = jest.spyOn(process.stdout, 'write').mockReturnValue(true)
  server = await startTestServer({ LOG_LEVEL: 'error' })
  account = await createAccount(server.url, [anApiary()])
})
afterEach(async () => {
  await server.stop()
  jest.restoreAllMocks()
})

const run = statement => sql.raw(statement).execute(server.db)
const health = () => account.call('GET', '/health')
const passSeconds = seconds => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + seconds * 1000)

// PostgreSQL has no page limit, so triggers raise the error that it gives for a full disk.
const disk = onPostgres
  ? {
      fill: `create function no_row() returns trigger language plpgsql
          as 'begin raise disk_full; end';
        create function no_table() returns event_trigger language plpgsql
          as 'begin raise disk_full; end';
        create trigger no_row before insert on records execute function no_row();
        create event trigger no_table on ddl_command_start when tag in ('CREATE TABLE')
          execute function no_table()`,
      free: 'drop function no_row, no_table cascade',
    }
  : { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' }

test('a full disk is named in the reply and the log, and fails /health until there is room', async () => {
  const records = [anApiary({ extra: 'x'.repeat(30_000) })]
  expect(await health()).toEqual({ status: 200, body: { status: 'ok' } })
  await run(disk.fill)
  expect(await account.call('POST', '/sync', { records })).toEqual(errorReply(507, 'disk_full'))
  expect(output.mock.calls.join()).toMatch(/"code":"(SQLITE_FULL|53100)".*the disk is full/)
  expect(await account.pull('apiary')).toHaveLength(1)
  expect(await health()).toEqual(errorReply(503, 'disk_full'))
  passSeconds(2)
  expect(await health()).toEqual(errorReply(503, 'disk_full'))

  await run(disk.free)
  passSeconds(2)
  expect((await health()).status).toBe(200)
  await account.push(records)
})

if (!onPostgres) {
  test('/health fails on a full disk before any write has', async () => {
    jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 10, bsize: 4096 })
    expect(await health()).toEqual(errorReply(503, 'disk_full'))
  })
}

test('/health fails when the database does not answer', async () => {
  await server.db.destroy()
  expect(await health()).toEqual(errorReply(503, 'server_error'))
})
