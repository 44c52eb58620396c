import { honeyTypesOf } from '@/domain/harvests/batches'
import { shownToBuyers } from '@/domain/labels/published'
import { liveOfType } from '@/domain/records/record'
import { SETTINGS_ID } from '@/domain/records/settings'
import type { Database } from '../database/tables'
import { findRecords, recordIn } from '../sync/records'
import { TOKEN_PATTERN } from './publicTokens'

/** All that a buyer may see of a batch. */
export interface Provenance {
  number: string
  honeyTypes: string[]
  /** `YYYY-MM`, oldest first. */
  months: string[]
  producer?: string
  region: string
  country: string
}

export async function findProvenance(db: Database, token: string): Promise<Provenance | null> {
  if (!TOKEN_PATTERN.test(token)) return null
  const batch = await db
    .selectFrom('batch_tokens as t')
    .innerJoin('batch_numbers as n', join =>
      join.onRef('n.user_id', '=', 't.user_id').onRef('n.batch_id', '=', 't.batch_id'),
    )
    .select(['n.user_id', 'n.batch_id', 'n.number'])
    .where('t.token', '=', token)
    .executeTakeFirst()
  if (!batch) return null

  const { user_id, batch_id, number } = batch
  const rows = await db
    .selectFrom('batch_harvests as h')
    .innerJoin('records as r', join =>
      join.onRef('r.user_id', '=', 'h.user_id').onRef('r.key', '=', 'h.key'),
    )
    .select('r.body')
    .where('h.user_id', '=', user_id)
    .where('h.batch_id', '=', batch_id)
    .execute()
  const harvests = liveOfType(rows.map(recordIn), 'harvest')
  const keys = [`batch/${batch_id}`, `label/${batch_id}`, `settings/${SETTINGS_ID}`]
  const own = [...(await findRecords(db, user_id, keys)).values()]
  if (harvests.length === 0 && liveOfType(own, 'batch').length === 0) return null

  const { producerName, region, country } = shownToBuyers(liveOfType(own, 'label')[0]?.data)
  const keeperName = liveOfType(own, 'settings')[0]?.data.keeperName ?? undefined
  return {
    number,
    honeyTypes: honeyTypesOf(harvests),
    months: [...new Set(harvests.map(({ data }) => data.at.slice(0, 7)))].sort(),
    // The keeper's name is public only once it is on a printed label.
    producer: producerName ?? keeperName,
    region,
    country,
  }
}
