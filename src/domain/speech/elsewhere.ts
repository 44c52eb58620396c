import type { Mention } from './mentions'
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

/** The word that brings the talk back from another time, or from another hive. */
type Return = 'today' | 'thisHive'

/** Where a remark that opens with the cue ends. It runs on into a sentence that begins "they". */
function remarkEnd(entry: Entry, cue: Span, back: Return): number {
  const { terms } = entry
  for (let index = cue.end; index < terms.length; index++) {
    const here = { start: index, end: index + 1 }
    if (isA(terms[index], back)) {
      // In "calm today", the return began with the mention.
      const closed = endsClause(entry, here) ? justBefore(entry, here) : undefined
      const isOwn = closed && closed !== allAfter(entry, cue)[0]
      const turned = closed && holds(between(entry, cue, closed), 'but', 'pause')
      return (overlapping(entry, here)[0] ?? (isOwn || turned ? closed : here)).start
    }
    const runsOn =
      isA(terms[index + 1], 'they', 'it') && (back === 'thisHive' || isA(terms[index + 2], 'was'))
    if (isA(terms[index], ...SENTENCE_ENDS) && !runsOn) return index
  }
  return terms.length
}

/** With no punctuation, "A last week B" could date either. These signs show that it dates B. */
function opensRemark(entry: Entry, cue: Span, before: Mention, back: Return): boolean {
  if (endsClause(entry, cue) || isA(entry.terms[cue.end], 'past', 'day', 'future')) return false
  const said = entry.terms.slice(before.start, cue.start)
  const next = entry.terms[cue.end]
  if (holds([...leadIn(entry, before, CLAUSE_STARTS).slice(-2), ...said], back)) return true
  if (back === 'thisHive' && !isA(entry.terms[cue.start - 1], 'at', 'to', 'of')) {
    if (isA(next, 'is', 'has', 'was', 'needs', 'will', 'swarmed')) return true
  }
  if (entry.verbLast && isA(next, 'has', 'was') && !isA(next, 'subject')) return true
  // "Calm last week, they are nasty today."
  if (holds(entry.terms.slice(cue.end, cue.end + 7), back)) return false
  const after = justAfter(entry, cue, CLAUSE_ENDS)
  const isRating = holds(said, 'temperament', 'strength') && !holds(said, 'was')
  const isPresent = back === 'today' && holds(said, 'is')
  if (isRating || isPresent) return !!after || isA(next, 'subject', 'the')
  const contrasts =
    !!after && !after.work && allBefore(entry, cue).some(one => sameTopic(one, after))
  const isPast = holds([...leadIn(entry, before).slice(-2), ...said], 'was', 'me')
  return contrasts && !isPast && holds(entry.terms.slice(cue.end, after.end), 'was', 'me')
}

/** The mentions that a word such as "last week" or "next door" takes to another time or hive. */
export function saidOfElsewhere(entry: Entry, cue: Span, back: Return): Mention[] {
  const inside = overlapping(entry, cue)
  const lead = leadIn(entry, cue)
  const isAfterthought =
    onlySmallWords(lead) && (!entry.terms[cue.end] || isA(entry.terms[cue.end], 'stop', 'but'))
  const before = inside[0] ?? justBefore(entry, cue, isAfterthought ? ['stop'] : CLAUSE_STARTS)
  const spared = !!before && !inside[0] && opensRemark(entry, cue, before, back)
  const behind = spared ? [] : listUpTo(entry, before)

  const end = remarkEnd(entry, cue, back)
  const ahead = allAfter(entry, cue).filter(({ start }) => start < end)
  const next = entry.terms[cue.end]
  const opens =
    spared ||
    lead.every(term => isA(term, 'filler', 'at', 'the', 'and')) ||
    isA(next, 'subject', 'was') ||
    (back === 'thisHive' && isA(next, 'is', 'has'))
  if (opens) return [...behind, ...ahead]

  // In mid-clause, it reaches only what follows closely or follows from it: "…, so I fed them".
  const from = inside[0] ?? cue
  const first = justAfter(entry, from, [...SENTENCE_ENDS, 'but'])
  const gap = first ? between(entry, from, first) : []
  // "They were weak last time, three frames of brood."
  const goesOn = holds(gap, 'so', 'and') || (holds(lead, 'was') && first?.wording === 'bare')
  const follows = goesOn
    ? !!first && !holds([...gap, ...termsOf(entry, first)], 'is')
    : !inside[0] && !holds(gap, 'pause')
  return [...behind, ...(follows ? listFrom(entry, first).filter(one => ahead.includes(one)) : [])]
}
