import { useQuery } from '@tanstack/react-query'
import type { PhotoSize } from '@/domain/attachments/photos'
import { findPhotoFile } from '@/services/attachments/photoCache'
import { useSession } from './useSession'

const RETRY_DOWNLOAD_MS = 15_000

/** Where a photo file on this device can be shown from; undefined until that is known. */
export function usePhotoUri(photoId: string | undefined): string | undefined {
  const { photos } = useSession()
  const { data } = useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => (photoId ? photos.uriOf(photoId) : null),
  })
  return data ?? undefined
}

interface PhotoFile {
  uri: string | undefined
  isLoading: boolean
}

/** Like `usePhotoUri`, but downloads a photo file that another device has uploaded. */
export function usePhotoFile(photoId: string, size: PhotoSize, isUploaded: boolean): PhotoFile {
  const { photos, http, logbook } = useSession()
  const mayDownload = isUploaded && !logbook.readOnly
  const { data, isLoading } = useQuery({
    queryKey: ['picture', photoId, size, mayDownload],
    queryFn: () => findPhotoFile(photos, mayDownload ? http : null, photoId, size),
    // The key changes when the upload ends, and a photo file that is showing must not blink.
    placeholderData: (previous, query) => (query?.queryKey[1] === photoId ? previous : undefined),
    retry: false,
    refetchInterval: ({ state }) => (state.error ? RETRY_DOWNLOAD_MS : false),
  })
  return { uri: data ?? undefined, isLoading }
}
