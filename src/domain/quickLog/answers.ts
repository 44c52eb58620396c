import { UNNAMED_SIGN } from '../inspection/diseases'
import { NOTES_LIMIT } from '../records/fields'
import type { Inspection, QueenAnswer, QueenStatus } from '../records/inspection'
import { cleanNotes } from '../typing/notes'
import type { SpokenAnswers } from './voice'

/** What the keeper has entered for one hive. An absent answer was not given. */
export interface QuickAnswers extends SpokenAnswers {
  notes?: string
  eggsSeen?: boolean
  queenless?: boolean
  swarmCells?: boolean
  disease?: boolean
  miteCount?: number
  sampleBees?: number
  checkNextVisit?: boolean
}

export type QuickProblem = 'queen' | 'temperament' | 'strength' | 'notes'

/** Applies a tap. A colony cannot be queenless and show its queen or eggs, so the later tap wins. */
export function withAnswer(answers: QuickAnswers, change: QuickAnswers): QuickAnswers {
  const next = { ...answers, ...change }
  if (change.queenless) return { ...next, queen: 'no', eggsSeen: undefined }
  if (change.queen === 'yes' || change.eggsSeen) return { ...next, queenless: undefined }
  return next
}

/** Speech fills only what no tap has answered. */
export function withSpeech(tapped: QuickAnswers, spoken: SpokenAnswers): QuickAnswers {
  return {
    ...tapped,
    queen: tapped.queen ?? spoken.queen,
    temperament: tapped.temperament ?? spoken.temperament,
    strength: tapped.strength ?? spoken.strength,
  }
}

export function countExceptions(answers: QuickAnswers): number {
  const { eggsSeen, queenless, swarmCells, disease, miteCount, checkNextVisit } = answers
  const given = [eggsSeen, queenless, swarmCells, disease, miteCount, checkNextVisit]
  return given.filter(answer => answer !== undefined).length
}

export function notesOverflow(notes = ''): number {
  return Math.max(0, cleanNotes(notes).length - NOTES_LIMIT)
}

function queenStatusOf(queen: QueenAnswer | undefined, answers: QuickAnswers): QueenStatus {
  if (answers.queenless) return 'queenless'
  if (queen === 'yes') return 'seen'
  return answers.eggsSeen ? 'eggs_only' : 'not_seen'
}

/** The inspection that these answers make, or what stands in its way. */
export function toInspection(
  answers: QuickAnswers,
  visit: Pick<Inspection, 'hiveId' | 'apiaryId' | 'at'>,
): { inspection: Inspection } | { problems: QuickProblem[] } {
  const { queen, temperament, strength, miteCount, disease } = answers
  const problems: QuickProblem[] = []
  if (!queen && !answers.eggsSeen) problems.push('queen')
  if (!temperament) problems.push('temperament')
  if (!strength) problems.push('strength')
  if (notesOverflow(answers.notes)) problems.push('notes')
  if (problems.length > 0 || !temperament || !strength) return { problems }
  return {
    inspection: {
      ...visit,
      mode: 'quick',
      queenStatus: queenStatusOf(queen, answers),
      queenAnswer: queen,
      temperament,
      strength,
      miteCount,
      sampleBees: miteCount === undefined ? undefined : answers.sampleBees,
      swarmCells: answers.swarmCells,
      diseaseSigns: disease === undefined ? undefined : disease ? [UNNAMED_SIGN] : [],
      checkNextVisit: answers.checkNextVisit,
      notes: cleanNotes(answers.notes ?? ''),
    },
  }
}
