import { openApp, tap } from '@test/support/phoneApp'
import * as Haptics from 'expo-haptics'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { TextInput } from 'react-native'
import { anApiaryWithHives } from '@test/support/records'
import { SETTLING_MS } from '@/domain/speech/transcript'
import { hivePartition } from '@/services/logbook/partitionNames'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}))

async function openNotes(firstTap) {
  const { apiary, hives, records } = anApiaryWithHives(12)
  const { logbook } = await openApp(records, `/apiary/${apiary.id}`)
  await tap('button', firstTap)
  await tap('button', 'Notes')
  let text = ''
  async function say(words) {
    text += ` ${words}`
    await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), `${text}\uFFFC`))
    await act(() => jest.advanceTimersByTimeAsync(SETTLING_MS))
  }
  return { say, stored: () => logbook.read([hivePartition(hives[0].id)]) }
}

test('each command has its banner and buzz, and the field is never reset or remounted', async () => {
  const { say } = await openNotes('Start round')
  const field = screen.UNSAFE_getByType(TextInput).instance
  for (const [words, banner, hive, buzz] of [
    ['Queen seen, strength 3. Save hive.', 'Saved locally', 'Hive 2', 'success'],
    ['Undo that.', 'Undone. Back at Hive 1', 'Hive 1', 'success'],
    ['Calm. Save hive.', 'Saved locally', 'Hive 2', 'success'],
    ['Skip hive.', 'Skipped: Hive 2', 'Hive 3', 'success'],
    ['Go to hive twelve.', 'Now at Hive 12', 'Hive 12', 'success'],
    ['Go to hive ninety.', 'Cannot tell which hive “ninety” is', 'Hive 12', 'error'],
    ['Save hive.', 'Not saved: Hive 12', 'Hive 12', 'error'],
  ]) {
    Haptics.notificationAsync.mockClear()
    await say(words)
    expect(await screen.findByText(banner)).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: hive })).toBeOnTheScreen()
    expect(Haptics.notificationAsync.mock.calls).toEqual([[buzz]])

    const { instance, props } = screen.UNSAFE_getByType(TextInput)
    const { value, defaultValue, maxLength, editable, children } = props
    expect(instance === field).toBe(true)
    expect({ value, defaultValue, maxLength, editable, children }).toEqual({ defaultValue: '' })
  }
  for (const method of ['clear', 'blur', 'setNativeProps'])
    expect(field[method]).not.toHaveBeenCalled()
})

test('what was heard shows as it is spoken, a tap drops a fact, and "save hive" keeps the rest', async () => {
  const { say, stored } = await openNotes(/^Quick Log.* Hive 1$/)
  await say('queen seen, swarm cells, 15 mites')
  expect(screen.getByText('Mite count: 15')).toBeOnTheScreen()
  expect(screen.getByText('Not said: Temperament, Strength')).toBeOnTheScreen()
  await tap('button', 'Swarm cells, drop')
  expect(screen.queryByText('Swarm cells')).toBeNull()
  await say('save hive')
  const [{ data }] = await stored()
  expect(data).toMatchObject({
    queenStatus: 'seen',
    miteCount: 15,
    notes: 'queen seen, swarm cells, 15 mites',
  })
  expect(data.swarmCells ?? null).toBeNull()
  await act(() => jest.advanceTimersByTimeAsync(100))
  expect(screen.queryByLabelText('Notes')).toBeNull()
})
