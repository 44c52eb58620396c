import { groupedBy } from '../lists/grouping'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import { saleTotals, type Totals } from './money'

export type SaleRecord = RecordOf<'sale'>

export interface Period {
  /** "2027" or "2027-06". */
  key: string
  sales: SaleRecord[]
}

export function salesNewestFirst(records: readonly AnyRecord[]): SaleRecord[] {
  const isOlder = (a: SaleRecord, b: SaleRecord): boolean =>
    a.data.at === b.data.at ? a.updatedAt < b.updatedAt : a.data.at < b.data.at
  return liveOfType(records, 'sale').sort((a, b) => (isOlder(a, b) ? 1 : -1))
}

/** Keeps the order of `sales`. */
export function byPeriod(sales: readonly SaleRecord[], length: 'year' | 'month'): Period[] {
  const keyOf = ({ data }: SaleRecord): string => data.at.slice(0, length === 'year' ? 4 : 7)
  return Array.from(groupedBy(sales, keyOf), ([key, group]) => ({ key, sales: group }))
}

/** Currencies are never added to each other. */
export function totalsByCurrency(
  sales: readonly Pick<SaleRecord, 'data'>[],
): (Totals & { currency: string })[] {
  const totals = new Map<string, Totals>()
  for (const { data } of sales) {
    const sum = totals.get(data.currency) ?? { revenue: 0, cost: 0, profit: 0 }
    const { revenue, cost, profit } = saleTotals(data)
    totals.set(data.currency, {
      revenue: sum.revenue + revenue,
      cost: sum.cost + cost,
      profit: sum.profit + profit,
    })
  }
  return Array.from(totals, ([currency, sum]) => ({ currency, ...sum }))
}
