import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Logbook } from '@/services/logbook/logbook'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { openDraftSlot } from '../draftRecovery'
import { NO_TROUBLE, type QuickLogState } from './quickLogState'
import { asOldDrafts, recovered, storedOutline, type StoredQuickLog } from './recovery'

const KEY = 'quick-log'

export interface QuickLog {
  state: StoreApi<QuickLogState>
  logbook: Logbook
  photos: PhotoFiles
  /** Applies a change at once, and resolves when it is stored or has failed to be. */
  change(changes: Partial<QuickLogState>): Promise<void>
  /** A save or an Undo is under way. */
  busy: boolean
  /** Settles when the last photo file taken is safe on the device. */
  photoWork: Promise<void>
}

export async function openQuickLog(logbook: Logbook, photos: PhotoFiles): Promise<QuickLog> {
  const { stored, unreadable, keep } = await openDraftSlot<StoredQuickLog>(
    logbook,
    KEY,
    storedOutline,
    found =>
      void quickLog.change({ oldDrafts: [...state.getState().oldDrafts, ...asOldDrafts(found)] }),
  )
  const kept = await recovered(logbook, stored ?? {})
  const state: StoreApi<QuickLogState> = createStore<QuickLogState>(() => ({
    ...kept,
    ...NO_TROUBLE,
    failure: unreadable ? 'draft' : null,
  }))

  const quickLog: QuickLog = {
    state,
    logbook,
    photos,
    busy: false,
    photoWork: Promise.resolve(),
    change(changes) {
      state.setState(changes)
      const { drafts, oldDrafts, rounds, lastSave, screen, cameraFor, pendingSpeech } =
        state.getState()
      return keep({ drafts, oldDrafts, rounds, lastSave, screen, cameraFor, pendingSpeech })
    },
  }
  return quickLog
}
