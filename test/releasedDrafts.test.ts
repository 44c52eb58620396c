import { inspectionFormSchema } from '@/domain/inspection/form'
import { draftedHives } from '@/stores/draftedHives'
import { openInspectionDraft } from '@/stores/inspectionDraft'
import { apiary, first, hives, idle, records, second, startPhone } from './support/quickLog'
import { anInspection, daysAgo } from './support/records'

jest.mock('@/services/device/camera', () => ({}))

// The values below are in the first release's shapes. Never bring them up to date.
const phoneHolding = values =>
  startPhone(
    new Map(Object.entries(values).map(([key, it]) => [`device/${key}`, JSON.stringify(it)])),
  )

test('an undone Quick Log of the first release is saved whole, and its round goes on', async () => {
  const tombstone = { ...anInspection(hives[0]), deletedAt: daysAgo(0) }
  const { id, updatedAt, writeId } = tombstone
  const touchedAt = Date.now()
  const same = {
    temperament: 4,
    strength: 3,
    swarmCells: true,
    miteCount: 9,
    sampleBees: 200,
    notes: 'Half done',
  }
  const draft = {
    inspectionId: id,
    answers: { ...same, queen: 'no', eggsSeen: true, disease: false },
    photo: { id: 'photo', width: 4, height: 3 },
    undone: { [id]: { updatedAt, writeId } },
    touchedAt,
  }
  const walk = { hiveIds: [first, second], done: [], skipped: [], current: first, touchedAt }
  const place = { apiaryId: apiary.id }
  const phone = await phoneHolding({
    'quick-log': {
      drafts: { [first]: draft },
      round: { ...place, ...walk },
      place,
      cameraFor: null,
    },
  })
  await phone.logbook.sync.receive([...records, tombstone], '1')
  await phone.log()

  expect(await phone.saved()).toMatchObject([
    { id, data: { ...same, queenStatus: 'eggs_only', diseaseSigns: [] } },
  ])
  expect(await phone.saved('photo')).toMatchObject([{ data: { inspectionId: id } }])
  expect(phone.state().rounds[apiary.id].current).toBe(second)
})

test('a full inspection left unsaved by the first release marks its row and keeps its date', async () => {
  const typed = {
    queenStatus: 'eggs_only',
    swarmCells: null,
    broodPattern: null,
    temperament: 4,
    strength: 3,
    framesBees: '',
    broodFrames: '6',
    storesKg: '',
    miteCount: '',
    sampleBees: '300',
    diseaseSigns: null,
    notes: 'Half done',
    checkNextVisit: false,
    photos: [],
    photoWork: 'idle',
    day: '2026-05-02',
    time: '09:00',
  }
  const at = new Date('2026-05-02T09:00').toISOString()
  const { logbook } = await phoneHolding({
    [`inspection-draft:${first}`]: {
      inspectionId: 'draft',
      startedAt: at,
      units: 'metric',
      step: 'notes',
      typed,
    },
    [`inspection-draft:${second}`]: null,
  })
  const drafted = draftedHives(logbook)
  await idle()
  expect(drafted.getState()).toEqual({ [first]: true })

  const opened = await openInspectionDraft(logbook, first, 'imperial')
  expect(opened).toMatchObject({ isOld: true, draft: { units: 'metric', step: 'notes', typed } })
  const { findings } = inspectionFormSchema({ at }, 'metric').parse(opened.draft.typed)
  expect(findings).toMatchObject({
    at,
    queenStatus: 'eggs_only',
    broodFrames: 6,
    notes: 'Half done',
  })
})
