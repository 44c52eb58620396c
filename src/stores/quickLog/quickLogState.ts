import type { HiveSummaries } from '@/domain/hives/summary'
import { isBlank, type QuickAnswers, type QuickProblem } from '@/domain/quickLog/answers'
import { markSaved, roundUnderWay, type Round, type Rounds } from '@/domain/quickLog/round'
import { isFromEarlierVisit } from '@/domain/quickLog/staleness'
import type { AnyRecord } from '@/domain/records/record'
import type { Receipt } from '@/services/logbook/logbookState'
import type { Visit } from '@/services/writes/visitWrites'
import type { CommandOutcome, PendingSpeech } from './pendingSpeech'

export interface Draft extends Pick<Visit, 'inspectionId' | 'photo' | 'undone'> {
  /** What was tapped, and the notes. */
  answers: QuickAnswers
  /** The visit's time: when it was answered, however much later it is saved. */
  touchedAt: number
  /** The day of the entry that it adds to. Set at the first tap, so one synced in later is left alone. */
  addsTo?: string
}

/** Left unsaved on an earlier day. It waits, apart from today's answers, for the keeper's choice. */
export interface OldDraft extends Draft {
  hiveId: string
}

export type QuickLogScreen = { hiveId: string } | { apiaryId: string }

export interface QuickSave extends Receipt {
  hiveId: string
  apiaryId: string
  savedAt: number
  draft: Draft
  /** The versions that it edited or deleted. */
  replaced: readonly AnyRecord[]
}

/** What comes back after the app is killed. */
export interface KeptQuickLog {
  /** By hive. */
  drafts: Readonly<Record<string, Draft>>
  oldDrafts: readonly OldDraft[]
  rounds: Rounds
  lastSave: QuickSave | null
  /** The screen that was open. */
  screen: QuickLogScreen | null
  /** The hive that the camera was opened for. */
  cameraFor: string | null
  pendingSpeech?: PendingSpeech | null
}

type QuickFailure = 'save' | 'readOnly' | 'undo' | 'photo' | 'cameraDenied' | 'draft'

export interface QuickLogState extends KeptQuickLog {
  /** What the last Save found missing. */
  problems: readonly QuickProblem[]
  /** Save has just pointed at the blanks of a part-answered hive, and another Save keeps them. */
  mayLeaveBlanks: boolean
  failure: QuickFailure | null
  lastCommand: CommandOutcome | null
}

const NO_PROBLEMS: readonly QuickProblem[] = []

export const NO_TROUBLE = {
  problems: NO_PROBLEMS,
  mayLeaveBlanks: false,
  failure: null,
  lastCommand: null,
}

export function holdsAnswers(draft: Draft | undefined): boolean {
  if (!draft) return false
  const { notes: _notes, ...taps } = draft.answers
  // In a saved entry, taking an answer back is a change too.
  return (
    !!draft.photo || !isBlank(draft.answers) || (!!draft.addsTo && Object.keys(taps).length > 0)
  )
}

export function withoutDraft({ drafts }: KeptQuickLog, hiveId: string): KeptQuickLog['drafts'] {
  const { [hiveId]: _dropped, ...others } = drafts
  return others
}

/** So that "Start another", with nothing entered after it, is forgotten on leaving the hive. */
export function withoutEmptyDrafts({ drafts }: KeptQuickLog): KeptQuickLog['drafts'] {
  return Object.fromEntries(Object.entries(drafts).filter(([, draft]) => holdsAnswers(draft)))
}

/** The round on screen. */
export function openRound({ screen, rounds }: KeptQuickLog): Round | null {
  return screen && 'apiaryId' in screen ? (rounds[screen.apiaryId] ?? null) : null
}

/** The last save, if it belongs to the open screen and no newer answers lie over it. */
export function offeredUndo({ lastSave, screen, drafts }: KeptQuickLog): QuickSave | null {
  if (!lastSave || !screen || holdsAnswers(drafts[lastSave.hiveId])) return null
  const here =
    'hiveId' in screen ? screen.hiveId === lastSave.hiveId : screen.apiaryId === lastSave.apiaryId
  return here ? lastSave : null
}

/** Sets earlier days' drafts aside and ends their Undo. Null if there is nothing of the kind. */
export function afterDayChange(kept: KeptQuickLog, now: number): Partial<KeptQuickLog> | null {
  const all = Object.entries(kept.drafts)
  const stale = all.filter(([, { touchedAt }]) => isFromEarlierVisit(touchedAt, now))
  const undoEnded = kept.lastSave && isFromEarlierVisit(kept.lastSave.savedAt, now)
  if (stale.length === 0 && !undoEnded) return null
  const setAside = stale.map(([hiveId, draft]) => ({ ...draft, hiveId })).filter(holdsAnswers)
  return {
    drafts: Object.fromEntries(all.filter(pair => !stale.includes(pair))),
    oldDrafts: [...kept.oldDrafts, ...setAside],
    lastSave: undoEnded ? null : kept.lastSave,
  }
}

export function afterSave(
  kept: KeptQuickLog,
  { hiveId, apiaryId }: Pick<QuickSave, 'hiveId' | 'apiaryId'>,
  summaries: HiveSummaries,
): Pick<KeptQuickLog, 'drafts' | 'rounds' | 'screen'> {
  const touchedAt = Date.now()
  const open = openRound(kept)
  // A hive logged on its own counts toward a round under way, but does not revive yesterday's.
  const round = open ?? roundUnderWay(kept.rounds, apiaryId, touchedAt)
  return {
    drafts: withoutDraft(kept, hiveId),
    // Saving one hive closes its screen, so a kill from here on must not reopen it.
    screen: open && kept.screen,
    rounds: round
      ? { ...kept.rounds, [round.apiaryId]: { ...markSaved(round, hiveId, summaries), touchedAt } }
      : kept.rounds,
  }
}
