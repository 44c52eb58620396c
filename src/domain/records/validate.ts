import { idField } from './fields'
import { hasStampAhead } from './merge'
import type { AnyRecord } from './record'
import { isKnownType, recordSchemas } from './registry'

export const RECORD_BYTES_LIMIT = 32 * 1024

const utf8 = new TextEncoder()
const hiveIdField = idField.nullish()

// A character takes at most three bytes, so few records need encoding.
const isTooLarge = (json: string): boolean =>
  json.length * 3 > RECORD_BYTES_LIMIT && utf8.encode(json).length > RECORD_BYTES_LIMIT

/** Why the server would reject this record, as `code` or `code:field`; null if it would not. */
export function rejectionReason(record: AnyRecord): string | null {
  if (!isKnownType(record.type)) return 'unknown_type'
  if (isTooLarge(JSON.stringify(record))) return 'too_large'
  if (hasStampAhead(record)) return 'invalid_record'
  if (!hiveIdField.safeParse(record.data.hiveId).success) return 'invalid_field:hiveId'
  const { error } = recordSchemas[record.type].safeParse(record.data)
  return error ? `invalid_field:${error.issues[0]?.path.join('.')}` : null
}
