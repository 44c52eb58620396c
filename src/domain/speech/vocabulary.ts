/** The classes that a language sorts its phrases into. `src/locales/speech/en.ts` explains each. */
// prettier-ignore
export const WORD_CLASSES = [
  // Small words
  'the', 'a', 'another', 'some', 'kind', 'colour', 'filler', 'still', 'very', 'slightly', 'is',
  'has', 'was', 'able', 'subject', 'me', 'they', 'it', 'them', 'her', 'of', 'at', 'to', 'with',
  'from', 'than', 'on', 'off', 'back', 'and', 'or', 'but', 'so', 'yes', 'no', 'not', 'none', 'half',
  'outOf', 'about', 'unit', 'period', 'measure', 'aside', 'neither', 'nor', 'asks', 'themselves', 'since', 'bound',
  // What is spoken of
  'queen', 'newQueen', 'eggs', 'brood', 'swarmCells', 'queenCells', 'otherCells', 'cells', 'cups',
  'notSwarming', 'spent', 'frames', 'broodFrames', 'beeFrames', 'comb', 'storey', 'covering', 'bees',
  'colony', 'mites', 'wash', 'clean', 'drop', 'super', 'supers', 'broodBox', 'syrup', 'fondant',
  'pollenFeed', 'food', 'feeder', 'thing', 'person',
  // What is said of it
  'saw', 'see', 'seen', 'present', 'unseen', 'sawHer', 'missedHer', 'unsure', 'dead', 'gone', 'got',
  'queenless', 'checkNext', 'temperament', 'strength', 'good', 'middling', 'bad', 'calm', 'calmish',
  'calmBees', 'testy', 'testyBees', 'fierce', 'strong', 'strongish', 'strongBees', 'weak', 'weakish',
  'weakBees',
  // Work, as done and as yet to do
  'added', 'add', 'placed', 'place', 'removed', 'remove', 'took', 'take', 'moved', 'filled', 'fill',
  'fed', 'feed', 'destroyed', 'destroy', 'marked', 'markedHer', 'mark', 'introduced', 'introduce', 'replaced',
  'replace', 'requeened', 'requeen', 'divided', 'divide', 'made', 'make', 'nucleus', 'united',
  'unite', 'supered', 'toSuper', 'swarmed',
  // When, where and whether
  'today', 'thisHive', 'past', 'ago', 'future', 'within', 'day', 'otherHive', 'numbered', 'will',
  'needs', 'needed', 'toBe', 'if', 'doubt', 'sought', 'sorry', 'actually', 'wrongHive', 'during',
  // Words with no part in any fact
  'plain',
] as const

/** The classes of figures, of punctuation and of words that are not listed, which are also `plain`. */
const BUILT_IN = ['number', 'soundalike', 'five', 'pause', 'stop', 'question', 'unknown'] as const

export type WordClass = (typeof WORD_CLASSES)[number] | (typeof BUILT_IN)[number]

const ALL_CLASSES = new Set<string>([...WORD_CLASSES, ...BUILT_IN])

export const isWordClass = (name: string): name is WordClass => ALL_CLASSES.has(name)

export const COMMAND_KINDS = ['save', 'skip', 'undo', 'goTo'] as const

export type CommandKind = (typeof COMMAND_KINDS)[number]

/** Phrases with commas between them. "(a|b)" is either, and "[a]" or "[a|b]" may be left out. */
type Phrases = string

/** One language's words. A phrase may stand in several classes. */
export interface Vocabulary {
  /** Other words may stand between an object and its verb: "Königin auf Wabe drei gesehen". */
  verbLast?: boolean
  /** One entry for each of `NUMBER_VALUES`. */
  numbers: Phrases
  /** How 21 is built from TEN and UNIT. */
  compound: Phrases
  /** What keyboards write in place of a number. */
  soundalikes?: Record<string, number>
  commands: Record<CommandKind, Phrases>
  words: Partial<Record<(typeof WORD_CLASSES)[number], Phrases>>
}

const upTo = (last: number): number[] => Array.from({ length: last + 1 }, (_, value) => value)
const TENS = [20, 30, 40, 50, 60, 70, 80, 90]
const NUMBER_VALUES = [...upTo(19), ...TENS, 100, 200, 300]

/** Reads up to and including a closing bracket, or to the end. */
function spellOut(symbols: string[]): string[] {
  let spellings = ['']
  for (let symbol = symbols.shift(); symbol && !')]'.includes(symbol); symbol = symbols.shift()) {
    if (symbol === '|') return [...spellings, ...spellOut(symbols)]
    const endings = '(['.includes(symbol) ? spellOut(symbols) : [symbol]
    if (symbol === '[') endings.push('')
    spellings = spellings.flatMap(start => endings.map(ending => start + ending))
  }
  return spellings
}

export function expand(phrases: Phrases = ''): string[] {
  return phrases
    .split(',')
    .flatMap(phrase => spellOut(phrase.trim().match(/[()[\]|]|[^()[\]|]+/g) ?? []))
    .filter(Boolean)
}

/** Every way to say a number, with its value. */
export function numberPhrases({ numbers, compound, words }: Vocabulary): [string, number][] {
  const entries = numbers.split(',').map(entry => entry.trim())
  const nameOf = (value: number): string => entries[NUMBER_VALUES.indexOf(value)] ?? ''
  const valued = (phrases: Phrases, value: number): [string, number][] =>
    expand(phrases).map(phrase => [phrase, value])
  const joined = (ten: number, unit: number): Phrases =>
    compound.replaceAll('TEN', nameOf(ten)).replaceAll('UNIT', nameOf(unit))
  return [
    ...NUMBER_VALUES.flatMap(value => valued(nameOf(value), value)),
    ...TENS.flatMap(ten => upTo(8).flatMap(unit => valued(joined(ten, unit + 1), ten + unit + 1))),
    ...expand(words.half).flatMap(half =>
      upTo(20).flatMap(value => valued(`${nameOf(value)} ${half}`, value + 0.5)),
    ),
  ]
}
