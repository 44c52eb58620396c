import { openApp, tap } from '@test/support/phoneApp'
import { act, screen } from 'expo-router/testing-library'
import { aJob, anAction, anApiaryWithHives, daysAgo } from '@test/support/records'
import { planDay } from '@/domain/apiaries/dayPlan'
import { editedRecord } from '@/services/writes/recordWrites'

jest.mock('@/domain/apiaries/dayPlan', () => {
  const actual = jest.requireActual('@/domain/apiaries/dayPlan')
  return { ...actual, planDay: jest.fn(actual.planDay) }
})

test('Today is not worked out again while it is covered, and is right on coming back', async () => {
  const { hives, records } = anApiaryWithHives(3)
  const jobs = hives.map(hive => aJob(hive, { kind: 'fed', createdAt: daysAgo(5) }))
  const { logbook } = await openApp([...records, ...jobs])
  await tap('button', 'Visit next: Orchard')
  await screen.findByRole('button', { name: 'Start round' })
  planDay.mockClear()
  await act(() => logbook.save([anAction(hives[0], 'fed')]))
  await act(() => logbook.save([editedRecord(hives[1], { status: 'archived' })]))
  expect(planDay).not.toHaveBeenCalled()
  await tap('button', 'Back')
  expect(await screen.findAllByText('Bring: feed for 1')).toHaveLength(2)
  expect(planDay).toHaveBeenCalledTimes(1)
})

test('an empty list makes no claim while records are still to come', async () => {
  const { logbook } = await openApp(anApiaryWithHives(1).records, '/inventory')
  expect(await screen.findByText('No items yet')).toBeOnTheScreen()
  act(() => logbook.state.setState({ isComplete: false }))
  expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen()
})

test.each([
  [{ isComplete: false }, /^Your records are still to come/],
  [{ isSummarizing: true }, /^Going through your records/],
])('a hive is not called uninspected while %j', async (state, reason) => {
  const { apiary, records } = anApiaryWithHives(1)
  const { logbook } = await openApp(records, `/apiary/${apiary.id}`)
  expect(await screen.findByText('Not inspected yet')).toBeOnTheScreen()
  act(() => logbook.state.setState(state))
  expect(screen.queryByText('Not inspected yet')).toBeNull()
  expect(screen.getByText(reason)).toBeOnTheScreen()
  await tap('button', /^Hive 1/)
  await screen.findByText('Colony health')
  expect(screen.queryAllByText(/Not inspected yet|New to bees|not recorded/)).toEqual([])
})
