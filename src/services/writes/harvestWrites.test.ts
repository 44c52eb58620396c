import { aBatch, aHarvest, aSpringTreatment } from '@test/support/honey'
import { anApiaryWithHives } from '@test/support/records'
import { contentsOf, headingOf, isListed, warnedBatchIds } from '@/domain/harvests/batches'
import { startOfNext } from '@/domain/harvests/harvestForm'
import { indexHives } from '@/domain/hives/hiveIndex'
import { summarizeHive } from '@/domain/hives/summary'
import { finished } from '@/domain/lists/steps'
import { editedHarvest, newHarvests } from './harvestWrites'
import { deletedRecord } from './recordWrites'

const { hives, records: core } = anApiaryWithHives(56)
const [hive] = hives
const batch = aBatch()
const treatment = aSpringTreatment(hive)

const historiesOf = records => hives.map(({ id }) => records.filter(it => it.data.hiveId === id))
const placesWith = records => ({
  hiveIndex: indexHives(core),
  summaries: new Map(historiesOf(records).map((it, n) => [hives[n].id, summarizeHive(it)])),
})
const warningsIn = (records, of = batch) => contentsOf(of, historiesOf(records)).warnings
const isMarked = records => warnedBatchIds(placesWith(records).summaries).has(batch.id)

function harvested(values, history = []) {
  const usual = {
    hiveIds: [hive.id],
    at: '2025-06-10',
    weightKg: 10,
    honeyType: 'Lime',
    batchId: batch.id,
  }
  const context = { places: placesWith(history), history }
  return finished(newHarvests({ ...usual, ...values }, context, () => crypto.randomUUID())).records
}
const edited = (harvest, changes, history = []) =>
  editedHarvest(harvest, changes, { places: placesWith(history), history })

test('a batch’s heading follows all its harvests, and so does the start of the next', () => {
  const first = aHarvest(hive, batch, { at: '2025-05-01', honeyType: 'Rape' })
  const rest = [1, 2, 3].map(n => aHarvest(hives[n], batch, { honeyType: 'Lime' }))
  const headingWith = records => headingOf(placesWith(records), batch.id)
  const blend = headingWith([first, ...rest])
  expect(blend).toEqual({
    honeyTypes: ['Lime', 'Rape'],
    apiaries: ['Orchard'],
    days: ['2025-05-01', '2025-06-10'],
  })
  expect(startOfNext(batch.id, blend).honeyType).toBe('')

  const afterDeleting = headingWith([deletedRecord(first), ...rest])
  expect(afterDeleting).toMatchObject({ honeyTypes: ['Lime'], days: ['2025-06-10'] })
  expect(startOfNext(batch.id, afterDeleting)).toMatchObject({
    at: '2025-06-10',
    honeyType: 'Lime',
  })
  const retyped = headingWith([edited(first, { honeyType: 'Heather' }), ...rest])
  expect(retyped.honeyTypes).toEqual(['Heather', 'Lime'])
})

test('joining a batch writes nothing to it, and lists it again if it was deleted elsewhere', () => {
  const records = harvested({}, [treatment])
  expect(records.map(({ type }) => type)).toEqual(['harvest'])
  const listedWith = all => isListed({ record: deletedRecord(batch) }, placesWith(all).summaries)
  expect([[], records, records.map(deletedRecord)].map(listedWith)).toEqual([false, true, false])
})

test('a late treatment warns, and a confirmed warning outlives its treatment', () => {
  const [unwarned] = harvested({})
  expect([warningsIn([unwarned]), isMarked([unwarned])]).toEqual([[], false])
  expect(warningsIn([unwarned, treatment])).toMatchObject([{ withdrawalEndsAt: '2025-06-15' }])
  expect(isMarked([unwarned, treatment])).toBe(true)

  const [confirmed] = harvested({}, [treatment])
  expect(warningsIn([confirmed, treatment])).toHaveLength(1)
  expect(warningsIn([edited(confirmed, { weightKg: 11 })])).toHaveLength(1)
  expect(isMarked([confirmed])).toBe(true)
  const corrected = edited(confirmed, { at: '2025-07-10' }, [treatment])
  expect([warningsIn([corrected, treatment]), isMarked([corrected])]).toEqual([[], false])
})

test('a warning that the first release stored on a batch shows while its harvest stands', () => {
  const harvest = aHarvest(hive, batch)
  const warning = {
    harvestId: harvest.id,
    treatmentId: treatment.id,
    hiveName: 'Hive 1',
    product: 'Apivar',
    at: '2025-06-10',
    withdrawalEndsAt: '2025-06-15',
  }
  const stored = { ...batch, data: { ...batch.data, honeyType: 'Lime', warnings: [warning] } }
  const count = (...records) => warningsIn(records, stored).length
  expect([count(harvest), count(harvest, treatment)]).toEqual([1, 1])
  expect([count(deletedRecord(harvest)), count(edited(harvest, { at: '2025-07-10' }))]).toEqual([
    0, 0,
  ])
})

test('an apiary’s weight is shared evenly, with one warning for each treatment', () => {
  const treatments = [
    ...hives.map(one => aSpringTreatment(one)),
    aSpringTreatment(hives[1], { product: 'Apiguard' }),
  ]
  const hiveIds = hives.map(({ id }) => id)
  const [made, ...harvests] = harvested({ hiveIds, weightKg: 700, batchId: '' }, treatments)
  expect(harvests.map(({ data }) => [data.hiveId, data.weightKg, data.sharedAmong])).toEqual(
    hiveIds.map(id => [id, 12.5, 56]),
  )
  const { kg, warnings } = contentsOf(made, historiesOf([...harvests, ...treatments]))
  expect(kg).toBe(700)
  expect(warnings.map(it => [it.product, it.harvests.length])).toEqual([
    ['Apivar', 56],
    ['Apiguard', 1],
  ])
  expect(edited(harvests[0], { honeyType: 'Rape' }).data.sharedAmong).toBe(56)
  expect(edited(harvests[0], { weightKg: 20 }).data.sharedAmong).toBeNull()
})
