import Papa from 'papaparse'
import sharp from 'sharp'
import { aSpringTreatment } from '@test/support/honey'
import { anApiary, anApiaryWithHives, anInspection, record } from '@test/support/records'
import { button, choose, field, row, screenshot, shown } from './support/app'
import { downloadFrom } from './support/documents'
import { expect, test } from './support/fixtures'
import { dayField } from './support/honey'

const aPack = (product, batchOfProduct) =>
  record('medicinePurchase', {
    product,
    batchOfProduct,
    at: '2025-04-01',
    quantity: '',
    supplierName: '',
    supplierAddress: '',
    receipt: '',
  })

test('a pack keeps a typed batch number that it lacks, and goes when the product changes', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  await keeper([...records, aPack('Apivar', 'L-77'), aPack('Oxuvar', '')])
  await row(page, 'Orchard').waitFor()
  await page.goto(`/hive/${hives[0].id}/treatment/new`)
  const batch = field(page, 'Product batch number')
  await batch.fill('X-1')
  await choose(page, 'Purchase', 'Oxuvar')
  await expect(batch).toHaveValue('X-1')
  await choose(page, 'Purchase', 'Apivar')
  await expect(batch).toHaveValue('L-77')
  await screenshot(page, 'treatment-pack')
  await field(page, 'Product').fill('Apiguard')
  await expect(button(page, 'Purchase: Not linked')).toBeVisible()
  await expect(batch).toHaveValue('')
})

test('a pack’s corrected name shows on its hive', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  const pack = aPack('Apivra', 'L-77')
  const account = await keeper([
    ...records,
    pack,
    aSpringTreatment(hives[0], { product: 'Apivra', purchaseId: pack.id }),
  ])
  await row(page, 'Orchard').waitFor()
  await page.goto(`/medicines/${pack.id}`)
  await field(page, 'Product').fill('Apivar')
  await button(page, 'Save').click()
  await button(page, 'Add purchase').waitFor()
  await page.goto(`/hive/${hives[0].id}`)
  await expect(row(page, 'Apivar')).toBeVisible()

  // From a device that had not heard of the correction.
  const late = aSpringTreatment(hives[0], { product: 'Apivra', purchaseId: pack.id })
  await account.push([late])
  await page.goto(`/hive/${hives[0].id}/treatment/${late.id}`)
  await expect(field(page, 'Product')).toHaveValue('Apivar')
  await button(page, 'Save').click()
  await expect(row(page, 'Apivar')).toHaveCount(2)
})

test('a longer withdrawal reaches hives that were moved or deleted, and their reports', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(5)
  const treatments = hives.map(hive => aSpringTreatment(hive))
  await keeper([...records, anApiary({ name: 'Heath' }), ...treatments])
  await row(page, 'Orchard').click()
  await row(page, 'Hive 2').click()
  await button(page, 'Edit hive').click()
  await choose(page, 'Apiary', 'Heath')
  await button(page, 'Save').click()
  await button(page, 'Edit hive').waitFor()
  await button(page, 'Back').click()
  await row(page, 'Hive 3').click()
  await button(page, 'Delete hive').click()
  await expect(page.getByRole('dialog')).toContainText('To restore it, tap “Deleted hives and')
  await button(page, 'Delete').click()

  // The keeper forgets the tick box at first, and comes back for it.
  await row(page, 'Hive 1').click()
  await row(page, 'Apivar').click()
  await field(page, 'Withdrawal days').fill('28')
  await expect(page.getByRole('checkbox', { name: /^Do the same.*\(4\)/ })).toBeVisible()
  await button(page, 'Save').click()
  await row(page, 'Apivar').click()
  await page.getByRole('checkbox', { name: /where they differ \(4\)/ }).click()
  await screenshot(page, 'treatment-align')
  await button(page, 'Save').click()
  await button(page, 'Edit hive').waitFor()

  await page.goto('/reports')
  await choose(page, 'Report', 'Treatment register')
  await choose(page, 'Apiary', 'Orchard')
  await dayField(page, 'From').fill('2025-01-01')
  await choose(page, 'Format', 'CSV')
  async function exported() {
    await button(page, 'Export').click()
    const csv = await downloadFrom(page, button(page, 'Export anyway'))
    const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true })
    return data.map(use => `${use.Hive}: ${use['Withdrawal (days)']}`)
  }
  expect(await exported()).toEqual(
    ['1', '2', '3 (deleted)', '4', '5'].map(name => `Hive ${name}: 28`),
  )
  await choose(page, 'Hive', 'Hive 3 (deleted)')
  expect(await exported()).toEqual(['Hive 3 (deleted): 28'])
  await screenshot(page, 'report-scope')

  await page.goto('/')
  await button(page, 'Deleted hives and apiaries').waitFor()
  await screenshot(page, 'restore-link')
  await button(page, 'Deleted hives and apiaries').click()
  await button(page, 'Restore Hive 3').click()
  await button(page, 'Back').click()
  await expect(row(page, 'Orchard')).toContainText('4 hives')
})

test('one unreadable file among chosen photos does not drop the rest', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  const visit = anInspection(hives[0])
  await keeper([...records, visit])
  await row(page, 'Orchard').waitFor()
  await page.goto(`/hive/${hives[0].id}/inspection/${visit.id}/edit`)
  const create = { width: 80, height: 60, channels: 3, background: '#c90' } as const
  const jpeg = await sharp({ create }).jpeg().toBuffer()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose photos').click()
  const photo = { name: 'comb.jpg', mimeType: 'image/jpeg', buffer: jpeg }
  const broken = { ...photo, buffer: Buffer.from('cut short') }
  const text = { ...broken, name: 'notes.txt', mimeType: 'text/plain' }
  await (await chooser).setFiles([photo, broken, text, photo])
  await expect(shown(page, 'could not be read or kept: 2 of 4')).toBeVisible()
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(2)
})
