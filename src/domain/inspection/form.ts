import { z } from 'zod'
import { dayOf } from '../time/days'
import { ratingField } from '../records/fields'
import {
  DEFAULT_SAMPLE_BEES,
  inspectionSchema,
  QUEEN_STATUSES,
  type Inspection,
} from '../records/inspection'
import { photoSchema } from '../records/photo'
import type { Units } from '../records/settings'
import { optionalNumber, problem, typedDay, typedNotes } from '../typing/formFields'
import { optionalWeight, typedWeight } from '../typing/measures'
import { clockOf, readClock } from './clock'
import { mitesPer100 } from './score'

const { shape } = inspectionSchema
const typedNumber = (
  field: z.ZodOptional<z.ZodNullable<z.ZodNumber>>,
): z.ZodType<number | null, string> => optionalNumber(field.unwrap().unwrap())

const formPhoto = photoSchema.pick({ width: true, height: true }).extend({ id: z.string() })

const fields = z.object({
  queenStatus: z.enum(QUEEN_STATUSES).nullable().pipe(z.enum(QUEEN_STATUSES)),
  swarmCells: z.boolean().nullable(),
  broodPattern: ratingField.nullable(),
  temperament: ratingField.nullable().pipe(ratingField),
  strength: ratingField.nullable().pipe(ratingField),
  framesBees: typedNumber(shape.framesBees),
  broodFrames: typedNumber(shape.broodFrames),
  storesKg: typedNumber(shape.storesKg),
  miteCount: typedNumber(shape.miteCount),
  sampleBees: typedNumber(shape.sampleBees),
  diseaseSigns: shape.diseaseSigns.unwrap(),
  notes: typedNotes,
  checkNextVisit: z.boolean(),
  photos: z.array(formPhoto),
  photoWork: z
    .enum(['idle', 'choosing', 'keeping'])
    .refine(work => work !== 'keeping', problem('photoPending')),
  day: typedDay,
  time: z.string().refine(time => readClock(time) !== null, problem('notATime')),
})

export type InspectionTyped = z.input<typeof fields>
export type FormPhoto = z.infer<typeof formPhoto>

export interface InspectionValues {
  findings: Omit<Inspection, 'hiveId' | 'apiaryId' | 'mode'>
  photos: FormPhoto[]
}

const miteFields = fields.pick({ miteCount: true, sampleBees: true })

/** Null while the half-filled form does not tell. */
export function typedMitesPer100(typed: z.input<typeof miteFields>): number | null {
  const { data } = miteFields.safeParse(typed)
  return data ? mitesPer100(data) : null
}

/** The inspection being edited, or only the time at which a new one began. */
type Starting = Partial<Inspection> & Pick<Inspection, 'at'>

export function typedInspection(
  from: Starting,
  units: Units,
  photos: FormPhoto[] = [],
): InspectionTyped {
  return {
    queenStatus: from.queenStatus ?? null,
    swarmCells: from.swarmCells ?? null,
    broodPattern: from.broodPattern ?? null,
    temperament: from.temperament ?? null,
    strength: from.strength ?? null,
    framesBees: String(from.framesBees ?? ''),
    broodFrames: String(from.broodFrames ?? ''),
    storesKg: typedWeight(from.storesKg, units),
    miteCount: String(from.miteCount ?? ''),
    sampleBees: String(from.sampleBees ?? DEFAULT_SAMPLE_BEES),
    diseaseSigns: from.diseaseSigns ?? null,
    notes: from.notes ?? '',
    checkNextVisit: from.checkNextVisit ?? false,
    photos,
    photoWork: 'idle',
    day: dayOf(from.at),
    time: clockOf(from.at),
  }
}

/** The fields show whole minutes, so a time that was left alone comes back exactly. */
function instantOf(day: string, time: string, before: string): string {
  const clock = readClock(time)
  const unchanged = day === dayOf(before) && clock === clockOf(before)
  return unchanged ? before : new Date(`${day}T${clock}`).toISOString()
}

export function inspectionFormSchema(
  from: Starting,
  units: Units,
): z.ZodType<InspectionValues, InspectionTyped> {
  const storesKg = optionalWeight(shape.storesKg.unwrap().unwrap(), units, from.storesKg)
  return fields.extend({ storesKg }).transform((values, context) => {
    const { day, time, photos, photoWork: _photoWork, ...answers } = values
    const at = instantOf(day, time, from.at)
    const counted = answers.miteCount !== null
    if (at !== from.at && Date.parse(at) > Date.now()) {
      const field = day > dayOf(Date.now()) ? 'day' : 'time'
      context.addIssue({ code: 'custom', ...problem('future', field) })
    }
    if (counted && answers.sampleBees === null) {
      context.addIssue({ code: 'custom', ...problem('required', 'sampleBees') })
    }
    const findings = {
      ...answers,
      at,
      sampleBees: counted ? answers.sampleBees : null,
      // Quick Log's answer no longer stands once the status has been corrected.
      queenAnswer: answers.queenStatus === from.queenStatus ? from.queenAnswer : null,
    }
    return { findings, photos }
  })
}
