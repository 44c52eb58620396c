import { summarizeHive } from '@/domain/hives/summary'
import { indexHives } from '@/domain/hives/hiveIndex'
import { finished } from '@/domain/lists/steps'
import { liveOfType } from '@/domain/records/record'
import { apiaryNameOf, apiaryNote, knownApiaryId } from '@/domain/work/place'
import { queenYearOf } from '@/domain/work/queen'
import { NEW_HIVE, typedWork, workFormSchema } from '@/domain/work/workForm'
import { aHive, anAction, anApiary, anInspection } from '@test/support/records'
import { editedHive } from './hiveWrites'
import { deletedRecord, editedRecord } from './recordWrites'
import { savedWork } from './workFormWrites'
import { deletedAction, editedJob, hivesSettled, newActions, newJob, tickedJob } from './workWrites'

const [orchard, heath, moor] = ['Orchard', 'Heath', 'Moor'].map(name => anApiary({ name }))
const noon = day => new Date(`2025-${day}T12:00`).toISOString()

/** One hive's logbook, written through the work form. */
function aKeeper(hiveData = {}) {
  const [{ id }, other] = [aHive(orchard), aHive(orchard, { name: 'Hive 2' })]
  const stored = new Map()
  const save = records => (records.forEach(one => stored.set(one.id, one)), records)
  save([orchard, heath, moor, { ...aHive(orchard, hiveData), id }, other])
  function story() {
    const history = [...stored.values()].filter(({ data }) => data.hiveId === id)
    const summaries = new Map([[id, summarizeHive(history)]])
    return { history, summaries, hiveIndex: indexHives([...stored.values()]) }
  }
  function fill(typed, action) {
    const source = {
      ...story(),
      hives: [stored.get(id)],
      action,
      now: noon('12-01'),
      units: 'metric',
    }
    const blank = typedWork(source, { lastFeeds: [], hiveWord: 'Hive', photos: [] })
    return workFormSchema(source).safeParse({ ...blank, ...typed })
  }
  function record(typed, previous) {
    const action = stored.get(previous?.id)
    const { data, error } = fill(typed, action)
    if (error) throw error
    const edit = action && { action, changes: data.work, photos: [] }
    return liveOfType(save(finished(savedWork(data, story(), () => undefined, edit))), 'action')[0]
  }
  return {
    id,
    otherId: other.id,
    save,
    story,
    record,
    hive: (hiveId = id) => stored.get(hiveId),
    work: () => story().summaries.get(id).work,
    faults: typed => fill(typed).error?.issues.map(({ path }) => path[0]),
    remove: action => save(deletedAction(stored.get(action.id), story())),
    move: (to, day) => record({ kind: 'moved', toApiaryId: to.id, day: `2025-${day}` }),
    placeOn: (day, note) => apiaryNameOf(story(), { hiveId: id, ...note }, `2025-${day}`),
  }
}

describe('the work form', () => {
  test('saves only what its kind holds, whatever was typed under another', () => {
    const typed = { feed: 'syrup', syrup: '2,5', fondant: 'lots', cause: 'Wasps', boxes: 'x' }
    const keeper = aKeeper()
    const fed = keeper.record({ ...typed, kind: 'fed' })
    expect(fed.data).toEqual({
      hiveId: keeper.id,
      at: noon('12-01'),
      kind: 'fed',
      feed: 'syrup',
      amount: 2.5,
    })
    expect(keeper.record({ kind: 'super_added' }, fed).data).toMatchObject({
      feed: null,
      amount: 1,
    })
  })

  test.each([
    [{}, 'kind'],
    [{ kind: 'note' }, 'notes'],
    [{ kind: 'moved' }, 'toApiaryId'],
    [{ kind: 'moved', toApiaryId: orchard.id }, 'toApiaryId'],
    [{ kind: 'super_added', boxes: '1,5' }, 'boxes'],
    [{ kind: 'mite_count', miteCount: '300', sampleBees: '12' }, 'miteCount'],
    [{ kind: 'split', otherHiveId: NEW_HIVE, newHiveName: 'hive 2' }, 'newHiveName'],
    [{ kind: 'fed', day: '' }, 'day'],
    [{ kind: 'fed', time: 'soon' }, 'time'],
  ])('questions %j', (typed, field) => {
    expect(aKeeper().faults(typed)).toEqual([field])
  })
})

