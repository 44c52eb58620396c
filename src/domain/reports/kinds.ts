import type { AnyRecord } from '../records/record'
import type { RecordType } from '../records/registry'
import { harvestsTable, salesTable } from './honey'
import { inspectionsTable } from './inspections'
import { medicinesTable, registerTable } from './register'
import type { ReportContext, ReportKind } from './request'
import type { Table } from './table'
import { workTable } from './work'

interface Report {
  /** The types that it reads from hives' histories, and from partitions of their own. */
  ofHives: RecordType[]
  others: RecordType[]
  table: (records: readonly AnyRecord[], context: ReportContext) => Table
  /** A further section of its PDF. */
  appendix?: ReportKind
}

const MEDICINE: Pick<Report, 'ofHives' | 'others'> = {
  ofHives: ['treatment'],
  others: ['medicinePurchase'],
}

export const REPORTS: Record<ReportKind, Report> = {
  inspections: { ofHives: ['inspection', 'weather'], others: [], table: inspectionsTable },
  work: { ofHives: ['action', 'job'], others: [], table: workTable },
  register: { ...MEDICINE, table: registerTable, appendix: 'medicines' },
  medicines: { ...MEDICINE, table: medicinesTable },
  harvests: { ofHives: ['harvest', 'treatment'], others: ['batchNumber'], table: harvestsTable },
  sales: { ofHives: [], others: ['sale', 'batchNumber'], table: salesTable },
}
