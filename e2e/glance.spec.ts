import { dayOf } from '@/domain/time/days'
import {
  aHive,
  aJob,
  anAction,
  anApiary,
  anApiaryWithHives,
  anInspection,
  daysAgo,
} from '@test/support/records'
import {
  answer,
  button,
  choose,
  field,
  goOffline,
  heading,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { wordsIn } from './support/languages'

const NOTES = `Gate code 1234.\n${'Park by the barn and walk up the track. '.repeat(12)}Mind the bull.`

/** Thirty-nine quiet apiaries, and last in the alphabet one that needs a visit. */
function fortyApiaries() {
  const { hives, records } = anApiaryWithHives(5, { name: 'Willows', notes: NOTES })
  const quiet = Array.from({ length: 39 }, (_, n) => anApiary({ name: `Field ${n + 1}` }))
  const others = quiet.map(apiary => aHive(apiary, { name: 'Colony' }))
  const noted = { createdAt: daysAgo(6) }
  return [
    ...records,
    ...quiet,
    ...others,
    ...others.map(hive => anInspection(hive, { at: daysAgo(2) })),
    anAction(others[0], 'mite_count', {
      at: daysAgo(1),
      miteCount: 15,
      sampleBees: 300,
      notes: 'Guêpes à l’entrée',
    }),
    ...hives.map((hive, n) =>
      anInspection(hive, { at: daysAgo(6), queenStatus: n === 4 ? 'queenless' : 'seen' }),
    ),
    ...hives.map(hive => aJob(hive, { ...noted, kind: 'fed' })),
    ...hives
      .slice(0, 3)
      .map((hive, n) =>
        aJob(hive, { ...noted, kind: 'super_added', dueOn: n ? null : dayOf(Date.now()) }),
      ),
  ]
}

async function leaveRoundHalfway(page) {
  await button(page, 'Start round').click()
  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await shown(page, '2 of 2').waitFor()
  await page.goBack()
  await button(page, 'Back').click()
}

test('a cold start names the apiary to visit and what to bring, each thing a tap away', async ({
  page,
  keeper,
}) => {
  await keeper(fortyApiaries())
  const next = row(page, 'Visit next: Willows')
  await next.waitFor()
  await goOffline(page)
  await page.reload()
  await expect(next).toContainText(/Bring: 3\ssupers, feed for\s5.*Last visit: 6 days ago/)
  await expect(next).toBeInViewport({ ratio: 1 })
  await screenshot(page, 'today')
  for (const [line, hive] of [
    ['Add a super', 'Hive 1'],
    ['Willows: Hive 5', 'Hive 5'],
  ]) {
    await row(page, line).click()
    await expect(heading(page, hive)).toBeVisible()
    await button(page, 'Back').click()
  }

  await next.click()
  await expect(row(page, 'Hive 3')).toBeInViewport()
  await expect(button(page, 'Record work')).toBeInViewport()
  await page.getByRole('button', { name: /^Notes: Gate code/ }).click()
  await expect(page.getByRole('dialog')).toContainText('Mind the bull.')
})

test('with nothing due Today is one line, until a round is left halfway', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  await keeper([...records, ...hives.map(hive => anInspection(hive, { at: daysAgo(1) }))])
  await expect(
    shown(page, 'Nothing is due today').or(shown(page, 'Prepare for winter')),
  ).toBeVisible()
  await row(page, 'Orchard').click()
  await leaveRoundHalfway(page)
  await expect(shown(page, 'Orchard: 1 of 2 logged')).toBeVisible()
  await expect(row(page, 'Orchard')).toContainText('Last visit: Today')
  await screenshot(page, 'today-resume')
  await button(page, 'Resume round').click()
  await expect(shown(page, '2 of 2')).toBeVisible()
})

test('an apiary whose round is under way is not also the one to visit next', async ({
  page,
  keeper,
}) => {
  const { hives, records } = anApiaryWithHives(2)
  await keeper([...records, aJob(hives[1], { kind: 'fed', createdAt: daysAgo(6) })])
  await row(page, 'Visit next: Orchard').click()
  await leaveRoundHalfway(page)
  await expect(button(page, 'Resume round')).toBeVisible()
  await expect(shown(page, 'Visit next')).toHaveCount(0)
  await expect(shown(page, 'Bring: feed for 1')).toBeInViewport()
})

test('Health filters by apiary and flag, and the magnifier finds a note', async ({
  page,
  keeper,
}) => {
  await keeper(fortyApiaries())
  await page.getByRole('tab', { name: 'Health' }).click()
  await choose(page, 'Flag', 'Mites (1)')
  await expect(row(page, 'Colony')).toContainText('Field 1')
  await choose(page, 'Apiary', 'Willows')
  await expect(shown(page, 'No active hive fits these filters')).toBeVisible()
  await choose(page, 'Flag', 'Queenless (1)')
  await expect(page.getByRole('button', { name: /^Hive \d/ })).toHaveText([/^Hive 5/])

  await page.getByRole('tab', { name: 'Apiaries' }).click()
  await button(page, 'Find a hive').click()
  await field(page, 'Search hives and apiaries').fill('hornets')
  await expect(page.getByPlaceholder('Hive, apiary or note')).toHaveValue('hornets')
  await expect(shown(page, 'No hive or note found')).toBeVisible()
  await field(page, 'Search hives and apiaries').fill("GUEPES l'entree")
  await expect(shown(page, 'Notes found: 1')).toBeVisible()
  await row(page, 'Guêpes à l’entrée').click()
  await field(page, 'Notes').fill('Frelons')
  await button(page, 'Save').click()
  await expect(shown(page, 'Notes found: 0')).toBeVisible()
})

test('the language chosen at sign-in outlasts a restart, and carries into the demo', async ({
  page,
}) => {
  await page.goto('/')
  await choose(page, 'Language', 'Deutsch')
  await button(page, 'Anmelden').waitFor()
  await page.reload()
  await button(page, 'Anmelden').waitFor()
  await page.getByRole('button', { name: /Demo/ }).click()
  await expect(shown(page, /^Nächster Besuch/)).toBeVisible()
  await expect(shown(page, /^Mitbringen/).first()).toBeInViewport()
})

test('the demo’s weather is one line on a small phone, in Greek too', async ({ page }) => {
  const t = wordsIn('el')
  await page.goto('/')
  await choose(page, 'Language', 'Ελληνικά')
  await button(page, t('demo.open')).click()
  await shown(page, t('today.next', { name: '' })).click()
  await page.evaluate(() => document.fonts.ready)
  for (const text of [/°C · /, t('weather.sampleShort')])
    await expect.poll(async () => (await shown(page, text).boundingBox()).height).toBeLessThan(24)
})

test('the demo’s round ends with what to bring, and claims no sync', async ({ page }) => {
  await page.goto('/')
  await button(page, 'Explore the demo apiary').click()
  await shown(page, 'Visit next').click()
  await button(page, 'Start round').click()
  await button(page, '1 of 5, Jump to a hive').click()
  await button(page, 'End round').click()
  await expect(shown(page, 'Bring next time')).toBeInViewport()
  await expect(shown(page, 'Everything is synced')).toHaveCount(0)
})
