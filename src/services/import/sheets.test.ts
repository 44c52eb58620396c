import { strToU8, zipSync } from 'fflate'
import { dayOf } from '@/domain/time/days'
import { anImporter } from '@test/support/importer'
import { workbook } from '@test/support/workbook'
import { openFile } from './openFile'

async function imported(file, replies = undefined) {
  const device = await anImporter()
  const plan = await device.bring(file, replies)
  const [inspections, actions, hives, apiaries] = await Promise.all(
    ['inspection', 'action', 'hive', 'apiary'].map(device.live),
  )
  return { plan, inspections, actions, hives, apiaries }
}

const preview = async file => (await anImporter()).preview(file)
const namesOf = records => records.map(({ name }) => name)

/** A sheet with one column of these values, a day apart. */
const sheetOf = (header, values) =>
  [`Date;Hive;Brood frames;${header}`, ...values.map((v, n) => `2024-05-${n + 10};A;1;${v}`)].join(
    '\n',
  )

async function readColumn(header, values, name, changes = {}) {
  const { inspections } = await imported(sheetOf(header, values), {
    changes: { [header]: changes },
  })
  return inspections.map(inspection => inspection[name] ?? null)
}

describe('the same sheet, saved another way', () => {
  const CLEAN =
    'Date,Hive,Queen,Brood frames,Notes\n2024-05-13,1001,QS,6.5,"Très calme, didn’t feed"\n2024-06-02,B,QNS,NA,\n'
  const EUROPEAN =
    'Date;Hive;Queen;Brood frames;Notes\r\n13.05.2024;1001;QS;6,5;Très calme, didn’t feed\r\n02.06.2024;B;QNS;;\r\n'
  test.each(
    Object.entries({
      'semicolons and decimal commas': EUROPEAN,
      'a title and empty rows': `Hive notes, 2024\r\n\r\n${EUROPEAN.replace('\r\n', '\r\n;;;;\r\n\n')}`,
      'Windows-1252': Buffer.from(EUROPEAN.replace('’', '\x92'), 'latin1'),
      'UTF-8 with a mark and a separator line': `\uFEFFsep=;\r\n${EUROPEAN}`,
      'UTF-16 with tabs': Buffer.from(`\uFEFF${EUROPEAN.replaceAll(';', '\t')}`, 'utf16le'),
      'other letter case': CLEAN.replace(
        'Date,Hive,Queen,Brood frames',
        'DATE,hive,QUEEN,brood_frames',
      ).replace('QS', 'qs.'),
      'spaces after commas': CLEAN.replace(/,(?! )/g, ', '),
      'a hive number as a decimal, and a half sign': CLEAN.replace('1001', '1001.0').replace(
        '6.5',
        '6½',
      ),
      'American dates': CLEAN.replace('2024-05-13', '5/13/24').replace('2024-06-02', '6/2/24'),
      'a workbook with a cover sheet': workbook({
        About: [['My bees'], ['Kept since 2019']],
        Log: [
          ['Inspections'],
          [],
          ['Date', 'Hive', 'Queen', 'Brood frames', 'Notes'],
          [new Date('2024-05-13'), 1001, true, 6.5, 'Très calme, didn’t feed'],
          [new Date('2024-06-02'), 'B', false],
        ],
      }),
    }),
  )('%s', async (_, file) => {
    const { inspections, hives, plan } = await imported(file)
    const common = { hiveId: expect.any(String), mode: 'full', imported: true }
    const noon = day => new Date(`${day}T12:00`).toISOString()
    expect(inspections).toEqual([
      {
        ...common,
        at: noon('2024-05-13'),
        queenStatus: 'seen',
        broodFrames: 6.5,
        notes: 'Très calme, didn’t feed',
      },
      { ...common, at: noon('2024-06-02'), queenStatus: 'not_seen', notes: '' },
    ])
    expect([namesOf(hives), plan.unread]).toEqual([['1001', 'B'], []])
  })
})

