import { createAccount, PASSWORD } from '@test/support/account'
import { aPhoto, comb, upload } from '@test/support/photos'
import { anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  choose,
  field,
  heading,
  returnToApp,
  row,
  screenshot,
  shown,
  signIn,
} from './support/app'
import { storedPhotoFiles, storedValues } from './support/deviceStore'
import { downloadFrom } from './support/documents'
import { expect, test } from './support/fixtures'
import { answerWithPhoto } from './support/photo'

const isSync = url => url.pathname === '/sync'
const block = (page, requests) => page.context().route(requests, route => route.abort())
const sheet = page => page.getByRole('dialog')
const leftOf = async (page, { userId }) =>
  Object.entries(await storedValues(page)).filter(entry => entry.join().includes(userId))

test('a photo that cannot be uploaded is waiting, wherever the app says what is synced', async ({
  page,
  keeper,
  secondDevice,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await block(page, '**/photos')
  await row(page, 'Orchard').click()
  await button(page, 'Start round').click()
  await answerWithPhoto(page)
  await expect.poll(() => account.pull('photo')).toHaveLength(1)
  await expect(shown(page, 'Waiting to sync:')).toHaveCount(0)
  await expect(shown(page, '1 photo is waiting to sync')).toBeVisible()
  await expect(shown(page, /synced/i)).toHaveCount(0)
  await screenshot(page, 'photo-waiting-round')
  await button(page, 'Finish').click()
  await expect(row(page, 'Hive 1')).toContainText('Local')

  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await expect(sheet(page)).toContainText('1 photo has not synced')
  await screenshot(page, 'photo-waiting-sign-out')
  await button(page, 'Cancel').click()
  await button(page, 'Delete account').click()
  await expect(sheet(page)).toContainText('Not synced, and will be lost: 1 photo.')
  await screenshot(page, 'photo-waiting-delete')

  const tablet = await secondDevice(account)
  await tablet.goto('/sync-status')
  await expect(shown(tablet, 'Nothing is waiting to sync')).toBeVisible()
  await page.goto('/sync-status')
  await expect(shown(page, '1 photo is waiting to sync')).toBeVisible()
  await screenshot(page, 'photo-waiting-status')
  await page.context().unroute('**/photos')
  await button(page, 'Sync now').click()
  await expect(shown(page, 'Nothing is waiting to sync')).toBeVisible()
  expect((await account.call('GET', '/photos/missing')).body.ids).toEqual([])
})

test('a new device says that records are to come, and exports nothing until they have', async ({
  page,
  server,
}) => {
  const { records, hives } = anApiaryWithHives(1)
  const history = Array.from({ length: 1100 }, () => anInspection(hives[0]))
  const account = await createAccount(server.url, [...records, ...history])
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  await block(page, isSync)
  await signIn(page, account)
  await expect(shown(page, 'Your records are still to come')).toBeVisible()
  await expect(shown(page, 'No apiaries yet')).toHaveCount(0)
  await screenshot(page, 'still-to-come')

  const laterPages = url => isSync(url) && url.searchParams.has('since')
  await block(page, laterPages)
  await page.context().unroute(isSync)
  await page.reload()
  await expect(shown(page, 'Downloading your records: 1,000 of')).toBeVisible()
  await page.goto('/reports')
  await choose(page, 'Report', 'Inspections')
  await choose(page, 'Format', 'CSV')
  await button(page, 'Export').click()
  await expect(shown(page, 'still downloading, so this would leave some out')).toBeVisible()

  await page.context().unroute(laterPages)
  await returnToApp(page)
  await expect
    .poll(async () => (await storedValues(page))[`${account.userId}/meta`])
    .toContain('"isComplete":true')
  const text = await downloadFrom(page, button(page, 'Export'))
  expect(text.match(/Hive 1/g)).toHaveLength(1100)
})

test('onboarding starts at once after sign-up, with no sync', async ({ page }) => {
  await block(page, isSync)
  await page.goto('/sign-up')
  await field(page, 'Email').fill('new@example.org')
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Create account').click()
  await expect(button(page, 'Continue')).toBeVisible()
})

test('onboarding never takes the place of an open form', async ({ page, server }) => {
  await block(page, isSync)
  await signIn(page, await createAccount(server.url))
  await button(page, 'Add apiary').click()
  await field(page, 'Apiary name').fill('Moor')
  const pulled = page.waitForResponse(/\/photos\/missing/)
  await page.context().unroute(isSync)
  await returnToApp(page)
  await pulled
  await expect(field(page, 'Apiary name')).toHaveValue('Moor')
})

test('a clock that is a year ahead is told, and hides no later queenless inspection', async ({
  page,
  keeper,
  secondDevice,
}) => {
  const { records, hives } = anApiaryWithHives(1)
  await page.clock.setSystemTime(daysAgo(-365))
  const account = await keeper(records)
  await expect(shown(page, 'This device’s clock is wrong')).toBeVisible()
  await screenshot(page, 'wrong-clock')
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 5, 5)
  await button(page, 'Save').click()
  await expect.poll(() => account.pull('inspection')).toHaveLength(1)

  await account.push([anInspection(hives[0], { queenStatus: 'queenless' })])
  const tablet = await secondDevice(account)
  await expect(shown(tablet, 'clock is wrong')).toHaveCount(0)
  await row(tablet, 'Orchard').click()
  await expect(row(tablet, 'Hive 1')).toContainText('Queenless')
  await page.reload()
  await expect(row(page, 'Hive 1')).toContainText('Queenless')
})

