import Papa from 'papaparse'
import sharp from 'sharp'
import { anApiary, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { dayOf } from '@/domain/time/days'
import {
  button,
  choose,
  field,
  goOffline,
  goOnline,
  heading,
  row,
  screenshot,
  shown,
} from './support/app'
import { downloadFrom } from './support/documents'
import { expect, test } from './support/fixtures'

const radio = (page, name) => page.getByRole('radio', { name, exact: true })
const scores = page => page.getByRole('img', { name: /score/i })
const setDate = (page, age) => page.getByLabel('Date', { exact: true }).fill(dayOf(daysAgo(age)))

async function begin(page, kind) {
  await button(page, 'Record work').click()
  await radio(page, kind).click()
}

async function deleteEntry(page, title) {
  await row(page, title).click()
  await button(page, 'Delete entry').click()
  await button(page, 'Delete').click()
}

test('feeding 30 hives takes 6 taps from the list of apiaries, and changes no score', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(30)
  const account = await keeper([
    ...records,
    ...hives.map(hive => anInspection(hive, { at: daysAgo(3) })),
  ])
  await row(page, 'Orchard').waitFor()
  await goOffline(page)
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 }
    addEventListener('pointerdown', () => counter.count++, true)
    return counter
  })
  await row(page, 'Orchard').click()
  await expect(scores(page).first()).toHaveAccessibleName(/77/)
  await begin(page, 'Fed')
  await radio(page, 'Syrup').click()
  await field(page, 'Amount per hive (L)').click()
  await page.keyboard.type('2,5')
  await screenshot(page, 'work-many')
  await button(page, 'Save').click()
  await expect(heading(page, 'Orchard')).toBeVisible()
  expect(await taps.jsonValue()).toEqual({ count: 6 })

  await row(page, 'Hive 1').click()
  await expect(scores(page).first()).toHaveAccessibleName(/77/)
  await expect(shown(page, 'Feeds this season: 1 · Syrup 2.5 L')).toBeVisible()
  await begin(page, 'Fed')
  await expect(field(page, 'Amount per hive (L)')).toHaveValue('2.5')

  await goOnline(page)
  await expect.poll(async () => (await account.pull('action')).length).toBe(30)
  const fed = (await account.pull('action')).map(
    ({ data }) => `${data.hiveId} ${data.kind} ${data.amount}`,
  )
  expect(fed.sort()).toEqual(hives.map(({ id }) => `${id} fed 2.5`).sort())
  expect(await account.pull('inspection')).toHaveLength(30)
})

test('a split and a union show in both timelines, and follow their corrections', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  await keeper(records)
  await page.goto(`/hive/${hives[0].id}`)
  await begin(page, 'Split')
  await choose(page, 'Other hive', 'A new hive')
  await setDate(page, 20)
  await screenshot(page, 'work-split')
  await button(page, 'Save').click()
  await button(page, 'Open Hive 3').click()

  await row(page, 'Split from Hive 1').click()
  await field(page, 'Notes').fill('Three frames')
  await button(page, 'Save').click()
  await expect(row(page, 'Split from Hive 1')).toContainText('Three frames')

  await begin(page, 'United')
  await choose(page, 'Other hive', 'Hive 2')
  await screenshot(page, 'work-union')
  await button(page, 'Save').click()
  await button(page, 'Open Hive 2').click()
  await expect(shown(page, /^Archived$/)).toBeVisible()
  await row(page, 'United with Hive 3').scrollIntoViewIfNeeded()
  await screenshot(page, 'work-linked')
  await deleteEntry(page, 'United with Hive 3')
  await expect(button(page, 'Inspect')).toBeVisible()
  await expect(row(page, 'United with Hive 3')).toHaveCount(0)
})

test('Edit hive records a move and a death, which can be back-dated and deleted', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  const visits = [10, 3].map(age => anInspection(hives[0], { at: daysAgo(age) }))
  await keeper([...records, anApiary({ name: 'Heath' }), ...visits])
  await page.goto(`/hive/${hives[0].id}`)
  await button(page, 'Edit hive').click()
  await choose(page, 'Apiary', 'Heath')
  await choose(page, 'Status', 'Dead')
  await button(page, 'Save').click()

  await row(page, 'Died').click()
  await field(page, 'Cause').fill('Wasps')
  await setDate(page, 1)
  await button(page, 'Save').click()
  await row(page, 'Moved').click()
  await setDate(page, 5)
  await screenshot(page, 'work-move')
  await button(page, 'Save').click()
  await expect(row(page, 'Died')).toContainText('Wasps')
  await screenshot(page, 'work-dead')

  await page.goto('/reports')
  await choose(page, 'Format', 'CSV')
  const exported = async () =>
    Papa.parse(await downloadFrom(page, button(page, 'Export')), {
      header: true,
      skipEmptyLines: true,
    }).data
  expect(await exported()).toMatchObject([{ Apiary: 'Orchard' }, { Apiary: 'Heath' }])
  await choose(page, 'Report', 'Work and colony events')
  expect(await exported()).toMatchObject([
    { 'Work or event': 'Moved', 'From apiary': 'Orchard', 'To apiary': 'Heath' },
    { 'Work or event': 'Died', Date: dayOf(daysAgo(1)), Cause: 'Wasps' },
  ])

  await page.goto('/')
  await row(page, 'Heath').click()
  await expect(row(page, 'Hive 1')).toContainText('Dead')
  await expect(scores(page)).toHaveCount(0)
  await row(page, 'Hive 1').click()
  await deleteEntry(page, 'Died')
  await expect(button(page, 'Inspect')).toBeVisible()
})

test('a dated job is a reminder until it is ticked, and a note keeps its photo', async ({
  page,
  keeper,
  secondDevice,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  const account = await keeper(records)
  await page.goto(`/hive/${hives[0].id}`)
  await button(page, 'Add job').click()
  await choose(page, 'Job', 'Add a super')
  await page.getByRole('checkbox', { name: 'Remind me on a date' }).click()
  await screenshot(page, 'job-form')
  await button(page, 'Save').click()
  await expect(shown(page, 'Jobs for next time')).toBeVisible()
  await screenshot(page, 'job-standing')

  await page.goto('/reminders')
  await row(page, 'Add a super').click()
  await page.getByRole('checkbox', { name: /^Add a super/ }).click()
  await expect(shown(page, '1 super on')).toBeVisible()

  await begin(page, 'Note')
  const create = { width: 80, height: 60, channels: 3, background: '#c90' } as const
  const buffer = await sharp({ create }).jpeg().toBuffer()
  page.once('filechooser', chooser =>
    chooser.setFiles({ name: 'roof.jpg', mimeType: 'image/jpeg', buffer }),
  )
  await button(page, 'Choose photos').click()
  await button(page, 'Remove photo 1').waitFor()
  await button(page, 'Save').click()
  await expect.poll(async () => (await account.pull('analysis')).length).toBe(1)
  await button(page, 'Back').click()
  await expect(heading(page, 'Reminders')).toBeVisible()
  await expect(row(page, 'Add a super')).toHaveCount(0)

  const other = await secondDevice(account)
  await other.goto(`/hive/${hives[0].id}`)
  await row(other, 'Super added').scrollIntoViewIfNeeded()
  await expect(button(other, 'Photo 1 of 1').locator('img')).toBeVisible()
  await screenshot(other, 'work-timeline')
})
