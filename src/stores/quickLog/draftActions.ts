import { withAnswer, type QuickAnswers } from '@/domain/quickLog/answers'
import { openEntryDay } from '@/domain/quickLog/entry'
import { forgetPhotoFile } from '@/services/attachments/photoCache'
import { keepPhoto, recoverShot, takePhoto, type Shot } from '@/services/device/camera'
import { newId } from '@/services/device/random'
import { logError } from '@/services/diagnostics/errorLog'
import { raiseShield } from '../shieldStore'
import {
  afterDayChange,
  NO_TROUBLE,
  withoutDraft,
  type Draft,
  type OldDraft,
} from './quickLogState'
import type { QuickLog } from './quickLogStore'

export function setOldDraftsAside(quickLog: QuickLog): void {
  const changes = afterDayChange(quickLog.state.getState(), Date.now())
  if (changes) void quickLog.change({ ...changes, ...NO_TROUBLE })
}

/** The hive's draft, or a blank one. It adds to today's entry if the hive has one. */
export function todaysDraft(quickLog: QuickLog, hiveId: string): Draft {
  setOldDraftsAside(quickLog)
  const draft = quickLog.state.getState().drafts[hiveId]
  if (draft) return draft
  const touchedAt = Date.now()
  const addsTo = openEntryDay(quickLog.logbook.state.getState().summaries.get(hiveId), touchedAt)
  return { inspectionId: newId(), answers: {}, touchedAt, addsTo }
}

function reviseDraft(
  quickLog: QuickLog,
  hiveId: string,
  revise: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  const draft = todaysDraft(quickLog, hiveId)
  const revised = { ...draft, ...revise(draft), touchedAt: Date.now() }
  const { drafts } = quickLog.state.getState()
  return quickLog.change({
    drafts: { ...drafts, [hiveId]: revised },
    mayLeaveBlanks: false,
    failure: null,
  })
}

/** Leaves today's entry as it is: the next Save makes a second one. */
export function startAnother(quickLog: QuickLog, hiveId: string): void {
  raiseShield()
  void reviseDraft(quickLog, hiveId, () => ({ addsTo: undefined }))
}

export async function discardOldDraft(quickLog: QuickLog, old: OldDraft): Promise<void> {
  const oldDrafts = quickLog.state.getState().oldDrafts.filter(other => other !== old)
  await quickLog.change({ oldDrafts, failure: null })
  if (old.photo) await forgetPhotoFile(quickLog.photos, old.photo.id)
}

export function answer(quickLog: QuickLog, hiveId: string, change: QuickAnswers): void {
  // A tap that lands while Save is writing would show for a moment and never be stored.
  if (quickLog.busy) return
  void reviseDraft(quickLog, hiveId, ({ answers }) => ({ answers: withAnswer(answers, change) }))
}

async function replacePhoto(
  quickLog: QuickLog,
  hiveId: string,
  photo?: Draft['photo'],
): Promise<void> {
  const old = quickLog.state.getState().drafts[hiveId]?.photo
  await reviseDraft(quickLog, hiveId, () => ({ photo }))
  if (old) await forgetPhotoFile(quickLog.photos, old.id)
}

export function removePhoto(quickLog: QuickLog, hiveId: string): Promise<void> {
  return replacePhoto(quickLog, hiveId)
}

export async function clearDraft(quickLog: QuickLog, hiveId: string): Promise<void> {
  await removePhoto(quickLog, hiveId)
  const drafts = withoutDraft(quickLog.state.getState(), hiveId)
  await quickLog.change({ drafts, ...NO_TROUBLE })
}

async function attach(quickLog: QuickLog, hiveId: string, getShot: Promise<Shot>): Promise<void> {
  try {
    const shot = await getShot
    if (shot === 'denied') quickLog.state.setState({ failure: 'cameraDenied' })
    if (typeof shot === 'string') return
    // Done now, while the keeper is still answering, so that Save has nothing left to wait for.
    const work = keepPhoto(quickLog.photos, shot.uri).then(photo =>
      replacePhoto(quickLog, hiveId, photo),
    )
    quickLog.photoWork = work
    await work
  } catch (error) {
    logError('keeping a photo', error)
    quickLog.state.setState({ failure: 'photo' })
  } finally {
    quickLog.photoWork = Promise.resolve()
    await quickLog.change({ cameraFor: null })
  }
}

export function addPhoto(quickLog: QuickLog, hiveId: string): Promise<void> {
  // Stored first, because Android may kill the app while the camera is open.
  return attach(quickLog, hiveId, quickLog.change({ cameraFor: hiveId }).then(takePhoto))
}

export async function recoverPhoto(quickLog: QuickLog): Promise<void> {
  const { cameraFor } = quickLog.state.getState()
  if (cameraFor) await attach(quickLog, cameraFor, recoverShot())
}
