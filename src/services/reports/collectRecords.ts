import type { AnyRecord } from '@/domain/records/record'
import { REPORTS } from '@/domain/reports/kinds'
import type { ReportKind } from '@/domain/reports/request'
import type { Logbook } from '../logbook/logbook'
import { hiveOfPartition, typePartition } from '../logbook/partitionNames'

const HIVES_PER_READ = 50

/** The records that a report needs. It rejects if any partition cannot be read, so none is left out. */
export async function collectRecords(
  logbook: Logbook,
  kind: ReportKind,
  onProgress: (share: number) => void,
): Promise<AnyRecord[]> {
  const { ofHives, others } = REPORTS[kind]
  const wanted = new Set<string>(ofHives)
  const partitions = wanted.size > 0 ? logbook.partitionNames().filter(hiveOfPartition) : []
  const parts: AnyRecord[][] = [await logbook.read(others.map(typePartition))]
  for (let done = 0; done < partitions.length; done += HIVES_PER_READ) {
    onProgress(done / partitions.length)
    const records = await logbook.read(partitions.slice(done, done + HIVES_PER_READ))
    parts.push(records.filter(({ type }) => wanted.has(type)))
  }
  return parts.flat()
}
