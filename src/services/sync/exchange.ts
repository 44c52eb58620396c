import pLimit from 'p-limit'
import { clockError } from '@/domain/sync/clock'
import { PAGE_LIMIT, type PullReply } from '@/domain/sync/wire'
import { ApiFailure } from '../api/http'
import type { SyncApi } from '../api/sync'
import type { Logbook } from '../logbook/logbook'
import { paced, paceOf } from './pace'
import { noteHead, Pusher } from './pusher'

export interface PulledPage extends PullReply {
  /** How far this device's clock is ahead of the server's, or behind if negative; 0 if it is right. */
  clockErrorMs: number
}

// Signing in again starts a new loop while the old one's request may still be out.
const senders = new WeakMap<Logbook, { lane: pLimit.Limit; pusher: Pusher }>()

async function pullPage({ sync, state }: Logbook, api: SyncApi): Promise<PulledPage> {
  const { cursor: since, seen } = sync.checkpoint
  const size = paceOf(sync, 'pageSize')
  const limit = size < PAGE_LIMIT ? size : undefined
  const askedAt = Date.now()
  const page = await paced(
    sync,
    'pageSize',
    size,
    () => api.pull({ since: since ?? undefined, seen: seen ?? undefined, limit }),
    ({ records }) => records.length,
  )
  const clockErrorMs = clockError(askedAt, Date.now(), page.serverTime)
  await noteHead(sync, page.head)
  await sync.receive(page.records, page.next, { ...page, since })
  return { ...page, more: !state.getState().isComplete, clockErrorMs }
}

async function pushThenPull(logbook: Logbook, api: SyncApi, pusher: Pusher): Promise<PulledPage> {
  await logbook.applyLeftovers()
  try {
    await pusher.sendAll(api)
    const page = await pullPage(logbook, api)
    return !page.isStorageFull && pusher.resume() ? { ...page, more: true } : page
  } catch (error) {
    const serverLostData = error instanceof ApiFailure && error.code === 'unknown_head'
    if (!serverLostData) throw error
    await pusher.startOver()
    return pushThenPull(logbook, api, pusher)
  }
}

/**
 * Sends all that waits, then pulls one page. Call it again while the page says `more`: saves made
 * during a long download then go up between its pages.
 */
export function exchange(logbook: Logbook, api: SyncApi): Promise<PulledPage> {
  const sender = senders.get(logbook) ?? { lane: pLimit(1), pusher: new Pusher(logbook) }
  senders.set(logbook, sender)
  return sender.lane(() => pushThenPull(logbook, api, sender.pusher))
}
