import { Directory, File, Paths } from 'expo-file-system'
import type { KeyValue } from './keyValue'

/** One file for each value, in a folder of the app's documents. Keys must hold no underscore. */
export function openFileStorage(name: string): KeyValue {
  const folder = (): Directory => new Directory(Paths.document, name)
  const fileOf = (key: string): File => new File(folder(), key.replaceAll('/', '_'))
  return {
    get: async keys =>
      Promise.all(keys.map(fileOf).map(file => (file.exists ? file.text() : null))),
    async set(entries) {
      folder().create({ idempotent: true })
      for (const [key, value] of entries) {
        const file = fileOf(key)
        file.create({ overwrite: true })
        file.write(value)
      }
    },
    async remove(keys) {
      for (const file of keys.map(fileOf)) if (file.exists) file.delete()
    },
    async keys(prefix) {
      const files = folder().exists ? folder().list() : []
      return files.map(file => file.name.replaceAll('_', '/')).filter(key => key.startsWith(prefix))
    },
  }
}
