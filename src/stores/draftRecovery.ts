import type { z } from 'zod'
import { logged } from '@/services/diagnostics/errorLog'
import type { Logbook } from '@/services/logbook/logbook'
import type { StoredRecord } from '@/services/logbook/logbookState'
import { hivePartition } from '@/services/logbook/partitionNames'
import { keepLatest, type KeptValue } from '@/services/storage/keptValue'
import { readJson, type KeyValue } from '@/services/storage/keyValue'

const DRAFTED_TYPES = ['inspection', 'action', 'job', 'photo']

interface DraftSlot<T> {
  stored: T | null
  /** A draft that cannot be read must not block logging, but the keeper is told. */
  unreadable: boolean
  /** Never rejects: the answers stay on screen, and Save reports a storage fault if it lasts. */
  keep: KeptValue<T | null>
}

/**
 * Where unsaved answers wait on this device. If the read fails, it is tried again before anything
 * is written over them, and what it then finds goes to `onFound`.
 */
export async function openDraftSlot<T>(
  { deviceOnly }: Logbook,
  key: string,
  outline: z.ZodType,
  onFound?: (stored: T) => void,
): Promise<DraftSlot<T>> {
  const read = (): Promise<T | null | undefined> =>
    readJson(deviceOnly, key, outline as z.ZodType<T>).catch(logged('reading a draft'))
  const stored = await read()
  let unread = stored === undefined
  const guarded: KeyValue = {
    ...deviceOnly,
    async set(entries) {
      const found = unread && (await read())
      unread = false
      if (found) onFound?.(found)
      await deviceOnly.set(entries)
    },
  }
  const write = keepLatest<T | null>(guarded, key)
  return {
    stored: stored ?? null,
    unreadable: stored === undefined,
    keep: value => write(value).catch(logged('keeping a draft')),
  }
}

/** What a draft was saved as. A kill between a save and the clearing of its draft leaves both. */
export async function savedFromDraft(
  logbook: Logbook,
  hiveId: string,
  { inspectionId, photo }: { inspectionId: string; photo?: { id: string } },
): Promise<StoredRecord[]> {
  const history = await logbook.read([hivePartition(hiveId)]).catch(logged('checking a draft', []))
  // Weather and analyses take the id of what they describe, but no draft writes them.
  return history.filter(
    ({ type, id }) =>
      DRAFTED_TYPES.includes(type) && (id.split(':')[0] === inspectionId || id === photo?.id),
  )
}