describe('effects', () => {
  test('a death marks the hive dead, until it is deleted or corrected', () => {
    const keeper = aKeeper()
    for (const takeBack of [keeper.remove, death => keeper.record({ kind: 'swarmed' }, death)]) {
      const death = keeper.record({ kind: 'died', day: '2025-02-01' })
      expect(keeper.hive().data.status).toBe('dead')
      takeBack(death)
      expect(keeper.hive().data.status).toBe('active')
    }
  })

  test('an earlier colony’s death leaves the one now in its box alone', () => {
    const keeper = aKeeper()
    const first = keeper.record({ kind: 'died', day: '2025-02-01' })
    keeper.save(editedHive(keeper.hive(), { status: 'active' }, []))
    keeper.record({ cause: 'Starved' }, first)
    expect(keeper.hive().data.status).toBe('active')
    keeper.save(editedHive(keeper.hive(), { status: 'dead' }, []))
    keeper.remove(first)
    expect(keeper.hive().data.status).toBe('dead')
  })

  test('a union archives one hive, and follows its corrections', () => {
    const keeper = aKeeper()
    const statuses = () => [keeper.id, keeper.otherId].map(id => keeper.hive(id).data.status)
    const union = keeper.record({ kind: 'united', otherHiveId: keeper.otherId })
    expect(statuses()).toEqual(['active', 'archived'])
    keeper.record({ emptied: 'this' }, union)
    expect(statuses()).toEqual(['archived', 'active'])
    keeper.remove(union)
    expect(statuses()).toEqual(['active', 'active'])
  })

  test('a split noted at the hive can add its new hive indoors', () => {
    const keeper = aKeeper()
    const details = { otherHiveId: NEW_HIVE, otherApiaryId: heath.id }
    const { otherHiveId } = keeper.record(details, keeper.record({ kind: 'split' })).data
    expect(keeper.hive(otherHiveId).data).toMatchObject({ name: 'Hive 3', apiaryId: heath.id })
    expect(keeper.work().otherHiveIds).toEqual([otherHiveId])
  })

  test('Edit hive corrects the year that a requeening gave, and deleting that restores the old', () => {
    const keeper = aKeeper({ queenYear: 2022 })
    const year = () => queenYearOf(keeper.hive().data, keeper.work())
    const requeened = keeper.record({ kind: 'requeened', queenYear: '2024' })
    keeper.save(editedHive(keeper.hive(), { queenYear: 2025 }, keeper.story().history))
    expect(year()).toBe(2025)
    keeper.remove(requeened)
    expect(year()).toBe(2022)
  })

  test('ticking a job records its work, and it can be reopened', () => {
    const keeper = aKeeper()
    const job = newJob({
      hiveId: keeper.id,
      kind: 'super_added',
      text: '',
      createdAt: noon('05-01'),
    })
    const [done] = keeper.save(tickedJob(job, noon('05-08')))
    expect(keeper.work()).toMatchObject({ supers: 1, jobs: undefined })
    keeper.save([editedJob(done, { done: false })])
    expect(keeper.work()).toMatchObject({ supers: 1, jobs: [{ id: job.id }] })
  })

  test('hives moved together never share a name', () => {
    const moving = ['Hive 1', 'Hive 1 (2)'].map(name => aHive(orchard, { name }))
    const hiveIndex = indexHives([orchard, heath, aHive(heath), ...moving])
    const move = { kind: 'moved', at: noon('05-01'), toApiaryId: heath.id }
    const records = finished(
      newActions(
        moving.map(({ id }) => id),
        move,
        { hiveIndex, history: [] },
      ),
    )
    expect(liveOfType(records, 'hive').map(({ data }) => data.name)).toEqual([
      'Hive 1 (2)',
      'Hive 1 (2) (2)',
    ])
    expect(liveOfType(records, 'action')[1].data.fromApiaryId).toBe(orchard.id)
  })
})

