import { writeFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { toBuffer as qrImage } from 'qrcode'
import sharp from 'sharp'
import { aHive, anApiary, anApiaryWithHives } from '@test/support/records'
import {
  answer,
  button,
  field,
  fromMenu,
  goOffline,
  heading,
  row,
  screenshot,
  shown,
} from './support/app'
import { pdfPageImages, pdfText, printFrom, readQr } from './support/documents'
import { test } from './support/fakeCamera'
import { gloveFaults } from './support/gloveAudit'

const DPI = 150
const tab = (page, name) => page.getByRole('tab', { name })

/** One label, cut from a printed A4 sheet. */
function cutTag(sheet, slot) {
  const dots = mm => Math.round((mm * DPI) / 25.4)
  return sharp(sheet)
    .extract({
      left: dots(4.65 + (slot % 2) * 101.6),
      top: dots(13.1 + Math.floor(slot / 2) * 67.7),
      width: dots(99.1),
      height: dots(67.7),
    })
    .toBuffer()
}

test('check 7: a printed tag opens its hive offline, and a foreign code shows the error', async ({
  page,
  context,
  server,
  keeper,
  pointCameraAt,
}) => {
  const elsewhere = []
  context.on('request', request => {
    if (request.url().startsWith('http') && !request.url().startsWith(server.url)) {
      elsewhere.push(request.url())
    }
  })
  const { apiary, hives, records } = anApiaryWithHives(17)
  const awkward = aHive(apiary, { name: 'Warré <b>by</b> the Walnut & Windbreak' })
  await keeper([...records, awkward, aHive(apiary, { name: 'Lost swarm', status: 'dead' })])
  await goOffline(page)

  await row(page, 'Orchard').click()
  await fromMenu(page, 'Print hive tags')
  await screenshot(page, 'tags-sheet')
  const pdf = await printFrom(page, button(page, 'Print 18 tags'))
  if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/tags.pdf`, pdf)
  const { qrCode } = hives[9].data
  expect(pdfText(pdf)).toContain(`${qrCode.slice(0, 5)}-${qrCode.slice(5)}`)
  expect(pdfText(pdf)).toContain('<b>by</b>')
  const sheets = pdfPageImages(pdf, DPI)
  expect(sheets).toHaveLength(3)
  for (const [n, hive] of [...hives, awkward].entries()) {
    expect(await readQr(await cutTag(sheets[Math.floor(n / 8)], n % 8))).toBe(hive.data.qrCode)
  }

  await pointCameraAt(await qrImage(aHive(apiary).data.qrCode, { width: 300 }))
  await page.goto('/scan')
  await expect(page.getByRole('alert')).toContainText('Not a hive in your account')
  await screenshot(page, 'scan-foreign')
  const stream = await page.locator('video').evaluateHandle(video => video.srcObject)
  await tab(page, 'More').click()
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false)

  await pointCameraAt(await cutTag(sheets[1], 1))
  await tab(page, 'Scan').click()
  await expect(heading(page, 'Hive 10')).toBeVisible()
  await expect(page.locator('video')).toHaveCount(0)
  await pointCameraAt(null)
  await button(page, 'Back').click()
  await expect(field(page, 'Enter code')).toBeVisible()
  expect(elsewhere).toEqual([])
})

test('with the camera denied, a typed code opens the hive', async ({ page, keeper }) => {
  const { apiary, records } = anApiaryWithHives(1)
  await keeper([...records, aHive(apiary, { name: 'Blue', qrCode: '7KQ4MXC9HT' })])
  await tab(page, 'Scan').click()
  await expect(shown(page, 'turned off for this app')).toBeVisible()
  await field(page, 'Enter code').fill('7KQ4M-XC9HX')
  await button(page, 'Open hive').click()
  await expect(page.getByRole('alert')).toHaveText('Not a hive in your account')
  await screenshot(page, 'scan-denied')
  await field(page, 'Enter code').fill(' 7kq4m - xc9ht ')
  await field(page, 'Enter code').press('Enter')
  await expect(heading(page, 'Blue')).toBeVisible()

  await page.goto(`/apiary/${apiary.id}`)
  await button(page, 'Start round').click()
  await button(page, '1 of 2, Jump to a hive').click()
  await button(page, 'Scan').click()
  await expect(page.getByRole('alert')).toContainText('Go back and choose the hive')
  expect(await gloveFaults(page)).toEqual([])
})

test('in a round, a scan jumps to that hive’s Quick Log', async ({
  page,
  keeper,
  pointCameraAt,
}) => {
  const { hives, records } = anApiaryWithHives(5)
  const heath = anApiary({ name: 'Heath' })
  const visitor = aHive(heath, { name: 'Big Meadow Warré by the Walnut Windbreak' })
  const account = await keeper([...records, heath, visitor])
  const aimAt = async hive => pointCameraAt(await qrImage(hive.data.qrCode, { width: 300 }))
  await row(page, 'Orchard').click()
  await button(page, 'Start round').click()
  await button(page, '1 of 5, Jump to a hive').click()
  await screenshot(page, 'round-jump')

  await aimAt(visitor)
  await button(page, 'Scan').click()
  await expect(page.getByRole('alert')).toContainText('is not in this round')
  await screenshot(page, 'round-scan')
  expect(await gloveFaults(page)).toEqual([])
  await button(page, `Quick Log: ${visitor.data.name}`).click()
  await expect(page.locator('video')).toHaveCount(0)
  await aimAt(hives[3])
  await button(page, 'Close').click()
  await expect(heading(page, 'Hive 4')).toBeVisible()
  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await expect(heading(page, 'Hive 5')).toBeVisible()
  await expect
    .poll(async () => (await account.pull('inspection')).map(({ data }) => data.hiveId))
    .toEqual([hives[3].id])

  await button(page, 'Close').click()
  await button(page, 'Back').click()
  await aimAt(hives[1])
  await tab(page, 'Scan').click()
  await expect(button(page, '2 of 5, Jump to a hive')).toBeVisible()

  await pointCameraAt(null)
  await button(page, 'Close').click()
  await expect(shown(page, 'A round of Orchard is under way')).toBeVisible()
  await screenshot(page, 'scan-in-round')
  await button(page, 'End round').click()
  await field(page, 'Enter code').fill(hives[1].data.qrCode)
  await button(page, 'Open hive').click()
  await expect(page).toHaveURL(new RegExp(`/hive/${hives[1].id}`))
})
