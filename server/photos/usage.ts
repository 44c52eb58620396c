import type { Usage } from '@/domain/account/account'
import { analysesAllowed } from '@/domain/billing/plans'
import type { Database } from '../database/tables'
import { entitlementOf } from '../plans/entitlement'

/** Finished analyses in the current UTC month. */
export async function usageOf(db: Database, userId: string): Promise<Usage> {
  const month = new Date().toISOString().slice(0, 7)
  const { count } = await db
    .selectFrom('analyses')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('user_id', '=', userId)
    .where('counted_in', '=', month)
    .executeTakeFirstOrThrow()
  return { month, aiAnalyses: Number(count) }
}

/** The month that one more analysis would count against; null if its cap is reached. */
export async function monthWithRoom(db: Database, userId: string): Promise<string | null> {
  const { month, aiAnalyses } = await usageOf(db, userId)
  return aiAnalyses < analysesAllowed(await entitlementOf(db, userId), Date.now()) ? month : null
}
