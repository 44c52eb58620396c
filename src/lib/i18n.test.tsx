import { i18n, speak } from './i18n'

const hives = count => i18n.t('apiary.hiveCount', { count })

afterAll(() => speak('en'))

test('Portuguese counts as Portugal does, where none is plural', async () => {
  await speak('pt')
  expect([0, 1, 2].map(hives)).toEqual(['0 colmeias', '1 colmeia', '2 colmeias'])
})

test('Polish has its three plurals', async () => {
  await speak('pl')
  expect([1, 22, 25].map(hives)).toEqual(['1 ul', '22 ule', '25 uli'])
})
