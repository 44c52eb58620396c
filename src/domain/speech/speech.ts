import { withAnswer, type QuickAnswers } from '../quickLog/answers'
import { createCommandFinder, type CommandFinder } from './commands'
import type { Heard } from './facts'
import { createReader } from './reader'
import { createLexicon } from './terms'
import { withoutSetAside } from './transcript'
import type { Vocabulary } from './vocabulary'

/** All that Quick Log understands of one language. */
export interface Speech {
  answersIn(notes: string, hiveName?: string): QuickAnswers
  findCommand: CommandFinder
}

function toAnswers({ findings, actions, jobs }: Heard): QuickAnswers {
  const work = Object.fromEntries(actions.map(({ kind, ...details }) => [kind, details]))
  return { ...findings, work, jobs: Object.fromEntries(jobs.map(kind => [kind, {}])) }
}

export function createSpeech(vocabulary: Vocabulary): Speech {
  const lexicon = createLexicon(vocabulary)
  const read = createReader(vocabulary, lexicon)
  const findCommand = createCommandFinder(vocabulary, lexicon)
  // Several parts of the screen ask about the same words.
  let last = { key: '', answers: {} }

  function answersIn(notes: string, hiveName = ''): QuickAnswers {
    const key = `${hiveName}\n${notes}`
    if (key === last.key) return last.answers
    // A command is left in a note only by a kill. What follows it was said of another hive.
    const own = notes.slice(0, findCommand(notes, () => [])?.start)
    // Words spoken on coming back to a hive begin a new line, and correct the earlier ones.
    const lines = withoutSetAside(own)
      .split('\n')
      .map(line => toAnswers(read(line, hiveName)))
    last = { key, answers: lines.reduce(withAnswer) }
    return last.answers
  }

  return { answersIn, findCommand }
}
