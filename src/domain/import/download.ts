import { z } from 'zod'
import { compareNames } from '../lists/naturalOrder'
import { eachInSteps, type Steps } from '../lists/steps'
import { allOfType, type AnyRecord } from '../records/record'
import { rejectionReason } from '../records/validate'
import { envelopeSchema } from '../sync/wire'

// "Download my data" is a zip file of these.
export const RECORDS_PATH = 'account.json'
export const photoPath = (photoId: string): string => `photos/${photoId}.jpg`

/** Nothing else is read from a download: the user, plan and usage are the server's to say. */
const downloadSchema = z.object({
  formatVersion: z.literal(1),
  records: z.array(z.unknown()),
})

const LIST_START = '"records":[\n'
const LIST_END = '\n],"olderVersions":['

/**
 * Hands `take` a download's entries, some at a time. The server breaks the line between entries,
 * so that tens of megabytes need not be parsed in one go. Text in any other layout is.
 */
export function* entriesIn(json: string, take: (entries: unknown[]) => unknown): Steps<void> {
  const [start, end] = [json.indexOf(LIST_START), json.lastIndexOf(LIST_END)]
  if (start < 0 || end < start || !json.endsWith(']}')) {
    return void take(downloadSchema.parse(JSON.parse(json)).records)
  }
  const listAt = start + LIST_START.length
  downloadSchema.parse(JSON.parse(`${json.slice(0, listAt)}]}`))
  const lines = json.slice(listAt, Math.max(listAt, end)).split(',\n')
  yield* eachInSteps(lines, line => take(JSON.parse(`[${line}]`) as unknown[]), 1)
}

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
