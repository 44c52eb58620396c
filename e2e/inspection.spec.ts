import sharp from 'sharp'
import { anInspection, aSettings, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  field,
  goOffline,
  goOnline,
  heading,
  option,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { storedPhotoFiles } from './support/deviceStore'

const score = (page, value) => page.getByRole('img', { name: `Score ${value}`, exact: true })

async function openHive(page) {
  await row(page, 'Orchard').click()
  await row(page, 'Hive 1').click()
}

async function next(page, title) {
  await button(page, 'Next').click()
  await expect(heading(page, title)).toBeVisible()
}

async function choosePhotos(page, count) {
  const create = { width: 80, height: 60, channels: 3, background: '#c90' } as const
  const buffer = await sharp({ create }).jpeg().toBuffer()
  const files = Array.from({ length: count }, (_, n) => ({
    name: `${n}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }))
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose photos').click()
  await (await chooser).setFiles(files)
  await button(page, `Remove photo ${count}`).waitFor()
}

test('check 4: queen seen, brood, strength and temperament 5, and 0.5 mites per 100 score 100', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await openHive(page)
  await button(page, 'Inspect').click()
  await expect(shown(page, 'You need not find her')).toBeVisible()
  await option(page, 'Queen status', 'Queen seen').click()
  await screenshot(page, 'step-queen')
  await next(page, 'Brood')
  await option(page, 'Brood pattern', 5).click()
  await option(page, 'Eggs', 'Yes').click()
  await screenshot(page, 'step-brood')
  await next(page, 'Behaviour')
  await option(page, 'Temperament', 5).click()
  await next(page, 'Colony size')
  await option(page, 'Strength', 5).click()
  await field(page, 'Frames of bees').fill('10')
  await screenshot(page, 'step-bees')
  await next(page, 'Brood frames')
  await field(page, 'Brood frames').fill('6,5')
  await next(page, 'Stores')
  await field(page, 'Stores (kg)').fill('lots')
  await button(page, 'Next').click()
  await expect(shown(page, '“lots” is not a number.')).toBeVisible()
  await field(page, 'Stores (kg)').fill(' 2,5 ')
  await next(page, 'Varroa')
  await expect(field(page, 'Bees in the sample')).toHaveValue('300')
  await field(page, 'Mite count').fill('1')
  await field(page, 'Bees in the sample').fill('200')
  await field(page, 'Mite drop per day').fill('4')
  await next(page, 'Disease')
  await option(page, 'Disease signs', 'No').click()
  await next(page, 'Notes')
  await field(page, 'Notes').fill('Added a super')
  await next(page, 'Photos')
  await next(page, 'Date and time')
  await screenshot(page, 'step-when')
  await button(page, 'Save').click({ clickCount: 3 })

  await expect(score(page, 100)).toHaveCount(2)
  await expect(page.getByRole('status').getByText('Synced')).toBeVisible()
  await screenshot(page, 'hive')
  expect((await account.pull('inspection')).map(({ data }) => data)).toMatchObject([
    {
      mode: 'full',
      framesBees: 10,
      broodFrames: 6.5,
      eggsSeen: true,
      miteDropPerDay: 4,
      storesKg: 2.5,
      swarmCells: null,
      diseaseSigns: [],
      notes: 'Added a super',
    },
  ])

  await button(page, 'Inspect').click()
  await expect(button(page, 'Show hints')).toBeVisible()
  await expect(shown(page, 'You need not find her')).toHaveCount(0)
  await expect(page.getByRole('radio', { name: 'Queen seen' })).not.toBeChecked()
})

test('an unfinished inspection and its photos survive a restart offline, and are deleted together', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await goOffline(page)
  await openHive(page)
  await button(page, 'Inspect').click()
  await option(page, 'Queen status', 'Eggs seen').click()
  await button(page, 'Save').click()
  await option(page, 'Temperament', 4).click()
  await button(page, 'Save').click()
  await option(page, 'Strength', 3).click()
  for (const title of ['Brood frames', 'Stores', 'Varroa', 'Disease']) await next(page, title)
  await option(page, 'Disease signs', 'Yes').click()
  await page.getByRole('checkbox', { name: 'Suspected foulbrood' }).click()
  await expect(shown(page, 'Contact your bee inspector')).toBeInViewport()
  await screenshot(page, 'step-disease')
  await next(page, 'Notes')
  await next(page, 'Photos')
  await choosePhotos(page, 3)
  await button(page, 'Remove photo 1').click()
  await expect(button(page, 'Remove photo 3')).toHaveCount(0)
  await expect.poll(() => storedPhotoFiles(page)).toBe(2)

  await page.reload()
  await expect(shown(page, 'Unsaved answers from')).toBeVisible()
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2)
  await screenshot(page, 'step-photos')
  await button(page, 'Save').click()
  await expect(shown(page, 'Saved locally')).toBeVisible()
  await shown(page, 'Eggs seen · Temperament 4 · Strength 3').click()
  await expect(shown(page, 'Contact your bee inspector')).toBeVisible()
  await screenshot(page, 'inspection')

  await goOnline(page)
  await expect.poll(() => account.pull('photo'), { timeout: 40_000 }).toHaveLength(2)
  await button(page, 'Delete inspection').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'Nothing recorded yet')).toBeVisible()
  await expect.poll(() => account.pull('photo')).toHaveLength(0)
  expect(await account.pull('inspection')).toEqual([])
})

test('answers that are left unsaved say so', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await option(page, 'Queen seen', 'Yes').click()
  await button(page, 'Close').click()
  await expect(row(page, 'Hive 1')).toContainText('Unsaved answers')

  await row(page, 'Hive 1').click()
  await button(page, 'About the score').click()
  await screenshot(page, 'about-the-score')
  await button(page, 'Close').click()
  await button(page, 'Inspect').click()
  await option(page, 'Queen status', 'Eggs seen').click()
  await button(page, 'Back').click()
  await expect(page.getByRole('status')).toContainText('not saved yet')
  await screenshot(page, 'hive-unsaved')
})

test('looking through the steps leaves no unsaved answers', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  await keeper(records)
  await page.goto(`/hive/${hives[0].id}`)
  await button(page, 'Inspect').click()
  for (const title of ['Brood', 'Behaviour', 'Colony size', 'Brood frames']) await next(page, title)
  await button(page, 'Back').click()
  await expect(shown(page, 'Not inspected yet')).toBeVisible()
  await expect(shown(page, /Unsaved answers|not saved yet/)).toHaveCount(0)
})

test('a draft can be thrown away', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await openHive(page)
  await button(page, 'Inspect').click()
  await option(page, 'Queen status', 'Queenless').click()
  await next(page, 'Brood')
  await button(page, 'Back').click()
  await button(page, 'Inspect').click()
  await button(page, 'Start again').click()
  await button(page, 'Discard').click()
  await expect(option(page, 'Queen status', 'Queenless')).not.toBeChecked()
})

test('a Quick Log is corrected and back-dated, and what was not touched stays exact', async ({
  page,
  keeper,
}) => {
  const { apiary, hives } = anApiaryWithHives(1)
  const older = anInspection(hives[0], { at: daysAgo(9), temperament: 3, strength: 3 })
  const latest = anInspection(hives[0], { at: daysAgo(2), storesKg: 12.3456, temperament: 5 })
  const account = await keeper([aSettings({ units: 'imperial' }), apiary, ...hives, older, latest])
  const stored = async () =>
    (await account.pull('inspection')).find(({ id }) => id === latest.id).data
  await openHive(page)
  await shown(page, 'Temperament 5').click()
  await expect(shown(page, '27.2 lb')).toBeVisible()
  await button(page, 'Edit inspection').click()
  await screenshot(page, 'edit-inspection')
  await option(page, 'Strength', 5).click()
  await choosePhotos(page, 1)
  await button(page, 'Save').click()
  await expect.poll(stored).toMatchObject({ ...latest.data, strength: 5 })
  expect(await account.pull('photo')).toHaveLength(1)

  await button(page, 'Edit inspection').click()
  await button(page, 'Remove photo 1').click()
  await page.getByLabel('Date', { exact: true }).fill(daysAgo(-3).slice(0, 10))
  await button(page, 'Save').click()
  await expect(shown(page, 'This cannot be in the future.')).toBeVisible()
  await page.getByLabel('Date', { exact: true }).fill('2020-06-06')
  await field(page, 'Time').fill('2.30 pm')
  await button(page, 'Save').click()
  await expect.poll(stored).toMatchObject({ at: '2020-06-06T13:30:00.000Z' })
  expect(await account.pull('photo')).toEqual([])
  await button(page, 'Back').click()
  await expect(score(page, 73)).toHaveCount(2)
})

test('a discarded edit frees the photo files it added and keeps the saved one', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  await keeper([...records, anInspection(hives[0])])
  await goOffline(page)
  await openHive(page)
  await shown(page, / · Temperament /).click()
  await button(page, 'Edit inspection').click()
  await choosePhotos(page, 1)
  await button(page, 'Save').click()

  await button(page, 'Edit inspection').click()
  await button(page, 'Remove photo 1').click()
  await choosePhotos(page, 2)
  expect(await storedPhotoFiles(page)).toBe(3)
  await button(page, 'Back').click()
  await button(page, 'Discard').click()
  await expect.poll(() => storedPhotoFiles(page)).toBe(1)
  await page.reload()
  await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 80)
})

test('every row of the edit form starts at the same edge', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  await keeper([...records, anInspection(hives[0])])
  await openHive(page)
  await shown(page, / · Temperament /).click()
  await button(page, 'Edit inspection').click()
  await option(page, 'Strength', 5).waitFor()
  const edges = await page
    .getByRole('radiogroup')
    .or(button(page, 'Take photo'))
    .evaluateAll(all => all.map(it => it.getBoundingClientRect().left))
  expect(new Set(edges)).toEqual(new Set([8]))
})

test('the last Quick Log’s Undo does not follow into a full inspection', async ({
  page,
  keeper,
}) => {
  await keeper(anApiaryWithHives(1).records)
  await openHive(page)
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 4, 4)
  await button(page, 'Save').click()
  await button(page, 'Undo').waitFor()
  await button(page, 'Inspect').click()
  await button(page, 'Next').waitFor()
  // Sooner than the notice would go by itself.
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 3000 })
})
