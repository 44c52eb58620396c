import type { ActionKind } from '../../records/work'
import type { Pattern } from '../patterns'
import { isA, type Term } from '../terms'
import type { WordClass } from '../vocabulary'
import {
  beforeVerb,
  BREAKS,
  CELLS,
  DET,
  DONE,
  END,
  finds,
  FOODS,
  lastNumber,
  NO_OBJECT,
  nothing,
  NOUNS,
  type Claim,
  type Rule,
} from './parts'

const MOST_BOXES = 10

const holds = (terms: Term[], ...classes: WordClass[]): boolean =>
  terms.some(term => isA(term, ...classes))

const does = (kind: ActionKind) => (): Claim => ({ work: { kind } })

const boxes =
  (kind: ActionKind) =>
  (terms: Term[]): Claim => {
    const box = terms.findIndex(term => isA(term, 'super', 'supers', 'broodBox'))
    const amount = lastNumber(terms.slice(0, Math.max(0, box)))
    const counted = Number.isInteger(amount) && amount > 1 && amount <= MOST_BOXES
    return { work: counted ? { kind, amount } : { kind } }
  }

function feeding(terms: Term[]): Claim {
  if (holds(terms, 'syrup')) return { work: { kind: 'fed', feed: 'syrup' } }
  if (holds(terms, 'fondant')) return { work: { kind: 'fed', feed: 'fondant' } }
  return { work: holds(terms, 'pollenFeed') ? { kind: 'fed', feed: 'pollen' } : { kind: 'fed' } }
}

const cutting = (terms: Term[]): Claim => ({
  work: { kind: 'cells_removed' },
  findings: holds(terms, 'swarmCells', 'queenCells') ? { swarmCells: true } : {},
})

const marking = (): Claim => ({ work: { kind: 'queen_marked' }, implied: { queen: 'yes' } })

/** Between a verb and its object. */
const THEN = `[them me thisHive future day]{0,3} (the? [bees colony])? soundalike? ${DET}`
const AMOUNT = `([about a number soundalike half measure of with kind some] | plain (?=of)){0,7}`
/** A note such as "super on" tells of work, unless it tells what the hive has. */
const NEWLY = `(?<![has is was with still the at from got plain] [a number kind some of measure]{0,4} .)`
/** After a verb: it is no noun, as in "the split". In "la diviser", "la" is no article. */
const NO_NOUN = '(?<!(?!them) [the a] kind? . | of the .)'
/** After a verb: a form of "to be" or "to have" leads it, and the keeper is not its subject. */
const STATE = '(?<=[they it bees colony thisHive brood than] [is was has]{1,2} [filler still]? .)'
/** "Put the super on the roof" only sets it down. */
const NOT_ELSEWHERE = `(?!(?<=the ${DET} .) ([at on] the kind? [plain thing] | a))`
const ON = `filler? on (?![is was has still the a comb past] | from | thisHive [is was has])`
const VERB_ALONE = `(?!${DET} [${NOUNS} plain] (?![seen not is was number]))`

/** "Added a super" and "super added". */
function eitherOrder(verbs: string, object: Pattern, verbLast: boolean): Pattern {
  const after = `${object} ${beforeVerb(verbLast)} [${verbs}] ${verbLast ? '' : NO_OBJECT}`
  // Where the verb comes last, one that follows a noun is that noun's.
  const free = verbLast ? `(?<![plain ${NOUNS}] .)` : ''
  return `[${verbs}] ${NO_NOUN} ${free} ${THEN} ${object} (?!seen) | ${after}`
}

/** "Needs a super" and "super next time". */
const wanted = (object: Pattern): Pattern =>
  `needs (?!the) ${THEN} ${object} (?![off removed remove take took] | plain ${END})
    | (?=${object}) (?<![the at of from plain] ${DET}) ${object} (?=is? needed | future)
    | (?=${object}) (?<=future pause? [a another kind filler]{0,3}) ${object} ${END}`

function boxRules(kind: ActionKind, box: Pattern, verbLast: boolean): Rule[] {
  return [
    `(${eitherOrder('added add', box, verbLast)}) ${NOT_ELSEWHERE} (?!back)`,
    `[placed place] ${THEN} ${box} ${NOT_ELSEWHERE} (filler? on | (?<!the ${DET} .) (?!off)) (?!back)`,
    `(?!supers (?!on today)) ${box} ${NEWLY} ${ON}`,
    `(?=[added add placed place needs another]) (?<=${box} [^${NOUNS}]{0,12})
      ([added add needs] them? a? another number? on? | [placed place] a? another number? on
        | another add | added number (?=today | ${END})) ${VERB_ALONE}`,
    wanted(box),
  ].map(pattern => [pattern, boxes(kind)])
}

function harvestRules(verbLast: boolean): Rule[] {
  const afterBox = `(?<=[super supers] [^${NOUNS}]{0,8} .)`
  const box = '[super supers] (of kind{0,2} thing)?'
  return [
    eitherOrder('removed remove', box, verbLast),
    `[took take] ${THEN} ${box} (filler? off | ${END})`,
    `${box} [is filler will needs today]{0,3} off`,
    `[took take removed remove] ${afterBox} [them it] some? (off | ${END})`,
    `off (?<=will [future day filler]{0,2} .) ${afterBox}`,
  ].map(pattern => [
    `(${pattern}) (?!off? back | [^stop super supers]{0,8} ([them it] | and) back)`,
    boxes('super_removed'),
  ])
}

