import { addDays } from '../time/days'
import { nectarOutlook } from './nectar'

const NOON = Date.parse('2027-05-14T12:00Z')
const good = { tempC: 22, precipitationChance: 10, windKph: 10 }
const outlook = (days, now = NOON, utcOffsetSeconds = 0) =>
  nectarOutlook(
    {
      utcOffsetSeconds,
      days: days.map((day, n) => ({ date: addDays('2027-05-14', n), ...good, ...day })),
    },
    now,
  )

test.each([
  [{ tempC: 18 }, 1],
  [{ tempC: 32 }, 1],
  [{ tempC: 17.9 }, 0],
  [{ tempC: 32.1 }, 0],
  [{ precipitationChance: 39 }, 1],
  [{ precipitationChance: 40 }, 0],
  [{ windKph: 24.9 }, 1],
  [{ windKph: 25 }, 0],
  [{ precipitationChance: null }, 0],
  [{ windKph: null }, 0],
])('a day with %j counts %i', (day, count) => {
  expect(outlook([day]).goodDays).toBe(count)
})

test('three good days within today and the next six make a flow likely', () => {
  const cold = { tempC: 5 }
  expect(outlook([{}, {}, cold, cold, cold, cold, {}]).flowLikely).toBe(true)
  expect(outlook([{}, {}, cold, cold, cold, cold, cold, {}]).flowLikely).toBe(false)
})

test('days that are past at the apiary do not count', () => {
  expect(outlook([{}, {}, {}], NOON + 86_400_000).goodDays).toBe(2)
  expect(outlook([{}, {}, {}], NOON, 13 * 3600).goodDays).toBe(2)
})

test.each([
  [1, false],
  [2, false],
  [3, null],
  [6, null],
  [30, null],
])('a cold week’s forecast that is %i days old gives the verdict %s', (age, verdict) => {
  expect(outlook(Array(7).fill({ tempC: 5 }), NOON + age * 86_400_000).flowLikely).toBe(verdict)
})
