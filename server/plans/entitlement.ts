import type { Entitlement } from '@/domain/account/account'
import type { Database } from '../database/tables'

/** From the purchase that lasts longest. It runs on every pull, so it never calls a store. */
export async function entitlementOf(db: Database, userId: string): Promise<Entitlement> {
  const running = await db
    .selectFrom('purchases')
    .select(['product', 'ends_at'])
    .where('user_id', '=', userId)
    .where(eb => eb('ends_at', 'is', null).or('ends_at', '>', new Date().toISOString()))
    .orderBy('ends_at', 'desc')
    .execute()
  const best = running.find(({ ends_at }) => ends_at === null) ?? running[0]
  return best
    ? { plan: 'pro', proSource: best.product, proExpiresAt: best.ends_at }
    : { plan: 'free', proSource: null, proExpiresAt: null }
}
