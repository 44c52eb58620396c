import { randomBytes } from 'node:crypto'
import { AxiosError } from 'axios'
import { z } from 'zod'
import { createMemoryStorage } from '../storage/memoryStorage'
import { clearErrorLog, errorLogText, logError, logged } from './errorLog'
import { eraseErrorLog, storeErrorLog } from './storedErrorLog'

beforeEach(clearErrorLog)

test('holds the cause of a failure, but no token, email or note', async () => {
  const token = randomBytes(32).toString('base64url')
  const failures = [
    () => JSON.parse('{"notes": secret comb'),
    () => z.strictObject({}).parse({ secret: 1 }),
    () => Promise.reject(new Error(`No access for ${token} or secret@example.org`)),
    () => Promise.reject(new Error('Cannot open https://example.org/honey/secret')),
    () => Promise.reject(new AxiosError('Network Error', '', { data: 'secret' } as never)),
    () => Promise.reject('secret'),
  ]
  for (const fail of failures) await Promise.resolve().then(fail).catch(logged('testing'))
  expect(errorLogText()).toMatch(/Network Error[^]*No access for … or …[^]*SyntaxError/)
  expect(errorLogText()).toContain('errorLog.test.ts:')
  expect(errorLogText()).not.toContain('secret')
  expect(errorLogText()).not.toContain(token)
})

test('counts a repeat, and keeps only the newest 50', () => {
  for (let n = 0; n < 60; n++) logError(`step ${n}`, new Error('Failed'))
  for (let n = 0; n < 500; n++) logError('syncing', new Error('Failed'))
  const heads = errorLogText().match(/\S+ \S+ \(\d+×\)/g)
  expect([heads.length, heads.at(-1)]).toEqual([50, 'step 11 (1×)'])
  expect(heads[0]).toContain('syncing (500×)')
})

test('outlives the app, until it is erased', async () => {
  const earlier = [{ at: '', times: 1, where: 'yesterday', what: 'Error' }]
  const values = new Map([['error-log', JSON.stringify(earlier)]])
  const storage = createMemoryStorage(values)
  logError('today', new Error('Failed'))
  await storeErrorLog(storage)
  await new Promise(setImmediate)
  expect(JSON.parse(values.get('error-log')).map(it => it.where)).toEqual(['yesterday', 'today'])
  await eraseErrorLog(storage)
  expect([values.size, errorLogText()]).toEqual([0, ''])
})
