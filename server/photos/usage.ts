import type { Usage } from '@/domain/account'
import type { Database } from '../database/tables'

/** Nothing is counted until photos are analysed. */
export async function usageOf(_db: Database, _userId: string): Promise<Usage> {
  return { month: new Date().toISOString().slice(0, 7), aiAnalyses: 0 }
}
