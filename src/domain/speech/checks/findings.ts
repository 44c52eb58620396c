import {
  ADVERBS,
  DETERMINERS,
  isWeighty,
  LINKING_VERBS,
  PREPOSITIONS,
  withoutLast,
  type Check,
} from '../context'
import { DONE_VERBS, type Mention } from '../mentions'
import { holds } from '../surroundings'
import { isA } from '../terms'

const describesColony = ({ findings, implied, work }: Mention): boolean =>
  !work && !!(findings?.queenless ?? implied)

/** Fails "three has swarm cells", "the blue one is weak" and "the nuc from this hive has eggs". */
export const hasOwnSubject: Check = ({ before, words }) => {
  const upToVerb = isA(words[0], 'needs')
    ? [...before, ...words.slice(0, 1)]
    : withoutLast(before, ...ADVERBS, ...DETERMINERS, 'number', 'of')
  const verb = upToVerb.at(-1)
  if (!isA(verb, ...LINKING_VERBS) || isA(verb, 'subject')) return true
  const subject = withoutLast(upToVerb, ...LINKING_VERBS, ...ADVERBS)
  const name = withoutLast(subject, 'colony', 'bees')
  const [previous, last] = [name.at(-2), name.at(-1)]
  if (isA(last, 'thisHive')) return !isA(previous, 'of', 'from', 'than')
  // "Frame five has eggs." A hive that is named by its number is a cue.
  if (isA(last, 'number')) return isA(previous, 'comb', 'colony', 'numbered')
  const isOneOfMany = name.length < subject.length && isA(last, 'a', 'some', 'another')
  return !isOneOfMany && !isA(last, 'colour', 'unknown')
}

/** Fails "with the queenless colony" and "a weak colony is soon robbed". */
export const describesThisColony: Check = ({ mention, before, words, after }) => {
  if (!describesColony(mention) || holds(words, 'temperament', 'strength')) return true
  const upToArticle = withoutLast(before, ...ADVERBS, 'colony')
  const [head, article] = [upToArticle.at(-2), upToArticle.at(-1)]
  if (!isA(article, 'the', 'a')) return !isA(article, 'of')
  if (isA(head, 'was')) return false
  if (isA(head, 'is', 'filler')) return true
  if (isA(head, ...PREPOSITIONS, 'with', 'of', 'soundalike')) return false
  if (isA(article, 'the') && holds(words, 'is', 'was', 'has')) return true
  if (isA(article, 'the') && !isA(words[0], 'colony', 'bees')) return false
  const next = after.find(term => !isA(term, 'colony', 'kind', ...ADVERBS))
  return !isA(next, 'plain', 'doubt', 'able', 'made', ...LINKING_VERBS)
}

/** Fails "gave them a frame with eggs", "melted two brood frames" and "as for the swarm cells". */
export const wasFoundHere: Check = ({ entry, mention, before, words, after }) => {
  if (mention.wording !== 'bare' || describesColony(mention)) return true
  const head = withoutLast(before, ...DETERMINERS, 'of', 'number').at(-1)
  if (isA(head, 'with') && holds(before, ...DONE_VERBS)) return false
  if (!isA(words[0], 'number')) return !(isWeighty(mention) && isA(before.at(-1), 'the'))
  const verbs = entry.verbLast ? after.slice(0, 3) : [head]
  return !verbs.some(term => isA(term, 'unknown', ...DONE_VERBS) && !isA(term, 'got', 'made'))
}

/** Fails "eggs, so the queen is present": she was not seen. */
export const isNoInference: Check = ({ mention, sentence, words }) =>
  mention.findings?.queen !== 'yes' || !holds(words, 'present') || !holds(sentence.slice(-4), 'so')

/** Fails "swarm cells none" and "queenless no longer", which name a thing only to deny it. */
export const isLeftUndenied: Check = ({ mention, words, after: [next] }) =>
  words.length > 1 ||
  mention.wording !== 'bare' ||
  !isA(next, 'none', 'not') ||
  !(isWeighty(mention) || (isA(words[0], 'eggs') && isA(next, 'them')))
