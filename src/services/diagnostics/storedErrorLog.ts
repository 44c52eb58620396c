import { keepLatest } from '../storage/keptValue'
import { readJson, type KeyValue } from '../storage/keyValue'
import { clearErrorLog, continueErrorLog, errorLogSchema, logged, type ErrorLog } from './errorLog'

const KEY = 'error-log'

let lastWrite: Promise<void> | undefined

/** Makes the error log outlive the app. Only the first call does anything. */
export async function storeErrorLog(storage: KeyValue): Promise<void> {
  if (lastWrite) return
  lastWrite = Promise.resolve()
  const earlier = await readJson(storage, KEY, errorLogSchema).catch(logged('reading this log'))
  const write = keepLatest<ErrorLog>(storage, KEY)
  // Logging a failure of this write would start another.
  continueErrorLog(earlier ?? [], log => (lastWrite = write(log).catch(() => {})))
}

export async function eraseErrorLog(storage: KeyValue): Promise<void> {
  clearErrorLog()
  await lastWrite
  await storage.remove([KEY])
}
