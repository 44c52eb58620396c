import type { AnyRecord } from '@/domain/records/record'
import {
  pullReplySchema,
  pushReplySchema,
  type PullQuery,
  type PullReply,
  type PushReply,
} from '@/domain/sync/wire'
import { RECORD_BYTES_LIMIT } from '@/domain/records/validate'
import { DEADLINE_MS, request, type Http } from './http'

// A request for one record cannot shrink, so it gets the time that the record needs at 8 kbit/s.
const MS_PER_BYTE = 1

export interface SyncApi {
  push(body: { records: AnyRecord[]; seen?: string }): Promise<PushReply>
  pull(query: PullQuery): Promise<PullReply>
}

export function createSyncApi(http: Http): SyncApi {
  return {
    push(body) {
      const data = { ...body, sentAt: new Date(Date.now()).toISOString() }
      const bytes = data.records.length === 1 ? JSON.stringify(data).length * 3 : 0
      const timeout = DEADLINE_MS + bytes * MS_PER_BYTE
      return request(http, pushReplySchema, { method: 'POST', url: '/sync', data, timeout })
    },
    pull(params) {
      const timeout = DEADLINE_MS + (params.limit === 1 ? RECORD_BYTES_LIMIT : 0) * MS_PER_BYTE
      return request(http, pullReplySchema, { url: '/sync', params, timeout })
    },
  }
}
