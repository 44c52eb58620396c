import { writeFileSync } from 'node:fs'
import {
  aJob,
  anAction,
  anApiary,
  anApiaryWithHives,
  anInspection,
  aSettings,
  record,
} from '@test/support/records'
import { addDays } from '@/domain/time/days'
import {
  button,
  choose,
  field,
  goOnline,
  heading,
  option,
  row,
  screenshot,
  shown,
} from './support/app'
import { pdfText, printFrom } from './support/documents'
import { expect, test } from './support/fixtures'
import { signInAsPro } from './support/honey'
import { wordsIn } from './support/languages'

const TODAY = '2026-07-20'
const day = ago => addDays(TODAY, -ago)
const at = ago => `${day(ago)}T10:00:00.000Z`

/** A colony with two flags, all four early warnings, two jobs and a visit of long ago. */
function aSlippingHive(locale = 'en') {
  const { apiary, hives } = anApiaryWithHives(2)
  const [hive] = hives
  hive.data.queenYear = 2024
  const seen = (ago, data) => anInspection(hive, { at: at(ago), queenStatus: 'not_seen', ...data })
  const course = {
    product: 'Apiguard',
    activeIngredient: '',
    dose: '',
    method: '',
    batchOfProduct: '',
  }
  const records = [
    aSettings({ locale }),
    apiary,
    ...hives,
    anInspection(hives[1], { at: '2016-12-14T10:00:00.000Z' }),
    seen(300, { queenStatus: 'seen', broodFrames: 3 }),
    seen(44, { queenStatus: 'seen', strength: 5, broodFrames: 8, miteCount: 3 }),
    seen(30, { strength: 4, broodFrames: 6.5, miteCount: 12 }),
    record('treatment', {
      ...course,
      hiveId: hive.id,
      startAt: day(29),
      endAt: day(20),
      withdrawalDays: 0,
    }),
    seen(16, { strength: 3, swarmCells: true }),
    seen(2, { strength: 2, notes: 'Quiet <b>entrance</b>' }),
    anAction(hive, 'super_added', { at: at(44), amount: 2 }),
    ...['fed', 'requeened'].map(kind => aJob(hive, { kind, createdAt: at(2) })),
  ]
  return { apiary, hive, records }
}

test.beforeEach(({ page }) => page.clock.setSystemTime(at(0)))

for (const language of ['en', 'el']) {
  test(`the card and the brief show a troubled hive whole on a small phone, in ${language}`, async ({
    page,
    keeper,
  }) => {
    const t = wordsIn(language)
    const { hive, records } = aSlippingHive(language)
    await keeper(records)
    await page.goto(`/hive/${hive.id}`)
    await shown(page, t('hiveCard.lastVisit')).waitFor()
    await screenshot(page, `card-${language}`)
    const warnings = ['weakening', 'noQueen', 'mitesRising', 'recountMites'].map(kind =>
      t(`warning.name.${kind}`),
    )
    for (const text of [
      t('score.direction.down', { score: 50 }),
      t('flag.swarmCells'),
      ...warnings,
      t('work.queen', { year: 2024, colour: t('work.colour.green') }),
      t('work.supersOn', { count: 2 }),
      'Quiet <b>entrance</b>',
      t('job.kind.fed'),
      t('job.kind.requeened'),
    ])
      await expect(shown(page, text).first()).toBeInViewport({ ratio: 1 })

    await button(page, t('quickLog.open', { hive: 'Hive 1' })).click()
    for (const text of warnings) await expect(page.getByTestId('brief')).toContainText(text)
    await expect(button(page, t('common.save'))).toBeInViewport({ ratio: 1 })
    await screenshot(page, `card-brief-${language}`)
  })
}

test('warnings give their figures, and the card charts each season and prints', async ({
  page,
  server,
}) => {
  await signInAsPro(page, server, aSlippingHive().records)
  await page.getByRole('tab', { name: 'Health' }).click()
  const troubled = row(page, 'Hive 1').first()
  await expect(troubled).toContainText(
    /Weakening: 5\s→\s2.*No sign of a queen: 28\sdays.*Mites rising: 1\s→\s4%.*Recount mites: treated 20\sdays ago/,
  )
  await screenshot(page, 'card-health')
  await troubled.click()
  await button(page, 'About the score').click()
  await expect(page.getByRole('dialog')).toContainText(
    /Queen10 \/ 25.*Strength5 \/ 20.*22.5 \/ 55 → 41.*from 5 to 2 since 6 Jun 2026/,
  )
  await screenshot(page, 'card-score')
  await button(page, 'Close').click()

  const strengths = page.getByRole('img', { name: /^Strength \d$/ })
  await heading(page, '2026').evaluate(season => season.scrollIntoView())
  await strengths.nth(3).waitFor()
  const edges = await strengths.evaluateAll(cells =>
    cells.map(cell => cell.getBoundingClientRect().left),
  )
  expect(new Set(edges).size).toBe(1)
  await screenshot(page, 'card-visits')

  const pdf = await printFrom(page, button(page, 'Print record card'))
  if (process.env.SCREENSHOTS) writeFileSync(`${process.env.SCREENSHOTS}/card.pdf`, pdf)
  expect(pdfText(pdf)).toMatch(
    /Record card – Hive 1.*Queen 2024, green.*Weakening.*Requeen.*Super added.*Apiguard.*Quiet <b>entrance<\/b>/s,
  )

  await page.getByRole('radio', { name: 'Trends' }).click()
  await expect(page.getByRole('img', { name: /^Brood frames: from 3 on .* to 6.5/ })).toBeVisible()
  await choose(page, 'Season', '2026')
  await expect(page.getByRole('img', { name: /^Brood frames: from 8 on .* to 6.5/ })).toBeVisible()
  await expect(page.getByRole('img', { name: /^Mites per 100/ }).locator('rect')).toHaveCount(1)
  await shown(page, 'Apiguard · 21 Jun 2026 – 30 Jun 2026').scrollIntoViewIfNeeded()
  await screenshot(page, 'card-trends')

  await page.goto('/')
  await row(page, 'Orchard').click()
  await expect(row(page, 'Hive 2')).toContainText('14 Dec 2016')
  await screenshot(page, 'card-rows')
})

