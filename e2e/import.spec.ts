import { readFileSync } from 'node:fs'
import AxeBuilder from '@axe-core/playwright'
import { createAccount } from '@test/support/account'
import { aPhoto, comb, download, upload } from '@test/support/photos'
import { anApiaryWithHives, anInspection, aSettings } from '@test/support/records'
import { workbook } from '@test/support/workbook'
import { button, choose, goOffline, row, screenshot, shown } from './support/app'
import { chooseFile } from './support/chooseFile'
import { expect, test } from './support/fixtures'

test('a sheet saved by Excel is imported offline, only once, and undone', async ({
  page,
  keeper,
}) => {
  const account = await keeper([aSettings()])
  await page.setViewportSize({ width: 360, height: 640 })
  await goOffline(page)
  const rows = Array.from({ length: 7 }, (_, n) => `1${n}.05.2024;${n + 1};QR;6,5;sonnig;schön`)
  const text = [
    'Stockkarte',
    'Datum;Volk;Königin;Brutwaben;Wetter;Notizen',
    ...rows,
    'Summe;;;45,5',
  ]
  const file = Buffer.from(text.join('\r\n'), 'latin1')

  await button(page, 'Import').click()
  await chooseFile(page, 'photo.jpg', await (await comb(80, 60)).toBuffer())
  await expect(page.getByRole('alert')).toContainText('This file cannot be read')
  await screenshot(page, 'import-start')
  await chooseFile(page, 'Stockkarte.csv', file)
  await expect(shown(page, 'Row 10: “Summe” is not a date')).toBeVisible()
  await expect(shown(page, /come in archived.*: 1, 2$/)).toBeVisible()
  await screenshot(page, 'import-preview')
  await button(page, 'Import 7 rows').click()
  await expect(shown(page, 'Import finished')).toBeVisible()
  await screenshot(page, 'import-done')

  await page.context().setOffline(false)
  await page.reload()
  await expect.poll(async () => (await account.pull('inspection')).length).toBe(7)
  expect((await account.pull('inspection'))[0].data).toMatchObject({
    queenStatus: 'eggs_only',
    broodFrames: 6.5,
    notes: 'schön\nWetter: sonnig',
  })
  await chooseFile(page, 'Stockkarte.csv', file)
  await expect(shown(page, 'Already in your log: 7')).toBeVisible()
  await expect(button(page, 'Import 0 rows')).toBeDisabled()
  await button(page, 'Cancel').click()

  await button(page, 'Undo import').click()
  await button(page.getByRole('dialog'), 'Undo import').click()
  await expect(shown(page, 'Import undone')).toBeVisible()
  await expect.poll(() => account.pull('apiary')).toEqual([])
  expect(await account.pull('inspection')).toEqual([])
})

test('a workbook’s doubts are asked about, and its scale can be turned round', async ({
  page,
  keeper,
}) => {
  const { records, hives } = anApiaryWithHives(1)
  const account = await keeper(records)
  await page.setViewportSize({ width: 360, height: 640 })
  await page.getByRole('tab', { name: 'More' }).click()
  await row(page, 'Import').click()
  const sheet = [
    ['Date', 'Hive', 'Temper', 'Stores'],
    ['03/04', 'hive 1', 1, 10],
  ]
  await chooseFile(page, 'bees.xlsx', workbook({ Old: sheet, New: sheet }))
  await choose(page, 'Sheet', 'New')
  await expect(button(page, 'Import 1 row')).toBeDisabled()
  await screenshot(page, 'import-questions')
  await choose(page, 'Which day is 03/04\\?', 'March')
  await choose(page, 'Year of 03/04', '2023')
  await choose(page, 'Unit of “Stores”', 'lb')
  await row(page, 'Temper').click()
  await page.getByRole('checkbox', { name: 'Backward' }).click()
  await expect(shown(page, '1 → 5 Calm')).toBeVisible()
  await screenshot(page, 'import-column')
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([])
  await button(page, 'Import 1 row').click()
  await button(page, 'Apiaries').click()
  await expect(row(page, 'Orchard')).toBeVisible()

  await expect.poll(() => account.pull('inspection')).toHaveLength(1)
  expect((await account.pull('inspection'))[0].data).toMatchObject({
    hiveId: hives[0].id,
    at: expect.stringContaining('2023-03-04'),
    temperament: 5,
    storesKg: expect.closeTo(4.536),
  })
})

test('"Download my data" comes into another account with its photos', async ({
  page,
  keeper,
  server,
  secondDevice,
}) => {
  const { records, hives } = anApiaryWithHives(1)
  const inspection = anInspection(hives[0])
  const photo = aPhoto(inspection)
  const old = await keeper([...records, inspection, photo])
  await upload(server.url, old, photo.id, await (await comb(320, 240)).toBuffer())
  await page.goto('/settings')
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ])

  const account = await createAccount(server.url, [aSettings()])
  const other = await secondDevice(account)
  await other.goto('/import')
  await chooseFile(other, saved.suggestedFilename(), readFileSync(await saved.path()))
  await expect(shown(other, 'Photos: 1')).toBeVisible()
  await other.getByRole('button', { name: /^Import \d records/ }).click()
  await expect.poll(async () => (await download(server.url, account, photo.id)).status).toBe(200)
  expect(await account.pull('hive')).toEqual(hives)
})
