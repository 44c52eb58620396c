import { DONE_VERBS, type Mention } from './mentions'
import type { Scoped } from './scope'
import {
  allAfter,
  between,
  CLAUSE_ENDS,
  followOn,
  holds,
  leadIn,
  SENTENCE_ENDS,
  termsOf,
  type Entry,
} from './surroundings'
import { isA, type Term } from './terms'
import type { WordClass } from './vocabulary'

/** A mention, and the words of its clause that no other fact accounts for. */
interface Context {
  mention: Mention
  before: Term[]
  words: Term[]
  after: Term[]
  verbLast: boolean
}

const ADVERBS: WordClass[] = ['filler', 'still', 'very', 'slightly', 'today']
const DETERMINERS: WordClass[] = ['the', 'a', 'some', 'kind', 'colour', 'about', 'another']
const PREPOSITIONS: WordClass[] = ['at', 'to', 'from', 'than', 'ago', 'during']
const LINKING_VERBS: WordClass[] = ['is', 'has', 'was', 'needs', 'will']

/** Without punctuation a clause has no start, so only so many words are taken to be in it. */
const REACH = { wide: 7, narrow: 3 }

function withoutLast(terms: Term[], ...classes: WordClass[]): Term[] {
  return isA(terms.at(-1), ...classes) ? withoutLast(terms.slice(0, -1), ...classes) : terms
}

function afterLast(terms: Term[], ...classes: WordClass[]): Term[] {
  return terms.slice(terms.map(term => isA(term, ...classes)).lastIndexOf(true) + 1)
}

/** These raise a flag or make a record of their own. */
const isWeighty = ({ work, findings }: Mention): boolean =>
  !!(work ?? (findings?.queenless || findings?.swarmCells))

const describesColony = ({ findings, implied, work }: Mention): boolean =>
  !work && !!(findings?.queenless ?? implied)

/** "Strength 3", "queen seen" and "no eggs" are whole clauses, whatever was said before them. */
function standsAlone({ mention, before, words }: Context): boolean {
  if (isA(words[0], 'temperament', 'strength', 'checkNext')) return true
  if (isWeighty(mention) || isA(before.at(-1), 'the', 'a')) return false
  return (
    isA(words[0], 'none', 'number', 'covering') ||
    (isA(words[0], 'queen', 'eggs') && words.length > 1)
  )
}

/** "Pete reckons they are queenless", "room to lay eggs". */
function followsKnownWords(context: Context): boolean {
  const { mention, before } = context
  const own = mention.wording === 'stated' ? afterLast(before, 'and') : before
  const near = own.slice(-(isWeighty(mention) ? REACH.wide : REACH.narrow))
  return standsAlone(context) || !holds(afterLast(near, 'today', 'thisHive'), 'unknown')
}

/** "Three has swarm cells", "the blue one is weak", "several colonies were fed". */
function hasOwnSubject({ before, words }: Context): boolean {
  const upToVerb = withoutLast(before, ...ADVERBS, ...DETERMINERS, 'number', 'of')
  const opensWithVerb = isA(words[0], 'needs')
  const verb = opensWithVerb ? words[0] : upToVerb.at(-1)
  if (!isA(verb, ...LINKING_VERBS) || isA(verb, 'subject')) return true
  const subject = withoutLast(opensWithVerb ? before : upToVerb, ...LINKING_VERBS, ...ADVERBS)
  const name = withoutLast(subject, 'colony', 'bees')
  if (isA(name.at(-1), 'thisHive')) return !isA(name.at(-2), 'of', 'from', 'than')
  if (isA(name.at(-1), 'number') && isA(name.at(-2), 'comb', 'colony', 'numbered')) return true
  const isOneOfMany = name.length < subject.length && isA(name.at(-1), 'a', 'some', 'another')
  return !isOneOfMany && !isA(name.at(-1), 'number', 'colour', 'unknown')
}

