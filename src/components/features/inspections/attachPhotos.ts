import { formPart, type FormWith } from '@/components/forms/formPart'
import type { PhotosTyped } from '@/domain/inspection/visitFields'
import { i18n } from '@/lib/i18n'
import { keepPhoto, type Shot } from '@/services/device/camera'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { notify } from '@/stores/noticeStore'

/** Adds what the camera or the library gives to the form, once each photo file is safe on the device. */
export async function attachPhotos(
  whole: FormWith<PhotosTyped>,
  files: PhotoFiles,
  getShots: () => Promise<Shot | Shot[]>,
): Promise<void> {
  const form = formPart(whole)
  // The draft keeps this, because Android may kill the app while the camera is open.
  form.setValue('photoWork', 'choosing')
  try {
    const shots = [await getShots()].flat()
    form.setValue('photoWork', 'keeping')
    for (const shot of shots) {
      if (shot === 'denied') notify({ failed: true, text: i18n.t('quickLog.failure.cameraDenied') })
      if (typeof shot === 'string') continue
      const photo = await keepPhoto(files, shot.uri)
      form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true })
    }
  } catch {
    notify({ failed: true, text: i18n.t('quickLog.failure.photo') })
  }
  form.setValue('photoWork', 'idle', { shouldValidate: true })
}
