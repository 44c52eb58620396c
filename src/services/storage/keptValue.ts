import { writeJson, type KeyValue } from './keyValue'

export interface KeptValue<T> {
  /** Resolves once this value, or a later one, is stored. */
  (value: T): Promise<void>
}

/** A writer for a value that changes fast, such as a draft: waiting writes merge into one. */
export function keepLatest<T>(storage: KeyValue, key: string): KeptValue<T> {
  let latest: T
  let running: Promise<void> = Promise.resolve()
  let queued: Promise<void> | null = null
  return value => {
    latest = value
    queued ??= running.then(() => {
      const written = writeJson(storage, key, latest)
      queued = null
      running = written.catch(() => {})
      return written
    })
    return queued
  }
}
