import type { Entitlement } from '@/domain/account'
import type { Database } from '../database/tables'

/** Every account is on the free plan until billing exists. */
export async function entitlementOf(_db: Database, _userId: string): Promise<Entitlement> {
  return { plan: 'free', proSource: null, proExpiresAt: null }
}
