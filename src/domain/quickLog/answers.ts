import { NOTES_LIMIT } from '../records/fields'
import { DEFAULT_SAMPLE_BEES, type QueenAnswer } from '../records/inspection'
import type { Action, ActionKind } from '../records/work'
import { cleanNotes } from '../typing/notes'

export type WorkDetails = Pick<Action, 'amount' | 'feed' | 'queenYear'>

/** A job is of a kind of work, or only words. */
export type JobKey = ActionKind | 'other'

interface JobDetails {
  text?: string
  /** Counted from the day of the visit. */
  inDays?: number | null
}

/** What the keeper has entered for one hive. An absent answer was not given; null takes one back. */
export interface QuickAnswers {
  queen?: QueenAnswer | null
  eggsSeen?: boolean | null
  queenless?: boolean | null
  temperament?: number | null
  strength?: number | null
  swarmCells?: boolean | null
  disease?: boolean | null
  checkNextVisit?: boolean | null
  broodFrames?: number | null
  framesBees?: number | null
  miteCount?: number | null
  sampleBees?: number | null
  miteDropPerDay?: number | null
  notes?: string
  work?: Partial<Record<ActionKind, WorkDetails | null>>
  jobs?: Partial<Record<JobKey, JobDetails | null>>
  /** Standing jobs that were ticked off, by id. */
  ticked?: Record<string, true | null>
}

export const QUESTIONS = ['queen', 'temperament', 'strength'] as const

type Question = (typeof QUESTIONS)[number]
export type QuickProblem = Question | 'notes' | 'miteCount'

/** The work, jobs or ticks that stand, as pairs. */
export function chosen<K extends string, V>(map?: Partial<Record<K, V | null>>): [K, V][] {
  return Object.entries(map ?? {}).filter(([, value]) => value) as [K, V][]
}

function defined<T extends object>(values: T): T {
  return Object.fromEntries(Object.entries(values).filter(([, it]) => it !== undefined)) as T
}

/** A bare "fed" keeps the amount given before it. Another kind of feed does not. */
export function withDetails<T extends WorkDetails & JobDetails>(earlier: T, later: T): T {
  const isOtherFeed = earlier.amount && later.feed && later.feed !== earlier.feed
  return { ...earlier, ...(isOtherFeed && { amount: null }), ...defined(later) }
}

type Choices<T> = Partial<Record<string, T | null>>

function withChoices<T extends WorkDetails & JobDetails>(
  earlier: Choices<T> = {},
  later: Choices<T>,
): Choices<T> {
  const merged = Object.entries(later).map(([key, details]) => {
    const under = earlier[key]
    return [key, under && details ? withDetails(under, details) : details]
  })
  return { ...earlier, ...Object.fromEntries(merged) }
}

/** Lays later answers over earlier ones. Any sign of a queen takes "queenless" back. */
export function withAnswer(answers: QuickAnswers, change: QuickAnswers): QuickAnswers {
  const next = { ...answers, ...defined(change) }
  if (change.work) next.work = withChoices(answers.work, change.work)
  if (change.jobs) next.jobs = withChoices(answers.jobs, change.jobs)
  if (change.ticked) next.ticked = { ...answers.ticked, ...change.ticked }
  const mayHaveQueen = change.eggsSeen || (change.queen && change.queen !== 'no')
  if (answers.queenless && !change.queenless && mayHaveQueen) next.queenless = null
  return next
}

/** Speech fills only what no tap has answered or taken back. */
export function withSpeech(tapped: QuickAnswers, spoken: QuickAnswers): QuickAnswers {
  return withAnswer(spoken, tapped)
}

/** Takes back the answers that `change` names, but only as far as what is already `saved`. */
export function takingBack(change: QuickAnswers, saved: QuickAnswers): QuickAnswers {
  const restored = <T extends object>(names: T, values?: T): T =>
    Object.fromEntries(
      Object.keys(names).map(name => [name, values?.[name as keyof T] ?? null]),
    ) as T
  const { work, jobs, ticked, ...findings } = change
  return {
    ...restored(findings, saved),
    work: work && restored(work, saved.work),
    jobs: jobs && restored(jobs, saved.jobs),
    ticked: ticked && restored(ticked),
  }
}

/** "Queenless" covers the queen's row without erasing it, so unticking it brings the row back. */
export function inEffect(answers: QuickAnswers): QuickAnswers {
  if (!answers.queenless) return answers
  return { ...answers, queen: 'no', eggsSeen: answers.eggsSeen ? null : answers.eggsSeen }
}

export function unanswered(answers: QuickAnswers): Question[] {
  const knowsOfQueen = answers.queen || answers.eggsSeen || answers.queenless
  return QUESTIONS.filter(question => !(question === 'queen' ? knowsOfQueen : answers[question]))
}

/** Whether something was seen that only an inspection can hold. A mite count can stand alone. */
export function hasExceptions(answers: QuickAnswers): boolean {
  const { queenless, swarmCells, disease, checkNextVisit } = answers
  const counts = [answers.broodFrames, answers.framesBees, answers.miteDropPerDay]
  return !!queenless || !!checkNextVisit || [swarmCells, disease, ...counts].some(it => it != null)
}

/** Whether Save would have nothing to keep. */
export function isBlank(answers: QuickAnswers): boolean {
  const { work, jobs, ticked, miteCount, notes = '' } = answers
  return (
    unanswered(answers).length === QUESTIONS.length &&
    !hasExceptions(answers) &&
    miteCount == null &&
    !cleanNotes(notes) &&
    chosen(work).length + chosen(jobs).length + chosen(ticked).length === 0
  )
}

export function hasTooManyMites({ miteCount, sampleBees }: QuickAnswers): boolean {
  return (miteCount ?? 0) > (sampleBees ?? DEFAULT_SAMPLE_BEES)
}

export function notesOverflow(notes = ''): number {
  return Math.max(0, cleanNotes(notes).length - NOTES_LIMIT)
}
