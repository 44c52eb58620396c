import type { Label } from '../records/harvests'
import type { LabelFacts } from './facts'
import { weightStatement, type WeightStatement } from './netWeight'

/** A label with its facts filled in, whose weight may not be typed yet. */
export type LabelDraft = Omit<Label, 'netWeight'> & LabelFacts & { netWeight: number | null }

export interface LabelWords {
  bestBefore: (date: string) => string
  origin: (country: string) => string
}

export interface LabelText {
  name: string
  /** Where it is from, who made it, and its dates. Each one's phrases share a line if they fit. */
  details: string[][]
  weight: WeightStatement
}

const NO_WEIGHT: WeightStatement = { phrases: [''], figureMm: 4, clearMm: 1 }

/** The market sets the wording, never the keeper's display units. */
export function labelText(label: LabelDraft, number: string | null, words: LabelWords): LabelText {
  const { market, netWeight, weightUnit } = label
  const [year, month, day] = label.bestBefore?.split('-') ?? []
  const date = (market === 'us' ? [month, day, year] : [day, month, year]).join('/')
  const details = [
    [label.region, label.country && words.origin(label.country)],
    [label.producerName, label.producerAddress],
    [label.bestBefore && words.bestBefore(date), number && `L${number}`],
  ]
  return {
    name: label.productName,
    details: details
      .map(phrases => phrases.flatMap(phrase => phrase?.trim() || []))
      .filter(phrases => phrases.length > 0),
    weight: netWeight === null ? NO_WEIGHT : weightStatement(market, { netWeight, weightUnit }),
  }
}
