const MB = 1_000_000

export const ROW_LIMIT = 200_000
export const COLUMN_LIMIT = 1000
/** Of a text file, or of a workbook once it is unpacked. */
export const SHEET_BYTES_LIMIT = 100 * MB
/** Of any file, packed or unpacked. Only the app's own download is read at this size. */
export const FILE_BYTES_LIMIT = 400 * MB

type Reason = 'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'openQuote' | 'unreadable' | 'empty'

/** Nothing of this file can be imported. `figure` is the limit that it passed, or the row at fault. */
export class RejectedFile extends Error {
  constructor(
    readonly reason: Reason,
    readonly figure = 0,
  ) {
    super(reason)
  }
}

export function requireSize(bytes: number, limit: number): void {
  if (bytes > limit) throw new RejectedFile('tooLarge', limit / MB)
}
