import type { Label } from '../records/harvests'

const GRAMS_PER_OUNCE = 28.349523125
const US_FIGURE_MM = 25.4 / 8

/** A label whose weight may not be typed yet. */
export type LabelDraft = Omit<Label, 'netWeight'> & { netWeight: number | null }

export interface LabelWords {
  bestBefore: (date: string) => string
  origin: (country: string) => string
}

export interface LabelText {
  name: string
  details: string[]
  weight: string
  /** The least height that the weight's figures may have. */
  figureMm: number
}

function euFigureMm(grams: number): number {
  if (grams <= 50) return 2
  if (grams <= 200) return 3
  return grams <= 1000 ? 4 : 6
}

function weightOf({
  netWeight,
  weightUnit,
  market,
}: LabelDraft): Pick<LabelText, 'weight' | 'figureMm'> {
  const exact = (netWeight ?? 0) * (weightUnit === 'oz' ? GRAMS_PER_OUNCE : 1)
  const grams = Math.round(exact)
  const ounces = weightUnit === 'oz' ? netWeight : Number((exact / GRAMS_PER_OUNCE).toFixed(1))
  // Always grams, so that no decimal mark can be misread in another country.
  const weight = market === 'us' ? `NET WT ${ounces} OZ (${grams} g)` : `${grams} g`
  return {
    weight: netWeight === null ? '' : weight,
    figureMm: market === 'us' ? US_FIGURE_MM : euFigureMm(grams),
  }
}

/** The market sets the wording, never the keeper's display units. */
export function labelText(label: LabelDraft, number: string | null, words: LabelWords): LabelText {
  const [year, month, day] = label.bestBefore?.split('-') ?? []
  const date = (label.market === 'us' ? [month, day, year] : [day, month, year]).join('/')
  const details = [
    label.region,
    label.country && words.origin(label.country),
    [label.producerName, label.producerAddress].filter(Boolean).join(', '),
    label.bestBefore && words.bestBefore(date),
    number && `L${number}`,
  ]
  return {
    name: label.productName,
    details: details.flatMap(line => line || []),
    ...weightOf(label),
  }
}
