import {
  chosen,
  hasExceptions,
  QUESTIONS,
  unanswered,
  withAnswer,
  withDetails,
  type JobKey,
  type QuickAnswers,
} from '@/domain/quickLog/answers'
import { answersOf, findingsOf, type Entry, type Findings } from '@/domain/quickLog/entry'
import { NOTES_LIMIT } from '@/domain/records/fields'
import { changedFields } from '@/domain/records/merge'
import { mergeGroupOf } from '@/domain/records/mergeGroups'
import {
  liveOfType,
  recordKey,
  type AnyRecord,
  type RecordOf,
  type Version,
} from '@/domain/records/record'
import type { RecordType } from '@/domain/records/registry'
import type { Action, ActionKind } from '@/domain/records/work'
import { addDays } from '@/domain/time/days'
import { cleanNotes } from '@/domain/typing/notes'
import type { Story } from '@/domain/work/effects'
import { notedAt } from '@/domain/work/jobs'
import type { KeptPhoto } from '../device/camera'
import { deletedRecord, editedRecord, newRecord, restoredRecord } from './recordWrites'
import { deletedAction, newAction, newJob } from './workWrites'

/** One Save of Quick Log. */
export interface Visit {
  hiveId: string
  at: string
  /** Its other new records take their ids from this one, so that no repeat can double them. */
  inspectionId: string
  /** What was tapped or spoken. */
  answers: QuickAnswers
  /** What the answers are added to. Empty for a new entry. */
  entry: Entry
  /** The ids of standing jobs that the answers ask for again. */
  renewed?: string[]
  photo?: KeptPhoto
  /** After Undo, the deletions that saving again must outrank, by record id. */
  undone?: Record<string, Version>
}

// Half the limit, because a character can take two units.
const NOTE_PIECE = new RegExp(`[^]{1,${NOTES_LIMIT / 2}}`, 'gu')

function identity({ undone }: Visit, id: string): { id: string; after?: Version } {
  return { id, after: undone?.[id] }
}

const partOf = (visit: Visit, part: string): ReturnType<typeof identity> =>
  identity(visit, `${visit.inspectionId}:${part}`)

/** Only what was answered anew, so that a full inspection keeps its detail. */
function changedFindings(before: Findings, after: Findings): Partial<Findings> {
  const changed = Object.keys(changedFields(before, after))
  const fields = changed.flatMap(field => mergeGroupOf('inspection', field))
  return Object.fromEntries(Object.entries(after).filter(([field]) => fields.includes(field)))
}

function inspectionRecord(visit: Visit, countsMites: boolean): RecordOf<'inspection'> {
  const { hiveId, at, entry, answers } = visit
  const stored = entry.inspection
  const { miteCount, sampleBees, notes: earlier = '' } = stored?.data ?? {}
  const findings = (given: QuickAnswers): Findings =>
    findingsOf(countsMites ? given : { ...given, miteCount, sampleBees })
  const added = cleanNotes(answers.notes ?? '')
  // A kill can leave a saved addition in its draft, to be saved again.
  const joined = `\n${earlier}`.endsWith(`\n${added}`) ? earlier : `${earlier}\n${added}`.trim()
  const notes = joined.length > NOTES_LIMIT ? earlier : joined
  const before = answersOf(entry)
  const after = findings(withAnswer(before, answers))
  if (stored) return editedRecord(stored, { ...changedFindings(findings(before), after), notes })
  const data = { hiveId, at, mode: 'quick' as const, ...after, notes }
  return newRecord('inspection', data, identity(visit, visit.inspectionId))
}

/** The photo, and any words that no inspection holds, as a note of their own. */
function noteRecords(visit: Visit, inspection: RecordOf<'inspection'> | null): AnyRecord[] {
  const { hiveId, at, photo } = visit
  const words = cleanNotes(visit.answers.notes ?? '')
  const needed = inspection ? !inspection.data.notes.endsWith(words) : !!words || !!photo
  const pieces = words.length > NOTES_LIMIT ? (words.match(NOTE_PIECE) ?? []) : [words]
  const notes = (needed ? pieces : []).map((piece, index) =>
    newRecord('action', { hiveId, at, kind: 'note', notes: piece }, partOf(visit, `note-${index}`)),
  )
  if (!photo) return notes
  const { id, ...size } = photo
  const owner = inspection ? { inspectionId: inspection.id } : { actionId: notes[0]?.id }
  return [...notes, newRecord('photo', { hiveId, ...owner, ...size }, identity(visit, id))]
}

