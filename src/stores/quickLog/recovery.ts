import { z } from 'zod'
import { roundUnderWay, type Round } from '@/domain/quickLog/round'
import { dayOf } from '@/domain/time/days'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import type { Logbook } from '@/services/logbook/logbook'
import { savedFromDraft } from '../draftRecovery'
import { withPendingSpeechKept } from './pendingSpeech'
import {
  afterDayChange,
  afterSave,
  holdsAnswers,
  type Draft,
  type KeptQuickLog,
  type OldDraft,
} from './quickLogState'

/** The first release kept one round, and at first called the open screen `place`. */
export interface StoredQuickLog extends Partial<KeptQuickLog> {
  round?: Omit<Round, 'day'> | null
  place?: KeptQuickLog['screen']
}

const draftOutline = z.object({
  inspectionId: z.string(),
  answers: z.object({}),
  touchedAt: z.number(),
})
const ids = z.array(z.string())
const roundOutline = z.object({ hiveIds: ids, done: ids, skipped: ids, touchedAt: z.number() })

/** As much as must hold for the rest to be read without a crash. */
export const storedOutline = z
  .object({
    drafts: z.record(z.string(), draftOutline),
    oldDrafts: z.array(draftOutline),
    rounds: z.record(z.string(), roundOutline),
    round: roundOutline.nullable(),
    lastSave: z.object({ draft: draftOutline, records: z.array(z.object({})) }).nullable(),
  })
  .partial()

/** Drafts that could be read only later are offered like old ones, apart from any begun since. */
export function asOldDrafts({ drafts = {}, oldDrafts = [] }: StoredQuickLog): OldDraft[] {
  const late = Object.entries(drafts).map(([hiveId, draft]) => ({ ...draft, hiveId }))
  return [...oldDrafts, ...late.filter(holdsAnswers)]
}

function upgraded({ round, place, ...stored }: StoredQuickLog): KeptQuickLog {
  return {
    drafts: {},
    oldDrafts: [],
    rounds: round ? { [round.apiaryId]: { ...round, day: dayOf(round.touchedAt) } } : {},
    lastSave: null,
    cameraFor: null,
    ...stored,
    screen: stored.screen ?? place ?? null,
  }
}

/** Reopening last week's round would pass over the hives that were logged then. */
function withoutStaleScreen(kept: KeptQuickLog): KeptQuickLog {
  const { screen, rounds } = kept
  const stale =
    screen && 'apiaryId' in screen && !roundUnderWay(rounds, screen.apiaryId, Date.now())
  return stale ? { ...kept, screen: null } : kept
}

/** Completes a Save that a kill cut short after its commit. */
async function withSaveFinished(
  logbook: Logbook,
  kept: KeptQuickLog,
  hiveId: string,
  draft: Draft,
): Promise<KeptQuickLog> {
  const records = (await savedFromDraft(logbook, hiveId, draft)).filter(it => !it.deletedAt)
  if (!records[0]) return kept
  const state = logbook.state.getState()
  const apiaryId = hiveIndexOf(state).hiveById.get(hiveId)?.data.apiaryId ?? ''
  const { op = 0, updatedAt } = records[0]
  const save = {
    op,
    records,
    replaced: [],
    hiveId,
    apiaryId,
    draft,
    savedAt: Date.parse(updatedAt),
  }
  // What it changed in other records is no longer known, and half an Undo is worse than none.
  const onlyAdded = !draft.addsTo && !draft.answers.ticked && !draft.answers.work?.died
  return {
    ...kept,
    ...(kept.drafts[hiveId] === draft && afterSave(kept, save, state.summaries)),
    oldDrafts: kept.oldDrafts.filter(old => old !== draft),
    lastSave: onlyAdded ? save : null,
  }
}

/** Quick Log as the keeper left it, whichever release stored it and however the app ended. */
export async function recovered(logbook: Logbook, stored: StoredQuickLog): Promise<KeptQuickLog> {
  let kept = withoutStaleScreen(upgraded(stored))
  const old = kept.oldDrafts.map(draft => [draft.hiveId, draft] as const)
  for (const [hiveId, draft] of [...old, ...Object.entries(kept.drafts)]) {
    kept = await withSaveFinished(logbook, kept, hiveId, draft)
  }
  kept = { ...kept, ...withPendingSpeechKept(kept) }
  return { ...kept, ...afterDayChange(kept, Date.now()) }
}
