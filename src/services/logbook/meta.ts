import type { Download } from './download'
import { readJson, type KeyValue } from '../storage/keyValue'

export const META_KEY = 'meta'

/** Raise this, with a migration and a fixture, when the stored layout changes. */
const FORMAT_VERSION = 1

export interface Checkpoint {
  /** Where the next pull starts; null before the first. */
  cursor: string | null
  /** The server's newest head that this device knows of. */
  seen: string | null
  /** The partitions still to be sent again, as when the server has lost data. */
  resend: readonly string[]
}

export interface Meta extends Checkpoint {
  format: number
  /** Ops up to this one are in their partitions, except those in `unfiled`. */
  filedThrough: number
  unfiled: number[]
  download: Download | null
}

export async function readMeta(storage: KeyValue): Promise<Meta> {
  const meta = await readJson<Meta>(storage, META_KEY)
  if (meta && meta.format > FORMAT_VERSION) throw new Error('Stored by a newer release')
  return (
    meta ?? {
      format: FORMAT_VERSION,
      filedThrough: 0,
      unfiled: [],
      cursor: null,
      seen: null,
      resend: [],
      download: null,
    }
  )
}
