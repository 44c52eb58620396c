import { formPart, type FormWith } from '@/components/forms/formPart'
import type { PhotosTyped } from '@/domain/inspection/visitFields'
import { i18n } from '@/lib/i18n'
import { keepPhoto, type Shot } from '@/services/device/camera'
import { logError, logged } from '@/services/diagnostics/errorLog'
import type { PhotoFiles } from '@/services/storage/photoFiles'
import { notify } from '@/stores/noticeStore'

const tell = (text: string): void => notify({ failed: true, text })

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
    if (shots.includes('denied')) tell(i18n.t('quickLog.failure.cameraDenied'))
    let failed = 0
    for (const { uri } of shots.filter(shot => typeof shot !== 'string')) {
      const photo = await keepPhoto(files, uri).catch(logged('keeping a photo', null))
      if (photo)
        form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true })
      else failed++
    }
    const total = shots.length
    if (failed > 0) {
      tell(
        i18n.t(total > 1 ? 'inspection.photosUnreadable' : 'quickLog.failure.photo', {
          failed,
          total,
        }),
      )
    }
  } catch (error) {
    logError('choosing photos', error)
    return form.setValue('photoWork', 'lost')
  }
  form.setValue('photoWork', 'idle', { shouldValidate: true })
}