function feedRules(verbLast: boolean): Rule[] {
  const food = `[${FOODS}]`
  const given = `[added add placed place filled fill fed feed]`
  return [
    `${given} ${THEN} ${AMOUNT} ${food} ${NOT_ELSEWHERE} (?!back${verbLast ? '| is | was' : ''}) on?`,
    `(${eitherOrder('added add placed filled fill fed feed', food, verbLast)}) ${NOT_ELSEWHERE}`,
    eitherOrder('filled fill', 'feeder', verbLast),
    // A feeder may go on empty.
    `([added add placed place] ${THEN} feeder on? | feeder ${NEWLY} on) ${AMOUNT} ${food}`,
    `${food} ${NEWLY} ${ON}`,
    `needs ${THEN} ${AMOUNT} ${food} | ${wanted(food)}`,
    `[fed feed] ${NO_NOUN} (?![the a] plain | able | back) (?<!the plain .)`,
  ].map(pattern => [pattern, feeding])
}

function cellRules(verbLast: boolean): Rule[] {
  const verbs = 'destroyed destroy removed remove'
  const afterCells = `(?<=[swarmCells queenCells otherCells] [^super supers feeder cups queen]{0,16} .)`
  return [
    // A cell that the keeper brought is no sign of swarming.
    [`[added add placed introduced introduce] ${THEN} (frames with ${DET})? queenCells`, nothing],
    [`queenCells ${beforeVerb(verbLast)} introduced ${NO_OBJECT}`, nothing],
    [eitherOrder(verbs, `[${CELLS}] kind?`, verbLast), cutting],
    [`[took take] ${THEN} [${CELLS}] off`, cutting],
    [
      `[${verbs}] ${afterCells} (?<![thing frames comb number] [filler me is]? .) ([them it] | ${VERB_ALONE})`,
      cutting,
    ],
    [`[took take] ${afterCells} [them it] some? off`, cutting],
  ]
}

function queenRules(verbLast: boolean): Rule[] {
  const gap = beforeVerb(verbLast)
  const alone = verbLast ? '' : NO_OBJECT
  const fresh = `(newQueen [kind colour marked newQueen]{0,2} queen | queen newQueen)`
  const requeening = [
    eitherOrder('introduced introduce replaced replace', 'marked? queen newQueen?', verbLast),
    `[replaced replace] her`,
    `[added placed] (?<=queen .{1,6}) [a the] newQueen number (on | ${END})`,
    `[introduced introduce] (?<=newQueen queen [^${NOUNS}]{0,10} . | queen [^${NOUNS}]{0,4} toBe .) ${VERB_ALONE}`,
    `[added add placed place] [them on]{0,2} ((a kind? | (?<!the)) queen | ${DET} ${fresh}) (?!back)`,
    `${fresh} (${gap} [added add placed] ${alone} | on (?=today) | on ${END})`,
    `needs ${THEN} (${fresh} | (?<=a) queen)`,
    `[requeened requeen] ${NO_NOUN}`,
  ]
  // "Queen seen, marked blue" tells how she looks, and "queen seen and marked" what was done.
  const markings = [
    `[marked mark] (?<![the a is was] .) [filler me future]{0,3} (her | the ${DET} queen)`,
    `[marked mark] (?<![the a is was saw] .) queen (colour | (?<=mark .) | (?=today | future) | ${END})`,
    `her [has filler]{0,3} [marked mark] | markedHer`,
    `queen (?<!saw ${DET} .) (?!is) [today filler colour has me will needs toBe]{0,4} (marked | (?<=[will needs toBe]) mark)
      (?![colour at]{0,2} (${gap} seen | number) | colour (?!today))`,
    `marked (?<=queen [^stop ${CELLS}]{0,8} and [^${BREAKS} is was still]{0,5} .) ${alone}`,
    `[marked mark] (?<=[queen her] [^${CELLS} stop]{0,10} [will needs] filler? .) ${alone}`,
    `mark (?<=[queen her] [^${CELLS} frames comb]{0,14} .) ${NO_NOUN} (?<![her colour] .) ${alone}`,
  ]
  return [
    ...requeening.map((pattern): Rule => [pattern, does('requeened')]),
    ...markings.map((pattern): Rule => [pattern, marking]),
  ]
}

/** Work, whether done or still to do: the verb's form and its clause decide that later. */
export function workRules(verbLast: boolean): Rule[] {
  const splitting = `${eitherOrder('made make', 'nucleus', verbLast)} | ${wanted('nucleus')}
    | [divided divide] ${NO_NOUN} (?<![from than] . | [thing comb frames] [is has was]? .)
      (?![is was has numbered] | me made | [the a]? [thing brood comb unit broodBox supers] | [the a] plain)`
  return [
    // What the bees did is no work of the keeper's.
    [
      `((?!them) they [has filler]{0,3} (?!swarmed) [${DONE}] | [bees colony] has filler? [requeened replaced destroyed])
        (${DET} [${CELLS} ${FOODS} queen])?`,
      nothing,
    ],
    // "They are united" and "it had been fed" tell how things stand.
    [
      `[fed united requeened divided supered] ${verbLast ? '(?<=[is was] still? .)' : STATE} (?!today | will)`,
      nothing,
    ],
    ...harvestRules(verbLast),
    ...boxRules('super_added', '[super supers]', verbLast),
    ...boxRules('brood_box_added', 'broodBox', verbLast),
    ...feedRules(verbLast),
    ...cellRules(verbLast),
    ...queenRules(verbLast),
    [splitting, does('split')],
    [`[united unite] ${NO_NOUN} (?!the? [thing frames supers])`, does('united')],
    [`swarmed today | today [is has they colony the]{0,3} swarmed`, does('swarmed')],
    [`checkNext (?![soundalike if sought])`, finds({ checkNextVisit: true })],
  ]
}
