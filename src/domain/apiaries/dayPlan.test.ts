import { aHive, aJob, anAction, anApiary, anInspection } from '@test/support/records'
import { indexHives } from '../hives/hiveIndex'
import { summarizeHive } from '../hives/summary'
import { addDays } from '../time/days'
import { planDay } from './dayPlan'

// Outside swarm season, and far from winter.
const TODAY = '2026-07-20'
const ago = days => new Date(`${addDays(TODAY, -days)}T12:00`).toISOString()

const [acre, moor] = [anApiary({ name: 'Acre' }), anApiary({ name: 'Moor' })]
const [a1, a2, m1] = [aHive(acre), aHive(acre, { name: 'Hive 2' }), aHive(moor)]
const queenless = (hive, days) => anInspection(hive, { at: ago(days), queenStatus: 'queenless' })
const job = (hive, days, dueOn = null) => aJob(hive, { kind: 'fed', createdAt: ago(days), dueOn })

function plan(history, hives = [a1, a2, m1]) {
  const summaries = new Map(
    hives.map(({ id }) => [id, summarizeHive(history.filter(({ data }) => data.hiveId === id))]),
  )
  const hiveIndex = indexHives([acre, moor, ...hives])
  return planDay({ hiveIndex, summaries, settings: { locale: 'en', units: 'metric' } }, TODAY)
}

test('healthy hives and a job for later ask for no visit', () => {
  expect(plan([anInspection(a1, { at: ago(30) }), job(m1, 5, addDays(TODAY, 1))])).toEqual({
    due: [],
    attention: [],
  })
})

test.each([
  ['a job due outranks a flag', [queenless(a1, 20), job(m1, 1, TODAY)], moor],
  ['two flags outrank a job due', [queenless(a1, 20), queenless(a2, 20), job(m1, 1, TODAY)], acre],
  ['a flag outranks an undated job', [job(a1, 9), queenless(m1, 9)], moor],
  ['an undated job is reason enough', [job(m1, 1)], moor],
  [
    'an old flag outranks two of yesterday',
    [queenless(a1, 1), queenless(a2, 1), queenless(m1, 9)],
    moor,
  ],
  ['a tie goes to the longest unvisited', [queenless(a1, 20), queenless(m1, 30)], moor],
  ['what was noted today sends nobody back', [queenless(a1, 0), job(m1, 0)], undefined],
  [
    'a job that was done counts no more',
    [job(m1, 5, TODAY), anAction(m1, 'fed', { at: ago(1) })],
    undefined,
  ],
])('%s', (_, history, apiary) => {
  expect(plan(history).next).toBe(apiary)
})

test('the next apiary’s reminders come first, and then the longest overdue', () => {
  const { due } = plan([job(m1, 9, '2026-07-12'), job(a1, 9, TODAY), job(a2, 9, '2026-07-18')])
  expect(due.map(([{ hive }]) => hive.id)).toEqual([a2.id, a1.id, m1.id])
})

test('an archived hive asks for nothing', () => {
  const archived = aHive(moor, { status: 'archived' })
  expect(plan([queenless(archived, 9), job(archived, 9, TODAY)], [archived])).toEqual({
    due: [],
    attention: [],
  })
})
