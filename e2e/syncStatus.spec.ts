import { createAccount } from '@test/support/account'
import { aHive, anApiary, anInspection, anApiaryWithHives, daysAgo } from '@test/support/records'
import {
  answer,
  button,
  goOffline,
  returnToApp,
  row,
  screenshot,
  shown,
  signIn,
} from './support/app'
import { expect, test } from './support/fixtures'

const deleted = record => ({ ...record, deletedAt: daysAgo(0) })

async function logHive(page) {
  await row(page, 'Orchard').click()
  await button(page, 'Quick Log: Hive 1').click()
  await answer(page, 'Yes', 4, 3)
  await button(page, 'Save').click()
  await button(page, 'Back').click()
  await page.getByRole('tablist').waitFor()
}

test('says what waits and when it last synced, also after a restart', async ({ page, keeper }) => {
  const account = await keeper(anApiaryWithHives(1).records)
  await page.goto('/sync-status')
  await expect(shown(page, /^Last synced/)).toBeVisible()
  await page.goto('/')
  await goOffline(page)
  await logHive(page)

  await page.goto('/sync-status')
  await expect(shown(page, /^\d records? (is|are) waiting to sync/)).toBeVisible()
  await expect(shown(page, /^Last synced/)).toBeVisible()
  await expect(shown(page, 'The server cannot be reached')).toBeVisible()
  await screenshot(page, 'sync-waiting')

  await page.context().setOffline(false)
  await button(page, 'Sync now').click()
  await expect(shown(page, 'Nothing is waiting to sync')).toBeVisible()
  expect(await account.pull('inspection')).toHaveLength(1)
})

test('a rejected record says why, opens for editing, and can be retried', async ({
  page,
  keeper,
}) => {
  const account = await keeper(anApiaryWithHives(1).records)
  // Spoilt on the way, so that the rejection is the real server's.
  await page.context().route('**/sync', route => {
    const postData = route.request().postData()?.replace('"temperament":4', '"temperament":9')
    return route.continue({ postData })
  })
  await logHive(page)
  await expect(shown(page, '1 record could not be synced')).toBeVisible()
  await row(page, 'Orchard').click()
  await expect(row(page, 'Hive 1')).toContainText('Sync error')
  await button(page, 'Back').click()
  await button(page, 'Review').click()
  await expect(shown(page, 'did not accept this entry: Temperament')).toBeVisible()
  await screenshot(page, 'sync-rejected')
  await button(page, 'Edit').click()
  await expect(page).toHaveURL(/\/hive\/.+\/inspection\/.+\/edit$/)

  await page.context().unroute('**/sync')
  await page.goto('/sync-status')
  await button(page, 'Try again').click()
  await expect(shown(page, 'Sync errors')).toHaveCount(0)
  expect(await account.pull('inspection')).toHaveLength(1)
})

test('a deleted apiary and hive come back with their history', async ({ page, keeper }) => {
  const { records, apiary } = anApiaryWithHives(1)
  const hive = aHive(apiary, { name: 'Swarm' })
  const moor = anApiary({ name: 'Moor' })
  const gone = [deleted(hive), anInspection(hive), deleted(moor), aHive(moor)]
  const account = await keeper([...records, ...gone])
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  const synced = page.waitForResponse(/\/sync\?/)
  await page.goto('/sync-status')
  await synced
  await button(page, 'Restore Swarm').click()
  await screenshot(page, 'sync-restore')
  await button(page, 'Restore Moor').click()
  await expect(shown(page, 'can be restored here')).toBeVisible()

  await expect.poll(() => account.pull('apiary')).toHaveLength(2)
  await page.goto('/')
  await expect(row(page, 'Moor')).toContainText('1 hive')
  await expect(row(page, 'Orchard')).toContainText(/2 hives.*Worst/)
})

test('restoring counts against the free plan’s caps', async ({ page, keeper }) => {
  const { records, apiary } = anApiaryWithHives(5)
  await keeper([...records, deleted(aHive(apiary, { name: 'Swarm' }))])
  await page.goto('/sync-status')
  await button(page, 'Restore Swarm').click()
  await expect(shown(page, 'The free plan holds 5 active hives')).toBeVisible()
  await page.goto('/')
  await expect(row(page, 'Orchard')).toContainText('5 hives')
})

test('a first download shows progress, survives a restart and allows logging', async ({
  page,
  server,
}) => {
  const { records, hives } = anApiaryWithHives(2)
  const history = Array.from({ length: 1496 }, () => anInspection(hives[1]))
  const account = await createAccount(server.url, [...records, ...history])
  const laterPages = url => url.pathname === '/sync' && url.searchParams.has('since')
  await page.context().route(laterPages, route => route.abort())
  await signIn(page, account)
  await expect(shown(page, 'Downloading your records: 1,000 of 1,500')).toBeVisible()
  await screenshot(page, 'sync-download')
  await logHive(page)
  await page.goto('/')
  await expect(shown(page, 'Downloading your records: 1,000 of 1,500')).toBeVisible()

  await page.context().unroute(laterPages)
  await returnToApp(page)
  await expect(shown(page, 'Downloading')).toHaveCount(0, { timeout: 30_000 })
  expect(await account.pull('inspection')).toHaveLength(1497)
})
