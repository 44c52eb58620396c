// Less than this misdates nothing that a keeper would notice.
const NOTICEABLE_MS = 5 * 60_000

/**
 * How far a clock is at least ahead of the server's, or behind if negative, by what it read before
 * and after a request. A slow reply is no error, and nor is a small one.
 */
export function clockError(askedAt: number, answeredAt: number, serverTime?: string): number {
  if (!serverTime) return 0
  const time = Date.parse(serverTime)
  const error = Math.max(0, askedAt - time) + Math.min(0, answeredAt - time)
  return Math.abs(error) < NOTICEABLE_MS ? 0 : error
}
