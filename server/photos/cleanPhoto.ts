import pLimit from 'p-limit'
import sharp from 'sharp'

export const MOST_BYTES = 12 * 1024 * 1024
const MOST_PIXELS = 52_000_000
const STORED_SIDE = 2048
const THUMBNAIL_SIDE = 256

// JPEG, PNG and WebP. The decoder knows many more formats, SVG among them, and must not see those.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/

// A progressive file is held whole while it is decoded, at up to 2 bytes a sample: 312 MB for this.
const MOST_HELD_SAMPLES = 3 * MOST_PIXELS

// Large files take turns, and hold up none of the size that the app sends.
const largeLane = pLimit(1)
const smallLane = pLimit(1)
// No file is decoded twice, and the cache would keep a decoder's memory.
sharp.cache(false)

export interface CleanPhoto {
  full: Buffer
  thumbnail: Buffer
}

async function reencode(upload: Buffer, isLarge: boolean): Promise<CleanPhoto> {
  const full = await sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
    .rotate()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimising saves a few percent of the file, for 60 MB more beside a large decoder.
    .jpeg({ quality: 85, optimiseCoding: !isLarge })
    .toBuffer()
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).toBuffer()
  return { full, thumbnail }
}

async function reencodeInTurn(upload: Buffer): Promise<CleanPhoto | null> {
  const { width, height, channels, isProgressive } = await sharp(upload).metadata()
  if (isProgressive && width * height * channels > MOST_HELD_SAMPLES) return null
  const isLarge = width * height > STORED_SIDE ** 2
  return (isLarge ? largeLane : smallLane)(reencode, upload, isLarge)
}

/** Upright JPEGs with no metadata; null for anything but a whole photo file of bounded size. */
export async function cleanPhoto(upload: Buffer): Promise<CleanPhoto | null> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) return null
  return reencodeInTurn(upload).catch(() => null)
}
