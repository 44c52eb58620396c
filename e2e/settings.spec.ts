import { anApiaryWithHives } from '@test/support/records'
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  option,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'

test('settings changed offline are kept and then synced', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await goOffline(page)
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Settings').click()
  await screenshot(page, 'settings')
  await page.getByRole('button', { name: /^Units:/ }).click()
  await option(page, 'Units', 'Imperial').click()
  await page.getByRole('button', { name: /^Hemisphere: Auto/ }).click()
  await option(page, 'Hemisphere', 'South').click()

  await row(page, 'Name and address').click()
  await field(page, 'Keeper’s name').fill('x'.repeat(121))
  await button(page, 'Save').click()
  await expect(shown(page, 'Use at most')).toBeVisible()
  await field(page, 'Keeper’s name').fill(' Ann Bright ')
  await field(page, 'Address').fill('1 Mill Lane, Oxford')
  await screenshot(page, 'settings-keeper')
  await button(page, 'Save').click()
  await expect(row(page, 'Name and address')).toContainText('Ann Bright')
  await expect(page).toHaveURL('/settings')

  await page.reload()
  await expect(button(page, 'Hemisphere: South')).toBeVisible()
  await goOnline(page)
  await expect
    .poll(async () => (await account.pull('settings'))[0].data, { timeout: 30_000 })
    .toMatchObject({
      units: 'imperial',
      hemisphere: 'S',
      keeperName: 'Ann Bright',
      keeperAddress: '1 Mill Lane, Oxford',
    })
})

test('a tab that is not shown is out of the keyboard’s reach', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await page.getByRole('tab', { name: 'More' }).click()
  await expect(page.getByText('Sales ledger')).toBeVisible()
  await page.getByRole('tab', { name: 'Apiaries' }).click()
  await expect(page.getByText('Sales ledger')).toBeHidden()
})

test('an undone save earns no badge, and one earned offline is announced and dated', async ({
  page,
  keeper,
}) => {
  await page.clock.install({ time: '2026-06-10T12:00:00Z' })
  const account = await keeper(anApiaryWithHives(2).records)
  await goOffline(page)
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 5, 5)
  await button(page, 'Save').click()
  await button(page, 'Undo').click()
  await option(page, 'Strength', 2).click()
  await button(page, 'Save').click()
  await button(page, 'Undo').waitFor()
  await page.clock.fastForward(15_000)
  await expect(shown(page, /^Badge earned: First look$/)).toBeVisible()
  await screenshot(page, 'badge-earned')

  await page.clock.setSystemTime('2026-06-13T12:00:00Z')
  await page.goto('/settings/badges')
  await expect(shown(page, /^Earned/)).toHaveText(['Earned 10 Jun 2026'])
  await expect(shown(page, '2 of 3')).toBeVisible()
  await screenshot(page, 'badges')
  await goOnline(page)
  await expect
    .poll(() => account.pull('badge'), { timeout: 30_000 })
    .toMatchObject([
      { id: 'firstInspection', data: { earnedAt: expect.stringMatching(/^2026-06-10/) } },
    ])
})
