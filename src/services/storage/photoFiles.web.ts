import { openDB, type IDBPDatabase } from 'idb'
import type { PhotoFiles } from './photoFiles'

// The name that browsers already have it stored under.
const PHOTO_FILES = 'pictures'

export function openPhotoFiles(userId: string): PhotoFiles {
  const urls = new Map<string, string>()
  let opened: Promise<IDBPDatabase> | undefined
  const database = (): Promise<IDBPDatabase> =>
    (opened ??= openDB(`photos-${userId}`, 1, { upgrade: db => db.createObjectStore(PHOTO_FILES) }))

  async function put(photoId: string, file: Blob): Promise<void> {
    const { store, done } = (await database()).transaction(PHOTO_FILES, 'readwrite', {
      durability: 'strict',
    })
    await Promise.all([done, store.put(file, photoId)])
  }

  async function get(photoId: string): Promise<Blob | null> {
    return ((await (await database()).get(PHOTO_FILES, photoId)) as Blob | undefined) ?? null
  }

  return {
    keep: async (photoId, uri) => put(photoId, await (await fetch(uri)).blob()),
    async uriOf(photoId) {
      const file = await get(photoId)
      if (!file) return null
      const url = urls.get(photoId) ?? URL.createObjectURL(file)
      urls.set(photoId, url)
      return url
    },
    write: (photoId, bytes) => put(photoId, new Blob([bytes], { type: 'image/jpeg' })),
    formPartOf: get,
    names: async () => (await (await database()).getAllKeys(PHOTO_FILES)).map(String),
    remove: async photoId => (await database()).delete(PHOTO_FILES, photoId),
    removeAll: async () => (await database()).clear(PHOTO_FILES),
  }
}
