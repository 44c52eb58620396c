import type { AnyRecord } from '@/domain/records/record'

export interface NewHive {
  name: string
  apiary: string
  /** It would be active, but the plan has no room for it. */
  capped: boolean
}

/** What an import would do. Making one stores nothing. */
export interface ImportPlan {
  /** The rows of a sheet, or the records of a download, that the log lacks. */
  count: number
  /** Those that it has already. */
  known: number
  newHives: NewHive[]
  /** Apiaries and hives first, then hive by hive. Each is built when its turn comes. */
  writes: (() => AnyRecord)[]
  photoFiles?: Map<string, Uint8Array>
}
