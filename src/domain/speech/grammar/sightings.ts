import type { Pattern } from '../patterns'
import {
  beforeVerb,
  BREAKS,
  CELLS,
  DET,
  DONE,
  END,
  finds,
  LINK,
  NOT,
  nothing,
  NOUNS,
  TOPICS,
  type Rule,
} from './parts'

const ITEM = `${DET} [${NOUNS} her plain]`
/** "No", as against "none", which has no noun after it. */
const NO = '(?!them) none'
const DENIAL = `(${NO} | ${NOT} [see saw got])`
/** "No larvae or …", "no larvae, … or brood". */
const inDeniedList = (noun: Pattern): Pattern =>
  `(?=${noun}) ((?<=${DENIAL} (${ITEM} pause?){1,4} or ${DET}) ${noun}
    | (?<=${DENIAL} (${ITEM} pause?){1,2}) ${noun} (?=(pause? ${ITEM})? pause? or)
    | (?<=neither .{1,6} nor ${DET}) ${noun})`
const ALIVE = `(?![^bees thing brood colony ${CELLS} mites]{0,9} dead (?![bees thing brood mites]))`
const AFTER_QUEEN = `(?<=[queen queenless her] [^${CELLS} super broodBox]{0,16})`

function queenRules(verbLast: boolean): Rule[] {
  const gap = beforeVerb(verbLast)
  const others = `(pause? ${DET} [eggs brood thing])? (and | (?<!queen) pause) ${DET}
    [eggs brood thing ${CELLS}] (pause (?=some))?`
  const reply = `queen (${LINK} seen)? [pause question]? [sorry actually]?`
  // In "drones seen queen laying", the verb belongs to the drones.
  const saw = `((?<![plain ${NOUNS}]) saw | (?!seen) saw | saw (?=[the a her] | queen ${END}))`
  const [yes, no] = [finds({ queen: 'yes' }), finds({ queen: 'no' })]
  return [
    [`(${NOT})? [see saw] her (?<=person [^queen]{0,12})`, nothing],
    [`dead ${DET} queen (${gap} seen)?`, nothing],
    [
      `${reply} unsure (seen | ${END} | (?=[temperament strength]))
        | unsure [if me has about of filler]{0,4} (saw ${DET} [queen her] | the? queen seen)
        | unsure about the queen`,
      finds({ queen: 'unsure' }),
    ],
    [`${reply} no (?=[stop pause] | $) (?!pause? [sorry actually yes])`, no],
    [`${NOT} [see saw] ${DET} [queen her] (?!kind? plain ${END})`, no],
    [`${NOT} [see saw] ${DET} marked? queen | (?<=but) not the queen ${END}`, no],
    [
      `(${NO} ${DET} marked? queen | ${inDeniedList('queen')}) (${gap} seen | (?!${gap} [${DONE}]))`,
      no,
    ],
    [`none her | (?=missedHer) ${AFTER_QUEEN} missedHer`, no],
    [`queen (${gap} [not none] ${gap} [seen present] | ${LINK} unseen | not (?=stop))`, no],
    [`queen (?=${others} ${LINK} not seen)`, no],
    [
      `${saw} ${DET} marked? queen (?!${LINK} (not seen | unseen) | (?!subject) [is has was] | not [plain placed has]) ${ALIVE}`,
      yes,
    ],
    [`${saw} her (?![eggs brood thing]) ${ALIVE}`, yes],
    [
      `queen (?<=(?<!${NOT}) saw (${ITEM} pause?){1,3} and ${DET} queen) (?![is was has]) ${END}`,
      yes,
    ],
    [`(?=sawHer) ${AFTER_QUEEN} sawHer ${ALIVE}`, yes],
    [`queen [marked colour]{0,2} ${gap} seen ([pause question]? yes)? ${ALIVE}`, yes],
    [`(${reply} yes | queen ${LINK} present) ${ALIVE}`, yes],
    [
      `queen ${verbLast ? '' : `(?<![${DONE}] ${DET} queen)`} ${LINK} at ${DET} plain? [comb broodFrames] (?!${gap} not) ${ALIVE}`,
      yes,
    ],
    [`queen (?=${others} [filler is was some]{0,2} [seen present])`, yes],
    ['queenless (?<!was .) (?!or | plain? gone)', finds({ queenless: true })],
  ]
}

/** Eggs and cells are there if they are named, unless the words around them say otherwise. */
function presenceRules(noun: Pattern, key: 'eggsSeen' | 'swarmCells', verbLast: boolean): Rule[] {
  const gap = beforeVerb(verbLast)
  const ownObject = `(?![the of some a] ${DET} [queen ${CELLS}] | her | queen (?![seen not]))`
  const seen = verbLast ? '[seen present]' : `[seen present] ${ownObject}`
  const predicate = `(?!subject) filler? ([is has was]{1,2} [filler still]? [plain the a not] | (?!see) not plain)
    | pause me [filler them has]{1,3} not seen`
  const [there, absent] = [finds({ [key]: true }), finds({ [key]: false })]
  return [
    [
      `((${DENIAL} | not [a some of]) ${DET} ${noun} | ${inDeniedList(noun)}) (${gap} ${seen})?`,
      absent,
    ],
    [`${noun} (${gap} [not none] ${gap} ${seen} | ${LINK} unseen)`, absent],
    [
      `(sought ${DET})? ${noun} sought? [pause question but and]{0,2} [subject me is was saw filler]{0,3}
        [no none] (seen | today? ${END} | (?=[temperament strength]))`,
      absent,
    ],
    [`(?<![me able]) see ${DET} ${noun} | ${noun} ${gap} gone`, nothing],
    [`none (?<=${noun} [^${NOUNS}]{1,10} .) (seen | (?<=[saw is was] .) ${END})`, absent],
    [`saw ${DET} ${noun} (${gap} ${seen})? | ${noun} (question yes | ${gap} ${seen})`, there],
    // "Swarm cells are my worry", "room for eggs".
    [
      `${noun} (?=${predicate} | (?=unit) drop | to plain | (?<=[soundalike about] the? .))`,
      nothing,
    ],
    [noun, there],
  ]
}

/** The queen, eggs and swarm cells. */
export function sightingRules(verbLast: boolean): Rule[] {
  const cells = '[swarmCells queenCells]'
  const inside = `[^stop and but so ${TOPICS} saw frames]{0,3} [with has none]`
  return [
    ...queenRules(verbLast),
    // Eggs in a queen cup, or none in it, say nothing of the brood nest.
    [`eggs (?<=[cups ${CELLS}] ${inside} ${DET} eggs) (?<!none ${DET} eggs)`, nothing],
    [`(?=none) (?<=cups [pause but with filler]{0,3}) none ${DET} eggs (?=[at on])`, nothing],
    [`(none ${DET})? eggs at ${DET} [cups swarmCells queenCells]`, nothing],
    [`spent ${DET} ${cells} | ${cells} [is has was filler some]{0,3} spent`, nothing],
    [
      `the [kind number]{0,2} [swarmCells queenCells eggs] (?=(pause? [them the])? me [^${BREAKS}])`,
      nothing,
    ],
    ...presenceRules('eggs', 'eggsSeen', verbLast),
    ...presenceRules(cells, 'swarmCells', verbLast),
  ]
}
