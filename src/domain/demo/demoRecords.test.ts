import { addDays, dayOf } from '../time/days'
import { liveOfType, recordKey } from '../records/record'
import { rejectionReason } from '../records/validate'
import { summarizeHive } from '../hives/summary'
import { isInWithdrawal } from '../treatments/withdrawal'
import { indexHives } from '../hives/hiveIndex'
import { warningsOf } from '../warnings/warnings'
import { demoYear } from './demoYear'
import { demoRecords } from './demoRecords'

// Every fifth day of two years, one of them a leap year.
const DAYS = Array.from({ length: 147 }, (_, n) => addDays('2027-01-01', n * 5))

test('on any day, the demo is valid, lies in the past and tells the same story', () => {
  for (const today of DAYS) {
    const records = demoRecords(today, { locale: 'en', units: 'metric' }, word => word)
    const all = type => liveOfType(records, type).map(({ data }) => data)
    expect(records.map(rejectionReason).filter(Boolean)).toEqual([])
    expect(new Set(records.map(recordKey)).size).toBe(records.length)
    expect(records.filter(({ data: { at } }) => at && dayOf(at) > today)).toEqual([])

    const hives = liveOfType(records, 'hive')
    const summaries = new Map(
      hives.map(({ id }) => [id, summarizeHive(records.filter(({ data }) => data.hiveId === id))]),
    )
    const outlook = { hiveIndex: indexHives(records), summaries, settings: {}, today }
    const warnings = hives.map(hive => warningsOf(hive, outlook).map(({ kind }) => kind))
    const inSeason = demoYear(today).beeMonth(addDays(today, -2)) <= 8
    expect(warnings).toEqual([
      [],
      inSeason ? ['weakening'] : [],
      ['mitesRising'],
      expect.arrayContaining(['recountMites']),
      expect.arrayContaining(['noQueen']),
    ])
    const flags = [...summaries.values()].map(summary => summary.flags)
    expect(flags).toEqual([[], [], ['swarmCells', 'checkNextVisit'], ['mites'], ['queenless']])
    expect(new Set(all('weather').map(({ source }) => source))).toEqual(new Set(['sample']))

    expect(all('action').map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['requeened', 'split', 'united', 'moved', 'died']),
    )
    expect([...summaries.values()].flatMap(({ work }) => work.jobs ?? [])).toHaveLength(5)

    const treatments = all('treatment')
    expect(treatments.some(one => one.endAt < today && isInWithdrawal(one, today))).toBe(true)
    const tainted = all('harvest').filter(({ hiveId, at }) =>
      treatments.some(one => one.hiveId === hiveId && isInWithdrawal(one, at)),
    )
    expect(tainted).toEqual([])

    expect(new Set(all('batchNumber').map(({ number }) => number)).size).toBe(2)
    for (const batch of liveOfType(records, 'batch')) {
      const sales = all('sale').filter(({ batchId }) => batchId === batch.id)
      expect(sales.reduce((sum, { qty }) => sum + qty, 0)).toBeLessThan(batch.data.jarsFilled)
    }
  }
})
