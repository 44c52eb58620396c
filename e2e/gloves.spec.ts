import sharp from 'sharp'
import { aHive, anApiary, anInspection, aSettings, daysAgo } from '@test/support/records'
import { answer, button, field, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { gloveFaults } from './support/gloveAudit'

const LONG_NAME = 'Big Meadow Warré by the Walnut Windbreak'

function hardYard() {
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
  return [aSettings(), apiary, ...hives, troubled, calm]
}

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [430, 932],
]) {
  test(`every state of Quick Log suits gloves and sun at ${width} × ${height}`, async ({
    page,
    context,
    keeper,
  }) => {
    expect(LONG_NAME).toHaveLength(40)
    await page.setViewportSize({ width, height })
    await keeper(hardYard())
    async function audit(state) {
      await page.getByTestId('quick-log').waitFor()
      await expect(page.getByTestId('shield')).toHaveCount(0)
      await screenshot(page, `quick-log-${width}-${state}`)
      expect.soft(await gloveFaults(page), state).toEqual([])
    }
    await row(page, 'Orchard').click()
    await context.setOffline(true)
    await button(page, `Quick Log: ${LONG_NAME}`).click()
    await audit('single')
    await button(page, 'Close').click()
    await button(page, 'Start round').click()
    await audit('blank')
    await button(page, 'Save').click()
    await expect(page.getByRole('alert')).toHaveCount(3)
    await audit('missing')
    await answer(page, 'Yes', 5, 3)
    await audit('answered')

    await button(page, 'Notes').click()
    await audit('notes')
    await field(page, 'Notes').fill('x'.repeat(4001))
    await expect(page.getByRole('alert')).toContainText('Remove 1 to save')
    await audit('notes-too-long')
    await field(page, 'Notes').fill('Drones about')
    await button(page, 'Done').click()

    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Photo').click()
    const buffer = await sharp({
      create: { width: 80, height: 60, channels: 3, background: '#c90' },
    })
      .jpeg()
      .toBuffer()
    await (await chooser).setFiles({ name: 'frame.jpg', mimeType: 'image/jpeg', buffer })
    await button(page, 'Photo, added').click()
    await audit('photo')
    await button(page, 'Done').click()

    await button(page, 'More').click()
    await button(page, 'Mite count').click()
    await button(page, '1').click()
    await button(page, '2').click()
    await audit('mites')
    await button(page, 'Done').click()
    await page.getByRole('checkbox', { name: 'Check next visit' }).click()
    await audit('exceptions')
    await button(page, 'Done').click()

    await page.evaluate(() => {
      window.realPut = IDBObjectStore.prototype.put
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError')
      }
    })
    await button(page, 'Save').click()
    await expect(page.getByRole('status')).toContainText('Not saved')
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(3)
    await audit('failed')
    await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut))
    await button(page, 'Save').click()
    await expect(page.getByRole('status')).toContainText(`Saved locally${LONG_NAME}`)
    await audit('saved')

    await button(page, '2 of 24, Jump to a hive').click()
    await audit('jump')
    await button(page, 'End round').click()
    await expect(shown(page, 'Missed: 23')).toBeVisible()
    await audit('summary')
  })
}
