import { Logbook } from '@/services/logbook/logbook'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { deletedRecord, restoredRecord } from '@/services/writes/recordWrites'
import { aPhoto } from '@test/support/photos'
import { anInspection } from '@test/support/records'
import { dropDeletedPhotoFiles } from './deletedPhotos'
import { openQuickLog } from './quickLog/quickLogStore'

test('a deleted photo loses its files, unless Undo has kept it or it was saved again', async () => {
  const visit = anInspection({ id: 'hive' })
  const [gone, undone, savedAgain] = [1, 2, 3].map(() => deletedRecord(aPhoto(visit) as never))
  const held = new Set([gone.id, `${gone.id}.thumbnail`, undone.id, savedAgain.id])
  const photos = {
    uriOf: async name => (held.has(name) ? name : null),
    remove: async name => void held.delete(name),
  } as PhotoFiles
  const logbook = await Logbook.open(createMemoryStorage())
  const quickLog = await openQuickLog(logbook, photos)
  const photo = { id: undone.id, width: 4, height: 3 }
  await quickLog.change({
    drafts: { hive: { inspectionId: visit.id, answers: {}, touchedAt: 0, photo } },
  })
  await logbook.save([restoredRecord(savedAgain)])

  const pulled = [gone, undone, savedAgain]
  await logbook.sync.receive(pulled, '1')
  await dropDeletedPhotoFiles({ logbook, photos, quickLog }, pulled)
  expect([...held]).toEqual([undone.id, savedAgain.id])
})
