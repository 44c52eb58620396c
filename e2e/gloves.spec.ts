import sharp from 'sharp'
import { LANGUAGES } from '@/locales/languages'
import {
  aHive,
  aJob,
  anAction,
  anApiary,
  anInspection,
  aSettings,
  daysAgo,
  record,
} from '@test/support/records'
import {
  button,
  checkbox,
  field,
  goOffline,
  goOnline,
  option,
  row,
  screenshot,
  shown,
} from './support/app'
import { expect, test } from './support/fixtures'
import { gloveFaults } from './support/gloveAudit'
import { wordsIn } from './support/languages'

const LONG_NAME = 'Big Meadow Warré by the Walnut Windbreak'

function hardApiary(locale) {
  const apiary = anApiary()
  const names = [LONG_NAME, ...Array.from({ length: 23 }, (_, n) => `Hive ${n + 2}`)]
  const hives = names.map(name => aHive(apiary, { name, queenYear: 2026 }))
  const troubled = anInspection(hives[0], {
    at: daysAgo(12),
    queenStatus: 'queenless',
    miteCount: 18,
    swarmCells: true,
    diseaseSigns: ['unspecified'],
    checkNextVisit: true,
    notes: 'Gave them a test frame from the blue hive. '.repeat(15),
  })
  const calm = anInspection(hives[1], { at: daysAgo(8), swarmCells: true, notes: 'Added a super' })
  const treatment = record('treatment', {
    hiveId: hives[0].id,
    product: 'Apivar',
    activeIngredient: '',
    dose: '',
    method: '',
    batchOfProduct: '',
    startAt: daysAgo(9).slice(0, 10),
    endAt: daysAgo(2).slice(0, 10),
    withdrawalDays: 14,
  })
  const job = (n, data) => aJob(hives[n], { createdAt: daysAgo(7), ...data })
  const work = [
    anAction(hives[0], 'fed', { at: daysAgo(12), feed: 'fondant', amount: 2.5 }),
    anAction(hives[1], 'super_added', { at: daysAgo(8), amount: 2 }),
    job(0, { text: 'Bring a new roof and two mouse guards. '.repeat(5).trim() }),
    job(1, { kind: 'brood_box_added', dueOn: daysAgo(-14).slice(0, 10) }),
    ...['fed', 'super_added', 'requeened', 'split'].map(kind => job(1, { kind })),
  ]
  return [aSettings({ locale }), apiary, ...hives, troubled, calm, treatment, ...work]
}

const CASES = [
  ...Object.keys(LANGUAGES).map(language => [language, 360, 640]),
  ['en', 320, 640],
  ['de', 320, 640],
  ['en', 390, 844],
  ['en', 430, 932],
]

