import { writeFileSync } from 'node:fs'
import Papa from 'papaparse'
import { dayOf } from '@/domain/time/days'
import { anApiary, anInspection, anApiaryWithHives, record } from '@test/support/records'
import { answer, button, choose, row, screenshot, shown } from './support/app'
import { downloadFrom, pdfPageImages, pdfText, printFrom } from './support/documents'
import { expect, test } from './support/fixtures'

const NOTE = '=1+1 Warré, "calm"\n<b>second</b> line'

function aSeason() {
  const { hives, records } = anApiaryWithHives(40)
  const pack = record('medicinePurchase', {
    product: 'Apivar',
    batchOfProduct: 'L77',
    at: '2026-04-02',
    quantity: '80 strips',
    supplierName: 'Farm shop',
    supplierAddress: '',
    receipt: 'R-1041',
  })
  const ofHive = ({ id: hiveId }) => [
    anInspection(
      { id: hiveId },
      { at: '2026-05-10T09:00:00Z', notes: NOTE, miteCount: 9, diseaseSigns: ['unspecified'] },
    ),
    record('treatment', {
      hiveId,
      product: 'Apivar',
      activeIngredient: 'amitraz',
      dose: '2 strips',
      method: 'Hung between brood frames',
      batchOfProduct: '',
      startAt: '2026-05-18',
      endAt: '2026-06-01',
      withdrawalDays: 14,
      purchaseId: pack.id,
    }),
    record('harvest', {
      hiveId,
      at: '2026-06-10',
      weightKg: 12.5,
      honeyType: 'Spring blossom',
      batchId: 'spring',
    }),
    record('sale', {
      at: '2026-07-01',
      qty: 3,
      unitPrice: 650,
      cost: 400,
      currency: 'GBP',
      description: 'Market stall',
    }),
  ]
  return [...records, pack, ...hives.flatMap(ofHive)]
}

async function openReports(page) {
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Reports').click()
  await page.getByLabel('From', { exact: true }).fill('2026-01-01')
  await page.getByLabel('To', { exact: true }).fill('2026-12-31')
}

function keep(name, content) {
  if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/${name}`, content)
}

test('check 10: the register’s CSV has a row for each treatment, with product, dates, dose and withdrawal end', async ({
  page,
  context,
  keeper,
}) => {
  await keeper(aSeason())
  await openReports(page)
  await choose(page, 'Report', 'Treatment register')
  await choose(page, 'Format', 'CSV')
  await screenshot(page, 'reports')
  await button(page, 'Export').click()
  await expect(shown(page, 'Supplier’s address')).toBeVisible()
  await screenshot(page, 'report-gaps')
  const { data } = Papa.parse(await downloadFrom(page, button(page, 'Export anyway')), {
    header: true,
    skipEmptyLines: true,
  })
  const expected = {
    Product: 'Apivar',
    Start: '2026-05-18',
    End: '2026-06-01',
    Dose: '2 strips',
    'Withdrawal ends': '2026-06-15',
  }
  expect(data).toMatchObject(Array(40).fill(expected))

  await context.setOffline(true)
  await choose(page, 'Report', 'Inspections')
  const csv = await downloadFrom(page, button(page, 'Export'))
  keep('inspections.csv', csv)
  expect(csv).toContain('Disease signs')
  expect(csv).not.toMatch(/diseaseSign\.|queenStatus\./)
})

test('a visit stays under its apiary after the hive is moved', async ({ page, keeper }) => {
  await keeper([...anApiaryWithHives(1).records, anApiary({ name: 'Heath' })])
  async function logVisit(apiary, strength) {
    await page.goto('/')
    await row(page, apiary).click()
    await button(page, 'Quick Log: Hive 1').click()
    await answer(page, 'Yes', 3, strength)
    await button(page, 'Save').click()
    await expect(button(page, 'Start round')).toBeVisible()
  }
  await logVisit('Orchard', 2)
  await row(page, 'Hive 1').click()
  await button(page, 'Edit hive').click()
  await choose(page, 'Apiary', 'Heath')
  await button(page, 'Save').click()
  await expect(button(page, 'Inspect')).toBeVisible()
  await logVisit('Heath', 4)

  await page.goto('/')
  await openReports(page)
  await page.getByLabel('To', { exact: true }).fill(dayOf(Date.now()))
  await choose(page, 'Format', 'CSV')
  const csv = await downloadFrom(page, button(page, 'Export'))
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Apiary: 'Orchard', 'Strength (1–5)': '2' },
    { Apiary: 'Heath', 'Strength (1–5)': '4' },
  ])
})

test('an account without Pro and with 40 hives prints every report', async ({ page, keeper }) => {
  await keeper(aSeason())
  await openReports(page)
  const reports = {
    Inspections: '<b>',
    'Treatment register': 'R-1041',
    Harvests: 'Spring blossom',
    Sales: '15.5',
  }
  for (const [name, text] of Object.entries(reports)) {
    await choose(page, 'Report', name)
    const hasGaps = name === 'Treatment register'
    if (hasGaps) await button(page, 'Export').click()
    const pdf = await printFrom(page, button(page, hasGaps ? 'Export anyway' : 'Export'))
    expect(pdfText(pdf)).toContain(text)
    const pages = pdfPageImages(pdf, 60)
    expect(pages.length).toBeGreaterThan(1)
    pages.forEach((image, n) => keep(`report-${name}-${n}.png`, image))
  }
})
