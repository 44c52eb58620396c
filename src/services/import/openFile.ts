import '@/lib/textDecoder'
import { ensureString } from 'ensure-string'
import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate'
import readWorkbook from 'read-excel-file/universal'
import { downloadSchema, RECORDS_PATH } from '@/domain/import/download'
import {
  FILE_BYTES_LIMIT,
  RejectedFile,
  requireSize,
  ROW_LIMIT,
  SHEET_BYTES_LIMIT,
} from '@/domain/import/limits'
import { chooseSheets, type SheetChoice } from '@/domain/import/sheets'
import { headerIndex, ROWS_ABOVE_HEADER, type Sheet } from '@/domain/import/table'
import { ownWordsOf, type OwnWords, type ReportTexts } from '@/domain/import/words/ownWords'
import { LANGUAGES, type Language } from '@/locales/languages'
import { loadTexts } from '@/locales/texts'
import { logError } from '../diagnostics/errorLog'
import { pacer } from '../pacing'

export interface Spreadsheet extends SheetChoice {
  own: OwnWords
  /** A workbook has no encoding to choose. */
  isText?: boolean
}

export interface Download {
  entries: unknown[]
  /** By their paths. */
  files: Unzipped
}

const HEAD_LENGTH = 32_000
const ROWS_PER_STEP = 2000

const isZip = (bytes: Uint8Array): boolean => strFromU8(bytes.subarray(0, 4), true) === 'PK\x03\x04'

/** Sizes are added up before anything is unpacked, and nothing unpacks past its stated size. */
function unzip(bytes: Uint8Array): Unzipped {
  let size = 0
  let limit = SHEET_BYTES_LIMIT
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      size += originalSize
      if (name === RECORDS_PATH) limit = FILE_BYTES_LIMIT
      return false
    },
  })
  requireSize(size, limit)
  return unzipSync(bytes)
}

/** The app's own report puts a zero-width space before text that starts like a formula. */
const cleaned = (cell: string): string => cell.replace(/\u200B|\0/g, '')

async function csvSheet(name: string, saved: string, own: OwnWords): Promise<Sheet> {
  const { parseCsv } = await import('@/domain/reports/csv')
  const text = saved.replace(/\r\n?/g, '\n').replace(/([,;]) +(?="[^",;\n])/g, '$1')
  // The library is shown the header alone: a title or decimal commas would mislead it.
  const lines = text.slice(0, HEAD_LENGTH).split('\n', ROWS_ABOVE_HEADER)
  const header =
    lines[
      headerIndex(
        lines.map(line => line.split(/[,;\t|]/)),
        own,
      )
    ]
  const rows: string[][] = []
  let filled = 0
  const pace = pacer()
  await new Promise((complete, fail) =>
    parseCsv<string[]>(text, {
      delimiter: parseCsv(header ?? '').meta.delimiter,
      // That mode would split all the rest of the text again after each pause.
      fastMode: false,
      complete,
      step({ data, errors }, parser) {
        // After a stray quotation mark, there is no telling where a row ends.
        if (errors.length > 0) throw new RejectedFile('openQuote', rows.length + 1)
        const cells = data.slice(0, data.findLastIndex(Boolean) + 1).map(cleaned)
        if (cells.length > 0 && ++filled > ROW_LIMIT + ROWS_ABOVE_HEADER) {
          throw new RejectedFile('tooManyRows', ROW_LIMIT)
        }
        if (rows.push(cells) % ROWS_PER_STEP > 0) return
        parser.pause()
        pace(0)
          .then(() => parser.resume())
          .catch(fail)
      },
    }),
  )
  return { name, rows }
}

/** A workbook's dates have no zone. The library gives them as UTC, and a time alone as in 1900. */
function cellText(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)))
  if (!(cell instanceof Date)) return cleaned(String(cell ?? '')).replace(/_x000D_|\r/g, '')
  const text = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString()
  return cell.getUTCFullYear() < 1905
    ? text.slice(11, 16)
    : text
        .slice(0, 19)
        .replace(/T00:00:00/, '')
        .replace('T', ' ')
}

async function zippedSheets(files: Unzipped, own: OwnWords): Promise<Sheet[]> {
  const texts = Object.entries(files).filter(([path]) => /^(?!__MACOSX).*\.[ct]sv$/i.test(path))
  if (texts.length > 0) {
    return Promise.all(
      texts.map(([path, bytes]) =>
        csvSheet(path.replace(/.*\/|\.\w+$/g, ''), ensureString(bytes), own),
      ),
    )
  }
  // Handed over uncompressed: the library would inflate in a Worker, which Hermes lacks.
  const sheets = await readWorkbook(zipSync(files, { level: 0 }), { trim: false })
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(row => row.map(cellText)),
  }))
}

export async function loadOwnWords(): Promise<OwnWords> {
  const texts = await Promise.all((Object.keys(LANGUAGES) as Language[]).map(loadTexts))
  return ownWordsOf(texts as unknown as ReportTexts[])
}

const downloadIn = (json: string, files: Unzipped = {}): Download => ({
  entries: downloadSchema.parse(JSON.parse(json)).records,
  files,
})

async function read(
  bytes: Uint8Array,
  own: OwnWords,
  encoding?: string,
): Promise<Spreadsheet | Download> {
  if (isZip(bytes)) {
    const files = unzip(bytes)
    const records = files[RECORDS_PATH]
    if (records) return downloadIn(ensureString(records), files)
    return { ...chooseSheets(await zippedSheets(files, own), own), own }
  }
  if (String.fromCharCode(bytes[0] ?? 0) === '{') return downloadIn(ensureString(bytes))
  requireSize(bytes.length, SHEET_BYTES_LIMIT)
  const text = ensureString(bytes, { encoding })
  if (/^%PDF|[\x01-\x08]/.test(text.slice(0, 100))) throw new RejectedFile('unreadable')
  return { ...chooseSheets([await csvSheet('', text, own)], own), own, isText: true }
}

/** Tells a file's kind by its content. `encoding` is a code page that the keeper chose. */
export async function openFile(
  bytes: Uint8Array,
  encoding?: string,
): Promise<Spreadsheet | Download> {
  const own = await loadOwnWords()
  return read(bytes, own, encoding).catch((error: unknown) => {
    if (error instanceof RejectedFile) throw error
    logError('opening a file to import', error)
    throw new RejectedFile('unreadable')
  })
}
