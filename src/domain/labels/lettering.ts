// Each device prints in its own sans-serif, and none can be measured before printing. These
// widths, in ems, cover the widest of them (DejaVu Sans), so a line that fits here fits there.
const WIDTHS: [RegExp, number][] = [
  [/[ ijlIJ.,'’]/, 0.32],
  [/[frt():;/!-]/, 0.42],
  [/[cszkvxyFLP]/, 0.6],
  [/[a-lnopqu\dà-åç-ÿ]/, 0.64],
  [/[ABCEKRSTVXYZ]/, 0.7],
  [/[DGHNOQUw&À-ÅÇ-Þ]/, 0.82],
  [/[жмфшщыюœЖМФШЩЫЮŒ]/, 1.1],
  [/[\u0100-\u04ff]/, 0.8],
]
const WIDEST = 1.02
const BOLD_FACTOR = 1.17

export interface Lettering {
  /** The font size, in millimetres. */
  size: number
  bold?: boolean
  serif?: boolean
}

// A layout measures the same few characters thousands of times for each key typed.
const measured = new Map<string, number>()

function emsOf(character: string): number {
  const ems =
    measured.get(character) ?? WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST
  measured.set(character, ems)
  return ems
}

export function widthOf(text: string, { size, bold, serif }: Lettering): number {
  let ems = 0
  for (const character of text) ems += emsOf(character)
  return ems * size * (bold ? BOLD_FACTOR : 1) * (serif ? 1.05 : 1)
}

/** Breaks at spaces, and inside a word only if it is longer than a line. */
export function wrap(text: string, lettering: Lettering, width: number): string[] {
  const fits = (line: string): boolean => widthOf(line, lettering) <= width
  const lines: string[] = []
  for (const word of text.split(/\s+/).filter(Boolean)) {
    const pieces = fits(word) ? [word] : [...word]
    pieces.forEach((piece, index) => {
      const longer = `${lines.at(-1)}${index === 0 ? ' ' : ''}${piece}`
      if (lines.length > 0 && fits(longer)) lines[lines.length - 1] = longer
      else lines.push(piece)
    })
  }
  return lines
}

/** One line if the phrases fit on it, and otherwise each from a line of its own. */
export function wrapPhrases(
  phrases: readonly string[],
  separator: string,
  lettering: Lettering,
  width: number,
): string[] {
  const line = phrases.join(separator)
  if (widthOf(line, lettering) <= width) return [line]
  return phrases.flatMap(phrase => wrap(phrase, lettering, width))
}

export function fontFamilyOf({ serif }: Lettering): string {
  return serif ? 'Georgia, serif' : 'Helvetica, Arial, sans-serif'
}
