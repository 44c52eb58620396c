import { writeFileSync } from 'node:fs'
import sharp from 'sharp'
import { aBatch, aHarvest, aLabel } from '@test/support/honey'
import { aSettings, anApiaryWithHives, record } from '@test/support/records'
import { button, choose, field, goOffline, row, screenshot, shown } from './support/app'
import { pdfPageImages, pdfText, printFrom, readQr } from './support/documents'
import { expect, test } from './support/fixtures'
import { dayField, fill, signInAsPro } from './support/honey'

const DPI = 400
const dots = mm => Math.round((mm * DPI) / 25.4)
const FIRST_LABEL = { left: dots(4.65), top: dots(15.15), width: dots(99.1), height: dots(38.1) }

const firstLabel = pdf => sharp(pdfPageImages(pdf, DPI)[0]).extract(FIRST_LABEL).png().toBuffer()
const preview = page => page.getByRole('group', { name: 'Label preview' })

/** The height in millimetres of the lowest line's first figure, on a label aligned left. */
async function figureHeight(label) {
  const strip = { left: dots(5.5), top: 0, width: dots(3), height: FIRST_LABEL.height }
  const pixels = await sharp(label).extract(strip).greyscale().raw().toBuffer()
  const inked = Array.from({ length: strip.height }, (_, y) =>
    pixels.subarray(y * strip.width, (y + 1) * strip.width).some(shade => shade < 128),
  )
  const bottom = inked.lastIndexOf(true)
  return ((bottom - inked.lastIndexOf(false, bottom)) * 25.4) / DPI
}

/** The values on the buyers' page after the month, once the server holds such a label. */
async function publishedWith(page, account, label) {
  await expect.poll(() => account.pull('label')).toMatchObject([{ data: label }])
  const [{ data }] = await account.pull('batchNumber')
  const html = await (await page.request.get(`/honey/${data.publicToken}/`)).text()
  const values = [...html.matchAll(/<dd>(.*?)<\/dd>/g)].map(it => it[1])
  expect(values[0]).toBe('2025-001')
  return values.slice(3)
}

async function correctKeeper(page, name) {
  const studio = page.url()
  await page.goto('/settings/keeper')
  await fill(page, { 'Keeper’s name': name })
  await button(page, 'Save').click()
  await expect(shown(page, 'Synced')).toBeVisible()
  await page.goto(studio)
}

async function openStudio(page, server, extra = _batch => []) {
  const { apiary, hives } = anApiaryWithHives(1)
  const batch = aBatch({ honeyType: 'Wildflower' })
  const settings = aSettings({ keeperName: 'Ann & <Bees>', keeperAddress: '4 Mill Lane\nWantage' })
  const account = await signInAsPro(page, server, [
    settings,
    apiary,
    ...hives,
    batch,
    aHarvest(hives[0], batch),
    ...extra(batch),
  ])
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Harvests and batches').click()
  await row(page, 'Batch 2025-001').click()
  await button(page, 'Label studio').click()
  return account
}

test('check 12: the label shows the batch number, and its QR code opens the buyers’ page', async ({
  page,
  server,
  browser,
}) => {
  await openStudio(page, server)
  await expect(field(page, 'Producer’s address')).toHaveValue('4 Mill Lane, Wantage')
  await fill(page, { 'Net weight': '340', 'Country of origin': 'UK', Region: 'Oxfordshire' })
  await dayField(page, 'Best before').fill('2027-06-10')
  await expect(preview(page)).toContainText('L2025-001')
  await preview(page).getByRole('img').locator('path').waitFor()
  await expect(preview(page)).toBeInViewport({ ratio: 1 })
  await screenshot(page, 'label-studio')

  await button(page, 'Print labels').click()
  await expect(page.getByRole('dialog')).toContainText('only works on this machine or network')
  await screenshot(page, 'label-address')
  const pdf = await printFrom(page, button(page, 'Print anyway'))
  const text = pdfText(pdf)
  expect(text.match(/L2025-001/g)).toHaveLength(14)
  for (const line of await preview(page).locator('text').allTextContents())
    expect(text).toContain(line)
  expect(pdfPageImages(pdf, 20)).toHaveLength(1)

  await screenshot(page, 'label-printed')
  await button(page, 'Yes, printed').click()
  const url = await readQr(await firstLabel(pdf))
  expect(url).toContain(`${server.url}/honey/`)
  await page.setViewportSize({ width: 640, height: 1100 })
  await expect.poll(async () => readQr(await preview(page).screenshot())).toBe(url)

  await expect.poll(async () => (await page.request.get(url)).text()).toContain('Oxfordshire')
  const buyer = await browser.newPage({ javaScriptEnabled: false })
  await buyer.goto(url)
  for (const fact of ['2025-001', 'Wildflower', 'June 2025', 'Ann & <Bees>', 'Oxfordshire'])
    await expect(buyer.getByText(fact, { exact: true })).toBeVisible()
  await screenshot(buyer, 'provenance')
  await buyer.close()
})

