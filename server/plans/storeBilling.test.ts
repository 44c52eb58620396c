import { randomUUID } from 'node:crypto'
import { createAccount } from '@test/support/account'
import { startTestServer } from '@test/support/server'
import { startStoreDoubles } from '@test/support/storeDoubles'
import { recheckDuePurchases } from './renewals'
import { readBillingSettings } from './settings'
import { openStores } from './stores/openStores'

const FREE = { plan: 'free', proSource: null, proExpiresAt: null }
const LIFETIME = { plan: 'pro', proSource: 'lifetime', proExpiresAt: null }
const START = Date.now()
const inDays = days => START + days * 86_400_000
const iso = days => new Date(inDays(days)).toISOString()
const pro = (proSource, days) => ({ plan: 'pro', proSource, proExpiresAt: iso(days) })

const playSubscription = (state, days, extra = {}) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [{ productId: 'monthly', expiryTime: iso(days) }],
  ...extra,
})

let doubles, stores, server, ann, id
beforeAll(async () => {
  doubles = await startStoreDoubles()
  stores = doubles.stores
  server = await startTestServer(doubles.environment)
})
afterAll(() => Promise.all([server.stop(), doubles.stop()]))
beforeEach(async () => {
  stores.down = false
  stores.unreleased = false
  ann = await createAccount(server.url)
  id = randomUUID()
})

const planOf = async account => (await account.call('GET', '/sync')).body.plan

async function claim(account, store, productId = 'monthly', reference = id) {
  const { body } = await account.call('POST', '/billing/purchases', { store, productId, reference })
  return body.state ?? body.code
}

async function whenDue() {
  const failures = []
  await server.db
    .updateTable('purchases')
    .set({ check_at: iso(-1) })
    .where('reference', '=', id)
    .execute()
  const clients = await openStores(readBillingSettings(doubles.environment))
  await recheckDuePurchases(
    server.db,
    clients,
    error => failures.push(error),
    new AbortController().signal,
  )
  return failures
}

test.each([
  ['active', { productId: 'yearly', expiresDate: inDays(300) }, 'active', pro('yearly', 300)],
  ['lifetime', { productId: 'lifetime' }, 'active', LIFETIME],
  [
    'in its grace period',
    { status: 4, expiresDate: inDays(-1), gracePeriodExpiresDate: inDays(5) },
    'active',
    pro('monthly', 5),
  ],
  ['expired', { status: 2, expiresDate: inDays(-1) }, 'ended', FREE],
  ['refunded', { status: 5, expiresDate: inDays(9), revocationDate: inDays(-1) }, 'ended', FREE],
  ['another app’s', { bundleId: 'org.other', expiresDate: inDays(9) }, 'purchase_unknown', FREE],
  ['another product', { productId: 'tip', expiresDate: inDays(9) }, 'purchase_unknown', FREE],
])('App Store, %s: the store’s word counts, not the phone’s', async (_, held, state, plan) => {
  stores.apple.set(id, { productId: 'monthly', ...held })
  expect(await claim(ann, 'apple', 'lifetime')).toBe(state)
  expect(await planOf(ann)).toEqual(plan)
})

test.each([
  ['active', 'monthly', playSubscription('ACTIVE', 30), 'active', pro('monthly', 30)],
  ['cancelled but paid', 'monthly', playSubscription('CANCELED', 9), 'active', pro('monthly', 9)],
  ['pending', 'monthly', playSubscription('PENDING', 30), 'pending', FREE],
  ['on hold', 'monthly', playSubscription('ON_HOLD', 30), 'ended', FREE],
  ['called lifetime', 'lifetime', playSubscription('ACTIVE', 30), 'purchase_unknown', FREE],
  ['lifetime', 'lifetime', { purchaseState: 0 }, 'active', LIFETIME],
  ['lifetime, refunded', 'lifetime', { purchaseState: 1 }, 'ended', FREE],
  ['lifetime, pending', 'lifetime', { purchaseState: 2 }, 'pending', FREE],
])('Google Play, %s', async (_, productId, held, state, plan) => {
  stores.google.set(id, held)
  expect(await claim(ann, 'google', productId)).toBe(state)
  expect(await planOf(ann)).toEqual(plan)
})

