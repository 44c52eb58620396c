import { typedInspection, type InspectionTyped } from '@/domain/inspection/form'
import type { Step } from '@/domain/inspection/steps'
import type { Units } from '@/domain/records/settings'
import { newId } from '@/services/device/random'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { openDraftSlot, savedFromDraft } from './draftRecovery'

const GUIDED_KEY = 'inspection-guided'

interface InspectionDraft {
  /** Fixed from the start, so that saving twice makes one record. */
  inspectionId: string
  startedAt: string
  /** What its weight was typed in, whatever the settings say by now. */
  units: Units
  step: Step
  typed: InspectionTyped
}

export interface OpenDraft {
  draft: InspectionDraft
  origin: 'new' | 'resumed' | 'unreadable'
  /** No full inspection has been saved on this device yet. */
  firstTime: boolean
  keep(progress: Pick<InspectionDraft, 'step' | 'typed'>): void
  /** Holds answers that have been neither saved nor thrown away. */
  isPending(): boolean
  /** Forgets the draft, and keeps nothing more. */
  close(outcome: 'saved' | 'discarded'): Promise<void>
}

function blankDraft(units: Units): InspectionDraft {
  const at = new Date().toISOString()
  const typed = typedInspection({ at }, units)
  return { inspectionId: newId(), startedAt: at, units, step: 'queen', typed }
}

/** The hive's unfinished full inspection, or a blank one. Never rejects. */
export async function openInspectionDraft(
  logbook: Logbook,
  hiveId: string,
  units: Units,
): Promise<OpenDraft> {
  const storage = logbook.deviceOnly
  const [{ stored, unreadable, keep: write }, guided] = await Promise.all([
    openDraftSlot<InspectionDraft>(logbook, `inspection-draft:${hiveId}`),
    readJson<boolean>(storage, GUIDED_KEY).catch(() => false),
  ])
  const saved = stored ? await savedFromDraft(logbook, hiveId, stored) : []
  const unfinished = saved.length > 0 ? null : stored
  const draft = unfinished ?? blankDraft(units)
  let closed = false
  let touched = !!unfinished
  return {
    draft,
    origin: unfinished ? 'resumed' : unreadable ? 'unreadable' : 'new',
    firstTime: !guided,
    isPending: () => touched && !closed,
    keep(progress) {
      touched = true
      if (!closed) void write({ ...draft, ...progress })
    },
    async close(outcome) {
      closed = true
      await Promise.allSettled([
        write(null),
        outcome === 'saved' && writeJson(storage, GUIDED_KEY, true),
      ])
    },
  }
}
