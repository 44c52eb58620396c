import { createPhoneStorage } from '@test/faults/phoneStorage'
import { anInspection, anApiaryWithHives } from '@test/support/records'
import { deviceStorage } from './deviceStorage'
import { Logbook } from '../logbook/logbook'
import { countWaiting } from '../logbook/logbookState'
import { hivePartition } from '../logbook/partitionNames'

let mockPhone
jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  get default() {
    return mockPhone
  },
}))
jest.mock('./fileStorage', () => ({
  openFileStorage: () => jest.requireActual('./memoryStorage').createMemoryStorage(),
}))

const { records, hives } = anApiaryWithHives(1)
const [hive] = hives
const open = () => Logbook.open(deviceStorage)
const history = async () => (await open()).read([hivePartition(hive.id)])
const longVisits = count =>
  Array.from({ length: count }, () => anInspection(hive, { notes: '蜂'.repeat(4000) }))

beforeEach(async () => {
  mockPhone = createPhoneStorage()
  await (await open()).sync.receive(records, '1')
})

test('Android’s default size would run out, and the raised one holds a 12 MB history', async () => {
  const visits = longVisits(1000)
  await expect((await open()).sync.receive(visits, '2')).rejects.toThrow('full')
  mockPhone.capacity = 1024 * 1024 * 1024
  await (await open()).sync.receive(visits, '2')
  await (await open()).save(longVisits(300))
  expect(await history()).toHaveLength(1300)
  const largest = Math.max(...[...mockPhone.values.values()].map(it => Buffer.byteLength(it)))
  expect(largest).toBeLessThan(1_000_000)
})

test('no value lands in iOS’s shared file, and no read asks for over 200 keys', async () => {
  await (await open()).save([anInspection(hive)])
  const entries = Array.from({ length: 450 }, (_, n) => [`other-${n}`, String(n)])
  await deviceStorage.set(entries)
  const read = await deviceStorage.get(entries.map(([key]) => key))
  expect(read.map(text => text.trim())).toEqual(entries.map(([, value]) => value))
  expect(mockPhone.mostKeysInOneRead).toBe(200)
  expect(mockPhone.valuesInSharedFile()).toEqual([])
})

test('wherever the disk fills, a save either fails or is kept', async () => {
  const outcomes = new Set()
  let kept = 0
  for (let room = 0; room < 30_000; room += 2500) {
    const logbook = await open()
    mockPhone.capacity = mockPhone.usedBytes() + room
    const saved = await logbook.save(longVisits(1)).then(Boolean, () => false)
    outcomes.add(!saved ? 'failed' : logbook.state.getState().stuck ? 'stuck' : 'applied')
    if (saved) kept++
    mockPhone.capacity = Infinity
    expect(await history()).toHaveLength(kept)
    expect(countWaiting((await open()).state.getState())).toBe(kept)
  }
  expect([...outcomes]).toEqual(['failed', 'stuck', 'applied'])
})

test.each(['meta', 'core/0'])('a read of %s that throws is not taken for empty', async failing => {
  const before = new Map(mockPhone.values)
  mockPhone.failsToRead = key => key === failing
  await expect(open()).rejects.toThrow('disk I/O error')
  expect(mockPhone.values).toEqual(before)
})

test.each(['meta', 'core/0', `hive/${hive.id}/0`])(
  'a file that iOS cannot read and then forgets is repaired, and not taken for absent (%#)',
  async key => {
    const unsent = anInspection(hive)
    await (await open()).save([unsent])
    mockPhone.cutInMidCharacter.add(key)
    await history()

    const logbook = await open()
    expect(logbook.state.getState()).toMatchObject({
      isComplete: false,
      repair: { hasLoss: false },
    })
    expect(logbook.sync.checkpoint.cursor).toBeNull()
    expect(await history()).toMatchObject([unsent])
  },
)
