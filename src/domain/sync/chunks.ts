import { PUSH_LIMIT } from './wire'

// In characters: under 1 MB of UTF-8, which suits a stored value, a weak signal and a proxy.
const CHUNK_SIZE = 256_000

/** Splits items into runs that each fit one push. */
export function toChunks<T>(items: readonly T[]): T[][] {
  const chunks: T[][] = []
  let size = 0
  for (const item of items) {
    const length = JSON.stringify(item).length
    const last = chunks.at(-1)
    if (last && last.length < PUSH_LIMIT && size + length <= CHUNK_SIZE) {
      last.push(item)
      size += length
    } else {
      chunks.push([item])
      size = length
    }
  }
  return chunks
}
