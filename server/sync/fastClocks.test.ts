import { toWire } from '@/services/logbook/logbookState'
import { deletedRecord, editedRecord, newRecord } from '@/services/writes/recordWrites'
import { backUp } from '@test/faults/backups'
import { Device } from '@test/faults/device'
import { NETWORK_FAULTS } from '@test/faults/network'
import { createAccount } from '@test/support/account'
import { anAction, anApiaryWithHives, anInspection } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { futureTimes } from './futureTimes'
import { withUserTransaction } from './userTransaction'

const HOUR = 3_600_000
const AHEAD = { 'an hour': HOUR, 'a day': 24 * HOUR, 'a year': 365 * 24 * HOUR }

let server, account, hive, fast, right, now

beforeAll(async () => (server = await startTestServer()))
afterAll(() => server.stop())
afterEach(() => jest.restoreAllMocks())

beforeEach(async () => {
  const { records, hives } = anApiaryWithHives(1)
  hive = hives[0]
  account = await createAccount(server.url, records)
  now = Date.now() + 1000
  jest.spyOn(Date, 'now').mockImplementation(() => now)
  ;[fast, right] = [1, 2].map(() => new Device(server, account.token, 0))
  for (const phone of [fast, right]) await phone.restart().then(() => phone.sync())
})

const clock = (ahead = 0) => new Date(now + ahead).toISOString()
const wait = (ms = 60_000) => (now += ms)
const visit = data => newRecord('inspection', anInspection(hive, { at: clock(), ...data }).data)
const heldBy = async (phone, { id }) => toWire((await phone.records()).find(it => it.id === id))

async function save(phone, ahead, build) {
  now += ahead
  const record = build()
  now -= ahead
  await phone.logbook.save([record])
  return record
}

/** Syncs both phones, sees that they agree with the server, and gives the record. */
async function agreed(record) {
  for (const phone of [fast, right, fast]) await phone.sync()
  const { records } = (await account.call('GET', '/sync')).body
  const stored = records.find(({ id }) => id === record.id)
  for (const phone of [fast, right]) {
    await phone.restart()
    expect(await heldBy(phone, record)).toEqual(stored)
  }
  return stored
}

describe.each(Object.entries(AHEAD))('a clock that is %s ahead', (_name, ahead) => {
  test('hides no later queenless inspection, on any phone', async () => {
    const fine = await save(fast, ahead, () => visit({}))
    await fast.sync()
    const receivedAt = clock()
    wait()
    await save(right, 0, () => visit({ queenStatus: 'queenless' }))
    expect(await agreed(fine)).toMatchObject({ updatedAt: receivedAt, data: { at: receivedAt } })
    for (const { logbook } of [fast, right]) {
      expect(logbook.state.getState().summaries.get(hive.id).flags).toContain('queenless')
    }
  })

  test('does not beat a later edit that was made offline', async () => {
    await save(fast, ahead, () => editedRecord(hive, { name: 'First', type: 'Warré' }))
    await fast.sync()
    wait()
    await save(right, 0, () => editedRecord(hive, { name: 'Second' }))
    expect((await agreed(hive)).data).toMatchObject({ name: 'Second', type: 'Warré' })
  })

  test('is pulled back in a push by any other program too', async () => {
    const early = [anInspection(hive), anAction(hive, 'fed')].map(record => ({
      ...record,
      updatedAt: clock(ahead),
      data: { ...record.data, at: clock(ahead) },
    }))
    const onlyAt = { ...anInspection(hive, { at: clock(ahead) }), updatedAt: clock() }
    const pulledBack = { updatedAt: clock(), data: { at: clock() } }
    await account.push([...early, onlyAt])
    wait()
    await account.push([...early, onlyAt])
    const stored = [...(await account.pull('inspection')), ...(await account.pull('action'))]
    expect(stored).toMatchObject([pulledBack, pulledBack, pulledBack])
  })
})

test.each([60_000, 2 * HOUR])('a push repeated after %i ms keeps its first time', async later => {
  const fine = await save(fast, HOUR, () => visit({}))
  await fast.sync(NETWORK_FAULTS.lostReply).catch(String)
  const receivedAt = clock()
  wait()
  await right.sync()
  const seen = await heldBy(right, fine)
  await save(right, 0, () => editedRecord(seen, { notes: 'Checked' }))
  await right.sync()
  wait(later)
  expect((await agreed(fine)).data).toMatchObject({ at: receivedAt, notes: 'Checked' })
})