for (const [language, width, height] of CASES) {
  test(`every state of Quick Log suits gloves and sun: ${language}, ${width} × ${height}`, async ({
    page,
    keeper,
  }) => {
    expect(LONG_NAME).toHaveLength(40)
    const t = wordsIn(language)
    const tap = (key, values = {}) => button(page, t(key, values)).click()
    const tick = key => checkbox(page, t(key)).click()
    const reopen = key => tap('quickLog.added', { item: t(key) })
    await page.setViewportSize({ width, height })
    const records = hardApiary(language)
    const account = await keeper(records)
    async function audit(state) {
      await page.getByTestId('quick-log').waitFor()
      await expect(page.getByTestId('shield')).toHaveCount(0)
      await screenshot(page, `quick-log-${language}-${width}-${state}`)
      expect.soft(await gloveFaults(page), state).toEqual([])
    }
    await row(page, 'Orchard').click()
    await button(page, t('round.start')).waitFor()
    await goOffline(page)
    await tap('quickLog.open', { hive: LONG_NAME })
    await audit('single')
    await tap('quickLog.lastVisits')
    for (let number = 1; ; number++) {
      await audit(`visits-${number}`)
      if (await button(page, t('glove.next')).isDisabled()) break
      await tap('glove.next')
    }
    await tap('glove.close')
    await tap('round.start')
    await audit('blank')
    await tap('common.save')
    await expect(page.getByRole('alert')).toHaveCount(3)
    await audit('missing')
    await page.getByRole('radio', { name: t('common.unsure'), exact: true }).click()
    await tap('common.save')
    await expect(page.getByRole('status')).toHaveText(t('quickLog.saveAgain'))
    await audit('blanks')
    await tick('quickLog.eggs')
    await page.getByRole('radio', { name: t('common.yes'), exact: true }).click()
    await option(page, t('rating.temperament.name'), 5).click()
    await option(page, t('rating.strength.name'), 3).click()
    await audit('answered')

    await tap('common.notes')
    await audit('notes')
    await field(page, t('common.notes')).fill('x'.repeat(4001))
    await expect(page.getByRole('alert')).toHaveText(
      t('quickLog.notesTooLong', { limit: 4000, excess: 1 }),
    )
    await audit('notes-too-long')
    await field(page, t('common.notes')).fill('Drones about')
    await tap('common.done')

    const chooser = page.waitForEvent('filechooser')
    await tap('quickLog.photo')
    const buffer = await sharp({
      create: { width: 80, height: 60, channels: 3, background: '#c90' },
    })
      .jpeg()
      .toBuffer()
    await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
    await reopen('quickLog.photo')
    await audit('photo')
    await tap('common.done')

    await tap('quickLog.more')
    await tap('glove.mites')
    await button(page, '1').click()
    await button(page, '2').click()
    await audit('mites')
    await button(page, '0').click()
    await option(page, t('mites.sample'), 100).click()
    await expect(page.getByRole('alert')).toHaveText(t('invalid.tooManyMites'))
    await audit('too-many-mites')
    await tap('mites.erase')
    await tap('common.done')
    await tap('mites.drop')
    await button(page, '6').click()
    await tap('quickLog.half')
    await audit('halves')
    await tap('common.done')
    await tick('flag.checkNextVisit')
    await tick('flag.queenless')
    await audit('exceptions')
    await tick('flag.queenless')
    await tap('quickLog.clear')
    await audit('clearing')
    await tap('common.done')

    await tap('quickLog.work')
    await audit('work')
    for (const kind of ['fed', 'brood_box_added']) {
      await tick(`work.kind.${kind}`)
      await reopen('quickLog.work')
      await audit(kind)
    }
    await tap('quickLog.nextTime')
    await page.getByRole('radio', { name: t('quickLog.inDays', { count: 7 }) }).click()
    await audit('jobs')
    await tick('job.somethingElse')
    await field(page, t('job.text')).fill('x'.repeat(201))
    await audit('job-too-long')
    await field(page, t('job.text')).fill('Level the stand')
    await tap('common.done')
    await audit('whole-visit')

    await page.evaluate(() => {
      window.realPut = IDBObjectStore.prototype.put
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError')
      }
    })
    await tap('common.save')
    await expect(page.getByRole('status')).toHaveText(t('quickLog.failure.save'))
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(3)
    await audit('failed')
    await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut))
    await tap('common.save')
    await expect(page.getByRole('status')).toHaveText(t('glove.saveState.local') + LONG_NAME)
    await audit('saved')
    await tick('quickLog.noSwarmCells')
    await audit('ticked')
    await tap('quickLog.lastVisits')
    await tick('job.kind.super_added')
    await audit('all-jobs')
    await tap('common.done')

    await button(
      page,
      `${t('round.place', { position: 2, total: 24 })}, ${t('round.jump')}`,
    ).click()
    await audit('jump')
    await tap('round.end')
    await expect(shown(page, t('round.missedCount', { total: 23 }))).toBeVisible()
    await audit('summary')

    await page.getByRole('button', { name: /^Hive 2,/ }).click()
    const second = records.find(({ data }) => data.name === 'Hive 2')
    await account.push([record('hive', { ...second.data, status: 'archived' }, { id: second.id })])
    await goOnline(page)
    await expect(page.getByRole('status')).toContainText(t('quickLog.gone.archived'), {
      timeout: 30_000,
    })
    await audit('archived')

    await page.clock.setSystemTime(daysAgo(-7))
    await page.goto(`/quick-log/${second.id}`)
    await shown(page, t('quickLog.startAfresh')).waitFor()
    await audit('old-draft')
  })
}
