import { closable } from './closableStorage'
import { createMemoryStorage } from './memoryStorage'

test('closing waits for a write under way, and rejects the next', async () => {
  const memory = createMemoryStorage()
  const slow = {
    ...memory,
    set: entries => new Promise(setImmediate).then(() => memory.set(entries)),
  }
  const storage = closable(slow)
  void storage.set([['early', '1']])
  await storage.close()
  expect(await memory.keys('')).toEqual(['early'])
  await expect(storage.set([['late', '2']])).rejects.toThrow('closed')
})
