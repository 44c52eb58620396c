import { activeHives, type ApiaryRecord, type HiveRecord } from '../hives/hiveIndex'
import type { HiveSummaries } from '../hives/summary'
import { healthBoard } from '../inspection/board'
import type { Group } from '../lists/grouping'
import { dueReminders, toRows, type Overview, type Reminder } from '../reminders/reminders'
import { dayOf, daysBetween } from '../time/days'
import { latestOf } from '../time/newestFirst'

/** A need grows for this many days after the visit that found it. */
const PRESSING_AFTER_DAYS = 14
const WEIGHTS = { reminder: 3, attention: 2, job: 1 }

export interface DayPlan {
  /** The apiary that most needs a visit, if any does. */
  next?: ApiaryRecord
  /** That apiary's first, then the longest overdue. */
  due: Group<Reminder>[]
  /** Lowest score first. */
  attention: HiveRecord[]
}

export function lastVisitTo(
  hives: readonly HiveRecord[] = [],
  summaries: HiveSummaries,
): string | undefined {
  return latestOf(hives.map(({ id }) => summaries.get(id)?.lastVisitAt))
}

function mostNeeded(
  { hiveIndex, summaries }: Overview,
  today: string,
  due: readonly Reminder[],
  attention: readonly HiveRecord[],
): ApiaryRecord | undefined {
  const needs = new Map<string, number>()
  function add(apiaryId: string, weight: number, seenAt?: string | null): void {
    const days = seenAt ? daysBetween(dayOf(seenAt), today) : PRESSING_AFTER_DAYS
    const need = weight * Math.min(days, PRESSING_AFTER_DAYS)
    if (need > 0) needs.set(apiaryId, (needs.get(apiaryId) ?? 0) + need)
  }
  // A withdrawal ends without anyone going there.
  for (const { apiary, topic } of due) if (topic !== 'withdrawal') add(apiary.id, WEIGHTS.reminder)
  for (const { id, data } of attention)
    add(data.apiaryId, WEIGHTS.attention, summaries.get(id)?.lastVisitAt)
  for (const { id, data } of activeHives(hiveIndex)) {
    const { work, lastVisitAt } = summaries.get(id) ?? {}
    if (work?.jobs?.some(({ dueOn }) => !dueOn))
      add(data.apiaryId, WEIGHTS.job, latestOf([lastVisitAt, work.jobNotedAt]))
  }
  const greatest = Math.max(...needs.values())
  const visited = ({ id }: ApiaryRecord): number =>
    Date.parse(lastVisitTo(hiveIndex.hivesByApiary.get(id), summaries) ?? '') || 0
  return hiveIndex.apiaries
    .filter(({ id }) => needs.get(id) === greatest)
    .map(apiary => ({ apiary, time: visited(apiary) }))
    .sort((a, b) => a.time - b.time)[0]?.apiary
}

/** Where to go today, and why. It reads summaries only. */
export function planDay(overview: Overview, today: string): DayPlan {
  const due = dueReminders(overview, today)
  const { attention } = healthBoard(activeHives(overview.hiveIndex), { ...overview, today })
  const next = mostNeeded(overview, today, due, attention)
  const rows = toRows(due).sort(
    ([a], [b]) =>
      Number(b.apiary === next) - Number(a.apiary === next) || daysBetween(b.day, a.day),
  )
  return { next, due: rows, attention }
}
