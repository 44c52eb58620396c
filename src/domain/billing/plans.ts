import type { Entitlement, Usage } from '../account/account'
import { activeHives, type HiveIndex } from '../hives/hiveIndex'

export type Cap = 'apiaries' | 'hives' | 'analyses'

/** What each plan allows. `hives` counts active ones, and `analyses` is for a calendar month. */
export const PLANS = {
  free: { apiaries: 1, hives: 5, analyses: 10, paidFeatures: false },
  pro: { apiaries: Infinity, hives: Infinity, analyses: Infinity, paidFeatures: true },
} as const

export const PAID_FEATURES = ['harvests', 'sales', 'winter', 'trends'] as const

export type PaidFeature = (typeof PAID_FEATURES)[number]
export type Plan = Entitlement['plan']

const NEAR_CAP = 0.8
const OFFLINE_GRACE_MS = 7 * 86_400_000

export function planAt({ plan, proExpiresAt }: Entitlement, now: number): Plan {
  return proExpiresAt && Date.parse(proExpiresAt) <= now ? 'free' : plan
}

/** Gives a phone with no signal time to hear of a renewal. A sync after a lapse ends Pro at once. */
export function planOnDevice(lastHeard: Entitlement, now: number): Plan {
  return planAt(lastHeard, now - OFFLINE_GRACE_MS)
}

export function analysesAllowed(entitlement: Entitlement, now: number): number {
  return PLANS[planAt(entitlement, now)].analyses
}

/** The server counts by UTC month. A count kept from an earlier month has started again. */
export function analysesUsed(usage: Usage | null | undefined, now: number): number {
  return usage?.month === new Date(now).toISOString().slice(0, 7) ? usage.aiAnalyses : 0
}

export function countInUse(hiveIndex: HiveIndex, cap: 'apiaries' | 'hives'): number {
  return cap === 'apiaries' ? hiveIndex.apiaries.length : activeHives(hiveIndex).length
}

/** Adding nothing is always allowed, even to an account that is over its cap. */
export function hasRoom(plan: Plan, cap: Cap, used: number, adding: number): boolean {
  return adding <= 0 || used + adding <= PLANS[plan][cap]
}

export function isNearCap(plan: Plan, cap: Cap, used: number): boolean {
  return used / PLANS[plan][cap] >= NEAR_CAP
}
