import type { QuickAnswers, QuickProblem } from '@/domain/quickLog/answers'
import { isResumable, markSaved, type Round } from '@/domain/quickLog/round'
import type { Version } from '@/domain/records/record'
import type { KeptPhoto } from '@/services/device/camera'
import type { Receipt } from '@/services/logbook/logbookState'

export interface Draft {
  /** Fixed before the save, so that no kill or repeat can make two inspections of one draft. */
  inspectionId: string
  answers: QuickAnswers
  photo?: KeptPhoto
  /** The inspection's time: when it was answered, however much later it is saved. */
  touchedAt: number
  /** After Undo, the deletions that saving again must outrank, by record id. */
  undone?: Record<string, Version>
}

export type QuickLogScreen = { hiveId: string } | { apiaryId: string }

/** What comes back after the app is killed. */
export interface KeptQuickLog {
  /** By hive. */
  drafts: Readonly<Record<string, Draft>>
  round: Round | null
  /** The screen that was open. */
  screen: QuickLogScreen | null
  /** The hive that the camera was opened for. */
  cameraFor: string | null
}

export interface QuickSave extends Receipt {
  hiveId: string
  draft: Draft
}

type QuickFailure = 'save' | 'readOnly' | 'undo' | 'photo' | 'cameraDenied' | 'draft'

export interface QuickLogState extends KeptQuickLog {
  lastSave: QuickSave | null
  /** What the last Save found missing. */
  problems: readonly QuickProblem[]
  failure: QuickFailure | null
}

export const NOTHING_KEPT: KeptQuickLog = { drafts: {}, round: null, screen: null, cameraFor: null }

export const NO_PROBLEMS: readonly QuickProblem[] = []

export function holdsAnswers(draft: Draft | undefined): boolean {
  const given = Object.values(draft?.answers ?? {}).some(one => one !== undefined && one !== '')
  return given || !!draft?.photo
}

export function withoutDraft({ drafts }: KeptQuickLog, hiveId: string): KeptQuickLog['drafts'] {
  const { [hiveId]: _dropped, ...others } = drafts
  return others
}

export function afterSave(
  kept: KeptQuickLog,
  hiveId: string,
): Pick<KeptQuickLog, 'drafts' | 'round' | 'screen'> {
  const { round } = kept
  // A hive logged on its own counts toward a round under way, but does not revive yesterday's.
  const inRound = kept.screen !== null && 'apiaryId' in kept.screen
  const counts = round && (inRound || isResumable(round, round.apiaryId, Date.now()))
  return {
    drafts: withoutDraft(kept, hiveId),
    // Saving one hive closes its screen, so a kill from here on must not reopen it.
    screen: inRound ? kept.screen : null,
    round: counts ? { ...markSaved(round, hiveId), touchedAt: Date.now() } : round,
  }
}
