import { createStore, type StoreApi } from 'zustand/vanilla'
import { isResumable } from '@/domain/quickLog/round'
import type { Logbook } from '@/services/logbook/logbook'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { openDraftSlot, savedFromDraft } from '../draftRecovery'
import {
  afterSave,
  NO_PROBLEMS,
  NOTHING_KEPT,
  type KeptQuickLog,
  type QuickLogState,
} from './quickLogState'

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

/** A kill between a save's commit and the clearing of its draft leaves a finished draft behind. */
async function withoutFinishedDrafts(
  logbook: Logbook,
  stored: KeptQuickLog,
): Promise<KeptQuickLog> {
  let kept = stored
  for (const [hiveId, draft] of Object.entries(stored.drafts)) {
    const saved = await savedFromDraft(logbook, hiveId, draft)
    if (saved.some(({ deletedAt }) => !deletedAt)) {
      kept = { ...kept, ...afterSave(kept, hiveId) }
    }
  }
  return kept
}

/** Reopening last week's round would pass over the hives that were logged then. */
function withoutStaleScreen(kept: KeptQuickLog): KeptQuickLog {
  const { screen, round } = kept
  const stale = screen && 'apiaryId' in screen && !isResumable(round, screen.apiaryId, Date.now())
  return stale ? { ...kept, screen: null } : kept
}

/** Device format 1 stored the open screen as `place`. */
function upgraded(stored: KeptQuickLog & { place?: KeptQuickLog['screen'] }): KeptQuickLog {
  return { ...stored, screen: stored.screen ?? stored.place ?? null }
}

export async function openQuickLog(logbook: Logbook, photos: PhotoFiles): Promise<QuickLog> {
  const { stored, unreadable, keep } = await openDraftSlot<KeptQuickLog>(logbook, KEY)
  const kept = await withoutFinishedDrafts(
    logbook,
    withoutStaleScreen(upgraded(stored ?? NOTHING_KEPT)),
  )
  const state = createStore<QuickLogState>(() => ({
    ...kept,
    lastSave: null,
    problems: NO_PROBLEMS,
    failure: unreadable ? 'draft' : null,
  }))

  return {
    state,
    logbook,
    photos,
    busy: false,
    photoWork: Promise.resolve(),
    change(changes) {
      state.setState(changes)
      const { drafts, round, screen, cameraFor } = state.getState()
      return keep({ drafts, round, screen, cameraFor })
    },
  }
}
