import { Directory, File, Paths } from 'expo-file-system'

/** One user's photo files, by photo id. */
export interface PhotoFiles {
  /** Takes the JPEG at `uri` out of the purgeable cache. */
  keep(photoId: string, uri: string): Promise<void>
  /** Null if this device does not hold the photo file. Never store it: iOS moves the app's folder. */
  uriOf(photoId: string): Promise<string | null>
  /** Stores a downloaded JPEG. */
  write(photoId: string, bytes: ArrayBuffer): Promise<void>
  /** The photo file as this platform's `FormData` takes it; null if this device does not hold it. */
  formPartOf(photoId: string): Promise<Blob | null>
  /** What every file is kept under, thumbnails and drafts' photos included. */
  names(): Promise<string[]>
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
    async write(photoId, bytes) {
      // Written aside and then moved, so that a kill leaves no half photo file.
      const partial = new File(Paths.cache, `${photoId}.partial`)
      partial.create({ overwrite: true })
      partial.write(new Uint8Array(bytes))
      folder().create({ intermediates: true, idempotent: true })
      await partial.move(fileOf(photoId), { overwrite: true })
    },
    async formPartOf(photoId) {
      const { exists, uri } = fileOf(photoId)
      // React Native streams a file part from its address.
      return exists ? ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob) : null
    },
    async names() {
      return folder().exists
        ? folder()
            .list()
            .map(({ name }) => name.replace(/\.jpg$/, ''))
        : []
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
