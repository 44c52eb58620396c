import { fittingSize, lineHeightOf, wrap } from '@/components/glove/textFit'

const TEXT_SIZES = [16, 15, 14, 13, 12, 11]
const SMALLEST_FOR_WANTED = 13
const LARGEST_NAME = 52
/** The name gives up height to the text down to this, and further only for warnings. */
const USUAL_NAME_HEIGHT = 40
const SMALLEST_NAME = 16

export const CHEVRON_SIZE = 24

interface BriefTexts {
  name: string
  /** The start of the text, which must show whole. */
  essential: string
  /** All but the note. The text shrinks a little before any of this is cut. */
  wanted: string
  whole: string
}

interface BriefLayout {
  nameSize: number
  textSize: number
  lines: number
}

/** Shares a box between a hive's name and its text. Only what follows the warnings is cut short. */
export function briefLayout(texts: BriefTexts, width: number, height: number): BriefLayout {
  const nameWidth = width - CHEVRON_SIZE
  const leastName = wrap(texts.name, SMALLEST_NAME, nameWidth).length * lineHeightOf(SMALLEST_NAME)
  // The ellipsis of a cut needs room too, or it would take the end of a date.
  const linesFor = (start: string, size: number): number =>
    wrap(start === texts.whole ? start : `${start}\u00A0·…`, size, width).length
  const sizeFor = (start: string): number =>
    TEXT_SIZES.find(size => leastName + linesFor(start, size) * lineHeightOf(size) <= height) ?? 10
  const kept = sizeFor(texts.wanted) >= SMALLEST_FOR_WANTED ? texts.wanted : texts.essential
  const textSize = sizeFor(kept)
  const lineHeight = lineHeightOf(textSize)
  const spare = Math.floor((height - Math.max(leastName, USUAL_NAME_HEIGHT)) / lineHeight)
  const lines = Math.max(
    linesFor(kept, textSize),
    Math.min(spare, wrap(texts.whole, textSize, width).length),
  )
  const nameRoom = { width: nameWidth, height: height - lines * lineHeight }
  // A short name stays on one line, however tall the box.
  const oneLine = fittingSize(texts.name, LARGEST_NAME, { ...nameRoom, lines: 1 })
  const wrapped = fittingSize(texts.name, LARGEST_NAME / 2, nameRoom)
  return { nameSize: Math.max(SMALLEST_NAME, oneLine, wrapped), textSize, lines }
}
