import { createStore, type StoreApi } from 'zustand/vanilla'
import { isResumable } from '@/domain/quickLog/round'
import { keepLatest } from '@/services/storage/keptValue'
import { readJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { hivePartition } from '@/services/logbook/partitionNames'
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
  for (const [hiveId, { inspectionId }] of Object.entries(stored.drafts)) {
    const history = await logbook.read([hivePartition(hiveId)]).catch(() => [])
    if (history.some(({ id, deletedAt }) => id === inspectionId && !deletedAt)) {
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
async function readKept({ deviceOnly }: Logbook): Promise<KeptQuickLog | null> {
  const stored = await readJson<KeptQuickLog & { place?: KeptQuickLog['screen'] }>(deviceOnly, KEY)
  return stored && { ...stored, screen: stored.screen ?? stored.place ?? null }
}

export async function openQuickLog(logbook: Logbook, photos: PhotoFiles): Promise<QuickLog> {
  const stored = await readKept(logbook).catch(() => undefined)
  const kept = await withoutFinishedDrafts(logbook, withoutStaleScreen(stored ?? NOTHING_KEPT))
  const state = createStore<QuickLogState>(() => ({
    ...kept,
    lastSave: null,
    problems: NO_PROBLEMS,
    // A draft that cannot be read must not block logging, but the keeper is told.
    failure: stored === undefined ? 'draft' : null,
  }))
  const keep = keepLatest<KeptQuickLog>(logbook.deviceOnly, KEY)

  return {
    state,
    logbook,
    photos,
    busy: false,
    photoWork: Promise.resolve(),
    change(changes) {
      state.setState(changes)
      const { drafts, round, screen, cameraFor } = state.getState()
      // The answers stay on screen, and Save reports a storage fault if it lasts.
      return keep({ drafts, round, screen, cameraFor }).catch(() => {})
    },
  }
}
