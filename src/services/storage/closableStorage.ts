import type { KeyValue } from './keyValue'

export interface ClosableStorage extends KeyValue {
  /** Waits for the writes under way, and rejects all later ones. */
  close(): Promise<void>
}

/** Keeps a download or other late work from writing a deleted account back. */
export function closable(storage: KeyValue): ClosableStorage {
  const running = new Set<Promise<void>>()
  let closed = false
  return {
    ...storage,
    set(entries) {
      if (closed) return Promise.reject(new Error('The storage is closed'))
      const write = storage.set(entries).finally(() => running.delete(write))
      running.add(write)
      return write
    },
    async close() {
      closed = true
      await Promise.allSettled(running)
    },
  }
}
