import type { AccountData } from '@/domain/account/account'
import { PAGE_ROWS, pagesOf } from '../database/pages'
import type { Database } from '../database/tables'
import { usageOf } from '../photos/usage'
import { entitlementOf } from '../plans/entitlement'

const FORMAT_VERSION = 1

/** The rows' bodies as the inside of a JSON array, a page to a line, for `entriesIn`. */
async function* listed<Row extends { body: string }>(
  pageAfter: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<string> {
  let separator = '\n'
  for await (const rows of pagesOf(pageAfter)) {
    yield separator + rows.map(({ body }) => body).join(',')
    separator = ',\n'
  }
}

function records(db: Database, userId: string): AsyncGenerator<string> {
  return listed<{ place: string; body: string }>(last =>
    db
      .selectFrom('records')
      .select(['place', 'body'])
      .where('user_id', '=', userId)
      .where('place', '>', last?.place ?? '')
      .orderBy('place')
      .limit(PAGE_ROWS)
      .execute(),
  )
}

function olderVersions(db: Database, userId: string): AsyncGenerator<string> {
  return listed<{ key: string; write_id: string; body: string }>(last =>
    db
      .selectFrom('versions')
      .select(['key', 'write_id', 'body'])
      .where('user_id', '=', userId)
      .where(({ eb, refTuple, tuple }) =>
        eb(refTuple('key', 'write_id'), '>', tuple(last?.key ?? '', last?.write_id ?? '')),
      )
      .orderBy('key')
      .orderBy('write_id')
      .limit(PAGE_ROWS)
      .execute(),
  )
}

/** A user's `AccountData` as JSON text, in pieces: ten seasons never sit in memory at once. */
export async function* accountData(db: Database, userId: string): AsyncGenerator<string> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'created_at as createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  const heading: Omit<AccountData, 'records' | 'olderVersions'> = {
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    user: { ...user, ...(await entitlementOf(db, userId)) },
    usage: await usageOf(db, userId),
  }
  yield `${JSON.stringify(heading).slice(0, -1)},"records":[`
  yield* records(db, userId)
  yield '\n],"olderVersions":['
  yield* olderVersions(db, userId)
  yield ']}'
}
