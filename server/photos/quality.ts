import sharp from 'sharp'
import type { Finding } from '@/domain/attachments/photos'
import type { Result } from './analyser'

const MEASURED_SIDE = 768
const TILES_ACROSS = 6
const BLOWN_OUT = 250
// Below this contrast, JPEG noise would pass for detail.
const LEAST_CONTRAST = 32
const LIMITS = { sharpness: 0.06, brightness: 55, glare: 0.15 }

interface Measures {
  /** Fine detail relative to contrast, so that exposure does not change it. */
  sharpness: number
  /** The grey level, of 255, that a tenth of the photo file exceeds. Dark comb alone is not "dark". */
  brightness: number
  /** The share of the photo file that is blown out to white. */
  glare: number
}

/** The Laplacian's root mean square in the sharper tiles: a soft background is not blur. */
function detailOf(grey: Uint8Array, width: number, height: number): number {
  const tiles = Array.from({ length: TILES_ACROSS ** 2 }, () => ({ energy: 0, pixels: 0 }))
  const at = (index: number): number => grey[index] ?? 0
  for (let y = 1; y < height - 1; y++) {
    const firstOfRow = Math.floor((y * TILES_ACROSS) / height) * TILES_ACROSS
    for (let x = 1; x < width - 1; x++) {
      const i = y * width + x
      const tile = tiles[firstOfRow + Math.floor((x * TILES_ACROSS) / width)]
      if (!tile) continue
      tile.energy += (at(i - 1) + at(i + 1) + at(i - width) + at(i + width) - 4 * at(i)) ** 2
      tile.pixels++
    }
  }
  const details = tiles.map(({ energy, pixels }) => Math.sqrt(energy / Math.max(pixels, 1)))
  return details.sort((a, b) => a - b)[Math.floor(details.length * 0.75)] ?? 0
}

export async function measure(photoFile: Buffer): Promise<Measures> {
  const { data, info } = await sharp(photoFile)
    .resize(MEASURED_SIDE, MEASURED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const levels = new Uint8Array(data).sort()
  const level = (share: number): number => levels[Math.floor(levels.length * share)] ?? 0
  const contrast = Math.max(level(0.95) - level(0.05), LEAST_CONTRAST)
  const firstBlownOut = levels.findIndex(grey => grey >= BLOWN_OUT)
  return {
    sharpness: detailOf(data, info.width, info.height) / contrast,
    brightness: level(0.9),
    glare: firstBlownOut < 0 ? 0 : 1 - firstBlownOut / levels.length,
  }
}

export function judgeQuality(measures: Measures): Result {
  const faults: Finding[] = []
  // A dark photo file hides its detail, so blur cannot be told from it.
  if (measures.brightness < LIMITS.brightness) faults.push('dark')
  else if (measures.sharpness < LIMITS.sharpness) faults.push('blurry')
  if (measures.glare > LIMITS.glare) faults.push('glare')
  const names = ['sharpness', 'brightness', 'glare'] as const
  const margin = Math.min(1, ...names.map(name => Math.abs(measures[name] / LIMITS[name] - 1)))
  return {
    findings: faults.length > 0 ? faults : ['clear'],
    confidence: Math.round(50 + 50 * margin) / 100,
  }
}
