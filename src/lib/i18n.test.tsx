import { i18n, speak } from './i18n'

const hives = count => i18n.t('apiary.hiveCount', { count })

afterAll(() => speak('en'))

test('Portuguese counts as Portugal does, where none is plural', async () => {
  await speak('pt')
  expect([0, 1, 2].map(hives)).toEqual(['0 colmeias', '1 colmeia', '2 colmeias'])
})

test.each([
  ['pl', ['1 ul', '2 ule', '5 uli', '22 ule']],
  ['uk', ['1 вулик', '2 вулики', '5 вуликів', '22 вулики']],
  ['ro', ['1 stup', '2 stupi', '5 stupi', '22 de stupi']],
])('%s has its three plurals', async (language, counted) => {
  await speak(language)
  expect([1, 2, 5, 22].map(hives)).toEqual(counted)
})
