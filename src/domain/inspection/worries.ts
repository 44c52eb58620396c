import { toMetric } from '../display/units'
import type { Units } from '../records/settings'
import { readNumber } from '../typing/numbers'
import { mayBeNotifiable } from './diseases'
import type { InspectionTyped } from './form'
import { MITE_ALERT_PER_100 } from './score'
import type { Step } from './steps'
import { typedMitesPer100 } from './visitFields'

// Two full deep frames.
const LOW_STORES_KG = 5

type Worry =
  | 'queenUnseen'
  | 'noLaying'
  | 'swarmCells'
  | 'spottyBrood'
  | 'temper'
  | 'weak'
  | 'lowStores'
  | 'mites'
  | 'disease'

const isLow = (rating: number | null): boolean => rating !== null && rating <= 2

function numberIn(typed: string): number {
  const reading = readNumber(typed)
  return 'value' in reading ? reading.value : NaN
}

/** The most pressing thing in a step's answers that would make a keeper look further. */
export function worryAt(step: Step, typed: InspectionTyped, units: Units): Worry | null {
  const { queenStatus, eggsSeen, diseaseSigns } = typed
  const worries: [Step, Worry, boolean][] = [
    ['queen', 'swarmCells', !!typed.swarmCells],
    ['queen', 'noLaying', queenStatus === 'queenless'],
    ['queen', 'queenUnseen', queenStatus === 'not_seen' && !eggsSeen],
    ['broodPattern', 'noLaying', eggsSeen === false],
    ['broodPattern', 'spottyBrood', isLow(typed.broodPattern)],
    ['temperament', 'temper', isLow(typed.temperament)],
    ['bees', 'weak', isLow(typed.strength)],
    ['stores', 'lowStores', toMetric('weight', numberIn(typed.storesKg), units) < LOW_STORES_KG],
    ['mites', 'mites', (typedMitesPer100(typed) ?? 0) >= MITE_ALERT_PER_100],
    // Foulbrood has a stronger notice of its own.
    ['disease', 'disease', !!diseaseSigns?.length && !mayBeNotifiable(diseaseSigns)],
  ]
  return worries.find(([asked, , holds]) => asked === step && holds)?.[1] ?? null
}
