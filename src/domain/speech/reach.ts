import type { CueKind } from './cues'
import { saidOfElsewhere } from './elsewhere'
import { DONE_VERBS, type Mention } from './mentions'
import type { Span } from './patterns'
import {
  allAfter,
  allBefore,
  between,
  CLAUSE_ENDS,
  CLAUSE_STARTS,
  endsClause,
  holds,
  justAfter,
  justBefore,
  leadIn,
  listFrom,
  listUpTo,
  onlySmallWords,
  overlapping,
  sameTopic,
  SENTENCE_ENDS,
  termsOf,
  type Entry,
} from './surroundings'
import { isA } from './terms'

/** The mentions that a cue turns into plans, takes away from today, or takes out altogether. */
export interface Reach {
  planned?: Mention[]
  notToday?: Mention[]
  voided?: Mention[]
}

type ReachRule = (entry: Entry, cue: Span) => Reach

const listOf = (mention: Mention | undefined | false): Mention[] => (mention ? [mention] : [])
const canBePlan = ({ wording }: Mention): boolean => wording === 'toDo' || wording === 'either'

/** What a word such as "must" or "maybe" governs. A statement further on stands by itself. */
function governed(entry: Entry, cue: Span, barriers = CLAUSE_STARTS): Mention[] {
  const first = justAfter(entry, cue, barriers)
  const gap = first ? between(entry, cue, first) : []
  // The odd word may be a verb: "must reach strength 5".
  const odd = gap.filter(term => !onlySmallWords([term]))
  const reaches =
    odd.length === 0 || (odd.length === 1 && isA(odd[0], 'plain', 'soundalike', 'able'))
  const isOwnClause = odd.length > 0 && holds(gap, 'has', 'was')
  return first?.wording !== 'stated' || (reaches && !isOwnClause) ? listFrom(entry, first) : []
}

const past: ReachRule = (entry, cue) => ({ voided: saidOfElsewhere(entry, cue, 'today') })

const otherHive: ReachRule = (entry, cue) => ({ voided: saidOfElsewhere(entry, cue, 'thisHive') })

/** An entry may open with its own hive's number. */
const hiveNumber: ReachRule = (entry, cue) => {
  const isOwn = entry.hiveNumbers?.length
    ? entry.hiveNumbers.includes(entry.terms[cue.end - 1]?.value ?? NaN)
    : entry.terms.slice(0, cue.start).every(term => isA(term, 'filler', 'the', 'is', 'pause')) &&
      !holds(entry.terms, 'thisHive')
  return isOwn ? {} : otherHive(entry, cue)
}

const origin: ReachRule = (entry, cue) => {
  const noun = allBefore(entry, cue).filter(one => one.end === cue.start && !one.work)
  // "United with hive 3, which is queenless."
  const after = justAfter(entry, cue, [...SENTENCE_ENDS, 'but', 'so', 'and', 'thisHive'])
  const described = !!after && holds(between(entry, cue, after), 'is', 'was', 'has') && after
  const named = [...overlapping(entry, cue), ...listOf(described)].filter(({ work }) => !work)
  return { voided: [...noun, ...named] }
}

const future: ReachRule = (entry, cue) => {
  const [inside] = overlapping(entry, cue)
  if (inside) return { planned: listFrom(entry, inside) }
  const before = justBefore(entry, cue)
  const standsAlone = leadIn(entry, cue).every(term => isA(term, 'filler', 'at', 'and'))
  if (endsClause(entry, cue) && !standsAlone) {
    const isDated = !!before && (canBePlan(before) || onlySmallWords(between(entry, before, cue)))
    const dated = isDated ? listUpTo(entry, before) : []
    return { planned: dated.filter(one => one === before || one.wording === 'toDo') }
  }
  const ahead = governed(entry, cue, standsAlone ? SENTENCE_ENDS : CLAUSE_ENDS)
  const planned = ahead.filter(({ wording }) => wording !== 'stated')
  // "Strength 3, next time strength 5."
  const hoped = ahead.filter(
    one =>
      one.wording === 'stated' &&
      (standsAlone || entry.mentions.some(other => other !== one && sameTopic(one, other))),
  )
  if (before?.wording === 'toDo') {
    return {
      planned: [...listUpTo(entry, before), ...planned].filter(one => one.wording === 'toDo'),
      voided: planned.filter(one => one.wording === 'either'),
      notToday: hoped,
    }
  }
  // "Put a super on next week check the queen" could be work done or a plan.
  const isTorn =
    before?.wording === 'either' && !holds(between(entry, before, cue), 'will', 'sought')
  return { planned, notToday: [...hoped, ...listOf(isTorn && before)] }
}

