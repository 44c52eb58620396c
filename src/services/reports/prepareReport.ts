import type { Formats } from '@/domain/display/formats'
import type { Settings } from '@/domain/records/settings'
import { toPrintable } from '@/domain/reports/files'
import { REPORTS } from '@/domain/reports/kinds'
import { registerGaps, type Gap } from '@/domain/reports/register'
import type { ReportContext, ReportRequest } from '@/domain/reports/request'
import { unitSymbol } from '@/domain/display/units'
import { i18n } from '@/lib/i18n'
import { sharePdf, shareFile } from '../device/documents'
import type { Logbook } from '../logbook/logbook'
import { placesOf } from '../logbook/places'
import { pacer } from '../pacing'
import { readTable } from './readTable'

const TABLE_SHARE = 0.75
const ROWS_PER_STEP = 200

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
  const { table: main, records = [] } = await readTable(logbook, request, context, share =>
    onProgress(share * TABLE_SHARE),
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
  const pdf = (): Promise<void> =>
    sharePdf(
      toPrintable({
        title: name,
        language: i18n.language,
        intro: [
          ...(logbook.readOnly ? [words('reports.sample')] : []),
          ...(scope ? [scope] : []),
          `${formats.shortDay(from)} – ${formats.shortDay(to)}`,
          ...(isRegister ? [line('keeper', keeperName), line('keeperAddress', keeperAddress)] : []),
        ],
        sections: [
          { title: titleOf(kind), table: main },
          ...(appendix
            ? [{ title: titleOf(appendix), table: REPORTS[appendix].table(records, context) }]
            : []),
        ],
        header,
        formats,
      }),
    )
  const { csvLines, toCsv } = await import('@/domain/reports/csv')
  async function csv(): Promise<void> {
    const pace = pacer(share => onProgress(TABLE_SHARE + share * (1 - TABLE_SHARE)))
    const parts = [toCsv({ ...main, rows: [] }, header)]
    for (let done = 0; done < main.rows.length; done += ROWS_PER_STEP) {
      parts.push(csvLines(main.rows.slice(done, done + ROWS_PER_STEP)))
      await pace(done / main.rows.length)
    }
    return shareFile(`${name}.csv`, 'text/csv', parts.join(''))
  }
  const unnamed = Object.entries({ keeper: keeperName, keeperAddress })
    .filter(([, value]) => !value && format === 'pdf')
    .map(([column]) => ({ column, records: [words('more.settings')] }))

  return {
    rowCount: main.rows.length,
    gaps: isRegister ? [...unnamed, ...registerGaps(records, context, formats)] : [],
    share: format === 'pdf' ? pdf : csv,
  }
}
