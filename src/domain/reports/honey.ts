import { groupedBy } from '../lists/grouping'
import { mapInSteps, type Steps } from '../lists/steps'
import { liveOfType, type AnyRecord } from '../records/record'
import type { Harvest, Sale } from '../records/harvests'
import { currencyDigits, saleTotals } from '../sales/money'
import { totalsByCurrency } from '../sales/periods'
import { isInWithdrawal, withdrawalEndsAt } from '../treatments/withdrawal'
import { fromMetric } from '../display/units'
import { inRange, inScope, oldestFirst, placeOf, type Place, type ReportContext } from './request'
import { rounded, tabulate, type Amount, type Table, withTotals } from './table'

function batchNumbers(records: readonly AnyRecord[]): Map<string, string> {
  return new Map(liveOfType(records, 'batchNumber').map(({ id, data }) => [id, data.number]))
}

function datedIn<T extends { at: string }>(rows: T[], context: ReportContext): Steps<T[]> {
  const dated = rows.filter(({ at }) => inRange(context, at))
  return oldestFirst(dated, ({ at }) => at)
}

export function* harvestsTable(
  records: readonly AnyRecord[],
  context: ReportContext,
): Steps<Table> {
  const numbers = batchNumbers(records)
  const treatments = groupedBy(
    liveOfType(records, 'treatment').map(({ data }) => data),
    ({ hiveId }) => hiveId,
  )
  const withdrawals = ({ hiveId, at }: Harvest): string =>
    (treatments.get(hiveId) ?? [])
      .filter(treatment => isInWithdrawal(treatment, at))
      .map(
        treatment => `${treatment.product}: ${treatment.startAt} – ${withdrawalEndsAt(treatment)}`,
      )
      .join('\n')
  const weight = (kg: number): number | null => rounded(fromMetric('weight', kg, context.units))
  const placed = yield* mapInSteps(liveOfType(records, 'harvest'), ({ data }) =>
    inScope(context, data, data.at) ? { ...data, ...placeOf(context, data, data.at) } : [],
  )
  const harvests = yield* datedIn(placed.flat(), context)
  const table = yield* tabulate<Harvest & Place>(
    [
      { key: 'date', value: harvest => harvest.at, dated: true },
      { key: 'apiary', value: harvest => harvest.apiary },
      { key: 'hive', value: harvest => harvest.hive },
      { key: 'weight', value: harvest => weight(harvest.weightKg) },
      { key: 'honeyType', value: harvest => harvest.honeyType },
      { key: 'moisture', value: harvest => harvest.moisturePct },
      { key: 'batch', value: harvest => numbers.get(harvest.batchId) },
      { key: 'inWithdrawal', value: withdrawals, dated: true },
      { key: 'sharedAmong', value: harvest => harvest.sharedAmong },
    ],
    harvests,
  )
  const kg = harvests.reduce((sum, { weightKg }) => sum + weightKg, 0)
  return withTotals(table, [{ date: context.words('reports.total'), weight: weight(kg) }])
}

function amountOf(minorUnits: number, currency: string): Amount {
  const digits = currencyDigits(currency)
  return { amount: minorUnits / 10 ** digits, digits }
}

export function* salesTable(records: readonly AnyRecord[], context: ReportContext): Steps<Table> {
  const numbers = batchNumbers(records)
  const sales = yield* datedIn(
    liveOfType(records, 'sale').map(({ data }) => data),
    context,
  )
  const table = yield* tabulate<Sale>(
    [
      { key: 'date', value: sale => sale.at, dated: true },
      { key: 'description', value: sale => sale.description },
      { key: 'customer', value: sale => sale.customer },
      { key: 'batch', value: sale => numbers.get(sale.batchId ?? '') },
      { key: 'quantity', value: sale => sale.qty },
      { key: 'currency', value: sale => sale.currency },
      { key: 'unitPrice', value: sale => amountOf(sale.unitPrice, sale.currency) },
      { key: 'revenue', value: sale => amountOf(saleTotals(sale).revenue, sale.currency) },
      { key: 'cost', value: sale => amountOf(sale.cost, sale.currency) },
      { key: 'profit', value: sale => amountOf(saleTotals(sale).profit, sale.currency) },
    ],
    sales,
  )
  const totals = totalsByCurrency(sales.map(data => ({ data })))
  return withTotals(
    table,
    totals.map(({ currency, revenue, cost, profit }) => ({
      date: context.words('reports.total'),
      currency,
      revenue: amountOf(revenue, currency),
      cost: amountOf(cost, currency),
      profit: amountOf(profit, currency),
    })),
  )
}
