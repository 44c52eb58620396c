import { LABEL_CLEARANCE_MM, SHEETS } from '../documents/sheets'
import type { Label } from '../records/harvests'
import { widthOf, wrap, type Lettering } from './lettering'
import type { LabelText } from './wording'

// All lengths are millimetres, from the corner of the area inside the label's clearance.

export const LABEL_INK = '#000000'
const AMBER = '#FBD56B'
const BROWN = '#7A4A0B'

/** An 18 mm code with its quiet zone. */
const QR_SIDE = 23
// In ems, a little under the least that Helvetica, Arial, Liberation Sans and Roboto give, because
// a printer's dots can shave a figure and the sizes are legal minimums.
const X_HEIGHT = 0.51
const FIGURE_HEIGHT = 0.67
const DESCENT = 0.22
const LINE = 1.17
const DETAIL_SIZE = 1.2 / X_HEIGHT
const GAP = 0.8

interface Box {
  x: number
  y: number
  width: number
  height: number
  fill: string
  stroke: string
  strokeWidth: number
}

export interface TextLine extends Lettering {
  text: string
  x: number
  /** The baseline. */
  y: number
  anchor: 'start' | 'middle'
}

/** What the preview and the print both draw. */
export interface LabelLayout {
  width: number
  height: number
  boxes: Box[]
  lines: TextLine[]
  qr: { x: number; y: number; side: number }
  fits: boolean
}

const TEMPLATES = {
  plain: { inset: 0, indent: 0, anchor: 'start', serif: false },
  classic: { inset: 1.2, indent: 0.5, anchor: 'middle', serif: true },
  band: { inset: 0, indent: 1.5, anchor: 'start', serif: false },
} as const

type Design = Pick<Label, 'template' | 'sheet'>

function arrange({ template, sheet }: Design, text: LabelText, scale: number): LabelLayout {
  const { inset, indent, anchor, serif } = TEMPLATES[template]
  const width = SHEETS[sheet].width - 2 * LABEL_CLEARANCE_MM
  const height = SHEETS[sheet].height - 2 * LABEL_CLEARANCE_MM
  const qr = { x: width - inset - QR_SIDE, y: inset, side: QR_SIDE }
  const left = inset + indent
  const column = qr.x - left - indent
  const lines: TextLine[] = []
  const across = (room: number): number => (anchor === 'middle' ? left + room / 2 : left)

  let top = inset + indent * (scale - 0.8)
  function flow(paragraph: string, lettering: Lettering): void {
    for (const line of wrap(paragraph, lettering, column)) {
      lines.push({
        ...lettering,
        text: line,
        anchor,
        x: across(column),
        y: top + lettering.size * 0.92,
      })
      top += lettering.size * LINE
    }
  }
  flow(text.name, { size: 4 * scale, bold: true, serif })
  const nameBottom = top + indent * (scale - 0.8)
  top = nameBottom + GAP * scale
  text.details.forEach(detail => flow(detail, { size: DETAIL_SIZE * Math.sqrt(scale) }))

  // At the foot, which puts it in the bottom 30% that the US asks for.
  const weight = { size: text.figureMm / FIGURE_HEIGHT, bold: true }
  const baseline = height - inset - weight.size * DESCENT
  const weightTop = baseline - weight.size * 0.76
  const needed = widthOf(text.weight, weight)
  const room = needed > column && weightTop >= qr.y + qr.side ? width - 2 * left : column
  lines.push({ ...weight, text: text.weight, anchor, x: across(room), y: baseline })

  const frame = { x: 0.2, y: 0.2, width: width - 0.4, height: height - 0.4 }
  const band = { x: 0, y: 0, width: qr.x, height: nameBottom }
  const boxes = {
    plain: [],
    classic: [{ ...frame, fill: 'none', stroke: BROWN, strokeWidth: 0.4 }],
    band: [{ ...band, fill: AMBER, stroke: 'none', strokeWidth: 0 }],
  }[template]
  return { width, height, boxes, lines, qr, fits: needed <= room && top + GAP <= weightTop }
}

/** Text grows where there is room. It never goes under the legal size: it fails to fit instead. */
export function layOutLabel(design: Design, text: LabelText): LabelLayout {
  function keepsNameWhole({ lines }: LabelLayout): boolean {
    const name = lines.slice(0, -1).flatMap(line => (line.bold ? line.text : []))
    return name.length <= 2 && name.join(' ') === text.name.trim().replace(/\s+/g, ' ')
  }
  const larger = [2, 1.75, 1.5, 1.25].map(scale => arrange(design, text, scale))
  return larger.find(one => one.fits && keepsNameWhole(one)) ?? arrange(design, text, 1)
}
