import { clockError } from './clock'

const SERVER_TIME = '2026-05-01T10:00:00Z'
const MINUTE = 60_000

test.each([
  ['an hour ahead', 60, 61, 60],
  ['a day behind', -1441, -1440, -1440],
  ['two minutes ahead', 2, 2, 0],
  ['right, with the app asleep for an hour in mid-request', 0, 60, 0],
])('a clock that is %s', (_name, asked, answered, error) => {
  const at = minutes => Date.parse(SERVER_TIME) + minutes * MINUTE
  expect(clockError(at(asked), at(answered), SERVER_TIME)).toBe(error * MINUTE)
})
