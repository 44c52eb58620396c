import en from './en.json'
import { LANGUAGES, pickLanguage } from './languages'

const PLURAL = /_(zero|one|two|few|many|other)$/

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )
const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort()
const english = new Map(flatten(en))

test('the app speaks 12 languages, and picks the first that the device asks for', () => {
  expect(Object.keys(LANGUAGES)).toHaveLength(12)
  expect([['sv-SE', 'de-AT'], ['ja']].map(pickLanguage)).toEqual(['de', 'en'])
})

describe.each(Object.keys(LANGUAGES))('%s', language => {
  const file = jest.requireActual(`./${language}.json`)
  const texts = new Map(flatten(file))

  test('has every key, with each of its plural forms, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const needed = [...english.keys()].flatMap(key =>
      PLURAL.test(key) ? pluralCategories.map(form => key.replace(PLURAL, `_${form}`)) : key,
    )
    const missing = needed.filter(key => !texts.get(key)?.trim())
    const extra = [...texts.keys()].filter(key => !needed.includes(key))
    expect({ missing, extra }).toEqual({ missing: [], extra: [] })
  })

  test('has the same placeholders as English', () => {
    const mismatched = [...texts].filter(
      ([key, text]) =>
        `${placeholders(text)}` !==
        `${placeholders(english.get(key.replace(PLURAL, '_other')) ?? '')}`,
    )
    expect(mismatched).toEqual([])
  })
})
