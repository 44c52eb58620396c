import { addDays, dayOf } from '../time/days'
import type { AnyRecord } from '../records/record'
import type { Settings } from '../records/settings'
import { hemisphereOf } from '../time/seasons'
import type { HiveSummaries } from '../hives/summary'
import { withheldThrough, type TreatmentSummary } from '../treatments/summary'
import { checklistsByApiary, isChecklistDone } from '../winter/checklist'
import { winterCountdown } from '../winter/countdown'
import {
  activeHives,
  isActive,
  type ApiaryRecord,
  type HiveRecord,
  type HiveIndex,
} from '../hives/hiveIndex'
import { groupsOf, type Group } from '../lists/grouping'
import type { StandingJob } from '../work/jobs'
import { firstPeakDay, nextSwarmAlert } from './swarm'

const WINTER_NOTICE_DAYS = [30, 7]
/** A reminder stays due in the app this much longer, for keepers who get no notifications. */
const LINGER_DAYS = 2
/** One that needs a visit waits this long for it, so that strips are not left in a far apiary. */
const VISIT_DAYS = 14

/** What reminders are derived from. None is stored. */
export interface Overview {
  hiveIndex: HiveIndex
  summaries: HiveSummaries
  settings: Settings
  /** The winter checklists' records. Absent until they have been read. */
  checklists?: readonly AnyRecord[]
}

export interface Reminder {
  topic:
    'application' | 'treatmentEnd' | 'withdrawal' | 'swarmCells' | 'swarmCheck' | 'winter' | 'job'
  day: string
  apiary: ApiaryRecord
  hive?: HiveRecord
  product?: string
  winterDate?: string
  job?: StandingJob
}

type Step = Pick<Reminder, 'topic' | 'day' | 'product'>

const byDay = (a: Reminder, b: Reminder): number => (a.day < b.day ? -1 : a.day > b.day ? 1 : 0)

function stepsOf(windows: TreatmentSummary, from: string): Step[] {
  return windows.flatMap(window => {
    const { product, startAt, endAt, applyOn, lastDay: end } = window
    if (end < from) return []
    const steps: Step[] = applyOn.map(day => ({ topic: 'application', day, product }))
    if (endAt > startAt) steps.push({ topic: 'treatmentEnd', day: endAt, product })
    // While another treatment holds the honey back, this end would mislead.
    if (withheldThrough(windows, end) === end)
      steps.push({ topic: 'withdrawal', day: end, product })
    return steps.filter(({ day }) => day >= from)
  })
}

export function treatmentReminders({ hiveIndex, summaries }: Overview, from: string): Reminder[] {
  return hiveIndex.apiaries
    .flatMap(apiary =>
      (hiveIndex.hivesByApiary.get(apiary.id) ?? []).flatMap(hive =>
        stepsOf(summaries.get(hive.id)?.treatments ?? [], from)
          // A dead colony needs no dose, but its honey can still be taken.
          .filter(({ topic }) => topic === 'withdrawal' || isActive(hive))
          .map(step => ({ ...step, apiary, hive })),
      ),
    )
    .sort(byDay)
}

function swarmReminders(
  { hiveIndex, summaries, settings }: Overview,
  apiary: ApiaryRecord,
  from: string,
  alerted: Record<string, string> = {},
): Reminder[] {
  const hemisphere = hemisphereOf(apiary.data, settings)
  return activeHives(hiveIndex, apiary.id).flatMap(hive => {
    const summary = summaries.get(hive.id)
    const alert = nextSwarmAlert({ hive, summary, hemisphere, alertedOn: alerted[hive.id] }, from)
    return alert ? [{ ...alert, apiary, hive }] : []
  })
}

function winterReminders(
  { hiveIndex, settings, checklists = [] }: Overview,
  from: string,
): Reminder[] {
  const byApiary = checklistsByApiary(checklists)
  return hiveIndex.apiaries.flatMap(apiary => {
    if (!hiveIndex.hivesByApiary.get(apiary.id)?.some(isActive)) return []
    const { date: winterDate, season } = winterCountdown(apiary, settings, from)
    if (isChecklistDone({ apiaryId: apiary.id, season }, byApiary.get(apiary.id))) return []
    return WINTER_NOTICE_DAYS.map(days => addDays(winterDate, -days))
      .filter(day => day >= from)
      .map((day): Reminder => ({ topic: 'winter', day, apiary, winterDate }))
  })
}

