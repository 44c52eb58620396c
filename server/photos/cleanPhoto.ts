import pLimit from 'p-limit'
import sharp from 'sharp'

export const MOST_BYTES = 12 * 1024 * 1024
const MOST_PIXELS = 52_000_000
const STORED_SIDE = 2048
const THUMBNAIL_SIDE = 256

// JPEG, PNG and WebP. The decoder knows many more formats, SVG among them, and must not see those.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/

// Decoding takes much memory, so uploads take turns.
const serially = pLimit(2)

export interface CleanPhoto {
  picture: Buffer
  thumbnail: Buffer
}

async function reencode(upload: Buffer): Promise<CleanPhoto> {
  const picture = await sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
    .rotate()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
  const thumbnail = await sharp(picture).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).toBuffer()
  return { picture, thumbnail }
}

/** Upright JPEGs with no metadata; null for anything but a whole photo file of bounded size. */
export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto | null> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) return null
  return serially(reencode, upload).catch(() => null)
}
