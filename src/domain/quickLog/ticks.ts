import { isJobKind, type ActionKind } from '../records/work'
import type { StandingJob } from '../work/jobs'
import type { QuickAnswers } from './answers'

const workFor = ({ kind }: StandingJob): ActionKind | undefined =>
  isJobKind(kind) ? kind : undefined

/** A job of a kind is ticked by its work, whether that came from the brief, the panel or speech. */
export function isTicked(job: StandingJob, unsaved: QuickAnswers): boolean {
  const kind = workFor(job)
  return !!(kind ? unsaved.work?.[kind] : unsaved.ticked?.[job.id])
}

/** The answer that ticks a job off, or takes that back. */
export function tickOf(job: StandingJob, done: boolean): QuickAnswers {
  const kind = workFor(job)
  return { ticked: { [job.id]: done || null }, work: kind && { [kind]: done ? {} : null } }
}
