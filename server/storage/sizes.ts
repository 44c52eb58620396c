import { sql } from 'kysely'

// What counts against an account's storage limit.

/** A row's keys and index entries. */
const ROW_BYTES = 300

/** Of a row in `records` or `versions`. */
export const rowBytes = sql<number>`octet_length(body) + ${sql.lit(ROW_BYTES)}`

export const photoFileBytes = sql<number>`octet_length(picture) + octet_length(thumbnail)`

export const bytesOf = (record: object): number =>
  Buffer.byteLength(JSON.stringify(record)) + ROW_BYTES

export const totalBytes = (rows: readonly { bytes: number }[]): number =>
  rows.reduce((total, { bytes }) => total + bytes, 0)