test.each([
  ['Inspection date;Yard;Colony #;Queen seen?;Eggs present;FOB;Varroa count;Comments'],
  ['Datum;Standort;Volk Nr.;Königin;Stifte;Wabengassen;Milben;Bemerkungen'],
  ['Date de visite;Rucher;N° de ruche;Reine vue;Œufs;Cadres occupés;Varroas;Remarques'],
  ['Fecha;Apiario;Nº colmena;Reina;Huevos;Cuadros de abejas;Varroa;Observaciones'],
  ['Data;Postazione;Arnia;Regina;Uova;Telaini api;Varroa;Osservazioni'],
  ['Data;Local;Colmeia;Rainha vista;Ovos;Quadros de abelhas;Varroa;Observações'],
  ['Aangemaakt op;Locatie;Kastnaam;Moer;Eitjes;Ramen met bijen;Mijten;Opmerkingen'],
  ['Data przeglądu;Pasieka;Nr ula;Matka;Jajka;Ramki obsiadane;Warroza;Uwagi'],
  ['Data;Stupina;Nr. stup;Matca;Ouă;Rame albine;Varroa;Observații'],
  ['ΗΜΕΡΟΜΗΝΙΑ;Μελισσοκομείο;Κυψέλη;Βασίλισσα;Αυγά;Πλαίσια μελισσών;Βαρρόα;Παρατηρήσεις'],
  ['TARİH;Arılık;Kovan No;Ana arı;Yumurta;Arılı çıta;Varroa;Açıklama'],
  ['Дата огляду;Пасіка;№ вулика;Матка;Засів;Вулички;Кліщі;Примітки'],
])('knows the headers %s', async headers => {
  const { columns } = await preview(`${headers}\n2024-05-13;Home;1;1;1;8;3;fine`)
  expect(columns.map(({ field }) => field).join(' ')).toBe(
    'date apiary hive queen eggs framesBees miteCount notes',
  )
})

test.each([
  ...['Colony size', 'Frames of honey', 'Queen colour', 'Queen marked', 'Hive temp', 'Hive type'],
  ...['Drone brood frames', 'Mite drop (3 days)', 'Stores (frames)', 'Varroa treatment', 'Score'],
])('keeps "%s" in the note', async header => {
  expect(await readColumn(header, [2, 'NA'], 'notes')).toEqual([`${header}: 2`, ''])
})

test.each([
  [
    'Queen',
    'QS|QR|Queenright|QNS|QL|virgin',
    'queenStatus',
    ['seen', 'eggs_only', 'eggs_only', 'not_seen', 'queenless', null],
  ],
  [
    'Queen',
    'not seen|eggs seen|no eggs|QL?|not queenless',
    'queenStatus',
    ['not_seen', 'eggs_only', null, null, null],
  ],
  ['Queenless?', 'yes|no', 'queenStatus', ['queenless', null]],
  ['Queenright', 'Y|N', 'queenStatus', ['eggs_only', 'queenless']],
  ['Q', '✓|x', 'queenStatus', ['seen', 'not_seen']],
  ['Stifte', 'x|', 'eggsSeen', [true, null]],
  ['QC', '0|3|none|cups', 'swarmCells', [false, true, false, null]],
  ['Temper', 'calm|very aggressive|not calm|4/5|7', 'temperament', [5, 1, null, 4, 4]],
  ['Strength', '0|5|8|10', 'strength', [1, 3, 4, 5]],
  ['Strength', '1|2|3|5|7', 'strength', [1, 2, 3, 5, null]],
  ['Temperament (1=calm, 5=hot)', '1|4', 'temperament', [5, 2]],
  ['Colony > Brood > Pattern consistency', '3', 'broodPattern', [3]],
  ['Frames of bees', '6 1/2|8 frames|about 8|5-6|900', 'framesBees', [6.5, 8, null, null, null]],
  ['Mites', '9/300|4/200|low', 'sampleBees', [300, 200, null]],
  ['Mites per 100 bees', '2|2.33|0,5', 'miteCount', [2, 7, 5]],
  ['Stores', '10 kg|10 lbs|plenty', 'storesKg', [10, expect.closeTo(4.536), null]],
  [
    'Health',
    'ok|chalk brood, DWV|EFB?',
    'diseaseSigns',
    [[], ['chalkbrood', 'deformedWings'], null],
  ],
  ['Disease', 'OK|none|yes', 'diseaseSigns', [[], [], ['unspecified']]],
])('reads %s: %s', async (header, values, name, expected) => {
  expect(await readColumn(header, values.split('|'), name)).toEqual(expected)
})

test('the keeper can turn a scale round, and say what a value means', async () => {
  const changes = { scale: { low: 1, high: 5, backward: true }, meanings: new Map([['0', []]]) }
  expect(await readColumn('temperament', [1, 5, 0], 'temperament', changes)).toEqual([5, 1, null])
  expect(await readColumn('temperament', [0], 'notes', changes)).toEqual([''])
  expect(await readColumn('temperament', [0], 'notes')).toEqual(['temperament: 0'])
})

