import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { aHive, anApiary, aSettings, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  button,
  choose,
  field,
  fromMenu,
  goOffline,
  goOnline,
  heading,
  row,
  screenshot,
  shown,
} from './support/app'
import { pdfText, printFrom } from './support/documents'
import { expect, test } from './support/fixtures'
import { dayField, fill, signInAsPro } from './support/honey'

const pulled = (account, type, pick) =>
  expect.poll(async () => (await account.pull(type)).map(pick).sort(), { timeout: 30_000 })

test('a covered list of 600 hives stays short, and keeps its place', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(600).records)
  await row(page, 'Orchard').click()
  await row(page, 'Hive 1').hover()
  await page.mouse.wheel(0, 1500)
  const last = page.getByRole('button', { name: /^Hive \d+/ }).filter({ hasText: 'Hive 20' })
  await last.click()
  await expect(heading(page, 'Hive 20')).toBeVisible()
  await button(page, 'Back').click()
  await expect(last).toBeInViewport()
  expect(await page.locator('button').count()).toBeLessThan(100)
})

test('hives are moved together, found by search, and one tag is printed again', async ({
  page,
  server,
}) => {
  const { hives, records } = anApiaryWithHives(3)
  const moor = anApiary({ name: 'Étang Bas' })
  const account = await signInAsPro(page, server, [...records, moor, aHive(moor)])
  await row(page, 'Orchard').click()
  await fromMenu(page, 'Move hives')
  await button(page, 'Hives: 3 of 3').click()
  await page.getByRole('checkbox', { name: 'Hive 3' }).click()
  await button(page, 'Done').click()
  await choose(page, 'Move to', 'Étang Bas')
  await screenshot(page, 'move-hives')
  await button(page, 'Save').click()
  await expect(row(page, 'Hive 2')).toBeHidden()
  await pulled(account, 'hive', ({ data }) => `${data.name} ${data.apiaryId === moor.id}`).toEqual([
    'Hive 1 (2) true',
    'Hive 1 true',
    'Hive 2 true',
    'Hive 3 false',
  ])

  await button(page, 'Back').click()
  await button(page, 'Find a hive').click()
  await field(page, 'Search hives and apiaries').fill(' etang hive 2')
  await screenshot(page, 'find-hive')
  await row(page, 'Hive 2').click()
  await button(page, 'Edit hive').click()
  await button(page, 'Print hive tags').click()
  const text = pdfText(await printFrom(page, button(page, 'Print 1 tag')))
  expect(text.replace(/\W/g, '')).toContain(hives[1].data.qrCode)
})

test('an apiary goes into one batch with no retyping', async ({ page, server }) => {
  const [home, moor] = [anApiary({ name: 'Acre' }), anApiary({ name: 'Moor' })]
  const hives = [1, 2, 3].map(n => aHive(moor, { name: `M${n}` }))
  const batch = aBatch({ honeyType: 'Wildflower' })
  const account = await signInAsPro(page, server, [
    aSettings(),
    home,
    aHive(home),
    moor,
    ...hives,
    batch,
    aHarvest(hives[0], batch),
  ])
  await page.goto(`/batch/${batch.id}`)
  await goOffline(page)
  for (const name of ['M2', 'M3']) {
    await button(page, 'Add harvest').click()
    const first = page.getByRole('button', { name: /Acre|Moor/ }).first()
    await expect(first).toContainText(name)
    await first.click()
    await fill(page, { 'Weight (kg)': '5' })
    await button(page, 'Save').click()
  }
  await expect(shown(page, /^20.0 kg$/)).toBeVisible()
  await screenshot(page, 'batch-of-an-apiary')
  await goOnline(page)
  await pulled(account, 'harvest', ({ data }) =>
    [data.batchId, data.at, data.honeyType].join(),
  ).toEqual(Array(3).fill(`${batch.id},2025-06-10,Wildflower`))
})

test('an apiary’s treatment shows on its hives, and is corrected for all at once', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(3)
  const dates = { startAt: daysAgo(5).slice(0, 10), endAt: daysAgo(-5).slice(0, 10) }
  const account = await keeper([
    ...records,
    aSpringTreatment(hives[0], dates),
    aSpringTreatment(hives[1], { ...dates, dose: '1 strip' }),
  ])
  await row(page, 'Orchard').click()
  await expect(shown(page, 'In treatment')).toHaveCount(2)
  await screenshot(page, 'treated-apiary')
  await row(page, 'Hive 1').click()
  await row(page, 'Apivar').click()
  await dayField(page, 'End date').fill('')
  await fill(page, { 'Product batch number': 'B2', Notes: '' })
  await page.getByRole('checkbox', { name: /other hives .* \(1\)/ }).click()
  await screenshot(page, 'treatment-together')
  await button(page, 'Save').click()
  await expect(dayField(page, 'End date')).toBeInViewport()
  await dayField(page, 'End date').fill(dates.endAt)
  await button(page, 'Save').click()
  await pulled(account, 'treatment', ({ data }) => `${data.dose} ${data.batchOfProduct}`).toEqual([
    '1 strip B2',
    '2 strips B2',
  ])
})
