import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { aSettings, anApiaryWithHives } from '@test/support/records'
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  heading,
  returnToApp,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { confirmDelete, dayField, fill, signInAsPro } from './support/honey'

async function openFromMore(page, title) {
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, title).click()
}

async function startHarvest(page, hive, day, weight) {
  await button(page, 'Add harvest').click()
  await field(page, 'Search hives and apiaries').fill(` ${hive.toUpperCase()} orch`)
  await screenshot(page, 'harvest-hive')
  await row(page, hive).click()
  await dayField(page, 'Date').fill(day)
  await fill(page, { 'Weight (kg)': weight, 'Honey type': 'Wildflower' })
}

test('check 6: a harvest inside a withdrawal window warns and needs confirming', async ({
  page,
  server,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  const account = await signInAsPro(page, server, [...records, aSpringTreatment(hives[0])])
  await openFromMore(page, 'Harvests and batches')
  await expect(shown(page, 'No harvests yet')).toBeVisible()
  await startHarvest(page, 'Hive 1', '2025-06-16', '12,5')
  await expect(shown(page, 'withdrawal period')).toHaveCount(0)
  await dayField(page, 'Date').fill('2025-06-10')
  await expect(shown(page, 'period of Apivar, which runs through 15 Jun 2025')).toBeVisible()
  await button(page, 'Save').click()
  await expect(shown(page, 'Confirm the warning to save')).toBeVisible()
  await screenshot(page, 'harvest-warning')
  expect(await account.pull('harvest')).toEqual([])

  await page.getByRole('checkbox').click()
  await button(page, 'Save').click({ clickCount: 3 })
  await expect(heading(page, 'Batch 2025-001')).toBeVisible()
  await expect(shown(page, 'Hive 1 was harvested on 10 Jun 2025')).toBeVisible()
  await page.getByRole('img', { name: 'QR code for buyers' }).locator('path').waitFor()
  await screenshot(page, 'batch')
  expect(await account.pull('harvest')).toMatchObject([
    { data: { warnings: [{ product: 'Apivar', withdrawalEndsAt: '2025-06-15' }] } },
  ])
  expect(await account.pull('harvest')).toMatchObject([
    { data: { weightKg: 12.5, hiveName: 'Hive 1', apiaryName: 'Orchard' } },
  ])

  await button(page, 'Back').click()
  await startHarvest(page, 'Hive 2', '2025-06-10', '7.5')
  await choose(page, 'Batch', '2025-001')
  await button(page, 'Save').click()
  await expect(shown(page, /^20.0 kg$/)).toBeVisible()
  await button(page, 'Jars filled').click()
  await fill(page, { 'Jars filled': '58' })
  await button(page, 'Save').click()
  await expect(shown(page, /^58$/)).toBeVisible()
  await button(page, 'Back').click()
  await screenshot(page, 'harvests')
  await choose(page, 'Show', 'Yield by hive')
  await expect(shown(page, /^7.5 kg$/)).toBeVisible()
  await screenshot(page, 'yields')

  await choose(page, 'Show', 'Batches')
  await row(page, 'Batch 2025-001').click()
  await row(page, 'Harvest: 12.5 kg').click()
  await confirmDelete(page)
  await expect(shown(page, /^7.5 kg$/)).toBeVisible()
  await expect(shown(page, 'was harvested on')).toHaveCount(0)
})

test('check 9: 10 kg reads 22.0 lb, and stays editable without Pro', async ({ page, keeper }) => {
  const { apiary, hives } = anApiaryWithHives(1)
  const batch = aBatch()
  const account = await keeper([
    aSettings({ units: 'imperial' }),
    apiary,
    ...hives,
    batch,
    aHarvest(hives[0], batch),
  ])
  await row(page, 'Orchard').click()
  await row(page, 'Hive 1').click()
  await expect(shown(page, 'Lifetime yield')).toBeVisible()
  await expect(shown(page, /^22.0 lb$/)).toBeVisible()
  await row(page, 'Harvest: 22.0 lb').click()
  await fill(page, { 'Moisture (%)': '21' })
  await expect(shown(page, 'over the EU limit')).toBeVisible()
  await button(page, 'Save').click()
  await expect
    .poll(() => account.pull('harvest'))
    .toMatchObject([{ data: { weightKg: 10, moisturePct: 21 } }])
})

test('two offline devices get sequential numbers, and a late treatment warns', async ({
  page,
  server,
  secondDevice,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  const account = await signInAsPro(page, server, records)
  const devices = [page, await secondDevice(account)]
  for (const [index, device] of devices.entries()) {
    await row(device, 'Orchard').waitFor()
    await goOffline(device)
    await openFromMore(device, 'Harvests and batches')
    await startHarvest(device, `Hive ${index + 1}`, '2025-06-10', '10')
    await button(device, 'Save').click()
    await expect(heading(device, 'Number pending')).toBeVisible()
  }
  await button(page, 'Label studio').click()
  await expect(shown(page, 'labels can be printed after that')).toBeVisible()
  await expect(button(page, 'Print labels')).toHaveCount(0)
  await button(page, 'Back').click()

  for (const [index, device] of devices.entries()) {
    await goOnline(device)
    await expect(heading(device, `Batch 2025-00${index + 1}`)).toBeVisible()
  }
  await expect(shown(page, 'was harvested on')).toHaveCount(0)
  await account.push([aSpringTreatment(hives[0])])
  await returnToApp(page)
  await expect(shown(page, 'inside the withdrawal period of Apivar')).toBeVisible({
    timeout: 60_000,
  })
  await button(page, 'Back').click()
  await expect(row(page, 'Batch 2025-001')).toContainText('Withdrawal warning')
  await expect(row(page, 'Batch 2025-002')).not.toContainText('Withdrawal warning')
})

test('the ledger totals profit, and asks what “1,250” means', async ({ page, server }) => {
  await signInAsPro(page, server, anApiaryWithHives(1).records)
  await openFromMore(page, 'Sales ledger')
  await button(page, 'Add sale or cost').click()
  await dayField(page, 'Date').fill('2025-06-10')
  await fill(page, {
    Quantity: '10',
    'Price each': '1,250',
    Currency: 'gbp ',
    Customer: 'Corner shop',
  })
  await button(page, 'Save').click()
  await expect(shown(page, 'could mean thousands or decimals')).toBeVisible()
  await screenshot(page, 'sale-form')
  await fill(page, { 'Price each': '6,5' })
  await button(page, 'Save').click()

  await button(page, 'Add sale or cost').click()
  await choose(page, 'Entry', 'Cost')
  await dayField(page, 'Date').fill('2025-05-02')
  await fill(page, { 'Total cost': '20', Description: 'Jars' })
  await button(page, 'Save').click()
  for (const profit of [/^£45.00$/, /^£65.00$/, /^-£20.00$/])
    await expect(shown(page, profit)).toBeVisible()
  await screenshot(page, 'sales')

  await row(page, 'Cost £20.00').click()
  await confirmDelete(page)
  await expect(shown(page, /^£65.00$/)).toHaveCount(2)
})
