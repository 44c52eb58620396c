import { fullAccount } from '../../e2e/support/fullAccount'
import { addressOf, routesIn } from '../../e2e/support/screens'
import { expect, test } from './fixtures'

async function visit(phone, routes, records) {
  for (const route of routes) {
    await test.step(route, async () => {
      // From a screen that no route shows, so that one which stays cannot pass for the next.
      phone.open('/nowhere')
      await phone.see('Not found')
      phone.open(addressOf(route, records))
      await expect
        .poll(() => phone.names().join(' | '), { intervals: [20] })
        .not.toMatch(/^$|Not found|Loading/)
      expect(phone.faults).toEqual([])
    })
  }
}

test('every route opens', async ({ phone, server }) => {
  const { account, records } = await fullAccount(server)
  phone.launch()
  await phone.see('Sign in')
  await visit(phone, routesIn('(auth)'), [])
  await phone.signIn(account)
  await visit(phone, routesIn('(app)'), records)
})
