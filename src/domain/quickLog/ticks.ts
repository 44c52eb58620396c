import { isJobKind, type ActionKind } from '../records/work'
import type { StandingJob } from '../work/jobs'
import type { QuickAnswers } from './answers'

const workFor = ({ kind }: StandingJob): ActionKind | undefined =>
  isJobKind(kind) ? kind : undefined

/**
 * A job of a kind is ticked by its work, whether that came from the brief, the panel or speech.
 * Work that was `saved` before the job was noted does not count.
 */
export function isTicked(job: StandingJob, answers: QuickAnswers, saved: QuickAnswers): boolean {
  const kind = workFor(job)
  const ticked = !!answers.ticked?.[job.id]
  return kind ? !!answers.work?.[kind] && (ticked || !saved.work?.[kind]) : ticked
}

/** The answer that ticks a job off. */
export function tickOf(job: StandingJob): QuickAnswers {
  const kind = workFor(job)
  return { ticked: { [job.id]: true }, work: kind && { [kind]: {} } }
}

/** The standing jobs that are noted again without being done. They are renewed, not doubled. */
export function renewedJobs(jobs: readonly StandingJob[], answers: QuickAnswers): string[] {
  return jobs.flatMap(({ id, kind }) =>
    kind && answers.jobs?.[kind] && !answers.work?.[kind] ? id : [],
  )
}
