import type { Formats } from '@/domain/display/formats'
import { joinedBytes } from '@/domain/documents/bytes'
import type { Steps } from '@/domain/lists/steps'
import type { Settings } from '@/domain/records/settings'
import { toPrintable } from '@/domain/reports/files'
import { REPORTS } from '@/domain/reports/kinds'
import { registerGaps, type Gap } from '@/domain/reports/register'
import type { ReportContext, ReportRequest } from '@/domain/reports/request'
import type { Table } from '@/domain/reports/table'
import { unitSymbol } from '@/domain/display/units'
import { i18n } from '@/lib/i18n'
import { sharePdf, shareFile } from '../device/documents'
import type { Logbook } from '../logbook/logbook'
import { placesOf } from '../logbook/places'
import { between, paced } from '../pacing'
import { readTable } from './readTable'

const TABLE_SHARE = 0.75
const ROWS_PER_PART = 200

export interface PreparedReport {
  rowCount: number
  gaps: Gap[]
  share: () => Promise<void>
}

interface Sources {
  logbook: Logbook
  settings: Settings
  formats: Formats
  onProgress: (share: number) => void
}

/** A lookup is slow beside the rest of a row, and a long report repeats the same few. */
function rememberedWords(replace: Record<string, string>): (key: string) => string {
  const known = new Map<string, string>()
  return key => {
    const text = known.get(key) ?? i18n.t(key as 'appName', { replace })
    known.set(key, text)
    return text
  }
}

export async function prepareReport(
  request: ReportRequest,
  sources: Sources,
): Promise<PreparedReport> {
  const { kind, from, to, format } = request
  const { logbook, settings, formats, onProgress } = sources
  const { units, keeperName, keeperAddress } = settings
  const words = rememberedWords({
    unit: unitSymbol('weight', units),
    speed: unitSymbol('speed', units),
    degrees: unitSymbol('temperature', units),
  })
  const context: ReportContext = {
    ...request,
    units,
    words,
    ...placesOf(logbook.state.getState()),
  }
  const { table: main, records = [] } = await readTable(
    logbook,
    request,
    context,
    between(0, TABLE_SHARE, onProgress),
  )
  const { appendix } = REPORTS[kind]

  const isRegister = kind === 'register'
  const header = (key: string): string => words(key.includes('.') ? key : `reports.column.${key}`)
  const line = (key: string, value?: string | null): string =>
    i18n.t('common.pair', { name: header(key), value: value ?? '' })
  const titleOf = (section: string): string => words(`reports.kind.${section}`)
  const { hiveById, apiaryById } = context.hiveIndex
  const scope = (hiveById.get(request.hiveId ?? '') ?? apiaryById.get(request.apiaryId ?? ''))?.data
    .name
  const name = [logbook.readOnly && words('reports.sample'), titleOf(kind), scope, from, to]
    .filter(Boolean)
    .join(' ')
  async function pdf(): Promise<void> {
    const sections = [{ title: titleOf(kind), table: main }]
    if (appendix) {
      const table = await paced<Table>(REPORTS[appendix].table(records, context))
      sections.push({ title: titleOf(appendix), table })
    }
    const intro = [
      ...(logbook.readOnly ? [words('reports.sample')] : []),
      ...(scope ? [scope] : []),
      `${formats.shortDay(from)} – ${formats.shortDay(to)}`,
      ...(isRegister ? [line('keeper', keeperName), line('keeperAddress', keeperAddress)] : []),
    ]
    const pages = { title: name, language: i18n.language, intro, sections, header, formats }
    return sharePdf(await paced(toPrintable(pages)))
  }
  const { csvLines, toCsv } = await import('@/domain/reports/csv')
  // Bytes, since making them of the whole text at once would freeze the screen.
  function* csvParts(): Steps<Uint8Array[]> {
    const utf8 = new TextEncoder()
    const parts = [utf8.encode(toCsv({ ...main, rows: [] }, header))]
    for (let done = 0; done < main.rows.length; done += ROWS_PER_PART) {
      parts.push(utf8.encode(csvLines(main.rows.slice(done, done + ROWS_PER_PART))))
      yield done / main.rows.length
    }
    return parts
  }
  async function csv(): Promise<void> {
    const parts = await paced(csvParts(), between(TABLE_SHARE, 1, onProgress))
    return shareFile(`${name}.csv`, 'text/csv', await paced(joinedBytes(parts)))
  }
  const unnamed = Object.entries({ keeper: keeperName, keeperAddress })
    .filter(([, value]) => !value && format === 'pdf')
    .map(([column]) => ({ column, records: [words('more.settings')] }))

  return {
    rowCount: main.rows.length,
    gaps: isRegister ? [...unnamed, ...(await paced(registerGaps(records, context, formats)))] : [],
    share: format === 'pdf' ? pdf : csv,
  }
}
