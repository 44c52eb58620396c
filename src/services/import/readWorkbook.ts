/* eslint-disable @typescript-eslint/no-require-imports */
import type { Unzipped } from 'fflate'
import pLimit from 'p-limit'
import type { Sheet } from 'read-excel-file/universal'
import { pace, type OnProgress } from '../pacing'

// read-excel-file's entry points parse a whole sheet in one go. The two modules behind them can be
// fed in pieces, but are not exported, so package.json holds the library to one exact version.

type Listeners = [state: unknown, onOpenTag: unknown, onCloseTag: unknown, onText: unknown]
type ParseXml = (
  xml: string,
  ...rest: [...Listeners, onPiece?: (isLast: boolean) => void]
) => unknown

const { default: parseWorkbook } =
  require('../../../node_modules/read-excel-file/commonjs/xlsx/parseSpreadsheetContents') as {
    default(
      worker: undefined,
      parseXml: ParseXml,
      files: Unzipped,
      options: object,
    ): Promise<Sheet[]>
  }
const { default: openXmlStream } =
  require('../../../node_modules/read-excel-file/commonjs/xml/parseXmlStream') as {
    default(...listeners: Listeners): { write(xml: string): void; end(): void }
  }

const CHARACTERS_PER_STEP = 32_000

export function readWorkbook(files: Unzipped, onProgress?: OnProgress): Promise<Sheet[]> {
  const parts = Object.entries(files).filter(([path]) => /\.xml(\.rels)?$/.test(path))
  const total = parts.reduce((sum, [, { length }]) => sum + length, 0)
  // The library starts on all the sheets at once.
  const inTurn = pLimit(1)
  let done = 0
  const parseXml: ParseXml = (xml, state, onOpenTag, onCloseTag, onText, onPiece) =>
    inTurn(async () => {
      const stream = openXmlStream(state, onOpenTag, onCloseTag, onText)
      for (let start = 0; start < xml.length; start += CHARACTERS_PER_STEP) {
        await pace(onProgress, (done + start) / total)
        stream.write(xml.slice(start, start + CHARACTERS_PER_STEP))
      }
      stream.end()
      onPiece?.(true)
      done += xml.length
    })
  return parseWorkbook(undefined, parseXml, Object.fromEntries(parts), { trim: false })
}
