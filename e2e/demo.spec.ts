import { aSettings } from '@test/support/records'
import { answer, button, field, goOffline, heading, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'

test('the demo opens offline, changes nothing, calls no server and leaves nothing behind', async ({
  page,
  context,
  keeper,
}) => {
  await page.goto('/')
  await goOffline(page)
  const calls = []
  page.on('request', request => {
    if (request.resourceType() === 'xhr') calls.push(request.url())
  })
  await button(page, 'Explore the demo apiary').click()
  await expect(shown(page, 'This is sample data')).toBeVisible()
  await expect(row(page, 'Demo apiary')).toContainText(/5 hives.*Queenless.*Mites.*Swarm cells/)
  await screenshot(page, 'demo')

  await row(page, 'Demo apiary').click()
  await button(page, 'Quick Log: Hive 1').waitFor()
  await screenshot(page, 'demo-apiary')
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await expect(page.getByRole('status')).toContainText('the demo is read-only')
  await button(page, 'Close').click()
  await row(page, 'Hive 4').click()
  await expect(shown(page, /withdrawal/i).first()).toBeVisible()
  await screenshot(page, 'demo-hive')
  await button(page, 'Back').click()
  await button(page, 'Back').click()

  await page.getByRole('tab', { name: 'Health' }).click()
  await expect(shown(page, 'Hive 5').first()).toBeVisible()
  await screenshot(page, 'demo-health')
  await page.getByRole('tab', { name: 'More' }).click()
  for (const [place, sample] of [
    ['Harvests and batches', /\d{4}-001/],
    ['Sales ledger', 'Farmers’ market'],
    ['Medicines', 'Sample formic acid strips'],
    ['Inventory', 'Low stock'],
  ]) {
    await row(page, place).click()
    await expect.soft(shown(page, sample).first()).toBeVisible()
    await screenshot(page, `demo-${place}`)
    await button(page, 'Back').click()
  }
  await row(page, 'Harvests and batches').click()
  await shown(page, /\d{4}-001/)
    .first()
    .click()
  await screenshot(page, 'demo-batch')
  await page.getByRole('button', { name: /label/i }).click()
  await expect(field(page, 'Product name')).toHaveValue('Honey')
  await screenshot(page, 'demo-label')
  for (let step = 0; step < 3; step++) await button(page, 'Back').click()
  await row(page, 'Winter prep').click()
  await row(page, 'Demo apiary').click()
  await page.getByRole('checkbox', { name: 'Buy fondant' }).click()
  await expect(shown(page, 'The demo is read-only')).toBeVisible()
  await expect(page.getByRole('checkbox', { name: 'Buy fondant' })).toBeChecked()
  await button(page, 'Back').click()
  await button(page, 'Back').click()

  await page.getByRole('tab', { name: 'Apiaries' }).click()
  await button(page, 'Leave the demo').click()
  await expect(heading(page, 'Beekeeping Log')).toBeVisible()
  expect(calls).toEqual([])

  await context.setOffline(false)
  const account = await keeper([aSettings()])
  await expect(shown(page, 'No apiaries yet')).toBeVisible()
  await expect(shown(page, 'This is sample data')).toHaveCount(0)
  expect(await account.pull('hive')).toEqual([])
})