describe('place', () => {
  const route = keeper =>
    ['03-01', '05-15', '06-15', '09-01'].map(day => keeper.placeOn(day)).join()

  test('follows moves as they are added late, re-dated and deleted', () => {
    const keeper = aKeeper()
    const toMoor = keeper.move(moor, '08-01')
    const toHeath = keeper.move(heath, '06-01')
    expect(route(keeper)).toBe('Orchard,Orchard,Heath,Moor')
    keeper.record({ day: '2025-05-01' }, toMoor)
    expect(route(keeper)).toBe('Orchard,Moor,Heath,Heath')
    expect(keeper.hive().data.apiaryId).toBe(heath.id)
    keeper.remove(toMoor)
    expect(route(keeper)).toBe('Orchard,Orchard,Heath,Heath')
    keeper.remove(toHeath)
    expect(keeper.hive().data.apiaryId).toBe(orchard.id)
    expect(keeper.placeOn('06-15', { apiaryId: heath.id })).toBe('Orchard')
  })

  test('on the day of a move, a harvest is where the hive stood when it was saved', () => {
    const keeper = aKeeper()
    const before = apiaryNote(keeper.story(), keeper.id, '2025-06-01')
    const move = keeper.move(heath, '06-01')
    const notes = [before, apiaryNote(keeper.story(), keeper.id, '2025-06-01')]
    expect(notes.map(note => keeper.placeOn('06-01', note))).toEqual(['Orchard', 'Heath'])
    keeper.record({ day: '2025-05-31' }, move)
    expect(notes.map(note => keeper.placeOn('06-01', note))).toEqual(['Heath', 'Heath'])
  })

  test('has the apiary’s present name, or its last', () => {
    const keeper = aKeeper()
    const note = apiaryNote(keeper.story(), keeper.id, '2025-03-01')
    keeper.move(heath, '06-01')
    keeper.save([deletedRecord(editedRecord(orchard, { name: 'Old orchard' }))])
    expect(keeper.placeOn('03-01', note)).toBe('Old orchard')
  })

  test('a hive moved with the first release keeps its records’ apiaries, and places late ones', () => {
    const keeper = aKeeper({ apiaryId: moor.id, movedAt: noon('08-01') })
    expect(knownApiaryId(keeper.story(), { hiveId: keeper.id }, noon('05-01'))).toBe('')
    expect(keeper.placeOn('05-01', { apiaryName: 'Heath' })).toBe('Heath')
    expect(keeper.placeOn('05-01', { apiaryName: 'Renamed since' })).toBe('Renamed since')

    const visits = { '04-01': orchard, '06-01': heath, '07-20': moor, '08-09': moor }
    keeper.save(
      Object.entries(visits).map(([day, { id }]) =>
        anInspection(keeper, { at: noon(day), apiaryId: id }),
      ),
    )
    expect(route(keeper)).toBe('Orchard,Orchard,Heath,Moor')
    // Typed in after the move, it had noted the new apiary.
    expect(keeper.placeOn('07-20', { apiaryId: moor.id })).toBe('Heath')

    const home = keeper.move(orchard, '10-01')
    expect([route(keeper), keeper.placeOn('10-02')]).toEqual([
      'Orchard,Orchard,Heath,Moor',
      'Orchard',
    ])
    keeper.remove(home)
    expect(keeper.hive().data.apiaryId).toBe(moor.id)
  })

  test('a move made with the first release can be given its true date', () => {
    const keeper = aKeeper({ apiaryId: moor.id, movedAt: noon('08-01') })
    keeper.record({
      kind: 'moved',
      fromApiaryId: orchard.id,
      toApiaryId: moor.id,
      day: '2025-06-01',
    })
    expect(route(keeper)).toBe('Orchard,Orchard,Moor,Moor')
  })
})

describe('what another device recorded meanwhile', () => {
  function movedElsewhere(keeper, to, day) {
    const route = { fromApiaryId: orchard.id, toApiaryId: to.id }
    keeper.save([
      anAction(keeper, 'moved', { ...route, at: noon(day) }),
      editedRecord(keeper.hive(), { apiaryId: to.id }),
    ])
  }

  test('the later date decides the apiary, whichever was written last, and a death stands', () => {
    const keeper = aKeeper()
    keeper.move(heath, '08-10')
    keeper.record({ kind: 'died', day: '2025-09-01' })
    movedElsewhere(keeper, moor, '08-01')
    keeper.save(hivesSettled(keeper.story()))
    expect(keeper.hive().data).toMatchObject({ apiaryId: heath.id, status: 'dead' })
    expect(['07-01', '08-05', '08-20'].map(day => keeper.placeOn(day))).toEqual([
      'Orchard',
      'Moor',
      'Heath',
    ])
    expect(hivesSettled(keeper.story())).toEqual([])
  })

  test.each([
    ['into a deleted apiary', () => deletedRecord(heath)],
    [
      'against a later move of the first release',
      hive => editedRecord(hive, { movedAt: noon('08-20') }),
    ],
  ])('no hive is put %s', (_, change) => {
    const keeper = aKeeper()
    keeper.move(heath, '08-10')
    movedElsewhere(keeper, moor, '08-01')
    keeper.save([change(keeper.hive())])
    expect(hivesSettled(keeper.story())).toEqual([])
  })

  test.each([
    ['08-25', 'dead'],
    ['02-01', 'active'],
  ])('with another death on %s, deleting that of 09-01 leaves the hive %s', (day, status) => {
    const keeper = aKeeper()
    keeper.save([anAction(keeper, 'died', { at: noon(day) })])
    keeper.remove(keeper.record({ kind: 'died', day: '2025-09-01' }))
    expect(keeper.hive().data.status).toBe(status)
  })
})
