import { DONE, TO_DO } from './grammar/parts'
import { createMatcher, type Matcher, type Pattern } from './patterns'
import type { Lexicon } from './terms'

/** Words that take what is near them away from this hive today. */
export type CueKind =
  | 'past'
  | 'future'
  /** A weekday or a month, which may lie behind or ahead. */
  | 'day'
  /** "From last week" and "since Friday" date only what stands just before them. */
  | 'since'
  /** A hive that gave or took something. */
  | 'origin'
  | 'otherHive'
  | 'hiveNumber'
  | 'intent'
  | 'condition'
  | 'doubt'
  | 'search'
  | 'question'
  | 'denial'
  | 'correction'
  | 'wrongHive'
  | 'byTheBees'
  | 'miteDrop'
  | 'notSwarming'

const DESCRIBED = '[strong strongish strongBees weak weakish weakBees fierce testy colour]'
const HIVE_NUMBER = `(colony numbered? | numbered) number
  (?![kind half]? [frames broodFrames beeFrames mites supers measure period outOf swarmCells queenCells])`
const OTHER_HIVE = `((the | a)? ${DESCRIBED}? colony? otherHive | (?<!is) the ${DESCRIBED} colony)`
const SOME_TIME = '[a some number about of]{0,3} period'
const PAST = `(past | ${SOME_TIME} ago | ago ${SOME_TIME})`

const CUES: [Pattern, CueKind | null][] = [
  [`[from of since] the? (${PAST} | day) (?!(?<=of .) subject was) | since ${SOME_TIME}`, 'since'],
  // A comparison leaves the talk on this hive today.
  [`than [at the of]{0,2} (${PAST} | day | ${OTHER_HIVE} | ${HIVE_NUMBER})`, null],
  [`[with from] (${OTHER_HIVE} | a ${DESCRIBED} colony | the? ${HIVE_NUMBER})`, 'origin'],
  [PAST, 'past'],
  // "At the spring inspection they were weak."
  ['(?<![^stop question]) at the [kind another of]{0,2} plain (?=pause? subject? was)', 'past'],
  // "Since I split them", "I had fed them".
  [`than (?=me) | (?<=me) was (?=filler? [${DONE}])`, 'doubt'],
  ['themselves', 'byTheBees'],
  [`future | needed | within ${SOME_TIME}`, 'future'],
  ['day', 'day'],
  [OTHER_HIVE, 'otherHive'],
  // "Dave's hive".
  ['plain (?=is) has [colony bees]', 'otherHive'],
  [`(?<!${DESCRIBED} | [comb frames]) ${HIVE_NUMBER}`, 'hiveNumber'],
  ['if', 'condition'],
  ['[doubt unsure]', 'doubt'],
  [`[will needs] | toBe (?=[${TO_DO}])`, 'intent'],
  ['sought', 'search'],
  ['[question asks]', 'question'],
  // A question without its mark begins with the verb.
  ['(?<![^stop question]) (?!subject) is (?=[the it they thisHive])', 'doubt'],
  ['wrongHive', 'wrongHive'],
  ['(no pause?)? ([sorry actually] pause?){1,3} (no pause)? | no pause', 'correction'],
  ['[not none]', 'denial'],
  ['drop', 'miteDrop'],
  ['(?<![not none] a?) [notSwarming otherCells]', 'notSwarming'],
]

export function createCueFinder(lexicon: Lexicon): Matcher<CueKind | null> {
  return createMatcher(lexicon.terms, CUES)
}
