import { anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import { button, field, goOffline, option, row, screenshot, shown } from './support/app'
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

  await page.reload()
  await expect(button(page, 'Hemisphere: South')).toBeVisible()
  await page.context().setOffline(false)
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

test('badges come from real records, and stay once earned', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(2)
  const visit = anInspection(hives[0], { miteCount: 0 })
  const account = await keeper([...records, visit])
  const badges = async () => (await account.pull('badge')).map(({ id }) => id).sort()
  await expect.poll(badges, { timeout: 30_000 }).toEqual(['firstInspection', 'miteCount'])

  await account.push([
    { ...visit, writeId: crypto.randomUUID(), updatedAt: daysAgo(0), deletedAt: daysAgo(0) },
  ])
  await page.goto('/settings')
  await row(page, 'Badges').click()
  await expect(shown(page, '0 of 25').first()).toBeVisible()
  await expect(shown(page, /^Earned \w/)).toHaveCount(2)
  await expect(shown(page, '2 of 3')).toBeVisible()
  await screenshot(page, 'badges')
})
