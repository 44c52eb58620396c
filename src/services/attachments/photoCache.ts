import pLimit from 'p-limit'
import type { PhotoSize } from '@/domain/attachments/photos'
import type { Http } from '../api/http'
import { downloadPhoto } from '../api/photos'
import type { PhotoFiles } from '../storage/photoFiles'

// Leaves connections free for syncing while a long timeline loads.
const thumbnailTurns = pLimit(2)

const thumbnailName = (photoId: string): string => `${photoId}.thumbnail`

/** Where a photo file can be shown from. With `http`, one that is not here is downloaded and kept. */
export async function findPhotoFile(
  files: PhotoFiles,
  http: Http | null,
  photoId: string,
  size: PhotoSize,
): Promise<string | null> {
  const name = size === 'full' ? photoId : thumbnailName(photoId)
  const held = (await files.uriOf(name)) ?? (await files.uriOf(photoId))
  if (held || !http) return held
  const download = (): Promise<ArrayBuffer> => downloadPhoto(http, photoId, size)
  await files.write(name, await (size === 'full' ? download() : thumbnailTurns(download)))
  return files.uriOf(name)
}

/** Never rejects: a leftover file costs only space. */
export async function forgetPhotoFile(files: PhotoFiles, photoId: string): Promise<void> {
  await Promise.allSettled([files.remove(photoId), files.remove(thumbnailName(photoId))])
}
