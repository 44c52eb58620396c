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

/** 0–100. Parts that were not recorded are left out and the rest rescaled; null if none was. */
export function healthScore(inspection: Scored): number | null {
  const queen = queenEvidence(inspection)
  const parts: [weight: number, share: number | null][] = [
    [25, queen && QUEEN_SHARE[queen]],
    [20, ratingShare(inspection.broodPattern)],
    [20, ratingShare(inspection.strength)],
    [10, ratingShare(inspection.temperament)],
    [25, miteShare(mitesPer100(inspection))],
  ]
  let earned = 0
  let possible = 0
  for (const [weight, share] of parts) {
    if (share === null) continue
    earned += weight * share
    possible += weight
  }
  return possible > 0 ? Math.round((earned * 100) / possible) : null
}

export type ScoreBand = 'good' | 'fair' | 'poor'

export function scoreBand(score: number): ScoreBand {
  return score >= 70 ? 'good' : score >= 40 ? 'fair' : 'poor'
}
