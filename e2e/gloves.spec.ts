import sharp from 'sharp'
import { LANGUAGES } from '@/locales/languages'
import { aHive, anApiary, anInspection, aSettings, daysAgo, record } from '@test/support/records'
import { button, field, goOffline, option, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { gloveFaults } from './support/gloveAudit'
import { wordsIn } from './support/languages'

const LONG_NAME = 'Big Meadow Warré by the Walnut Windbreak'

function hardApiary(locale) {
  const apiary = anApiary()
  const names = [LONG_NAME, ...Array.from({ length: 23 }, (_, n) => `Hive ${n + 2}`)]
  const hives = names.map(name => aHive(apiary, { name }))
  const troubled = anInspection(hives[0], {
    at: daysAgo(12),
    queenStatus: 'queenless',
    miteCount: 18,
    swarmCells: true,
    diseaseSigns: ['unspecified'],
    checkNextVisit: true,
    notes: 'Gave them a test frame from the blue hive. '.repeat(5),
  })
  const calm = anInspection(hives[1], { at: daysAgo(8), swarmCells: true, notes: 'Added a super' })
  const today = daysAgo(0).slice(0, 10)
  const treatment = record('treatment', {
    hiveId: hives[0].id,
    product: 'Apivar',
    activeIngredient: '',
    dose: '',
    method: '',
    batchOfProduct: '',
    startAt: daysAgo(9).slice(0, 10),
    endAt: today,
    withdrawalDays: 14,
  })
  return [aSettings({ locale }), apiary, ...hives, troubled, calm, treatment]
}

const CASES = [
  ...Object.keys(LANGUAGES).map(language => [language, 360, 640]),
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
    await page.setViewportSize({ width, height })
    await keeper(hardApiary(language))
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
    await tap('glove.close')
    await tap('round.start')
    await audit('blank')
    await tap('common.save')
    await expect(page.getByRole('alert')).toHaveCount(3)
    await audit('missing')
    await page.getByRole('radio', { name: t('common.unsure'), exact: true }).click()
    await audit('unsure')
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
    await tap('quickLog.added', { item: t('quickLog.photo') })
    await audit('photo')
    await tap('common.done')

    await tap('quickLog.more')
    await tap('glove.mites')
    await button(page, '1').click()
    await button(page, '2').click()
    await audit('mites')
    await tap('common.done')
    await page.getByRole('checkbox', { name: t('flag.checkNextVisit') }).click()
    for (const key of ['quickLog.eggsSeen', 'flag.queenless']) {
      const box = page.getByRole('checkbox', { name: t(key) })
      await box.click()
      await audit(key)
      await box.click()
    }
    await audit('exceptions')
    await tap('quickLog.clear')
    await audit('clearing')
    await page.getByRole('checkbox', { name: t('quickLog.eggsSeen') }).click()
    await tap('common.done')
    await expect(shown(page, t('quickLog.eggsSeen'))).toBeVisible()
    await audit('eggs')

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

    await button(
      page,
      `${t('round.place', { position: 2, total: 24 })}, ${t('round.jump')}`,
    ).click()
    await audit('jump')
    await tap('round.end')
    await expect(shown(page, t('round.missedCount', { total: 23 }))).toBeVisible()
    await audit('summary')
  })
}
