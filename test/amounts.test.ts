import { editedRecord } from '@/services/writes/recordWrites'
import { Device } from './faults/device'
import { createAccount } from './support/account'
import { daysAgo, record } from './support/records'
import { startTestServer } from './support/server'

const DATA = {
  inventoryItem: { name: 'Sugar', category: '', qty: 9, lowAt: 2, unit: 'kg' },
  sale: { at: '2025-08-01', qty: 4, unitPrice: 650, cost: 100, currency: 'GBP' },
}

let server
beforeAll(async () => (server = await startTestServer()))
afterAll(() => server.stop())

/** Phone 0 makes each of `earlier` out of signal, and then phone 1 makes `later`. */
async function afterSync(type, earlier, later, order) {
  const original = { ...record(type, DATA[type]), updatedAt: daysAgo(1) }
  const { token } = await createAccount(server.url, [original])
  const phones = [0, 1].map(() => new Device(server, token, 0))
  for (const phone of phones) await phone.restart().then(() => phone.sync())
  const heldBy = async phone => (await phone.records()).find(({ id }) => id === original.id)
  for (const changes of [...earlier, later]) {
    const phone = phones[changes === later ? 1 : 0]
    await phone.logbook.save([editedRecord(await heldBy(phone), changes)])
    await new Promise(resolve => setTimeout(resolve, 5))
  }
  for (const index of [...order, ...order]) await phones[index].sync()
  return (await Promise.all(phones.map(heldBy))).map(({ data }) => data)
}

describe.each([
  [0, 1],
  [1, 0],
])('when phone %i syncs before phone %i', (...order) => {
  test.each([
    ['inventoryItem', [{ qty: 7 }, { qty: 5 }], { lowAt: 3 }, { qty: 5, lowAt: 3 }],
    ['inventoryItem', [{ lowAt: null }], { qty: 5 }, { qty: 5, lowAt: null }],
    ['sale', [{ cost: 250, unitPrice: 600 }], { unitPrice: 700 }, { cost: 250, unitPrice: 700 }],
    ['sale', [{ cost: 300, currency: 'JPY' }], { unitPrice: 700 }, { unitPrice: 700 }],
  ])('%s edits %j and %j give %j', async (type, earlier, later, expected) => {
    const data = { ...DATA[type], ...expected }
    expect(await afterSync(type, earlier, later, order)).toEqual([data, data])
  })
})
