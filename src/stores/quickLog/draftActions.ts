import { withAnswer, type QuickAnswers } from '@/domain/quickLog/answers'
import { forgetPhotoFile } from '@/services/attachments/photoCache'
import { keepPhoto, recoverShot, takePhoto, type Shot } from '@/services/device/camera'
import { newId } from '@/services/device/random'
import { NO_PROBLEMS, withoutDraft, type Draft } from './quickLogState'
import type { QuickLog } from './quickLogStore'

function reviseDraft(
  quickLog: QuickLog,
  hiveId: string,
  revise: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  const { drafts } = quickLog.state.getState()
  const touchedAt = Date.now()
  const draft = drafts[hiveId] ?? { inspectionId: newId(), answers: {}, touchedAt }
  return quickLog.change({
    drafts: { ...drafts, [hiveId]: { ...draft, ...revise(draft), touchedAt } },
    failure: null,
  })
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
  await quickLog.change({ drafts, problems: NO_PROBLEMS })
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
  } catch {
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
