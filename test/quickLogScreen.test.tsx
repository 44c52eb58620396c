import { openApp, tap } from '@test/support/phoneApp'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Haptics from 'expo-haptics'
import { act, fireEvent, screen, within } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import { anApiaryWithHives } from '@test/support/records'
import { hivePartition } from '@/services/logbook/partitionNames'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}))

async function choose(group, name) {
  const options = within(await screen.findByLabelText(group))
  await act(async () => fireEvent.press(options.getByRole('radio', { name })))
}

async function answerAll() {
  await choose('Queen seen', 'Yes')
  await choose('Temperament', /^4/)
  await choose('Strength', /^3/)
}

async function openRound(hiveCount) {
  const { apiary, hives, records } = anApiaryWithHives(hiveCount)
  const { logbook } = await openApp(records, `/apiary/${apiary.id}`)
  await tap('button', 'Start round')
  return { stored: () => logbook.read([hivePartition(hives[0].id)]) }
}

test('one tap on Save stores the answers, buzzes, and shows the next hive blank', async () => {
  const { stored } = await openRound(2)
  await answerAll()
  await tap('button', 'Save')
  expect(await screen.findByText('Saved locally')).toBeOnTheScreen()
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success')
  expect(screen.getByRole('heading', { name: 'Hive 2' })).toBeOnTheScreen()
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([])
  expect(await stored()).toMatchObject([
    { data: { queenStatus: 'seen', temperament: 4, strength: 3 } },
  ])
})

test('Save with an answer missing points at that row and stores nothing', async () => {
  const { stored } = await openRound(1)
  await choose('Queen seen', 'No')
  await choose('Strength', /^2/)
  await tap('button', 'Save')
  expect(screen.getByRole('alert', { name: 'Temperament: Choose one' })).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Temperament: Choose one',
  )
  expect(await stored()).toEqual([])
})

test('when storage fails the answers stay, and the screen says so', async () => {
  const { stored } = await openRound(2)
  await answerAll()
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
  await tap('button', 'Save')
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
  expect(screen.queryByText('Saved locally')).toBeNull()
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(3)
  await tap('button', 'Save')
  expect(await stored()).toHaveLength(1)
})
