import { allOfType, type AnyRecord } from '@/domain/records/record'
import { forgetPhotoFile } from '@/services/attachments/photoCache'
import { notify } from '@/stores/noticeStore'
import { useSession } from './useSession'

/** Stores records as one save, then says "Saved locally". Rejects if nothing was stored. */
export function useSave(): (records: readonly AnyRecord[], text?: string) => Promise<void> {
  const { logbook, photos } = useSession()
  return async (records, text) => {
    notify({ receipt: { op: await logbook.save(records), records }, text })
    for (const { id, deletedAt } of allOfType(records, 'photo')) {
      if (deletedAt) void forgetPhotoFile(photos, id)
    }
  }
}
