import { aHive, anApiary, anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import { button, choose, field, fromMenu, heading, row, screenshot, shown } from './support/app'
import { expect, test } from './support/fixtures'
import { signInAsPro } from './support/honey'

test('a hive is moved with its history, marked dead, renamed, reactivated and deleted', async ({
  page,
  server,
}) => {
  const { hives, records } = anApiaryWithHives(1)
  const heath = anApiary({ name: 'Heath' })
  const visits = [1, 2, 2, 4, 5].map((strength, n) =>
    anInspection(hives[0], { at: daysAgo(50 - n * 10), strength, miteCount: n * 3 }),
  )
  const account = await signInAsPro(page, server, [...records, heath, aHive(heath), ...visits])
  const stored = async () => (await account.pull('hive')).find(({ id }) => id === hives[0].id)?.data
  await row(page, 'Orchard').click()
  await screenshot(page, 'apiary')
  await row(page, 'Hive 1').click()
  await page.getByRole('radio', { name: 'Trends' }).click()
  await expect(page.getByRole('img', { name: /^Strength: from 1 on .* to 5 on/ })).toBeVisible()
  const mites = page.getByRole('img', { name: /^Mites per 100 bees: from 0 on .* to 4 on/ })
  await expect(mites.locator('circle')).toHaveCount(5)
  await mites.scrollIntoViewIfNeeded()
  await screenshot(page, 'trends')

  await button(page, 'Edit hive').click()
  await choose(page, 'Apiary', 'Heath')
  await button(page, 'Save').click()
  await expect(shown(page, 'already has a hive of that name')).toBeVisible()
  await screenshot(page, 'edit-hive')
  await choose(page, 'Status', 'Dead')
  await button(page, 'Save').click()
  await expect(shown(page, 'This colony is marked as dead.')).toBeVisible()
  await button(page, 'Edit hive').click()
  await field(page, 'Hive name').fill('Old swarm')
  await button(page, 'Save').click()
  await expect(heading(page, 'Old swarm')).toBeVisible()
  await expect(page).not.toHaveURL(/edit/)
  await expect.poll(stored).toMatchObject({ name: 'Old swarm', status: 'dead', apiaryId: heath.id })

  await page.goto('/')
  await row(page, 'Heath').click()
  await row(page, 'Old swarm').click()
  await expect(shown(page, 'Strength 5')).toBeVisible()
  await button(page, 'Reactivate').click()
  await expect(button(page, 'Inspect')).toBeVisible()
  await button(page, 'Delete hive').click()
  await screenshot(page, 'delete-hive')
  await button(page, 'Archive instead').click()
  await expect(shown(page, 'This hive is archived.')).toBeVisible()
  await button(page, 'Delete hive').click()
  await button(page, 'Delete').click()
  await expect(heading(page, 'Heath')).toBeVisible()
  await expect(row(page, 'Old swarm')).toHaveCount(0)
  await expect.poll(stored).toBeUndefined()
})

test('deleting an apiary moves its hives, or takes them with it', async ({ page, server }) => {
  const heath = anApiary({ name: 'Heath' })
  const account = await signInAsPro(page, server, [
    ...anApiaryWithHives(2).records,
    heath,
    aHive(heath),
  ])
  await row(page, 'Orchard').click()
  await fromMenu(page, 'Edit apiary')
  await field(page, 'Notes').fill('Half-typed')
  await button(page, 'Delete apiary').click()
  await expect(button(page, 'Its hives: Move hives to Heath')).toBeVisible()
  await screenshot(page, 'delete-apiary')
  await button(page, 'Move hives and delete apiary').click()
  await expect(row(page, 'Heath')).toContainText('3 hives')
  await expect(row(page, 'Orchard')).toHaveCount(0)

  await row(page, 'Heath').click()
  await expect(row(page, 'Hive 1 (2)')).toBeVisible()
  await fromMenu(page, 'Edit apiary')
  await button(page, 'Delete apiary').click()
  await expect(button(page, 'Archive hives instead')).toBeVisible()
  await expect(page.getByRole('dialog')).toContainText('To restore it, tap')
  await button(page, 'Delete').click()
  await expect(shown(page, 'No apiaries yet')).toBeVisible()
  await expect.poll(() => account.pull('apiary')).toEqual([])
})

test('Health puts trouble first on the free plan, and follows a new inspection', async ({
  page,
  keeper,
}) => {
  const { apiary, hives, records } = anApiaryWithHives(3)
  const dead = aHive(apiary, { name: 'Lost', status: 'dead' })
  await keeper([
    ...records,
    dead,
    anInspection(dead, { miteCount: 40 }),
    anInspection(hives[0], { at: daysAgo(4), miteCount: 3 }),
    anInspection(hives[1], { at: daysAgo(8), miteCount: 12 }),
    anInspection(hives[1], { at: daysAgo(1), temperament: 5, strength: 5 }),
  ])
  await page.getByRole('tab', { name: 'Health' }).click()
  await expect(shown(page, 'Varroa alert: 1 hive has 3 or more')).toBeVisible()
  await expect(heading(page, 'Need attention: 1')).toBeVisible()
  await expect(page.getByRole('button', { name: /Mites per 100 bees/ })).toHaveText([
    /^Hive 2.*4$/,
    /^Hive 1.*1$/,
  ])
  await expect(shown(page, 'Lost')).toHaveCount(0)
  await screenshot(page, 'health')

  await row(page, 'Hive 2').first().click()
  await shown(page, 'Strength 5').click()
  await button(page, 'Edit inspection').click()
  await field(page, 'Mite count').fill('0')
  await button(page, 'Save').click()
  await expect(button(page, 'Delete inspection')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await expect(heading(page, 'Health')).toBeVisible()
  await expect(shown(page, /Varroa alert|Need attention/)).toHaveCount(0)
})
