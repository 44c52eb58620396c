import { LANGUAGES } from '@/locales/languages'
import en from '@/locales/speech/en'
import { createSpeech } from './speech'

const { findCommand } = createSpeech(en)
const named =
  (...names) =>
  () =>
    names.map(name => ({ id: name, name }))

test.each([
  ['twelve queen seen', ['Hive 1', 'Hive 12'], 'Hive 12', 'twelve'],
  ['number 12.', ['1', '12'], '12', 'number 12'],
  ['twenty-one', ['20', '21'], '21', 'twenty-one'],
  ['for', ['H-003', 'H-004'], 'H-004', 'for'],
  ['B twelve', ['A12', 'B12'], 'B12', 'B twelve'],
  ['twelve', ['A12', 'B12'], undefined, 'twelve'],
  ['one two frames of brood', ['Hive 1', 'Hive 12'], 'Hive 1', 'one'],
  ['twenty. Two frames of brood', ['20', '22'], '20', 'twenty'],
  ['two', ['Hive 2', 'Nuc 2'], 'Hive 2', 'two'],
  ['nuc two', ['Hive 2', 'Nuc 2'], 'Nuc 2', 'nuc two'],
  ['old oak calm', ['Oak', 'Old Oak'], 'Old Oak', 'old oak'],
  ['Zoe', ['Zoë', 'Ada'], 'Zoë', 'Zoe'],
  ['ninety calm', ['Hive 9'], undefined, 'ninety'],
])('"go to hive %s" among %j', (said, names, hiveId, name) => {
  const command = findCommand(`Go to hive ${said}`, named(...names))
  expect([command.hiveId, command.name]).toEqual([hiveId, name])
})

test.each([
  'too late to save the hive',
  'I need to go to hive 2 for a frame',
  'will skip this hive next week',
])('%j is no command', said => expect(findCommand(said, named('2'))).toBeUndefined())

test('outside a round, only "save hive" is a command', () => {
  expect(findCommand('skip hive, undo that. Save, hive')).toEqual({
    kind: 'save',
    start: 22,
    end: 32,
  })
})

test.each(Object.keys(LANGUAGES))('%s has the four commands that the app shows', language => {
  const speech = createSpeech(jest.requireActual(`@/locales/speech/${language}`).default)
  let text = jest.requireActual(`@/locales/${language}.json`).dictation.commands
  for (const expected of [{ kind: 'save' }, { kind: 'skip' }, { kind: 'undo' }, { hiveId: '12' }]) {
    const command = speech.findCommand(text, named('2', '10', '12'))
    expect(command).toMatchObject(expected)
    text = text.slice(command.end)
  }
})
