import {
  DEFAULT_SAMPLE_BEES,
  queenEvidence,
  type Inspection,
  type QueenStatus,
} from '../records/inspection'

export const MITE_ALERT_PER_100 = 3
const MITES_HARMLESS_PER_100 = 1

const QUEEN_SHARE: Record<QueenStatus, number> = {
  seen: 1,
  eggs_only: 0.8,
  not_seen: 0.4,
  queenless: 0,
}

type MiteSample = Pick<Inspection, 'miteCount' | 'sampleBees'>
type Scored = MiteSample &
  Pick<Inspection, 'queenStatus' | 'eggsSeen' | 'broodPattern' | 'strength' | 'temperament'>

export function mitesPer100({ miteCount, sampleBees }: MiteSample): number | null {
  return miteCount == null ? null : (miteCount * 100) / (sampleBees ?? DEFAULT_SAMPLE_BEES)
}

function ratingShare(rating: number | null | undefined): number | null {
  return rating == null ? null : (rating - 1) / 4
}

function miteShare(per100: number | null): number | null {
  if (per100 === null) return null
  const share = (MITE_ALERT_PER_100 - per100) / (MITE_ALERT_PER_100 - MITES_HARMLESS_PER_100)
  return Math.min(1, Math.max(0, share))
}

interface ScorePart {
  part: 'queen' | 'broodPattern' | 'strength' | 'temperament' | 'mites'
  weight: number
  /** How much of its weight it earned, from 0 to 1. Null if it was not recorded. */
  share: number | null
}

export function scoreParts(inspection: Scored): ScorePart[] {
  const queen = queenEvidence(inspection)
  return [
    { part: 'queen', weight: 25, share: queen && QUEEN_SHARE[queen] },
    { part: 'broodPattern', weight: 20, share: ratingShare(inspection.broodPattern) },
    { part: 'strength', weight: 20, share: ratingShare(inspection.strength) },
    { part: 'temperament', weight: 10, share: ratingShare(inspection.temperament) },
    { part: 'mites', weight: 25, share: miteShare(mitesPer100(inspection)) },
  ]
}

/** The sums of the parts that were recorded. */
export function scorePoints(inspection: Scored): { earned: number; possible: number } {
  let earned = 0
  let possible = 0
  for (const { weight, share } of scoreParts(inspection)) {
    if (share === null) continue
    earned += weight * share
    possible += weight
  }
  return { earned, possible }
}

/** 0–100. Parts that were not recorded are left out and the rest rescaled; null if none was. */
export function healthScore(inspection: Scored): number | null {
  const { earned, possible } = scorePoints(inspection)
  return possible > 0 ? Math.round((earned * 100) / possible) : null
}

/** Null where it would reassure about a colony that is weakening: other parts can lift a score. */
export function scoreDirection(
  from: number,
  to: number,
  isWeakening: boolean,
): 'up' | 'down' | 'neutral' | null {
  if (to < from) return 'down'
  if (isWeakening) return null
  return to > from ? 'up' : 'neutral'
}

export type ScoreBand = 'good' | 'fair' | 'poor'

export function scoreBand(score: number): ScoreBand {
  return score >= 70 ? 'good' : score >= 40 ? 'fair' : 'poor'
}
