import { ADVERBS, DETERMINERS, PREPOSITIONS, withoutLast, type Check } from '../context'
import { DONE_VERBS } from '../mentions'
import { allAfter, followOn, holds, SENTENCE_ENDS } from '../surroundings'
import { isA } from '../terms'

/** Fails "went to put a super on", "lifted the super off" and "Waben in den Brutraum gegeben". */
export const isUngoverned: Check = ({ entry, mention, isJob, before }) => {
  if (!mention.work || isJob) return true
  const lead = withoutLast(before, ...ADVERBS)
  const upToNoun = withoutLast(lead, ...DETERMINERS)
  const head = upToNoun.at(-1)
  // In "strips in super on", the "in" ends a clause.
  if (!holds(lead.slice(upToNoun.length), 'the', 'a'))
    return isA(head, 'on') || !isA(head, ...PREPOSITIONS)
  const followsVerb = !entry.verbLast && isA(head, 'plain', 'saw', ...DONE_VERBS)
  return !followsVerb && !isA(head, ...PREPOSITIONS, 'soundalike')
}

/** Fails "the two lots have merged" and "the drones are being fed". */
export const wasDoneByKeeper: Check = ({ entry, isJob, before, words, after }) => {
  if (isJob || entry.verbLast || !isA(words[0], ...DONE_VERBS)) return true
  const lead = withoutLast(before, ...ADVERBS)
  if (!isA(lead.at(-1), 'has', 'is', 'was') || holds([...lead.slice(-4), ...words], 'me'))
    return true
  const subject = withoutLast(lead, 'has', 'is', 'was', ...ADVERBS).at(-1)
  return !subject || isA(subject, 'and') || isA(after[0], 'today')
}

/** "The cells I cut out are back", "left a super on", "queen introduced on the third". */
const isEarlierWork: Check = ({ mention, before, words, after }) => {
  if (mention.wording === 'either' && holds(before.slice(-3), 'still')) return true
  const isDated = isA(after.at(-2), 'the', 'at') && isA(after.at(-1), 'another', 'number')
  const goesOn = isA(after[0], 'is', 'has', 'was', 'since') && !isA(after[0], 'subject')
  return goesOn || (isDated && !holds(words, 'super'))
}

/** "Super off, then back on", "took the super off the floor", "Brutraum mit zwei Waben erweitert". */
const leavesBoxesAsTheyWere: Check = ({ entry, mention, before, words, after }) => {
  if (mention.work?.kind === 'brood_box_added')
    return holds(words, 'with') && !holds([...before, ...words], 'a', 'another')
  if (mention.work?.kind !== 'super_removed') return false
  const stoodElsewhere = isA(words.at(-1), 'off') && isA(after[0], 'the') && !holds(after, 'colony')
  return stoodElsewhere || holds(followOn(entry, mention, SENTENCE_ENDS), 'back')
}

export const wasDoneToday: Check = context =>
  !context.mention.work ||
  context.isJob ||
  !(isEarlierWork(context) || leavesBoxesAsTheyWere(context))

/** Fails "they took the syrup in three days", "doesn't need feeding" and "they will cut the cells". */
export const isKeepersPlan: Check = ({ mention, isJob, sentence, before, words, after }) => {
  if (!isJob) return true
  const head = withoutLast(before, 'to', 'will', 'needs', 'is', ...ADVERBS).at(-1)
  const isPast =
    holds(before, 'was', 'needed') || (isA(after[0], 'was') && !isA(after[0], 'subject'))
  const wasPlan = isPast && !holds([...before, ...words], 'will', 'needs', 'future')
  if (wasPlan || isA(head, 'was', 'not')) return false
  const whole = [...sentence, ...words, ...after]
  if (mention.wording !== 'toDo') return holds(whole, 'will', 'needs', 'needed', 'future')
  return !(isA(head, 'they') && isA(before.at(-1), 'will') && !holds(words, 'needs'))
}

/** Fails "needs a super, so I put one on". */
export const isStillToDo: Check = ({ entry, mention, isJob }) => {
  if (!isJob) return true
  const [next] = allAfter(entry, mention)
  const sequel = followOn(entry, mention, []).slice(0, next && next.start - mention.end)
  return !holds(sequel, ...DONE_VERBS) || holds(sequel, 'will', 'future', 'they')
}
