import { setTimeout as delay } from 'node:timers/promises'
import { sql } from 'kysely'
import { createAccount, PASSWORD } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import { aBatch } from '@test/support/honey'
import { anInspection, anApiaryWithHives } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { issueResetCode } from '../auth/resetCodes'
import { closeAccount } from './deletion'

const newPassword = 'fresh foundation'

let server
beforeAll(async () => (server = await startTestServer()))
afterAll(() => server.stop())

const signIn = (email, password) => callerOf(server.url).post('/auth/sign-in', { email, password })
const edited = of => ({
  ...of,
  updatedAt: new Date(Date.now() + 1).toISOString(),
  writeId: `edit-${of.writeId}`,
})
const writes = records => records.map(({ writeId }) => writeId).sort()

test('changing the password needs the old one, and signs the other devices out', async () => {
  const phone = await createAccount(server.url)
  const tablet = callerOf(server.url, (await signIn(phone.email, PASSWORD)).body.token)
  const change = currentPassword =>
    phone.call('POST', '/account/password', { currentPassword, newPassword })

  expect(await change('a guess')).toEqual(errorReply(403, 'wrong_password'))
  expect((await tablet.call('GET', '/sync')).status).toBe(200)
  expect((await change(PASSWORD)).status).toBe(204)
  expect((await phone.call('GET', '/sync')).status).toBe(200)
  expect((await tablet.call('GET', '/sync')).status).toBe(401)
  expect((await signIn(phone.email, PASSWORD)).status).toBe(401)
  expect((await signIn(phone.email, newPassword)).status).toBe(200)

  for (let n = 0; n < 10; n++) await change('a guess')
  expect(await change(newPassword)).toEqual(errorReply(429, 'rate_limited'))
})

test('the download holds every record and every older version, and no secret', async () => {
  const { hives, records: core } = anApiaryWithHives(1)
  const history = Array.from({ length: 1100 }, () => anInspection(hives[0]))
  const edits = history.map(edited)
  const ann = await createAccount(server.url, [...core, ...history, ...edits])
  const { body } = await ann.call('GET', '/account/data')
  expect(body).toMatchObject({
    formatVersion: 1,
    user: { id: ann.userId, email: ann.email, plan: 'free' },
  })
  expect(writes(body.records)).toEqual(writes([...core, ...edits]))
  expect(writes(body.olderVersions)).toEqual(writes(history))
  expect(JSON.stringify(body)).not.toContain('argon2')
})

test('deleting leaves no row of the user in any table, and all of everyone else’s', async () => {
  const { apiary, records } = anApiaryWithHives(2)
  const [ann, bob] = await Promise.all(
    [1, 2].map(() => createAccount(server.url, [...records, edited(apiary)])),
  )
  await issueResetCode(server.db, ann.userId)
  await signIn(ann.email, 'a guess')
  async function tablesNaming({ userId }) {
    const found = []
    for (const { name } of await server.db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db)
      if (JSON.stringify(rows).includes(userId)) found.push(name)
    }
    return found
  }
  expect(await tablesNaming(ann)).toEqual(
    expect.arrayContaining([
      'attempts',
      'heads',
      'records',
      'reset_codes',
      'tokens',
      'users',
      'versions',
    ]),
  )

  expect(await callerOf(server.url).call('DELETE', '/account')).toEqual(
    errorReply(401, 'signed_out'),
  )
  const exists = async ({ userId }) =>
    (await callerOf(server.url).call('GET', `/accounts/${userId}`)).body.exists
  expect(await ann.call('DELETE', '/account')).toEqual(errorReply(400, 'invalid_request'))
  expect(await ann.call('DELETE', '/account', { password: 'a guess' })).toEqual(
    errorReply(403, 'wrong_password'),
  )
  expect(await exists(ann)).toBe(true)
  expect((await ann.call('DELETE', '/account', { password: PASSWORD })).status).toBe(204)
  expect([await exists(ann), await exists(bob)]).toEqual([false, true])
  while ((await tablesNaming(ann)).includes('users')) await delay(10)
  expect(await tablesNaming(ann)).toEqual([])
  expect((await ann.call('GET', '/sync')).status).toBe(401)
  expect(await bob.pull('hive')).toHaveLength(2)

  const again = await callerOf(server.url).post('/auth/sign-up', {
    email: ann.email,
    password: PASSWORD,
  })
  expect(await callerOf(server.url, again.body.token).download()).toEqual([])
})

test('an account is closed at once, and erased even if the server stopped in between', async () => {
  const { hives, records } = anApiaryWithHives(1)
  const history = Array.from({ length: 1100 }, () => anInspection(hives[0]))
  const ann = await createAccount(server.url, [...records, ...history, aBatch()])
  const [{ data: batch }] = await ann.pull('batchNumber')
  const rowsLeft = () =>
    server.db.selectFrom('records').select('key').where('user_id', '=', ann.userId).execute()

  await closeAccount(server.db, ann.userId)
  expect((await ann.call('GET', '/sync')).status).toBe(401)
  expect((await signIn(ann.email, PASSWORD)).status).toBe(401)
  expect((await fetch(`${server.url}/honey/${batch.publicToken}`)).status).toBe(404)
  const signUp = { email: ann.email, password: PASSWORD }
  expect((await callerOf(server.url).post('/auth/sign-up', signUp)).status).toBe(200)
  expect(await rowsLeft()).toHaveLength(1105)

  const { DATA_DIR, DATABASE_URL } = server.config
  await (await startTestServer({ DATA_DIR, DATABASE_URL })).stop()
  expect(await rowsLeft()).toEqual([])
  expect((await signIn(ann.email, PASSWORD)).status).toBe(200)
})
