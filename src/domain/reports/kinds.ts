import type { Steps } from '../lists/steps'
import type { AnyRecord } from '../records/record'
import type { RecordType } from '../records/registry'
import { harvestsTable, salesTable } from './honey'
import { inspectionsTable } from './inspections'
import { medicinesTable, registerTable } from './register'
import type { ReportContext, ReportKind } from './request'
import type { Table } from './table'
import type { VisitTable } from './visits'
import { workTable } from './work'

interface ReportOf<T extends Table> {
  /** The types that it reads from hives' histories, and from partitions of their own. */
  ofHives: RecordType[]
  others: RecordType[]
  table: (records: readonly AnyRecord[], context: ReportContext) => Steps<T>
  /** A further section of its PDF. */
  appendix?: ReportKind
}

/** A report of visits can run to 100,000 rows, and is tabulated a few hives at a time. */
type Report = (ReportOf<VisitTable> & { ofVisits: true }) | (ReportOf<Table> & { ofVisits?: false })

const MEDICINE: Pick<Report, 'ofHives' | 'others'> = {
  ofHives: ['treatment'],
  others: ['medicinePurchase'],
}

export const REPORTS: Record<ReportKind, Report> = {
  inspections: {
    ofHives: ['inspection', 'weather'],
    others: [],
    table: inspectionsTable,
    ofVisits: true,
  },
  work: { ofHives: ['action', 'job'], others: [], table: workTable, ofVisits: true },
  register: { ...MEDICINE, table: registerTable, appendix: 'medicines' },
  medicines: { ...MEDICINE, table: medicinesTable },
  harvests: { ofHives: ['harvest', 'treatment'], others: ['batchNumber'], table: harvestsTable },
  sales: { ofHives: [], others: ['sale', 'batchNumber'], table: salesTable },
}
