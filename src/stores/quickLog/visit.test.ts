import {
  ANSWERS,
  apiary,
  atFirstHive,
  first,
  hives,
  idle,
  inRound,
  noSpeech,
  second,
  startPhone,
} from '@test/support/quickLog'
import { aHive, aJob, anAction, anApiary, anInspection, daysAgo } from '@test/support/records'
import { takingBack } from '@/domain/quickLog/answers'
import { isUnwalked, loggedHives } from '@/domain/quickLog/round'
import { tickOf } from '@/domain/quickLog/ticks'
import { addDays, dayOf } from '@/domain/time/days'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { editedHive } from '@/services/writes/hiveWrites'
import { editedRecord } from '@/services/writes/recordWrites'
import { editedAction } from '@/services/writes/workWrites'
import { addPhoto, answer, discardOldDraft, startAnother } from './draftActions'
import { offeredUndo } from './quickLogState'
import { enterRound, followHives, skipHive } from './roundActions'
import { saveOldDraft, undoSave } from './saveActions'

jest.mock('@/services/device/camera', () => ({
  takePhoto: async () => ({ uri: 'photo' }),
  keepPhoto: async (_files, uri) => ({ id: uri, width: 4, height: 3 }),
}))
afterEach(() => jest.restoreAllMocks())

const [hive] = hives
const lastWeek = () => anInspection(hive, { at: daysAgo(7) })
const dataOf = records => records.map(({ data }) => data)
const roundOf = phone => phone.state().rounds[apiary.id]
const loggedIn = phone => [...loggedHives(roundOf(phone), phone.logbook.state.getState().summaries)]

async function undo(phone) {
  expect(await undoSave(phone.quickLog, offeredUndo(phone.state()))).toBe(true)
  await phone.logbook.settled()
}

describe('nothing is invented and nothing blocks', () => {
  test('work, a job, a note, a photo and a mite count are saved with no inspection', async () => {
    const phone = await inRound([lastWeek()])
    const { latest } = phone.summary()
    await addPhoto(phone.quickLog, first)
    const jobs = { fed: { inDays: 7 } }
    await phone.log({ work: { fed: {} }, jobs, notes: 'Light', miteCount: 12, sampleBees: 300 })

    expect(await phone.saved()).toHaveLength(1)
    const [note, ...work] = await phone.saved('action')
    expect(note.data).toMatchObject({ kind: 'note', notes: 'Light' })
    expect(dataOf(work)).toMatchObject([{ kind: 'fed' }, { kind: 'mite_count', miteCount: 12 }])
    expect(dataOf(await phone.saved('photo'))).toMatchObject([{ actionId: note.id }])
    expect(phone.summary()).toMatchObject({
      latest,
      flags: ['mites'],
      work: { jobs: [{ kind: 'fed', dueOn: addDays(dayOf(Date.now()), 7) }] },
    })
  })

  test('a flag beside a mite count leaves the score alone', async () => {
    const phone = await inRound([lastWeek()])
    const { score } = phone.summary().latest
    await phone.log({ swarmCells: true, miteCount: 0 })
    expect(phone.summary()).toMatchObject({
      latest: { score },
      flags: ['swarmCells'],
      lastMites: { per100: 0 },
    })
  })

  test('Save points at blanks, a second Save keeps them, and an empty form is never saved', async () => {
    const phone = await inRound()
    expect([await phone.log(), await phone.log()]).toEqual([null, null])
    expect(await phone.log({ eggsSeen: true })).toBeNull()
    expect(phone.state().problems).toEqual(['temperament', 'strength'])
    await phone.log()
    expect(dataOf(await phone.saved())).toMatchObject([
      { queenStatus: 'eggs_only', eggsSeen: true, temperament: null, strength: null },
    ])
  })

  test('more mites than bees is not saved', async () => {
    const phone = await inRound()
    await phone.log({ ...ANSWERS, miteCount: 300, sampleBees: 100 })
    expect([await phone.log(), phone.state().problems]).toEqual([null, ['miteCount']])
  })

  test('notes past the limit are not saved, however often Save is tapped', async () => {
    const phone = await inRound()
    await phone.log({ ...ANSWERS, notes: 'x'.repeat(4001) })
    expect(await phone.log()).toBeNull()
    await phone.log({ notes: `${'x'.repeat(4000)}\uFFFC ` })
    expect((await phone.saved())[0].data.notes).toHaveLength(4000)
  })
})

