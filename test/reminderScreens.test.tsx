import { screen, waitFor } from 'expo-router/testing-library'
import { phone } from './support/nativeReminders'
import { openApp, tap } from './support/phoneApp'
import { anApiaryWithHives } from './support/records'
import { aJuneTreatment } from './support/treatments'

jest.mock('../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({
  __esModule: true,
  default: jest.requireActual('./support/nativeReminders').calendarModule,
}))

test('a notification that starts the app opens its hive, whose calendar toggle obeys the permission', async () => {
  const { hives, records } = anApiaryWithHives(1)
  phone.tapped = { content: { data: { hiveId: hives[0].id } } }
  await openApp([...records, aJuneTreatment(hives[0], new Date().getFullYear() + 1)])
  await screen.findByText(/Apivar is planned/)

  const name = 'Put withdrawal dates in my calendar'
  phone.reply = 'denied'
  await tap('checkbox', name)
  await screen.findByText(/may not use your calendar/)
  expect(screen.getByRole('checkbox', { name })).not.toBeChecked()

  phone.reply = 'granted'
  await tap('checkbox', name)
  await waitFor(() => expect(phone.events.size).toBe(1))
  expect(screen.getByRole('checkbox', { name })).toBeChecked()
})
