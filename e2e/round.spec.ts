import sharp from 'sharp'
import { anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  heading,
  option,
  row,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { chosen, countTaps, startRound, stopTime } from './support/round'

const QUEEN = ['Yes', 'No', 'Unsure']
const answersFor = n => [QUEEN[n % 3], (n % 5) + 1, ((n * 2) % 5) + 1]

test('20 hives take 81 taps offline, through a kill, and reach a second device', async ({
  page,
  context,
  keeper,
  secondDevice,
}) => {
  const taps = await countTaps(context)
  const { hives, records } = anApiaryWithHives(20)
  const account = await keeper(records)
  await goOffline(page)
  await row(page, 'Orchard').click()
  await button(page, 'Start round').waitFor()
  taps.count = 0
  await button(page, 'Start round').click()

  let phone = page
  for (let n = 1; n <= 20; n++) {
    const [queen, temperament, strength] = answersFor(n)
    await expect(heading(phone, `Hive ${n}`)).toBeVisible()
    await expect(chosen(phone)).toHaveCount(0)
    await option(phone, 'Queen seen', queen).click()
    if (n === 11) {
      await option(phone, 'Temperament', 1).hover()
      await phone.close()
      phone = await context.newPage()
      await phone.goto('/')
      await expect(shown(phone, '11 of 20')).toBeVisible()
      await expect(option(phone, 'Queen seen', queen)).toBeChecked()
    }
    await option(phone, 'Temperament', temperament).click()
    await option(phone, 'Strength', strength).click()
    await button(phone, 'Save').click()
  }
  await expect(heading(phone, '20 of 20 logged')).toBeVisible()
  await expect(shown(phone, 'Waiting to sync: 20')).toBeVisible()
  expect(taps.count).toBe(81)

  await goOnline(phone)
  await expect(shown(phone, 'Everything is synced')).toBeVisible({ timeout: 30_000 })
  expect(await account.pull('inspection')).toHaveLength(20)
  const other = await secondDevice(account)
  const words = { Yes: 'Queen seen', No: 'Queen not seen', Unsure: 'Unsure of queen' }
  for (const [index, hive] of hives.entries()) {
    const [queen, temperament, strength] = answersFor(index + 1)
    await other.goto(`/hive/${hive.id}`)
    await expect(shown(other, / · Temperament /)).toHaveText([
      `${words[queen]} · Temperament ${temperament} · Strength ${strength}`,
    ])
  }
})

test('"Same as last time" makes a hive three taps, and never answers for the queen', async ({
  page,
  context,
  keeper,
}) => {
  const taps = await countTaps(context)
  const { hives, records } = anApiaryWithHives(3)
  await keeper([...records, ...hives.map(hive => anInspection(hive, { at: daysAgo(8) }))])
  await row(page, 'Orchard').click()
  await button(page, 'Start round').waitFor()
  taps.count = 0
  await button(page, 'Start round').click()
  for (const { data } of hives) {
    await expect(heading(page, data.name)).toBeVisible()
    await button(page, 'Same as last time').click()
    await expect(chosen(page)).toHaveText([/^4/, /^3/])
    await option(page, 'Queen seen', 'Yes').click()
    await button(page, 'Save').click()
  }
  await expect(heading(page, '3 of 3 logged')).toBeVisible()
  expect(taps.count).toBe(1 + 3 * 3)
})

test('a double tap neither saves twice nor answers for the next hive, and Undo corrects', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(2).records)
  await startRound(page)
  await answer(page, 'Yes', 2, 2)
  const controls = () =>
    page.getByRole('radio').evaluateAll(all => all.map(it => it.getBoundingClientRect().toJSON()))
  const before = await controls()
  // Stops time, so that a slow machine cannot turn the stray taps into deliberate ones.
  await stopTime(page)
  await button(page, 'Save').dblclick()
  await expect(heading(page, 'Hive 2')).toBeVisible()
  await page.mouse.click(before[0].x + 30, before[0].y + 30)
  await page.clock.resume()
  await expect(chosen(page)).toHaveCount(0)
  expect(await controls()).toEqual(before)
  await expect(page.getByRole('status')).toContainText('Hive 1')

  await button(page, 'Undo').click()
  await expect(heading(page, 'Hive 1')).toBeVisible()
  await expect(chosen(page)).toHaveCount(3)
  await option(page, 'Strength', 5).click()
  await button(page, 'Save').click()
  await expect
    .poll(async () => (await account.pull('inspection')).map(({ data }) => data.strength))
    .toEqual([5])
})

