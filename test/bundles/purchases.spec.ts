import { anApiaryWithHives, daysAgo } from '@test/support/records'
import { startStoreDoubles } from '@test/support/storeDoubles'
import { recheckDuePurchases } from '../../server/plans/renewals'
import { readBillingSettings } from '../../server/plans/settings'
import { openStores } from '../../server/plans/stores/openStores'
import { test as base, expect } from './fixtures'

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  doubles: async ({}, provide) => {
    const doubles = await startStoreDoubles()
    await provide(doubles)
    await doubles.stop()
  },
  settings: ({ doubles }, provide) => provide(doubles.environment),

  /** Has the store's server say that a subscription runs for so many more days. */
  runsFor: ({ doubles: { stores } }, provide) =>
    provide(({ id, purchaseToken, productId, buyerId }, days) => {
      const expiryTime = daysAgo(-days)
      stores.apple.set(id, {
        productId,
        appAccountToken: buyerId,
        expiresDate: Date.parse(expiryTime),
        status: days > 0 ? 1 : 2,
      })
      stores.google.set(purchaseToken, {
        subscriptionState: `SUBSCRIPTION_STATE_${days > 0 ? 'ACTIVE' : 'EXPIRED'}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: buyerId },
        lineItems: [{ productId, expiryTime }],
      })
    }),

  /** Opens the upgrade sheet of a free account, and gives the way to ask our server for its plan. */
  plan: async ({ phone, keeper, runsFor }, provide) => {
    phone.onPaid = purchase => runsFor(purchase, 30)
    const account = await keeper(anApiaryWithHives(1).records)
    await phone.tap('Add apiary')
    await provide(async () => (await account.call('GET', '/billing/plan')).body.plan)
  },
})

test('a purchase that is cancelled changes nothing, and a pending one counts once it is paid', async ({
  phone,
  plan,
}) => {
  phone.buyer = 'cancels'
  await phone.tap('£3.99 a month')
  await phone.see(/^Nothing was bought/)
  phone.buyer = 'paysLater'
  await phone.tap('£3.99 a month')
  await phone.see(/waiting for payment/)
  expect(await plan()).toBe('free')

  const [purchase] = phone.purchases
  phone.onPaid(Object.assign(purchase, { purchaseState: 'purchased' }))
  phone.app.modules.ExpoIap.emit('purchase-updated', purchase)
  await expect.poll(() => purchase.finished).toBe(true)
  expect(await plan()).toBe('pro')
})

test('a subscription is bought, lapses, and is restored once it has been renewed', async ({
  phone,
  plan,
  runsFor,
  server,
  settings,
}) => {
  await phone.tap('£3.99 a month')
  await phone.see(/^Pro is on/)
  const [purchase] = phone.purchases
  expect([await plan(), purchase.finished]).toEqual(['pro', true])

  runsFor(purchase, -1)
  await server.db
    .updateTable('purchases')
    .set({ check_at: daysAgo(1) })
    .execute()
  const stores = await openStores(readBillingSettings(settings))
  await recheckDuePurchases(server.db, stores, console.error, new AbortController().signal)
  phone.launch('/winter')
  await phone.tap('See Pro')
  expect(await plan()).toBe('free')

  runsFor(purchase, 30)
  await phone.tap('Restore purchases')
  await phone.see(/^Pro is on/)
  expect(await plan()).toBe('pro')
})