describe('one Save, one Undo', () => {
  test('ticks, work, a job and a death are one op, are all taken back, and can be saved again', async () => {
    const noted = { createdAt: daysAgo(7) }
    const phone = await inRound([
      aJob(hive, { ...noted, kind: 'super_added' }),
      aJob(hive, { ...noted, text: 'Mend roof' }),
    ])
    const before = phone.summary()
    const status = () => hiveIndexOf(phone.logbook.state.getState()).hiveById.get(first).data.status
    for (const job of before.work.jobs) answer(phone.quickLog, first, tickOf(job))
    await phone.log({ ...ANSWERS, work: { died: {} }, jobs: { other: { text: 'Scorch the box' } } })
    const after = { work: { jobs: [{ text: 'Scorch the box' }] }, inspectionCount: 1 }
    expect(phone.logbook.state.getState().waiting.size).toBe(1)
    expect(dataOf(await phone.saved('action'))).toMatchObject([
      { kind: 'super_added' },
      { kind: 'died' },
    ])
    expect([phone.summary(), status()]).toMatchObject([after, 'dead'])

    followHives(phone.quickLog, apiary.id)
    await undo(phone)
    expect([phone.summary(), status(), roundOf(phone).current]).toEqual([before, 'active', first])
    await phone.log()
    expect([phone.summary(), status()]).toMatchObject([after, 'dead'])
  })

  test('a union that was given its other hive indoors gives that hive back', async () => {
    const phone = await inRound()
    const hiveIndex = () => hiveIndexOf(phone.logbook.state.getState())
    const status = () => hiveIndex().hiveById.get(second).data.status
    await phone.log({ work: { united: {} } })
    const [union] = await phone.saved('action')
    const details = { otherHiveId: second, archivedHiveId: second }
    await phone.logbook.commit(
      editedAction(union, details, { hiveIndex: hiveIndex(), history: [] }),
    )
    await phone.logbook.settled()
    expect(status()).toBe('archived')
    await undo(phone)
    expect([await phone.saved('action'), status()]).toEqual([[], 'active'])
  })

  test('a standing job that is noted again gets the new date, and Undo gives back the old', async () => {
    const job = aJob(hive, { kind: 'fed', text: 'Fondant', createdAt: daysAgo(7), dueOn: null })
    const phone = await inRound([job])
    await phone.log({ jobs: { fed: { inDays: 7 } } })
    const dueOn = addDays(dayOf(Date.now()), 7)
    expect([phone.summary().work.jobs, loggedIn(phone)]).toMatchObject([
      [{ text: 'Fondant', dueOn }],
      [first],
    ])
    await undo(phone)
    expect(dataOf(await phone.saved('job'))).toEqual([job.data])
  })

  test('after a kill at any write of a Save, work is stored once and Undo is still offered', async () => {
    const phone = await atFirstHive({ work: { fed: {} }, jobs: { fed: {} } })
    await phone.log()
    await idle()
    for (const values of phone.kills) {
      const restarted = await startPhone(values)
      expect(await restarted.saved('action')).toHaveLength(1)
      expect(restarted.state().drafts).toEqual({})
      await undo(restarted)
      expect([await restarted.saved('action'), await restarted.saved('job')]).toEqual([[], []])
    }
  })
})

