import { faultyStorage } from '@test/faults/faultyStorage'
import { anInspection, anApiaryWithHives, daysAgo, record } from '@test/support/records'
import { withPrefix } from '../storage/keyValue'
import { Logbook } from './logbook'
import { countWaiting } from './logbookState'
import { createMemoryStorage } from '../storage/memoryStorage'
import { editedRecord } from '../writes/recordWrites'
import { hivePartition, typePartition } from './partitionNames'

const VISITS_A_SEASON = 20

async function storedSeasons(seasons, hiveCount = 30) {
  const values = new Map()
  const { records, hives } = anApiaryWithHives(hiveCount)
  const history = hives.flatMap(hive =>
    Array.from({ length: seasons * VISITS_A_SEASON }, (_, n) =>
      anInspection(hive, { at: daysAgo(n + 1) }),
    ),
  )
  await (
    await Logbook.open(createMemoryStorage(values))
  ).sync.receive([...records, ...history], '1')
  return { values, hives }
}

async function accessesOf(seasons) {
  const { values, hives } = await storedSeasons(seasons)
  const log = []
  const logbook = await Logbook.open(
    faultyStorage(values, (access, key) => void log.push(`${access} ${key}`)),
  )
  await logbook.settled()
  const atStart = log.splice(0).sort()
  await logbook.commit([anInspection(hives[0])])
  const commitSize = values.get('op/1-1').length
  await logbook.settled()
  return { atStart, commit: log[0], commitSize, writes: log.filter(it => /^write/.test(it)).length }
}

test('start-up reads no history, and a save costs the same in the tenth season', async () => {
  const first = await accessesOf(1)
  expect(first.atStart).toEqual(['read core/0', 'read meta', 'read sum/0'])
  expect(first.commit).toBe('write op/1-1')
  expect(await accessesOf(10)).toEqual(first)
})

test('a save is confirmed by its one write, even while reads hang', async () => {
  const { values, hives } = await storedSeasons(1, 1)
  const storage = createMemoryStorage(values)
  const logbook = await Logbook.open(storage)
  storage.get = () => new Promise(() => {})
  await logbook.commit([anInspection(hives[0])])
  await expect(logbook.commit([anInspection(hives[0])])).resolves.toBe(2)
})

test('two users of one device see nothing of each other, even under the same ids', async () => {
  const device = createMemoryStorage()
  const open = user => Logbook.open(withPrefix(device, `${user}/`))
  const { apiary } = anApiaryWithHives(0)
  await (await open('ann')).save([apiary])
  const other = await open('ann2')
  expect(other.state.getState().partitions.core).toEqual([])
  expect(await other.sync.nextChunk(0)).toEqual([])
  await other.save([editedRecord(apiary, { name: 'Moor' })])

  const again = await open('ann')
  expect(again.state.getState().partitions.core).toMatchObject([apiary])
  expect(await again.sync.nextChunk(0)).toEqual([{ number: 1, records: [apiary] }])
})

test('types and fields from a newer app are kept, also through an edit', async () => {
  const storage = createMemoryStorage()
  const [hive] = anApiaryWithHives(1).hives
  const inspection = anInspection(hive, { pollen: { colour: 'blue' } })
  const [feeding, van] = [record('feeding', { hiveId: hive.id }), record('van', { seats: 2 })]
  const logbook = await Logbook.open(storage)
  await logbook.sync.receive([hive, inspection, feeding, van], '1')
  await logbook.save([editedRecord(inspection, { strength: 5 })])

  const held = await (
    await Logbook.open(storage)
  ).read([hivePartition(hive.id), typePartition('van')])
  expect(held).toEqual(expect.arrayContaining([feeding, van]))
  expect(held.find(({ id }) => id === inspection.id).data).toMatchObject({
    strength: 5,
    pollen: { colour: 'blue' },
  })
})

