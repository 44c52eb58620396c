import type { AnyRecord } from '@/domain/records/record'
import { REPORTS } from '@/domain/reports/kinds'
import type { ReportContext, ReportRequest } from '@/domain/reports/request'
import type { Table } from '@/domain/reports/table'
import { VisitsByDay } from '@/domain/reports/visits'
import type { Logbook } from '../logbook/logbook'
import { digestHistories } from '../logbook/readHistories'
import { between, paced, type OnProgress } from '../pacing'
import { collectRecords } from './collectRecords'

const READING_SHARE = 0.8

/** A report's table, with its records unless there can be too many to work on in one go. */
export async function readTable(
  logbook: Logbook,
  request: ReportRequest,
  context: ReportContext,
  onProgress: OnProgress,
): Promise<{ table: Table; records?: AnyRecord[] }> {
  const report = REPORTS[request.kind]
  if (!report.ofVisits || request.hiveId) {
    const records = await collectRecords(logbook, request, onProgress)
    return { table: await paced<Table>(report.table(records, context)), records }
  }
  const visits = new VisitsByDay()
  await digestHistories(
    logbook,
    report.ofHives,
    async records => visits.add(await paced(report.table(records, context))),
    between(0, READING_SHARE, onProgress),
  )
  const rows = await paced(visits.rows(), between(READING_SHARE, 1, onProgress))
  return { table: { columns: visits.columns, rows } }
}
