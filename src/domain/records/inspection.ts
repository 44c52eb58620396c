import { z } from 'zod'
import { idField, instantField, notesField, ratingField } from './fields'

export const DEFAULT_SAMPLE_BEES = 300

const frameCount = z.number().min(0).max(200)

export const QUEEN_STATUSES = ['seen', 'eggs_only', 'not_seen', 'queenless'] as const

export const queenAnswerField = z.enum(['yes', 'no', 'unsure'])

/** Null or absent always means "not asked": it earns no points and clears no flag. */
export const inspectionSchema = z.object({
  hiveId: idField,
  /** Noted by the first release, which kept no moves. Read it through `apiaryIdOf`. */
  apiaryId: idField.nullish(),
  at: instantField,
  mode: z.enum(['full', 'quick']),
  queenStatus: z.enum(QUEEN_STATUSES).nullish(),
  queenAnswer: queenAnswerField.nullish(),
  eggsSeen: z.boolean().nullish(),
  broodPattern: ratingField.nullish(),
  temperament: ratingField.nullish(),
  strength: ratingField.nullish(),
  framesBees: frameCount.nullish(),
  broodFrames: frameCount.nullish(),
  storesKg: z.number().min(0).max(300).nullish(),
  miteCount: z.number().int().min(0).max(999).nullish(),
  sampleBees: z.number().int().min(10).max(5000).nullish(),
  /** Natural fall on a board. It is not a count per 100 bees, so it is neither scored nor flagged. */
  miteDropPerDay: z.number().min(0).max(999).nullish(),
  swarmCells: z.boolean().nullish(),
  diseaseSigns: z.array(z.string().max(40)).max(20).nullish(),
  checkNextVisit: z.boolean().nullish(),
  notes: notesField,
  /** It came from a spreadsheet, so no weather is looked up for it. */
  imported: z.boolean().nullish(),
})

export type Inspection = z.infer<typeof inspectionSchema>
export type QueenStatus = (typeof QUEEN_STATUSES)[number]
export type QueenAnswer = z.infer<typeof queenAnswerField>

type QueenSigns = Pick<Inspection, 'queenStatus' | 'queenAnswer' | 'eggsSeen'>

/** Eggs speak for a queen that was not seen, but not against "queenless": workers can lay. */
export function queenEvidence({ queenStatus, eggsSeen }: QueenSigns): QueenStatus | null {
  const unseen = !queenStatus || queenStatus === 'not_seen'
  return unseen && eggsSeen ? 'eggs_only' : (queenStatus ?? null)
}

/** The same, with Quick Log's "unsure" told apart from "no". */
export function queenFinding(signs: QueenSigns): QueenStatus | 'unsure' | null {
  const status = queenEvidence(signs)
  return status === 'not_seen' && signs.queenAnswer === 'unsure' ? 'unsure' : status
}
