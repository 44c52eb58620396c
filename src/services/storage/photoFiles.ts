import { Directory, File, Paths } from 'expo-file-system'

/** One user's pictures, by photo id. */
export interface PhotoFiles {
  /** Takes the JPEG at `uri` out of the purgeable cache. */
  keep(photoId: string, uri: string): Promise<void>
  /** Null if this device does not hold the picture. Never store it: iOS moves the app's folder. */
  uriOf(photoId: string): Promise<string | null>
  remove(photoId: string): Promise<void>
  removeAll(): Promise<void>
}

export function openPhotoFiles(userId: string): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, 'photos', userId)
  const fileOf = (photoId: string): File => new File(folder(), `${photoId}.jpg`)
  return {
    async keep(photoId, uri) {
      folder().create({ intermediates: true, idempotent: true })
      await new File(uri).move(fileOf(photoId), { overwrite: true })
    },
    async uriOf(photoId) {
      const file = fileOf(photoId)
      return file.exists ? file.uri : null
    },
    async remove(photoId) {
      const file = fileOf(photoId)
      if (file.exists) file.delete()
    },
    async removeAll() {
      if (folder().exists) folder().delete()
    },
  }
}
