import path from 'node:path'
import { markEntries, readEntries, unpunctuated } from './support/speechScore'

// Model-written and model-labelled. The reader was tuned on them, so they only guard against slips.
const entries = readEntries(path.join(__dirname, 'fixtures/spoken-entries.jsonl'))

const count = (marked, key) => marked.flatMap(entry => entry[key]).length
const shareRead = marked =>
  count(marked, 'right') / (count(marked, 'right') + count(marked, 'missed'))

test('entries in free speech give nine facts in ten, and no wrong one', async () => {
  const marked = await markEntries(entries)
  expect(marked.filter(({ wrong }) => wrong.length > 0)).toEqual([])
  expect(shareRead(marked)).toBeGreaterThan(0.9)
})

test('without their punctuation, under 1% of the facts read are wrong', async () => {
  const marked = await markEntries(entries.map(unpunctuated))
  expect(count(marked, 'wrong') / count(marked, 'right')).toBeLessThan(0.01)
  expect(shareRead(marked)).toBeGreaterThan(0.85)
})
