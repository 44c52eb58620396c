import { get } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'
import { createAccount } from '@test/support/account'
import { anApiaryWithHives, anInspection } from '@test/support/records'
import { startTestServer } from '@test/support/server'

let server, account

beforeAll(async () => {
  server = await startTestServer()
  const { records, hives } = anApiaryWithHives(3)
  const visits = Array.from({ length: 300 }, (_, n) => anInspection(hives[n % 3]))
  account = await createAccount(server.url, [...records, ...visits])
})
afterAll(() => server.stop())

test('a page is compressed for a client that takes gzip, and only then', async () => {
  function bytesOf(accepted) {
    const headers = { authorization: `Bearer ${account.token}`, ...accepted }
    return new Promise<Buffer>(resolve =>
      get(`${server.url}/sync`, { headers }, reply => resolve(buffer(reply))),
    )
  }
  const [plain, packed] = [await bytesOf({}), await bytesOf({ 'accept-encoding': 'br, gzip' })]
  expect(JSON.parse(String(plain)).records).toHaveLength(305)
  expect(JSON.parse(String(gunzipSync(packed))).records).toHaveLength(305)
  expect(packed.length).toBeLessThan(plain.length / 5)
})

test('`limit` makes smaller pages that still give every record once', async () => {
  const pages = [(await account.call('GET', '/sync?limit=2')).body]
  while (pages.at(-1).more) {
    pages.push((await account.call('GET', `/sync?limit=150&since=${pages.at(-1).next}`)).body)
  }
  expect(pages.map(({ records }) => records.length)).toEqual([2, 150, 150, 3])
  expect(new Set(pages.flatMap(({ records }) => records.map(({ id }) => id))).size).toBe(305)
})

test.each(['0', '1001', 'many'])('a limit of %s is rejected', async limit => {
  expect((await account.call('GET', `/sync?limit=${limit}`)).status).toBe(400)
})
