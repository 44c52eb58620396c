import { z } from 'zod'
import { jobSchema, type Job } from '../records/work'
import { addDays } from '../time/days'
import { problem, typedDayWithin } from '../typing/formFields'

const USUAL_DAYS_AHEAD = 7

const fields = z.object({
  kind: jobSchema.shape.kind.unwrap(),
  text: jobSchema.shape.text,
  dueOn: typedDayWithin(3).nullable(),
  done: z.boolean(),
})

export type JobValues = z.output<typeof fields>
type JobTyped = JobValues & { dated: boolean; dueOn: string }

export const jobFormSchema: z.ZodType<JobValues, JobTyped> = z
  .custom<JobTyped>()
  .transform((typed): JobValues => ({ ...typed, dueOn: typed.dated ? typed.dueOn : null }))
  .pipe(fields.refine(({ kind, text }) => kind || text, problem('required', 'text')))

export function typedJob(job: Job | undefined, done: boolean, today: string): JobTyped {
  return {
    kind: job?.kind ?? null,
    text: job?.text ?? '',
    dated: !!job?.dueOn,
    dueOn: job?.dueOn ?? addDays(today, USUAL_DAYS_AHEAD),
    done,
  }
}
