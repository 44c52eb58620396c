import { anApiaryWithHives } from '@test/support/records'
import { answer, button, heading, row, shown } from './support/app'
import { expect, test } from './support/fixtures'

test('a press prepares Quick Log unseen, and one that slides off leaves nothing', async ({
  page,
  keeper,
}) => {
  await keeper(anApiaryWithHives(3).records)
  await row(page, 'Orchard').click()
  const form = page.getByTestId('quick-log')

  await button(page, 'Quick Log: Hive 1').hover()
  await Promise.all([form.waitFor({ state: 'attached' }), page.mouse.down()])
  await expect(form).toBeHidden()
  await page.mouse.move(0, 0)
  await page.mouse.up()
  await expect(form).toHaveCount(0)

  await button(page, 'Quick Log: Hive 2').click({ delay: 300 })
  await expect(heading(page, 'Hive 2')).toBeVisible()
  await expect(shown(page, 'Hive 3')).toHaveCount(0)
  await button(page, 'Close').press('Shift+Tab')
  await expect(page.locator('button:focus')).toHaveCount(0)

  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await expect(heading(page, 'Orchard')).toBeVisible()
  await expect(page.getByRole('status').filter({ hasText: 'Hive 2' })).toBeVisible()
  await page.goBack()
  await expect(heading(page, 'Apiaries')).toBeVisible()
})
