import { aJob, anAction, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { queenYearOf } from '@/domain/work/queen'
import { Logbook } from '../logbook/logbook'
import { hivePartition } from '../logbook/partitionNames'
import { placesOf } from '../logbook/places'
import { createMemoryStorage } from '../storage/memoryStorage'
import { editedHive } from './hiveWrites'
import { deletedAction, editedAction, hivesSettled, newAction } from './workWrites'

const { hives, records } = anApiaryWithHives(2)
const [weak, strong] = hives
weak.data.queenYear = 2024
const troubles = [
  anInspection(weak, { at: daysAgo(40), queenStatus: 'queenless', miteCount: 30 }),
  anAction(weak, 'super_added', { at: daysAgo(40) }),
  aJob(weak, { kind: 'fed', createdAt: daysAgo(40) }),
]
const TROUBLED = { flags: ['queenless', 'mites'], jobs: 1, supers: 1, isScored: true }
const BLANK = { flags: [], jobs: 0, supers: undefined, isScored: false }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** A minute passes before each save. */
async function aDevice(storage = createMemoryStorage(), held = [...records, ...troubles]) {
  const logbook = await Logbook.open(storage)
  await logbook.save(held)
  const places = () => placesOf(logbook.state.getState())
  const hive = () => places().hiveIndex.hiveById.get(weak.id)
  const summary = () => places().summaries.get(weak.id)
  async function write(hiveId, build) {
    jest.advanceTimersByTime(60_000)
    const written = build({ ...places(), history: await logbook.read([hivePartition(hiveId)]) })
    await logbook.save(written)
    return written
  }
  const record = data => write(data.hiveId, story => newAction(data, story))
  return {
    summary,
    status: () => hive().data.status,
    queenYear: () => queenYearOf(hive().data, summary().work),
    colony() {
      const { flags, latest, work } = summary()
      return { flags, jobs: work.jobs?.length ?? 0, supers: work.supers, isScored: !!latest }
    },
    unite: (from, ago = 30) =>
      record({
        hiveId: from.id,
        at: daysAgo(ago),
        kind: 'united',
        otherHiveId: (from === weak ? strong : weak).id,
        archivedHiveId: weak.id,
      }),
    die: (ago = 31) => record({ hiveId: weak.id, at: daysAgo(ago), kind: 'died' }),
    edit: ([action], changes) =>
      write(action.data.hiveId, story => editedAction(action, changes, story)),
    remove: ([action]) => write(action.data.hiveId, story => deletedAction(action, story)),
    setStatus: status => write(weak.id, () => editedHive(hive(), { status }, [], summary())),
    inspect: ago => logbook.save([anInspection(weak, { at: daysAgo(ago) })]),
    async sync(...saves) {
      await logbook.sync.receive(saves.flat(), 'cursor')
      await write(weak.id, hivesSettled)
    },
    restart: () => aDevice(storage, []),
  }
}

describe.each([
  ['the emptied hive', weak],
  ['the other hive', strong],
])('a union recorded on %s', (_, from) => {
  test('leaves nothing of the old colony to the next one', async () => {
    const device = await aDevice()
    await device.unite(from)
    await device.setStatus('active')
    expect([device.colony(), device.queenYear()]).toEqual([BLANK, null])
    await device.inspect(1)
    expect((await device.restart()).colony()).toEqual({ ...BLANK, isScored: true })
  })

  test('gives it all back when it is deleted, corrected or dated earlier', async () => {
    const device = await aDevice()
    await device.remove(await device.unite(from))
    expect([device.status(), device.colony(), device.queenYear()]).toEqual([
      'active',
      TROUBLED,
      2024,
    ])
    await device.edit(await device.unite(from), { archivedHiveId: strong.id })
    expect([device.status(), device.colony()]).toEqual(['active', TROUBLED])
    await device.edit(await device.unite(from), { at: daysAgo(50) })
    expect(device.colony()).toEqual(TROUBLED)
  })

  test('counts on another device, whichever history arrives first', async () => {
    const union = await (await aDevice()).unite(from)
    for (const pages of [
      [union, troubles],
      [troubles, union],
    ]) {
      const device = await aDevice(undefined, records)
      for (const page of pages) await device.sync(page)
      expect(device.colony()).toEqual(BLANK)
    }
  })

  test.each([
    ['before', 31],
    ['after', 25],
  ])('and a death dated %s it on another device leave the hive dead, as on one', async (_, ago) => {
    const [one, other, alone] = [await aDevice(), await aDevice(), await aDevice()]
    const death = await one.die(ago)
    const union = await other.unite(from)
    await one.sync(union)
    await other.sync(death)
    await alone.die(ago)
    await alone.unite(from)
    expect([one, other, alone].map(device => device.status())).toEqual(['dead', 'dead', 'dead'])

    await one.setStatus('archived')
    await one.sync()
    await other.remove(death)
    expect([one.status(), other.status()]).toEqual(['archived', 'archived'])
  })

  test.each([
    ['long after', 300, null],
    ['and inspected after', 35, 32],
  ])('archives a hive that was restocked %s a death', async (_, diedAgo, inspectedAgo) => {
    const device = await aDevice(undefined, records)
    await device.die(diedAgo)
    await device.setStatus('active')
    if (inspectedAgo) await device.inspect(inspectedAgo)
    await device.unite(from)
    await device.sync()
    expect(device.status()).toBe('archived')
  })
})

test('a union that was recorded on both hives stands until both are deleted', async () => {
  const device = await aDevice()
  const [first, second] = [await device.unite(weak), await device.unite(strong)]
  await device.remove(first)
  expect(device.status()).toBe('archived')
  await device.remove(second)
  expect(device.status()).toBe('active')
})

test('a hive that was only put away keeps its colony', async () => {
  const device = await aDevice()
  await device.setStatus('archived')
  await device.setStatus('active')
  expect([device.colony(), device.queenYear()]).toEqual([TROUBLED, 2024])
})
