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
}

export function nameOfHive({ logbook }: QuickLog, hiveId: string): string {
  return hiveIndexOf(logbook.state.getState()).hiveById.get(hiveId)?.data.name ?? ''
}

export const wasRejected = ({ kind }: CommandOutcome): boolean =>
  kind === 'notSaved' || kind === 'nothingToUndo' || kind === 'noSuchHive'

async function undo(quickLog: QuickLog, leftHiveId?: string): Promise<CommandResult> {
  const state = quickLog.state.getState()
  const [round, save] = [openRound(state), offeredUndo(state)]
  if (round && leftHiveId) {
    const skipped = round.skipped.filter(id => id !== leftHiveId)
    quickLog.state.setState({
      rounds: { ...state.rounds, [round.apiaryId]: { ...round, skipped } },
    })
    jumpToHive(quickLog, round.apiaryId, leftHiveId)
    return { kind: 'undone', hiveName: nameOfHive(quickLog, leftHiveId) }
  }
  return save && (await undoSave(quickLog, save))
    ? { kind: 'undone', hiveName: nameOfHive(quickLog, save.hiveId) }
    : { kind: 'nothingToUndo', hiveName: '' }
}

export async function carryOut(
  quickLog: QuickLog,
  speech: Speech,
  command: Command,
  { hiveId, leftHiveId }: { hiveId: string; leftHiveId?: string },
): Promise<CommandResult> {
  const apiaryId = openRound(quickLog.state.getState())?.apiaryId ?? ''
  const hiveName = nameOfHive(quickLog, hiveId)
  switch (command.kind) {
    case 'save': {
      // Saying it is deliberate, and the next hive's words follow whether or not anyone looks.
      const read = (notes: string): ReturnType<Speech['answersIn']> =>
        speech.answersIn(notes, hiveName)
      const save = await saveDraft(quickLog, hiveId, read, { keepBlanks: true })
      return save ? { kind: 'saved', hiveName, save } : { kind: 'notSaved', hiveName }
    }
    case 'skip':
      skipHive(quickLog, apiaryId)
      return { kind: 'skipped', hiveName, leftHiveId: hiveId }
    case 'goTo':
      if (!command.hiveId) return { kind: 'noSuchHive', hiveName: command.name ?? '' }
      jumpToHive(quickLog, apiaryId, command.hiveId)
      return { kind: 'wentTo', hiveName: nameOfHive(quickLog, command.hiveId), leftHiveId: hiveId }
    case 'undo':
      return undo(quickLog, leftHiveId)
  }
}
