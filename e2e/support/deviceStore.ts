/** Every key and value of the page's device store. */
export const storedValues = page =>
  page.evaluate(async () => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)))
    const database = await result(indexedDB.open('beekeeping-log'))
    const store = database.transaction('values').objectStore('values')
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(result))
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]))
  })

export async function cutShort(page, key) {
  const text = (await storedValues(page))[key]
  await page.evaluate(
    entry =>
      new Promise(resolve => {
        indexedDB.open('beekeeping-log').onsuccess = ({ target: { result: database } }) => {
          const transaction = database.transaction('values', 'readwrite')
          transaction.objectStore('values').put(...entry)
          transaction.oncomplete = () => resolve()
        }
      }),
    [text.slice(0, text.length / 2), key],
  )
}

export const storedPhotoFiles = page =>
  page.evaluate(async () => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)))
    const { name } = (await indexedDB.databases()).find(it => it.name.startsWith('photos-'))
    const database = await result(indexedDB.open(name))
    return result(database.transaction('pictures').objectStore('pictures').count())
  })