test('a weakening colony’s higher score is not called up, under a centred title', async ({
  page,
  keeper,
}) => {
  const { hive, records } = aSlippingHive()
  await keeper([...records, anInspection(hive, { at: at(1), strength: 2 })])
  await page.goto(`/hive/${hive.id}`)
  await expect(shown(page, 'Last time: 41')).toBeVisible()
  await expect(shown(page, 'Up from')).toHaveCount(0)
  const { x, width } = await heading(page, 'Hive 1').boundingBox()
  expect(x + width / 2).toBeCloseTo(page.viewportSize().width / 2, 0)
})

test('the columns’ headings stay in view down a long season', async ({ page, keeper }) => {
  const { hives, records } = anApiaryWithHives(1)
  const visits = Array.from({ length: 30 }, (_, n) => anInspection(hives[0], { at: at(n * 5) }))
  await keeper([...records, ...visits])
  await page.goto(`/hive/${hives[0].id}`)
  await heading(page, '2026').waitFor()
  await page.mouse.move(180, 300)
  await page.mouse.wheel(0, 1000)
  await expect(shown(page, /^11 Apr$/)).toBeInViewport()
  await expect(page.getByText('Temper', { exact: true }).last()).toBeInViewport({ ratio: 1 })
})

test('a full inspection takes numbers by keypad, in any order, beside last time’s', async ({
  page,
  keeper,
}) => {
  const { hive, records } = aSlippingHive()
  const account = await keeper(records)
  async function tap(...names) {
    for (const name of names) await button(page, name).click()
  }
  await page.goto(`/hive/${hive.id}`)
  await tap('Inspect')
  await option(page, 'Swarm cells', 'Yes').click()
  await expect(shown(page, 'whether any cell is capped')).toBeInViewport()
  await expect(page.getByRole('img', { name: 'Play cup' })).toBeVisible()

  await tap('Hide hints', 'Steps', 'Varroa', '1', '7', 'Erase', '0')
  await field(page, 'Bees in the sample').click()
  await tap('2', '5', '0')
  await expect(shown(page, 'Mites per 100 bees: 4')).toBeInViewport({ ratio: 1 })
  await expect(shown(page, 'look for deformed wings')).toBeInViewport({ ratio: 1 })

  await tap('Steps', 'Colony size')
  await expect(shown(page, 'Last time (2 days ago): 2')).toBeInViewport()
  await field(page, 'Frames of bees').click()
  await expect(button(page, 'Half')).toBeInViewport({ ratio: 0.9 })
  await tap('Steps', 'Brood frames', '5', 'Half')
  await expect(shown(page, 'Last time (30 days ago): 6.5')).toBeInViewport()
  await tap('Back', 'Inspect', 'Steps')
  await expect(button(page, 'Varroa, Answered')).toBeVisible()
  await tap('Stores', 'Save', 'Save')
  await expect
    .poll(
      async () => (await account.pull('inspection')).find(({ data }) => data.mode === 'full')?.data,
    )
    .toMatchObject({ miteCount: 10, sampleBees: 250, broodFrames: 5.5, storesKg: null })
})

test('a hive that two offline devices moved ends where the later date took it', async ({
  page,
  keeper,
  secondDevice,
  timezoneId,
}) => {
  await page.clock.setSystemTime(Date.now())
  const { apiary, records } = anApiaryWithHives(1)
  const [heath, moor] = ['Heath', 'Moor'].map(name => anApiary({ name }))
  const account = await keeper([...records, heath, moor])
  const other = await secondDevice(account)
  for (const phone of [page, other]) {
    await phone.goto(`/apiary/${apiary.id}/move`)
    await button(phone, 'Save').waitFor()
    await phone.context().setOffline(true)
  }
  for (const [phone, to, date] of [
    [page, 'Heath', '2025-08-10'],
    [other, 'Moor', '2025-08-01'],
  ]) {
    await choose(phone, wordsIn('en')('apiaryDetail.moveTarget'), to)
    await phone.getByLabel('Date', { exact: true }).fill('2099-01-01')
    await button(phone, 'Save').click()
    await expect(phone.getByRole('alert').first()).toBeVisible()
    await screenshot(phone, 'card-move')
    await phone.getByLabel('Date', { exact: true }).fill(date)
    await button(phone, 'Save').click()
    await heading(phone, 'Orchard').waitFor()
  }
  await goOnline(page)
  await expect.poll(() => account.pull('action')).toHaveLength(1)
  await goOnline(other)
  const localDay = ({ data }) =>
    new Date(data.at).toLocaleDateString('sv', { timeZone: timezoneId })
  await expect
    .poll(async () => (await account.pull('action')).map(localDay).sort())
    .toEqual(['2025-08-01', '2025-08-10'])
  await expect.poll(async () => (await account.pull('hive'))[0].data.apiaryId).toBe(heath.id)
})