describe('today’s entry', () => {
  test('is added to, and Undo takes back only the addition', async () => {
    const phone = await inRound()
    await phone.log({ ...ANSWERS, checkNextVisit: true, notes: 'Calm', work: { fed: {} } })
    await phone.log({
      strength: 5,
      broodFrames: 6.5,
      notes: 'Drones',
      work: { fed: null, super_added: {} },
    })
    const added = [
      { strength: 5, broodFrames: 6.5, checkNextVisit: true, notes: 'Calm\nDrones' },
      { kind: 'super_added' },
    ]
    const stored = async () => dataOf([...(await phone.saved()), ...(await phone.saved('action'))])
    expect(await stored()).toMatchObject(added)

    await undo(phone)
    expect(await stored()).toMatchObject([
      { strength: 3, broodFrames: null, notes: 'Calm' },
      { kind: 'fed' },
    ])
    expect(loggedIn(phone)).toEqual([first])
    await phone.log()
    expect(await stored()).toMatchObject(added)
  })

  test('keeps the time and detail of a full inspection, and a note that would not fit', async () => {
    const detail = {
      mode: 'full',
      broodPattern: 2,
      diseaseSigns: ['chalkbrood'],
      notes: 'x'.repeat(3999),
    }
    const full = anInspection(hive, { ...detail, queenStatus: 'eggs_only' })
    const phone = await inRound([full])
    await phone.log({ queen: 'yes', notes: 'Found her' })
    expect(dataOf(await phone.saved())).toEqual([
      { ...full.data, queenStatus: 'seen', queenAnswer: 'yes', eggsSeen: true },
    ])
    expect(dataOf(await phone.saved('action'))).toMatchObject([
      { kind: 'note', notes: 'Found her' },
    ])
  })

  test('is not written when only looked at, nor after "Start another"', async () => {
    const phone = await inRound()
    await phone.log(ANSWERS)
    expect(await phone.log()).toBe('unchanged')
    startAnother(phone.quickLog, first)
    await phone.log({ ...ANSWERS, strength: 1 })
    expect(dataOf(await phone.saved())).toMatchObject([{ strength: 3 }, { strength: 1 }])
  })

  test('keeps its feed when the job to feed again is ticked and unticked, and gains one if ticked', async () => {
    const phone = await inRound()
    const saved = { work: { fed: {} }, jobs: { fed: {} } }
    await phone.log(saved)
    const tick = tickOf(phone.summary().work.jobs[0])
    const counts = async () => [
      (await phone.saved('action')).length,
      phone.summary().work.jobs?.length,
    ]
    answer(phone.quickLog, first, tick)
    await phone.log(takingBack(tick, saved))
    expect(await counts()).toEqual([1, 1])
    await phone.log(tick)
    expect(await counts()).toEqual([2, undefined])
  })

  test('keeps a job’s date when the job is spoken again, and no amount of another feed', async () => {
    const phone = await inRound()
    await phone.log({ work: { fed: { feed: 'syrup', amount: 2 } }, jobs: { split: { inDays: 7 } } })
    await phone.log({ work: { fed: { feed: 'fondant' } }, jobs: { split: {} } })
    expect(dataOf(await phone.saved('action'))).toMatchObject([{ feed: 'fondant', amount: null }])
    expect(phone.summary().work.jobs).toMatchObject([{ dueOn: addDays(dayOf(Date.now()), 7) }])
  })

  test('is still open a few minutes after midnight, and not in the morning', async () => {
    const eve = addDays(dayOf(Date.now()), 1)
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${eve}T23:55`))
    const phone = await inRound()
    await phone.log({ ...ANSWERS, checkNextVisit: true })
    clock.mockReturnValue(Date.parse(`${addDays(eve, 1)}T00:05`))
    await phone.log({ strength: 5 })
    expect(phone.summary()).toMatchObject({
      inspectionCount: 1,
      flags: ['checkNextVisit'],
      latest: { strength: 5 },
    })
    clock.mockReturnValue(Date.parse(`${addDays(eve, 1)}T09:00`))
    await phone.log(ANSWERS)
    expect(phone.summary()).toMatchObject({ inspectionCount: 2, flags: [] })
  })

  test('ends with a death, so that a colony housed that day has an entry and a queen of its own', async () => {
    const phone = await inRound([editedRecord(hive, { queenYear: 2025 })])
    const stored = () => hiveIndexOf(phone.logbook.state.getState()).hiveById.get(first)
    await phone.log({ ...ANSWERS, queenless: true, work: { died: {} } })
    await phone.logbook.commit(editedHive(stored(), { status: 'active' }, []))
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 1000)
    await phone.log({ ...ANSWERS, strength: 2 })
    expect(phone.summary()).toMatchObject({ inspectionCount: 2, latest: { strength: 2 } })
    expect(stored().data).toMatchObject({ status: 'active', queenYear: null })
  })

  test('ends when the hive is moved', async () => {
    const other = anApiary()
    const move = anAction(hive, 'moved', { fromApiaryId: other.id, toApiaryId: apiary.id })
    const phone = await inRound([other, anInspection(hive, { at: daysAgo(0.00001) }), move])
    await phone.log(ANSWERS)
    expect(await phone.saved()).toHaveLength(2)
  })

  test('from another device is not overwritten by answers begun before it arrived', async () => {
    const phone = await atFirstHive()
    await phone.logbook.sync.receive([anInspection(hive, { strength: 1 })], '2')
    await phone.log()
    expect(dataOf(await phone.saved())).toMatchObject([{ strength: 1 }, { strength: 3 }])
  })
})

describe('a draft from last week', () => {
  async function aWeekAfterUndoAndSkip() {
    const phone = await inRound()
    const { draft } = await phone.log({
      queenless: true,
      temperament: 1,
      strength: 1,
      miteCount: 30,
    })
    await undo(phone)
    skipHive(phone.quickLog, apiary.id)
    const nextWeek = Date.parse(daysAgo(-7))
    jest.spyOn(Date, 'now').mockReturnValue(nextWeek)
    await phone.log({ notes: 'queen seen, temperament four, strength three' }, () => ANSWERS)
    return { phone, at: new Date(draft.touchedAt).toISOString(), old: phone.state().oldDrafts[0] }
  }

  test('lends nothing to a visit dictated today, and can be discarded', async () => {
    const { phone, old } = await aWeekAfterUndoAndSkip()
    await discardOldDraft(phone.quickLog, old)
    expect(phone.summary()).toMatchObject({
      flags: [],
      lastMites: null,
      inspectionCount: 1,
      latest: { strength: 3 },
    })
    expect(phone.state().oldDrafts).toEqual([])
  })

  test('is saved under its own date, and Undo offers the choice again', async () => {
    const { phone, old, at } = await aWeekAfterUndoAndSkip()
    await saveOldDraft(phone.quickLog, old, noSpeech)
    await phone.logbook.settled()
    expect(phone.summary()).toMatchObject({
      lastMites: { at },
      inspectionCount: 2,
      latest: { strength: 3 },
    })
    await undo(phone)
    expect([phone.state().drafts, phone.state().oldDrafts.length]).toEqual([{}, 1])
  })
})

test('drafts that could not be read at start-up are not written over', async () => {
  const before = await atFirstHive()
  await before.quickLog.change({})
  const values = before.kills.at(-1)
  let failing = true
  const get = async keys => {
    if (failing && keys.includes('device/quick-log')) throw new Error('Busy')
    return keys.map(key => values.get(key) ?? null)
  }
  const phone = await startPhone(values, { get })
  expect(phone.state().failure).toBe('draft')
  failing = false
  answer(phone.quickLog, second, { queen: 'no' })
  await idle()
  expect((await startPhone(values)).state()).toMatchObject({
    drafts: { [second]: { answers: { queen: 'no' } } },
    oldDrafts: [{ hiveId: first, answers: ANSWERS }],
  })
})

describe('rounds', () => {
  test('count a job only if it is noted on the walk, and tell work beforehand from a visit', async () => {
    const indoors = aJob(hive, { kind: 'fed', createdAt: daysAgo(0) })
    const phone = await inRound([indoors, anAction(hives[1], 'fed')])
    const unwalked = () =>
      [first, second].filter(id =>
        isUnwalked(roundOf(phone), id, phone.logbook.state.getState().summaries),
      )
    expect([loggedIn(phone), unwalked()]).toEqual([[second], [first, second]])
    expect(phone.summary().lastVisitAt).toBeNull()
    await phone.log({ jobs: { split: {} } })
    expect([loggedIn(phone), unwalked()]).toEqual([[first, second], [second]])
  })

  test('in two apiaries can each be resumed', async () => {
    const other = anApiary()
    const phone = await inRound([other, aHive(other)])
    await phone.log(ANSWERS)
    await enterRound(phone.quickLog, other.id)
    await enterRound(phone.quickLog, apiary.id)
    expect(phone.state().rounds).toMatchObject({
      [apiary.id]: { current: second },
      [other.id]: { done: [] },
    })
    expect(offeredUndo(phone.state())).toMatchObject({ hiveId: first })
  })

  test('stay on a hive that is archived mid-answer, and its answers can be saved', async () => {
    const phone = await atFirstHive()
    await phone.logbook.sync.receive([editedRecord(hive, { status: 'archived' })], '2')
    followHives(phone.quickLog, apiary.id)
    expect(roundOf(phone).current).toBe(first)
    await phone.log()
    followHives(phone.quickLog, apiary.id)
    expect(await phone.saved()).toHaveLength(1)
    expect(roundOf(phone)).toMatchObject({ current: second, hiveIds: [second] })
  })
})
