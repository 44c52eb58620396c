import { anInspection, daysAgo } from '@test/support/records'
import { summarizeInspections } from './summary'

const hive = { id: 'hive' }
/** Visits from oldest to newest, stored in the opposite order. */
const after = (...visits) =>
  summarizeInspections(
    visits
      .map((data, n) =>
        anInspection(hive, { at: daysAgo(30 - n), queenStatus: 'not_seen', ...data }),
      )
      .reverse(),
  )

test.each([
  ['mites', { miteCount: 9 }, { miteCount: 8 }],
  ['queenless', { queenStatus: 'queenless' }, { queenStatus: 'eggs_only' }],
  ['queenless', { queenStatus: 'queenless' }, { queenStatus: 'seen' }],
  ['swarmCells', { swarmCells: true }, { swarmCells: false }],
  ['disease', { diseaseSigns: ['unspecified'] }, { diseaseSigns: [] }],
])('%s stands through a visit that does not ask, until contrary evidence', (flag, raise, clear) => {
  expect(after(raise, {}).flags).toEqual([flag])
  expect(after(raise, {}, clear).flags).toEqual([])
})

test('"check next visit" lasts until the next visit', () => {
  expect(after({ checkNextVisit: true }).flags).toEqual(['checkNextVisit'])
  expect(after({ checkNextVisit: true }, {}).flags).toEqual([])
})

test('a perfect Quick Log does not hide last week’s mites', () => {
  const perfect = { queenStatus: 'seen', strength: 5, temperament: 5 }
  expect(after({ miteCount: 18 }, perfect)).toMatchObject({
    latest: { score: 100 },
    flags: ['mites'],
  })
})

test('a deleted inspection counts for nothing', () => {
  const deleted = { ...anInspection(hive, { swarmCells: true }), deletedAt: daysAgo(0) }
  expect(summarizeInspections([deleted])).toMatchObject({ latest: null, flags: [] })
})
