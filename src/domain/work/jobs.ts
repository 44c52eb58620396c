import { liveOfType, type AnyRecord, type RecordOf } from '../records/record'
import type { Action, ActionKind } from '../records/work'

export type JobRecord = RecordOf<'job'>

export interface StandingJob {
  id: string
  kind: ActionKind | null
  text: string
  dueOn: string | null
}

const UNDATED = '9999-12-31'

const notedAt = ({ data, updatedAt }: JobRecord): number => Date.parse(data.createdAt ?? updatedAt)
const dueAt = ({ data }: JobRecord): number => Date.parse(data.dueOn ?? UNDATED)

/** A job stands until it is ticked, or work of its kind is done after it. Soonest due first. */
export function standingJobs(
  history: readonly AnyRecord[],
  newestFirst: readonly Action[],
): StandingJob[] {
  return liveOfType(history, 'job')
    .filter(job => {
      if (job.data.doneAt) return false
      const work = newestFirst.find(({ kind }) => kind === job.data.kind)
      return !work || Date.parse(work.at) <= notedAt(job)
    })
    .sort((a, b) => dueAt(a) - dueAt(b) || notedAt(a) - notedAt(b) || (a.id < b.id ? -1 : 1))
    .map(({ id, data }) => ({
      id,
      kind: data.kind ?? null,
      text: data.text,
      dueOn: data.dueOn ?? null,
    }))
}
