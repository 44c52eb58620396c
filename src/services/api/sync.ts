import type { AnyRecord } from '@/domain/records/record'
import {
  pullReplySchema,
  pushReplySchema,
  type PullQuery,
  type PullReply,
  type PushReply,
} from '@/domain/sync/wire'
import { request, type Http } from './http'

// A full page on a weak signal needs longer than other calls.
const PULL_DEADLINE_MS = 60_000

export interface SyncApi {
  push(body: { records: AnyRecord[]; seen?: string }): Promise<PushReply>
  pull(query: PullQuery): Promise<PullReply>
}

export function createSyncApi(http: Http): SyncApi {
  return {
    push: data => request(http, pushReplySchema, { method: 'POST', url: '/sync', data }),
    pull: params =>
      request(http, pullReplySchema, { url: '/sync', params, timeout: PULL_DEADLINE_MS }),
  }
}
