import { skipCurrent } from '@/domain/quickLog/round'
import type { Command } from '@/domain/speech/commands'
import type { Speech } from '@/domain/speech/speech'
import { hiveIndexOf } from '@/services/logbook/coreRecords'
import type { CommandOutcome } from './pendingSpeech'
import { offeredUndo, openRound, type QuickSave } from './quickLogState'
import type { QuickLog } from './quickLogStore'
import { jumpToHive, skipHive } from './roundActions'
import { saveDraft, undoSave } from './saveActions'

export interface CommandResult extends CommandOutcome {
  save?: QuickSave | 'unchanged'
  /** The hive that a skip or a jump left, which "undo that" goes back to. */
  leftHiveId?: string
  /** The keeper may now be at a hive other than the one on screen. */
  isAstray?: boolean
}

/** Where the talk stood when a command was spoken. */
interface Situation {
  hiveId: string
  previous?: CommandResult
  /** Nothing was said between the previous command and this one. */
  followsAtOnce: boolean
}

export function nameOfHive({ logbook }: QuickLog, hiveId: string): string {
  return hiveIndexOf(logbook.state.getState()).hiveById.get(hiveId)?.data.name ?? ''
}

export const wasRejected = ({ kind }: CommandOutcome): boolean =>
  ['notSaved', 'nothingToUndo', 'noSuchHive', 'whichHive'].includes(kind)

async function undo(quickLog: QuickLog, leftHiveId?: string): Promise<CommandResult> {
  const state = quickLog.state.getState()
  const [round, lastSave] = [openRound(state), offeredUndo(state)]
  if (round && leftHiveId) {
    const skipped = round.skipped.filter(id => id !== leftHiveId)
    quickLog.state.setState({
      rounds: { ...state.rounds, [round.apiaryId]: { ...round, skipped } },
    })
    jumpToHive(quickLog, round.apiaryId, leftHiveId)
    return { kind: 'undone', hiveName: nameOfHive(quickLog, leftHiveId) }
  }
  return lastSave && (await undoSave(quickLog, lastSave))
    ? { kind: 'undone', hiveName: nameOfHive(quickLog, lastSave.hiveId) }
    : { kind: 'nothingToUndo', hiveName: '', isAstray: !!round?.done.length }
}

async function save(
  quickLog: QuickLog,
  speech: Speech,
  { hiveId, previous, followsAtOnce }: Situation,
): Promise<CommandResult> {
  const hiveName = nameOfHive(quickLog, hiveId)
  // Saying it is deliberate, and the next hive's words follow whether or not anyone looks.
  const saved = await saveDraft(quickLog, hiveId, notes => speech.answersIn(notes, hiveName), {
    keepBlanks: true,
  })
  if (saved) return { kind: 'saved', hiveName, save: saved }

  // A keeper who missed the banner says it again, and has not moved.
  if (followsAtOnce && previous && (previous.save || wasRejected(previous)))
    return { ...previous, kind: 'notSaved', hiveName, save: undefined }
  const round = openRound(quickLog.state.getState())
  const { summaries } = quickLog.logbook.state.getState()
  if (!round || !skipCurrent(round, summaries).current) return { kind: 'notSaved', hiveName }
  // The keeper walks on, so the round does too. The draft stays with its hive.
  skipHive(quickLog, round.apiaryId)
  return { kind: 'notSaved', hiveName, leftHiveId: hiveId }
}

export async function carryOut(
  quickLog: QuickLog,
  speech: Speech,
  command: Command,
  situation: Situation,
): Promise<CommandResult> {
  const { hiveId, previous, followsAtOnce } = situation
  // Going on from the wrong hive would put every later hive's words on its neighbour.
  const isLost = previous?.isAstray && (!followsAtOnce || previous.kind === 'whichHive')
  if (isLost && command.kind !== 'goTo') return { kind: 'whichHive', hiveName: '', isAstray: true }

  const apiaryId = openRound(quickLog.state.getState())?.apiaryId ?? ''
  const hiveName = nameOfHive(quickLog, hiveId)
  switch (command.kind) {
    case 'save':
      return save(quickLog, speech, situation)
    case 'skip':
      skipHive(quickLog, apiaryId)
      return { kind: 'skipped', hiveName, leftHiveId: hiveId }
    case 'goTo':
      if (!command.hiveId)
        return { kind: 'noSuchHive', hiveName: command.name ?? '', isAstray: true }
      jumpToHive(quickLog, apiaryId, command.hiveId)
      return { kind: 'wentTo', hiveName: nameOfHive(quickLog, command.hiveId), leftHiveId: hiveId }
    case 'undo':
      return undo(quickLog, previous?.leftHiveId)
  }
}