test('a cancelled print publishes nothing, and a printed label follows corrections', async ({
  page,
  server,
}) => {
  const account = await openStudio(page, server)
  await fill(page, { 'Net weight': '500', 'Country of origin': 'UK', 'Product name': 'June gold' })
  await dayField(page, 'Best before').fill('2025-06-09')
  await button(page, 'Print labels').click()
  await expect(shown(page, 'This must be after the harvest.')).toBeVisible()
  await dayField(page, 'Best before').fill('2027-06-10')
  await choose(page, 'Weight unit', 'Ounces')
  await expect(field(page, 'Net weight')).toHaveValue('17.64')
  await screenshot(page, 'label-worded')
  await choose(page, 'Weight unit', 'Grams')
  await expect(field(page, 'Net weight')).toHaveValue('500')

  await button(page, 'Print labels').click()
  await button(page, 'Cancel').click()
  await button(page, 'Back').click()
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?')
  await button(page, 'Cancel').click()
  expect(await account.pull('label')).toEqual([])
  async function print() {
    await button(page, 'Print labels').click()
    await printFrom(page, button(page, 'Print anyway'))
  }
  await print()
  await button(page, 'Not printed').click()
  await expect(field(page, 'Product name')).toHaveValue('June gold')
  expect(await publishedWith(page, account, { productName: 'June gold' })).toEqual([])

  // The app is closed before the answer.
  await print()
  await page.reload()
  await expect(field(page, 'Product name')).toHaveValue('June gold')
  await screenshot(page, 'label-unpublished')
  await button(page, 'Update the buyers’ page').click()
  await expect(shown(page, 'does not match this label')).toBeHidden()
  await correctKeeper(page, 'Ann Bright')
  await expect(preview(page)).toContainText(/June gold.*Ann Bright/)
  const printed = ['Ann Bright', 'UK']
  expect(await publishedWith(page, account, { published: { country: 'UK' } })).toEqual(printed)

  await fill(page, { 'Net weight': '250' })
  await print()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await fill(page, { Region: 'Kent' })
  await print()
  await expect(page.getByRole('dialog')).toContainText('Ann Bright · Kent · UK')
  await button(page, 'Not printed').click()
  expect(await publishedWith(page, account, { region: 'Kent' })).toEqual(printed)
})

test('a label of the first release follows corrections with no reprint', async ({
  page,
  server,
}) => {
  const copies = { producerName: 'Ann & <Bees>', producerAddress: '4 Mill Lane, Wantage' }
  const account = await openStudio(page, server, batch => [aLabel(batch, copies)])
  const [harvest] = await account.pull('harvest')
  await account.push([
    record('harvest', { ...harvest.data, honeyType: 'Lime' }, { id: harvest.id }),
  ])
  await correctKeeper(page, 'Ann Bright')
  await expect(preview(page)).toContainText(/Lime honey.*Ann Bright/)
  expect((await publishedWith(page, account, { producerName: null }))[0]).toBe('Ann Bright')
})

test.describe('with a public address', () => {
  test.use({ settings: { PUBLIC_URL: 'https://bees.example.org' } })

  test('each template prints offline, with figures of the legal height', async ({
    page,
    server,
  }) => {
    await openStudio(page, server, batch => [aLabel(batch)])
    await button(page, 'Print labels').waitFor()
    await goOffline(page)
    await page.reload()
    async function print(name) {
      const label = await firstLabel(await printFrom(page, button(page, 'Print labels')))
      if (process.env.SCREENSHOTS)
        writeFileSync(`${process.env.SCREENSHOTS}/printed-${name}.png`, label)
      expect(await readQr(label)).toMatch(/^https:\/\/bees\.example\.org\/honey\/[\w-]{28}$/)
      return label
    }

    for (const [grams, least] of [
      [113, 3],
      [454, 4],
      [1360, 6],
    ]) {
      await fill(page, { 'Net weight': String(grams) })
      const height = await figureHeight(await print(grams))
      expect(height).toBeGreaterThanOrEqual(least)
      expect(height).toBeLessThan(least * 1.15)
    }
    await fill(page, { 'Net weight': '454' })
    await choose(page, 'Sold in', 'United States')
    expect(await figureHeight(await print('us'))).toBeGreaterThanOrEqual(25.4 / 8)
    for (const template of ['Classic frame', 'Honey band']) {
      await choose(page, 'Template', template)
      await print(template)
    }

    await expect(shown(page, 'bottom 30% of a label')).toBeHidden()
    await fill(page, { 'Net weight': '500' })
    await expect(shown(page, 'bottom 30% of a label')).toBeVisible()

    await fill(page, { 'Producer’s address': 'The Old Rectory, Church Lane, '.repeat(7) })
    await button(page, 'Print labels').click()
    await expect(shown(page, 'does not fit at its legal size')).toHaveCount(2)
  })
})
