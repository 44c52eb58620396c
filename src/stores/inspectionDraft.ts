import { z } from 'zod'
import { typedInspection, type InspectionTyped } from '@/domain/inspection/form'
import type { Step } from '@/domain/inspection/steps'
import { isFromEarlierVisit } from '@/domain/quickLog/staleness'
import type { Units } from '@/domain/records/settings'
import { newId } from '@/services/device/random'
import { readJson, writeJson } from '@/services/storage/keyValue'
import type { Logbook } from '@/services/logbook/logbook'
import { logged } from '@/services/diagnostics/errorLog'
import { draftedHives, INSPECTION_DRAFT_PREFIX } from './draftedHives'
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
  /** One that could not be read when this was begun. It is offered again once this is closed. */
  earlier?: InspectionDraft
}

const outline = z.object({ inspectionId: z.string(), startedAt: z.string(), typed: z.object({}) })

export interface OpenDraft {
  draft: InspectionDraft
  origin: 'new' | 'resumed' | 'unreadable'
  /** Begun on an earlier day, so the keeper must say whether this is still that visit. */
  isOld: boolean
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
    openDraftSlot<InspectionDraft>(logbook, INSPECTION_DRAFT_PREFIX + hiveId, outline, found => {
      draft.earlier = found
      void store()
    }),
    readJson<boolean>(storage, GUIDED_KEY).catch(logged('reading a preference', false)),
  ])
  const saved = stored ? await savedFromDraft(logbook, hiveId, stored) : []
  const unfinished = saved.length > 0 ? stored?.earlier : stored
  const blank = blankDraft(units)
  // A draft from an earlier release lacks the fields added since.
  const draft: InspectionDraft = {
    ...blank,
    ...unfinished,
    typed: { ...blank.typed, ...unfinished?.typed },
  }
  let closed = false
  let progress: Partial<InspectionDraft> | null = unfinished ? {} : null
  function store(): Promise<void> {
    const pending = progress && !closed ? { ...draft, ...progress } : (draft.earlier ?? null)
    draftedHives(logbook).setState({ [hiveId]: !!pending })
    return write(pending)
  }
  if (saved.length > 0) void store()
  return {
    draft,
    origin: unfinished ? 'resumed' : unreadable ? 'unreadable' : 'new',
    isOld: isFromEarlierVisit(Date.parse(draft.startedAt), Date.now()),
    firstTime: !guided,
    isPending: () => !!progress && !closed,
    keep(made) {
      progress = made
      if (!closed) void store()
    },
    async close(outcome) {
      closed = true
      await Promise.allSettled([
        store(),
        outcome === 'saved' && writeJson(storage, GUIDED_KEY, true),
      ])
    },
  }
}
