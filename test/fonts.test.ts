import { readdirSync, readFileSync } from 'node:fs'
import allGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json'
import { GLYPHS } from '@/constants/glyphs'
import { lettersOf, UNICODE_RANGES } from '../scripts/webFonts'

test('every listed icon has the code that the icon font gives its name', () => {
  expect(allGlyphs).toMatchObject(GLYPHS)
})

test.each(readdirSync('src/locales').filter(file => file.endsWith('.json')))(
  'the web build’s fonts keep every letter of %s',
  file => {
    const kept = Object.values(UNICODE_RANGES).map(lettersOf).join('')
    const used = new Set(JSON.stringify(JSON.parse(readFileSync(`src/locales/${file}`, 'utf8'))))
    expect([...used].filter(letter => !kept.includes(letter))).toEqual([])
  },
)
