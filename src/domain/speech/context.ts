import type { Mention } from './mentions'
import { CLAUSE_ENDS, followOn, SENTENCE_ENDS, termsOf, type Entry } from './surroundings'
import { isA, type Term } from './terms'
import type { WordClass } from './vocabulary'

/** A mention, and the words of its clause that no other fact accounts for. */
export interface Context {
  entry: Entry
  mention: Mention
  isJob: boolean
  /** All of the sentence that comes before the mention. */
  sentence: Term[]
  before: Term[]
  words: Term[]
  after: Term[]
}

/** True where the words around a mention are harmless in one respect. */
export type Check = (context: Context) => boolean

export const ADVERBS: WordClass[] = ['filler', 'still', 'very', 'slightly', 'today']
export const DETERMINERS: WordClass[] = ['the', 'a', 'some', 'kind', 'colour', 'about', 'another']
export const PREPOSITIONS: WordClass[] = ['at', 'to', 'from', 'than', 'ago', 'during']
export const LINKING_VERBS: WordClass[] = ['is', 'has', 'was', 'needs', 'will']

export const namesFact = ({ findings, implied, work }: Mention): boolean =>
  !!(findings ?? implied ?? work)

/** These raise a flag or make a record of their own, so a wrong one does the most harm. */
export const isWeighty = ({ work, findings }: Mention): boolean =>
  !!work || !!findings?.queenless || !!findings?.swarmCells

export function withoutLast(terms: Term[], ...classes: WordClass[]): Term[] {
  let end = terms.length
  while (isA(terms[end - 1], ...classes)) end--
  return terms.slice(0, end)
}

export function afterLast(terms: Term[], ...classes: WordClass[]): Term[] {
  let start = terms.length
  while (start > 0 && !isA(terms[start - 1], ...classes)) start--
  return terms.slice(start)
}

/** A note without punctuation is one long sentence, and each mention must not read it all again. */
const LONGEST_SENTENCE = 30

/** `from` is where the last fact that stood came to an end. */
export function contextOf(entry: Entry, mention: Mention, isJob: boolean, from = 0): Context {
  const { start, end } = mention
  const recent = entry.terms.slice(Math.max(0, start - LONGEST_SENTENCE), start)
  const next = entry.mentions.find(one => one.start >= end && namesFact(one))
  return {
    entry,
    mention,
    isJob,
    sentence: afterLast(recent, ...SENTENCE_ENDS),
    before: afterLast(recent.slice(Math.max(0, recent.length - (start - from))), ...CLAUSE_ENDS),
    words: termsOf(entry, mention),
    after: followOn(entry, mention, [...CLAUSE_ENDS, 'and']).slice(0, next && next.start - end),
  }
}
