import { createAccount, PASSWORD } from '@test/support/account'
import { callerOf } from '@test/support/caller'
import { anApiaryWithHives, record } from '@test/support/records'
import { answer, button, field, option, row, screenshot, shown, signIn } from './support/app'
import { storedValues } from './support/deviceStore'
import { expect, test } from './support/fixtures'
import { answerWithPhoto } from './support/photo'

test.use({ settings: {} })

const sheet = page => page.getByRole('dialog')

async function signOut(page) {
  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await button(sheet(page), 'Sign out').click()
  await field(page, 'Email').waitFor()
}

async function submit(form, email, label) {
  await field(form, 'Email').fill(email)
  await field(form, 'Password').fill(PASSWORD)
  await button(form, label).click()
}

test('after a restore, two devices send the records of a lost account to a new one', async ({
  page,
  server,
  keeper,
  secondDevice,
}) => {
  const restore = server.backUp()
  const batch = record('batch', { jarsFilled: 24 })
  const lost = await keeper([...anApiaryWithHives(2).records, batch])
  const [{ data: jar }] = await lost.pull('batchNumber')
  await row(page, 'Orchard').click()
  await button(page, 'Start round').click()
  await answerWithPhoto(page)
  await option(page, 'Temperament', 2).click()
  await expect.poll(() => lost.pull('analysis')).toHaveLength(1)
  const tablet = await secondDevice(lost)
  await row(tablet, 'Orchard').click()
  await tablet.context().route('**/sync', route => route.abort())
  await button(tablet, 'Quick Log: Hive 2').click()
  await answer(tablet, 'Yes', 5, 5)
  await button(tablet, 'Save').click()
  await expect(row(tablet, 'Hive 2')).toContainText('Local')
  await signOut(tablet)
  await tablet.context().unroute('**/sync')

  await restore()
  await page.goto('/sync-status')
  await expect(shown(page, 'This account no longer exists')).toBeVisible()
  await screenshot(page, 'move-notice')
  await button(page, 'Send to a new account').click()
  await screenshot(page, 'move-sheet')
  await submit(sheet(page), lost.email, 'Create account')
  await expect(shown(page, 'This account no longer exists')).toHaveCount(0)
  await screenshot(page, 'moved')

  await tablet.reload()
  await button(tablet, 'Send to a new account').scrollIntoViewIfNeeded()
  await screenshot(tablet, 'move-signed-out')
  await button(tablet, 'Send to a new account').click()
  await submit(sheet(tablet), 'someone-else@example.org', 'Create account')
  await expect(sheet(tablet)).toContainText('Use the email that these records were kept under')
  await button(sheet(tablet), 'I already have an account').click()
  await submit(sheet(tablet), lost.email, 'Sign in')
  await expect(row(tablet, 'Orchard')).toBeVisible()

  const credentials = { email: lost.email, password: PASSWORD }
  const { token } = (await callerOf(server.url).post('/auth/sign-in', credentials)).body
  const fresh = callerOf(server.url, token)
  const countOf = async type => (await fresh.download()).filter(it => it.type === type).length
  await expect
    .poll(() => Promise.all(['hive', 'inspection', 'photo'].map(countOf)))
    .toEqual([2, 2, 1])
  await expect.poll(async () => (await fresh.call('GET', '/photos/missing')).body.ids).toEqual([])
  expect(await (await fetch(`${server.url}/honey/${jar.publicToken}`)).text()).toContain(jar.number)
  for (const device of [page, tablet]) {
    expect(Object.keys(await storedValues(device)).join()).not.toContain(lost.userId)
  }
  const hive = (await fresh.download()).find(({ data }) => data.name === 'Hive 2')
  await page.goto(`/quick-log/${hive.id}`)
  await expect(option(page, 'Temperament', 2)).toBeChecked()
})

test('the signed-out records of a deleted account can only be erased', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').waitFor()
  await signOut(page)
  await account.call('DELETE', '/account', { password: PASSWORD })
  await page.reload()
  await expect(button(page, 'Erase from this device')).toBeVisible()
  await expect(button(page, 'Send to a new account')).toHaveCount(0)
})

test('a full account says so, and its saves wait until there is room', async ({ page, server }) => {
  const account = await createAccount(server.url, anApiaryWithHives(1).records)
  await server.restart({ STORAGE_LIMIT_MB: '0.001', SIGN_UP: 'closed' })
  await page.goto('/sign-up')
  await submit(page, 'new@example.org', 'Create account')
  await expect(shown(page, 'This server takes no new accounts')).toBeVisible()
  await screenshot(page, 'sign-up-closed')

  await signIn(page, account)
  await expect(shown(page, 'storage on the server is full')).toBeVisible()
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answerWithPhoto(page)
  await expect(row(page, 'Hive 1')).toContainText('Local')
  await page.goto('/sync-status')
  await expect(shown(page, 'storage on the server is full')).toBeVisible()
  await expect(shown(page, '1 photo is waiting to sync')).toBeVisible()
  await screenshot(page, 'storage-full')

  await server.restart()
  await button(page, 'Sync now').click()
  await expect(shown(page, 'Nothing is waiting to sync')).toBeVisible()
  await expect(shown(page, 'storage on the server is full')).toHaveCount(0)
  expect(await account.pull('analysis')).toHaveLength(1)
})
