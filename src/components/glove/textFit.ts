// A gloved screen cannot scroll, and measuring text would cost a second drawing of it. So text is
// fitted from the widths of Inter Bold, in ems, each rounded up.
const WIDTHS: [string, number][] = [
  [' \u00A0ijlıłі', 0.28],
  ['ιIΙІ’.,:;!·', 0.35],
  ['ft/()r1', 0.43],
  ['гґ-τзтεζξ', 0.53],
  ['aceksvxzγκςавеєксхьяFJLΓГ7', 0.59],
  ['αλKΚΞΣКУЧACDGHUVXYΑΔΗΛΠΥΧАЄЛНПСХ', 0.74],
  ['φфNOQΘΝΟΩИОЦψωмФ', 0.82],
  ['wжшюДmщΦΨ½MΜМ', 0.93],
  ['œШ—WŒЩ%…ЖЮ', 1.06],
  ['ßσдцBPRSTZΒΖΡΤБВЗРТЬЯ034689+×', 0.68],
]
const USUAL_WIDTH = 0.63
const SYMBOL_WIDTH = 1.3
const LINE_HEIGHT = 1.25
const SMALLEST_SIZE = 9

const widths = new Map(
  WIDTHS.flatMap(([letters, ems]) => [...letters].map(it => [it, ems] as const)),
)

/** An accent adds no width. Remembered, because `normalize` is slow on Hermes. */
function learnWidth(letter: string): number {
  const base = letter.normalize('NFD').charAt(0)
  const ems = widths.get(base) ?? (base < '\u2100' ? USUAL_WIDTH : SYMBOL_WIDTH)
  widths.set(letter, ems)
  return ems
}

function emsOf(word: string): number {
  let ems = 0
  for (const letter of word) ems += widths.get(letter) ?? learnWidth(letter)
  return ems
}

const SPACE = emsOf(' ')

export const lineHeightOf = (size: number): number => Math.ceil(size * LINE_HEIGHT)

/** The lines that a paragraph takes. Joined, they give it back. */
export function wrap(paragraph: string, size: number, width: number): string[] {
  const room = width / size
  const lines = ['']
  let used = 0
  for (const word of paragraph.match(/[^ ]+ */g) ?? []) {
    for (const piece of emsOf(word.trimEnd()) > room ? [...word] : [word]) {
      const letters = piece.trimEnd()
      const ems = emsOf(letters)
      if (used > 0 && used + ems > room) {
        lines.push('')
        used = 0
      }
      lines[lines.length - 1] += piece
      used += ems + (piece.length - letters.length) * SPACE
    }
  }
  return lines
}

interface Room {
  width: number
  height?: number
  lines?: number
}

/** The largest size, up to `largest`, at which the text fits with no word broken. */
export function fittingSize(text: string, largest: number, room: Room): number {
  const { width, height = Infinity, lines = Infinity } = room
  const longestWord = Math.max(...text.split(' ').map(emsOf))
  let size = Math.floor(Math.min(largest, width / longestWord, height / LINE_HEIGHT))
  for (; size > SMALLEST_SIZE; size--) {
    const { length } = wrap(text, size, width)
    if (length <= lines && length * lineHeightOf(size) <= height) break
  }
  return Math.max(size, SMALLEST_SIZE)
}
