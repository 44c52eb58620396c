import {
  hasTooManyMites,
  isBlank,
  notesOverflow,
  QUESTIONS,
  unanswered,
  withAnswer,
  withSpeech,
  type QuickAnswers,
  type QuickProblem,
} from '@/domain/quickLog/answers'
import { answersOf, entryOn } from '@/domain/quickLog/entry'
import { markUndone } from '@/domain/quickLog/round'
import { renewedJobs } from '@/domain/quickLog/ticks'
import { dayOf } from '@/domain/time/days'
import type { Story } from '@/domain/work/effects'
import { logError } from '@/services/diagnostics/errorLog'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { ReadOnlyError } from '@/services/logbook/logbook'
import { hivePartition } from '@/services/logbook/partitionNames'
import {
  needsHistory,
  replacedBy,
  takenBack,
  visitRecords,
  type Visit,
} from '@/services/writes/visitWrites'
import { raiseShield } from '../shieldStore'
import { setOldDraftsAside, todaysDraft } from './draftActions'
import {
  afterSave,
  holdsAnswers,
  NO_TROUBLE,
  openRound,
  type Draft,
  type OldDraft,
  type QuickSave,
} from './quickLogState'
import type { QuickLog } from './quickLogStore'

type SpeechReader = (notes: string) => QuickAnswers

async function storyOf({ logbook }: QuickLog, hiveId: string, whole: boolean): Promise<Story> {
  const history = whole ? await logbook.read([hivePartition(hiveId)]) : []
  return { history, hiveIndex: hiveIndexOf(logbook.state.getState()) }
}

async function prepare(
  quickLog: QuickLog,
  hiveId: string,
  draft: Draft,
  readSpeech: SpeechReader,
): Promise<[Visit, Story]> {
  const { addsTo, touchedAt } = draft
  const answers = withSpeech(draft.answers, readSpeech(draft.answers.notes ?? ''))
  const { jobs = [], emptiedAt } =
    quickLog.logbook.state.getState().summaries.get(hiveId)?.work ?? {}
  const renewed = renewedJobs(jobs, answers)
  const story = await storyOf(
    quickLog,
    hiveId,
    !!addsTo || renewed.length > 0 || needsHistory(answers),
  )
  const entry = entryOn(addsTo ? story.history : [], addsTo ?? dayOf(touchedAt), emptiedAt)
  const at = new Date(touchedAt).toISOString()
  return [{ ...draft, hiveId, at, answers, entry, renewed }, story]
}

/** The round that a save belongs to. A hive may have been moved out of the one on screen. */
function apiaryOf({ state, logbook }: QuickLog, hiveId: string): string {
  const hive = hiveIndexOf(logbook.state.getState()).hiveById.get(hiveId)
  return openRound(state.getState())?.apiaryId ?? hive?.data.apiaryId ?? ''
}

async function commit(
  quickLog: QuickLog,
  draft: Draft,
  visit: Visit,
  story: Story,
  confirmed?: Promise<unknown>,
): Promise<QuickSave | null> {
  const { hiveId } = visit
  const records = visitRecords(visit, story)
  if (records.length === 0) return null
  const op = await quickLog.logbook.commit(records, confirmed)
  const replaced = replacedBy(records, story)
  const apiaryId = apiaryOf(quickLog, hiveId)
  return { op, records, replaced, draft, hiveId, apiaryId, savedAt: Date.now() }
}

/** One at a time. Gives null with the reason left in the state. */
async function saving<T>(quickLog: QuickLog, work: () => Promise<T>): Promise<T | null> {
  if (quickLog.busy) return null
  quickLog.busy = true
  try {
    return await work()
  } catch (error) {
    logError('saving a visit', error)
    quickLog.state.setState({ failure: error instanceof ReadOnlyError ? 'readOnly' : 'save' })
    return null
  } finally {
    // Also after pointing at blanks: a glove's bounce is not a second, deliberate Save.
    raiseShield()
    quickLog.busy = false
  }
}

