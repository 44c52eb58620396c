import type { Plan } from '@/domain/billing/plans'
import { isOwnReport } from '@/domain/import/columns'
import { missingEntries } from '@/domain/import/entries'
import { findHomes, pastTheCap, type HiveHome, type Placing } from '@/domain/import/homes'
import type { Table } from '@/domain/import/table'
import { visitReader, type Reading, type UnreadRow, type Visit } from '@/domain/import/visits'
import type { OwnWords } from '@/domain/import/words/ownWords'
import { eachInSteps } from '@/domain/lists/steps'
import type { Hive } from '@/domain/records/hive'
import type { AnyRecord } from '@/domain/records/record'
import { hiveIndexOf } from '../logbook/coreRecords'
import type { Logbook } from '../logbook/logbook'
import { hivePartition } from '../logbook/partitionNames'
import { newApiary, newHives } from '../writes/hiveWrites'
import { newRecord } from '../writes/recordWrites'
import type { ImportPlan } from './importPlan'
import { between, pace, paced, type OnProgress } from '../pacing'

export interface SheetRequest extends Omit<Reading, 'now'>, Placing {
  table: Table
  own: OwnWords
  plan: Plan
}

export interface SheetPlan extends ImportPlan {
  inspections: number
  actions: number
  /** The times of the first and the last row that could be read. */
  span?: [number, number]
  unread: UnreadRow[]
  hasNamesakes: boolean
}

const lastVisit = ({ visits }: HiveHome): Visit => visits.reduce((a, b) => (b.at >= a.at ? b : a))

function hiveRecord({ id, name, apiary }: HiveHome, status: Hive['status']): AnyRecord {
  const [hive] = newHives(apiary.id, { names: [name], type: '', queenYear: null })
  return newRecord('hive', { ...(hive?.data as Hive), status }, { id })
}

export async function planSheet(
  logbook: Logbook,
  request: SheetRequest,
  onProgress: OnProgress,
): Promise<SheetPlan> {
  const { table, own, plan } = request
  const read = visitReader(table, { ...request, now: Date.now() }, own)
  const visits: Visit[] = []
  const unread: UnreadRow[] = []
  let span: SheetPlan['span']
  const reading = eachInSteps(table.rows, row => {
    const visit = read(row)
    if ('cause' in visit) return unread.push(visit)
    span = [Math.min(span?.[0] ?? Infinity, visit.at), Math.max(span?.[1] ?? -Infinity, visit.at)]
    return visits.push(visit)
  })
  await paced(reading, between(0, 0.5, onProgress))
  const state = logbook.state.getState()
  const hiveIndex = hiveIndexOf(state)
  const homes = await paced(findHomes(visits, { hiveIndex, summaries: state.summaries }, request))

  const isOwn = isOwnReport(table, own)
  const writes: ImportPlan['writes'] = []
  const counts = { rows: 0, inspection: 0, action: 0, weather: 0 }
  for (const [done, home] of homes.entries()) {
    const history = home.isNew ? [] : await logbook.read([hivePartition(home.id)])
    for (const entries of missingEntries(home.visits, home.id, history, isOwn)) {
      if (entries.length > 0) counts.rows++
      for (const { type, id, data } of entries) {
        counts[type]++
        writes.push(() => newRecord(type, data, { id }))
      }
    }
    await pace(onProgress, 0.5 + done / homes.length / 2)
  }

  // The hives that were visited last are those that stay active.
  const added = homes
    .filter(({ isNew }) => isNew)
    .map(home => ({ ...home, apiaryId: home.apiary.id, last: lastVisit(home) }))
    .sort((a, b) => b.last.at - a.last.at)
  const isDead = ({ last }: { last: Visit }): boolean =>
    last.work.some(({ kind }) => kind === 'died')
  const capped = pastTheCap(
    added.filter(home => !isDead(home)),
    hiveIndex,
    plan,
  )
  await pace()
  const apiaries = new Map(
    added.flatMap(({ apiary }) => (apiary.isNew ? [[apiary.id, apiary.name]] : [])),
  )

  return {
    count: counts.rows,
    known: visits.length - counts.rows,
    inspections: counts.inspection,
    actions: counts.action,
    span,
    unread,
    hasNamesakes: homes.some(({ hasNamesake }) => hasNamesake),
    newHives: added.map(({ id, name, apiary }) => ({
      name,
      apiary: apiary.name,
      capped: capped.has(id),
    })),
    writes: [
      ...[...apiaries].map(([id, name]) => () => ({
        ...newApiary({ name, notes: '', lat: null, lon: null }),
        id,
      })),
      ...added.map(
        home => () =>
          hiveRecord(home, isDead(home) ? 'dead' : capped.has(home.id) ? 'archived' : 'active'),
      ),
      ...writes,
    ],
  }
}
