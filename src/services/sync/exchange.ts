import pLimit from 'p-limit'
import type { AnyRecord } from '@/domain/records/record'
import { toChunks } from '@/domain/sync/chunks'
import type { PullReply, PushResult } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import type { Logbook } from '../logbook/logbook'
import { toWire } from '../logbook/logbookState'
import type { Op } from '../logbook/outbox'

const PARTITIONS_PER_STEP = 20
// Our server's verdicts on what a push holds: sending the same again would never help.
const REJECTED_CONTENT = [400, 413, 422]

// Signing in again starts a new loop while the old one's request may still be out.
const lanes = new WeakMap<Logbook, pLimit.Limit>()

/** Stored before anything that rests on it, so that a server restored later is always noticed. */
async function noteHead(logbook: Logbook, head: string): Promise<void> {
  if (head !== logbook.sync.checkpoint.seen) await logbook.sync.saveCheckpoint({ seen: head })
}

/** A push rejected as a whole is halved until the records at fault stand alone. */
async function push(logbook: Logbook, api: SyncApi, records: AnyRecord[]): Promise<PushResult[]> {
  try {
    const { results, head } = await api.push({
      records,
      seen: logbook.sync.checkpoint.seen ?? undefined,
    })
    await noteHead(logbook, head)
    return results
  } catch (error) {
    if (!(error instanceof ApiFailure && REJECTED_CONTENT.includes(error.status ?? 0))) throw error
    if (records.length <= 1) {
      return records.map(({ writeId }) => ({ writeId, status: 'rejected', reason: error.code }))
    }
    const half = Math.ceil(records.length / 2)
    const first = await push(logbook, api, records.slice(0, half))
    return [...first, ...(await push(logbook, api, records.slice(half)))]
  }
}

async function send(
  logbook: Logbook,
  api: SyncApi,
  records: AnyRecord[],
  ops: Op[],
): Promise<void> {
  await logbook.sync.acknowledge(records, await push(logbook, api, records), ops)
}

async function pushQueue(logbook: Logbook, api: SyncApi): Promise<void> {
  let ops = await logbook.sync.nextChunk(0)
  while (ops.length > 0) {
    const records = ops.flatMap(op => op.records)
    await send(logbook, api, records, ops)
    ops = await logbook.sync.nextChunk(ops.at(-1)?.number ?? Infinity)
  }
}

/** Each step is noted, so a lost signal repeats little. An unreadable partition waits for next time. */
async function resendPartitions(logbook: Logbook, api: SyncApi): Promise<void> {
  const ahead = [...logbook.sync.checkpoint.resend]
  while (ahead.length > 0) {
    const step = ahead.splice(0, PARTITIONS_PER_STEP)
    const held = await Promise.all(step.map(name => logbook.read([name]).catch(() => null)))
    const records = held.flatMap(partition => partition ?? []).map(toWire)
    for (const chunk of toChunks(records)) await send(logbook, api, chunk, [])
    const sent = new Set(step.filter((_, index) => held[index]))
    await logbook.sync.saveCheckpoint({
      resend: logbook.sync.checkpoint.resend.filter(it => !sent.has(it)),
    })
  }
}

async function pullPage(logbook: Logbook, api: SyncApi): Promise<PullReply> {
  const { cursor, seen } = logbook.sync.checkpoint
  const page = await api.pull({ since: cursor ?? undefined, seen: seen ?? undefined })
  await noteHead(logbook, page.head)
  await logbook.sync.receive(page.records, page.next, page)
  return page
}

async function pushThenPull(logbook: Logbook, api: SyncApi): Promise<PullReply> {
  await logbook.applyLeftovers()
  try {
    await resendPartitions(logbook, api)
    await pushQueue(logbook, api)
    return await pullPage(logbook, api)
  } catch (error) {
    const serverLostData = error instanceof ApiFailure && error.code === 'unknown_head'
    if (!serverLostData) throw error
    await logbook.sync.startOver()
    return pushThenPull(logbook, api)
  }
}

/**
 * Sends all that waits, then pulls one page. Call it again while the page says `more`: saves made
 * during a long download then go up between its pages.
 */
export function exchange(logbook: Logbook, api: SyncApi): Promise<PullReply> {
  const lane = lanes.get(logbook) ?? pLimit(1)
  lanes.set(logbook, lane)
  return lane(() => pushThenPull(logbook, api))
}
