import { LABEL_CLEARANCE_MM, SHEETS } from '../documents/sheets'
import type { Label } from '../records/harvests'
import { widthOf, wrap, wrapPhrases, type Lettering } from './lettering'
import type { LabelText } from './wording'

// All lengths are millimetres, from the corner of the area inside the label's clearance.

export const LABEL_INK = '#000000'
const AMBER = '#FBD56B'
const BROWN = '#7A4A0B'

/** An 18 mm code with its quiet zone. */
const QR_SIDE = 23
/** The least that a long address leaves. */
const QUIET_ZONE = 1.7
// In ems, a little under the least that Helvetica, Arial, Liberation Sans and Roboto give, because
// a printer's dots can shave a figure and the sizes are legal minimums.
const X_HEIGHT = 0.51
const FIGURE_HEIGHT = 0.67
/** The most that those fonts give a bold capital N, in height and in width. */
const CAPITAL = 0.73
const ASCENT = 0.8
const DESCENT = 0.22
const DETAIL_SIZE = 1.2 / X_HEIGHT
/** As wide as the code's quiet zone, so that the ink stands as far from either side. */
const MARGIN = 2.5
const NAME_SIZES = [10, 9, 8, 7, 6, 5]

interface Area {
  x: number
  y: number
  width: number
  height: number
}

interface Box extends Area {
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
  /** False if a weight that has a set place is too large for it. */
  weightIsInPlace: boolean
}

const TEMPLATES = {
  plain: { frame: 0, centred: false, serif: false },
  classic: { frame: 1.4, centred: true, serif: true },
  band: { frame: 0, centred: false, serif: false },
} as const

type Design = Pick<Label, 'template' | 'sheet'>

interface Arrangement {
  /** The name has the whole width, above the code. Otherwise all text stands beside the code. */
  nameOnTop: boolean
  /** The weight has the whole width, under the code. */
  weightAtFoot: boolean
  nameSize: number
  /** The small print's size, in legal minimums. */
  detailScale: number
}

const TIGHTEST: Arrangement = { nameOnTop: false, weightAtFoot: false, nameSize: 4, detailScale: 1 }

/** The roomiest first. */
const ARRANGEMENTS: Arrangement[] = [true, false]
  .flatMap(nameOnTop =>
    NAME_SIZES.flatMap(nameSize =>
      [1.3, 1.15, 1]
        .filter(detailScale => nameSize <= 7 * detailScale ** 2)
        .flatMap(detailScale =>
          [true, false].map(weightAtFoot => ({ nameOnTop, weightAtFoot, nameSize, detailScale })),
        ),
    ),
  )
  .concat({ ...TIGHTEST, weightAtFoot: true })

interface Paragraph {
  texts: string[]
  lettering: Lettering
  height: number
}

const leadingOf = ({ bold }: Lettering): number => (bold ? 1.05 : 1.17)

function paragraph(lettering: Lettering, broken: (lettering: Lettering) => string[]): Paragraph {
  const texts = broken(lettering)
  const height =
    lettering.size * (ASCENT + DESCENT + leadingOf(lettering) * Math.max(texts.length - 1, 0))
  return { texts, lettering, height }
}

function ornaments(template: Design['template'], label: Area, heading: Area): Box[] {
  const outline = (inset: number, strokeWidth: number): Box => ({
    x: inset,
    y: inset,
    width: label.width - 2 * inset,
    height: label.height - 2 * inset,
    fill: 'none',
    stroke: BROWN,
    strokeWidth,
  })
  const filled = (area: Area, fill: string): Box => ({
    ...area,
    fill,
    stroke: 'none',
    strokeWidth: 0,
  })
  const rule = { ...heading, y: heading.y + heading.height - 0.5, height: 0.2 }
  const band = { ...heading, x: heading.x - MARGIN, width: heading.width + 2 * MARGIN }
  return {
    plain: [filled(rule, LABEL_INK)],
    classic: [outline(0.25, 0.5), outline(1.1, 0.15), filled(rule, BROWN)],
    band: [filled(band, AMBER)],
  }[template]
}

/** 21 CFR 101.7(f): in the bottom 30%, with a capital's height free above and two Ns beside. */
function isInSetPlace(
  weightLines: readonly TextLine[],
  { height, qr }: Pick<LabelLayout, 'height' | 'qr'>,
): boolean {
  return weightLines.every(line => {
    const capital = CAPITAL * line.size
    const top = line.y - capital
    const right = line.x + widthOf(line.text, line) / (line.anchor === 'middle' ? 2 : 1)
    const isLow = LABEL_CLEARANCE_MM + top >= 0.7 * (height + 2 * LABEL_CLEARANCE_MM)
    const isUnderCode = top - capital >= qr.y + qr.side - QUIET_ZONE
    return isLow && (isUnderCode || right + 2 * capital <= qr.x + QUIET_ZONE)
  })
}

