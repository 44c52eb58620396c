import type { Findings, Work } from '../facts'
import type { Pattern } from '../patterns'
import { isA, type Term } from '../terms'

/** What some words would mean, if they were said of this hive today. */
export interface Claim {
  findings?: Findings
  work?: Work
  /** Gives way to a finding that was said outright, as "calm" does to "temperament 3". */
  implied?: Findings
}

export type Rule = readonly [Pattern, (terms: Term[]) => Claim]

/** For words that look like a fact and are none. Matching them keeps later rules off them. */
export const nothing = (): Claim => ({})

export const finds = (findings: Findings) => (): Claim => ({ findings })

/** The last, since a keeper who corrects a number says the right one last. */
export function lastNumber(terms: Term[]): number {
  return terms.reduce((value, term) => term.value ?? value + (isA(term, 'half') ? 0.5 : 0), NaN)
}

// Lists of classes, to go between square brackets.
export const BREAKS = 'pause stop question but so subject'
export const CELLS = 'swarmCells queenCells otherCells cells'
export const FOODS = 'syrup fondant pollenFeed food'
export const TOPICS = `queen eggs brood ${CELLS} cups mites super supers broodBox ${FOODS} feeder
  nucleus temperament strength broodFrames beeFrames`
export const NOUNS = `${TOPICS} thing frames comb bees colony`
export const DONE = `added placed removed took moved filled fed destroyed marked markedHer introduced replaced
  requeened divided made united supered swarmed`
export const TO_DO = `add place remove take fill feed destroy mark introduce replace requeen divide
  make unite toSuper`
const VERBS = `${DONE} ${TO_DO} saw see seen`

export const END = '(?=[pause stop but so and] | $)'
export const LINK = '[filler still is has was today]{0,4}'
/** What may stand before a noun. */
export const DET = '[the a some another kind colour newQueen number of filler today]{0,5}'
export const NOT = 'not [filler still is has was me able today to]{0,4}'
export const FIX = '[pause stop]? ([no sorry actually] [pause stop]?){1,4} [a is it about]{0,2}'
/** After a number: it counts nothing that follows it. */
export const ALONE = `(?![plain unit period measure of outOf or half another thing frames bees
  broodFrames beeFrames supers cups] | to? number (?![kind half]{0,2} [${NOUNS} of]))`
/** After a verb: it has no object of its own. */
export const NO_OBJECT = `(?![them her] | [the a another] | [some number]? [measure ${FOODS}])`

/** What may stand between an object and the verb after it. */
export const beforeVerb = (verbLast: boolean): Pattern =>
  verbLast
    ? `([^${BREAKS} ${TOPICS} ${VERBS} thing and not none if frames comb]
        | [at with] [the a kind another number]{0,3} [thing frames comb broodFrames brood broodBox]
        | and thing){0,7}?`
    : '[filler is has was today some will needs toBe]{0,4}'
