import type { AnyRecord } from '@/domain/records/record'
import type { Logbook } from './logbook'
import { hiveOfPartition } from './partitionNames'

const HIVES_PER_READ = 50

/** The records of these types in every hive's history. It rejects if one cannot be read. */
export async function readHistories(
  logbook: Logbook,
  types: readonly string[],
  onProgress?: (share: number) => void,
): Promise<AnyRecord[]> {
  const names = types.length > 0 ? logbook.partitionNames().filter(hiveOfPartition) : []
  const parts: AnyRecord[][] = []
  for (let done = 0; done < names.length; done += HIVES_PER_READ) {
    onProgress?.(done / names.length)
    const records = await logbook.read(names.slice(done, done + HIVES_PER_READ))
    parts.push(records.filter(({ type }) => types.includes(type)))
  }
  return parts.flat()
}
