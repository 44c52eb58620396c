import { markup, type Markup } from '../documents/html'
import type { Printable } from '../documents/printable'
import { qrMarkup } from '../documents/qr'
import { onSheets, type SheetName } from '../documents/sheets'
import { mapInSteps, type Steps } from '../lists/steps'
import { printedTagCode } from './tagCode'
import type { HiveRecord } from '../hives/hiveIndex'

/** The sheets whose labels are tall enough for the code and its quiet zone. */
export type TagSheet = Extract<SheetName, 'L7165' | '5163'>

// The code itself is 30 mm: 21 modules, with 4 of quiet zone on each side.
const QR_BOX_MM = (30 * 29) / 21
const SHORT_NAME = 14

// The outline is for cutting, when tags are printed on plain paper and laminated.
const CSS = `
  .tag { display: flex; align-items: center; height: 100%; padding: 0 2mm 0 1mm;
    border: 0.2mm dashed #999; border-radius: 2mm }
  .qr { flex: none; width: ${QR_BOX_MM}mm; height: ${QR_BOX_MM}mm }
  .words { min-width: 0; overflow-wrap: anywhere; line-height: 1.15 }
  .name { font-size: 20pt; font-weight: bold }
  .name.long { font-size: 11pt }
  .apiary { font-size: 11pt; margin: 1mm 0 2mm }
  .apiary.long { font-size: 8pt }
  .code { font: bold 16pt Courier, monospace }`

// The QR code holds the bare code and no address, so a tag outlives any server or rename.
function tagOf({ data: { name, qrCode } }: HiveRecord, apiaryName: string): Markup {
  return markup`<div class="tag"><div class="qr">${qrMarkup(qrCode)}</div><div class="words">
    <div class="name ${name.length > SHORT_NAME && 'long'}">${name}</div>
    <div class="apiary ${apiaryName.length > 2 * SHORT_NAME && 'long'}">${apiaryName}</div>
    <div class="code">${printedTagCode(qrCode)}</div></div></div>`
}

export function* tagSheets(
  sheet: TagSheet,
  hives: readonly HiveRecord[],
  { apiaryName, ...document }: Pick<Printable, 'title' | 'language'> & { apiaryName: string },
): Steps<Printable> {
  const tags = yield* mapInSteps(hives, hive => tagOf(hive, apiaryName), 1)
  return onSheets(sheet, tags, { ...document, css: CSS })
}
