import { existsSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { sql } from 'kysely'
import { createAccount, PASSWORD } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import { anApiary } from '@test/support/records'
import { createTestStore, onPostgres } from '@test/support/server'
import { buildCommand } from '@test/support/serverCommand'
import { version } from '../package.json'
import { readConfig } from './config'
import { openDatabase } from './database/open'
import { sqliteFile } from './database/sqlite'

let command, settings
const stores = []
async function newStore() {
  stores.push(await createTestStore())
  return stores.at(-1).settings
}
beforeAll(async () => (command = await buildCommand()))
beforeEach(async () => (settings = await newStore()))
afterEach(async () => {
  await command.stopServers()
  for (const store of stores.splice(0)) await store.remove()
})
afterAll(() => command.remove())

const ids = records => records.map(({ id }) => id).sort()
const failure = text => ({ status: 1, output: expect.stringContaining(text) })
const apiaries = count => Array.from({ length: count }, () => anApiary())

/** Pushes ten records at a time on several connections, until `goOn` is false or the server dies. */
async function keepPushing(clients, goOn) {
  const acknowledged = []
  await Promise.all(
    clients.map(async client => {
      while (goOn(acknowledged.length)) {
        const records = apiaries(10)
        const reply = await client.post('/sync', { records }).catch(() => null)
        if (!reply?.body) return
        expect(reply.status).toBe(200)
        acknowledged.push(...records)
      }
    }),
  )
  return acknowledged
}

test('help, version and mistakes start nothing', async () => {
  const help = await command.run(settings, '--help')
  expect(help).toEqual({
    status: 0,
    output: expect.stringMatching(/backup FILE[^]*reset-code EMAIL/),
  })
  expect(await command.run(settings, '--version')).toEqual({ status: 0, output: `${version}\n` })
  expect(await command.run(settings, 'bakup')).toEqual(failure('no command "bakup"'))
  expect(await command.run(settings, 'backup')).toEqual(failure('Usage'))
  expect(await command.run({ ...settings, PORT: 'eighty' })).toEqual(failure('PORT'))
  expect(await command.run({ DATA_DIR: settings.DATA_DIR }, 'backup', 'copy')).toEqual(
    failure('holds no database'),
  )
  expect(existsSync(sqliteFile(settings.DATA_DIR))).toBe(false)
})

test('the operator’s code resets a password while the server runs', async () => {
  const { url, stop } = await command.serve(settings)
  const { email } = await createAccount(url)
  expect(await command.run(settings, 'reset-code', 'nobody@example.org')).toEqual(
    failure('No account'),
  )
  const { output } = await command.run(settings, 'reset-code', ` ${email.toUpperCase()} `)
  const [, code] = /: (\d{5} \d{5})$/m.exec(output)
  expect(
    (
      await callerOf(url).post('/auth/reset-password', {
        email,
        code,
        newPassword: 'fresh foundation',
      })
    ).status,
  ).toBe(200)
  expect((await stop()).status).toBe(0)
})

test('with sign-up closed, only those who have an account get in', async () => {
  const open = await command.serve(settings)
  const { email, password } = await createAccount(open.url)
  await open.stop()
  const stranger = callerOf((await command.serve({ ...settings, SIGN_UP: 'Closed' })).url)
  expect(await stranger.post('/auth/sign-up', { email: 'new@example.org', password })).toEqual(
    errorReply(403, 'sign_up_closed'),
  )
  expect((await stranger.post('/auth/sign-in', { email, password })).status).toBe(200)
})

test('the stand-in has weather, and keeps nothing', async () => {
  const first = await command.serve(settings, 'stand-in')
  const { token, call } = await createAccount(first.url)
  expect((await call('GET', '/weather?lat=51.5&lon=-1.2')).status).toBe(200)
  expect((await first.stop()).output).toContain('Data is kept in memory')
  const { url } = await command.serve(settings, 'stand-in')
  expect((await callerOf(url, token).call('GET', '/sync')).status).toBe(401)
})

test('killing the server in mid-push loses no acknowledged record, and stores no half push', async () => {
  let server = await command.serve(settings)
  const { token } = await createAccount(server.url)
  const acknowledged = []
  for (const killAt of [50, 120, 300]) {
    const { url, stop } = server
    const clients = Array(6).fill(callerOf(url, token))
    acknowledged.push(
      ...(await keepPushing(clients, count => {
        if (count >= killAt) void stop('SIGKILL')
        return true
      })),
    )
    server = await command.serve(settings)
  }
  const stored = new Set(ids(await callerOf(server.url, token).download()))
  expect(acknowledged.length).toBeGreaterThanOrEqual(470)
  expect(acknowledged.filter(({ id }) => !stored.has(id))).toEqual([])
  expect(stored.size % 10).toBe(0)
})

test('a backup made under load restores, and phones that are ahead of it get 409', async () => {
  const first = await command.serve(settings)
  const before = apiaries(50)
  const { token, email } = await createAccount(first.url, before)
  const client = callerOf(first.url, token)
  const file = path.join(settings.DATA_DIR, 'nightly backup')
  let backedUp = null
  await Promise.all([
    command.run(settings, 'backup', file).then(result => (backedUp = result)),
    keepPushing([client], () => !backedUp),
  ])
  expect(backedUp).toEqual({ status: 0, output: `Backed up to ${file}\n` })
  expect(statSync(file).mode & 0o077).toBe(0)
  expect(await command.run(settings, 'backup', file)).toEqual(failure('already exists'))
  const later = anApiary()
  const { head } = (await client.post('/sync', { records: [later] })).body

  expect(await command.run(settings, 'restore', file)).toEqual(failure('Stop the server'))
  await first.stop('SIGKILL')
  const target = onPostgres ? await newStore() : settings
  writeFileSync(`${file}.txt`, 'Not a backup at all.')
  expect((await command.run(target, 'restore', `${file}.txt`)).status).toBe(1)
  expect(await command.run(target, 'restore', file)).toEqual({
    status: 0,
    output: expect.stringContaining('Restored'),
  })

  const { url } = await command.serve(target)
  const signedIn = await callerOf(url).post('/auth/sign-in', { email, password: PASSWORD })
  const restored = callerOf(url, signedIn.body.token)
  const stored = ids(await restored.download())
  expect(stored).toEqual(expect.arrayContaining(ids(before)))
  expect(stored).not.toContain(later.id)
  expect(await restored.call('GET', `/sync?seen=${head}`)).toEqual(errorReply(409, 'unknown_head'))
})

test('logs hold no token, password or coordinate, even of a request that fails', async () => {
  const server = await command.serve({ ...settings, LOG_LEVEL: 'info' })
  const place = { lat: 51.98765, lon: -1.23456 }
  const account = await createAccount(server.url, [anApiary(place)])
  await account.call('GET', `/weather?lat=${place.lat}&lon=${place.lon}`)
  await account.call('GET', `/nowhere/${account.token}?lat=${place.lat}`)
  await callerOf(server.url).post('/auth/sign-in', `{"password": ${PASSWORD}`)
  // The parser's error quotes the text that it could not read.
  const db = await openDatabase(readConfig(settings))
  await sql`update records set body = 'x51.98765'`.execute(db)
  const { key } = await db.selectFrom('records').select('key').executeTakeFirstOrThrow()
  await db.destroy()
  expect(
    await account.call('POST', '/sync', {
      records: [{ ...anApiary(place), id: key.split('/')[1] }],
    }),
  ).toEqual(errorReply(500, 'server_error'))

  const { output } = await server.stop()
  expect(output).toMatch(/SyntaxError.*"route":"\/sync".*request failed/)
  for (const secret of [account.token, account.email, 'smoke', '51.98765', '-1.23456']) {
    expect(output).not.toContain(secret)
  }
})

// SQLite serves from one process.
if (onPostgres) {
  test('processes that start together migrate once, and a pull among their pushes skips nothing', async () => {
    const servers = await Promise.all([1, 2, 3, 4].map(() => command.serve(settings)))
    const { token } = await createAccount(servers[0].url)
    const clients = servers.map(({ url }) => callerOf(url, token))
    let [{ next }] = await clients[0].pages()
    let sent = null
    const pushing = keepPushing([...clients, ...clients], count => count < 2000).then(
      all => (sent = all),
    )
    const received = []
    for (let turn = 0, last = false; !last; turn++) {
      last = sent !== null
      const pages = await clients[turn % clients.length].pages(next)
      received.push(...pages.flatMap(page => page.records))
      next = pages.at(-1).next
    }
    expect(ids(received)).toEqual(ids(await pushing))
  })

  test('the server outlives its database connections', async () => {
    const account = await createAccount((await command.serve(settings)).url, apiaries(1))
    const db = await openDatabase(readConfig(settings))
    await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db)
    await db.destroy()
    expect(await account.pull('apiary')).toHaveLength(1)
  })
}

test('with no weather provider, start-up says how to set one', async () => {
  const server = await command.serve(settings)
  expect((await server.stop()).output).toContain('set WEATHER_URL')
})
