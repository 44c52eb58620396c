import { anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { answer, button, option, returnToApp, row, screenshot, shown } from './support/app'
import { cutShort } from './support/deviceStore'
import { downloadFrom } from './support/documents'
import { expect, test } from './support/fixtures'

const isSync = url => url.pathname === '/sync'

test('a damaged store repairs itself with no tap, sends what waited, and says so', async ({
  page,
  keeper,
}) => {
  const { records, hives } = anApiaryWithHives(3)
  const history = [20, 10].map(days =>
    anInspection(hives[0], { at: daysAgo(days), notes: 'Private words' }),
  )
  const account = await keeper([...records, ...history])
  await row(page, 'Orchard').click()
  await page.context().route(isSync, route => route.abort())
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 5, 5)
  await button(page, 'Save').click()
  await expect(row(page, 'Hive 1')).toContainText('Local')

  await page.goto('/health')
  for (const key of ['meta', 'core/0', `hive/${hives[0].id}/0`]) {
    await cutShort(page, `${account.userId}/${key}`)
  }
  await cutShort(page, 'account')
  await page.goto('/')
  await expect(shown(page, 'Your records download again by themselves')).toBeVisible()
  await expect(shown(page, 'Free some space')).toHaveCount(0)
  await screenshot(page, 'repairing')

  await page.context().unroute(isSync)
  await returnToApp(page)
  await expect(shown(page, 'was damaged, and has been repaired')).toBeVisible()
  await expect(row(page, 'Orchard')).toContainText('3 hives')
  await screenshot(page, 'repaired')
  expect(await account.pull('inspection')).toHaveLength(3)
  await button(page, 'Close').click()
  await expect(shown(page, 'was damaged')).toHaveCount(0)
  await row(page, 'Orchard').click()
  await expect(row(page, 'Hive 1')).toContainText('100')

  await page.goto('/sync-status')
  const text = await downloadFrom(page, button(page, 'Share error log'))
  expect(text).toContain('core/0 is damaged')
  for (const secret of [account.token, account.email, 'Private']) expect(text).not.toContain(secret)
})

test('a screen that crashes can be tried again, with its draft', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await option(page, 'Queen seen', 'Yes').click()
  // Every text passes through a regular expression as it is drawn.
  await page.evaluate(`window.exec = RegExp.prototype.exec
    RegExp.prototype.exec = function (text) {
      if (text === 'Choose one') throw new Error('Broken on purpose')
      return window.exec.call(this, text)
    }; null`)
  await button(page, 'Save').click()
  await expect(shown(page, 'This screen could not be shown')).toBeVisible()
  await screenshot(page, 'crash')

  await page.evaluate('RegExp.prototype.exec = window.exec; null')
  await button(page, 'Try again').click()
  await expect(option(page, 'Queen seen', 'Yes')).toBeChecked()
  await option(page, 'Temperament', 4).click()
  await option(page, 'Strength', 3).click()
  await button(page, 'Save').click()
  await expect.poll(() => account.pull('inspection')).toHaveLength(1)
  await page.goto('/sync-status')
  const text = await downloadFrom(page, button(page, 'Share error log'))
  expect(text).toMatch(/drawing a screen.*\nError: Broken on purpose/)
})
