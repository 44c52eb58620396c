import { z } from 'zod'
import { ratingField } from '../records/fields'
import { inspectionSchema, QUEEN_STATUSES, type Inspection } from '../records/inspection'
import type { Units } from '../records/settings'
import { typedNotes } from '../typing/formFields'
import { optionalWeight, typedWeight } from '../typing/measures'
import { typedNumber } from '../typing/numbers'
import {
  miteFields,
  momentFields,
  numberField,
  photoFields,
  readMites,
  readMoment,
  reportProblem,
  typedMites,
  typedMoment,
  type FormPhoto,
} from './visitFields'

const { shape } = inspectionSchema

const fields = z.object({
  queenStatus: z.enum(QUEEN_STATUSES).nullable(),
  swarmCells: z.boolean().nullable(),
  broodPattern: ratingField.nullable(),
  eggsSeen: z.boolean().nullable(),
  temperament: ratingField.nullable(),
  strength: ratingField.nullable(),
  framesBees: numberField(shape.framesBees),
  broodFrames: numberField(shape.broodFrames),
  storesKg: numberField(shape.storesKg),
  ...miteFields.shape,
  miteDropPerDay: numberField(shape.miteDropPerDay),
  diseaseSigns: shape.diseaseSigns.unwrap(),
  notes: typedNotes,
  checkNextVisit: z.boolean(),
  ...photoFields.shape,
  ...momentFields.shape,
})

export type InspectionTyped = z.input<typeof fields>

export interface InspectionValues {
  findings: Omit<Inspection, 'hiveId' | 'apiaryId' | 'mode'>
  photos: FormPhoto[]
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
    eggsSeen: from.queenStatus === 'eggs_only' || (from.eggsSeen ?? null),
    temperament: from.temperament ?? null,
    strength: from.strength ?? null,
    framesBees: typedNumber(from.framesBees),
    broodFrames: typedNumber(from.broodFrames),
    storesKg: typedWeight(from.storesKg, units),
    ...typedMites(from),
    miteDropPerDay: typedNumber(from.miteDropPerDay),
    diseaseSigns: from.diseaseSigns ?? null,
    notes: from.notes ?? '',
    checkNextVisit: from.checkNextVisit ?? false,
    photos,
    photoWork: 'idle',
    ...typedMoment(from.at),
  }
}

/** Of Quick Log's three questions, those that are still blank. Eggs answer for the queen. */
export function unanswered(
  findings: Pick<Inspection, 'queenStatus' | 'eggsSeen' | 'temperament' | 'strength'>,
): string[] {
  const { queenStatus, eggsSeen, temperament, strength } = findings
  const answers = { queenStatus: queenStatus ?? eggsSeen, temperament, strength }
  return Object.entries(answers).flatMap(([field, answer]) => (answer ? [] : field))
}

export function inspectionFormSchema(
  from: Starting,
  units: Units,
): z.ZodType<InspectionValues, InspectionTyped> {
  const storesKg = optionalWeight(shape.storesKg.unwrap().unwrap(), units, from.storesKg)
  return fields.extend({ storesKg }).transform((values, check) => {
    const { day, time, photos, photoWork: _photoWork, checkNextVisit, ...given } = values
    const answers = { ...given, ...readMites(given, check) }
    const blank = Object.values(answers).every(answer => answer === null || answer === '')
    // Shown at the last step that could still fill it.
    if (blank && !checkNextVisit && photos.length === 0)
      reportProblem(check, 'nothingFound', 'photoWork')
    const findings = {
      ...answers,
      checkNextVisit,
      at: readMoment({ day, time }, from.at, check),
      // Quick Log's answer no longer stands once the status has been corrected.
      queenAnswer: answers.queenStatus === from.queenStatus ? from.queenAnswer : null,
    }
    return { findings, photos }
  })
}
