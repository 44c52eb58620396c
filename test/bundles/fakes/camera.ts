import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { comb } from '@test/support/photos'
import { CACHE } from './files'
import { events, permission } from './parts'

export const camera = {
  state: () => ({
    /** Or "denied", "cancelled", "destroysActivity" or "killsProcess". */
    camera: 'works',
    pendingShot: null,
  }),

  modules(phone) {
    function cached(bytes) {
      const uri = `${CACHE}${randomUUID()}.jpg`
      phone.files.set(uri, bytes)
      return uri
    }

    async function launchCameraAsync() {
      if (phone.camera === 'denied') throw new Error('Missing camera permission')
      if (phone.camera === 'cancelled') return { canceled: true, assets: null }
      const frame = (await comb(800, 600)).resize(2400).withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      const shot = { canceled: false, assets: [{ uri: cached(await frame.toBuffer()) }] }
      // The pending result is held in memory, so it outlives the activity but not the process.
      if (phone.camera === 'destroysActivity') phone.pendingShot = shot
      if (phone.camera === 'works') return shot
      phone.kill()
      return new Promise(() => {})
    }

    function manipulate(uri) {
      const image = sharp(phone.files.get(uri))
      const context = {
        resize: size => image.resize({ ...size }) && context,
        async renderAsync() {
          const { data, info } = await image.toBuffer({ resolveWithObject: true })
          return { ...info, saveAsync: async () => ({ ...info, uri: cached(data) }) }
        },
      }
      return context
    }

    const access = async () => permission(phone.camera !== 'denied')
    return {
      ExponentImagePicker: {
        requestCameraPermissionsAsync: access,
        launchCameraAsync,
        getPendingResultAsync: phone.os === 'android' ? async () => phone.pendingShot : undefined,
      },
      ExpoImageManipulator: { manipulate },
      ExpoCamera: {
        ...events(),
        getCameraPermissionsAsync: access,
        requestCameraPermissionsAsync: access,
      },
    }
  },
}
