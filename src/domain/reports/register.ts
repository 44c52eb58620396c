import { daysBetween } from '../time/days'
import type { Formats } from '../display/formats'
import { groupedInSteps } from '../lists/grouping'
import { mapInSteps, type Steps } from '../lists/steps'
import { liveOfType, type AnyRecord } from '../records/record'
import type { MedicinePurchase, Treatment } from '../records/treatments'
import { packsById, withPack } from '../treatments/packs'
import { withdrawalEndsAt } from '../treatments/withdrawal'
import { inRange, inScope, oldestFirst, placeOf, type Place, type ReportContext } from './request'
import { tabulate, type Table } from './table'

type Use = Treatment & Place & { purchase?: MedicinePurchase }

/** Every treatment that overlaps the range, whatever has become of its hive. */
function* usesIn(records: readonly AnyRecord[], context: ReportContext): Steps<Use[]> {
  const packs = packsById(records)
  const uses = yield* mapInSteps(liveOfType(records, 'treatment'), record => {
    const { data } = record
    const overlaps = data.startAt <= context.to && data.endAt >= context.from
    if (!overlaps || !inScope(context, data, data.startAt)) return []
    const use = withPack(record, packs, it => context.words(`treatment.ingredient.${it}`))
    const batchOfProduct = use.batchOfProduct || (use.purchase?.batchOfProduct ?? '')
    return { ...use, ...placeOf(context, use, use.startAt), batchOfProduct }
  })
  return yield* oldestFirst(uses.flat(), ({ startAt }) => startAt)
}

function applicationsOf({ applications, startAt, dose }: Use): string {
  const first = applications?.some(({ at }) => at === startAt)
    ? []
    : [{ at: startAt, quantity: dose }]
  return [...first, ...(applications ?? [])]
    .sort((a, b) => daysBetween(b.at, a.at))
    .map(({ at, quantity }) => [at, quantity || dose].filter(Boolean).join(': '))
    .join('\n')
}

export function* registerTable(
  records: readonly AnyRecord[],
  context: ReportContext,
): Steps<Table> {
  return yield* tabulate<Use>(
    [
      { key: 'apiary', value: use => use.apiary },
      { key: 'hive', value: use => use.hive },
      { key: 'product', value: use => use.product },
      { key: 'activeIngredient', value: use => use.activeIngredient },
      { key: 'productBatch', value: use => use.batchOfProduct },
      { key: 'dose', value: use => use.dose },
      { key: 'method', value: use => use.method },
      { key: 'start', value: use => use.startAt, dated: true },
      { key: 'end', value: use => use.endAt, dated: true },
      { key: 'duration', value: use => daysBetween(use.startAt, use.endAt) + 1 },
      { key: 'applications', value: applicationsOf, dated: true },
      { key: 'withdrawalDays', value: use => use.withdrawalDays },
      { key: 'withdrawalEnds', value: withdrawalEndsAt, dated: true },
      { key: 'vet', value: use => use.vet },
      { key: 'prescription', value: use => use.prescription },
      { key: 'purchased', value: use => use.purchase?.at, csvOnly: true },
      { key: 'supplier', value: use => use.purchase?.supplierName, csvOnly: true },
      { key: 'supplierAddress', value: use => use.purchase?.supplierAddress, csvOnly: true },
      { key: 'receipt', value: use => use.purchase?.receipt, csvOnly: true },
      { key: 'notes', value: use => use.notes, csvOnly: true },
    ],
    yield* usesIn(records, context),
  )
}

/** The packs that the treatments came from, and for all apiaries any bought or disposed of then. */
function purchasesIn(
  records: readonly AnyRecord[],
  uses: readonly Use[],
  context: ReportContext,
): Steps<MedicinePurchase[]> {
  const used = new Set(uses.map(({ purchaseId }) => purchaseId))
  const isForAll = !context.apiaryId && !context.hiveId
  const purchases = liveOfType(records, 'medicinePurchase').filter(({ id, data }) => {
    const dated = inRange(context, data.at) || inRange(context, data.disposal?.at ?? '')
    return used.has(id) || (dated && isForAll)
  })
  return oldestFirst(
    purchases.map(({ data }) => data),
    ({ at }) => at,
  )
}

export function* medicinesTable(
  records: readonly AnyRecord[],
  context: ReportContext,
): Steps<Table> {
  return yield* tabulate<MedicinePurchase>(
    [
      { key: 'purchased', value: pack => pack.at, dated: true },
      { key: 'product', value: pack => pack.product },
      { key: 'productBatch', value: pack => pack.batchOfProduct },
      { key: 'quantity', value: pack => pack.quantity },
      { key: 'supplier', value: pack => pack.supplierName },
      { key: 'supplierAddress', value: pack => pack.supplierAddress },
      { key: 'receipt', value: pack => pack.receipt },
      { key: 'disposed', value: pack => pack.disposal?.at, dated: true },
      { key: 'disposedQuantity', value: pack => pack.disposal?.quantity },
      { key: 'disposedHow', value: pack => pack.disposal?.how },
    ],
    yield* purchasesIn(records, yield* usesIn(records, context), context),
  )
}

export interface Gap {
  /** The key of the column that is blank. */
  column: string
  /** "18 May 2027 Apivar, Orchard" and its hive or their number, for each treatment that lacks it. */
  records: string[]
}

/** The fields that EU and UK medicine records ask for and that are blank. */
export function* registerGaps(
  records: readonly AnyRecord[],
  context: ReportContext,
  { day }: Formats,
): Steps<Gap[]> {
  const uses = yield* usesIn(records, context)
  const packs = yield* purchasesIn(records, uses, context)
  function* ofUses(column: string, value: (use: Use) => unknown): Steps<Gap> {
    const groups = yield* groupedInSteps(
      uses.filter(use => !value(use)),
      use => `${day(use.startAt)} ${use.product}, ${use.apiary}`,
    )
    const named = Array.from(
      groups,
      ([name, group]) => `${name} (${group.length > 1 ? `${group.length}×` : group[0].hive})`,
    )
    return { column, records: named }
  }
  const ofPacks = (column: string, field: keyof MedicinePurchase): Gap => ({
    column,
    records: packs.filter(pack => !pack[field]).map(pack => `${day(pack.at)} ${pack.product}`),
  })
  return [
    yield* ofUses('dose', use => use.dose),
    yield* ofUses('productBatch', use => use.batchOfProduct),
    yield* ofUses('purchase', use => use.purchase),
    ofPacks('quantity', 'quantity'),
    ofPacks('supplier', 'supplierName'),
    ofPacks('supplierAddress', 'supplierAddress'),
    ofPacks('receipt', 'receipt'),
  ].filter(gap => gap.records.length > 0)
}
