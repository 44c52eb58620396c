import type { QuickAnswers } from '@/domain/quickLog/answers'
import type { Command } from '@/domain/speech/commands'
import type { Speech } from '@/domain/speech/speech'
import {
  closedUpTo,
  hasSettled,
  noteWith,
  setAside,
  SETTLING_MS,
  withText,
  type Transcript,
} from '@/domain/speech/transcript'
import { answer } from './draftActions'
import { withPendingSpeechKept } from './pendingSpeech'
import { openRound } from './quickLogState'
import type { QuickLog } from './quickLogStore'
import { carryOut, nameOfHive, type CommandResult } from './spokenCommands'

export function hiveOnScreen({ state }: QuickLog): string | null {
  const { screen } = state.getState()
  return screen && 'hiveId' in screen
    ? screen.hiveId
    : (openRound(state.getState())?.current ?? null)
}

export const notesOf = ({ state }: QuickLog, hiveId: string): string =>
  state.getState().drafts[hiveId]?.answers.notes ?? ''

/** One opening of the notes field. It shares the field's text out among the hives' drafts. */
export class Dictation {
  private text: string
  private transcript: Transcript
  /** What the hive's note held when the talk came to it. */
  private earlierNote = ''
  /** The last command, unless a tap has changed the hive since. */
  private previous?: CommandResult
  private isPastLastHive = false
  private restTimer?: ReturnType<typeof setTimeout>
  private isAtRest = false
  private commandUnderWay?: Promise<void>
  private commandWords = ''
  /** What had been heard for each answer when it was dropped. */
  private dropped = new Map<string, unknown>()

  constructor(
    private readonly quickLog: QuickLog,
    private readonly speech: Speech,
    private hiveId: string,
    private readonly onCommand: (result: CommandResult) => void = () => {},
  ) {
    this.text = notesOf(quickLog, hiveId)
    this.transcript = { closed: '', open: this.text }
  }

  get length(): number {
    return this.text.length
  }

  /** How much of the field is earlier hives' words. */
  get closedLength(): number {
    return this.text.length - this.transcript.open.length
  }

  /** Takes the field's whole text, at every change. */
  hear(text: string): void {
    if (!this.commandUnderWay) this.followTaps()
    this.text = text
    this.transcript = withText(this.transcript, text)
    this.isAtRest = false
    this.settleLater()
    this.advance()
  }

  /** Takes the text as final, and resolves when every command in it has been carried out. */
  async settle(): Promise<void> {
    clearTimeout(this.restTimer)
    if (!this.commandUnderWay) this.followTaps()
    this.transcript = closedUpTo(this.transcript, this.text, 0)
    this.isAtRest = true
    this.advance()
    while (this.commandUnderWay) await this.commandUnderWay
  }

  /** For when the field has closed. */
  end(): void {
    if (!this.isAtRest) void this.settle()
  }

  private settleLater(): void {
    clearTimeout(this.restTimer)
    this.restTimer = setTimeout(() => void this.settle(), SETTLING_MS)
  }

  private nextCommand(): Command | undefined {
    const round = openRound(this.quickLog.state.getState())
    const named = (id: string): { id: string; name: string } => ({
      id,
      name: nameOfHive(this.quickLog, id),
    })
    return this.speech.findCommand(
      this.transcript.open,
      round ? () => round.hiveIds.map(named) : undefined,
    )
  }

  private turnTo(hiveId: string): void {
    this.hiveId = hiveId
    this.dropped.clear()
    this.isPastLastHive = !hiveOnScreen(this.quickLog)
    this.earlierNote = notesOf(this.quickLog, hiveId)
  }

  /** A tap on Save or Undo changes the hive too. The words so far stay with the one that it left. */
  private followTaps(): void {
    const shown = hiveOnScreen(this.quickLog)
    if (!shown || shown === this.hiveId) return
    this.transcript = closedUpTo(this.transcript, this.text, this.nextCommand()?.end ?? Infinity)
    this.previous = undefined
    this.turnTo(shown)
  }

  /** Not stored by itself: it goes with the next change, so that no word is ever in two places. */
  private setPending(command: string, after: string): void {
    const { state } = this.quickLog
    const apiaryId =
      openRound(state.getState())?.apiaryId ?? state.getState().pendingSpeech?.apiaryId
    const pending = { hiveId: this.hiveId, apiaryId, command, after, spokenAt: Date.now() }
    if (command || state.getState().pendingSpeech)
      state.setState({ pendingSpeech: command ? pending : null })
  }

  /** A dropped fact stays dropped, but a different answer to the same question is heard. */
  private write(notes: string): void {
    const { quickLog, hiveId } = this
    if (notes === notesOf(quickLog, hiveId)) return void quickLog.change({})
    const { drafts } = quickLog.state.getState()
    const draft = drafts[hiveId]
    const heardIn = (text: string, key: string): unknown =>
      this.speech.answersIn(text, nameOfHive(quickLog, hiveId))[key as keyof QuickAnswers]
    const stands = ([key, tapped]: [string, unknown]): boolean => {
      if (tapped !== null) return true
      if (!this.dropped.has(key)) this.dropped.set(key, heardIn(notesOf(quickLog, hiveId), key))
      return [undefined, this.dropped.get(key)].includes(heardIn(notes, key))
    }
    if (draft) {
      const answers = Object.fromEntries(Object.entries(draft.answers).filter(stands))
      quickLog.state.setState({ drafts: { ...drafts, [hiveId]: { ...draft, answers } } })
    }
    answer(quickLog, hiveId, { notes })
  }

  /** Stores the open words, and starts on the next command if it has settled. */
  private advance(): void {
    const { quickLog } = this
    const { open } = this.transcript
    if (this.commandUnderWay) {
      this.setPending(this.commandWords, open)
      return void quickLog.change({})
    }
    if (this.isPastLastHive) {
      this.setPending('', '')
      return this.write(noteWith(this.earlierNote, open))
    }
    if (!hiveOnScreen(quickLog))
      return void quickLog.change(withPendingSpeechKept(quickLog.state.getState()))
    if (quickLog.busy) return this.settleLater()

    const command = this.nextCommand()
    this.commandWords = command ? open.slice(command.start, command.end) : ''
    this.setPending(this.commandWords, open.slice(command?.end))
    const words = open.slice(0, command?.start)
    this.write(noteWith(this.earlierNote, this.previous?.isAstray ? setAside(words) : words))

    if (command && hasSettled(command, this.transcript, this.isAtRest)) {
      this.transcript = closedUpTo(this.transcript, this.text, command.end)
      this.commandUnderWay = this.obey(command, !noteWith('', words))
    }
  }

  private async obey(command: Command, followsAtOnce: boolean): Promise<void> {
    const { quickLog, hiveId, previous } = this
    const result = await carryOut(quickLog, this.speech, command, {
      hiveId,
      previous,
      followsAtOnce,
    })
    quickLog.state.setState({ lastCommand: { kind: result.kind, hiveName: result.hiveName } })
    this.previous = result
    this.turnTo(hiveOnScreen(quickLog) ?? hiveId)
    this.commandUnderWay = undefined
    this.onCommand(result)
    this.advance()
  }
}
