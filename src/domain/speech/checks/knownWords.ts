import { afterLast, DETERMINERS, isWeighty, PREPOSITIONS, type Check } from '../context'
import { holds } from '../surroundings'
import { isA, type Term } from '../terms'

/** Without punctuation a clause has no start, so only so many words are taken to be in it. */
const CLAUSE_LENGTH = { weighty: 7, other: 3 }

const isSetPhrase: Check = ({ words }) => isA(words[0], 'temperament', 'strength', 'checkNext')

/** "Queen seen", "saw queen" and "no eggs" are whole clauses, whatever was said before them. */
const isShorthand: Check = ({ mention, before, words: [first, second] }) =>
  !isWeighty(mention) &&
  !isA(before.at(-1), 'the', 'a') &&
  (isA(first, 'none', 'number', 'covering') ||
    (isA(first, 'queen', 'eggs') && !!second) ||
    (isA(first, 'saw') && isA(second, 'queen')))

/** "At the club", "during the heatwave". The kind of a frame or a box is no other place. */
function opensUnknownSetting([first, ...rest]: Term[]): boolean {
  if (!isA(first, ...PREPOSITIONS)) return false
  const end = rest.findIndex(term => !isA(term, ...DETERMINERS, 'plain', 'me', 'was', 'from'))
  const name = end < 0 ? rest : rest.slice(0, end)
  return holds(name, 'unknown') && !isA(rest[end], 'frames', 'broodFrames', 'unit', 'syrup')
}

/** Fails "Pete reckons they are queenless" and "room to lay eggs". */
export const followsKnownWords: Check = context => {
  if (isSetPhrase(context) || isShorthand(context)) return true
  const { mention, before } = context
  const own = mention.wording === 'stated' ? afterLast(before, 'and') : before
  const clause = own.slice(-CLAUSE_LENGTH[isWeighty(mention) ? 'weighty' : 'other'])
  return !holds(afterLast(clause, 'today', 'thisHive'), 'unknown')
}

/** Fails "At the club, we found the queen": what opens a sentence holds across its commas. */
export const isSetHere: Check = ({ sentence }) =>
  !opensUnknownSetting(sentence) || holds(sentence, 'today', 'thisHive')

/** Fails "swarm cells unlikely", "no queen problems" and "added a super to Dave's". */
export const endsInKnownWords: Check = context => {
  if (isSetPhrase(context)) return true
  const { mention, words, after } = context
  const [last, next] = [words.at(-1), after[0]]
  if (isA(next, 'unknown') && (isWeighty(mention) || isA(last, 'queen', 'eggs'))) return false
  if (isA(next, 'thing') && isA(last, 'queen') && mention.wording === 'bare') return false
  const clause = [...words, ...after]
  return !clause.slice(0, words.length + 2).some((_, at) => opensUnknownSetting(clause.slice(at)))
}
