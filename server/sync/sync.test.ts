import { randomUUID } from 'node:crypto'
import { createAccount } from '@test/support/account'
import { callerOf, errorReply } from '@test/support/caller'
import {
  aHive,
  anApiary,
  anInspection,
  anApiaryWithHives,
  daysAgo,
  record,
} from '@test/support/records'
import { startTestServer } from '@test/support/server'

let server
beforeAll(async () => (server = await startTestServer()))
afterAll(() => server.stop())

async function keeper(records = []) {
  const account = await createAccount(server.url, records)
  return { ...account, ...callerOf(server.url, account.token) }
}

const version = (of, updatedAt, data = {}, writeId = randomUUID()) => ({
  ...of,
  updatedAt,
  writeId,
  data: { ...of.data, ...data },
})
// Later than all made so far, but too little for the server to take it for a fast clock.
const secondsOn = seconds => new Date(Date.now() + seconds * 1000).toISOString()
const ids = records => records.map(({ id }) => id).sort()
const many = (count, make) => Array.from({ length: count }, (_, n) => make(n))

test('the wire format, with fields that only a newer app knows', async () => {
  const ann = await keeper()
  const apiary = anApiary({ altitude: { metres: 120 } })
  const pushed = await ann.post('/sync', { records: [apiary] })
  expect(pushed.body).toEqual({
    results: [{ writeId: apiary.writeId, status: 'ok' }],
    head: expect.any(String),
  })
  expect((await ann.call('GET', '/sync')).body).toEqual({
    records: [apiary],
    next: expect.any(String),
    more: false,
    isStorageFull: false,
    head: pushed.body.head,
    total: 1,
    serverTime: expect.any(String),
    plan: { plan: 'free', proSource: null, proExpiresAt: null },
    usage: { month: expect.stringMatching(/^\d{4}-\d\d$/), aiAnalyses: 0 },
  })
  expect(await callerOf(server.url).call('GET', '/sync')).toEqual(errorReply(401, 'signed_out'))
})

test('each record has its own result, and the valid ones are stored', async () => {
  const hive = aHive(anApiary())
  const stored = anInspection(hive)
  const ann = await keeper([stored])
  const valid = anInspection(hive)
  const records = [
    anInspection(hive, { strength: 6 }),
    record('spaceship', {}),
    { ...anInspection(hive), updatedAt: 'yesterday' },
    anInspection(hive, { extra: 'x'.repeat(33_000) }),
    version(stored, secondsOn(1), { hiveId: 'another' }),
    valid,
  ]
  const { results } = (await ann.post('/sync', { records })).body
  expect(results.map(({ writeId }) => writeId)).toEqual(records.map(({ writeId }) => writeId))
  expect(results.map(({ status, reason }) => reason ?? status)).toEqual([
    'invalid_field:strength',
    'unknown_type',
    'invalid_record',
    'too_large',
    'hive_changed',
    'ok',
  ])
  expect(ids(await ann.download())).toEqual(ids([stored, valid]))
})

test('the last write wins in whatever order they come, and every loser is kept', async () => {
  const apiary = anApiary()
  const versions = [
    // The earliest, though its text sorts last.
    version(apiary, '2026-05-01T13:00:00+05:00', { name: 'First' }),
    version(apiary, '2026-05-01T10:00:00Z', { name: 'Second' }, 'a'),
    version(apiary, '2026-05-01T10:00:00.000Z', { name: 'Third' }, 'b'),
  ]
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    const sent = [...order].map(n => versions[n])
    for (const pushes of [[sent], sent.map(one => [one])]) {
      const ann = await keeper()
      for (const records of [...pushes, ...pushes]) await ann.push(records)
      const { records, olderVersions } = (await ann.call('GET', '/account/data')).body
      expect(records).toEqual([versions[2]])
      expect(olderVersions.map(({ data }) => data.name).sort()).toEqual(['First', 'Second'])
    }
  }
})

test('a push sent twice changes nothing', async () => {
  const records = [anApiary()]
  const ann = await keeper(records)
  const [{ next, head }] = await ann.pages()
  expect((await ann.post('/sync', { records })).body.head).toBe(head)
  expect(await ann.download(next)).toEqual([])
})

test('a record logged long ago still reaches a phone that has pulled since', async () => {
  const ann = await keeper([anApiary()])
  const [{ next }] = await ann.pages()
  const late = version(anApiary(), daysAgo(30))
  await ann.push([late])
  expect(await ann.download(next)).toEqual([late])
})

