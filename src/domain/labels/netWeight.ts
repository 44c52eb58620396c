import type { Label } from '../records/harvests'

const GRAMS_PER_OUNCE = 28.349523125
const OUNCES_PER_POUND = 16
const INCH_MM = 25.4

type Weight = Pick<Label, 'netWeight' | 'weightUnit'>

export interface WeightStatement {
  /** A line may break only between these. */
  phrases: string[]
  /** The least height that its figures may have. */
  figureMm: number
  /** How far other text must stay above it. */
  clearMm: number
  /** Set where the law also says where on the label it stands. */
  hasSetPlace?: boolean
}

/** Whole grams, or ounces to a tenth. */
function weightIn(unit: Weight['weightUnit'], { netWeight, weightUnit }: Weight): number {
  if (unit === weightUnit) return netWeight
  if (unit === 'g') return Math.round(netWeight * GRAMS_PER_OUNCE)
  return Number((netWeight / GRAMS_PER_OUNCE).toFixed(1))
}

/** In the other unit. 500 g are 17.64 oz, because 17.6 oz would be printed as 499 g. */
export function converted(weight: Weight): number {
  if (weight.weightUnit === 'oz') return weightIn('g', weight)
  const netWeight = weightIn('oz', weight)
  const isExact = weightIn('g', { netWeight, weightUnit: 'oz' }) === weight.netWeight
  return isExact ? netWeight : Number((weight.netWeight / GRAMS_PER_OUNCE).toFixed(2))
}

function euStatement(grams: number): WeightStatement {
  const figureMm = grams <= 50 ? 2 : grams <= 200 ? 3 : grams <= 1000 ? 4 : 6
  // Always grams, so that no decimal mark can be misread in another country.
  return { phrases: [`${grams} g`], figureMm, clearMm: 1 }
}

/** 21 CFR 101.7: ounces alone under 1 lb, ounces and pounds under 4 lb, then pounds alone. */
function usPhrases(ounces: number, grams: number): string[] {
  const oz = (amount: number): string => `${Number(amount.toFixed(2))} OZ`
  const pounds = Math.floor(ounces / OUNCES_PER_POUND)
  const rest = ounces % OUNCES_PER_POUND
  const inPounds = rest ? `${pounds} LB ${oz(rest)}` : `${pounds} LB`
  if (pounds === 0) return [`NET WT ${oz(ounces)}`, `(${grams} g)`]
  if (pounds < 4) return [`NET WT ${oz(ounces)}`, `(${inPounds}) ${grams} g`]
  return [`NET WT ${inPounds}`, `(${grams} g)`]
}

function usStatement(ounces: number, grams: number): WeightStatement {
  // The size goes by the jar's front panel, which passes 25 square inches at a quart, or 3 lb.
  const figureMm = INCH_MM * (ounces < 3 * OUNCES_PER_POUND ? 1 / 8 : 3 / 16)
  return { phrases: usPhrases(ounces, grams), figureMm, clearMm: figureMm, hasSetPlace: true }
}

export function weightStatement(market: Label['market'], weight: Weight): WeightStatement {
  const grams = Math.round(weightIn('g', weight))
  return market === 'us' ? usStatement(weightIn('oz', weight), grams) : euStatement(grams)
}
