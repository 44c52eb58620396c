import fc from 'fast-check'
import de from '@/locales/speech/de'
import en from '@/locales/speech/en'
import fr from '@/locales/speech/fr'
import { createReader } from './reader'

const readers = { en: createReader(en), de: createReader(de), fr: createReader(fr) }
const [yes, no, unsure] = ['yes', 'no', 'unsure'].map(queen => ({ queen }))
const YES_4_3 = { ...yes, temperament: 4, strength: 3 }

function threeAnswers(said) {
  const { queen, temperament, strength } = readers.en(said).findings
  return { queen, temperament, strength }
}

test.each([
  ['en', 'temperament 5, no one got stung', { temperament: 5 }],
  ['en', 'strength 5. Actually one of my best hives.', { strength: 5 }],
  ['en', 'strength 5. Wait two more weeks before splitting.', { strength: 5 }],
  ['en', 'strength 4. Last week, strength was 2.', { strength: 4 }],
  ['de', 'Stärke 4. Im April Stärke 2.', { strength: 4 }],
  ['en', 'Queen not seen. I saw the queen two weeks ago.', no],
  ['de', 'Königin nicht gesehen. Am Montag habe ich die Königin gesehen.', no],
  ['en', 'Found the queen lying dead on the floor', {}],
  ['de', 'Königin gefunden, leider tot', {}],
  ['de', 'Stärke drei nein doch vier', { strength: 4 }],
  ['en', 'Queen scene temperament for strength to', { ...yes, temperament: 4, strength: 2 }],
  ['en', 'Queen seen not marked temperament four strength three', YES_4_3],
  ['en', 'Queen seen. Temperament, four. Strength, three.', YES_4_3],
  [
    'en',
    'Quick check queen seen temperament four strength three super added',
    { ...YES_4_3, actions: [{ kind: 'super_added' }] },
  ],
  ['de', 'Königin gesehen noch genug Futter Sanftmut vier Stärke drei', YES_4_3],
  [
    'en',
    'queenless, swarm cells, 12 mites, check next visit',
    { queenless: true, swarmCells: true, miteCount: 12, checkNextVisit: true },
  ],
  ['de', 'weisellos, Schwarmzellen', { queenless: true, swarmCells: true }],
  [
    'en',
    'eggs, six and a half frames of brood, a few play cups, needs a super next time',
    { eggsSeen: true, broodFrames: 6.5, jobs: ['super_added'] },
  ],
  ['en', 'gentle and strong', { temperament: 5, strength: 5 }],
  ['en', 'defensive, weak', { temperament: 1, strength: 1 }],
  ['en', 'temperament 3, calm', { temperament: 3 }],
  ['en', '9 mites in 200 bees', { miteCount: 9, sampleBees: 200 }],
  [
    'en',
    'added two supers, gave fondant',
    {
      actions: [
        { kind: 'super_added', amount: 2 },
        { kind: 'fed', feed: 'fondant' },
      ],
    },
  ],
])(
  '%s: %j, with or without its punctuation',
  (language, said, { actions = [], jobs = [], ...findings }) => {
    for (const text of [said, said.toLowerCase().replace(/[.,]/g, '')]) {
      expect(readers[language](text)).toEqual({ findings, actions, jobs })
    }
  },
)

test.each([
  ['Weak. Queen seen. Probably won’t make it through the winter.', { ...yes, strength: 1 }],
  ['No mites at all in the alcohol wash', { miteCount: 0 }],
  ['Combined this one with the queenless colony', {}],
  ['Three has swarm cells and no eggs. This one is calm.', { temperament: 5 }],
])('%j finds %j', (said, findings) => {
  expect(readers.en(said).findings).toEqual(findings)
})

