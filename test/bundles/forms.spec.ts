import { travelTo } from '@test/support/nativeReminders'
import { anApiaryWithHives, aSettings } from '@test/support/records'
import { aJuneTreatment } from '@test/support/treatments'
import { expect, test } from './fixtures'
import { holds } from './renderer'
import { onServer } from './steps'

const { apiary, hives, records } = anApiaryWithHives(5)

test.afterEach(() => travelTo())

test('five hives are counted in good Polish', async ({ phone, keeper }) => {
  await keeper([aSettings({ locale: 'pl' }), apiary, ...hives])
  await phone.see(/\b5 uli\b/)
})

for (const zone of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test(`in ${zone} the date picker opens on the stored day, and stores the day picked`, async ({
    phone,
    keeper,
  }) => {
    travelTo(zone)
    const treatment = aJuneTreatment(hives[0], 2024)
    const account = await keeper([...records, treatment])
    phone.open(`/hive/${hives[0].id}/treatment/${treatment.id}`)
    await phone.tap(/: 1 Jun 2024$/)

    // Both pickers keep the time of day that they were opened with.
    const pickThird = shown => {
      expect([shown.getMonth(), shown.getDate()]).toEqual([5, 1])
      return shown.setDate(3)
    }
    if (phone.os === 'android') {
      await expect.poll(() => phone.dateDialog).toBeTruthy()
      phone.dateDialog.pick(pickThird(phone.dateDialog.shown))
    } else {
      const picker = await phone.find('picker', ({ type }) => type === 'RNDateTimePicker')
      phone.app.renderer.send(picker, 'topChange', {
        timestamp: pickThird(new Date(picker.props.date)),
      })
      await phone.tap('Done')
    }
    await phone.see(/: 3 Jun 2024$/)
    await phone.tap('Save')
    await onServer(account, 'treatment').toMatchObject([{ data: { endAt: '2024-06-03' } }])
  })
}

test('a changed form cannot be swiped away, and Back asks first', async ({ phone, keeper }) => {
  const screen = () => phone.app.renderer.views().findLast(({ type }) => type === 'RNSScreen').props
  await keeper(records)
  phone.open(`/apiary/${apiary.id}/edit`)
  await phone.see('Save')
  // Android's gesture is its Back button.
  expect(screen().gestureEnabled ?? true).toBe(phone.os === 'ios')

  await phone.type('Apiary name', 'Meadow')
  await expect.poll(screen).toMatchObject({ gestureEnabled: false, preventNativeDismiss: true })
  if (phone.os === 'android') phone.app.emit('hardwareBackPress')
  else await phone.tap('Back')
  await phone.tap('Discard')
  await phone.see('Add apiary')
})

test('Save is in the view that the keyboard moves', async ({ phone, keeper }) => {
  await keeper(records)
  phone.open(`/apiary/${apiary.id}/edit`)
  const save = await phone.see('Save')
  const moves = ({ props }) => props.transform?.some(step => 'translateY' in step)
  expect(phone.app.renderer.views().filter(view => moves(view) && holds(view, save))).toHaveLength(
    1,
  )
})
