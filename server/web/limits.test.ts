import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { json } from 'node:stream/consumers'
import fc from 'fast-check'
import { recordSchemas } from '@/domain/records/registry'
import { createAccount } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import { anApiary, record } from '@test/support/records'
import { createTestStore } from '@test/support/server'
import { startServer } from '../app'

let store, server, webRoot, token, client
beforeAll(async () => {
  webRoot = mkdtempSync(path.join(tmpdir(), 'beekeeping-log-web-'))
  writeFileSync(path.join(webRoot, 'index.html'), 'the app')
  store = await createTestStore()
  server = await startServer(store.settings, webRoot)
  token = (await createAccount(server.url)).token
  client = callerOf(server.url, token)
})
afterAll(async () => {
  await server.app.close()
  await store.remove()
  rmSync(webRoot, { recursive: true })
})

const pushWith = extra =>
  JSON.stringify({ records: [anApiary({ extra: '?' })] }).replace('"?"', extra)
const list = (count, item) => `[${Array(count).fill(item)}]`

test.each([
  ['cut-off JSON', '{"records":['],
  ['an empty body', ''],
  ['null', 'null'],
  ['no writeId', '{"records":[{}]}'],
  ['201 records', JSON.stringify({ records: Array(201).fill(anApiary()) })],
  ['a million things that are not records', `{"records":${list(1_000_000, 1)}}`],
  ['100,000 levels of nesting', pushWith('['.repeat(100_000) + ']'.repeat(100_000))],
  ['a million values', pushWith(list(1000, list(1000, 1)))],
  ['a __proto__ key', pushWith('{"__proto__":{}}')],
])('a push of %s gets a short 400', async (_, body) => {
  const reply = await client.post('/sync', body)
  expect(reply).toEqual(errorReply(400, 'invalid_request'))
  expect(reply.body.message.length).toBeLessThanOrEqual(500)
})

test('a shape is judged before parsing, and text that only looks like one is taken', async () => {
  // The parser would have said that this is not JSON.
  const { body } = await client.post('/sync', '['.repeat(6_000_000))
  expect(body.message).toContain('16 levels of nesting')
  const lookalike = JSON.stringify(['\\', '"[{,'.repeat(2000), '\\"[{,'.repeat(2000)])
  expect((await client.post('/sync', pushWith(lookalike))).body.results[0].status).toBe('ok')
})

test('the largest push allowed is taken, and larger bodies get 413', async () => {
  const records = Array.from({ length: 200 }, () => anApiary({ extra: 'x'.repeat(32_000) }))
  expect(
    (await client.post('/sync', { records })).body.results.filter(({ status }) => status === 'ok'),
  ).toHaveLength(200)
  // The size is only announced: the rejection must not wait for the body.
  for (const [address, size] of [
    ['/sync', 7_000_000],
    ['/auth/sign-in', 70_000],
  ]) {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': size,
    }
    const sending = request(server.url + address, { method: 'POST', headers })
    sending.flushHeaders()
    const [reply] = await once(sending, 'response')
    expect({ status: reply.statusCode, body: await json(reply) }).toEqual(
      errorReply(413, 'too_large'),
    )
    sending.destroy()
  }
})

test('a body that is not JSON gets 415', async () => {
  const xml = callerOf(server.url, token, { 'content-type': 'application/xml' })
  expect(await xml.post('/sync', '<records/>')).toEqual(errorReply(415, 'invalid_request'))
})

test.each(
  [
    '/sync?since=2027-01-01T00:00:00Z',
    '/sync?since=1&since=2',
    '/sync?since=1~%00',
    '/sync?since=99999999999999999999',
    '/%',
    '/%00',
    '/nowhere',
    '/photos/%00',
    '/weather?lat=NaN&lon=1e999',
    `/${'x'.repeat(5000)}`,
  ].map(address => [address.slice(0, 40), address]),
)('GET %s gets a 4xx with a code', async (_, address) => {
  const { status, body } = await client.call('GET', address)
  expect([400, 404, 414]).toContain(status)
  expect(body.code).toMatch(/^(invalid_request|not_found)$/)
})

test('a screen’s address gets the app', async () => {
  const page = await fetch(`${server.url}/hive/1`, { headers: { accept: 'text/html' } })
  expect(await page.text()).toBe('the app')
})

test('no JSON in any field makes the server fail', async () => {
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 3 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud83d', 'a@example.org'),
  )
  const withKeys = (...keys) =>
    fc.dictionary(fc.constantFrom(...keys), anything, { noNullPrototype: true })
  const pushed = fc
    .tuple(
      fc.constantFrom(...Object.keys(recordSchemas)),
      withKeys('hiveId', 'name', 'at'),
      withKeys('type', 'id', 'updatedAt', 'deletedAt', 'data'),
    )
    .map(fields => record(...fields))
  const anyRequest = fc.oneof(
    fc.tuple(
      fc.constant('/sync'),
      fc.record({ records: fc.array(pushed), seen: anything }, { requiredKeys: ['records'] }),
    ),
    fc.tuple(
      fc.constantFrom(
        '/auth/sign-up',
        '/auth/sign-in',
        '/auth/reset-code',
        '/auth/reset-password',
        '/account/password',
      ),
      withKeys('email', 'password', 'code', 'currentPassword', 'newPassword'),
    ),
  )
  await fc.assert(
    fc.asyncProperty(anyRequest, async ([address, body]) => {
      expect((await client.post(address, body)).status).toBeLessThan(500)
    }),
    { numRuns: 300, seed: 1 },
  )
})
