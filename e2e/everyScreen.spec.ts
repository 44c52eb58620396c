import AxeBuilder from '@axe-core/playwright'
import { screenshot, signIn } from './support/app'
import { expect, test } from './support/fixtures'
import { fullAccount } from './support/fullAccount'
import { addressOf, routesIn } from './support/screens'

// The service worker must call no other host either.
test.use({ storesAppAtOnce: true })

const PARTS = 4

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
    // Legacy mode runs the same rules without a second page, which only other hosts' frames need.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze()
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
