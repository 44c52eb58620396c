import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import type { PhotoFiles } from '../storage/photoFiles'
import { newId } from './random'

export { choosePhotos } from './photoLibrary'

const LONGEST_SIDE = 2048

export interface KeptPhoto {
  id: string
  width: number
  height: number
}

/** A photo file in the purgeable cache, as the camera or the library gave it. */
export type Shot = { uri: string } | 'cancelled' | 'denied'

const firstShot = (result: ImagePicker.ImagePickerResult): Shot => result.assets?.[0] ?? 'cancelled'

export async function takePhoto(): Promise<Shot> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  return granted ? firstShot(await ImagePicker.launchCameraAsync()) : 'denied'
}

/**
 * For a restart while the camera was open. Android hands over the photo file if it destroyed only
 * the app's activity. If it killed the process, the photo is lost and this rejects.
 */
export async function recoverShot(): Promise<Shot> {
  const result = await ImagePicker.getPendingResultAsync()
  if (result && 'assets' in result) return firstShot(result)
  throw new Error('The app was killed while the camera was open')
}

/** Re-encoding turns the pixels upright and drops every tag, GPS included. */
export async function keepPhoto(files: PhotoFiles, uri: string): Promise<KeptPhoto> {
  const context = ImageManipulator.manipulate(uri)
  const upright = await context.renderAsync()
  const { width, height } = upright
  const fitted =
    Math.max(width, height) > LONGEST_SIDE
      ? await context
          .resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
          .renderAsync()
      : upright
  const jpeg = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  const id = newId()
  await files.keep(id, jpeg.uri)
  return { id, width: jpeg.width, height: jpeg.height }
}
