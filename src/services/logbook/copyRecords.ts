import { liveOfType, type AnyRecord } from '@/domain/records/record'
import type { Logbook } from './logbook'
import { toWire } from './logbookState'

const PARTITIONS_PER_STEP = 20

/** A jar's token is tied to the account that it was made for, so the server must know which. */
function fromAccount(userId: string, record: AnyRecord): AnyRecord {
  if (record.type !== 'batchNumber') return record
  return { ...record, data: { issuedTo: userId, ...record.data } }
}

/**
 * Saves every record of one user's logbook in another's, with its stamps, so that copies from
 * several devices merge. It rejects if any cannot be read. Gives the ids of the photos.
 */
export async function copyRecords(from: Logbook, userId: string, to: Logbook): Promise<string[]> {
  await from.applyLeftovers()
  const { waiting, stuck } = from.state.getState()
  if (stuck > 0) throw new Error('Some saves are not in their partitions')
  const photoIds: string[] = []
  const ahead = [...from.partitionNames()]
  while (ahead.length > 0) {
    const records = await from.read(ahead.splice(0, PARTITIONS_PER_STEP))
    await to.save(records.map(record => fromAccount(userId, toWire(record))))
    photoIds.push(...liveOfType(records, 'photo').map(({ id }) => id))
  }
  const hasNewSaves = from.state.getState().waiting.size > waiting.size
  return hasNewSaves ? copyRecords(from, userId, to) : photoIds
}
