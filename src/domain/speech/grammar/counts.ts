import { isA, type Term } from '../terms'
import {
  ALONE,
  beforeVerb,
  DET,
  FIX,
  lastNumber,
  LINK,
  NO_OBJECT,
  nothing,
  TOPICS,
  type Claim,
  type Rule,
} from './parts'

const MOST_FRAMES = 60
const MOST_MITES = 999

/** Not the end of a range ("five or six"), though it may follow a number that is spoken for. */
const NO_RANGE = `(?<!(?<![temperament strength comb colony numbered outOf] [is pause]?) number)
  (?<!number [or to outOf of] | [from bound])`
const COUNT = `(?=[number soundalike]) ${NO_RANGE}
  ((number ${FIX}){0,2} number | (?<![plain moved]) soundalike) half?`
const CORRECTED = `(${FIX} number half? (frames (?![of kind brood thing bees]) | ${ALONE}))?`
const ROUGHLY = '[about filler still a some kind today]{0,3}'
const FRAMES = '[kind strongish]{0,2} frames half?'

const frames =
  (key: 'broodFrames' | 'framesBees') =>
  (terms: Term[]): Claim => {
    const count = lastNumber(terms)
    // "Brood in all stages" has eggs among them.
    const eggs = terms.some(term => isA(term, 'eggs')) && { eggsSeen: true }
    return { findings: { ...(count <= MOST_FRAMES && { [key]: count }), ...eggs } }
  }

function frameRules(key: 'broodFrames' | 'framesBees', noun: string, compound: string): Rule[] {
  const of = '[of with covering is filler kind]{0,4}'
  return [
    `${COUNT} (${FRAMES} ${of} ${noun} | [kind covering]{0,2} ${compound}) ${CORRECTED}`,
    `(?=number) (?<=[frames beeFrames broodFrames] .{0,6}) ${COUNT} [of with]{1,2} kind? ${noun}`,
    `${noun} kind? ${LINK} [at covering]{1,2} ${ROUGHLY} ${COUNT}
      ((${FRAMES} | ${compound}) (?!of kind? [thing brood]) ${CORRECTED} | (?<=number) (of them | ${ALONE}))`,
    `(${compound} | frames of ${noun}) pause? ${LINK} (?=number) ${COUNT} ${ALONE}`,
    `${noun} pause? ${ROUGHLY} ${COUNT} ${FRAMES} (?![of with covering thing brood bees plain kind])`,
  ].map(pattern => [pattern, frames(key)])
}

function mites(terms: Term[]): Claim {
  const miteCount = lastNumber(terms)
  return Number.isInteger(miteCount) && miteCount <= MOST_MITES ? { findings: { miteCount } } : {}
}

function sample(terms: Term[]): Claim {
  const sampleBees = lastNumber(terms)
  const isSample = Number.isInteger(sampleBees) && sampleBees >= 100 && sampleBees <= 1000
  return isSample ? { findings: { sampleBees } } : {}
}

const WASHED = `(?<=wash ([^${TOPICS}] | mites){0,10})`
const RESULT = '[pause is was has got filler about today and me of at with a it measure bees]{0,7}'

const MITE_RULES: Rule[] = [
  // Mites that were only noticed are no count.
  [`(?=saw) (?!got | ${WASHED}) saw ${DET} mites`, nothing],
  [`number (?!${WASHED}) mites (at [the a some]{0,2} [bees thing comb] | (?!got) seen)`, nothing],
  [`(?=number | soundalike (?<=got filler? .)) ${COUNT} kind? mites ${CORRECTED}`, mites],
  [
    `wash (soundalike mites)? made? ${RESULT} (?=number) ${COUNT} (?!mites) (${ALONE} | (?=outOf))`,
    mites,
  ],
  [
    `mites (?<!none .) [is was got filler about today of at]{0,3} (?=number) ${COUNT} (?![${TOPICS}]) (${ALONE} | (?=outOf))`,
    mites,
  ],
  [
    `(?=none) ${WASHED} none mites | wash ${RESULT} clean
      | none mites (?=[filler seen got]{0,2} [at from with] [the a]? wash)`,
    () => ({ findings: { miteCount: 0 } }),
  ],
  [`[at outOf from] (?<=[mites number] .) [a the about]{0,2} number (bees | ${ALONE})`, sample],
]

/** Frames and mites. */
export function countRules(verbLast: boolean): Rule[] {
  const handled = '[added add placed place removed remove took take moved introduced needs]'
  const contents = `(${FRAMES} [of with]? ${DET} [brood eggs bees] | broodFrames (with ${DET} eggs)?)
    (kind? [and with] ${DET} [brood eggs bees])?`
  const handledAfter = verbLast ? handled : `${handled} ${NO_OBJECT} (?![super supers number])`
  return [
    // Frames that came or went are not what the hive holds.
    [
      `${handled} [them with on off at me]{0,3} (${DET} queen [and with])? ${DET} soundalike? ${contents}`,
      nothing,
    ],
    [
      `[number a] ${contents} (${beforeVerb(verbLast)} (?!needs) ${handledAfter} | (?=from | to [a the colony] | another than))`,
      nothing,
    ],
    [`number (?<=(made ${DET} nucleus | divided) [^stop]{0,9} .) ${contents}`, nothing],
    [`number ${contents} at the storey`, nothing],
    ...frameRules('broodFrames', 'brood', 'broodFrames'),
    ...frameRules('framesBees', 'bees', 'beeFrames'),
    [
      `covering [they filler today still]{0,3} at? ${ROUGHLY} ${COUNT} (${FRAMES} | beeFrames) (?![of with] brood)
        | ${COUNT} (covering frames | frames [is filler kind good]{0,2} covering (?![with at of]))`,
      frames('framesBees'),
    ],
    ...MITE_RULES,
  ]
}
