import { toInspection, withSpeech } from '@/domain/quickLog/answers'
import { markUndone } from '@/domain/quickLog/round'
import type { SpokenAnswers } from '@/domain/quickLog/voice'
import type { Inspection } from '@/domain/records/inspection'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import type { RecordType } from '@/domain/records/registry'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import { ReadOnlyError } from '@/services/logbook/logbook'
import { deletedRecord, newRecord } from '@/services/writes/recordWrites'
import { raiseShield } from '../shieldStore'
import { afterSave, NO_PROBLEMS, withoutDraft, type Draft, type QuickSave } from './quickLogState'
import type { QuickLog } from './quickLogStore'

function recordsOf({ inspectionId, photo, undone }: Draft, inspection: Inspection): AnyRecord[] {
  const identity = (id: string): Parameters<typeof newRecord>[2] => ({ id, after: undone?.[id] })
  const records: AnyRecord[] = [newRecord('inspection', inspection, identity(inspectionId))]
  if (photo) {
    const { id, ...size } = photo
    const { hiveId } = inspection
    records.push(newRecord('photo', { hiveId, inspectionId, ...size }, identity(id)))
  }
  return records
}

/** Gives the save once it is committed, or null with the reason left in the state. */
export async function saveDraft(
  quickLog: QuickLog,
  hiveId: string,
  readSpeech: (notes: string) => SpokenAnswers,
): Promise<QuickSave | null> {
  const { state } = quickLog
  if (quickLog.busy) return null
  quickLog.busy = true
  try {
    const photoIsSafe = await quickLog.photoWork.then(
      () => true,
      () => false,
    )
    if (!photoIsSafe) return null
    const draft = state.getState().drafts[hiveId]
    const tapped = draft?.answers ?? {}
    const at = new Date(draft?.touchedAt ?? 0).toISOString()
    const hive = hiveIndexOf(quickLog.logbook.state.getState()).hiveById.get(hiveId)
    const visit = { hiveId, apiaryId: hive?.data.apiaryId, at }
    const result = toInspection(withSpeech(tapped, readSpeech(tapped.notes ?? '')), visit)
    if ('problems' in result) state.setState({ problems: result.problems })
    if (!draft || 'problems' in result) return null

    const records = recordsOf(draft, result.inspection)
    const lastSave = { op: await quickLog.logbook.commit(records), records, hiveId, draft }
    raiseShield()
    const next = afterSave(state.getState(), hiveId)
    void quickLog.change({ ...next, lastSave, problems: NO_PROBLEMS, failure: null })
    return lastSave
  } catch (error) {
    state.setState({ failure: error instanceof ReadOnlyError ? 'readOnly' : 'save' })
    return null
  } finally {
    quickLog.busy = false
  }
}

/** Deletes what the save wrote and brings its answers back. Says whether that worked. */
export async function undoSave(quickLog: QuickLog, save: QuickSave): Promise<boolean> {
  if (quickLog.busy) return false
  quickLog.busy = true
  raiseShield()
  const { hiveId } = save
  const { drafts, round } = quickLog.state.getState()
  const deletions = save.records.map(record => deletedRecord(record as RecordOf<RecordType>))
  const undone = Object.fromEntries(
    deletions.map(({ id, updatedAt, writeId }) => [id, { updatedAt, writeId }]),
  )
  try {
    // The draft goes first: after a kill between the two, the record stands and the draft is dropped.
    await quickLog.change({
      drafts: { ...drafts, [hiveId]: { ...save.draft, undone } },
      round: round && markUndone(round, hiveId),
      lastSave: null,
      problems: NO_PROBLEMS,
      failure: null,
    })
    await quickLog.logbook.commit(deletions)
    return true
  } catch {
    const restored = withoutDraft(quickLog.state.getState(), hiveId)
    await quickLog.change({ drafts: restored, round, lastSave: save, failure: 'undo' })
    return false
  } finally {
    quickLog.busy = false
  }
}
