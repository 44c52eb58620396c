import { readFileSync } from 'node:fs'
import AxeBuilder from '@axe-core/playwright'
import { createAccount } from '@test/support/account'
import { aSettings, daysAgo, record } from '@test/support/records'
import { demoRecords } from '@/domain/demo/demoRecords'
import { screenshot, signIn } from './support/app'
import { expect, test } from './support/fixtures'
import { addressOf, routesIn } from './support/screens'

const { demo } = JSON.parse(readFileSync('src/locales/en.json', 'utf8'))
const PARTS = 4

/** A Pro account with a record of every kind that has a screen. */
async function fullAccount(server) {
  const settings = aSettings()
  const words = (word, values) => demo.sample[word].replace('{{number}}', values?.number)
  const records = demoRecords(daysAgo(0).slice(0, 10), settings.data, words).filter(
    ({ type }) => type !== 'batchNumber',
  )
  const { id: inspectionId, data } = records.find(({ type }) => type === 'inspection')
  const photo = record('photo', { hiveId: data.hiveId, inspectionId, width: 800, height: 600 })
  const account = await createAccount(server.url, [settings, ...records, photo])
  await account.call('POST', '/billing/local', { productId: 'lifetime' })
  return { account, records: [...records, photo] }
}

async function visit(page, server, routes, records) {
  const strangers = []
  page.context().on('request', request => {
    if (!/^(blob|data):/.test(request.url()) && !request.url().startsWith(server.url))
      strangers.push(request.url())
  })
  for (const route of routes) {
    await page.goto(addressOf(route, records), { waitUntil: 'networkidle' })
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor()
    await screenshot(page, `screen${route.replace(/\W+/g, '-')}`)
    await expect.soft(page.getByText('Not found'), route).toHaveCount(0)
    const { violations } = await new AxeBuilder({ page }).analyze()
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)
    expect.soft(serious, route).toEqual([])
  }
  expect(strangers).toEqual([])
}

test('the signed-out screens pass axe and call no other host', async ({ page, server }) => {
  await visit(page, server, routesIn('(auth)'), [])
})

for (let part = 0; part < PARTS; part++) {
  test(`the signed-in screens pass axe and call no other host, ${part + 1} of ${PARTS}`, async ({
    page,
    server,
  }) => {
    const { account, records } = await fullAccount(server)
    await signIn(page, account)
    const routes = routesIn('(app)').filter((_, index) => index % PARTS === part)
    await visit(page, server, routes, records)
  })
}
