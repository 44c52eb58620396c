import { createHash } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import { GLYPHS, ICON_FONT } from '../src/constants/glyphs'
import { fonts } from '../src/constants/theme'

const ICONS =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'

/** A browser fetches a part when it first draws one of its letters. Others use the system's font. */
export const UNICODE_RANGES = {
  latin:
    'U+20-17F, U+218-21B, U+2BC, U+2DA, U+2009-201E, U+2022, U+2026, U+202F, U+20AC, U+20B4, U+20BA, U+2116, U+2122, U+2190-2193, ' +
    'U+2212, U+2248, U+2264-2265, U+2605-2606, U+2713, U+2717',
  greek: 'U+374-3CE',
  cyrillic: 'U+400-45F, U+490-491',
}

// What a browser applies unasked. Inter's alternate letters would double each file.
const OPTIONS = {
  targetFormat: 'woff2',
  keepFeatures: ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'],
} as const

interface Face {
  family: string
  source: string
  letters: string
  descriptors: string
  isOnFirstScreen: boolean
}

export function lettersOf(unicodeRange: string): string {
  const codes = unicodeRange.split(', ').flatMap(span => {
    const [first = 0, last = first] = span
      .slice(2)
      .split('-')
      .map(hex => parseInt(hex, 16))
    return Array.from({ length: last - first + 1 }, (_, n) => first + n)
  })
  return String.fromCodePoint(...codes)
}

const FACES: Face[] = [
  ...Object.values(fonts).flatMap(family =>
    Object.entries(UNICODE_RANGES).map(([script, range]) => ({
      family,
      source: `@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf`,
      letters: lettersOf(range),
      descriptors: `font-display:swap;unicode-range:${range}`,
      isOnFirstScreen: script === 'latin',
    })),
  ),
  {
    family: ICON_FONT,
    source: ICONS,
    letters: String.fromCodePoint(...Object.values(GLYPHS)),
    // No other font has these, so until it arrives an icon is a gap and not a box.
    descriptors: 'font-display:block',
    isOnFirstScreen: true,
  },
]

/** Cuts the fonts to what the app draws, writes them under `web`, and declares them in its page. */
export async function addFonts(web: string): Promise<void> {
  mkdirSync(`${web}/assets/fonts`, { recursive: true })
  let links = ''
  let rules = ''
  for (const { family, source, letters, descriptors, isOnFirstScreen } of FACES) {
    const font = await subsetFont(readFileSync(require.resolve(source)), letters, OPTIONS)
    const url = `/assets/fonts/${family}.${createHash('md5').update(font).digest('hex')}.woff2`
    writeFileSync(web + url, font)
    rules += `@font-face{font-family:${family};src:url(${url});${descriptors}}`
    if (isOnFirstScreen) links += `<link rel="preload" as="font" href="${url}" crossorigin />`
  }
  const page = readFileSync(`${web}/index.html`, 'utf8')
  writeFileSync(
    `${web}/index.html`,
    // The links follow the scripts, which are then asked for first.
    page.replace('</head>', `<style>${rules}</style></head>`).replace('</body>', `${links}</body>`),
  )
}
