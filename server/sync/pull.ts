import { PAGE_LIMIT, type PullQuery, type PullReply } from '@/domain/sync/wire'
import type { Database } from '../database/tables'
import { HttpError } from '../errors'
import { currentHead, requireKnownHead, stampOfHead } from './heads'

const PAGE_CHARACTERS = 1_000_000

type Page = Pick<PullReply, 'next' | 'more' | 'head' | 'total'> & { bodies: string[] }

/**
 * `<stamp>` asks for what arrived after it. `<stamp>~<position>` is a first download under way: it
 * goes on after that position, then takes what has arrived since the stamp at which it began.
 */
function readCursor(since: string): { stamp: number; position?: string } {
  const [, stamp, position] = /^(\d{1,16})(?:~([\w:./-]+))?$/.exec(since) ?? []
  if (!stamp) throw new HttpError(400, 'invalid_request', '`since` must be the last pull’s `next`.')
  return { stamp: Number(stamp), position }
}

function countThatFits(rows: readonly { body: string }[], limit: number): number {
  let size = 0
  const tooMany = rows.findIndex(({ body }) => (size += body.length) > PAGE_CHARACTERS)
  return Math.min(tooMany === -1 ? rows.length : tooMany, limit)
}

async function countRecords(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('records')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow()
  return Number(count)
}

export async function pull(db: Database, userId: string, query: PullQuery): Promise<Page> {
  await requireKnownHead(db, userId, query.seen)
  const { stamp, position } = query.since
    ? readCursor(query.since)
    : { stamp: stampOfHead(await currentHead(db, userId)), position: '' }
  const { limit = PAGE_LIMIT } = query
  const downloading = position !== undefined

  const mine = db
    .selectFrom('records')
    .select(['body', 'stamp', 'place'])
    .where('user_id', '=', userId)
    .limit(limit + 1)
  const found = await (
    downloading
      ? mine.where('place', '>', position).orderBy('place')
      : mine.where('stamp', '>', stamp).orderBy('stamp')
  ).execute()
  const rows = found.slice(0, countThatFits(found, limit))
  const cut = rows.length < found.length
  // Read after the rows, so that it covers them all.
  const head = await currentHead(db, userId)

  const last = rows.at(-1)
  const nextStamp = downloading ? stamp : (last?.stamp ?? stamp)
  return {
    bodies: rows.map(({ body }) => body),
    next: downloading && cut ? `${stamp}~${last?.place}` : String(nextStamp),
    more: cut || (downloading && stampOfHead(head) > stamp),
    head,
    total: query.since ? undefined : await countRecords(db, userId),
  }
}