test('deleting a rejected edit keeps the newest valid data, also behind a stale write', async () => {
  const apiary = anApiary({ name: 'Current' })
  const ann = await keeper([apiary])
  const tombstone = { ...version(apiary, secondsOn(1), { name: '' }), deletedAt: daysAgo(0) }
  await ann.push([version(apiary, daysAgo(9), { name: 'Stale' }), tombstone])
  expect(await ann.download()).toEqual([{ ...tombstone, data: apiary.data }])
})

describe('a rejected edit is deleted, and a restored server lacks the record', () => {
  const apiary = anApiary({ name: 'Valid' })
  const tombstone = { ...version(apiary, secondsOn(1), { name: '' }), deletedAt: daysAgo(0) }

  test('no phone is sent its invalid data', async () => {
    expect(await (await keeper([tombstone])).download()).toEqual([])
  })

  test.each([
    ['after it', [[tombstone], [tombstone], [apiary]]],
    ['before it', [[apiary], [tombstone]]],
    ['in the same push', [[tombstone, apiary]]],
  ])('an older copy that comes %s does not bring the record back', async (_when, pushes) => {
    const ann = await keeper()
    for (const records of pushes) await ann.push(records)
    expect((await ann.call('GET', '/account/data')).body).toMatchObject({
      records: [{ ...tombstone, data: apiary.data }],
      olderVersions: [apiary],
    })
  })

  test('a later edit does', async () => {
    const ann = await keeper([tombstone])
    const later = version(apiary, secondsOn(2))
    await ann.push([later])
    expect(await ann.download()).toEqual([later])
  })
})

test('a first download gives hives first, then hive by hive, and misses no write made meanwhile', async () => {
  const { hives, records: core } = anApiaryWithHives(5)
  const history = many(2100, n => anInspection(hives[n % 5]))
  const ann = await keeper([...history, ...core])
  const first = (await ann.call('GET', '/sync')).body
  expect(first).toMatchObject({ more: true, total: 2107 })
  expect(first.records).toHaveLength(1000)
  expect(ids(first.records.slice(0, core.length))).toEqual(ids(core))

  const renamed = version(hives[0], secondsOn(1), { name: 'Renamed' })
  await ann.push([renamed])
  const all = [...first.records, ...(await ann.download(first.next))]
  expect(all.at(-1)).toEqual(renamed)
  expect(ids(all.slice(0, -1))).toEqual(ids([...core, ...history]))
  const order = all.flatMap(({ data }) => data.hiveId ?? [])
  expect(order.filter((hiveId, n) => hiveId !== order[n - 1])).toHaveLength(5)
})

test('long notes make more pages, not larger ones', async () => {
  const ann = await keeper()
  const [{ next }] = await ann.pages()
  const long = many(300, () => anApiary({ notes: 'x'.repeat(4000) }))
  await ann.push(long)
  const pages = await ann.pages(next)
  expect(pages).toHaveLength(2)
  expect(ids(pages.flatMap(page => page.records))).toEqual(ids(long))
})

test('a head that the server never gave this user is answered with 409', async () => {
  const [ann, bob] = [await keeper([anApiary()]), await keeper([anApiary()])]
  const [{ head: own }] = await ann.pages()
  const [{ head: foreign }] = await bob.pages()
  for (const seen of [foreign, '99.abc', 'nul\0']) {
    expect(await ann.post('/sync', { records: [anApiary()], seen })).toEqual(
      errorReply(409, 'unknown_head'),
    )
    expect(await ann.call('GET', `/sync?seen=${encodeURIComponent(seen)}`)).toEqual(
      errorReply(409, 'unknown_head'),
    )
  }
  expect(await ann.download()).toHaveLength(1)
  await ann.push([anApiary()])
  expect((await ann.call('GET', `/sync?seen=${own}`)).status).toBe(200)
})

test('two users with the same ids never meet', async () => {
  const anns = anApiary({ name: 'Ann’s' })
  const ann = await keeper([anns])
  const bobs = { ...version(anns, secondsOn(1), { name: 'Bob’s' }), deletedAt: daysAgo(0) }
  const bob = await keeper([version(anns, daysAgo(1), { name: 'Bob’s old' }), bobs])
  expect(await ann.download()).toEqual([anns])
  expect(await bob.download('0')).toEqual([bobs])
  expect((await ann.call('GET', '/account/data')).body).toMatchObject({
    records: [anns],
    olderVersions: [],
  })
})

test('NUL, half an emoji and quotes come back as they were typed', async () => {
  const apiary = anApiary({ notes: 'a\0b \ud83d 🐝 "\\ \u2028 \'); --' })
  expect(await (await keeper([apiary])).download()).toEqual([apiary])
})