test.each([
  ['en', ['they are queenless', 'swarm cells', 'I added a super', 'must feed'], 'At the'],
  ['de', ['sie sind weisellos', 'Schwarmzellen', 'Honigraum aufgesetzt', 'muss füttern'], 'Beim'],
  ['fr', ['elle est orpheline', 'cellules royales', 'j’ai posé une hausse', 'à nourrir'], 'Au'],
])('%s: a flag, work or a job is not read beside an unlisted word', (language, facts, at) => {
  const NOTHING = { findings: {}, actions: [], jobs: [] }
  for (const fact of facts) {
    expect(readers[language](fact)).not.toEqual(NOTHING)
    expect(readers[language](`Zorp. ${fact}. Zorp.`)).toEqual(readers[language](fact))
    for (const said of [`zorp ${fact}`, `${fact} zorp`, `${at} zorp, ${fact}`])
      expect([said, readers[language](said)]).toEqual([said, NOTHING])
  }
})

test('a hive that is named by its number is this one only if the number is its own', () => {
  expect(readers.en('hive seven is queenless', 'Hive 7').findings).toEqual({ queenless: true })
  expect(readers.en('hive seven is queenless', 'Hive 8').findings).toEqual({})
})

const CLEAR = {
  en: (seen, mood, size) =>
    `Queen ${seen ? '' : 'not '}seen, temperament ${mood}, strength ${size}`,
  de: (seen, mood, size) =>
    `Königin ${seen ? '' : 'nicht '}gesehen, Sanftmut ${mood}, Stärke ${size}`,
  fr: (seen, mood, size) => `Reine ${seen ? '' : 'non '}vue, douceur ${mood}, force ${size}`,
}

/** Each remark is one of the frames, with one of the things said in place of its "…". */
const REMARKS = {
  en: [
    [
      [
        'Last week …',
        'Two weeks ago, …',
        'In April …',
        'On Monday …',
        '… last time',
        '… ten days ago',
        'Next door …',
        'In hive 9 …',
        '… in the other hive',
      ],
      [
        'strength was 2',
        'temperament was 1',
        'I saw the queen',
        'I could not find the queen',
        'they were aggressive',
        'there were swarm cells',
        'I counted 15 mites',
        'I added a super',
      ],
    ],
    [
      ['Next time I hope to …', 'I will …', 'I must … next week', 'I want to … by June'],
      [
        'see the queen',
        'find eggs',
        'get them to strength 5',
        'check for swarm cells',
        'add a super',
      ],
    ],
  ],
  de: [
    [
      [
        'Letzte Woche …',
        'Vor zwei Wochen …',
        'Im April …',
        'Am Montag …',
        'Beim Nachbarvolk …',
        'In Volk 9 …',
      ],
      [
        'Stärke 2',
        'war die Sanftmut 1',
        'habe ich die Königin gesehen',
        'habe ich die Königin nicht gefunden',
        'waren sie aggressiv',
        'gab es Schwarmzellen',
        'habe ich gefüttert',
      ],
    ],
    [
      ['Nächstes Mal …', 'Ich muss bald …', 'Nächste Woche will ich …'],
      ['die Königin finden', 'Stärke 5 erreichen', 'auf Schwarmzellen prüfen', 'füttern'],
    ],
  ],
  fr: [
    [
      [
        'La semaine dernière …',
        'Il y a deux semaines, …',
        'En avril …',
        'Dans la ruche voisine …',
        'Dans la ruche 9 …',
      ],
      [
        'force 2',
        'la douceur était de 1',
        'j’ai vu la reine',
        'je n’ai pas vu la reine',
        'elles étaient agressives',
        'il y avait des cellules royales',
        'j’ai posé une hausse',
      ],
    ],
    [
      ['La prochaine fois j’espère …', 'Il faudra …', 'Je vais … demain'],
      ['voir la reine', 'viser force 5', 'chercher des œufs', 'nourrir'],
    ],
  ],
}

