import fc from 'fast-check'
import { Pages } from './pages'

const keyOf = entry => entry.key
const entry = (key, length, letter = 'a') => ({ key: String(key), text: letter.repeat(length) })
const contents = pages => Object.fromEntries(pages.values().map(({ key, text }) => [key, text]))

function save(pages, disk, writes = Infinity) {
  pages
    .unsaved()
    .slice(0, writes)
    .forEach(([key, text]) => disk.set(Number(key.split('/')[1]), text))
  pages.markSaved()
}

const reopen = disk =>
  new Pages(
    'p',
    keyOf,
    [...disk].sort(([a], [b]) => a - b),
  )

test('a change rewrites one small page, however many there are', () => {
  const pages = new Pages('p', keyOf)
  for (let n = 0; n < 5000; n++) pages.put(entry(n, 300))
  expect(pages.unsaved().length).toBeGreaterThan(20)
  pages.markSaved()
  pages.put(entry(7, 310))
  expect(pages.unsaved()).toHaveLength(1)
  expect(pages.unsaved()[0][1].length).toBeLessThan(60_000)
})

test('after any puts and deletes it reads back whole, and no page reaches 1 MB', () => {
  const change = fc.tuple(fc.nat(40), fc.constantFrom(null, 1, 500, 30_000))
  fc.assert(
    fc.property(fc.array(change, { maxLength: 120, size: 'max' }), changes => {
      const [disk, model] = [new Map(), {}]
      const pages = new Pages('p', keyOf)
      for (let n = 0; n <= 40; n++) pages.put(entry(n, 1))
      Object.assign(model, contents(pages))
      for (const [key, length] of changes) {
        if (length) pages.put(entry(key, length, '蜂'))
        else pages.delete(String(key))
        model[key] = length ? '蜂'.repeat(length) : undefined
      }
      save(pages, disk)
      expect(contents(reopen(disk))).toEqual(model)
      for (const text of disk.values()) expect(Buffer.byteLength(text)).toBeLessThan(1_000_000)
    }),
    { seed: 1, numRuns: 30 },
  )
})

test('a kill while an entry moves to another page leaves one copy, the newer', () => {
  const disk = new Map()
  const pages = new Pages('p', keyOf)
  for (let n = 0; n < 9; n++) pages.put(entry(n, 1))
  for (let n = 0; n < 8; n++) pages.put(entry(n, 31_000))
  save(pages, disk)
  pages.put(entry(8, 31_000, 'b'))
  expect(pages.unsaved()).toHaveLength(2)
  save(pages, disk, 1)
  expect(reopen(disk).values()).toHaveLength(9)
  expect(reopen(disk).get('8')).toEqual(entry(8, 31_000, 'b'))
})