const day: ReachRule = (entry, cue) => {
  const nearest = overlapping(entry, cue)[0] ?? justBefore(entry, cue) ?? justAfter(entry, cue)
  const around = [...leadIn(entry, cue).slice(-8), ...entry.terms.slice(cue.end, cue.end + 2)]
  const liesAhead = nearest?.wording === 'toDo' || holds(around, 'will', 'needs')
  if (!liesAhead) return past(entry, cue)
  // "Must feed in April there were swarm cells."
  const opensRemark = isA(entry.terms[cue.end], 'subject', 'was', 'has')
  const ahead = future(entry, cue)
  return opensRemark ? { ...ahead, notToday: saidOfElsewhere(entry, cue, 'today') } : ahead
}

const intent: ReachRule = (entry, cue) => {
  const [inside] = overlapping(entry, cue)
  const reached = inside ? listFrom(entry, inside) : governed(entry, cue)
  const [first] = reached
  const gap = first && !inside ? between(entry, cue, first) : []
  // "Need more room put a super on" could be either, too.
  const isTorn = first?.wording === 'either' && !onlySmallWords(gap) && !holds(gap, 'and')
  return isTorn ? { notToday: reached } : { planned: reached }
}

/** Takes in what would follow from it, before or after: "I will feed if they are light". */
const condition: ReachRule = (entry, cue) => {
  if (overlapping(entry, cue)[0]) return {}
  const voided = governed(entry, cue, CLAUSE_ENDS)
  for (const mention of allAfter(entry, cue)) {
    if (voided.includes(mention)) continue
    const gap = between(entry, cue, mention)
    const isConsequence = gap.filter(term => isA(term, 'pause')).length === 1 && !!mention.work
    if (holds(gap, ...SENTENCE_ENDS, 'but') || (mention.wording === 'stated' && !isConsequence))
      break
    voided.push(mention)
  }
  const before = justBefore(entry, cue, [...SENTENCE_ENDS, 'but', 'so', 'and'])
  const isPlan = before?.wording === 'toDo' || holds(leadIn(entry, cue), 'will', 'future')
  return { voided: [...voided, ...listOf(isPlan && before && canBePlan(before) && before)] }
}

const doubt: ReachRule = (entry, cue) => {
  const inside = overlapping(entry, cue)
  if (inside[0]) return { voided: inside.filter(({ findings }) => findings?.queen !== 'unsure') }
  const ahead = governed(entry, cue, entry.verbLast ? SENTENCE_ENDS : CLAUSE_ENDS)
  const before = justBefore(entry, cue, SENTENCE_ENDS)
  const gap = before ? between(entry, before, cue).filter(term => !isA(term, 'pause', 'but')) : []
  const trails =
    endsClause(entry, cue) || (!ahead[0] && before?.wording === 'bare' && before.end === cue.start)
  return { voided: [...ahead, ...listOf(trails && onlySmallWords(gap) && before)] }
}

const search: ReachRule = (entry, cue) => {
  if (overlapping(entry, cue)[0]) return {}
  const before = entry.verbLast ? listUpTo(entry, justBefore(entry, cue)) : []
  const objects = before.filter(({ wording }) => wording === 'bare')
  if (objects[0]) return { voided: objects }
  return { voided: governed(entry, cue).filter(({ wording }) => wording === 'bare') }
}

const question: ReachRule = (entry, cue) => {
  if (overlapping(entry, cue)[0]) return {}
  const from = cue.start - leadIn(entry, cue).length
  return { voided: allBefore(entry, cue).filter(({ end }) => end > from) }
}

