import { randomUUID } from 'node:crypto'
import { CACHE } from './files'

const US_LETTER = { width: 612, height: 792 }
// As on an Android phone whose keeper has chosen large text.
const SYSTEM_TEXT_ZOOM = 130

export const documents = {
  state: () => ({
    /** What went to the share sheet. */
    shared: [],
    /** What the keeper picks among their files: `{ name, buffer }`. */
    picked: null,
  }),

  modules: ({ os, files, shared }, { phone }) => ({
    ExpoPrint: {
      /** No PDF is drawn: the file holds what it would be drawn from, as JSON. */
      async printToFileAsync(options) {
        const uri = `${CACHE}${randomUUID()}.pdf`
        const textZoom = os === 'android' ? SYSTEM_TEXT_ZOOM : 100
        files.set(uri, JSON.stringify({ ...US_LETTER, textZoom, ...options }))
        return { uri }
      },
    },
    ExpoSharing: {
      async shareAsync(uri, { mimeType }) {
        if (!files.has(uri)) throw new Error(`No such file: ${uri}`)
        const name = decodeURIComponent(uri.split('/').at(-1))
        shared.push({ name, mimeType, text: String(files.get(uri)) })
      },
    },
    ExpoDocumentPicker: {
      async getDocumentAsync() {
        const { name, buffer } = phone.picked
        files.set(CACHE + name, buffer)
        return { canceled: false, assets: [{ name, size: buffer.length, uri: CACHE + name }] }
      },
    },
  }),
}