/** "Went to put a super on" and "Waben in den Brutraum gegeben" tell of no box that was added. */
function isWorkItself({ before }: Context): boolean {
  const lead = withoutLast(before, ...ADVERBS)
  const upToNoun = withoutLast(lead, ...DETERMINERS)
  const head = upToNoun.at(-1)
  // In "strips in super on", the first "in" ends a clause.
  const isParticle = isA(head, 'on') && !holds(lead.slice(upToNoun.length), 'the')
  return isParticle || !isA(head, ...PREPOSITIONS)
}

/** "Gave them a frame with eggs", "melted two brood frames", "about the swarm cells". */
function wasFoundHere({ mention, before, words, after, verbLast }: Context): boolean {
  if (mention.wording !== 'bare' || describesColony(mention)) return true
  const head = withoutLast(before, ...DETERMINERS, 'of', 'number').at(-1)
  if (isA(head, 'with') && holds(before, ...DONE_VERBS)) return false
  if (!isA(words[0], 'number')) return !(isWeighty(mention) && isA(before.at(-1), 'the'))
  const verbs = verbLast ? after.slice(0, REACH.narrow) : [head]
  return !verbs.some(term => isA(term, 'unknown', ...DONE_VERBS) && !isA(term, 'got', 'made'))
}

/** "With the queenless colony" and "a weak colony is soon robbed" speak of some other colony. */
function describesThisColony({ mention, before, words, after }: Context): boolean {
  if (!describesColony(mention) || holds(words, 'temperament', 'strength')) return true
  const upToArticle = withoutLast(before, ...ADVERBS, 'colony')
  const [head, article] = [upToArticle.at(-2), upToArticle.at(-1)]
  if (!isA(article, 'the', 'a')) return !isA(article, 'of')
  if (isA(head, 'was')) return false
  if (isA(head, 'is', 'filler')) return true
  if (isA(head, ...PREPOSITIONS, 'with', 'of', 'soundalike')) return false
  if (isA(article, 'the') && holds(words, 'is', 'was', 'has')) return true
  if (isA(article, 'the') && !isA(words[0], 'colony', 'bees')) return false
  const rest = after.filter(term => !isA(term, 'colony', 'kind', ...ADVERBS))
  return !isA(rest[0], 'plain', 'doubt', 'able', 'made', ...LINKING_VERBS)
}

/** "At the club", "during the heatwave". The kind of a frame or a box is no other place. */
function opensUnknownSetting(terms: Term[]): boolean {
  if (!isA(terms[0], ...PREPOSITIONS)) return false
  const phrase = terms.slice(1, REACH.wide)
  const end = phrase.findIndex(term => !isA(term, ...DETERMINERS, 'plain', 'me', 'was', 'from'))
  const name = end < 0 ? phrase : phrase.slice(0, end)
  return holds(name, 'unknown') && !isA(phrase[end], 'frames', 'broodFrames', 'unit', 'syrup')
}

const namesUnknownSetting = (terms: Term[], within: number): boolean =>
  terms.slice(0, within).some((_, index) => opensUnknownSetting(terms.slice(index)))

/** "Swarm cells unlikely", "added a super to Dave's". */
function endsInKnownWords(context: Context): boolean {
  const { mention, words, after } = context
  if (isA(words[0], 'temperament', 'strength', 'checkNext')) return true
  const isExposed = isWeighty(mention) || isA(words.at(-1), 'queen', 'eggs')
  if (isExposed && isA(after[0], 'unknown')) return false
  // "No queen problems."
  if (mention.wording === 'bare' && isA(words.at(-1), 'queen') && isA(after[0], 'thing'))
    return false
  return !namesUnknownSetting([...words, ...after], words.length + 2)
}

