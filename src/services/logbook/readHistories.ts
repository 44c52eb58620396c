import type { AnyRecord } from '@/domain/records/record'
import type { Logbook } from './logbook'
import { hiveOfPartition } from './partitionNames'

// The screen has a turn between reads.
const HIVES_PER_READ = 20

/** What `digest` makes of these types of record, a few whole hives at a time. */
export async function digestHistories<T>(
  logbook: Logbook,
  types: readonly string[],
  digest: (records: AnyRecord[]) => T | Promise<T>,
  onProgress?: (share: number) => void,
): Promise<T[]> {
  const names = types.length > 0 ? logbook.partitionNames().filter(hiveOfPartition) : []
  const parts: T[] = []
  for (let done = 0; done < names.length; done += HIVES_PER_READ) {
    onProgress?.(done / names.length)
    const records = await logbook.read(names.slice(done, done + HIVES_PER_READ))
    parts.push(await digest(records.filter(({ type }) => types.includes(type))))
  }
  return parts
}

/** The records of these types in every hive's history. It rejects if one cannot be read. */
export async function readHistories(
  logbook: Logbook,
  types: readonly string[],
  onProgress?: (share: number) => void,
): Promise<AnyRecord[]> {
  return (await digestHistories(logbook, types, records => records, onProgress)).flat()
}
