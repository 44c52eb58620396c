import { markup, type Markup } from '../documents/html'
import type { Printable } from '../documents/printable'
import { qrMarkup } from '../documents/qr'
import { onSheets, SHEETS, type SheetName } from '../documents/sheets'
import { LABEL_INK, type LabelLayout } from './layout'
import { fontFamilyOf } from './lettering'

function labelSvg({ width, height, boxes, lines, qr }: LabelLayout, url: string): Markup {
  return markup`<svg width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}" text-rendering="geometricPrecision">
    ${boxes.map(box => markup`<rect x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}" fill="${box.fill}" stroke="${box.stroke}" stroke-width="${box.strokeWidth}"/>`)}
    ${lines.map(line => markup`<text x="${line.x}" y="${line.y}" fill="${LABEL_INK}" font-size="${line.size}" font-family="${fontFamilyOf(line)}" font-weight="${line.bold ? 'bold' : 'normal'}" text-anchor="${line.anchor}">${line.text}</text>`)}
    <svg x="${qr.x}" y="${qr.y}" width="${qr.side}" height="${qr.side}">${qrMarkup(url)}</svg>
  </svg>`
}

export interface LabelRun extends Pick<Printable, 'title' | 'language'> {
  layout: LabelLayout
  sheet: SheetName
  url: string
  /** Null fills one sheet. */
  copies: number | null
}

export function labelSheets({ layout, sheet, url, copies, title, language }: LabelRun): Printable {
  const count = copies ?? SHEETS[sheet].rows * SHEETS[sheet].columns
  const labels = Array<Markup>(count).fill(labelSvg(layout, url))
  return onSheets(sheet, labels, { title, language, css: '.slot > svg { display: block }' })
}
