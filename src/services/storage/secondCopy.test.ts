import { anApiaryWithHives, anInspection } from '@test/support/records'
import { Logbook } from '../logbook/logbook'
import { hivePartition } from '../logbook/partitionNames'
import { withPrefix } from './keyValue'
import { createMemoryStorage } from './memoryStorage'
import { withSecondCopy } from './secondCopy'

const { records, hives } = anApiaryWithHives(1)
const [hive] = hives
let storage, copies, device, logbook

async function restart() {
  jest.clearAllTimers()
  device = withSecondCopy(storage, copies)
  logbook = await Logbook.open(withPrefix(device, 'ann/'))
}
const aMomentLater = () => jest.advanceTimersByTimeAsync(1000)
const wipe = async () => storage.remove(await storage.keys(''))
const log = notes => logbook.save([anInspection(hive, { notes })])
const notes = async () =>
  (await logbook.read([hivePartition(hive.id)])).map(({ data }) => data.notes).sort()

beforeEach(async () => {
  jest.useFakeTimers()
  storage = createMemoryStorage()
  copies = createMemoryStorage()
  await restart()
  await device.set([['account', '"ann"']])
  await logbook.sync.receive(records, '1')
  await aMomentLater()
})
afterEach(() => jest.useRealTimers())

test('a save does not wait for its copy, and after a wipe it is back and the rest downloads', async () => {
  await log('unsent')
  expect(await copies.keys('')).toEqual(['account'])
  await aMomentLater()
  await wipe()
  await restart()
  expect(await device.get(['account'])).toEqual(['"ann"'])
  expect(await notes()).toEqual(['unsent'])
  expect(logbook.sync.checkpoint.cursor).toBeNull()
})

test('a record that the server rejected is back on its hive after a wipe', async () => {
  await log('rejected')
  const ops = await logbook.sync.nextChunk(0)
  await logbook.sync.acknowledge(new Map([[ops[0].records[0], { status: 'rejected' }]]), ops)
  await aMomentLater()
  await wipe()
  await restart()
  expect(await notes()).toEqual(['rejected'])
  expect(logbook.state.getState().rejections.size).toBe(1)
})

test('what a kill kept from being copied is copied at the next start', async () => {
  await log('killed')
  await restart()
  await aMomentLater()
  await wipe()
  await restart()
  expect(await notes()).toEqual(['killed'])
})

test('a wipe in mid-run loses no save, and the cursor written since is not believed', async () => {
  await log('before')
  await aMomentLater()
  await wipe()
  await log('since')
  await restart()
  expect(await notes()).toEqual(['before', 'since'])
  expect(logbook.sync.checkpoint.cursor).toBeNull()
})

test('a copy that is cut short holds up no other', async () => {
  await log('cut')
  await log('whole')
  await aMomentLater()
  await copies.set([['ann/op/1-1', '[{"ty']])
  await wipe()
  await restart()
  expect(await notes()).toEqual(['whole'])
})

test('a failing copy stops no save, and is made up for', async () => {
  jest.spyOn(copies, 'set').mockRejectedValueOnce(new Error('The disk is full'))
  for (const text of ['first', 'second']) await log(text).then(aMomentLater)
  await wipe()
  await restart()
  expect(await notes()).toEqual(['first', 'second'])
})

test('what is erased, or an account that another has replaced, does not come back', async () => {
  await log('erased').then(aMomentLater)
  await device.remove(await device.keys('ann/'))
  await device.set([['account', '"bob"']])
  expect(await copies.keys('')).toEqual([])
})

test('a save that is damaged before it was applied comes back from its copy', async () => {
  await device.set([['ann/op/1-1', JSON.stringify([anInspection(hive, { notes: 'unsent' })])]])
  await aMomentLater()
  await storage.set([['ann/op/1-1', '[{"type":']])
  await restart()
  expect([await notes(), logbook.state.getState().repair]).toEqual([['unsent'], null])
})
