import '@/lib/textDecoder'
import { ensureString } from 'ensure-string'
import type { Unzipped } from 'fflate'
import { entriesIn, RECORDS_PATH } from '@/domain/import/download'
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
import { mapInSteps } from '@/domain/lists/steps'
import { LANGUAGES, type Language } from '@/locales/languages'
import { loadTexts } from '@/locales/texts'
import { logError } from '../diagnostics/errorLog'
import { between, pace, paced, type OnProgress } from '../pacing'
import { readWorkbook } from './readWorkbook'
import { sizesIn, unzipped } from './zip'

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
const UNZIP_SHARE = 0.2

const isZip = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04'

/** Sizes are added up before anything is unpacked. */
function unzip(bytes: Uint8Array, onProgress: OnProgress): Promise<Unzipped> {
  const sizes = sizesIn(bytes)
  const total = sizes.reduce((sum, [, size]) => sum + size, 0)
  requireSize(
    total,
    sizes.some(([path]) => path === RECORDS_PATH) ? FILE_BYTES_LIMIT : SHEET_BYTES_LIMIT,
  )
  return paced(unzipped(bytes), onProgress)
}

/** The app's own report puts a zero-width space before text that starts like a formula. */
const cleaned = (cell: string): string => cell.replace(/\u200B|\0/g, '')

async function csvSheet(
  name: string,
  saved: string,
  own: OwnWords,
  onProgress?: OnProgress,
): Promise<Sheet> {
  const { parseCsv } = await import('@/domain/reports/csv')
  await pace()
  const withPlainEnds = saved.replace(/\r\n?/g, '\n')
  await pace()
  const text = withPlainEnds.replace(/([,;]) +(?="[^",;\n])/g, '$1')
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
  await pace()
  await new Promise((complete, fail) =>
    parseCsv<string[]>(text, {
      delimiter: parseCsv(header ?? '').meta.delimiter,
      // That mode would split all the rest of the text again after each pause.
      fastMode: false,
      complete,
      step({ data, errors, meta }, parser) {
        // After a stray quotation mark, there is no telling where a row ends.
        if (errors.length > 0) throw new RejectedFile('openQuote', rows.length + 1)
        const cells = data.slice(0, data.findLastIndex(Boolean) + 1).map(cleaned)
        if (cells.length > 0 && ++filled > ROW_LIMIT + ROWS_ABOVE_HEADER) {
          throw new RejectedFile('tooManyRows', ROW_LIMIT)
        }
        if (rows.push(cells) % ROWS_PER_STEP > 0) return
        parser.pause()
        pace(onProgress, meta.cursor / text.length)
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

async function zippedSheets(
  files: Unzipped,
  own: OwnWords,
  onProgress: OnProgress,
): Promise<Sheet[]> {
  const texts = Object.entries(files).filter(([path]) => /^(?!__MACOSX).*\.[ct]sv$/i.test(path))
  const sheets: Sheet[] = []
  for (const [done, [path, bytes]] of texts.entries()) {
    const ofFile = between(done / texts.length, (done + 1) / texts.length, onProgress)
    sheets.push(await csvSheet(path.replace(/.*\/|\.\w+$/g, ''), ensureString(bytes), own, ofFile))
  }
  if (sheets.length > 0) return sheets
  for (const { sheet, data } of await readWorkbook(files, onProgress)) {
    sheets.push({ name: sheet, rows: await paced(mapInSteps(data, row => row.map(cellText))) })
  }
  return sheets
}

export async function loadOwnWords(): Promise<OwnWords> {
  const texts = await Promise.all((Object.keys(LANGUAGES) as Language[]).map(loadTexts))
  return ownWordsOf(texts as unknown as ReportTexts[])
}

async function downloadIn(
  bytes: Uint8Array,
  files: Unzipped,
  onProgress: OnProgress,
): Promise<Download> {
  const entries: unknown[] = []
  const steps = entriesIn(ensureString(bytes), some => some.forEach(entry => entries.push(entry)))
  await paced(steps, onProgress)
  return { entries, files }
}

async function read(
  bytes: Uint8Array,
  own: OwnWords,
  encoding: string | undefined,
  onProgress: OnProgress,
): Promise<Spreadsheet | Download> {
  if (isZip(bytes)) {
    const files = await unzip(bytes, between(0, UNZIP_SHARE, onProgress))
    const afterUnzip = between(UNZIP_SHARE, 1, onProgress)
    const records = files[RECORDS_PATH]
    if (records) return downloadIn(records, files, afterUnzip)
    const sheets = await zippedSheets(files, own, afterUnzip)
    return { ...(await paced(chooseSheets(sheets, own))), own }
  }
  if (String.fromCharCode(bytes[0] ?? 0) === '{') return downloadIn(bytes, {}, onProgress)
  requireSize(bytes.length, SHEET_BYTES_LIMIT)
  const text = ensureString(bytes, { encoding })
  if (/^%PDF|[\x01-\x08]/.test(text.slice(0, 100))) throw new RejectedFile('unreadable')
  const sheet = await csvSheet('', text, own, onProgress)
  return { ...(await paced(chooseSheets([sheet], own))), own, isText: true }
}

/** Tells a file's kind by its content. `encoding` is a code page that the keeper chose. */
export async function openFile(
  bytes: Uint8Array,
  encoding?: string,
  onProgress: OnProgress = () => {},
): Promise<Spreadsheet | Download> {
  const own = await loadOwnWords()
  return read(bytes, own, encoding, onProgress).catch((error: unknown) => {
    if (error instanceof RejectedFile) throw error
    logError('opening a file to import', error)
    throw new RejectedFile('unreadable')
  })
}