test.each(['read', 'write'])('a history that fails to %s holds up no other', async failing => {
  const { values, hives } = await storedSeasons(1, 2)
  let broken = true
  const storage = faultyStorage(
    values,
    (access, key) => broken && access === failing && key.includes(hives[0].id),
  )
  const logbook = await Logbook.open(storage)
  await logbook.save([anInspection(hives[0])])
  await logbook.save([anInspection(hives[1])])
  expect(logbook.state.getState().stuck).toBe(1)
  expect(countWaiting(logbook.state.getState())).toBe(2)

  broken = false
  const reopened = await Logbook.open(storage)
  expect(reopened.state.getState().stuck).toBe(0)
  for (const { id } of hives) {
    expect(await reopened.read([hivePartition(id)])).toHaveLength(VISITS_A_SEASON + 1)
  }
})

test('a history that fails to read is shown as such, never as empty or damaged', async () => {
  const { values, hives } = await storedSeasons(1, 1)
  const name = hivePartition(hives[0].id)
  const before = values.get(`${name}/0`)
  const fails = (access, key) => access === 'read' && key.startsWith(name)
  const logbook = await Logbook.open(faultyStorage(values, fails))
  logbook.watch([name])
  await logbook.save([anInspection(hives[0])])
  expect(logbook.state.getState().partitions[name]).toBe('unreadable')
  expect(values.get(`${name}/0`)).toBe(before)
  expect(logbook.state.getState().repair).toBeNull()
})

test('unreadable summaries are made again, and no old page of them comes back', async () => {
  const { values, hives } = await storedSeasons(1, 1)
  values.set('sum/1', values.get('sum/0'))
  values.set('sum/0', '[{')
  await (await Logbook.open(createMemoryStorage(values))).save([anInspection(hives[0])])
  const { summaries } = (await Logbook.open(createMemoryStorage(values))).state.getState()
  expect(summaries.get(hives[0].id).inspectionCount).toBe(VISITS_A_SEASON + 1)
})

describe('a save to many hives', () => {
  const countsIn = ({ summaries }) => [
    ...new Set([...summaries.values()].map(({ inspectionCount }) => inspectionCount)),
  ]
  const writesOf = hives => [
    editedRecord(hives[0], { name: 'Renamed' }),
    ...hives.map(hive => anInspection(hive)),
  ]

  test('is written in parts, and shown all at once', async () => {
    const { values, hives } = await storedSeasons(1, 250)
    const storage = createMemoryStorage(values)
    const logbook = await Logbook.open(storage)
    const before = logbook.state.getState()
    const { set } = storage
    const writes = []
    storage.set = entries => {
      const { partitions, summaries } = logbook.state.getState()
      const shown = [partitions.core !== before.partitions.core, summaries !== before.summaries]
      const histories = entries.filter(([key]) => key.startsWith('hive/')).length
      if (histories > 0) writes.push([histories, ...shown])
      return set(entries)
    }
    await logbook.save(writesOf(hives))
    expect(writes).toEqual([
      [119, false, false],
      [120, false, false],
      [11, true, true],
    ])
  })

  test('shows whole while an early history cannot be written, and is stored whole later', async () => {
    const { values, hives } = await storedSeasons(1, 250)
    const fails = (access, key) => access === 'write' && key.includes(hives[3].id)
    const logbook = await Logbook.open(faultyStorage(values, fails))
    await logbook.save(writesOf(hives))
    expect(logbook.state.getState().stuck).toBe(251)
    expect(countsIn(logbook.state.getState())).toEqual([VISITS_A_SEASON + 1])

    const reopened = await Logbook.open(createMemoryStorage(values))
    expect(countsIn(reopened.state.getState())).toEqual([VISITS_A_SEASON + 1])
    const histories = await reopened.read(hives.map(({ id }) => hivePartition(id)))
    expect(histories).toHaveLength(250 * (VISITS_A_SEASON + 1))
  })
})
