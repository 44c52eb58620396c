import { z } from 'zod'
import { dayField, idField, instantField, notesField, textField } from './fields'
import { queenYearField } from './hive'
import { inspectionSchema } from './inspection'

export const ACTION_KINDS = [
  'fed',
  'super_added',
  'super_removed',
  'brood_box_added',
  'cells_removed',
  'queen_marked',
  'requeened',
  'split',
  'united',
  'swarmed',
  'mite_count',
  'weighed',
  'moved',
  'died',
  'note',
] as const

/** The work that can be planned, and recorded by ticking its job. */
export const JOB_KINDS = z.enum(ACTION_KINDS).exclude(['swarmed', 'moved', 'died', 'note']).options

export function isJobKind(kind: string | null | undefined): kind is (typeof JOB_KINDS)[number] {
  return JOB_KINDS.some(planned => planned === kind)
}

export const FEEDS = ['syrup', 'fondant', 'pollen'] as const

/** Work done on a hive, or something that befell it. Only its kind is needed, and it is never scored. */
export const actionSchema = z.object({
  hiveId: idField,
  at: instantField,
  kind: z.enum(ACTION_KINDS),
  /** Litres of syrup, kilograms of other feed or of a weighed hive, or a number of boxes. */
  amount: z.number().positive().max(1000).nullish(),
  feed: z.enum(FEEDS).nullish(),
  /** The other side of a split, union or swarm, or the hive that a queen came from. */
  otherHiveId: idField.nullish(),
  /** Which hive of a union was left empty. */
  archivedHiveId: idField.nullish(),
  queenYear: queenYearField.nullish(),
  queenSource: textField(120).nullish(),
  miteCount: inspectionSchema.shape.miteCount,
  sampleBees: inspectionSchema.shape.sampleBees,
  fromApiaryId: idField.nullish(),
  toApiaryId: idField.nullish(),
  /** Of a death, in the keeper's words. */
  cause: textField(120).nullish(),
  notes: notesField.nullish(),
})

/** What a hive needs next time. */
export const jobSchema = z.object({
  hiveId: idField,
  kind: z.enum(ACTION_KINDS).nullish(),
  text: textField(200),
  /** When it was noted: only work done later settles it. Without it, the record's own stamp counts. */
  createdAt: instantField.nullish(),
  dueOn: dayField.nullish(),
  doneAt: instantField.nullish(),
})

export const workSchemas = { action: actionSchema, job: jobSchema }

export type Action = z.infer<typeof actionSchema>
export type ActionKind = Action['kind']
export type Feed = (typeof FEEDS)[number]
export type Job = z.infer<typeof jobSchema>
