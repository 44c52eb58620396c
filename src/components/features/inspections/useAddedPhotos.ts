import { useEffect, useEffectEvent } from 'react'
import type { FormPhoto } from '@/domain/inspection/form'
import { useSession } from '@/hooks/useSession'
import { forgetPhotoFile } from '@/services/attachments/photoCache'
import type { InspectionForm } from './inspectionForm'

/**
 * Frees the file of a photo that is added and then taken out of the form. Gives a function that
 * frees all that were added, for a form that is thrown away. The `saved` ones are never touched.
 */
export function useAddedPhotos(
  form: InspectionForm,
  saved: readonly { id: string }[] = [],
): () => Promise<void> {
  const { photos: files } = useSession()

  async function free(photos: readonly FormPhoto[]): Promise<void> {
    const added = photos.filter(({ id }) => !saved.some(photo => photo.id === id))
    await Promise.all(added.map(({ id }) => forgetPhotoFile(files, id)))
  }
  const onDropped = useEffectEvent(free)

  useEffect(() => {
    let held = form.getValues('photos')
    return form.subscribe({
      name: 'photos',
      formState: { values: true },
      callback({ values: { photos } }) {
        void onDropped(held.filter(({ id }) => !photos.some(photo => photo.id === id)))
        held = photos
      },
    })
  }, [form])

  return () => free(form.getValues('photos'))
}
