import { aHive, anApiary } from '@test/support/records'
import {
  analysesAllowed,
  analysesUsed,
  countInUse,
  hasRoom,
  isNearCap,
  planAt,
  planOnDevice,
} from './plans'
import { indexHives } from '../hives/hiveIndex'

const END = Date.parse('2027-06-01T12:00:00Z')
const monthly = { plan: 'pro', proSource: 'monthly', proExpiresAt: new Date(END).toISOString() }

test('Pro ends at its expiry, with no word from the server', () => {
  expect([planAt(monthly, END - 1), planAt(monthly, END)]).toEqual(['pro', 'free'])
  const offlineAfter = days => planOnDevice(monthly, END + days * 86_400_000)
  expect([6.9, 7].map(offlineAfter)).toEqual(['pro', 'free'])
  expect([analysesAllowed(monthly, END - 1), analysesAllowed(monthly, END)]).toEqual([Infinity, 10])
  expect(planAt({ plan: 'pro', proSource: 'lifetime', proExpiresAt: null }, END)).toBe('pro')
})

test.each([
  ['free', 'apiaries', 0, 1, true],
  ['free', 'apiaries', 1, 1, false],
  ['free', 'hives', 4, 1, true],
  ['free', 'hives', 4, 2, false],
  ['free', 'hives', 40, 0, true],
  ['pro', 'hives', 2000, 50, true],
])('%s, %s: %d in use and %d more gives %s', (plan, cap, used, adding, allowed) => {
  expect(hasRoom(plan, cap, used, adding)).toBe(allowed)
})

test('a meter turns amber at 80%', () => {
  expect([3, 4].map(used => isNearCap('free', 'hives', used))).toEqual([false, true])
  expect([7, 8].map(used => isNearCap('free', 'analyses', used))).toEqual([false, true])
  expect(isNearCap('pro', 'hives', 2000)).toBe(false)
})

test('only active hives of live apiaries count', () => {
  const [kept, gone] = [anApiary(), { ...anApiary(), deletedAt: new Date().toISOString() }]
  const hives = ['active', 'archived', 'dead'].map(status => aHive(kept, { status }))
  const hiveIndex = indexHives([kept, gone, ...hives, aHive(gone)])
  expect([countInUse(hiveIndex, 'apiaries'), countInUse(hiveIndex, 'hives')]).toEqual([1, 1])
})

test('last month’s analyses no longer count', () => {
  expect(analysesUsed({ month: '2027-06', aiAnalyses: 9 }, END)).toBe(9)
  expect(analysesUsed({ month: '2027-05', aiAnalyses: 9 }, END)).toBe(0)
})
