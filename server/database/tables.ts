import type { Kysely } from 'kysely'
import type { AccountTables } from '../account/tables'
import type { AuthTables } from '../auth/tables'
import type { BatchTables } from '../batches/tables'
import type { PhotoTables } from '../photos/tables'
import type { PlanTables } from '../plans/tables'

interface UserRow {
  id: string
  email: string
  password_hash: string
  /** Blank until the first change. */
  password_changed_at: string
  /** What counts against the storage limit. Only a `UserTransaction` changes it. */
  stored_bytes: number
  /** The newest entry of `heads`. Updating this row is the lock that orders a user's pushes. */
  head: string
  created_at: string
}

interface TokenRow {
  hash: string
  user_id: string
  created_at: string
}

interface RecordRow {
  user_id: string
  /** `<type>/<id>`. */
  key: string
  /** The order of a first download. */
  place: string
  /** When the server received it. Rises strictly for each user. */
  stamp: number
  /** The record as it travels, in JSON text: jsonb would reject some of what people type. */
  body: string
}

/** Versions that lost to a later write. Under a key with no record, tombstones that wait for one. */
interface VersionRow {
  user_id: string
  key: string
  write_id: string
  body: string
  /** When it gave way, as a stamp; 0 if that was before format 6. */
  kept_at: number
}

/** The heads issued, but for the very oldest. A phone that names another has synced with data since lost. */
interface HeadRow {
  user_id: string
  head: string
}

export interface Tables extends AccountTables, AuthTables, PhotoTables, BatchTables, PlanTables {
  users: UserRow
  tokens: TokenRow
  records: RecordRow
  versions: VersionRow
  heads: HeadRow
}

export type Database = Kysely<Tables>
