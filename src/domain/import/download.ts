import { z } from 'zod'
import { compareNames } from '../lists/naturalOrder'
import { allOfType, type AnyRecord } from '../records/record'
import { rejectionReason } from '../records/validate'
import { envelopeSchema } from '../sync/wire'

// "Download my data" is a zip file of these.
export const RECORDS_PATH = 'account.json'
export const photoPath = (photoId: string): string => `photos/${photoId}.jpg`

/** Nothing else is read from a download: the user, plan and usage are the server's to say. */
export const downloadSchema = z.object({
  formatVersion: z.literal(1),
  records: z.array(z.unknown()),
})

const SERVER_ISSUED = ['batchNumber', 'analysis']

/** Null if the server would reject it. */
export function recordIn(entry: unknown): AnyRecord | null {
  const record = envelopeSchema.safeParse(entry).data
  return record && !rejectionReason(record) ? record : null
}

export const isServerIssued = ({ type }: AnyRecord): boolean => SERVER_ISSUED.includes(type)

/**
 * Puts batches last, in the order of their old numbers and each with its harvests. The server
 * numbers a batch as it arrives, in the year of the harvest that comes with it.
 */
export function inNumberingOrder(
  records: readonly AnyRecord[],
  file: readonly AnyRecord[],
): AnyRecord[] {
  const numbers = new Map(allOfType(file, 'batchNumber').map(({ id, data }) => [id, data.number]))
  const numberOf = ({ id, data }: AnyRecord): string =>
    numbers.get(String(data.batchId ?? id)) ?? ''
  const honey = [...allOfType(records, 'batch'), ...allOfType(records, 'harvest')]
  const others = records.filter(({ type }) => type !== 'batch' && type !== 'harvest')
  return [...others, ...honey.sort((a, b) => compareNames(numberOf(a), numberOf(b)))]
}