function workRecords(
  visit: Visit,
  count: Partial<Action> | null | undefined,
  story: Story,
): AnyRecord[] {
  const { hiveId, at, entry, answers } = visit
  const ticked = liveOfType(story.history, 'job').filter(
    ({ id, data }) => answers.ticked?.[id] && (!data.kind || answers.work?.[data.kind] !== null),
  )
  const work = { ...answers.work, mite_count: count ?? answers.work?.mite_count ?? count }
  const actions = (Object.keys(work) as ActionKind[]).flatMap(kind => {
    const details = work[kind]
    // A job noted after today's work of its kind asks for that work again.
    const stored = ticked.some(({ data }) => data.kind === kind) ? undefined : entry.actions[kind]
    if (!details) return stored && details === null ? deletedAction(stored, story) : []
    if (stored) return editedRecord(stored, withDetails<Partial<Action>>(stored.data, details))
    return newAction({ hiveId, at, kind, ...details }, story, partOf(visit, kind))
  })
  return [...actions, ...ticked.map(job => editedRecord(job, { doneAt: at }))]
}

function jobRecords(visit: Visit, { history }: Story): AnyRecord[] {
  const { hiveId, at, entry, answers, renewed } = visit
  const standing = liveOfType(history, 'job').filter(
    job => renewed?.includes(job.id) && Date.parse(notedAt(job)) <= Date.parse(at),
  )
  return (Object.keys(answers.jobs ?? {}) as JobKey[]).flatMap(key => {
    const details = answers.jobs?.[key]
    const noted = entry.jobs[key]
    const stored = noted && !answers.ticked?.[noted.id] ? noted : undefined
    if (!details) return stored ? deletedRecord(stored) : []
    const text = cleanNotes(details.text ?? stored?.data.text ?? '')
    const { inDays } = details
    const dueOn = inDays == null ? null : addDays(entry.day, inDays)
    if (stored) return editedRecord(stored, inDays === undefined ? { text } : { text, dueOn })
    const repeated = standing.find(({ data }) => data.kind === key)
    if (repeated) return editedRecord(repeated, { createdAt: at, ...(dueOn && { dueOn }) })
    const job = { hiveId, kind: key === 'other' ? null : key, text, dueOn, createdAt: at }
    return newJob(job, partOf(visit, `job-${key}`))
  })
}

/** Whether `visitRecords` reads the hive's history. A plain Save does not. */
export function needsHistory({ ticked }: QuickAnswers): boolean {
  return chosen(ticked).length > 0
}

/** All that one Save writes. No inspection is made up for work, jobs, a note or a mite count. */
export function visitRecords(visit: Visit, story: Story): AnyRecord[] {
  const { entry, answers } = visit
  const all = withAnswer(answersOf(entry), answers)
  const answered = unanswered(all).length < QUESTIONS.length
  // Beside unanswered questions a count would become the hive's whole score.
  const countsMites =
    entry.actions.mite_count?.data.miteCount == null &&
    (answered || entry.inspection?.data.miteCount != null)
  const inspected = answered || hasExceptions(all) || entry.inspection
  const inspection = inspected ? inspectionRecord(visit, countsMites) : null

  const { miteCount, sampleBees } = all
  const recounted = answers.miteCount !== undefined || answers.sampleBees !== undefined
  const count = miteCount == null ? null : { miteCount, sampleBees }
  return [
    ...(inspection ? [inspection] : []),
    ...noteRecords(visit, inspection),
    ...workRecords(visit, recounted && !countsMites ? count : undefined, story),
    ...jobRecords(visit, story),
  ]
}

function presentVersion(record: AnyRecord, { history, hiveIndex }: Story): AnyRecord | undefined {
  if (record.type === 'hive') return hiveIndex.hiveById.get(record.id)
  return history.find(({ type, id }) => id === record.id && type === record.type)
}

/** The records that a write edits or deletes, as they were before it. */
export function replacedBy(written: readonly AnyRecord[], story: Story): AnyRecord[] {
  return written
    .flatMap(record => presentVersion(record, story) ?? [])
    .filter(({ deletedAt }) => !deletedAt)
}

/** Takes back one write and nothing else: what was changed since in other fields stands. */
export function takenBack(
  written: readonly AnyRecord[],
  replaced: readonly AnyRecord[],
  story: Story,
): AnyRecord[] {
  const reversal = written.map(record => {
    const present = (presentVersion(record, story) ?? record) as RecordOf<RecordType>
    const before = replaced.find(old => recordKey(old) === recordKey(record))
    if (!before) return deletedRecord(present)
    if (record.deletedAt) return restoredRecord(present)
    const cleared = Object.fromEntries(Object.keys(record.data).map(field => [field, null]))
    return editedRecord(present, changedFields(record.data, { ...cleared, ...before.data }))
  })
  // Details added indoors may have archived a hive or brought photos.
  const isIn = (records: readonly AnyRecord[], record: AnyRecord): boolean =>
    records.some(other => recordKey(other) === recordKey(record))
  const consequences = liveOfType(story.history, 'action')
    .filter(action => isIn(written, action) && !isIn(replaced, action))
    .flatMap(action => deletedAction(action, story))
  return [...reversal, ...consequences.filter(record => !isIn(written, record))]
}
