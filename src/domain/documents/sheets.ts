import { markup, type Markup } from './html'
import { PAPER, type Printable } from './printable'

/** Adhesive label sheets, in millimetres. Rows have no gap. */
export const SHEETS = {
  L7163: {
    paper: PAPER.A4,
    columns: 2,
    rows: 7,
    width: 99.1,
    height: 38.1,
    left: 4.65,
    top: 15.15,
    pitch: 101.6,
  },
  L7165: {
    paper: PAPER.A4,
    columns: 2,
    rows: 4,
    width: 99.1,
    height: 67.7,
    left: 4.65,
    top: 13.1,
    pitch: 101.6,
  },
  '5163': {
    paper: PAPER.Letter,
    columns: 2,
    rows: 5,
    width: 101.6,
    height: 50.8,
    left: 3.97,
    top: 12.7,
    pitch: 106.36,
  },
}

export type SheetName = keyof typeof SHEETS

/** Makers' templates differ by up to 1.4 mm, so this much stays clear inside each label. */
export const LABEL_CLEARANCE_MM = 3

/** Lays labels out at true size, on as many sheets as they need. */
export function onSheets(
  name: SheetName,
  labels: readonly Markup[],
  document: Pick<Printable, 'title' | 'language' | 'css'>,
): Printable {
  const { paper, columns, rows, width, height, left, top, pitch } = SHEETS[name]
  const perSheet = columns * rows
  const inSlot = (label: Markup, slot: number): Markup =>
    markup`<div class="slot" style="left:${left + (slot % columns) * pitch}mm;top:${top + Math.floor(slot / columns) * height}mm">${label}</div>`
  const sheets = Array.from(
    { length: Math.ceil(labels.length / perSheet) },
    (_, sheet) =>
      markup`<div class="sheet">${labels.slice(sheet * perSheet, (sheet + 1) * perSheet).map(inSlot)}</div>`,
  )
  const css = `
    .sheet { position: relative; width: ${paper.widthMm}mm; height: ${top + rows * height}mm }
    .sheet + .sheet { break-before: page; page-break-before: always }
    .slot { position: absolute; width: ${width}mm; height: ${height}mm; padding: ${LABEL_CLEARANCE_MM}mm }
    ${document.css}`
  return { ...document, css, paper, marginMm: 0, body: markup`${sheets}` }
}