/** Without `from`, overdue ones too: a dated job stays due until it is done. */
function jobReminders({ hiveIndex, summaries }: Overview, from = ''): Reminder[] {
  return hiveIndex.apiaries
    .flatMap(apiary =>
      activeHives(hiveIndex, apiary.id).flatMap(hive =>
        (summaries.get(hive.id)?.work.jobs ?? []).flatMap((job): Reminder[] =>
          job.dueOn && job.dueOn >= from
            ? [{ topic: 'job', day: job.dueOn, apiary, hive, job }]
            : [],
        ),
      ),
    )
    .sort(byDay)
}

/** Every reminder on or after `from`, soonest first. `alerted` is each hive's last swarm alert. */
export function upcomingReminders(
  overview: Overview,
  from: string,
  alerted?: Record<string, string>,
): Reminder[] {
  return [
    ...treatmentReminders(overview, from),
    ...overview.hiveIndex.apiaries.flatMap(apiary =>
      swarmReminders(overview, apiary, from, alerted),
    ),
    ...jobReminders(overview, from),
    ...winterReminders(overview, from),
  ].sort(byDay)
}

/** In the app an alert stands until the hive is seen to: the 7-day limit is for notifications. */
export function standingSwarmAlerts(overview: Overview, today: string): Reminder[] {
  const alerts = overview.hiveIndex.apiaries
    .filter(({ data }) => firstPeakDay(today, hemisphereOf(data, overview.settings)) === today)
    .flatMap(apiary => swarmReminders(overview, apiary, today))
    .filter(({ day }) => day === today)
  return ['swarmCells', 'swarmCheck'].flatMap(first =>
    alerts.filter(({ topic }) => topic === first),
  )
}

function awaitsVisit({ summaries }: Overview, { topic, hive, day }: Reminder): boolean {
  const visitedAt = hive && summaries.get(hive.id)?.inspectedAt
  return topic !== 'withdrawal' && (!visitedAt || dayOf(visitedAt) < day)
}

export function dueReminders(overview: Overview, today: string): Reminder[] {
  const from = addDays(today, -LINGER_DAYS)
  return [
    ...treatmentReminders(overview, addDays(today, -VISIT_DAYS)).filter(
      reminder => reminder.day >= from || awaitsVisit(overview, reminder),
    ),
    ...jobReminders(overview),
    ...standingSwarmAlerts(overview, today),
    ...winterReminders(overview, from),
  ].filter(({ day }) => day <= today)
}

/** Each apiary's next, since its notices all read alike. */
function nextWinterReminders(overview: Overview, from: string): Reminder[] {
  return groupsOf(winterReminders(overview, from), ({ apiary }) => apiary.id).map(([next]) => next)
}

/** What is due, then what is planned. A swarm alert is listed only when it stands. */
export function listedReminders(overview: Overview, today: string): Reminder[] {
  const from = addDays(today, 1)
  const planned = [treatmentReminders, jobReminders, nextWinterReminders].flatMap(list =>
    list(overview, from),
  )
  return [...dueReminders(overview, today), ...planned.sort(byDay)]
}

export function isSwarmAlert({ topic }: Reminder): boolean {
  return topic === 'swarmCells' || topic === 'swarmCheck'
}

export function rowKey({ day, apiary, topic, product, job }: Reminder): string {
  return [day, apiary.id, topic, product, job?.kind, job?.text].join('/')
}

/** One row for the hives of an apiary that need the same thing on the same day. */
export function toRows(reminders: readonly Reminder[]): Group<Reminder>[] {
  return groupsOf(reminders, rowKey)
}

export function hivesOf(reminders: readonly Reminder[]): HiveRecord[] {
  return [...new Set(reminders.flatMap(({ hive }) => hive ?? []))]
}

export interface Destination {
  hiveId?: string
  apiaryId?: string
  /** The apiary's winter checklist. */
  winter?: boolean
}

/** The one hive or the one apiary that these are about, if there is one. */
export function destinationOf([first, ...others]: Group<Reminder>): Destination {
  if (first.hive && others.every(({ hive }) => hive === first.hive))
    return { hiveId: first.hive.id }
  if (others.some(({ apiary }) => apiary !== first.apiary)) return {}
  const winter = [first, ...others].every(({ topic }) => topic === 'winter')
  return { apiaryId: first.apiary.id, ...(winter && { winter }) }
}
