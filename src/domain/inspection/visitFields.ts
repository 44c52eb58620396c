import { z } from 'zod'
import type { PhotoRecord } from '../attachments/photos'
import { DEFAULT_SAMPLE_BEES, inspectionSchema, type Inspection } from '../records/inspection'
import { photoSchema } from '../records/photo'
import { dayOf } from '../time/days'
import { optionalNumber, problem, typedDay } from '../typing/formFields'
import { clockOf, readClock } from './clock'
import { mitesPer100 } from './score'

// What the forms for an inspection and for work done have in common.

type NullishNumber = z.ZodOptional<z.ZodNullable<z.ZodNumber>>
type Check = Pick<z.RefinementCtx, 'addIssue'>

/** The typed form of a record's optional number. */
export function numberField(field: NullishNumber): z.ZodType<number | null, string> {
  return optionalNumber(field.unwrap().unwrap())
}

export function reportProblem(check: Check, key: string, field: string): void {
  check.addIssue({ code: 'custom', ...problem(key, field) })
}

export const momentFields = z.object({
  day: typedDay,
  time: z.string().refine(time => readClock(time) !== null, problem('notATime')),
})

export type MomentTyped = z.input<typeof momentFields>

export const typedMoment = (at: string): MomentTyped => ({ day: dayOf(at), time: clockOf(at) })

/** The fields show whole minutes, so a time that was left alone comes back exactly. */
export function readMoment({ day, time }: MomentTyped, before: string, check: Check): string {
  const clock = readClock(time)
  if (day === dayOf(before) && clock === clockOf(before)) return before
  const at = new Date(`${day}T${clock}`)
  if (at.getTime() > Date.now())
    reportProblem(check, 'future', day > dayOf(Date.now()) ? 'day' : 'time')
  return at.toISOString()
}

const formPhoto = photoSchema.pick({ width: true, height: true }).extend({ id: z.string() })

export const photoFields = z.object({
  photos: z.array(formPhoto),
  photoWork: z
    .enum(['idle', 'choosing', 'keeping', 'lost'])
    .refine(work => work !== 'keeping', problem('photoPending')),
})

export type FormPhoto = z.infer<typeof formPhoto>
export type PhotosTyped = z.input<typeof photoFields>

export function formPhotoOf({ id, data: { width, height } }: PhotoRecord): FormPhoto {
  return { id, width, height }
}

export const miteFields = z.object({
  miteCount: numberField(inspectionSchema.shape.miteCount),
  sampleBees: numberField(inspectionSchema.shape.sampleBees),
})

export type MitesTyped = z.input<typeof miteFields>
type MiteSample = z.output<typeof miteFields>

export function typedMites(from: Pick<Inspection, 'miteCount' | 'sampleBees'>): MitesTyped {
  return {
    miteCount: String(from.miteCount ?? ''),
    sampleBees: String(from.sampleBees ?? DEFAULT_SAMPLE_BEES),
  }
}

export function readMites({ miteCount, sampleBees }: MiteSample, check: Check): MiteSample {
  if (miteCount === null) return { miteCount, sampleBees: null }
  if (sampleBees === null) reportProblem(check, 'required', 'sampleBees')
  else if (miteCount > sampleBees) reportProblem(check, 'tooManyMites', 'miteCount')
  return { miteCount, sampleBees }
}

/** Null while the half-filled form does not tell. */
export function typedMitesPer100(typed: MitesTyped): number | null {
  const { data } = miteFields.safeParse(typed)
  return data ? mitesPer100(data) : null
}