test('adds up frames counted box by box, unless there is a total', async () => {
  const boxes = await imported('Date,Tag number,Fob 1st,Fob 2nd,FoBrood\n2024-05-13,7,10,2.5,6')
  expect(boxes.inspections).toMatchObject([{ framesBees: 12.5, broodFrames: 6 }])
  const total = await imported('Date,Hive,FOB top,FOB bottom,FOB total\n2024-05-13,7,4,6,10')
  expect(total.inspections).toMatchObject([{ framesBees: 10, notes: 'FOB top: 4\nFOB bottom: 6' }])
})

test('takes hundreds of "Bees" for the sample of a mite count', async () => {
  const { actions } = await imported('Date,Hive,Mites,Bees\n2024-05-13,A,6,150\n2024-05-14,A,,280')
  expect(actions).toMatchObject([{ miteCount: 6, sampleBees: 150 }, { notes: 'Bees: 280' }])
})

test('makes no inspection of a row with only work, a mite count or a note', async () => {
  const { inspections, actions, hives } =
    await imported(`Date,Hive,Work done,Super added,Mites,Notes
    2024-05-13,A,"fed 2 l syrup, needs a super",no,,
    2024-05-14,A,,2,,
    2024-05-15,A,,,9,
    2024-05-16,A,,,,Roof blown off
    2024-05-17,A,dead,,,`)
  expect(inspections).toEqual([])
  expect(actions).toMatchObject([
    { kind: 'fed', feed: 'syrup', notes: 'Work done: fed 2 l syrup, needs a super' },
    { kind: 'super_added', amount: 2 },
    { kind: 'mite_count', miteCount: 9 },
    { kind: 'note', notes: 'Roof blown off' },
    { kind: 'died' },
  ])
  expect(hives).toMatchObject([{ status: 'dead' }])
})

test('keeps all of a note that is too long for one record', async () => {
  const note = `a${'🐝'.repeat(2500)}`
  const { inspections, actions } = await imported(sheetOf('Notes', [note]))
  expect([inspections[0].notes.length, inspections[0].notes + actions[0].notes]).toEqual([
    3999,
    note,
  ])
})

test('lists the rows that cannot be read, and imports the rest', async () => {
  const rows = [
    '2024-05-13,A,QS',
    '',
    '31/02/2024,A,QS',
    ',A,QS',
    '2024-05-13,,QS',
    '2999-01-01,A,QS',
    '2024-05-14,A,',
  ]
  const { plan, inspections } = await imported(`My bees\nDate,Hive,Queen\n${rows.join('\n')}`)
  expect(plan.unread.map(({ row, cause }) => `${row.number} ${cause}`).join()).toBe(
    '5 badDate,6 noDate,7 noHive,8 futureDate,9 nothing',
  )
  expect(inspections).toHaveLength(1)
})

describe('dates', () => {
  const sheet = dates => `Date;Hive;Queen\n${dates.map(date => `${date};A;QS`).join('\n')}`
  const days = async (dates, replies = undefined) =>
    (await imported(sheet(dates), replies)).inspections.map(({ at }) => dayOf(at))

  test.each([
    ...[
      '2024/3/5',
      '20240305',
      '45356',
      '5.3.24',
      '5-Mar-24',
      'March 5th, 2024',
      'mar. 5 mars 2024',
    ],
    ...['5. März 2024', '5 de marzo de 2024', '5 marca 2024 r.', '5 III 2024', '5 Μαρτίου 2024'],
    ...['5 березня 2024', '2024-03-05 4:30 PM', '2024-03-05T00:00:00.000Z'],
  ])('reads %s', async text => expect(await days([text])).toEqual(['2024-03-05']))

  test('keeps a time and its zone', async () => {
    const { inspections } = await imported(
      sheet(['2022-06-02 17:04:09.450267+02:00', 'Fri Jun 9 2023 10:20:41 GMT-0700 (PDT)']),
    )
    expect(inspections.map(({ at }) => at)).toEqual([
      '2022-06-02T15:04:09.000Z',
      '2023-06-09T17:20:41.000Z',
    ])
  })

  test.each([
    [['03/04/2024'], { order: 'mdy' }, ['2024-03-04']],
    [['25 May'], { year: 2022 }, ['2022-05-25']],
    [['21-06-22', '21-07-05'], { order: 'ymd' }, ['2021-06-22', '2021-07-05']],
  ])('asks about %j', async (dates, reply, expected) => {
    expect((await preview(sheet(dates))).asks).toBe(true)
    expect(await days(dates, reply)).toEqual(expected)
  })

  test('lets another row settle the order', async () => {
    expect(await days(['03/04/2024', '13/04/2024'])).toEqual(['2024-04-03', '2024-04-13'])
  })

  test('carries a date down merged cells and ditto marks', async () => {
    expect(new Set(await days(['2024-05-13', '', '', '〃']))).toEqual(new Set(['2024-05-13']))
  })

  test('makes no visits of a template’s unused rows', async () => {
    const { inspections } = await imported(`${sheet(['2024-05-13'])}${'\n;;FALSE'.repeat(5)}`)
    expect(inspections).toHaveLength(1)
  })

  test('joins a date from its parts', async () => {
    const { inspections } = await imported('Year,Month,Day,Colony,FOB\n2021,4,3,A,8')
    expect(dayOf(inspections[0].at)).toBe('2021-04-03')
  })
})

