import { readConfig } from '../config'
import { loggerOptions } from './logging'

test('the server’s own errors keep their words, less queries, coordinates and quoted replies', () => {
  const { err } = loggerOptions(readConfig({})).serializers
  const logged = err(
    new Error('http://127.0.0.1/v1?apikey=secret gave 400 for 51.5, -1.23: bad key secret'),
  )
  expect(logged.message).toBe('http://127.0.0.1/v1 gave 400 for …, -…')
  expect(JSON.stringify(logged)).not.toMatch(/secret|51\.5/)
})

test('a failed call to a provider is logged with the code of its cause', () => {
  const { err } = loggerOptions(readConfig({})).serializers
  const cause = Object.assign(new Error('connect to ?apikey=secret'), { code: 'ECONNREFUSED' })
  const logged = err(new TypeError('fetch failed', { cause }))
  expect(logged.code).toBe('ECONNREFUSED')
  expect(JSON.stringify(logged)).not.toContain('secret')
})
