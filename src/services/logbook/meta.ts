import pLimit from 'p-limit'
import { z } from 'zod'
import { parseJson, setAside, writeJson, type KeyValue } from '../storage/keyValue'

const KEY = 'meta'

/** Raise this, with a migration and a fixture, when the stored layout changes. */
const FORMAT_VERSION = 2

const metaSchema = z.object({
  format: z.literal(FORMAT_VERSION),
  /** Ops up to this one are in their partitions, except those in `unapplied`. */
  appliedThrough: z.number(),
  unapplied: z.array(z.number()),
  /** Where the next pull starts; null before the first. */
  cursor: z.string().nullable(),
  /** The server's newest head that this device knows of. */
  seen: z.string().nullable(),
  /** The partitions still to be sent again, as when the server has lost data. */
  resend: z.array(z.string()),
  /** How many records a push and a page may hold, once a weak signal has lowered that. */
  pushSize: z.number().min(1).optional(),
  pageSize: z.number().min(1).optional(),
  /** False while the server holds, or may hold, records that are still to come. */
  isComplete: z.boolean(),
  download: z.object({ received: z.number(), total: z.number() }).nullable(),
  /** From when damage is found until the keeper has been told. */
  repair: z
    .object({
      /** Those that lack records until the download has ended. */
      partitions: z.array(z.string()),
      /** A save that only this device had could not be recovered whole. */
      hasLoss: z.boolean(),
    })
    .nullable(),
})

export type Meta = z.infer<typeof metaSchema>
export type Checkpoint = Pick<Meta, 'cursor' | 'seen' | 'resend' | 'pushSize' | 'pageSize'>
export type Repair = NonNullable<Meta['repair']>

export const NOTHING_MISSING: Repair = { partitions: [], hasLoss: false }

const BLANK: Meta = {
  format: FORMAT_VERSION,
  appliedThrough: 0,
  unapplied: [],
  cursor: null,
  seen: null,
  resend: [],
  isComplete: false,
  download: null,
  repair: null,
}

function migrated(stored: Record<string, unknown>): unknown {
  if (Number(stored.format) > FORMAT_VERSION) throw new Error('Stored by a newer release')
  if (stored.format !== 1) return stored
  return {
    ...BLANK,
    ...stored,
    format: FORMAT_VERSION,
    appliedThrough: stored.filedThrough,
    unapplied: stored.unfiled,
    isComplete: stored.cursor !== null && !stored.download,
  }
}

/** The one stored value that says how far applying and syncing have come. */
export class MetaFile {
  /** Called after each change. */
  onChange = (_meta: Meta): void => {}
  private readonly lane = pLimit(1)

  private constructor(
    private readonly storage: KeyValue,
    public value: Meta,
  ) {}

  /** Without a sound one nothing is known: every op is applied, and all is sent and pulled again. */
  static async open(storage: KeyValue, partitionNames: Promise<string[]>): Promise<MetaFile> {
    const [[text], resend] = await Promise.all([storage.get([KEY]), partitionNames])
    if (text == null) return new MetaFile(storage, BLANK)
    const { data } = metaSchema.safeParse(migrated(Object(parseJson(text))))
    if (data) return new MetaFile(storage, data)
    await setAside(storage, KEY, text)
    const file = new MetaFile(storage, BLANK)
    // Stored records name their ops, so numbering goes on from beyond any that was used.
    await file.write({ appliedThrough: Date.now(), resend, repair: NOTHING_MISSING })
    return file
  }

  isApplied(op: number): boolean {
    return op <= this.value.appliedThrough && !this.value.unapplied.includes(op)
  }

  /** `value` changes only once the write has succeeded. */
  write(change: Partial<Meta> | ((meta: Meta) => Partial<Meta>)): Promise<void> {
    return this.lane(async () => {
      const meta = {
        ...this.value,
        ...(typeof change === 'function' ? change(this.value) : change),
      }
      await writeJson(this.storage, KEY, meta)
      this.value = meta
      this.onChange(meta)
    })
  }
}
