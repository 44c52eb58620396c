import { addDays, dayOf } from '../time/days'
import { liveOfType, recordKey } from '../records/record'
import { rejectionReason } from '../records/validate'
import { summarizeHive } from '../hives/summary'
import { isInWithdrawal } from '../treatments/withdrawal'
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

    const flags = liveOfType(records, 'hive').map(
      ({ id }) => summarizeHive(records.filter(({ data }) => data.hiveId === id)).flags,
    )
    expect(flags).toEqual([[], [], ['swarmCells', 'checkNextVisit'], ['mites'], ['queenless']])
    expect(new Set(all('weather').map(({ source }) => source))).toEqual(new Set(['sample']))

    expect(all('action').map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['requeened', 'split', 'united', 'moved', 'died']),
    )
    expect(summarizeHive(records).work.jobs).toHaveLength(2)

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
