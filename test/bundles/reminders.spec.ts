import { phone as system } from '@test/support/nativeReminders'
import { anApiaryWithHives, daysAgo } from '@test/support/records'
import { aJuneTreatment } from '@test/support/treatments'
import { expect, test } from './fixtures'
import { onServer } from './steps'

const { hives, records } = anApiaryWithHives(1)
const treatment = aJuneTreatment(hives[0], 2024, {
  startAt: daysAgo(10).slice(0, 10),
  endAt: daysAgo(1).slice(0, 10),
})
const events = () => [...system.events.values()]
const hasPlaced = phone => [...phone.storage].find(([key]) => key.endsWith('/calendar-events'))?.[1]

test('two phones that share a calendar keep one event, which follows an edit on either', async ({
  phone,
  newPhone,
  keeper,
}) => {
  const account = await keeper([...records, treatment])
  const tablet = newPhone()
  await tablet.signIn(account)
  for (const device of [phone, tablet]) {
    device.open(`/hive/${hives[0].id}`)
    await device.tap('Put withdrawal dates in my calendar')
    await expect.poll(() => hasPlaced(device)).toBeTruthy()
  }
  expect(events()).toHaveLength(1)
  const [{ startDate }] = events()
  const placed = hasPlaced(phone)

  tablet.open(`/hive/${hives[0].id}/treatment/${treatment.id}`)
  await tablet.type(/^Withdrawal/, '21')
  await tablet.tap('Save')
  await onServer(account, 'treatment').toMatchObject([{ data: { withdrawalDays: 21 } }])
  for (const device of [phone, tablet]) {
    await device.runBackgroundTasks()
    expect(hasPlaced(device)).not.toBe(placed)
  }
  const daysLater = event =>
    Math.round((Date.parse(event.startDate) - Date.parse(startDate)) / 86_400_000)
  expect(events().map(daysLater)).toEqual([7])
})

test('a reminder that is tapped starts the app on its hive', async ({ phone, keeper }) => {
  system.notificationAccess = 'granted'
  await keeper([...records, treatment])
  await phone.runBackgroundTasks()
  system.tapped = [...system.pending.values()].find(({ content }) =>
    /withdrawal/.test(content.title),
  )
  phone.launch()
  await phone.see('Quick Log: Hive 1')
})
