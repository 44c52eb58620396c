import { isA, type Lexicon } from './terms'
import { isWord, tokenize, withoutAccents, type Token } from './tokens'
import { COMMAND_KINDS, expand, type CommandKind, type Vocabulary } from './vocabulary'

export interface Command {
  kind: CommandKind
  /** Where it stands in the text. */
  start: number
  end: number
  /** For "go to": the name as it was said, empty until it is, and the one hive that has it. */
  name?: string
  hiveId?: string
}

interface NamedHive {
  id: string
  name: string
}

/** Gives the first command. Outside a round there are no `hives`, and only "save" is one. */
export type CommandFinder = (text: string, hives?: () => NamedHive[]) => Command | undefined

const MOST_NAME_WORDS = 8

const plain = (tokens: Token[]): string[] => tokens.map(({ text }) => withoutAccents(text))

export function createCommandFinder(vocabulary: Vocabulary, lexicon: Lexicon): CommandFinder {
  const phrases = COMMAND_KINDS.flatMap(kind =>
    expand(vocabulary.commands[kind]).map(phrase => ({ kind, words: plain(tokenize(phrase)) })),
  )

  const titles = new Set(phrases.flatMap(({ words }) => words))

  /** The words and numbers of a name, so that "B twelve" and "Hive B-012" agree. */
  function partsOf(tokens: Token[]): { part: string; end: number }[] {
    const parts: ReturnType<typeof partsOf> = []
    for (let index = 0; index < tokens.length;) {
      const { term, length } = lexicon.termAt(tokens, index)
      const said = tokens.slice(index, index + (term.value === undefined ? 1 : length))
      index += said.length
      const part = Number.isInteger(term.value) ? String(term.value) : plain(said).join('')
      const isTitle = isA(term, 'numbered') || (isA(term, 'colony') && titles.has(part))
      if (said.some(isWord) && !isTitle) parts.push({ part, end: said.at(-1)?.end ?? 0 })
    }
    return parts
  }

  /** The longest whole name wins. Failing that, its last part will do, if no other ends so. */
  function whichHive(tokens: Token[], hives: NamedHive[]): Partial<Command> {
    const said = partsOf(tokens)
    const names = hives.map(({ id, name }) => ({ id, parts: partsOf(tokenize(name)) }))
    const endings = names.map(({ id, parts }) => ({ id, parts: parts.slice(-1) }))
    for (const candidates of [names, endings]) {
      const [best, rival] = candidates
        .filter(({ parts }) => parts.every(({ part }, index) => part === said[index]?.part))
        .sort((one, other) => other.parts.length - one.parts.length)
      const end = best && said[best.parts.length - 1]?.end
      if (end)
        return { end, hiveId: rival?.parts.length === best.parts.length ? undefined : best.id }
    }
    return said[0] ? { end: said[0].end } : {}
  }

  /** "I must go to hive three" is a plan. Where the verb comes last, "must" may end a clause. */
  function isOnlyTalk(words: Token[], index: number): boolean {
    const lead = words.slice(Math.max(0, index - 2), index)
    return (
      !vocabulary.verbLast &&
      lead.some((_, from) => {
        const { term, length } = lexicon.termAt(lead, from)
        return from + length === lead.length && isA(term, 'will', 'able')
      })
    )
  }

  return (text, hives) => {
    // Keyboards put commas and full stops anywhere, even inside a command.
    const tokens = tokenize(text)
    const words = tokens.filter(isWord)
    const spelt = plain(words)
    for (const [index, { start }] of words.entries()) {
      const phrase = phrases.find(one => one.words.every((word, at) => word === spelt[index + at]))
      if (!phrase) continue
      const next = index + phrase.words.length
      const command = { kind: phrase.kind, start, end: words[next - 1]?.end ?? start }
      if (command.kind === 'save') return command
      if (!hives || isOnlyTalk(words, index)) continue
      if (command.kind !== 'goTo') return command
      const following = tokens.filter(token => token.start >= command.end).slice(0, MOST_NAME_WORDS)
      const named = { ...command, ...whichHive(following, hives()) }
      return { ...named, name: text.slice(words[next]?.start ?? named.end, named.end) }
    }
    return undefined
  }
}
