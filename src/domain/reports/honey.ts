import { liveOfType, type AnyRecord } from '../records/record'
import type { Harvest, Sale } from '../records/harvests'
import type { Treatment } from '../records/treatments'
import { currencyDigits, saleTotals } from '../sales/money'
import { isInWithdrawal, withdrawalEndsAt } from '../treatments/withdrawal'
import { fromMetric } from '../units'
import { inRange, oldestFirst, placeOf, type Place, type ReportContext } from './request'
import { rounded, tabulate, type Amount, type Table } from './table'

function batchNumbers(records: readonly AnyRecord[]): Map<string, string> {
  return new Map(liveOfType(records, 'batchNumber').map(({ id, data }) => [id, data.number]))
}

function datedIn<T extends { at: string }>(rows: T[], context: ReportContext): T[] {
  const dated = rows.filter(({ at }) => inRange(context, at))
  return oldestFirst(dated, ({ at }) => at)
}

export function harvestsTable(records: readonly AnyRecord[], context: ReportContext): Table {
  const numbers = batchNumbers(records)
  const treatments = new Map<string, Treatment[]>()
  for (const { data } of liveOfType(records, 'treatment')) {
    treatments.set(data.hiveId, [...(treatments.get(data.hiveId) ?? []), data])
  }
  const withdrawals = ({ hiveId, at }: Harvest): string =>
    (treatments.get(hiveId) ?? [])
      .filter(treatment => isInWithdrawal(treatment, at))
      .map(
        treatment => `${treatment.product}: ${treatment.startAt} – ${withdrawalEndsAt(treatment)}`,
      )
      .join('\n')
  return tabulate<Harvest & Place>(
    [
      { key: 'date', value: harvest => harvest.at, dated: true },
      { key: 'apiary', value: harvest => harvest.apiary },
      { key: 'hive', value: harvest => harvest.hive },
      {
        key: 'weight',
        value: ({ weightKg }) => rounded(fromMetric('weight', weightKg, context.units)),
      },
      { key: 'honeyType', value: harvest => harvest.honeyType },
      { key: 'moisture', value: harvest => harvest.moisturePct },
      { key: 'batch', value: harvest => numbers.get(harvest.batchId) },
      { key: 'inWithdrawal', value: withdrawals, dated: true },
    ],
    datedIn(
      liveOfType(records, 'harvest').map(({ data }) => ({ ...data, ...placeOf(context, data) })),
      context,
    ),
  )
}

export function salesTable(records: readonly AnyRecord[], context: ReportContext): Table {
  const numbers = batchNumbers(records)
  const money =
    (minorUnits: (sale: Sale) => number) =>
    (sale: Sale): Amount => {
      const digits = currencyDigits(sale.currency)
      return { amount: minorUnits(sale) / 10 ** digits, digits }
    }
  return tabulate<Sale>(
    [
      { key: 'date', value: sale => sale.at, dated: true },
      { key: 'description', value: sale => sale.description },
      { key: 'customer', value: sale => sale.customer },
      { key: 'batch', value: sale => numbers.get(sale.batchId ?? '') },
      { key: 'quantity', value: sale => sale.qty },
      { key: 'currency', value: sale => sale.currency },
      { key: 'unitPrice', value: money(sale => sale.unitPrice) },
      { key: 'revenue', value: money(sale => saleTotals(sale).revenue) },
      { key: 'cost', value: money(sale => saleTotals(sale).cost) },
      { key: 'profit', value: money(sale => saleTotals(sale).profit) },
    ],
    datedIn(
      liveOfType(records, 'sale').map(({ data }) => data),
      context,
    ),
  )
}