/** The name heads the label. Under it come the small print, then the weight, beside the code. */
function arrange(
  { template, sheet }: Design,
  text: LabelText,
  plan: Arrangement,
  weightLines: number,
): LabelLayout {
  const { frame, centred, serif } = TEMPLATES[template]
  const width = SHEETS[sheet].width - 2 * LABEL_CLEARANCE_MM
  const height = SHEETS[sheet].height - 2 * LABEL_CLEARANCE_MM
  const left = frame + MARGIN
  const whole = width - 2 * left
  const column = whole - QR_SIDE
  const nameWidth = plan.nameOnTop ? whole : column
  const weightWidth = plan.weightAtFoot ? whole : column
  const { phrases, figureMm, clearMm, hasSetPlace } = text.weight

  const name = paragraph({ size: plan.nameSize, bold: true, serif }, lettering =>
    wrap(text.name, lettering, nameWidth),
  )
  const details = text.details.map(detail =>
    paragraph({ size: DETAIL_SIZE * plan.detailScale }, lettering =>
      wrapPhrases(detail, ' · ', lettering, column),
    ),
  )
  const weight = paragraph({ size: figureMm / FIGURE_HEIGHT, bold: true }, lettering =>
    wrapPhrases(phrases, ' ', lettering, weightWidth),
  )

  // Built from the foot, which puts the weight in the bottom 30% that the US asks for.
  const padding = height / 40
  const gap = (plan.detailScale - 0.9) * 3.5
  const weightTop = height - frame - padding - weight.height
  const detailsHeight = details.reduce((sum, detail) => sum + gap + detail.height, -gap)
  const codeBottom = plan.weightAtFoot ? weightTop : height - frame
  const detailsBottom = weightTop - Math.max(clearMm, padding)
  const headingBottom = Math.min(
    detailsBottom - detailsHeight - 2 * padding,
    plan.nameOnTop ? codeBottom - QR_SIDE : Infinity,
    frame + name.height + 0.25 * height,
  )
  const heading = { x: left, y: frame, width: nameWidth, height: headingBottom - frame }
  const codeTop = plan.nameOnTop ? headingBottom : frame

  const lines: TextLine[] = []
  function set({ texts, lettering }: Paragraph, top: number, room: number): void {
    // Text that is not as wide as the name would be centred on another axis.
    const anchor = centred && room >= nameWidth ? ('middle' as const) : ('start' as const)
    const x = anchor === 'middle' ? left + room / 2 : left
    const baseline = (row: number): number =>
      top + lettering.size * (ASCENT + row * leadingOf(lettering))
    lines.push(
      ...texts.map((line, row) => ({ ...lettering, text: line, anchor, x, y: baseline(row) })),
    )
  }
  set(name, frame + (heading.height - name.height) / 2, nameWidth)
  let top = Math.min(headingBottom + 3 * padding, detailsBottom - detailsHeight)
  for (const detail of details) {
    set(detail, top, column)
    top += detail.height + gap
  }
  set(weight, weightTop, weightWidth)

  const qr = { x: width - frame - QR_SIDE, y: (codeTop + codeBottom - QR_SIDE) / 2, side: QR_SIDE }
  const isTightest = plan.nameSize === TIGHTEST.nameSize
  const nameIsWhole =
    name.texts.length <= 2 &&
    name.texts.join(' ') === wrap(text.name, name.lettering, Infinity).join()
  return {
    width,
    height,
    boxes: ornaments(template, { x: 0, y: 0, width, height }, heading),
    lines,
    qr,
    weightIsInPlace:
      !hasSetPlace || isInSetPlace(lines.slice(-weight.texts.length), { height, qr }),
    fits:
      heading.height >= name.height + plan.nameSize * (isTightest ? 0.2 : 0.45) &&
      codeTop + QR_SIDE <= codeBottom + 0.01 &&
      weight.texts.length <= weightLines &&
      // A weight that has room beside the code stays there.
      !(plan.weightAtFoot && widthOf(phrases.join(' '), weight.lettering) <= column) &&
      (nameIsWhole || isTightest),
  }
}

/** Text grows where there is room. It never goes under the legal size: it fails to fit instead. */
export function layOutLabel(design: Design, text: LabelText): LabelLayout {
  const mostWeightLines = text.weight.phrases.length
  let fitting: LabelLayout | undefined
  for (let weightLines = 1; weightLines <= mostWeightLines; weightLines++) {
    for (const plan of ARRANGEMENTS) {
      const layout = arrange(design, text, plan, weightLines)
      if (layout.fits && layout.weightIsInPlace) return layout
      if (layout.fits) fitting ??= layout
    }
  }
  return fitting ?? arrange(design, text, TIGHTEST, mostWeightLines)
}
