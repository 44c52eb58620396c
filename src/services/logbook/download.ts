import type { PullReply } from '@/domain/sync/wire'

/** A first download under way, in records. */
export interface Download {
  received: number
  total: number
}

/** Where a download stands after a page of `count` records; null once it is over. */
export function downloadAfter(
  before: Download | null,
  count: number,
  { more, total }: Pick<PullReply, 'more' | 'total'>,
): Download | null {
  const from = total === undefined ? before : { received: 0, total }
  if (!more || !from) return null
  // Records that arrive meanwhile are not in the total.
  return from.received + count < from.total ? { ...from, received: from.received + count } : null
}
