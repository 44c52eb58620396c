import { z } from 'zod'
import { idField, instantField, notesField, ratingField } from './fields'

export const DEFAULT_SAMPLE_BEES = 300

const frameCount = z.number().int().min(0).max(200)

export const queenAnswerField = z.enum(['yes', 'no', 'unsure'])

/** Null or absent always means "not asked": it earns no points and clears no flag. */
export const inspectionSchema = z.object({
  hiveId: idField,
  /** Where the hive stood, which reports keep after it is moved. */
  apiaryId: idField.nullish(),
  at: instantField,
  mode: z.enum(['full', 'quick']),
  queenStatus: z.enum(['seen', 'eggs_only', 'not_seen', 'queenless']),
  queenAnswer: queenAnswerField.nullish(),
  broodPattern: ratingField.nullish(),
  temperament: ratingField,
  strength: ratingField,
  framesBees: frameCount.nullish(),
  broodFrames: frameCount.nullish(),
  storesKg: z.number().min(0).max(300).nullish(),
  miteCount: z.number().int().min(0).max(999).nullish(),
  sampleBees: z.number().int().min(10).max(5000).nullish(),
  swarmCells: z.boolean().nullish(),
  diseaseSigns: z.array(z.string().max(40)).max(20).nullish(),
  checkNextVisit: z.boolean().nullish(),
  notes: notesField,
})

export type Inspection = z.infer<typeof inspectionSchema>
export type QueenStatus = Inspection['queenStatus']
export type QueenAnswer = z.infer<typeof queenAnswerField>

/** The queen's status, with Quick Log's "unsure" told apart from "no". */
export function queenFinding({ queenStatus, queenAnswer }: Inspection): QueenStatus | 'unsure' {
  return queenStatus === 'not_seen' && queenAnswer === 'unsure' ? 'unsure' : queenStatus
}
