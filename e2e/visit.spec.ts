import sharp from 'sharp'
import { aJob, anAction, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  checkbox,
  goOffline,
  goOnline,
  heading,
  option,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { gloveFaults } from './support/gloveAudit'
import { chosen, countTaps, startRound, stopTime } from './support/round'

const brief = page => page.getByTestId('brief')
const dataOf = async (account, type) => (await account.pull(type)).map(({ data }) => data)

const WALK = [
  ...Array(6).fill(['Yes', 'Queen seen']),
  ...Array(8).fill(['Eggs', 'Eggs seen']),
  ...Array(2).fill(['Unsure', 'Unsure of queen']),
].map(([queen, finding], index) => ({
  queen,
  finding,
  temperament: (index % 5) + 1,
  strength: (index % 3) + 3,
  work: { 1: 'Super added', 4: 'Super added', 9: 'Super added', 7: 'Fed', 15: 'Fed' }[index],
  job: { 2: 'Add a super', 14: 'Feed' }[index],
  swarmCells: index === 5,
}))

test('a walk of 16 hives with work and jobs takes 85 taps offline, and a second device shows it', async ({
  page,
  context,
  keeper,
  secondDevice,
}) => {
  const taps = await countTaps(context)
  const { hives, records } = anApiaryWithHives(WALK.length)
  const account = await keeper(records)
  await goOffline(page)
  await row(page, 'Orchard').click()
  await button(page, 'Start round').waitFor()
  taps.count = 0
  await button(page, 'Start round').click()
  for (const [index, visit] of WALK.entries()) {
    await expect(heading(page, `Hive ${index + 1}`)).toBeVisible()
    await (
      visit.queen === 'Eggs' ? checkbox(page, 'Eggs') : option(page, 'Queen seen', visit.queen)
    ).click()
    await option(page, 'Temperament', visit.temperament).click()
    await option(page, 'Strength', visit.strength).click()
    if (visit.work || visit.job) await button(page, 'Work done').click()
    if (visit.work) await checkbox(page, visit.work).click()
    if (visit.job) {
      await button(page, 'Next time').click()
      await option(page, 'Due, in days', 'in 7 days').click()
      await checkbox(page, visit.job).click()
    }
    if (visit.swarmCells) {
      await button(page, 'More').click()
      await option(page, 'Swarm cells', 'Yes').click()
    }
    await button(page, 'Save').click()
  }
  await expect(heading(page, '16 of 16 logged')).toBeVisible()
  await expect(shown(page, '1 super, feed for 1')).toBeVisible()
  await screenshot(page, 'visit-summary')
  expect(taps.count).toBe(85)

  await goOnline(page)
  await expect(shown(page, 'Everything is synced')).toBeVisible({ timeout: 30_000 })
  const stored = await Promise.all(['inspection', 'action', 'job'].map(type => account.pull(type)))
  expect(stored.map(({ length }) => length)).toEqual([16, 5, 2])
  const other = await secondDevice(account)
  await startRound(other)
  for (const [index, visit] of WALK.entries()) {
    await expect(heading(other, hives[index].data.name)).toBeVisible()
    await button(other, 'Last visits').click()
    const seen = [visit.finding, `Temperament: ${visit.temperament}`, `Strength: ${visit.strength}`]
    if (visit.swarmCells) seen.push('Swarm cells')
    await expect(other.getByTestId('quick-log').locator('h2 ~ *')).toHaveText(
      [seen.join(' · '), visit.work].filter(Boolean),
    )
    await expect(other.getByRole('checkbox')).toHaveText(
      visit.job ? [new RegExp(`${visit.job}, in 7 days$`)] : [],
    )
    await button(other, 'Done').click()
    await button(other, 'Skip').click()
  }
  await expect(heading(other, '16 of 16 logged')).toBeVisible()
})

test('the brief ticks off a job, answers swarm cells and opens, and Undo outlasts a restart', async ({
  page,
  keeper,
}) => {
  const {
    hives: [hive],
    records,
  } = anApiaryWithHives(2)
  const note = `${'Old comb on the left needs changing. '.repeat(4)}The end.`
  const account = await keeper([
    ...records,
    anInspection(hive, { at: daysAgo(90), notes: note }),
    anInspection(hive, { at: daysAgo(1), swarmCells: true }),
    anAction(hive, 'super_added', { at: daysAgo(90) }),
    aJob(hive, { kind: 'super_added', createdAt: daysAgo(1) }),
  ])
  await startRound(page)
  await expect(brief(page)).toHaveText(
    /^1 day ago\s· Swarm cells\s· 1\ssuper on\s· Note \(\d+ \w+ \d{4}\): Old comb/,
  )
  await screenshot(page, 'visit-brief')
  await button(page, 'Last visits').click()
  await button(page, 'Next').click()
  await expect(shown(page, 'The end.')).toBeVisible()
  await button(page, 'Done').click()

  await checkbox(page, 'Add a super').click()
  await checkbox(page, 'No swarm cells').click()
  await button(page, 'Save').click()
  await expect.poll(() => dataOf(account, 'job')).toMatchObject([{ doneAt: expect.any(String) }])
  await button(page, 'Close').click()
  await expect(row(page, 'Hive 1')).not.toContainText('Swarm cells')
  await expect(row(page, 'Hive 1').getByRole('img', { name: 'Score 77' })).toBeVisible()

  await page.reload()
  await button(page, 'Resume round').click()
  await button(page, 'Undo').click()
  await expect(brief(page)).toContainText('1 super on')
  await expect(checkbox(page, 'Add a super')).toBeChecked()
  await expect.poll(() => dataOf(account, 'job')).toMatchObject([{ doneAt: null }])
  expect(await account.pull('action')).toHaveLength(1)
})

test('a logged hive opens as today’s entry, to add to or to start another', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await startRound(page)
  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await button(page, 'Hive 1, logged').click()
  await expect(chosen(page)).toHaveText([/^Yes/, /^4/, /^3/])
  await screenshot(page, 'visit-entry')
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Photo').click()
  const create = { width: 400, height: 300, channels: 3, background: '#c90' }
  const buffer = await sharp({ create }).jpeg().toBuffer()
  await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
  await button(page, 'Photo, added').waitFor()
  for (const name of ['More', 'Brood frames', '6', 'Half', 'Done', 'Save'])
    await button(page, name).click()
  await expect
    .poll(() => dataOf(account, 'inspection'))
    .toMatchObject([{ strength: 3, broodFrames: 6.5 }])

  await button(page, 'Hive 1, logged').click()
  await button(page, 'Last visits').click()
  await expect(page.locator('img[src^="blob:"]')).toBeVisible()
  await screenshot(page, 'visit-photo')
  expect(await gloveFaults(page)).toEqual([])
  await button(page, 'Done').click()
  await button(page, 'Start another').click()
  await expect(chosen(page)).toHaveCount(0)
  await answer(page, 'No', 2, 2)
  await button(page, 'Save').click()
  await expect.poll(() => account.pull('inspection')).toHaveLength(2)
})

