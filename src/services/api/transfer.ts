import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios'

const SILENCE_MS = 60_000
// Bytes count as sent once the system has buffered them, and may still take this long to leave.
const MOST_BUFFERED_BYTES = 1_000_000
const SLOWEST_BYTES_PER_MS = 2

/** Makes a request with a large body or reply. It has no deadline for as long as it moves. */
export function whileMoving<T>(
  send: (config: AxiosRequestConfig) => Promise<T>,
  transfer = new AbortController(),
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined
  let hasEnded = false

  function allow(extraMs: number): void {
    clearTimeout(timer)
    if (!hasEnded) timer = setTimeout(() => transfer.abort(), SILENCE_MS + extraMs)
  }

  const startedAt = Date.now()
  function onUploadProgress({ loaded }: AxiosProgressEvent): void {
    const unsent = loaded - (Date.now() - startedAt) * SLOWEST_BYTES_PER_MS
    allow(Math.max(0, Math.min(unsent, MOST_BUFFERED_BYTES)) / SLOWEST_BYTES_PER_MS)
  }

  allow(0)
  const config = { timeout: 0, signal: transfer.signal, onUploadProgress }
  return send({ ...config, onDownloadProgress: () => allow(0) }).finally(() => {
    hasEnded = true
    clearTimeout(timer)
  })
}
