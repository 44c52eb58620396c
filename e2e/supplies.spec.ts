import { createAccount } from '@test/support/account'
import { anApiary, aSettings } from '@test/support/records'
import { button, field, goOffline, goOnline, row, screenshot, shown, signIn } from './support/app'
import { expect, test } from './support/fixtures'

const task = (page, name) => page.getByRole('checkbox', { name, exact: true })
const SUPERS = 'Take off the honey supers'

async function openFromMore(page, place) {
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, place).click()
}

test('check 8: a southern apiary counts down to 1 May, with a checklist of its own', async ({
  page,
  server,
}) => {
  const south = anApiary({ name: 'Hawke’s Bay', lat: -39.6, lon: 176.8 })
  const account = await createAccount(server.url, [aSettings(), anApiary(), south])
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  await page.clock.setSystemTime('2027-04-01T12:00:00Z')
  await signIn(page, account)
  await openFromMore(page, 'Winter prep')
  await expect(row(page, 'Hawke’s Bay')).toContainText(/30 days until winter.*1 May 2027/)
  await expect(row(page, 'Orchard')).toContainText('1 Nov 2027')
  await screenshot(page, 'winter')

  await row(page, 'Hawke’s Bay').click()
  await task(page, SUPERS).click()
  await expect(task(page, SUPERS)).toBeChecked()
  await screenshot(page, 'winter-checklist')
  await button(page, 'Add task').click()
  await field(page, 'Task').fill(' Mend the fence ')
  await button(page, 'Save').click()
  await task(page, 'Mend the fence').click()
  await button(page, 'Edit: Remove queen excluders').click()
  await field(page, 'Task').fill('Store the excluders')
  await screenshot(page, 'winter-task')
  await button(page, 'Save').click()
  await button(page, 'Edit: Store the excluders').click()
  await field(page, 'Task').fill('Half typed')
  await button(page, 'Remove').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click()
  await expect(shown(page, '2 of 10 done')).toBeVisible()
  await button(page, 'Bring back removed standard tasks').click()
  await expect(task(page, 'Store the excluders')).toBeVisible()

  await button(page, 'Change winter date').click()
  await page.getByLabel('Winter begins').fill('2027-03-29')
  await button(page, 'Save').click()
  await expect(shown(page, 'Winter began 3 days ago')).toBeVisible()
  await button(page, 'Change winter date').click()
  await page.getByLabel('Winter begins').fill('2028-03-29')
  await button(page, 'Save').click()
  await expect(shown(page, '363 days until winter')).toBeVisible()
  await button(page, 'Change winter date').click()
  await page.getByLabel('Winter begins').fill('2027-03-20')
  await screenshot(page, 'winter-date')
  await button(page, 'Use the hemisphere’s usual date').click()
  await button(page, 'Add task').waitFor()
  await button(page, 'Back').click()
  await expect(row(page, 'Hawke’s Bay')).toContainText(/1 May 2027.*2 of 11 done/)
  await expect(row(page, 'Orchard')).toContainText('0 of 10 done')
  await expect.poll(async () => (await account.pull('checklistItem')).length).toBe(3)

  await page.clock.setSystemTime('2027-07-31T12:00:00Z')
  await page.reload()
  await expect(row(page, 'Hawke’s Bay')).toContainText(/1 May 2028.*0 of 11 done/)
})

test('inventory is added, edited and deleted offline, and marks low stock', async ({
  page,
  keeper,
}) => {
  const account = await keeper([aSettings(), anApiary()])
  await goOffline(page)
  await openFromMore(page, 'Inventory')
  await expect(shown(page, 'No items yet')).toBeVisible()
  for (const [name, quantity] of [
    ['Fondant', '12,5'],
    ['Sugar', '40'],
  ]) {
    await button(page, 'Add item').click()
    await field(page, 'Item name').fill(name)
    await field(page, 'Quantity').fill(quantity)
    await field(page, 'Unit').fill('kg')
    await field(page, 'Low at').fill('5')
    await button(page, 'Save').click()
  }
  await expect(row(page, 'Fondant')).toContainText('12.5 kg')
  await expect(shown(page, 'Low stock')).toHaveCount(0)

  await row(page, 'Sugar').click()
  await field(page, 'Quantity').fill('1,250')
  await button(page, 'Save').click()
  await expect(shown(page, 'could mean thousands or decimals')).toBeVisible()
  await screenshot(page, 'inventory-form')
  await field(page, 'Quantity').fill('5')
  await button(page, 'Save').click()
  await expect(row(page, 'Sugar')).toContainText('Low stock')
  await screenshot(page, 'inventory')

  await row(page, 'Fondant').click()
  await field(page, 'Quantity').fill('0')
  await button(page, 'Delete').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(row(page, 'Sugar')).toBeVisible()
  await expect(row(page, 'Fondant')).toHaveCount(0)
  await goOnline(page)
  await expect
    .poll(async () => (await account.pull('inventoryItem')).map(({ data }) => data))
    .toEqual([{ name: 'Sugar', category: '', qty: 5, unit: 'kg', lowAt: 5 }])
})
