import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { anApiaryWithHives, record } from '@test/support/records'
import { button, choose, heading, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { confirmDelete, dayField, fill, signInAsPro } from './support/honey'

test('an apiary’s honey goes into an old batch as one weight, once, with one warning', async ({
  page,
  server,
}) => {
  const { hives, records } = anApiaryWithHives(8)
  const batches = Array.from({ length: 32 }, () => aBatch())
  await signInAsPro(page, server, [
    ...records,
    ...batches,
    ...hives.map(hive => aSpringTreatment(hive)),
  ])
  async function enter() {
    await button(page, 'Add harvest').click()
    await screenshot(page, 'harvest-choose')
    await choose(page, 'One weight for an apiary', 'Orchard')
    await button(page, 'Hives: 8 of 8').click()
    await page.getByRole('checkbox', { name: 'Hive 2' }).click()
    await button(page, 'Done').click()
    await dayField(page, 'Date').fill('2025-06-10')
    await fill(page, { 'Weight (kg)': '100', 'Honey type': 'Lime' })
    await expect(shown(page, 'withdrawal period of Apivar')).toHaveCount(1)
    await page.getByRole('checkbox').click()
  }

  await page.goto('/harvests')
  await enter()
  await screenshot(page, 'harvest-apiary')
  await button(page, 'Batch: New batch').click()
  await button(page, 'Show older batches').click()
  await page.getByRole('radio', { name: '2025-001' }).click()
  await button(page, 'Save').click()
  await expect(heading(page, 'Batch 2025-001')).toBeVisible()
  await expect(shown(page, /^100.0 kg$/)).toBeVisible()
  const warning = shown(page, 'withdrawal period of Apivar')
  await expect(warning).toHaveText([/15 Jun 2025: 7 \(Hive 1, Hive 3, /])
  await screenshot(page, 'batch-shared')

  await button(page, 'Label studio').click()
  await expect(heading(page, 'Label studio')).toBeVisible()
  await expect(warning).toHaveCount(1)
  await screenshot(page, 'label-warning')
  await button(page, 'Back').click()

  await enter()
  await button(page, 'Save').click()
  await expect(shown(page, 'already has this weight')).toBeVisible()
  await screenshot(page, 'harvest-twice')
  await page.goto(`/hive/${hives[0].id}`)
  await expect(row(page, 'Harvest: 14.3 kg')).toContainText('Even share, 1/7')
})

test('a batch that has to give up its number says so', async ({ page, server }) => {
  const [first, second] = [aBatch(), aBatch()]
  const account = await signInAsPro(page, server, [...anApiaryWithHives(1).records, first])
  // As a device sends it after a restore made the server give that number again.
  const claim = { number: '2025-001', publicToken: 'x'.repeat(22) }
  await account.push([second, record('batchNumber', claim, { id: second.id })])
  await page.goto('/harvests')
  await expect(row(page, 'Batch 2025-002')).toContainText('Number changed')
  await expect(row(page, 'Batch 2025-001')).not.toContainText('Number changed')
  await row(page, 'Batch 2025-002').click()
  await expect(shown(page, 'This batch was 2025-001 and is now 2025-002')).toBeVisible()
  await screenshot(page, 'batch-renumbered')
})

test('a warning that the first release stored on a batch shows until its harvest goes', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  const batch = aBatch({ honeyType: 'Rape', apiaryName: 'Orchard' })
  const [rape, lime] = ['Rape', 'Lime'].map((honeyType, n) =>
    aHarvest(hives[n], batch, { honeyType, weightKg: n + 1 }),
  )
  batch.data.warnings = [
    {
      harvestId: rape.id,
      treatmentId: 'since-deleted',
      hiveName: 'Hive 1',
      product: 'Apivar',
      at: '2025-06-10',
      withdrawalEndsAt: '2025-06-15',
    },
  ]
  await keeper([...records, batch, rape, lime])
  await page.goto('/harvests')
  const listed = row(page, 'Batch 2025-001')
  await expect(listed).toContainText(/Lime, Rape.*Withdrawal warning/)
  await listed.click()
  await expect(shown(page, 'Hive 1 was harvested on 10 Jun 2025')).toBeVisible()
  await row(page, 'Harvest: 1.0 kg').click()
  await confirmDelete(page)
  await expect(heading(page, 'Batch 2025-001')).toBeVisible()
  await button(page, 'Back').click()
  await expect(listed).toContainText('Lime · Orchard · 10 Jun 2025')
  await expect(listed).not.toContainText(/Rape|Withdrawal warning/)
})
