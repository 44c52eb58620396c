import { randomUUID } from 'node:crypto'
import type { Migration } from 'kysely'
import { patchRecord } from '@/domain/records/merge'
import { recordKey, stampAfter, type AnyRecord } from '@/domain/records/record'
import { PAGE_ROWS, pagesOf } from '../database/pages'
import type { Database } from '../database/tables'
import { bytesOf } from '../storage/sizes'
import { factsPulledBack } from './fastClocks'
import { issueHead, stampAt, stampOfHead } from './heads'
import { recordIn } from './records'

interface Correction {
  before: AnyRecord
  after: AnyRecord
}

async function correctionsFor(db: Database, userId: string): Promise<Correction[]> {
  const mine = db.selectFrom('records').select(['stamp', 'body']).where('user_id', '=', userId)
  const pages = pagesOf<{ stamp: number; body: string }>(last =>
    mine
      .where('stamp', '>', last?.stamp ?? 0)
      .orderBy('stamp')
      .limit(PAGE_ROWS)
      .execute(),
  )
  const corrections: Correction[] = []
  let lastGiven = 0
  for await (const rows of pages) {
    for (const row of rows) {
      const before = recordIn(row)
      // Those of one push keep their order.
      const receivedAt = Math.max(Math.floor(row.stamp / stampAt(1)), lastGiven + 1)
      const changes = factsPulledBack(before, receivedAt)
      if (Object.keys(changes).length === 0) continue
      lastGiven = receivedAt
      const version = { updatedAt: stampAfter(before, 0), writeId: randomUUID() }
      corrections.push({ before, after: patchRecord(before, { changes }, version) })
    }
  }
  return corrections
}

/**
 * The first release stored times that had not come yet. Each becomes the time of receipt, in an
 * edit, since devices would keep their copy against an earlier stamp.
 */
export const futureTimes: Migration = {
  async up(db: Database) {
    const users = await db.selectFrom('users').select(['id', 'head', 'stored_bytes']).execute()
    for (const user of users) {
      const corrections = await correctionsFor(db, user.id)
      if (corrections.length === 0) continue
      let stamp = Math.max(stampOfHead(user.head), stampAt(Date.now()))
      let { stored_bytes } = user
      for (const { before, after } of corrections) {
        const key = recordKey(before)
        const version = { key, write_id: before.writeId, body: JSON.stringify(before) }
        await db
          .insertInto('versions')
          .values({ user_id: user.id, ...version, kept_at: stamp })
          .onConflict(conflict => conflict.doNothing())
          .execute()
        await db
          .updateTable('records')
          .set({ stamp: ++stamp, body: JSON.stringify(after) })
          .where('user_id', '=', user.id)
          .where('key', '=', key)
          .execute()
        stored_bytes += bytesOf(after)
      }
      const head = await issueHead(db, user.id, stamp)
      await db.updateTable('users').set({ head, stored_bytes }).where('id', '=', user.id).execute()
    }
  },
}