test('a deletion whose reply is lost erases this device, and another offers to follow', async ({
  page,
  keeper,
  secondDevice,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  const tablet = await secondDevice(account)
  await page.context().route('**/account', route => route.fetch().then(() => route.abort()))
  await page.goto('/settings')
  await button(page, 'Delete account').click()
  await field(sheet(page), 'Password').fill('a guess')
  await button(page, 'Delete everything').click()
  await expect(shown(page, 'The server cannot be reached')).toBeVisible()
  await field(sheet(page), 'Password').fill(account.password)
  await button(page, 'Delete everything').click()
  await expect(field(page, 'Email')).toBeVisible()
  expect(await leftOf(page, account)).toEqual([])

  await row(tablet, 'Orchard').click()
  await button(tablet, 'Quick Log: Hive 1').click()
  await answerWithPhoto(tablet)
  await button(tablet, 'Back').click()
  await expect(shown(tablet, 'This account no longer exists')).toBeVisible()
  await expect(button(tablet, 'Sign in')).toHaveCount(0)
  await button(tablet, 'Erase from this device').click()
  await expect(sheet(tablet)).toContainText(/will be lost: \d records, 1 photo\./)
  await screenshot(tablet, 'account-gone')
  await button(tablet, 'Erase and sign out').click()
  await expect(field(tablet, 'Email')).toBeVisible()
  expect([await leftOf(tablet, account), await storedPhotoFiles(tablet)]).toEqual([[], 0])
})

test('Sign out can erase the device, and leaves the server’s records', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await button(page, 'Erase from this device').click()
  await button(page, 'Erase and sign out').click()
  await expect(field(page, 'Email')).toBeVisible()
  expect(await leftOf(page, account)).toEqual([])
  await signIn(page, account)
  await expect(row(page, 'Orchard')).toBeVisible()
})

test('a device that was signed out before the deletion can be erased too', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await page.goto('/settings')
  await button(page, 'Sign out').click()
  const checked = page.waitForResponse(/\/accounts\//)
  await button(sheet(page), 'Sign out').click()
  await checked
  await expect(button(page, 'Erase from this device')).toHaveCount(0)

  await account.call('DELETE', '/account', { password: account.password })
  await page.reload()
  await button(page, 'Erase from this device').scrollIntoViewIfNeeded()
  await screenshot(page, 'leftover-account')
  await button(page, 'Erase from this device').click()
  await button(sheet(page), 'Delete').click()
  await expect(shown(page, 'no longer exists')).toHaveCount(0)
  expect(await leftOf(page, account)).toEqual([])
})

test('a photo that is deleted elsewhere loses its file here', async ({ page, server }) => {
  const { records, hives } = anApiaryWithHives(1)
  const visit = anInspection(hives[0])
  const photo = aPhoto(visit)
  const account = await createAccount(server.url, [...records, visit, photo])
  await upload(server.url, account, photo.id, await (await comb(400, 300)).toBuffer())
  await signIn(page, account)
  await page.goto(`/hive/${hives[0].id}`)
  await expect.poll(() => storedPhotoFiles(page).catch(() => 0)).toBe(1)

  await account.push([{ ...photo, updatedAt: daysAgo(0), writeId: 'gone', deletedAt: daysAgo(0) }])
  await page.reload()
  await expect(heading(page, 'Hive 1')).toBeVisible()
  await expect.poll(() => storedPhotoFiles(page)).toBe(0)
})
