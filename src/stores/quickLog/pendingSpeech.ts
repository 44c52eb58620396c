import { noteWith } from '@/domain/speech/transcript'
import { newId } from '@/services/device/random'
import type { KeptQuickLog } from './quickLogState'

/** A spoken command that has not been carried out yet, and the words that have followed it. */
export interface PendingSpeech {
  hiveId: string
  apiaryId?: string
  command: string
  after: string
  spokenAt: number
}

/** What the last spoken command came to. */
export interface CommandOutcome {
  kind:
    | 'saved'
    | 'skipped'
    | 'undone'
    | 'wentTo'
    | 'notSaved'
    | 'nothingToUndo'
    | 'noSuchHive'
    | 'whichHive'
  hiveName: string
}

/** For when dictation was cut short: puts what was pending into a note, where it can be resumed. */
export function withPendingSpeechKept(kept: KeptQuickLog): Partial<KeptQuickLog> {
  if (!kept.pendingSpeech) return {}
  const { hiveId, apiaryId = '', command, after, spokenAt } = kept.pendingSpeech
  const round = kept.rounds[apiaryId]
  const wasCarriedOut = round ? round.current !== hiveId : !kept.drafts[hiveId]
  const words = wasCarriedOut ? after : command + after
  if (!noteWith('', words)) return { pendingSpeech: null }
  const owner = round?.current ?? hiveId
  const draft = kept.drafts[owner] ?? { inspectionId: newId(), answers: {}, touchedAt: spokenAt }
  const answers = { ...draft.answers, notes: noteWith(draft.answers.notes ?? '', words) }
  return { pendingSpeech: null, drafts: { ...kept.drafts, [owner]: { ...draft, answers } } }
}
