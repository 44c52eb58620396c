import { aHive, aJob, anAction, anApiary, anInspection, daysAgo } from '@test/support/records'
import { finished } from '@/domain/lists/steps'
import { REPORTS } from '@/domain/reports/kinds'
import { Logbook } from '../logbook/logbook'
import { placesOf } from '../logbook/places'
import { createMemoryStorage } from '../storage/memoryStorage'
import { readTable } from './readTable'

const apiary = anApiary()
const hives = Array.from({ length: 65 }, (_, n) => aHive(apiary, { name: `Hive ${65 - n}` }))
const visits = hives.flatMap((hive, n) =>
  [`2025-05-1${n % 7}T0${n % 3}:00:00Z`, '2025-04-01T23:30:00Z'].flatMap(at => [
    anInspection(hive, { at, eggsSeen: n === 30 || undefined }),
    anAction(hive, 'fed', { at, feed: n === 30 ? 'syrup' : undefined }),
  ]),
)
const records = [...visits, aJob(hives[50], { kind: 'fed', createdAt: '2025-03-01T12:00:00Z' })]
const printed = ({ columns }) => columns.filter(({ csvOnly }) => !csvOnly).map(({ key }) => key)

test.each(['inspections', 'work'])(
  'the %s report, made a few hives at a time, is the one made in one go',
  async kind => {
    const logbook = await Logbook.open(createMemoryStorage())
    await logbook.save([apiary, ...hives, ...records])
    const request = { kind, from: '2025-01-01', to: daysAgo(-2).slice(0, 10) }
    const places = placesOf(logbook.state.getState())
    const context = { ...request, ...places, units: 'metric', words: String }
    const shares = []

    const { table } = await readTable(logbook, request, context, share => shares.push(share))

    const whole = finished(REPORTS[kind].table(records, context))
    expect(table.rows.length).toBeGreaterThanOrEqual(130)
    expect(table.rows).toEqual(whole.rows)
    expect(printed(table)).toEqual(printed(whole))
    expect(shares.length).toBeGreaterThan(3)
    expect(shares).toEqual([...shares].sort((a, b) => a - b))
  },
)
