import type { AnyRecord } from '@/domain/records/record'
import { REPORTS } from '@/domain/reports/kinds'
import type { ReportRequest } from '@/domain/reports/request'
import type { Logbook } from '../logbook/logbook'
import { hivePartition, typePartition } from '../logbook/partitionNames'
import { readHistories } from '../logbook/readHistories'

/** The records that a report needs. It rejects if any partition cannot be read, so none is left out. */
export async function collectRecords(
  logbook: Logbook,
  { kind, hiveId }: ReportRequest,
  onProgress: (share: number) => void,
): Promise<AnyRecord[]> {
  const { ofHives, others } = REPORTS[kind]
  const wanted: readonly string[] = ofHives
  const ofNoHive = await logbook.read(others.map(typePartition))
  const histories = hiveId
    ? (await logbook.read([hivePartition(hiveId)])).filter(({ type }) => wanted.includes(type))
    : await readHistories(logbook, wanted, onProgress)
  return [...ofNoHive, ...histories]
}
