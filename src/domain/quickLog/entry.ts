import type { HiveSummary } from '../hives/summary'
import { UNNAMED_SIGN } from '../inspection/diseases'
import { inspectionsNewestFirst } from '../inspection/summary'
import type { Inspection, QueenAnswer, QueenStatus } from '../records/inspection'
import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { ActionKind } from '../records/work'
import { dayOf, daysBetween } from '../time/days'
import { latestOf } from '../time/newestFirst'
import { actionsNewestFirst, isVisit } from '../work/actions'
import { isOfPastColony, ofPresentColony } from '../work/colony'
import { standingJobs } from '../work/jobs'
import { chosen, inEffect, type JobKey, type QuickAnswers } from './answers'
import { isFromEarlierVisit } from './staleness'

/** What one day's visit to a hive is stored as: the newest record of each kind. */
export interface Entry {
  day: string
  inspection?: RecordOf<'inspection'>
  actions: Partial<Record<ActionKind, RecordOf<'action'>>>
  jobs: Partial<Record<JobKey, RecordOf<'job'>>>
}

export type Findings = Omit<Inspection, 'hiveId' | 'at' | 'mode' | 'notes'>

/** These are not shown as work: a count and a note have their own places. */
const NOT_WORK: ActionKind[] = ['mite_count', 'note']

const ANSWER_FOR: Partial<Record<QueenStatus, QueenAnswer>> = { seen: 'yes', not_seen: 'no' }

/**
 * The day of the entry that an answer given now would add to. A move, a death or a union ends an
 * entry: the next one is in another place, or of another colony.
 */
export function openEntryDay(summary: HiveSummary | undefined, now: number): string | undefined {
  const last = latestOf([summary?.lastVisitAt, summary?.work.jobNotedAt])
  const at = Date.parse(last ?? '')
  if (!summary || !at || isFromEarlierVisit(at, now) || dayOf(at) > dayOf(now)) return undefined
  const [movedAt = 0] = summary.itinerary.moves?.at(-1) ?? []
  return at < movedAt || isOfPastColony(last, summary.work) ? undefined : dayOf(at)
}

export function entryOn(
  wholeHistory: readonly AnyRecord[],
  day: string,
  emptiedAt?: string,
): Entry {
  const history = ofPresentColony(wholeHistory, emptiedAt)
  const actions = actionsNewestFirst(history)
  const standing = new Set(
    standingJobs(
      history,
      actions.map(({ data }) => data),
    ).map(({ id }) => id),
  )
  const movedAt = Date.parse(actions.find(({ data }) => data.kind === 'moved')?.data.at ?? '') || 0
  const belongs = (at?: string | null): boolean =>
    !!at && dayOf(at) === day && Date.parse(at) >= movedAt
  const inspection = inspectionsNewestFirst(history).find(({ data }) => belongs(data.at))
  const entry: Entry = { day, inspection, actions: {}, jobs: {} }
  for (const action of actions) {
    if (isVisit(action.data) && belongs(action.data.at)) entry.actions[action.data.kind] ??= action
  }
  for (const job of liveOfType(history, 'job')) {
    const { kind, createdAt } = job.data
    if (standing.has(job.id) && belongs(createdAt)) entry.jobs[kind ?? 'other'] = job
  }
  return entry
}

export function answersOfInspection(inspection: Inspection): QuickAnswers {
  const { queenStatus, diseaseSigns, temperament, strength, swarmCells } = inspection
  const { broodFrames, framesBees, miteCount, sampleBees, miteDropPerDay } = inspection
  return {
    queen: inspection.queenAnswer ?? (queenStatus && ANSWER_FOR[queenStatus]),
    eggsSeen: queenStatus === 'eggs_only' || inspection.eggsSeen,
    queenless: queenStatus === 'queenless' || undefined,
    disease: diseaseSigns && diseaseSigns.length > 0,
    checkNextVisit: inspection.checkNextVisit || undefined,
    ...{ temperament, strength, swarmCells, broodFrames, framesBees },
    ...{ miteCount, sampleBees, miteDropPerDay },
  }
}

/** The entry as Quick Log shows it. Its notes are left out, because new ones are added to them. */
export function answersOf({ day, inspection, actions, jobs }: Entry): QuickAnswers {
  const { miteCount, sampleBees } = actions.mite_count?.data ?? {}
  const work = chosen(actions).filter(([kind]) => !NOT_WORK.includes(kind))
  return {
    ...(inspection && answersOfInspection(inspection.data)),
    ...(miteCount != null && { miteCount, sampleBees }),
    work: Object.fromEntries(
      work.map(([kind, { data }]) => [
        kind,
        { amount: data.amount ?? null, feed: data.feed ?? null },
      ]),
    ),
    jobs: Object.fromEntries(
      chosen(jobs).map(([key, { data }]) => [
        key,
        { text: data.text, inDays: data.dueOn ? daysBetween(day, data.dueOn) : null },
      ]),
    ),
  }
}

function queenStatusOf({ queen, eggsSeen, queenless }: QuickAnswers): QueenStatus | null {
  if (queenless) return 'queenless'
  if (queen === 'yes') return 'seen'
  if (eggsSeen) return 'eggs_only'
  return queen ? 'not_seen' : null
}

/** What an inspection holds of these answers. Nothing is filled in for a blank. */
export function findingsOf(given: QuickAnswers): Findings {
  const answers = inEffect(given)
  const { disease, miteCount } = answers
  return {
    queenStatus: queenStatusOf(answers),
    queenAnswer: answers.queen ?? undefined,
    eggsSeen: answers.eggsSeen ?? undefined,
    temperament: answers.temperament ?? null,
    strength: answers.strength ?? null,
    broodFrames: answers.broodFrames ?? undefined,
    framesBees: answers.framesBees ?? undefined,
    miteCount: miteCount ?? undefined,
    sampleBees: miteCount == null ? undefined : answers.sampleBees,
    miteDropPerDay: answers.miteDropPerDay ?? undefined,
    swarmCells: answers.swarmCells ?? undefined,
    diseaseSigns: disease == null ? undefined : disease ? [UNNAMED_SIGN] : [],
    checkNextVisit: answers.checkNextVisit ?? undefined,
  }
}