test('asks for a unit only where none is given', async () => {
  expect((await preview(sheetOf('Stores', [10]))).asks).toBe(true)
  expect(await readColumn('Stores', [10], 'storesKg', { units: 'metric' })).toEqual([10])
  expect(await readColumn('stores_lb', [10], 'storesKg')).toEqual([expect.closeTo(4.536)])
})

describe('workbooks', () => {
  test('asks which sheet, and takes a card’s hive from its heading or its name', async () => {
    const card = [
      ['Date', 'Q'],
      ['13.05.2024', 'y'],
    ]
    const file = workbook({ Rose: card, Sheet2: [['Apiary:', 'Hill', 'Colony: 7'], ...card] })
    expect((await openFile(file)).suggested).toBeUndefined()
    const { hives, apiaries } = await imported(file, { sheet: 0 })
    expect([namesOf(hives), namesOf(apiaries)]).toEqual([
      ['7', 'Rose'],
      ['Hill', 'Orchard'],
    ])
  })

  const tables = {
    apiary: [
      ['id', 'name', 'created_at'],
      ['a-1', 'Hill', '2020-01-01'],
    ],
    hive: [
      ['id', 'apiary_id', 'name', 'created_at'],
      ['h-1', 'a-1', 'Rose', '2020-01-01'],
    ],
    inspection: [
      ['hive_id', 'created_at', 'date', 'queen_seen'],
      ['h-1', '2024-06-01', '2024-05-13', 1],
    ],
  }
  const csvs = Object.entries(tables).map(([name, rows]) => [
    `${name}.csv`,
    strToU8(rows.join('\n')),
  ])
  test.each([
    ['a workbook', workbook(tables)],
    ['zipped CSV files', zipSync(Object.fromEntries(csvs))],
  ])('names hives by the other sheets of %s', async (_, file) => {
    const { hives, apiaries, inspections } = await imported(file)
    expect([namesOf(hives), namesOf(apiaries), dayOf(inspections[0].at)]).toEqual([
      ['Rose'],
      ['Hill'],
      '2024-05-13',
    ])
  })
})

test.each([
  ['empty', () => strToU8('Date,Hive\n')],
  ['openQuote', () => strToU8('Date,Hive,Notes\n2024-05-13,A,"big\n2024-05-14,A,fine')],
  ['tooManyRows', () => strToU8(`Date,Hive\n${'1,A\n'.repeat(200_001)}`)],
  [
    'tooLarge',
    () => zipSync({ 'xl/worksheets/sheet1.xml': [new Uint8Array(100_000_001), { level: 0 }] }),
  ],
  ['unreadable', () => workbook({ Log: [['Date']] }).slice(0, 200)],
  ['unreadable', () => strToU8('{"hives":[]}')],
])('rejects a file as %s', async (reason, file) => {
  await expect(openFile(file())).rejects.toMatchObject({ reason })
})

test('a file from a Polish Windows is read in the code page that the keeper chose', async () => {
  const bytes = Buffer.from('Data;Ul;Uwagi\r\n13.05.2024;\xAF\xF3\xB3ty;ok', 'latin1')
  expect(JSON.stringify((await openFile(bytes, 'windows-1250')).options)).toContain('Żółty')
})
