import { isA, type Term } from '../terms'
import type { WordClass } from '../vocabulary'
import {
  ALONE,
  BREAKS,
  DONE,
  FIX,
  FOODS,
  lastNumber,
  nothing,
  NOUNS,
  TOPICS,
  type Claim,
  type Rule,
} from './parts'

type Scale = 'temperament' | 'strength'

const RATINGS: Record<Scale, Partial<Record<WordClass, number>>> = {
  temperament: { calm: 5, calmish: 5, calmBees: 4, testy: 2, testyBees: 2, fierce: 1 },
  strength: { strong: 5, strongish: 5, strongBees: 4, weakBees: 2, weak: 1, weakish: 1 },
}
const GRADES: Partial<Record<WordClass, number>> = { good: 4, middling: 3, bad: 2 }

function inNumbers(scale: Scale, terms: Term[]): Claim {
  const rating = lastNumber(terms.filter((_, index) => !isA(terms[index - 1], 'outOf')))
  return [1, 2, 3, 4, 5].includes(rating) ? { findings: { [scale]: rating } } : {}
}

function inWords(scale: Scale, terms: Term[]): Claim {
  const classes = terms.flatMap(term => term.classes)
  const [rating = 3] = [RATINGS[scale], GRADES].flatMap(of => classes.flatMap(one => of[one] ?? []))
  const softened = Math.min(4, Math.max(2, rating))
  return { implied: { [scale]: classes.includes('slightly') ? softened : rating } }
}

const BEING = '[is was has very slightly filler still today a]{0,6}'
const COLONY = '[bees colony they thisHive]'
const NOT_BEES = `thing queen brood cells mites super supers frames comb ${FOODS}`

/** Each scale has words that only fit bees, words that fit much else, and words that need "bees". */
function scaleRules(scale: Scale, sure: string, likely: string, vague: string): Rule[] {
  const named = `${scale} pause? [is was filler still today of at a about]{0,3}`
  const value = 'number (outOf five)?'
  // "No one got stung" corrects nothing, and "strength to be checked" is no 2.
  const closed = `(?=$ | number [${NOUNS}] | [${BREAKS} and none not needs saw will ${TOPICS} ${DONE}
    queenless checkNext today past future some very calm calmish])`
  const any = `[${sure} ${likely} ${vague}]`
  // "Packed with stores", "calm at the entrance", "hardly any bees flying".
  const qualified =
    scale === 'strength'
      ? `(colony (of bees)?)? (with [thing plain] | plain? at the? [thing plain super storey comb])
        | (?<=weak) plain`
      : 'bees? at the? thing'
  const numeric = (terms: Term[]): Claim => inNumbers(scale, terms)
  const worded = (terms: Term[]): Claim => inWords(scale, terms)
  return [
    [`${named} [number soundalike] (outOf five)? (${FIX} ${value}){1,3} ${closed}`, numeric],
    [`${named} (${value} ${FIX})? soundalike (outOf five | ${closed})`, numeric],
    [`${named} ${value} (${ALONE} | (?=[plain thing bees another supers cups]))`, numeric],
    [
      `(number outOf five [at of about soundalike] | (?<=a) number soundalike) ${scale}`,
      terms => numeric(terms.slice(0, 1)),
    ],
    [`${scale} pause? ${BEING} [good middling bad ${sure} ${likely} ${vague}]`, worded],
    [`slightly? [good middling bad] ${scale} (?!pause? [number soundalike])`, worded],
    // "The super is full of bees" and "the wasps are aggressive" are not about the colony.
    [`slightly? ${any} (?<=[${NOT_BEES} me plain feeder] [is was] ${BEING} .)`, nothing],
    [`slightly? ${any} (?=${qualified})`, nothing],
    [`${COLONY} ${BEING} ${any} (?![thing brood] | ${qualified})`, worded],
    [`slightly? ${any} (?=[kind and calm calmish strongish pause]{0,2} colony)`, worded],
    [`slightly? [${sure}] (?![thing comb])`, worded],
    [`slightly? [${likely} ${scale === 'temperament' ? vague : ''}] (?=kind? bees)`, worded],
    // "Horrible today, …" and "Packed, …" have no other subject.
    [`(?<![^stop]) very? [${vague}] (?=today? pause)`, worded],
    [
      `slightly? [${likely}] (?<![plain thing ${FOODS} it her] ${BEING} . | (?<!of) brood . | [a the] .)
        (?![plain thing brood ${FOODS} cells comb] | queen (?![seen not is was]))`,
      worded,
    ],
  ]
}

export const RATING_RULES: Rule[] = [
  ...scaleRules('temperament', 'calm testy fierce', 'calmish', 'calmBees testyBees'),
  ...scaleRules('strength', 'strong weak', 'strongish weakish', 'strongBees weakBees'),
  ['middling colony', () => ({ implied: { strength: 3 } })],
]
