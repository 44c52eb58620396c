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

export const notedAt = ({ data, updatedAt }: JobRecord): string => data.createdAt ?? updatedAt

/** A job stands until it is ticked, or work of its kind is done after it. Null while it stands. */
export function settledAt(job: JobRecord, newestFirst: readonly Action[]): string | null {
  const { doneAt, kind } = job.data
  if (doneAt || !kind) return doneAt ?? null
  const noted = Date.parse(notedAt(job))
  return newestFirst.findLast(work => work.kind === kind && Date.parse(work.at) > noted)?.at ?? null
}

function soonestFirst(a: JobRecord, b: JobRecord): number {
  return (
    Date.parse(a.data.dueOn ?? UNDATED) - Date.parse(b.data.dueOn ?? UNDATED) ||
    Date.parse(notedAt(a)) - Date.parse(notedAt(b)) ||
    (a.id < b.id ? -1 : 1)
  )
}

export function standingJobs(
  history: readonly AnyRecord[],
  newestFirst: readonly Action[],
): StandingJob[] {
  return liveOfType(history, 'job')
    .filter(job => !settledAt(job, newestFirst))
    .sort(soonestFirst)
    .map(({ id, data }) => ({
      id,
      kind: data.kind ?? null,
      text: data.text,
      dueOn: data.dueOn ?? null,
    }))
}
