import { tokenize, withoutAccents, type Token } from './tokens'
import { expand, numberPhrases, WORD_CLASSES, type Vocabulary, type WordClass } from './vocabulary'

/** What a word or a set phrase can mean. */
export interface Term {
  classes: WordClass[]
  value?: number
}

export interface Lexicon {
  /** The longest phrase that begins at a token, and how many tokens it takes. */
  termAt(tokens: readonly Token[], index: number): { term: Term; length: number }
  /** One of each term that `termAt` can give. */
  terms: Term[]
}

const UNKNOWN: Term = { classes: ['plain', 'unknown'] }
const PAUSE: Term = { classes: ['pause'] }
const STOP: Term = { classes: ['stop'] }
const MARKS = new Map<string, Term>([
  ...[',', '—', ' – ', ' - '].map(mark => [mark, PAUSE] as const),
  ...['.', ';', '!', '\n'].map(mark => [mark, STOP] as const),
  ['?', { classes: ['question'] }],
  ['%', { classes: ['unit'] }],
  ['/', { classes: ['outOf'] }],
])

/** Keyboards split and join long words ("schwarm zellen"). Short ones differ: "we'll", "well". */
const SHORTEST_JOINED = 7
const MOST_PIECES = 3

export const isA = (term: Term | undefined, ...classes: WordClass[]): boolean =>
  !!term && term.classes.some(one => classes.includes(one))

const NUMBER: WordClass[] = ['number']
const FIVE: WordClass[] = ['number', 'five']

/** A range or a ratio has no value. */
function figure(text: string): Term {
  if (/\p{L}$/u.test(text)) return UNKNOWN
  const value = Number(text.replace(',', '.').replace(/½| 1\/2/, '.5'))
  return { classes: value === 5 ? FIVE : NUMBER, value }
}

export function createLexicon(vocabulary: Vocabulary): Lexicon {
  const exact = new Map<string, Term>()
  const loose = new Map<string, Term>()
  const beginnings = new Set<string>()

  function learn(phrase: string, wordClass: WordClass, value?: number): void {
    const words = tokenize(phrase).map(({ text }) => text)
    const term = exact.get(words.join(' ')) ?? { classes: [] }
    if (!term.classes.includes(wordClass)) term.classes.push(wordClass)
    term.value ??= value
    exact.set(words.join(' '), term)
    const joined = withoutAccents(words.join(''))
    const joins = words.length === 1 || joined.length >= SHORTEST_JOINED
    if (joins && !loose.has(joined)) loose.set(joined, term)
    for (let length = MOST_PIECES; length < words.length; length++) {
      beginnings.add(withoutAccents(words.slice(0, length).join('')))
    }
  }

  for (const [phrase, value] of numberPhrases(vocabulary)) {
    for (const wordClass of figure(String(value)).classes) learn(phrase, wordClass, value)
  }
  for (const [word, value] of Object.entries(vocabulary.soundalikes ?? {})) {
    learn(word, 'soundalike', value)
  }
  for (const wordClass of WORD_CLASSES) {
    for (const phrase of expand(vocabulary.words[wordClass])) learn(phrase, wordClass)
  }

  return {
    terms: [...exact.values(), ...MARKS.values(), UNKNOWN, figure('1'), figure('5')],
    termAt(tokens, index) {
      let spaced = tokens[index]?.text ?? ''
      let joined = withoutAccents(spaced)
      const listed = exact.get(spaced) ?? MARKS.get(spaced)
      const alone = listed ?? (/^\d/.test(spaced) ? figure(spaced) : loose.get(joined))
      let found = { term: alone ?? UNKNOWN, length: 1 }
      for (let length = 2; length <= MOST_PIECES || beginnings.has(joined); length++) {
        const next = tokens[index + length - 1]
        if (!next || MARKS.has(next.text)) break
        spaced += ` ${next.text}`
        joined += withoutAccents(next.text)
        const term = exact.get(spaced) ?? (joined.length >= SHORTEST_JOINED && loose.get(joined))
        if (term) found = { term, length }
      }
      return found
    },
  }
}

export function toTerms(text: string, lexicon: Lexicon): Term[] {
  const tokens = tokenize(text)
  const terms: Term[] = []
  for (let index = 0; index < tokens.length;) {
    const { term, length } = lexicon.termAt(tokens, index)
    if (!isA(term, 'aside')) terms.push(term)
    index += length
  }
  return terms
}
