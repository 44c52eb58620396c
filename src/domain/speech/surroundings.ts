import type { Mention } from './mentions'
import type { Span } from './patterns'
import { isA, type Term } from './terms'
import type { WordClass } from './vocabulary'

/** One hive's entry, part-way through being read. */
export interface Entry {
  terms: Term[]
  mentions: Mention[]
  verbLast: boolean
  /** The numbers in this hive's name, if that is known. */
  hiveNumbers?: number[]
}

export const SENTENCE_ENDS: WordClass[] = ['stop', 'question']
export const CLAUSE_ENDS: WordClass[] = [...SENTENCE_ENDS, 'pause', 'but', 'so']
/** Without punctuation, a subject such as "I" or "they" is the only sign of a new clause. */
export const CLAUSE_STARTS: WordClass[] = [...CLAUSE_ENDS, 'subject']
// prettier-ignore
const SMALL_WORDS: WordClass[] = [
  'the', 'a', 'another', 'some', 'kind', 'colour', 'newQueen', 'filler', 'still', 'very', 'slightly',
  'is', 'has', 'was', 'able', 'me', 'they', 'it', 'them', 'her', 'of', 'at', 'to', 'about', 'number',
  'today', 'future', 'day', 'will', 'subject', 'marked',
]

export const holds = (terms: Term[], ...classes: WordClass[]): boolean =>
  terms.some(term => term.classes.some(one => classes.includes(one)))

export const onlySmallWords = (terms: Term[]): boolean =>
  terms.every(term => isA(term, ...SMALL_WORDS))

export const termsOf = ({ terms }: Entry, span: Span): Term[] => terms.slice(span.start, span.end)

export const between = ({ terms }: Entry, first: Span, second: Span): Term[] =>
  terms.slice(first.end, second.start)

export const overlapping = ({ mentions }: Entry, span: Span): Mention[] =>
  mentions.filter(({ start, end }) => start < span.end && end > span.start)

export const allBefore = ({ mentions }: Entry, span: Span): Mention[] =>
  mentions.filter(({ end }) => end <= span.start)

export const allAfter = ({ mentions }: Entry, span: Span): Mention[] =>
  mentions.filter(({ start }) => start >= span.end)

/** How many terms may lie between a cue and a mention in its clause. */
const NEAR = 7

const isNear = (gap: Term[], barriers: WordClass[]): boolean =>
  gap.length <= NEAR && !holds(gap, ...barriers)

export function justBefore(
  entry: Entry,
  span: Span,
  barriers = CLAUSE_STARTS,
): Mention | undefined {
  const mention = allBefore(entry, span).at(-1)
  return mention && isNear(between(entry, mention, span), barriers) ? mention : undefined
}

export function justAfter(entry: Entry, span: Span, barriers = CLAUSE_STARTS): Mention | undefined {
  const mention = entry.mentions.find(({ start }) => start >= span.end)
  return mention && isNear(between(entry, span, mention), barriers) ? mention : undefined
}

/** Nothing follows the span in its clause. */
export function endsClause({ terms }: Entry, { end }: Span): boolean {
  const next = terms.slice(end, end + NEAR).find(term => !isA(term, 'filler'))
  return !next || isA(next, ...CLAUSE_ENDS, 'and')
}

/** The terms of the span's clause that come before it. */
export function leadIn({ terms }: Entry, { start }: Span, barriers = CLAUSE_ENDS): Term[] {
  let first = start
  while (first > 0 && !isA(terms[first - 1], ...barriers)) first--
  return terms.slice(first, start)
}

/** The terms that follow the span, up to a barrier. */
export function followOn({ terms }: Entry, { end }: Span, barriers: WordClass[]): Term[] {
  let last = end
  while (last < terms.length && last < end + NEAR && !isA(terms[last], ...barriers)) last++
  return terms.slice(end, last)
}

/** A mention and those listed with it: "eggs, larvae or swarm cells", "feed and add a super". */
export function listFrom(entry: Entry, first: Mention | undefined): Mention[] {
  if (!first) return []
  const next = justAfter(entry, first, [...SENTENCE_ENDS, 'but', 'so', 'subject'])
  if (!next) return [first]
  const gap = between(entry, first, next)
  const alike = next.wording !== 'stated' || first.wording === 'stated'
  const listed = holds(gap, 'and', 'or')
    ? alike
    : next.wording === first.wording && next.wording !== 'stated' && gap.length <= 1
  return listed ? [first, ...listFrom(entry, next)] : [first]
}

/** A mention and those joined to it from before by "and". */
export function listUpTo(entry: Entry, last: Mention | undefined): Mention[] {
  if (!last) return []
  const previous = justBefore(entry, last)
  const joined = previous && holds(between(entry, previous, last), 'and', 'or', 'with')
  return joined ? [...listUpTo(entry, previous), last] : [last]
}

const topicsOf = ({ findings, implied, work }: Mention): string[] =>
  work ? [work.kind] : Object.keys({ ...findings, ...implied })

export const sameTopic = (one: Mention, other: Mention): boolean =>
  topicsOf(one).some(topic => topicsOf(other).includes(topic))
