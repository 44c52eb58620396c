import { createAccount } from '@test/support/account'
import { startTestServer } from '@test/support/server'
import { allowsLocalBilling } from './localBilling'
import { readBillingSettings } from './settings'

const FREE = { plan: 'free', proSource: null, proExpiresAt: null }
const planOf = async account => (await account.call('GET', '/sync')).body.plan

let server
afterEach(async () => {
  await server?.stop()
  server = undefined
})

test('a local trial flips one account’s plan, and back', async () => {
  server = await startTestServer()
  const [ann, bob] = [await createAccount(server.url), await createAccount(server.url)]

  await ann.call('POST', '/billing/local', { productId: 'monthly' })
  const { proExpiresAt, ...plan } = await planOf(ann)
  expect(plan).toEqual({ plan: 'pro', proSource: 'monthly' })
  expect(Math.abs((Date.parse(proExpiresAt) - Date.now()) / 86_400_000 - 30)).toBeLessThan(2.1)
  expect(await planOf(bob)).toEqual(FREE)

  await ann.call('POST', '/billing/local', { productId: 'lifetime' })
  expect(await planOf(ann)).toEqual({ plan: 'pro', proSource: 'lifetime', proExpiresAt: null })

  await ann.call('DELETE', '/billing/local')
  expect(await planOf(ann)).toEqual(FREE)
})

test('a public server rejects it, and nothing changes', async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://bees.example.org' })
  const ann = await createAccount(server.url)
  const rejected = await ann.call('POST', '/billing/local', { productId: 'lifetime' })
  expect(rejected).toMatchObject({ status: 403, body: { code: 'billing_unavailable' } })
  expect(await planOf(ann)).toEqual(FREE)
})

const GOOGLE = { GOOGLE_PACKAGE_NAME: 'org.example', GOOGLE_KEY_FILE: 'key.json' }

test.each([
  ['loopback', {}, {}, true],
  ['IPv6 loopback', { HOST: '::1' }, { host: '[::1]:3000' }, true],
  ['every interface', { HOST: '0.0.0.0' }, {}, false],
  ['store credentials', GOOGLE, {}, false],
  ['a proxy that keeps the host', {}, { host: 'bees.example.org' }, false],
  ['a proxy that names the client', {}, { 'x-forwarded-for': '203.0.113.9' }, false],
  ['the operator’s yes', { HOST: '0.0.0.0', LOCAL_BILLING: 'on' }, { via: '1.1 caddy' }, true],
  ['the operator’s no', { LOCAL_BILLING: 'Off' }, {}, false],
])('local billing with %s', (_name, given, headers, allowed) => {
  const environment = { HOST: '127.0.0.1', ...given }
  const settings = readBillingSettings(environment)
  expect(allowsLocalBilling(environment, settings, { host: 'localhost:3000', ...headers })).toBe(
    allowed,
  )
})

test('half of a store’s credentials stop the server', () => {
  expect(() => readBillingSettings({ GOOGLE_KEY_FILE: 'key.json' })).toThrow('GOOGLE_PACKAGE_NAME')
})
