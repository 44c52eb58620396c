import { anApiaryWithHives } from '@test/support/records'
import {
  answer,
  button,
  field,
  fromMenu,
  goOffline,
  heading,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'

test('check 1: a new account is empty, and then lists its one apiary', async ({
  page,
  secondDevice,
}) => {
  const account = { email: 'first-run@example.org', password: 'smoke and frames' }
  await page.goto('/')
  await button(page, 'Create an account').waitFor()
  await screenshot(page, 'sign-in')
  await button(page, 'Create an account').click()
  await field(page, 'Email').fill(' First-Run@Example.org ')
  await field(page, 'Password').fill(account.password)
  await button(page, 'Create account').click()
  await button(page, 'Continue').waitFor()
  await page.reload()
  await button(page, 'Continue').click()
  await screenshot(page, 'onboarding')
  await button(page, 'Skip').click()
  await expect(shown(page, 'No apiaries yet')).toBeVisible()
  await screenshot(page, 'apiaries-empty')

  await button(page, 'Add apiary').click()
  await field(page, 'Apiary name').fill('Orchard')
  await field(page, 'Latitude').fill('51,5 N')
  await button(page, 'Save').click()
  await expect(shown(page, 'Enter both latitude and longitude')).toBeVisible()
  await screenshot(page, 'apiary-form')
  await field(page, 'Longitude').fill('-1.2')
  await button(page, 'Save').click({ clickCount: 3 })
  await expect(row(page, 'Orchard')).toHaveCount(1)

  await row(page, 'Orchard').click()
  await button(page, 'Add hive').click()
  await field(page, 'How many').fill('3')
  await button(page, 'Save').click()
  await button(page, 'Quick Log: Hive 2').click()
  await answer(page, 'Yes', 3, 3)
  await button(page, 'Save').click()
  await expect(page.getByRole('status').getByText('Synced')).toBeVisible()
  await screenshot(page, 'apiary')

  const other = await secondDevice(account)
  await row(other, 'Orchard').click()
  await expect(row(other, 'Hive 2').getByRole('img', { name: 'Score 73' })).toBeVisible()
})

test('check 3: a Quick Log saved in airplane mode is local, survives a restart, then syncs', async ({
  page,
  context,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(2).records)
  await goOffline(page)
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 5, 5)
  await button(page, 'Save').click({ clickCount: 3 })
  await expect(row(page, 'Hive 1')).toContainText('Local')
  await expect(shown(page, 'Saved locally')).toBeVisible()
  await page.close()

  const reopened = await context.newPage()
  await reopened.goto('/')
  await row(reopened, 'Orchard').click()
  await row(reopened, 'Hive 1').click()
  await expect(shown(reopened, 'Queen seen · Temperament 5 · Strength 5')).toBeVisible()
  await expect(shown(reopened, /^Local$/)).toBeVisible()
  await screenshot(reopened, 'hive')

  await context.setOffline(false)
  await expect(reopened.getByRole('img', { name: 'Synced' })).toBeVisible({ timeout: 30_000 })
  expect(await account.pull('inspection')).toHaveLength(1)
})

test('leaving a form asks before typed text is lost', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await fromMenu(page, 'Edit apiary')
  await field(page, 'Notes').fill('Gate code 4411')
  await button(page, 'Back').click()
  await button(page, 'Cancel').click()
  await expect(field(page, 'Notes')).toHaveValue('Gate code 4411')
  await button(page, 'Back').click()
  await button(page, 'Discard').click()
  await expect(heading(page, 'Orchard')).toBeVisible()
})

test('a second tab takes over, and the first says so', async ({ page, context, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  const second = await context.newPage()
  await second.goto('/')
  await expect(row(second, 'Orchard')).toBeVisible()
  await expect(shown(page, 'Open in another tab')).toBeVisible()
})

test('a tab that never hears of the takeover still cannot write', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 3, 3)
  const second = await page.context().newPage()
  await second.addInitScript(() => (BroadcastChannel.prototype.postMessage = () => {}))
  await second.goto('/sync-status')
  await expect(shown(second, 'Nothing is waiting to sync')).toBeVisible()

  await button(page, 'Save').click()
  await expect(page.getByRole('status')).toContainText('Not saved')
  await second.reload()
  await expect(shown(second, 'Nothing is waiting to sync')).toBeVisible()
  expect(await account.pull('inspection')).toEqual([])
})

test('an unknown address says so, also while a save is being confirmed', async ({
  page,
  keeper,
}) => {
  await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await fromMenu(page, 'Edit apiary')
  await button(page, 'Save').click()
  await expect(page.getByRole('status')).toBeVisible()
  await page.evaluate(() => {
    history.pushState(null, '', '/no/such/screen')
    dispatchEvent(new PopStateEvent('popstate'))
  })
  await expect(heading(page, 'Not found')).toBeVisible()
})
