import type { Logbook } from '@/services/logbook/logbook'
import type { StoredRecord } from '@/services/logbook/logbookState'
import { hivePartition } from '@/services/logbook/partitionNames'
import { keepLatest, type KeptValue } from '@/services/storage/keptValue'
import { readJson } from '@/services/storage/keyValue'

interface DraftSlot<T> {
  stored: T | null
  /** A draft that cannot be read must not block logging, but the keeper is told. */
  unreadable: boolean
  /** Never rejects: the answers stay on screen, and Save reports a storage fault if it lasts. */
  keep: KeptValue<T | null>
}

/** Where unsaved answers wait on this device. */
export async function openDraftSlot<T>(
  { deviceOnly }: Logbook,
  key: string,
): Promise<DraftSlot<T>> {
  const stored = await readJson<T>(deviceOnly, key).catch(() => undefined)
  const write = keepLatest<T | null>(deviceOnly, key)
  return {
    stored: stored ?? null,
    unreadable: stored === undefined,
    keep: value => write(value).catch(() => {}),
  }
}

/** What a draft was saved as. A kill between a save and the clearing of its draft leaves both. */
export async function savedFromDraft(
  logbook: Logbook,
  hiveId: string,
  { inspectionId }: { inspectionId: string },
): Promise<StoredRecord[]> {
  const history = await logbook.read([hivePartition(hiveId)]).catch(() => [])
  return history.filter(({ id }) => id === inspectionId)
}