test('a button lights as it is touched, not after a delay', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await startRound(page)
  const save = button(page, 'Save')
  await save.hover()
  const atRest = await save.evaluate(element => getComputedStyle(element).backgroundColor)
  await stopTime(page)
  await page.mouse.down()
  await expect(save).not.toHaveCSS('background-color', atRest)
})

test('the next round follows the order last walked', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(3).records)
  await startRound(page)
  await button(page, '1 of 3, Jump to a hive').click()
  await button(page, 'Hive 3').click()
  for (const name of ['Hive 3', 'Hive 1', 'Hive 2']) {
    await expect(heading(page, name)).toBeVisible()
    await answer(page, 'Yes', 4, 4)
    await button(page, 'Save').click()
  }
  await button(page, 'Finish').click()
  await button(page, 'Start round').click()
  await expect(heading(page, 'Hive 3')).toBeVisible()
  await expect(shown(page, '1 of 3')).toBeVisible()
})

test('dictated notes and an upright photo without GPS tags survive a reload and are saved', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  const said = 'queen seen, temperament four, strength 3, drones about'
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: '#c90' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer()
  await startRound(page)
  await button(page, 'Notes').click()
  await field(page, 'Notes').fill(said)
  await button(page, 'Done').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Photo').click()
  await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
  await button(page, 'Photo, added').click()
  await page.locator('img[src^="blob:"]').waitFor()

  await page.reload()
  await expect(chosen(page)).toHaveText([/^Yes/, /^4/, /^3/])
  await button(page, 'Photo, added').click()
  const bytes = await page
    .locator('img[src^="blob:"]')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())])
  const { width, height, exif } = await sharp(Buffer.from(bytes)).metadata()
  expect({ width, height, exif }).toEqual({ width: 1365, height: 2048, exif: undefined })
  await button(page, 'Done').click()
  await button(page, 'Save').click()
  await expect(heading(page, '1 of 1 logged')).toBeVisible()
  await expect.poll(() => account.pull('photo')).toMatchObject([{ data: { width, height } }])
  expect(await account.pull('inspection')).toMatchObject([
    { data: { notes: said, queenStatus: 'seen', temperament: 4, strength: 3 } },
  ])
})

test('a round closed after only a Skip offers to resume, not to start', async ({
  page,
  keeper,
}) => {
  await keeper(anApiaryWithHives(2).records)
  await startRound(page)
  await button(page, 'Skip').click()
  await button(page, 'Close').click()
  await button(page, 'Resume round').click()
  await expect(heading(page, 'Hive 2')).toBeVisible()
})

test('a round left open last week is not reopened, and the next leaves no hive out', async ({
  page,
  keeper,
}) => {
  await keeper(anApiaryWithHives(2).records)
  await goOffline(page)
  await startRound(page)
  await answer(page, 'Yes', 4, 4)
  await button(page, 'Save').click()
  await option(page, 'Queen seen', 'Yes').hover()
  await page.clock.setSystemTime(daysAgo(-7))
  await page.goto('/')
  await startRound(page)
  await expect(heading(page, 'Hive 1')).toBeVisible()
})

test('a hive logged in this round says so, until the round has grown stale', async ({
  page,
  keeper,
}) => {
  await page.clock.install()
  await keeper(anApiaryWithHives(2).records)
  await goOffline(page)
  await startRound(page)
  await answer(page, 'Yes', 4, 4)
  await button(page, 'Save').click()
  await button(page, '2 of 2, Jump to a hive').click()
  await button(page, 'Hive 1, logged').click()
  await expect(page.getByTestId('brief')).toContainText('Already logged')

  await page.clock.setSystemTime(daysAgo(-7))
  await page.clock.fastForward(10_000)
  await expect(button(page, 'Start round')).toBeVisible({ timeout: 30_000 })
  await expect(button(page, 'Undo')).toHaveCount(0)
  await button(page, 'Start round').click()
  await expect(heading(page, 'Hive 1')).toBeVisible()
  await expect(button(page, 'Undo')).toHaveCount(0)
  await expect(page.getByTestId('brief')).not.toContainText('Already logged')
})
