import sharp from 'sharp'
import { record } from './records'

/** A drawing of comb with a patch of capped cells, as a `sharp` pipeline. */
export async function comb(width = 1600, height = 1200) {
  const cells = []
  for (let row = 0; row * 35 < height + 35; row++) {
    for (let x = (row % 2) * 20; x < width + 40; x += 40) {
      const capped = Math.hypot(x - width / 2, row * 35 - height / 2) < height / 3
      const fill = capped ? '#b98a4a' : '#4a2c0c'
      cells.push(`<circle cx="${x}" cy="${row * 35}" r="16" fill="${fill}"/>`)
    }
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#e2b84f"/>${cells.join('')}</svg>`
  return sharp(await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer())
}

export const aPhoto = inspection =>
  record('photo', {
    hiveId: inspection.data.hiveId,
    inspectionId: inspection.id,
    width: 1600,
    height: 1200,
  })

export async function upload(url, { token }, photoId, bytes) {
  const body = new FormData()
  body.append('id', photoId)
  body.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  const headers = { authorization: `Bearer ${token}` }
  const response = await fetch(`${url}/photos`, { method: 'POST', headers, body })
  return { status: response.status, body: await response.json() }
}

export async function download(url, { token }, path) {
  const response = await fetch(`${url}/photos/${path}`, {
    headers: { authorization: `Bearer ${token}` },
  })
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) }
}
