import { openDB, type IDBPDatabase } from 'idb'
import type { PhotoFiles } from './photoFiles'

const PICTURES = 'pictures'

export function openPhotoFiles(userId: string): PhotoFiles {
  const urls = new Map<string, string>()
  let opened: Promise<IDBPDatabase> | undefined
  const database = (): Promise<IDBPDatabase> =>
    (opened ??= openDB(`photos-${userId}`, 1, { upgrade: db => db.createObjectStore(PICTURES) }))
  return {
    async keep(photoId, uri) {
      const picture = await (await fetch(uri)).blob()
      const { store, done } = (await database()).transaction(PICTURES, 'readwrite', {
        durability: 'strict',
      })
      await Promise.all([done, store.put(picture, photoId)])
    },
    async uriOf(photoId) {
      const picture = (await (await database()).get(PICTURES, photoId)) as Blob | undefined
      if (!picture) return null
      const url = urls.get(photoId) ?? URL.createObjectURL(picture)
      urls.set(photoId, url)
      return url
    },
    remove: async photoId => (await database()).delete(PICTURES, photoId),
    removeAll: async () => (await database()).clear(PICTURES),
  }
}