/** A denial that is itself a finding, such as "no eggs", lies inside its mention. */
const denial: ReachRule = (entry, cue) => {
  if (overlapping(entry, cue)[0]) return {}
  const isOwnDenial = ({ start }: Mention): boolean => isA(entry.terms[start], 'none', 'not')
  const deniesVerb = isA(entry.terms[cue.start], 'not')
  const [first, ...listed] = governed(entry, cue, [...CLAUSE_STARTS, 'and'])
  const gap = first ? between(entry, cue, first) : []
  const reaches =
    !!first &&
    !isOwnDenial(first) &&
    !isA(entry.terms[first.start], 'temperament', 'strength') &&
    (first.wording !== 'stated' || (onlySmallWords(gap) && !holds(gap, 'marked'))) &&
    (first.wording === 'toDo'
      ? !holds([...gap, ...termsOf(entry, first)], 'will', 'needs') || onlySmallWords(gap)
      : holds(gap, 'or') || (gap.length <= (deniesVerb ? 4 : 2) && !holds(gap, 'thing', 'brood')))

  // "Gefüttert habe ich nicht", "feeding not needed".
  const before = justBefore(entry, cue)
  const link = before ? between(entry, before, cue) : []
  const closes =
    endsClause(entry, cue) || isA(entry.terms[cue.end], 'needed', 'temperament', 'strength')
  const isInverted = entry.verbLast && holds(link, 'me', 'they')
  // "Swarm cells none added a super", "eight mites no nine one was stuck".
  const next = entry.terms[cue.end]
  const answers =
    before?.wording === 'bare' &&
    link.length === 0 &&
    !deniesVerb &&
    isA(next, 'subject', 'the', 'number', ...DONE_VERBS)
  const trails = onlySmallWords(link) && (closes || isInverted || answers)
  return {
    voided: [
      ...(reaches ? [first, ...listed.filter(one => !isOwnDenial(one))] : []),
      ...listOf(trails && before),
    ],
  }
}

/** Takes back what is then said anew. Failing that, "sorry" takes back the last thing said. */
const correction: ReachRule = (entry, cue) => {
  if (overlapping(entry, cue)[0]) return {}
  const anew = justAfter(entry, cue, SENTENCE_ENDS)
  const replaced = allBefore(entry, cue).filter(one => anew && sameTopic(one, anew))
  if (replaced[0]) return { voided: replaced }
  const takesBack = holds(termsOf(entry, cue), 'sorry', 'no')
  return { voided: listOf(takesBack && justBefore(entry, cue, [])) }
}

/** Mites on a board or in drone brood are no sample of bees. The nearer method claims a count. */
const miteDrop: ReachRule = (entry, cue) => {
  const washes = entry.terms.flatMap((term, start) =>
    isA(term, 'wash') ? { start, end: start + 1 } : [],
  )
  // Mites also "fall" out of a sugar roll.
  if (washes[0] && isA(entry.terms[cue.start], 'got')) return {}
  const distance = (one: Span, other: Span): number => {
    const gap = [...between(entry, one, other), ...between(entry, other, one)]
    return gap.length + (holds(gap, 'stop') ? 10 : 0)
  }
  const counts = entry.mentions.filter(({ findings }) => findings?.miteCount !== undefined)
  return {
    voided: counts.filter(one => washes.every(wash => distance(one, wash) > distance(one, cue))),
  }
}

/** Queen cells are swarm cells only while nothing says that they replace a queen. */
const notSwarming: ReachRule = entry => ({
  voided: entry.mentions.filter(
    one => one.findings?.swarmCells && !one.work && !holds(termsOf(entry, one), 'swarmCells'),
  ),
})

export const REACH: Record<CueKind, ReachRule> = {
  past,
  future,
  day,
  since: (entry, cue) => ({ voided: allBefore(entry, cue).filter(({ end }) => end === cue.start) }),
  origin,
  otherHive,
  hiveNumber,
  intent,
  condition,
  doubt,
  search,
  question,
  denial,
  correction,
  wrongHive: (entry, cue) => ({ voided: allBefore(entry, cue) }),
  byTheBees: (entry, cue) => ({
    voided: [...overlapping(entry, cue), justBefore(entry, cue), justAfter(entry, cue)]
      .flatMap(listOf)
      .filter(({ work }) => work?.kind === 'requeened' || work?.kind === 'cells_removed'),
  }),
  miteDrop,
  notSwarming,
}