/** What no number of taps on Save gets past. */
function faultsOf({ answers, entry }: Visit, { photo, addsTo }: Draft): QuickProblem[] {
  if (notesOverflow(answers.notes)) return ['notes']
  if (hasTooManyMites(withAnswer(answersOf(entry), answers))) return ['miteCount']
  return isBlank(answers) && !photo && !addsTo ? [...QUESTIONS] : []
}

/** The rest of a part-answered hive. With no question answered, there is no inspection to finish. */
function blanksOf({ answers, entry }: Visit): QuickProblem[] {
  const missing = unanswered(answers)
  return entry.inspection || missing.length === QUESTIONS.length ? [] : missing
}

/**
 * Gives the save once it is committed, "unchanged" if today's entry was only looked at, or null
 * with the reason left in the state. Without `keepBlanks`, the first Save points at any blanks.
 */
export function saveDraft(
  quickLog: QuickLog,
  hiveId: string,
  readSpeech: SpeechReader,
  { keepBlanks = quickLog.state.getState().mayLeaveBlanks } = {},
): Promise<QuickSave | 'unchanged' | null> {
  const { state, logbook } = quickLog
  const confirmed: Promise<QuickSave | 'unchanged' | null> = saving(quickLog, async () => {
    const [photo] = await Promise.allSettled([quickLog.photoWork])
    if (photo.status === 'rejected') return null
    const draft = todaysDraft(quickLog, hiveId)
    const [visit, story] = await prepare(quickLog, hiveId, draft, readSpeech)
    const faults = faultsOf(visit, draft)
    const problems = faults.length > 0 || keepBlanks ? faults : blanksOf(visit)
    if (problems.length > 0) {
      state.setState({ problems, mayLeaveBlanks: faults.length === 0 })
      return null
    }
    const save = holdsAnswers(draft) ? await commit(quickLog, draft, visit, story, confirmed) : null
    const place = save ?? { hiveId, apiaryId: apiaryOf(quickLog, hiveId) }
    const next = afterSave(state.getState(), place, logbook.state.getState().summaries)
    // Raised with the change, so that both are drawn in one pass.
    raiseShield()
    void quickLog.change({ ...next, ...(save && { lastSave: save }), ...NO_TROUBLE })
    return save ?? 'unchanged'
  })
  return confirmed
}

/** Saves it under its own date, blanks and all. The hive stays on screen for today's visit. */
export function saveOldDraft(
  quickLog: QuickLog,
  old: OldDraft,
  readSpeech: SpeechReader,
): Promise<QuickSave | null> {
  const { hiveId, ...draft } = old
  return saving(quickLog, async () => {
    const [visit, story] = await prepare(quickLog, hiveId, draft, readSpeech)
    const lastSave = await commit(quickLog, draft, visit, story)
    const oldDrafts = quickLog.state.getState().oldDrafts.filter(other => other !== old)
    void quickLog.change({ oldDrafts, lastSave, ...NO_TROUBLE })
    return lastSave
  })
}

/** Takes back all that the save wrote and brings its answers back. Says whether that worked. */
export async function undoSave(quickLog: QuickLog, save: QuickSave): Promise<boolean> {
  if (quickLog.busy) return false
  quickLog.busy = true
  raiseShield()
  const { hiveId, apiaryId } = save
  const { drafts, rounds } = quickLog.state.getState()
  const round = rounds[apiaryId]
  try {
    const reversal = takenBack(save.records, save.replaced, await storyOf(quickLog, hiveId, true))
    const versions = reversal.map(
      ({ id, updatedAt, writeId }) => [id, { updatedAt, writeId }] as const,
    )
    const undone = { ...save.draft.undone, ...Object.fromEntries(versions) }
    // The draft goes first: after a kill between the two, the record stands and the draft is dropped.
    await quickLog.change({
      drafts: { ...drafts, [hiveId]: { ...save.draft, undone } },
      rounds: round ? { ...rounds, [apiaryId]: markUndone(round, hiveId) } : rounds,
      lastSave: null,
      ...NO_TROUBLE,
    })
    await quickLog.logbook.commit(reversal)
    setOldDraftsAside(quickLog)
    return true
  } catch (error) {
    logError('undoing a visit', error)
    await quickLog.change({ drafts, rounds, lastSave: save, failure: 'undo' })
    return false
  } finally {
    quickLog.busy = false
  }
}
