import { liveOfType, type AnyRecord } from '../records/record'
import type { Action } from '../records/work'
import { latestOf } from '../time/newestFirst'
import { actionsNewestFirst, isVisit } from './actions'
import { lastDeathAt, ofPresentColony, unionsIn, type ColonyEnds, type Union } from './colony'
import { summarizeFeed, type FeedSummary } from './feed'
import { standingJobs, type StandingJob } from './jobs'
import { settlesQueenYear } from './queen'

/** What does not apply is undefined, and so takes no room in storage. */
export interface WorkSummary extends ColonyEnds {
  /** When work was last done, or a job ticked. A move or a death is no visit. */
  workedAt?: string
  /** When the newest standing job was noted, which may have been indoors. */
  jobNotedAt?: string
  /** By the hive left empty, which can be this one. That hive's `emptiedAt` comes from here. */
  unions?: Record<string, Union>
  /** Undefined until one is recorded as added or removed. */
  supers?: number
  /** Read it with `queenYearOf`. */
  queen?: { year: number | null }
  feed?: FeedSummary
  jobs?: StandingJob[]
  /** The hives that its actions name, whose timelines show those actions too. */
  otherHiveIds?: string[]
}

function supersOn(actions: readonly Action[]): number | undefined {
  const changes = actions
    .filter(({ kind }) => kind === 'super_added' || kind === 'super_removed')
    .map(({ at, kind, amount }) => ({
      time: Date.parse(at),
      boxes: (amount ?? 1) * (kind === 'super_added' ? 1 : -1),
    }))
    // In one visit the full super comes off before the empty one goes on.
    .sort((a, b) => a.time - b.time || a.boxes - b.boxes)
  if (changes.length === 0) return undefined
  return changes.reduce((count, { boxes }) => Math.max(0, count + boxes), 0)
}

function lastWorked(history: readonly AnyRecord[], actions: readonly Action[]): string | undefined {
  return latestOf([
    actions.find(isVisit)?.at,
    ...liveOfType(history, 'job').map(({ data }) => data.doneAt),
  ])
}

const unlessEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined)

export function summarizeWork(history: readonly AnyRecord[], emptiedAt?: string): WorkSummary {
  const actions = actionsNewestFirst(history).map(({ data }) => data)
  const colony = ofPresentColony(history, emptiedAt)
  const ownActions = colony === history ? actions : actionsNewestFirst(colony).map(it => it.data)
  const queen = ownActions.find(settlesQueenYear)
  const jobs = standingJobs(colony, actions)
  const noted = liveOfType(colony, 'job').filter(({ id }) => jobs.some(job => job.id === id))
  return {
    workedAt: lastWorked(history, actions),
    jobNotedAt: latestOf(noted.map(({ data }) => data.createdAt)),
    diedAt: lastDeathAt(history),
    emptiedAt,
    unions: unionsIn(history),
    supers: supersOn(ownActions),
    queen: queen && { year: queen.queenYear ?? null },
    feed: summarizeFeed(actions),
    jobs: unlessEmpty(jobs),
    otherHiveIds: unlessEmpty([
      ...new Set(actions.flatMap(({ otherHiveId }) => otherHiveId ?? [])),
    ]),
  }
}
