import { useQuery } from '@tanstack/react-query'
import { useSession } from './useSession'

/** Where a picture on this device can be shown from; undefined until that is known. */
export function usePhotoUri(photoId: string | undefined): string | undefined {
  const { photos } = useSession()
  const { data } = useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => (photoId ? photos.uriOf(photoId) : null),
  })
  return data ?? undefined
}
