import { createReader } from '@/domain/speech/reader'
import { expand, numberPhrases } from '@/domain/speech/vocabulary'
import { LANGUAGES } from '../languages'

const WORK = [
  'fed',
  'super_added',
  'super_removed',
  'brood_box_added',
  'cells_removed',
  'queen_marked',
  'requeened',
  'split',
  'united',
]

/** No queen, no eggs, 6 frames of brood, 8 of bees, 23 mites, calm, weak. Last week, strength 5. */
const PLAIN = {
  en: 'Queen not seen, no eggs, six frames of brood, eight frames of bees, twenty-three mites, calm, weak colony. Last week strength five.',
  de: 'Königin nicht gesehen, keine Stifte, sechs Waben Brut, acht Waben Bienen, dreiundzwanzig Milben, ruhig, schwaches Volk. Letzte Woche Stärke fünf.',
  fr: 'Reine non vue, pas d’œufs, six cadres de couvain, huit cadres d’abeilles, vingt-trois varroas, calmes, colonie faible. La semaine dernière force cinq.',
  es: 'No vi la reina, sin huevos, seis cuadros de cría, ocho cuadros de abejas, veintitrés varroas, tranquilas, colonia débil. La semana pasada fuerza cinco.',
  it: 'Non ho visto la regina, niente uova, sei telaini di covata, otto telaini di api, ventitré varroe, calme, famiglia debole. La settimana scorsa forza cinque.',
  pt: 'Não vi a rainha, sem ovos, seis quadros de criação, oito quadros de abelhas, vinte e três varroas, calmas, colónia fraca. Na semana passada força cinco.',
  nl: 'Koningin niet gezien, geen eitjes, zes ramen broed, acht ramen bijen, drieëntwintig mijten, rustig, zwak volk. Vorige week sterkte vijf.',
  pl: 'Nie widziałem matki, brak jaj, sześć ramek czerwiu, osiem ramek pszczół, dwadzieścia trzy roztocza, spokojne, słaba rodzina. W zeszłym tygodniu siła pięć.',
  ro: 'N-am văzut matca, fără ouă, șase rame cu puiet, opt rame cu albine, douăzeci și trei de acarieni, calme, familie slabă. Săptămâna trecută putere cinci.',
  el: 'Δεν είδα βασίλισσα, χωρίς αυγά, έξι πλαίσια γόνο, οκτώ πλαίσια μέλισσες, είκοσι τρία βαρρόα, ήρεμες, αδύναμο μελίσσι. Την περασμένη εβδομάδα δύναμη πέντε.',
  tr: 'Ana arı görülmedi, yumurta yok, altı çerçeve yavru, sekiz çerçeve arı, yirmi üç varroa, sakin, zayıf koloni. Geçen hafta güç beş.',
  uk: 'Матки не видно, яєць немає, шість рамок розплоду, вісім рамок бджіл, двадцять три кліщі, спокійні, слабка сім’я. Минулого тижня сила п’ять.',
}

/** These labels say only "new queen", as a keeper also does of one that the bees raised. */
const REQUEENED = { nl: 'Nieuwe koningin ingevoerd', el: 'Έβαλα νέα βασίλισσα' }

describe.each(Object.keys(LANGUAGES))('%s', language => {
  const texts = jest.requireActual(`../${language}.json`)
  const vocabulary = jest.requireActual(`./${language}`).default
  const read = createReader(vocabulary)

  test('reads the example that the app shows', () => {
    expect(read(texts.quickLog.dictate).findings).toEqual({
      queen: 'yes',
      temperament: 4,
      strength: 3,
    })
  })

  test('reads every finding in its plain form', () => {
    expect(read(PLAIN[language]).findings).toEqual({
      queen: 'no',
      eggsSeen: false,
      broodFrames: 6,
      framesBees: 8,
      miteCount: 23,
      temperament: 5,
      strength: 1,
    })
    for (const flag of ['queenless', 'swarmCells', 'checkNextVisit']) {
      expect(read(texts.flag[flag]).findings).toEqual({ [flag]: true })
    }
    expect(read(texts.queenStatus.eggs_only).findings).toEqual({ eggsSeen: true })
  })

  test('reads work and jobs by the words on their buttons', () => {
    const done = { ...texts.work.kind, requeened: REQUEENED[language] ?? texts.work.kind.requeened }
    const [nextTime] = expand(vocabulary.words.future)
    const kinds = text => [text, read(text).actions.map(({ kind }) => kind), read(text).jobs]
    const planned = kind => `${nextTime} ${texts.job.kind[kind]}`
    expect(WORK.flatMap(kind => [kinds(done[kind]), kinds(planned(kind))])).toEqual(
      WORK.flatMap(kind => [
        [done[kind], [kind], []],
        [planned(kind), [], [kind]],
      ]),
    )
  })

  test('has a word for each number up to 99, and for 300', () => {
    const values = new Set(numberPhrases(vocabulary).map(([, value]) => value))
    expect([...Array(100).keys(), 300].filter(value => !values.has(value))).toEqual([])
  })
})
