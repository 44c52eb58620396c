import { anApiaryWithHives, anInspection, daysAgo } from '@test/support/records'
import { Logbook } from '../logbook/logbook'
import { createMemoryStorage } from '../storage/memoryStorage'
import { ownBadges, reviseBadges } from './badgeWrites'
import { deletedRecord } from './recordWrites'

async function afterFirstInspection() {
  const { hives, records } = anApiaryWithHives(1)
  const inspection = anInspection(hives[0], { at: daysAgo(2) })
  const logbook = await Logbook.open(createMemoryStorage())
  await logbook.save([...records, inspection])
  const held = async () => (await ownBadges(logbook)).filter(({ deletedAt }) => !deletedAt)
  return { logbook, inspection, held, hive: hives[0] }
}

test('a badge is awarded once, with no server, under the date of what earned it', async () => {
  const { logbook, inspection, held } = await afterFirstInspection()
  expect(await reviseBadges(logbook)).toEqual(['firstInspection'])
  expect(await reviseBadges(logbook)).toEqual([])
  expect(await held()).toMatchObject([{ data: { earnedAt: inspection.data.at } }])
})

test('undoing the save takes the badge back, and it can be earned again', async () => {
  const { logbook, inspection, held, hive } = await afterFirstInspection()
  await reviseBadges(logbook)
  await logbook.save([deletedRecord(inspection)])
  await reviseBadges(logbook)
  expect(await held()).toEqual([])

  await logbook.save([anInspection(hive)])
  expect(await reviseBadges(logbook)).toEqual(['firstInspection'])
  expect(await held()).toHaveLength(1)
})

test('after a day, a badge outlasts what earned it', async () => {
  const { logbook, inspection, held } = await afterFirstInspection()
  await reviseBadges(logbook)
  await logbook.save([deletedRecord(inspection)])
  await reviseBadges(logbook, Date.parse(daysAgo(-2)))
  expect(await held()).toHaveLength(1)
})
