import { execFileSync } from 'node:child_process'
import { copyFileSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { createAccount, PASSWORD } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import { anApiary } from '@test/support/records'
import { createTestStore, onPostgres, storedBytes } from '@test/support/server'
import { startServer } from '../app'
import { issueResetCode } from '../auth/resetCodes'
import { sqliteFile } from '../database/sqlite'
import { backUp, restore } from './backup'

const NEW_PASSWORD = 'fresh foundation'

let store, server
beforeEach(async () => (store = await createTestStore()))
afterEach(async () => {
  await server.app.close()
  await store.remove()
})

const start = async () => (server = await startServer(store.settings))
const stranger = () => callerOf(server.url)
const signIn = ({ email }, password) => stranger().post('/auth/sign-in', { email, password })
const changePassword = ({ token }) =>
  callerOf(server.url, token).post('/account/password', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  })

async function workingPasswords(account) {
  const working = []
  for (const password of [PASSWORD, NEW_PASSWORD]) {
    if ((await signIn(account, password)).status === 200) working.push(password)
  }
  return working
}

function makeBackup(name) {
  const file = path.join(store.settings.DATA_DIR, name)
  backUp(store.settings, file)
  return file
}

async function restoreFrom(file) {
  await server?.app.close()
  const output = await restore(store.settings, file)
  await start()
  return output
}

test('a restore brings back no token, reset code, old password or deleted account', async () => {
  await start()
  const [unchanged, changed, deleted] = await Promise.all(
    [1, 2, 3].map(() => createAccount(server.url, [anApiary()])),
  )
  const code = await issueResetCode(server.db, unchanged.userId)
  const file = makeBackup('monday')
  await changePassword(changed)
  await deleted.call('DELETE', '/account', { password: PASSWORD })
  const newer = await createAccount(server.url)

  expect(await restoreFrom(file)).toMatch(/changes carried over: 1\n.*over: 1\n.*again: 1$/)
  // What was carried over once is carried over again.
  await restoreFrom(file)
  for (const { token } of [unchanged, changed, deleted, newer]) {
    expect(await callerOf(server.url, token).call('GET', '/sync')).toEqual(
      errorReply(401, 'signed_out'),
    )
  }
  const reset = { email: unchanged.email, code, newPassword: NEW_PASSWORD }
  expect(await stranger().post('/auth/reset-password', reset)).toEqual(
    errorReply(400, 'wrong_code'),
  )
  expect(await workingPasswords(unchanged)).toEqual([PASSWORD])
  expect(await workingPasswords(changed)).toEqual([NEW_PASSWORD])
  expect(await workingPasswords(deleted)).toEqual([])
  for (const { userId } of [deleted, newer]) {
    expect((await stranger().call('GET', `/accounts/${userId}`)).body).toEqual({
      exists: false,
      wasDeleted: userId === deleted.userId,
    })
  }
})

test('a database that is older than the backup takes nothing away from it', async () => {
  await start()
  const ann = await createAccount(server.url)
  const monday = makeBackup('monday')
  await changePassword(ann)
  const bob = await createAccount(server.url)
  const friday = makeBackup('friday')

  await restoreFrom(monday)
  await restoreFrom(friday)
  await restoreFrom(makeBackup('saturday'))
  expect(await workingPasswords(ann)).toEqual([NEW_PASSWORD])
  expect(await workingPasswords(bob)).toEqual([PASSWORD])
})

describe('a backup made by the first release', () => {
  const stem = `test/fixtures/${onPostgres ? 'postgres' : 'database'}-005`
  const file = `${stem}.${onPostgres ? 'dump' : 'sqlite'}`
  const asItWas = () =>
    onPostgres
      ? execFileSync('pg_restore', ['--no-owner', '-d', store.settings.DATABASE_URL, file])
      : copyFileSync(file, sqliteFile(store.settings.DATA_DIR))

  test.each([
    ['nothing', () => {}, 'passwords are as in the backup'],
    ['a new database', start, 'deletions carried over: 0'],
    ['a database of that release', asItWas, 'deletions carried over: 0'],
  ])('opens whole in place of %s', async (_, prepare, said) => {
    const { email, password, data } = JSON.parse(readFileSync(`${stem}.json`))
    await prepare()
    expect(await restoreFrom(file)).toContain(said)
    const keeper = callerOf(server.url, (await signIn({ email }, password)).body.token)
    const { user, records, olderVersions } = data
    expect((await keeper.call('GET', '/account/data')).body).toMatchObject({
      user,
      records,
      olderVersions,
    })
    expect((await keeper.call('GET', '/photos/missing')).body.ids).toEqual([])
    const { counted, held } = await storedBytes(server.db, user.id)
    expect(counted).toBe(held)
  })
})