/** "The cells I cut out are back" only names them, and "super off, then back on" undoes the work. */
function workStands(entry: Entry, { mention, before, words, after }: Context): boolean {
  const [next] = after
  if (isA(next, 'is', 'has', 'was', 'since') && !isA(next, 'subject')) return false
  const isDated = isA(after.at(-2), 'the', 'at') && isA(after.at(-1), 'another', 'number')
  if (isDated && !holds(words, 'super')) return false
  // "Brutraum mit zwei Waben erweitert."
  if (
    holds(words, 'broodBox') &&
    holds(words, 'with') &&
    !holds([...before, ...words], 'a', 'another')
  )
    return false
  if (isA(words.at(-1), 'off') && isA(next, 'the') && !holds(after, 'colony')) return false
  const sequel = followOn(entry, mention, SENTENCE_ENDS)
  return !(mention.work?.kind === 'super_removed' && holds(sequel, 'back'))
}

/** A setting that opens the sentence holds across its commas. */
function isSetHere(entry: Entry, mention: Mention): boolean {
  const sentence = leadIn(entry, mention, SENTENCE_ENDS)
  return !opensUnknownSetting(sentence) || holds(sentence, 'today', 'thisHive')
}

/** A job is worded as one, and is not then done: "needed a super, so I put one on". */
function isStillToDo(entry: Entry, { mention, before, words, after }: Context): boolean {
  const clause = [...leadIn(entry, mention, SENTENCE_ENDS), ...words, ...after]
  const isPlan = mention.wording === 'toDo' || holds(clause, 'will', 'needs', 'needed', 'future')
  const upToNext = { start: allAfter(entry, mention)[0]?.start ?? Infinity, end: Infinity }
  const sequel = between(entry, mention, upToNext).slice(0, REACH.wide)
  const isDone = holds(sequel, ...DONE_VERBS) && !holds(sequel, 'will', 'future', 'they')
  const head = withoutLast(before, 'to', 'will', 'needs', 'is', ...ADVERBS).at(-1)
  const isTheBees = isA(head, 'they') && !holds(clause, 'needs') && mention.wording === 'toDo'
  return (
    isPlan && !isDone && !isA(head, 'was', 'not') && !(isTheBees && holds(before.slice(-1), 'will'))
  )
}

function contextOf(entry: Entry, mention: Mention, previous?: Mention): Context {
  const next = allAfter(entry, mention).find(one => one.findings ?? one.implied ?? one.work)
  const lead = leadIn(entry, mention)
  const unclaimed = Math.min(lead.length, mention.start - (previous?.end ?? 0))
  return {
    mention,
    verbLast: entry.verbLast,
    before: lead.slice(lead.length - unclaimed),
    words: termsOf(entry, mention),
    after: followOn(entry, mention, [...CLAUSE_ENDS, 'and']).slice(
      0,
      next && next.start - mention.end,
    ),
  }
}

/**
 * No list of cues is complete, and any unlisted word may be one. So a mention that no cue reached
 * stands only where the words around it are known to be harmless.
 */
export function inKnownContext(entry: Entry, { today, planned }: Scoped): Scoped {
  const kept: Mention[] = []
  let doubted: Mention | undefined
  for (const mention of entry.mentions) {
    const isJob = planned.includes(mention)
    if (!(mention.findings ?? mention.implied ?? mention.work)) continue
    if (!isJob && !today.includes(mention)) continue
    const context = contextOf(entry, mention, kept.at(-1))
    const goesOnFromDoubted =
      !!doubted &&
      mention.wording !== 'stated' &&
      between(entry, doubted, mention).every(term =>
        isA(term, 'and', 'pause', 'with', 'number', ...ADVERBS, ...DETERMINERS),
      )
    const beginsWell =
      !goesOnFromDoubted &&
      isSetHere(entry, mention) &&
      followsKnownWords(context) &&
      hasOwnSubject(context) &&
      describesThisColony(context) &&
      (isJob || (mention.work ? isWorkItself : wasFoundHere)(context))
    const endsWell =
      endsInKnownWords(context) &&
      (!mention.work || (isJob ? isStillToDo : workStands)(entry, context))
    if (!beginsWell) doubted = mention
    else if (endsWell) kept.push(mention)
  }
  const isKept = (mention: Mention): boolean => kept.includes(mention)
  return { today: today.filter(isKept), planned: planned.filter(isKept) }
}