test.each(Object.keys(REMARKS))(
  '%s: a remark about the past, another hive or a plan never changes a clear answer',
  language => {
    const rating = fc.integer({ min: 1, max: 5 })
    const remark = fc.constantFrom(
      ...REMARKS[language].flatMap(([frames, things]) =>
        frames.flatMap(frame => things.map(thing => frame.replace('…', thing))),
      ),
    )
    const remarks = fc.array(remark, { maxLength: 2 })
    const holds = (seen, temperament, strength, before, after) => {
      const clear = CLEAR[language](seen, temperament, strength)
      const findings = { queen: seen ? 'yes' : 'no', temperament, strength }
      const text = `${[...before, clear, ...after].join('. ')}.`
      const heard = readers[language](text)
      expect([heard.findings, heard.actions]).toEqual([findings, []])
      // Without punctuation an answer may be in doubt, and so left out. It is never another.
      const unpunctuated = readers[language](text.toLowerCase().replace(/[.,]/g, ''))
      expect({ ...findings, ...unpunctuated.findings }).toEqual(findings)
      expect(unpunctuated.actions).toEqual([])
    }
    fc.assert(fc.property(fc.boolean(), rating, rating, remarks, remarks, holds), {
      seed: 13,
      numRuns: 1000,
    })
  },
)

test.each([
  [
    'queen seen, temperament four, strength 3, drones about',
    { ...yes, temperament: 4, strength: 3 },
  ],
  ['Queen seen temperament 5 strength 2', { ...yes, temperament: 5, strength: 2 }],
  ['  QUEEN   SEEN. ', yes],
  ['queen scene', yes],
  ['I saw the queen on frame 3', yes],
  ['found the queen and marked her', yes],
  ['no eggs but queen seen', yes],
  ['no swarm cells, queen seen', yes],
  ['no swarm cells strength 4', { strength: 4 }],
  ['No queen seen', no],
  ['no marked queen seen', no],
  ['no eggs or queen seen', no],
  ['never found the queen', no],
  ['queen not seen', no],
  ["didn't see the queen", no],
  ['didn’t see the queen', no],
  ['I could not find the queen', no],
  ["haven't seen the queen", no],
  ['queen seen: no', no],
  ['queen seen, no', no],
  ['queen seen, no eggs', yes],
  ['queen seen no, strength 3', { ...no, strength: 3 }],
  ['queen seen no strength 3', { strength: 3 }],
  ['queen seen no eggs', yes],
  ['queen seen no swarm cells', yes],
  ['queen seen maybe', unsure],
  ['queen seen maybe add a super', yes],
  ['no queen seen strength 2', { ...no, strength: 2 }],
  ['queen unsure', unsure],
  ['not sure if I saw the queen', unsure],
  ['might have seen the queen', unsure],
  ['temperament is 2', { temperament: 2 }],
  ['temperament: a four', { temperament: 4 }],
  ['temper one', { temperament: 1 }],
  ['strength 3 out of 5', { strength: 3 }],
  ['strength three out of five', { strength: 3 }],
  ['strength 4/5', { strength: 4 }],
  ['strength 3. 4 frames of brood', { strength: 3 }],
  ['strength 3, no 2 frames of honey', { strength: 3 }],
  ['strength 3\uFFFC', { strength: 3 }],
  ['strength 3, no, 4', { strength: 4 }],
  ['strength three sorry I mean two', { strength: 2 }],
  ['temperament 2, make that 3, actually 5', { temperament: 5 }],
  ['strength 2, temperament 3, strength 5', { strength: 5, temperament: 3 }],
  ['queen not seen, wait, queen seen', yes],
  ['queen seen, sorry, queen not seen', no],
  ['last week strength 2, today strength 4', { strength: 4 }],
])('%j selects %j', (said, answers) => {
  expect(threeAnswers(said)).toEqual(answers)
})

test.each([
  '',
  'drones about',
  'found the queen excluder blocked',
  'queen cells seen',
  'saw queen cells',
  'queen seen last week',
  'queen seen yesterday',
  'queen seen?',
  'queen found dead',
  'dead queen found',
  'if queen seen add a super',
  'last time queen seen',
  'strength',
  'strength 35',
  'strength 0',
  'strength 6',
  'strength seven',
  'strength 3.5',
  'strength 3,5',
  'strength 3-4',
  'strength 3 - 4',
  'strength 3 or 4',
  'strength three four',
  'strength three and a half',
  'strength 3 out of 10',
  'strength 3/10',
  'strength 5 frames',
  'strength 3, no, 7',
  'strength to be checked',
  'temperature 4',
  'temperament not 5',
  'hope for strength 5',
])('%j selects nothing', said => {
  expect(threeAnswers(said)).toEqual({})
})