test('saves that arrive together keep their order', async () => {
  const first = await save(fast, HOUR, () => visit({}))
  wait()
  const saved = await save(fast, HOUR, () => visit({}))
  const undone = await save(fast, HOUR, () => deletedRecord(saved))
  const again = await save(fast, HOUR, () =>
    newRecord('inspection', saved.data, { id: saved.id, after: undone }),
  )
  await save(fast, HOUR, () => editedRecord(again, { strength: 1 }))
  const last = await agreed(saved)
  expect(last).toMatchObject({ deletedAt: null, data: { strength: 1 } })
  expect((await agreed(first)).data.at < last.data.at).toBe(true)
  expect(last.updatedAt <= clock()).toBe(true)
})

test('an Undo made while its save travels, or from the unclamped copy, still deletes', async () => {
  const [inFlight, afterwards] = [await save(fast, HOUR, visit), await save(fast, HOUR, visit)]
  let undoing
  await fast.sync(async (request, pass) => {
    await (undoing ??= save(fast, HOUR, () => deletedRecord(inFlight)))
    return pass(request)
  })
  wait()
  await save(fast, HOUR, () => deletedRecord(afterwards))
  for (const record of [inFlight, afterwards]) {
    const { deletedAt, data } = await agreed(record)
    expect([deletedAt <= clock(), data.at < clock()]).toEqual([true, true])
  }
})

test('taking the server’s version loses nothing that a restored server lacks', async () => {
  const restore = await backUp(server)
  await account.push([editedRecord(hive, { type: 'Warré' })])
  await fast.sync()
  await save(fast, HOUR, () => editedRecord(hive, { name: 'Renamed' }))
  await restore()
  wait()
  expect((await agreed(hive)).data).toMatchObject({ name: 'Renamed', type: 'Warré' })
})

test('what a fast clock logged out of signal hides nothing that was found since', async () => {
  fast.clockOffset = AHEAD['a day']
  const madeAt = clock()
  const fine = await save(fast, fast.clockOffset, () => visit({}))
  wait(2 * HOUR)
  await save(right, 0, () => visit({ queenStatus: 'queenless' }))
  wait(6 * HOUR)
  expect((await agreed(fine)).data.at).toBe(madeAt)
  expect(fast.logbook.state.getState().summaries.get(hive.id).flags).toContain('queenless')
})

test.each(['fast', 'right'])(
  'a write whose reply was lost beats no later edit after a restore, when the %s clock syncs first',
  async first => {
    fast.clockOffset = AHEAD['a day']
    const restore = await backUp(server)
    await save(fast, fast.clockOffset, () => editedRecord(hive, { name: 'First' }))
    await fast.sync(NETWORK_FAULTS.lostReply).catch(String)
    wait(HOUR)
    await right.sync()
    const seen = await heldBy(right, hive)
    await save(right, 0, () => editedRecord(seen, { name: 'Second' }))
    await right.sync()
    await restore()
    wait(HOUR)
    await { fast, right }[first].sync()
    expect((await agreed(hive)).data.name).toBe('Second')
  },
)

test('a future time that the first release stored is corrected on the phones that hold it', async () => {
  const [receivedAt, future] = [clock(), clock(AHEAD['a year'])]
  const fine = { ...visit({ at: future }), updatedAt: future }
  const { id } = (await account.call('GET', '/account/data')).body.user
  await withUserTransaction(server.db, id, ({ write }) => write([fine]))
  wait()
  await save(right, 0, () => visit({ queenStatus: 'queenless' }))
  expect((await agreed(fine)).data.at).toBe(future)

  await futureTimes.up(server.db)
  expect((await agreed(fine)).data.at).toBe(receivedAt)
  expect(fast.logbook.state.getState().summaries.get(hive.id).flags).toContain('queenless')

  for (const [index, phone] of [right, fast, right].entries()) {
    const held = await heldBy(phone, fine)
    await save(phone, 0, () => editedRecord(held, { notes: `Note ${index}` }))
    expect((await agreed(fine)).data).toMatchObject({ at: receivedAt, notes: `Note ${index}` })
  }
})
