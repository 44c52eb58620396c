import { faultyStorage } from '@test/faults/faultyStorage'
import { createMemoryStorage } from '@/services/storage/memoryStorage'
import { forgetAccount, keepAccount, readAccount } from './storedAccount'

const user = { id: 'ann', email: 'ann@example.org', proSource: null, proExpiresAt: null }
const account = { user: { ...user, plan: 'free' as const }, usage: null }

let values, storage
beforeEach(async () => {
  storage = createMemoryStorage((values = new Map()))
  await keepAccount(storage, account)
})

test.each(['{"user":{"id', '', '{}'])(
  'an account damaged to %p comes back from its copy',
  async text => {
    for (const key of ['account', 'account-copy']) {
      values.set(key, text)
      expect(await readAccount(storage)).toEqual(account)
      expect(values.get(`damaged/${key}.txt`)).toBe(text)
    }
    await forgetAccount(storage)
    expect(values.size).toBe(0)
  },
)

test('with both copies damaged the keeper signs in again, and the records stay', async () => {
  values.set('account', '{').set('account-copy', '{').set('ann/op/1-1', '[]')
  expect(await readAccount(storage)).toBeNull()
  expect(values.has('ann/op/1-1')).toBe(true)
})

test('a failed read is not taken for signed out, and changes nothing', async () => {
  const before = new Map(values)
  const failing = faultyStorage(values, access => access === 'read')
  await expect(readAccount(failing)).rejects.toThrow('Cannot read account')
  expect(values).toEqual(before)
})
