import { liveOfType } from '@/domain/records/record'
import { anImporter } from '@test/support/importer'
import { aHive, anApiary, anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { createMemoryStorage } from '../storage/memoryStorage'
import { editedRecord } from '../writes/recordWrites'
import { pastImports } from './journal'

const sheet = (rows, hives = 3) =>
  `Date,Hive,Queen\n${Array.from({ length: rows }, (_, n) => `${daysAgo(1 + n / hives).slice(0, 10)},hive ${1 + (n % hives)},QS`).join('\n')}`

const counts = device =>
  Promise.all(['apiary', 'hive', 'inspection'].map(async type => (await device.live(type)).length))

test('matches hives by name, and archives those past the free plan’s cap', async () => {
  const device = await anImporter(anApiaryWithHives(2).records)
  const { newHives } = await device.bring(sheet(7, 7), { plan: 'free' })
  expect(newHives.map(({ capped }) => capped)).toEqual([false, false, false, true, true])
  const statuses = (await device.live('hive')).map(({ status }) => status).sort()
  expect(statuses).toEqual([...Array(5).fill('active'), 'archived', 'archived'])
})

test('archives the hives of an apiary past the cap', async () => {
  const device = await anImporter()
  await device.bring('Date,Apiary,Hive,Queen\n2024-05-14,Hill,A,QS\n2024-05-13,Vale,B,QS', {
    plan: 'free',
  })
  expect(await device.live('hive')).toMatchObject([{ status: 'active' }, { status: 'archived' }])
})

test('takes a namesake in another apiary only if the keeper says so', async () => {
  const hill = anApiary({ name: 'Hill' })
  const device = await anImporter([anApiary(), hill, aHive(hill)])
  expect(await device.preview(sheet(1))).toMatchObject({
    hasNamesakes: true,
    newHives: [{ name: 'hive 1' }],
  })
  expect((await device.preview(sheet(1), { anywhere: true })).newHives).toEqual([])
})

test('the same file adds nothing, even after edits, and a longer one adds its new rows', async () => {
  const device = await anImporter()
  const file = `${sheet(6)}\n2020-05-01,hive 1,QS\n2020-05-01,hive 1,QS`
  await device.bring(file)
  const [[hive], [inspection]] = [
    liveOfType(await device.all(), 'hive'),
    liveOfType(await device.all(), 'inspection'),
  ]
  await device.logbook.save([
    editedRecord(hive, { name: 'Rose' }),
    editedRecord(inspection, { strength: 2 }),
  ])

  expect(await device.bring(file)).toMatchObject({ count: 0, known: 8, writes: [] })
  const longer = `${file.replaceAll('2020-05-01', '1 May 2020')}\n2020-05-01,hive 1,QL`
  expect(await device.bring(longer)).toMatchObject({ count: 1, known: 8 })
  expect(await counts(device)).toEqual([1, 3, 9])
})

test('an import that was cut short is run again, undone whole, and imported anew', async () => {
  const storage = createMemoryStorage()
  const file = sheet(1500)
  const killed = await anImporter([], storage)
  const onProgress = share => {
    if (share > 0) throw new Error('killed')
  }
  await expect(killed.bring(file, { onProgress })).rejects.toThrow('killed')

  const device = await anImporter([], storage)
  expect(await pastImports(device.logbook.deviceOnly)).toMatchObject([{ finished: false }])
  expect((await device.bring(file)).count).toBe(504)
  expect(await counts(device)).toEqual([1, 3, 1500])
  await device.undo()
  expect(await counts(device)).toEqual([0, 0, 0])
  expect(await device.logbook.deviceOnly.keys('import/')).toEqual([])
  await device.bring(file)
  expect(await counts(device)).toEqual([1, 3, 1500])
})

test('undoing keeps hives that were there before, or have been inspected since', async () => {
  const device = await anImporter(anApiaryWithHives(1).records)
  await device.bring(sheet(6))
  const hive = liveOfType(await device.all(), 'hive').find(({ data }) => data.name === 'hive 2')
  await device.logbook.save([anInspection(hive)])
  await device.undo()
  expect(await counts(device)).toEqual([1, 2, 1])
  await device.bring(sheet(6))
  expect(await counts(device)).toEqual([1, 3, 7])
})

test('imported inspections wait for no weather', async () => {
  const { records, hives } = anApiaryWithHives(1)
  const { logbook, bring } = await anImporter(records)
  const backlog = () => logbook.state.getState().summaries.get(hives[0].id).attachments.weather
  await bring(sheet(5, 1))
  expect(backlog()).toBeFalsy()
  await logbook.save([anInspection(hives[0])])
  expect(backlog()).toBeTruthy()
})
