import { openDB, type IDBPDatabase } from 'idb'
import type { PhotoFiles } from './photoFiles'

const PICTURES = 'pictures'

export function openPhotoFiles(userId: string): PhotoFiles {
  const urls = new Map<string, string>()
  let opened: Promise<IDBPDatabase> | undefined
  const database = (): Promise<IDBPDatabase> =>
    (opened ??= openDB(`photos-${userId}`, 1, { upgrade: db => db.createObjectStore(PICTURES) }))

  async function put(photoId: string, picture: Blob): Promise<void> {
    const { store, done } = (await database()).transaction(PICTURES, 'readwrite', {
      durability: 'strict',
    })
    await Promise.all([done, store.put(picture, photoId)])
  }

  async function get(photoId: string): Promise<Blob | null> {
    return ((await (await database()).get(PICTURES, photoId)) as Blob | undefined) ?? null
  }

  return {
    keep: async (photoId, uri) => put(photoId, await (await fetch(uri)).blob()),
    async uriOf(photoId) {
      const picture = await get(photoId)
      if (!picture) return null
      const url = urls.get(photoId) ?? URL.createObjectURL(picture)
      urls.set(photoId, url)
      return url
    },
    write: (photoId, bytes) => put(photoId, new Blob([bytes], { type: 'image/jpeg' })),
    formPartOf: get,
    remove: async photoId => (await database()).delete(PICTURES, photoId),
    removeAll: async () => (await database()).clear(PICTURES),
  }
}