test('a glove’s bounce counts once on a checkbox, a key and Save', async ({ page, keeper }) => {
  await keeper(anApiaryWithHives(1).records)
  await startRound(page)
  async function bounce(target) {
    await target.hover()
    await stopTime(page)
    await target.dblclick()
    await page.clock.resume()
  }
  await option(page, 'Queen seen', 'Yes').click()
  await button(page, 'More').click()
  await bounce(checkbox(page, 'Queenless'))
  await expect(checkbox(page, 'Queenless')).toBeChecked()
  await checkbox(page, 'Queenless').click()
  await button(page, 'Mite count').click()
  await bounce(button(page, '2'))
  await expect(shown(page, /^Mite count: 2$/)).toBeVisible()
  await button(page, '2').click()
  await expect(shown(page, 'Mite count: 22')).toBeVisible()
  await button(page, 'Done').click()
  await button(page, 'Done').click()
  await expect(option(page, 'Queen seen', 'Yes')).toBeChecked()
  await bounce(button(page, 'Save'))
  await expect(page.getByRole('status')).toHaveText('Save again to leave the rest blank')
  await button(page, 'Save').click()
  await expect(heading(page, '1 of 1 logged')).toBeVisible()
})

test('last week’s drafts show on their rows, and each is saved under its date or dropped', async ({
  page,
  keeper,
}) => {
  const { apiary, hives, records } = anApiaryWithHives(2)
  const account = await keeper(records)
  const lastWeek = daysAgo(7)
  await page.clock.setSystemTime(lastWeek)
  await page.goto(`/hive/${hives[1].id}/inspect`)
  await option(page, 'Queen status', 'Queenless').click()
  await button(page, 'Back').click()
  await page.goto(`/quick-log/${hives[0].id}`)
  await answer(page, 'No', 1, 1)
  await button(page, 'Close').click()

  await page.clock.setSystemTime(Date.now())
  await page.goto(`/apiary/${apiary.id}`)
  for (const { data } of hives) await expect(row(page, data.name)).toContainText('Unsaved answers')
  await button(page, 'Quick Log: Hive 1').click()
  await page.getByRole('button', { name: /^Save under / }).click()
  await expect(brief(page)).toContainText('days ago')
  await expect(chosen(page)).toHaveCount(0)
  await button(page, 'Close').click()
  await expect
    .poll(() => dataOf(account, 'inspection'))
    .toMatchObject([{ at: expect.stringContaining(lastWeek.slice(0, 10)) }])

  await row(page, 'Hive 2').click()
  await button(page, 'Inspect').click()
  await button(page, 'Start afresh').hover()
  await screenshot(page, 'visit-old-inspection')
  await button(page, 'Start afresh').click()
  await expect(option(page, 'Queen status', 'Queenless')).not.toBeChecked()
  await button(page, 'Back').click()
  await expect(shown(page, 'Unsaved answers')).toHaveCount(0)
})
