import { createAccount } from '@test/support/account'
import { aBatch, aHarvest } from '@test/support/honey'
import { aHive, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  choose,
  field,
  goOffline,
  goOnline,
  heading,
  row,
  screenshot,
  shown,
  signIn,
} from './support/app'
import { expect, test } from './support/fixtures'

const sheet = page => heading(page, 'Upgrade to Pro')

test('check 2: with 5 hives on the free plan, Add hive opens the upgrade sheet', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(5).records)
  await button(page, 'Add apiary').click()
  await expect(shown(page, 'The free plan holds 1 apiary')).toBeVisible()
  await button(page, 'Close').click()

  await row(page, 'Orchard').click()
  await button(page, 'Add hive').click()
  await expect(sheet(page)).toBeVisible()
  await expect(shown(page, 'The free plan holds 5 active hives')).toBeVisible()
  await expect(shown(page, 'no payment is taken')).toBeVisible()
  await screenshot(page, 'upgrade-sheet')
  await button(page, 'Close').click()
  expect((await account.call('GET', '/billing/plan')).body.plan).toBe('free')

  await button(page, 'Add hive').click()
  await button(page, 'Pro yearly').click()
  await expect(sheet(page)).toBeHidden()
  await button(page, 'Add hive').click()
  await button(page, 'Save').click()
  await expect.poll(async () => (await account.pull('hive')).length).toBe(6)

  await page.goto('/settings')
  await expect(shown(page, 'Pro yearly')).toBeVisible()
  await button(page, 'Go back to the free plan').scrollIntoViewIfNeeded()
  await screenshot(page, 'settings-pro')
  await button(page, 'Go back to the free plan').click()
  await expect(shown(page, '6 of 5')).toBeVisible()
})

test('hives that the cap rejected still count as unsaved', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(2).records)
  await row(page, 'Orchard').click()
  await button(page, 'Add hive').click()
  await field(page, 'How many').fill('9')
  await button(page, 'Save').click()
  await button(page, 'Close').click()
  await button(page, 'Back').click()
  await expect(heading(page, 'Leave without saving?')).toBeVisible()
})

test('a meter turns amber at 80% and leaves archived hives out', async ({ page, keeper }) => {
  const { apiary, records } = anApiaryWithHives(3)
  const account = await keeper([...records, aHive(apiary, { status: 'archived' })])
  await page.goto('/settings')
  const pill = text => shown(page, text).locator('..')
  await expect(pill('3 of 5')).toHaveCSS('background-color', 'rgb(243, 244, 246)')
  await account.push([aHive(apiary, { name: 'Hive 4' })])
  await page.reload()
  await expect(pill('4 of 5')).toHaveCSS('background-color', 'rgb(254, 243, 199)')
  await expect(shown(page, '0 of 10')).toBeVisible()
  await button(page, 'Upgrade to Pro').scrollIntoViewIfNeeded()
  await screenshot(page, 'settings-meters')

  await page.goto('/winter')
  await expect(shown(page, 'This is part of the Pro plan')).toBeVisible()
  await screenshot(page, 'pro-gate')
  await button(page, 'See Pro').click()
  await button(page, 'Pro for life').click()
  await expect(shown(page, 'This is part of the Pro plan')).toBeHidden()
})

test('Pro lapses offline, and all 40 hives can still be logged', async ({ page, server }) => {
  test.slow()
  const account = await createAccount(server.url, anApiaryWithHives(40).records)
  await account.call('POST', '/billing/local', { productId: 'monthly' })
  await signIn(page, account)
  await expect(row(page, 'Orchard')).toContainText('40 hives')
  await goOffline(page)
  await page.clock.setSystemTime(daysAgo(-40))

  await row(page, 'Orchard').click()
  await button(page, 'Add hive').click()
  await expect(sheet(page)).toBeVisible()
  await expect(shown(page, 'The server cannot be reached')).toBeVisible()
  await button(page, 'Close').click()

  await button(page, 'Start round').click()
  for (let n = 1; n <= 40; n++) {
    await expect(heading(page, `Hive ${n}`)).toBeVisible()
    await answer(page, 'Yes', 4, 3)
    await button(page, 'Save').click()
  }
  await button(page, 'Finish').waitFor()
  await account.call('DELETE', '/billing/local')
  await goOnline(page)
  await expect
    .poll(async () => (await account.pull('inspection')).length, { timeout: 30_000 })
    .toBe(40)
})

test('after Pro has lapsed, the sheet gives its reason, and archiving warns', async ({
  page,
  keeper,
}) => {
  await page.clock.setSystemTime('2026-10-08T12:00:00Z')
  const { hives, records } = anApiaryWithHives(6, { winterDate: '2026-10-15' })
  const batch = aBatch()
  await keeper([...records, batch, aHarvest(hives[0], batch)])
  await button(page, '1 reminder due').click()
  await shown(page, /winter/i)
    .first()
    .click()
  await page.getByRole('checkbox', { name: 'Remove queen excluders' }).click()
  await expect(
    shown(page, 'Winter checklist and countdown: adding to these needs Pro'),
  ).toBeVisible()

  await page.goto(`/batch/${batch.id}/label`)
  await button(page, 'Print labels').click()
  await expect(shown(page, 'jar labels: adding to these needs Pro')).toBeVisible()
  await screenshot(page, 'upgrade-reason')

  await page.goto(`/hive/${hives[0].id}`)
  await button(page, 'Delete hive').click()
  await expect(page.getByRole('dialog')).toContainText('reactivating will need Pro')
  await screenshot(page, 'archive-warning')
  await button(page, 'Cancel').click()
  await button(page, 'Edit hive').click()
  await choose(page, 'Status', 'Archived')
  await expect(shown(page, 'reactivating will need Pro')).toBeVisible()
})

test.describe('on a public server', () => {
  test.use({ settings: { PUBLIC_URL: 'https://bees.example.org' } })

  test('a browser offers no way to get Pro without paying', async ({ page, keeper }) => {
    await keeper(anApiaryWithHives(1).records)
    await button(page, 'Add apiary').click()
    await expect(shown(page, 'Pro cannot be bought here')).toBeVisible()
    await expect(button(page, 'Pro for life')).toHaveCount(0)
  })
})
