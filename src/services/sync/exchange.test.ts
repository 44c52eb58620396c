import { backUp } from '@test/faults/backups'
import { Device } from '@test/faults/device'
import { errorReply } from '@test/faults/network'
import { createAccount } from '@test/support/account'
import { anInspection, anApiaryWithHives } from '@test/support/records'
import { startTestServer } from '@test/support/server'
import { countWaiting } from '../logbook/logbookState'
import { deletedRecord } from '../writes/recordWrites'
import { hivePartition } from '../logbook/partitionNames'

let server, account, phone, hives

beforeEach(async () => {
  server = await startTestServer()
  const apiary = anApiaryWithHives(45)
  hives = apiary.hives
  account = await createAccount(server.url, apiary.records)
  phone = new Device(server, account.token, 0)
  await phone.restart()
  await phone.sync()
})
afterEach(() => server.stop())

const state = () => phone.logbook.state.getState()
const ids = records => records.map(({ id }) => id).sort()
const onServer = async () => ids(await account.pull('inspection'))

async function log(...inspections) {
  for (const inspection of inspections) await phone.logbook.save([inspection])
  return inspections
}

/** Makes every read of a stored value fail, and gives the way to end that. */
function failReads(failing) {
  const { values } = phone
  values.get = key => {
    if (key === failing) throw new Error('disk I/O error')
    return Map.prototype.get.call(values, key)
  }
  return () => delete values.get
}

test.each([400, 413, 422])(
  'a push rejected whole with %i marks only its bad record',
  async status => {
    const saved = await log(...hives.slice(0, 5).map(hive => anInspection(hive)))
    const [bad] = saved.splice(3, 1)
    await phone.sync(async (request, pass) =>
      request.payload?.includes(bad.id) ? errorReply(status, 'invalid_request') : pass(request),
    )
    expect(await onServer()).toEqual(ids(saved))
    await phone.restart()
    expect(countWaiting(state())).toBe(0)
    expect([...state().rejections.values()]).toEqual([{ record: bad, reason: 'invalid_request' }])

    await log(bad)
    await phone.sync()
    expect(state().rejections.size).toBe(0)
    expect(await onServer()).toEqual(ids([...saved, bad]))
  },
)

test('a rejected record can be deleted, which clears its error', async () => {
  const [bad] = await log(anInspection(hives[0], { temperament: 9 }))
  await phone.sync()
  expect([...state().rejections.values()]).toMatchObject([{ reason: 'invalid_field:temperament' }])
  await log(deletedRecord(bad))
  await phone.sync()
  expect([state().rejections.size, countWaiting(state())]).toEqual([0, 0])
})

test('an unreadable list of errors blocks no start, and the server gives it again', async () => {
  const [bad] = await log(anInspection(hives[0], { temperament: 9 }))
  await phone.sync()
  const mend = failReads('rejected/0')
  expect(await phone.restart()).toBe(true)
  mend()
  await phone.sync()
  await phone.restart()
  expect([...state().rejections.values()]).toMatchObject([{ record: bad }])
})

test('a save whose queue entry cannot be read is sent from its partition', async () => {
  const saved = await log(anInspection(hives[0]), anInspection(hives[1]))
  failReads('op/1-1')
  await phone.sync()
  expect(await onServer()).toEqual(ids(saved))
  expect(countWaiting(state())).toBe(0)
})

test('an unreadable history stops neither push nor pull, and is whole once mended', async () => {
  const [old] = await log(anInspection(hives[0]))
  await phone.sync()
  const mend = failReads(`${hivePartition(hives[0].id)}/0`)
  const [here, bad] = await log(anInspection(hives[0]), anInspection(hives[0], { strength: 9 }))
  const [there, elsewhere] = [anInspection(hives[0]), anInspection(hives[1])]
  await account.push([there, elsewhere])
  await phone.sync()
  expect(await onServer()).toContain(here.id)
  expect(await phone.logbook.read([hivePartition(hives[1].id)])).toEqual([elsewhere])
  expect(state().stuck).toBeGreaterThan(0)

  await phone.sync()
  const methods = []
  await phone.sync((request, pass) => methods.push(request.method) && pass(request))
  expect(methods).toEqual(['GET'])

  mend()
  await phone.sync()
  const history = await phone.logbook.read([hivePartition(hives[0].id)])
  expect(ids(history)).toEqual(ids([old, here, bad, there]))
  expect([state().stuck, countWaiting(state()), state().rejections.size]).toEqual([0, 0, 1])
})

test('resending to a restored server resumes, and goes round an unreadable history', async () => {
  const restore = await backUp(server)
  const saved = await log(...hives.map(hive => anInspection(hive)))
  await phone.sync()
  await restore()
  const mend = failReads(`${hivePartition(hives[0].id)}/0`)

  let pushes = 0
  const weakSignal = async (request, pass) =>
    request.method === 'POST' && ++pushes % 2 === 0 ? errorReply(503, 'busy') : pass(request)
  for (let attempt = 0; attempt < 3; attempt++) {
    await phone.sync(weakSignal).catch(() => phone.restart())
  }
  expect(await onServer()).toEqual(ids(saved.slice(1)))
  expect(phone.logbook.sync.checkpoint.resend).not.toEqual([])
  mend()
  await phone.sync()
  expect(await onServer()).toEqual(ids(saved))
  expect(phone.logbook.sync.checkpoint.resend).toEqual([])
})

test('a first download brings hives first, counts its progress and survives a kill', async () => {
  await account.push(Array.from({ length: 2453 }, (_, n) => anInspection(hives[n % 45])))
  phone = new Device(server, account.token, 0)
  await phone.restart()
  await phone.sync()
  expect(state().partitions.core).toHaveLength(47)

  phone.fault = { kind: 'kill', after: 5 }
  await expect(phone.sync()).rejects.toThrow()
  await phone.restart()
  expect(state().download).toEqual({ received: 1000, total: 2500 })
  const [meanwhile] = await log(anInspection(hives[44]))
  await phone.sync()
  expect(state().download).toEqual({ received: 2000, total: 2500 })
  expect(await onServer()).toContain(meanwhile.id)

  while ((await phone.sync()).more);
  expect(state().download).toBeNull()
  expect(await phone.records()).toHaveLength(2501)
})
