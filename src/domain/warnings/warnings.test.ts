import { aHive, anAction, anApiary, anInspection, record } from '@test/support/records'
import { indexHives } from '../hives/hiveIndex'
import { summarizeHive } from '../hives/summary'
import { addDays } from '../time/days'
import { needsAttention, warningsOf } from './warnings'

describe.each([
  { side: 'north', lat: 51, summer: '2027-06-20', opens: '2027-03-01', closes: '2027-08-31' },
  { side: 'south', lat: -40, summer: '2027-12-20', opens: '2027-09-01', closes: '2028-02-29' },
])('in the $side', ({ lat, summer, opens, closes }) => {
  const apiary = anApiary({ lat })
  const overseas = anApiary({ lat: -lat })
  const [hive, parent] = [aHive(apiary), aHive(apiary, { name: 'Parent' })]

  // Each builds a record of so many days before the day that it is given.
  const at = (today, ago) => new Date(`${addDays(today, -ago)}T12:00`).toISOString()
  const saw = (ago, data) => today => anInspection(hive, { at: at(today, ago), ...data })
  const did = (ago, kind, data) => today => anAction(hive, kind, { at: at(today, ago), ...data })
  const strength = (ago, rating) => saw(ago, { strength: rating })
  const unseen = (ago, data) => saw(ago, { queenStatus: 'not_seen', ...data })
  const mites = (ago, miteCount) => saw(ago, { miteCount, sampleBees: 1000 })
  const treated = ago => today =>
    record('treatment', {
      hiveId: hive.id,
      startAt: addDays(today, -ago - 7),
      endAt: addDays(today, -ago),
      withdrawalDays: 0,
    })

  function outlook(story, { today = summer, settings = {} } = {}) {
    const records = story.map(make => make(today))
    const stored = ({ id }) =>
      JSON.parse(JSON.stringify(summarizeHive(records.filter(({ data }) => data.hiveId === id))))
    return {
      hiveIndex: indexHives([apiary, overseas, hive, parent]),
      summaries: new Map([hive, parent].map(one => [one.id, stored(one)])),
      settings,
      today,
    }
  }
  const warnings = (story, options) => warningsOf(hive, outlook(story, options))
  const kinds = (story, options) => warnings(story, options).map(({ kind }) => kind)
  const holds = (kind, cases) =>
    test.each(cases)(`${kind}, %s: %s`, (_, expected, story) =>
      expect(kinds(story).includes(kind)).toBe(expected),
    )

  const fall = [strength(20, 5), strength(0, 3)]
  holds('weakening', [
    ['down 2', true, fall],
    ['down 1', false, [strength(20, 5), strength(0, 4)]],
    ['recovered', false, [strength(20, 5), strength(10, 2), strength(0, 4)]],
    ['highest 45 days before', true, [strength(50, 5), strength(5, 3)]],
    ['highest 46 days before', false, [strength(51, 5), strength(5, 3)]],
    ['inspected 45 days ago', true, [strength(55, 5), strength(45, 3)]],
    ['inspected 46 days ago', false, [strength(55, 5), strength(46, 3)]],
    ['strength not said since', true, [strength(20, 5), strength(9, 3), strength(0, null)]],
    ['split between', false, [...fall, did(10, 'split')]],
    ['split at the strong visit', false, [...fall, did(20, 'split')]],
    ['swarm found at the weak visit', false, [...fall, did(0, 'swarmed')]],
    ['split the day before both', true, [...fall, did(21, 'split')]],
    ['split the day after both', true, [strength(20, 5), strength(1, 3), did(0, 'split')]],
    [
      'down 2 since a split',
      true,
      [strength(30, 5), did(25, 'split'), strength(9, 3), strength(0, 1)],
    ],
  ])

  test('weakening holds from the first day of the season to its last', () => {
    const days = [addDays(opens, -1), opens, closes, addDays(closes, 1)]
    expect(days.map(today => kinds(fall, { today }).length)).toEqual([0, 1, 1, 0])
  })

  test('the season is that of where the hive stood, unless the keeper has set one', () => {
    const route = { fromApiaryId: overseas.id, toApiaryId: apiary.id }
    const story = [strength(20, 5), strength(5, 3)]
    expect(kinds([...story, did(4, 'moved', route)])).toEqual([])
    expect(kinds([...story, did(6, 'moved', route)])).toEqual(['weakening'])
    expect(kinds(story, { settings: { hemisphere: lat > 0 ? 'S' : 'N' } })).toEqual([])
  })

  const absent = [unseen(21), unseen(0)]
  const splitInto = ago => did(ago, 'split', { hiveId: parent.id, otherHiveId: hive.id })
  holds('noQueen', [
    ['21 days', true, absent],
    ['20 days', false, [unseen(20), unseen(10), unseen(0)]],
    ['one inspection', false, [saw(40), unseen(21)]],
    ['eggs between', false, [...absent, unseen(10, { eggsSeen: true })]],
    ['the queen between', false, [...absent, saw(10)]],
    ['not said between', true, [...absent, saw(10, { queenStatus: null })]],
    ['not said at first', false, [saw(21, { queenStatus: null }), unseen(0)]],
    ['inspected 45 days ago', true, [unseen(70), unseen(45)]],
    ['inspected 46 days ago', false, [unseen(70), unseen(46)]],
    ...['split', 'swarmed', 'requeened'].flatMap(kind => [
      [`${kind} 28 days ago`, false, [...absent, did(28, kind)]],
      [`${kind} 29 days ago`, true, [...absent, did(29, kind)]],
    ]),
    ['made by a split 28 days ago', false, [...absent, splitInto(300), splitInto(28)]],
    [
      'made by a split of a colony that then died',
      false,
      [...absent, splitInto(28), did(9, 'died', { hiveId: parent.id })],
    ],
    ['made by a split 29 days ago', true, [...absent, splitInto(29)]],
  ])

  holds('mitesRising', [
    ['1 to 2', true, [mites(30, 10), mites(0, 20)]],
    ['0 to 1.9', false, [mites(30, 0), mites(0, 19)]],
    ['1.1 to 2.1', false, [mites(30, 11), mites(0, 21)]],
    ['one count', false, [mites(0, 25)]],
    ['doubled in steps', true, [mites(40, 10), mites(20, 15), mites(0, 20)]],
    ['60 days before', true, [mites(65, 10), mites(5, 20)]],
    ['61 days before', false, [mites(66, 10), mites(5, 20)]],
    ['counted as work', true, [mites(30, 10), did(0, 'mite_count', { miteCount: 6 })]],
    ['inspected 45 days ago', true, [mites(60, 10), mites(45, 20)]],
    ['inspected 46 days ago', false, [mites(60, 10), mites(46, 20)]],
  ])

  const infested = mites(90, 30)
  holds('recountMites', [
    ['ended 13 days ago', false, [infested, treated(13)]],
    ['ended 14 days ago', true, [infested, treated(14)]],
    ['ended 60 days ago', true, [infested, treated(60)]],
    ['ended 61 days ago', false, [infested, treated(61)]],
    ['no mite flag', false, [mites(90, 29), treated(20)]],
    ['counted the day after', false, [infested, treated(20), mites(19, 30)]],
    ['counted on its last day', true, [treated(20), mites(20, 30)]],
    ['another is planned', true, [infested, treated(20), treated(-30)]],
  ])

  test('each warning gives its figures once, and only an active hive has any', () => {
    const story = [
      unseen(44, { strength: 5, miteCount: 3 }),
      unseen(35, { strength: 4, miteCount: 12 }),
      unseen(0, { strength: 2 }),
      treated(25),
      treated(15),
    ]
    const since = addDays(summer, -44)
    expect(warnings(story)).toMatchObject([
      { kind: 'weakening', from: 5, to: 2, since },
      { kind: 'noQueen', inspections: 3, days: 44 },
      { kind: 'mitesRising', from: 1, to: 4, since },
      { kind: 'recountMites', per100: 4, endedOn: addDays(summer, -15) },
    ])
    for (const status of ['dead', 'archived'])
      expect(warningsOf({ ...hive, data: { ...hive.data, status } }, outlook(story))).toEqual([])
  })

  test('a warning asks for attention and leaves the score alone', () => {
    const [warned, steady] = [outlook(fall), outlook(fall.slice(1))]
    expect([warned, steady].map(one => needsAttention(hive, one))).toEqual([true, false])
    expect(warned.summaries.get(hive.id).latest).toEqual(steady.summaries.get(hive.id).latest)
  })
})
