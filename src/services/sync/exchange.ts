import type { AnyRecord } from '@/domain/records/record'
import { toBatches } from '@/domain/sync/batches'
import type { PullReply } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import type { Logbook } from '../storage/logbook'
import { toWire } from '../storage/logbookState'
import type { Op } from '../storage/outbox'

const SHELVES_PER_READ = 20

/** Stored before anything that rests on it, so that a server restored later is always noticed. */
async function noteHead(logbook: Logbook, head: string): Promise<void> {
  if (head !== logbook.bookmark.seen) await logbook.moveBookmark({ seen: head })
}

async function send(
  logbook: Logbook,
  api: SyncApi,
  records: AnyRecord[],
  ops: Op[],
): Promise<void> {
  const { results, head } = await api.push({ records, seen: logbook.bookmark.seen ?? undefined })
  await noteHead(logbook, head)
  await logbook.acknowledge(records, results, ops)
}

async function pushQueue(logbook: Logbook, api: SyncApi): Promise<void> {
  let ops = await logbook.nextBatch(0)
  while (ops.length > 0) {
    const records = ops.flatMap(op => op.records)
    await send(logbook, api, records, ops)
    ops = await logbook.nextBatch(ops.at(-1)?.number ?? Infinity)
  }
}

async function pushEverything(logbook: Logbook, api: SyncApi): Promise<void> {
  const shelves = logbook.shelfNames()
  while (shelves.length > 0) {
    const records = await logbook.read(shelves.splice(0, SHELVES_PER_READ))
    for (const batch of toBatches(records.map(toWire))) await send(logbook, api, batch, [])
  }
  await logbook.moveBookmark({ resending: false })
}

async function pullPage(logbook: Logbook, api: SyncApi): Promise<PullReply> {
  const { cursor, seen } = logbook.bookmark
  const page = await api.pull({ since: cursor ?? undefined, seen: seen ?? undefined })
  await noteHead(logbook, page.head)
  await logbook.receive(page.records, page.next)
  return page
}

/**
 * Sends all that waits, then pulls one page. Call it again while the page says `more`: saves made
 * during a long download then go up between its pages. Only one call may run at a time.
 */
export async function exchange(logbook: Logbook, api: SyncApi): Promise<PullReply> {
  await logbook.fileLeftovers()
  try {
    if (logbook.bookmark.resending) await pushEverything(logbook, api)
    await pushQueue(logbook, api)
    return await pullPage(logbook, api)
  } catch (error) {
    const serverLostData = error instanceof ApiFailure && error.code === 'unknown_head'
    if (!serverLostData) throw error
    await logbook.moveBookmark({ cursor: null, seen: null, resending: true })
    return exchange(logbook, api)
  }
}
