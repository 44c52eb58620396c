import { countRules } from './grammar/counts'
import { DONE, TO_DO, type Claim } from './grammar/parts'
import { RATING_RULES } from './grammar/ratings'
import { sightingRules } from './grammar/sightings'
import { workRules } from './grammar/work'
import { createMatcher, type Span } from './patterns'
import { isA, type Lexicon, type Term } from './terms'
import { isWordClass, type WordClass } from './vocabulary'

/**
 * How a mention is worded: as a statement ("added a super", "strength 3"), as something to do
 * ("add a super"), in a way that could be either ("put a super on"), or with no verb ("eggs").
 */
type Wording = 'stated' | 'toDo' | 'either' | 'bare'

/** Words that name a fact. Whether it holds for this hive today is not yet known. */
export interface Mention extends Span, Claim {
  wording: Wording
}

const classesIn = (list: string): WordClass[] => list.split(/\s+/).filter(isWordClass)
export const DONE_VERBS = classesIn(DONE)
const TO_DO_VERBS = classesIn(TO_DO)
const STATING = classesIn('saw seen sawHer missedHer not is was temperament strength checkNext')

function wordingOf(terms: Term[], { work }: Claim): Wording {
  const holds = (classes: WordClass[]): boolean => terms.some(term => isA(term, ...classes))
  if (!work) return holds(STATING) ? 'stated' : 'bare'
  const verb = terms.find(term => isA(term, ...DONE_VERBS))
  if (verb) return isA(verb, ...TO_DO_VERBS) ? 'either' : 'stated'
  return !holds(TO_DO_VERBS) && holds(['on', 'off']) ? 'either' : 'toDo'
}

export function createMentionFinder(
  lexicon: Lexicon,
  verbLast: boolean,
): (terms: Term[]) => Mention[] {
  const match = createMatcher(lexicon.terms, [
    ...countRules(verbLast),
    ...workRules(verbLast),
    ...sightingRules(verbLast),
    ...RATING_RULES,
  ])
  return terms =>
    match(terms).map(({ start, end, meaning }) => {
      const words = terms.slice(start, end)
      const claim = meaning(words)
      return { start, end, ...claim, wording: wordingOf(words, claim) }
    })
}
