import { useEffect, useEffectEvent, useRef } from 'react'
import { formPart, type FormWith } from '@/components/forms/formPart'
import type { FormPhoto, PhotosTyped } from '@/domain/inspection/visitFields'
import { useSession } from '@/hooks/useSession'
import { forgetPhotoFile } from '@/services/attachments/photoCache'

/**
 * Frees the file of a photo that is added and then taken out of the form. Gives a function that
 * frees all that were added, for a form that is thrown away. The `saved` ones are never touched.
 */
export function useAddedPhotos(
  whole: FormWith<PhotosTyped>,
  saved: readonly { id: string }[] = [],
): () => Promise<void> {
  const form = formPart(whole)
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

/**
 * For a form with no draft: leaving it frees the files that were added. Call the result just before
 * the write, so that leaving in mid-save frees none that is being stored.
 */
export function usePhotosUntilSaved(
  form: FormWith<PhotosTyped>,
  saved: readonly { id: string }[],
): () => void {
  const freePhotos = useAddedPhotos(form, saved)
  const submitted = useRef(false)
  const onLeave = useEffectEvent(() => {
    if (!submitted.current) void freePhotos()
  })
  useEffect(() => () => onLeave(), [])
  return () => {
    submitted.current = true
  }
}
