import type { AnyRecord } from '@/domain/records/record'
import { REPORTS } from '@/domain/reports/kinds'
import type { ReportRequest } from '@/domain/reports/request'
import type { Logbook } from '../logbook/logbook'
import { hiveOfPartition, hivePartition, typePartition } from '../logbook/partitionNames'

const HIVES_PER_READ = 50

/** The records that a report needs. It rejects if any partition cannot be read, so none is left out. */
export async function collectRecords(
  logbook: Logbook,
  { kind, hiveId }: ReportRequest,
  onProgress: (share: number) => void,
): Promise<AnyRecord[]> {
  const { ofHives, others } = REPORTS[kind]
  const wanted = new Set<string>(ofHives)
  const histories = hiveId
    ? [hivePartition(hiveId)]
    : logbook.partitionNames().filter(hiveOfPartition)
  const partitions = wanted.size > 0 ? histories : []
  const parts: AnyRecord[][] = [await logbook.read(others.map(typePartition))]
  for (let done = 0; done < partitions.length; done += HIVES_PER_READ) {
    onProgress(done / partitions.length)
    const records = await logbook.read(partitions.slice(done, done + HIVES_PER_READ))
    parts.push(records.filter(({ type }) => wanted.has(type)))
  }
  return parts.flat()
}