test('a client cannot grant itself Pro, and a store that is down grants nothing', async () => {
  expect(await claim(ann, 'apple')).toBe('purchase_unknown')
  expect(await claim(ann, 'google', 'lifetime', '../x')).toBe('invalid_request')
  expect((await ann.call('POST', '/billing/local', { productId: 'lifetime' })).status).toBe(403)
  expect((await ann.call('GET', '/billing/options')).body).toEqual({
    local: false,
    stores: ['apple', 'google'],
  })
  stores.apple.set(id, { productId: 'lifetime' })
  stores.down = true
  expect(await claim(ann, 'apple')).toBe('store_unreachable')
  expect(await planOf(ann)).toEqual(FREE)
})

test('a purchase stays with its buyer until that account is deleted', async () => {
  const bob = await createAccount(server.url)
  stores.apple.set(id, { productId: 'lifetime', appAccountToken: ann.userId.toUpperCase() })
  expect(await claim(bob, 'apple')).toBe('purchase_taken')
  expect([await claim(ann, 'apple'), await claim(ann, 'apple')]).toEqual(['active', 'active'])
  await server.db.deleteFrom('users').where('id', '=', ann.userId).execute()
  expect(await claim(bob, 'apple')).toBe('active')
})

test('of two accounts that claim an unnamed purchase at once, one gets it', async () => {
  const both = [ann, await createAccount(server.url)]
  stores.google.set(id, { purchaseState: 0 })
  const answers = await Promise.all(both.map(account => claim(account, 'google', 'lifetime')))
  expect(answers.sort()).toEqual(['active', 'purchase_taken'])
  expect((await Promise.all(both.map(planOf))).map(({ plan }) => plan).sort()).toEqual([
    'free',
    'pro',
  ])
})

test('a replaced subscription gives nothing more', async () => {
  const next = randomUUID()
  stores.google.set(id, playSubscription('ACTIVE', 300))
  stores.google.set(next, playSubscription('ACTIVE', 30, { linkedPurchaseToken: id }))
  await claim(ann, 'google')
  await claim(ann, 'google', 'monthly', next)
  expect(await planOf(ann)).toEqual(pro('monthly', 30))
})

test('the server follows a renewal, an outage and a refund by itself', async () => {
  stores.apple.set(id, { productId: 'monthly', expiresDate: inDays(0.5) })
  await claim(ann, 'apple')
  const mine = server.db.selectFrom('purchases').select('check_at').where('reference', '=', id)
  expect(await mine.execute()).toEqual([{ check_at: iso(0.5) }])

  stores.apple.set(id, { productId: 'yearly', expiresDate: inDays(365) })
  expect(await whenDue()).toEqual([])
  expect(await planOf(ann)).toEqual(pro('yearly', 365))

  stores.down = true
  expect(await whenDue()).toHaveLength(1)
  expect(await planOf(ann)).toEqual(pro('yearly', 365))

  stores.down = false
  stores.apple.set(id, { ...stores.apple.get(id), status: 5, revocationDate: inDays(0) })
  await whenDue()
  expect(await planOf(ann)).toEqual(FREE)
})

test('Apple’s test purchases count only where the operator says so', async () => {
  stores.sandbox.set(id, { productId: 'lifetime' })
  expect(await claim(ann, 'apple')).toBe('purchase_unknown')
  const review = await startTestServer({
    ...doubles.environment,
    APPLE_SANDBOX_URL: doubles.sandboxUrl,
  })
  const state = await claim(await createAccount(review.url), 'apple')
  await review.stop()
  expect(state).toBe('active')
})

test('before the app’s release Apple answers 401, and App Review’s purchase still counts', async () => {
  stores.unreleased = true
  stores.sandbox.set(id, { productId: 'lifetime' })
  const review = await startTestServer({
    ...doubles.environment,
    APPLE_SANDBOX_URL: doubles.sandboxUrl,
  })
  const reviewer = await createAccount(review.url)
  const states = [await claim(reviewer, 'apple'), await claim(reviewer, 'apple', 'monthly', '7')]
  await review.stop()
  expect(states).toEqual(['active', 'store_unreachable'])
})

test('a store address without TLS, or a wrong key, is rejected at start-up', async () => {
  expect(() => readBillingSettings({ APPLE_API_URL: 'http://store.example' })).toThrow('https')
  const swapped = { ...doubles.environment, APPLE_KEY_FILE: doubles.environment.GOOGLE_KEY_FILE }
  await expect(openStores(readBillingSettings(swapped))).rejects.toThrow('not a readable store key')
})
