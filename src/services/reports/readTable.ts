import type { AnyRecord } from '@/domain/records/record'
import { REPORTS } from '@/domain/reports/kinds'
import type { ReportContext, ReportRequest } from '@/domain/reports/request'
import type { Table } from '@/domain/reports/table'
import { VisitsByDay } from '@/domain/reports/visits'
import type { Logbook } from '../logbook/logbook'
import { digestHistories } from '../logbook/readHistories'
import { pacer, type OnProgress } from '../pacing'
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
    return { table: report.table(records, context), records }
  }
  const visits = new VisitsByDay()
  await digestHistories(
    logbook,
    report.ofHives,
    records => visits.add(report.table(records, context)),
    share => onProgress(share * READING_SHARE),
  )
  const pace = pacer(share => onProgress(READING_SHARE + share * (1 - READING_SHARE)))
  const rows: Table['rows'] = []
  const days = visits.days()
  for (const [done, day] of days.entries()) {
    for (const row of visits.rowsOn(day)) rows.push(row)
    await pace(done / days.length)
  }
  return { table: { columns: visits.columns, rows } }
}
