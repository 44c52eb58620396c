import { createAccount } from '@test/support/account'
import { aBatch, aHarvest, aLabel } from '@test/support/honey'
import { anApiaryWithHives, record } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { numberBatches } from './numberBatches'

let server
beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://bees.example.org/' })
})
afterAll(() => server.stop())

async function issuedTo(account, batches) {
  const records = await account.pull('batchNumber')
  return batches.map(batch => records.find(({ id }) => id === batch.id))
}
const numbersOf = async (account, batches) =>
  (await issuedTo(account, batches)).map(({ data }) => data.number)
const pageOf = ({ data }) => fetch(`${server.url}/honey/${data.publicToken}`)
const later = (previous, changes) => ({
  ...previous,
  updatedAt: new Date(Date.now() + 60_000).toISOString(),
  writeId: crypto.randomUUID(),
  ...changes,
})

/** As if restored from a backup made just after the account was. */
async function loseRecords({ userId }) {
  const tables = ['records', 'batch_numbers', 'batch_counters', 'batch_tokens', 'batch_harvests']
  for (const table of tables)
    await server.db.deleteFrom(table).where('user_id', '=', userId).execute()
}

test('numbers run per user and year, are given once, and are never reused', async () => {
  const [first, second, third, older] = [aBatch(), aBatch(), aBatch(), aBatch({ at: '2024-08-01' })]
  const ann = await createAccount(server.url, [first, second, older])
  await ann.push([first, later(first, { data: { jarsFilled: 9 } })])
  await ann.push([later(second, { deletedAt: new Date().toISOString() }), third])
  expect(await numbersOf(ann, [first, second, third, older])).toEqual([
    '2025-001',
    '2025-002',
    '2025-003',
    '2024-001',
  ])
  expect((await pageOf((await issuedTo(ann, [second]))[0])).status).toBe(404)
  expect(await numbersOf(await createAccount(server.url, [first]), [first])).toEqual(['2025-001'])
})

test('pushes at the same time get different numbers, past 999', async () => {
  const batches = Array.from({ length: 1002 }, () => aBatch())
  const ann = await createAccount(server.url)
  await Promise.all([0, 334, 668].map(from => ann.push(batches.slice(from, from + 334))))
  const numbers = new Set(await numbersOf(ann, batches))
  expect(numbers.size).toBe(1002)
  expect(numbers).toContain('2025-1002')
})

test('a push of other records makes no query', async () => {
  await expect(
    numberBatches({ userId: 'ann' } as never, anApiaryWithHives(3).records),
  ).resolves.toBeUndefined()
})

test('a phone can neither change nor delete a number', async () => {
  const batch = aBatch()
  const ann = await createAccount(server.url, [batch])
  const [issued] = await issuedTo(ann, [batch])
  await ann.push([later(issued, { data: { ...issued.data, number: '2025-777' } })])
  const [put] = await issuedTo(ann, [batch])
  expect(put.data).toEqual(issued.data)
  const updatedAt = new Date(Date.parse(put.updatedAt) + 1).toISOString()
  await ann.push([later(put, { updatedAt, deletedAt: updatedAt })])
  expect((await issuedTo(ann, [batch]))[0].data).toEqual(issued.data)
})

test.each(['numbers first', 'batches first'])(
  'after a restore, batches keep their numbers and pages: %s',
  async order => {
    const batches = [aBatch(), aBatch(), aBatch()]
    const ann = await createAccount(server.url, batches)
    const issued = await issuedTo(ann, batches)
    await loseRecords(ann)
    // A restore takes longer than the stamps' 10 ms step.
    await new Promise(resolve => setTimeout(resolve, 100))

    const pushes = [[...batches].reverse(), issued]
    for (const push of order === 'batches first' ? pushes : pushes.reverse()) await ann.push(push)
    const next = aBatch()
    await ann.push([next])
    expect((await issuedTo(ann, batches)).map(({ data }) => data)).toEqual(
      issued.map(({ data }) => data),
    )
    expect(await numbersOf(ann, [next])).toEqual(['2025-004'])
    expect(await (await pageOf(issued[0])).text()).toContain('2025-001')
  },
)

test('a number given twice across a restore stays with its first batch', async () => {
  const [before, after] = [aBatch(), aBatch()]
  const ann = await createAccount(server.url, [before])
  const kept = await issuedTo(ann, [before])
  await loseRecords(ann)
  await ann.push([after])
  const [displaced] = await issuedTo(ann, [after])
  await ann.push([before, ...kept])
  expect(await numbersOf(ann, [before, after])).toEqual(['2025-001', '2025-002'])
  const settled = await issuedTo(ann, [before, after])
  expect(settled.map(({ data }) => data.formerNumber)).toEqual([undefined, '2025-001'])
  await loseRecords(ann)
  await ann.push([before, after, ...settled])
  expect(await issuedTo(ann, [before, after])).toEqual(settled)
  expect(await (await pageOf(displaced)).text()).toContain('2025-002')
})

test('another account cannot take a token, even one that the server has lost', async () => {
  const batch = aBatch()
  const own = [batch, aLabel(batch, { producerName: 'Ann' })]
  const ann = await createAccount(server.url, own)
  const [issued] = await issuedTo(ann, [batch])
  await loseRecords(ann)
  const bob = await createAccount(server.url, [
    issued,
    batch,
    aLabel(batch, { producerName: 'Bob' }),
  ])
  expect((await issuedTo(bob, [batch]))[0].data.publicToken).not.toBe(issued.data.publicToken)
  expect((await pageOf(issued)).status).toBe(404)
  await ann.push([issued, ...own])
  expect(await (await pageOf(issued)).text()).toContain('<dd>Ann</dd>')
})

test('the buyers’ page shows the public facts as text, and follows edits', async () => {
  const { hives, records } = anApiaryWithHives(1, { name: 'Secret apiary', lat: 51.987 })
  const batch = aBatch()
  const july = aHarvest(hives[0], batch, { at: '2025-07-02', honeyType: 'Lime' })
  const sale = { at: '2025-08-01', qty: 1, unitPrice: 1, cost: 0, currency: 'GBP' }
  const ann = await createAccount(server.url, [
    ...records,
    batch,
    july,
    aHarvest(hives[0], batch, { honeyType: '<script>x</script>' }),
    aLabel(batch),
    record('sale', { ...sale, batchId: batch.id, customer: 'Corner shop' }),
  ])
  const [issued] = await issuedTo(ann, [batch])
  const html = await (await pageOf(issued)).text()
  for (const fact of [
    '2025-001',
    'June 2025, July 2025',
    'Ann Lee &amp; Sons',
    'Oxfordshire',
    '&lt;script&gt;',
  ])
    expect(html).toContain(fact)
  expect(html).not.toMatch(/<script|Secret apiary|51\.987|Corner shop|Mill Lane|Hive 1/)

  await ann.push([later(july, { deletedAt: new Date().toISOString() })])
  expect(await (await pageOf(issued)).text()).not.toMatch(/Lime|July/)
  expect((await ann.call('GET', '/honey/address')).body).toEqual({
    publicUrl: 'https://bees.example.org',
  })
})
