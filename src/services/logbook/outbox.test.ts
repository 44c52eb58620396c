import { anInspection } from '@test/support/records'
import { createMemoryStorage } from '../storage/memoryStorage'
import { Outbox } from './outbox'

test('a record that waits in several ops counts once, until the last of them is sent', async () => {
  const outbox = new Outbox(createMemoryStorage(), [], 0)
  const [first, second] = [1, 2].map(() => anInspection({ id: 'hive' }))
  const waiting = () => [...outbox.distinctCounts().values()]
  for (const records of [[first], [first, second], [second]]) await outbox.add(records)
  await outbox.read(2)
  expect(waiting()).toEqual([1, 1, 0])
  await outbox.remove([1])
  expect(waiting()).toEqual([2, 0])
  await outbox.remove([2])
  expect(waiting()).toEqual([1])
})
