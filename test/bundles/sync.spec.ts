import { phone as system } from '@test/support/nativeReminders'
import { anApiaryWithHives, aSettings } from '@test/support/records'
import { aJuneTreatment } from '@test/support/treatments'
import { download } from '@test/support/photos'
import { expect, test } from './fixtures'
import { onServer, saveQuickLog } from './steps'

const { apiary, hives, records } = anApiaryWithHives(1)
const [hive] = hives
const LOGGED = [{ data: { queenStatus: 'seen', temperament: 4, strength: 3 } }]

test('a Quick Log saved with no signal outlives a restart, and then syncs', async ({
  phone,
  keeper,
}) => {
  const account = await keeper(records)
  phone.signal = false
  await saveQuickLog(phone, hive)
  phone.launch('/sync-status')
  await phone.see(/^1 record/)
  expect(await account.pull('inspection')).toEqual([])

  phone.signal = true
  phone.app.emit('netInfo.networkStatusDidChange', { isConnected: true })
  await onServer(account, 'inspection').toMatchObject(LOGGED)
})

test('a save is sent as the phone is put away, with no timer running', async ({
  phone,
  keeper,
}) => {
  const account = await keeper(records)
  phone.signal = false
  await saveQuickLog(phone, hive)
  phone.signal = true
  phone.setAppState('background')
  await onServer(account, 'inspection').toMatchObject(LOGGED)
})

test('on a locked phone the background task sends records and photos, and refills reminders', async ({
  phone,
  keeper,
  server,
}) => {
  const account = await keeper(records)
  phone.signal = false
  await saveQuickLog(phone, hive, { photo: true })
  phone.kill()

  const nextYear = new Date().getFullYear() + 1
  await account.push([
    aSettings({ locale: 'de' }),
    aJuneTreatment(hive, nextYear, {}, { updatedAt: new Date().toISOString() }),
  ])
  system.notificationAccess = 'granted'
  Object.assign(phone, { signal: true, locked: true })
  await phone.runBackgroundTasks()
  phone.kill()

  expect(await account.pull('inspection')).toMatchObject(LOGGED)
  const [photo] = await account.pull('photo')
  expect((await download(server.url, account, photo.id)).status).toBe(200)
  expect([...system.pending.values()].map(({ content }) => content.title).join()).toContain(
    'Wartezeit',
  )
})

test('the first release’s token becomes readable on a locked phone', async ({ phone, keeper }) => {
  const account = await keeper(records)
  Object.assign(phone, {
    signal: false,
    keychain: new Map([['session-token', { value: account.token }]]),
  })
  phone.launch()
  await phone.see(apiary.data.name)
  await saveQuickLog(phone, hive)
  phone.kill()

  Object.assign(phone, { signal: true, locked: true })
  await phone.runBackgroundTasks()
  expect(await account.pull('inspection')).toMatchObject(LOGGED)
})

test('unsent work outlives a wiped AsyncStorage, and the rest downloads again', async ({
  phone,
  keeper,
}) => {
  const copies = () => [...phone.files.keys()].filter(uri => /unsent\/.*_op_/.test(uri))
  const account = await keeper(records)
  phone.signal = false
  await saveQuickLog(phone, hive)
  await expect.poll(copies).toHaveLength(1)

  phone.kill()
  phone.storage.clear()
  phone.signal = true
  phone.launch()
  await phone.see(apiary.data.name)
  await onServer(account, 'inspection').toMatchObject(LOGGED)
  await expect.poll(copies).toEqual([])
})
