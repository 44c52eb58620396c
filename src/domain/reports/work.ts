import { fromMetric, unitSymbol } from '../display/units'
import { mitesPer100 } from '../inspection/score'
import { groupedBy } from '../lists/grouping'
import type { Steps } from '../lists/steps'
import { liveOfType, type AnyRecord } from '../records/record'
import { isJobKind, type Action } from '../records/work'
import { dayOf } from '../time/days'
import { actionsNewestFirst, quantityOf } from '../work/actions'
import { notedAt, settledAt } from '../work/jobs'
import type { ReportContext } from './request'
import { rounded, type Column } from './table'
import { tabulateVisits, visitRows, WHEN_AND_WHERE, type VisitTable } from './visits'

interface Entry extends Omit<Action, 'kind'> {
  what: string
  unit?: string
  dueOn?: string | null
  doneAt?: string | null
}

/** A job is listed on the day it was noted. */
function entriesOf(records: readonly AnyRecord[], { words, units }: ReportContext): Entry[] {
  const actions = actionsNewestFirst(records).map(({ data }) => data)
  const actionsByHive = groupedBy(actions, ({ hiveId }) => hiveId)
  const work = actions.map(action => {
    const entry = { ...action, what: words(`work.kind.${action.kind}`) }
    const quantity = quantityOf(action)
    if (!quantity || !action.amount) return entry
    const amount = rounded(fromMetric(quantity, action.amount, units))
    return { ...entry, amount, unit: unitSymbol(quantity, units) }
  })
  const jobs = liveOfType(records, 'job').map(job => {
    const { hiveId, kind, text, dueOn } = job.data
    const what = words('job.name') + (isJobKind(kind) ? `: ${words(`job.kind.${kind}`)}` : '')
    const doneAt = settledAt(job, actionsByHive.get(hiveId) ?? [])
    return { hiveId, at: notedAt(job), what, notes: text, dueOn, doneAt }
  })
  return [...work, ...jobs]
}

export function* workTable(
  records: readonly AnyRecord[],
  context: ReportContext,
): Steps<VisitTable> {
  const { words, hiveIndex } = context
  const hive = (id?: string | null): string | undefined =>
    hiveIndex.hiveById.get(id ?? '')?.data.name
  const apiary = (id?: string | null): string | undefined =>
    hiveIndex.apiaryById.get(id ?? '')?.data.name
  const rows = yield* visitRows(entriesOf(records, context), context)
  const columns: Column<(typeof rows)[number]>[] = [
    ...WHEN_AND_WHERE,
    { key: 'work.what', value: row => row.what },
    { key: 'work.feedKind', value: row => row.feed && words(`work.feed.${row.feed}`) },
    { key: 'quantity', value: row => row.amount },
    { key: 'unit', value: row => row.unit },
    { key: 'work.otherHive', value: row => hive(row.otherHiveId) },
    { key: 'work.emptied', value: row => hive(row.archivedHiveId), csvOnly: true },
    // As text, or the PDF would group its digits.
    { key: 'hive.queenYear', value: row => row.queenYear?.toString() },
    { key: 'work.queenSource', value: row => row.queenSource },
    { key: 'miteCount', value: row => row.miteCount, csvOnly: true },
    { key: 'sampleBees', value: row => row.sampleBees, csvOnly: true },
    { key: 'mitesPer100', value: row => rounded(mitesPer100(row)) },
    { key: 'work.fromApiary', value: row => apiary(row.fromApiaryId) },
    { key: 'work.toApiary', value: row => apiary(row.toApiaryId), csvOnly: true },
    { key: 'work.cause', value: row => row.cause },
    { key: 'dueOn', value: row => row.dueOn, dated: true },
    { key: 'job.done', value: row => row.doneAt && dayOf(row.doneAt), dated: true },
    { key: 'notes', value: row => row.notes },
  ]
  return yield* tabulateVisits(
    columns.map(column => ({ ...column, sparse: true })),
    rows,
  )
}
