import type { Unzipped } from 'fflate'
import type { Steps } from '@/domain/lists/steps'

// The workbook reader requires this build of the library. An import would bundle a second one.
const { Unzip, UnzipInflate, unzipSync, Zip, ZipDeflate, ZipPassThrough } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('fflate') as typeof import('fflate')

const PACKED_BYTES_PER_STEP = 16_000
const CHARACTERS_PER_STEP = 100_000

/** Each file's path, and the size that the archive states for it. It unpacks nothing. */
export function sizesIn(archive: Uint8Array): [path: string, size: number][] {
  const sizes: [string, number][] = []
  unzipSync(archive, { filter: ({ name, originalSize }) => !sizes.push([name, originalSize]) })
  return sizes
}

/** Nothing unpacks past its stated size. */
export function* unzipped(archive: Uint8Array): Steps<Unzipped> {
  const files: Unzipped = {}
  const waiting = new Map(sizesIn(archive))
  let isLost = false
  const stream = new Unzip(file => {
    const size = waiting.get(file.name)
    if (size === undefined) return
    waiting.delete(file.name)
    const bytes = new Uint8Array(size)
    let filled = 0
    file.ondata = (error, part, isLast) => {
      if (error || filled + part.length > size) throw error ?? new Error('Larger than stated')
      bytes.set(part, filled)
      filled += part.length
      if (isLast && filled === size) files[file.name] = bytes
    }
    file.start()
  })
  stream.register(UnzipInflate)
  for (let done = 0; done < archive.length && !isLost; done += PACKED_BYTES_PER_STEP) {
    const end = done + PACKED_BYTES_PER_STEP
    try {
      stream.push(archive.subarray(done, end), end >= archive.length)
    } catch {
      isLost = true
    }
    yield done / archive.length
  }
  // Where an archive gives sizes only in its index, a stream guesses each file's end, and can miss.
  return { ...files, ...unzipSync(archive, { filter: ({ name }) => !files[name] }) }
}

/** An archive, in parts. It compresses text, and stores bytes as they are. */
export function* zipped(files: Record<string, string | Uint8Array>): Steps<Uint8Array[]> {
  const parts: Uint8Array[] = []
  const archive = new Zip((error, part) => {
    if (error) throw error
    parts.push(part)
  })
  const utf8 = new TextEncoder()
  const total = Object.values(files).reduce((sum, { length }) => sum + length, 0)
  let done = 0
  for (const [path, content] of Object.entries(files)) {
    const isText = typeof content === 'string'
    const file = isText ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path)
    archive.add(file)
    for (let start = 0, end = 0; end < content.length; start = end) {
      end = Math.min(start + CHARACTERS_PER_STEP, content.length)
      // Half of an emoji has no UTF-8.
      if (isText && /[\udc00-\udfff]/.test(content.charAt(end))) end++
      file.push(isText ? utf8.encode(content.slice(start, end)) : content.subarray(start, end))
      yield (done + end) / total
    }
    file.push(new Uint8Array(0), true)
    done += content.length
  }
  archive.end()
  return parts
}
