import { aHive, anApiary, daysAgo } from '@test/support/records'
import { beginRound } from '../quickLog/round'
import { indexHives } from '../hives/hiveIndex'
import { findTag, isOnRound } from './findTag'

const apiary = anApiary()
const hive = aHive(apiary, { qrCode: '7KQ4MXC9HT' })
const dead = aHive(apiary, { status: 'dead' })
const deleted = { ...aHive(apiary), deletedAt: daysAgo(1) }
const hiveIndex = indexHives([apiary, hive, dead, deleted])

test.each(['7KQ4MXC9HT', ' 7kq4m-xc9ht\n', '7KQ 4M – XC9 HT', '７ＫＱ４Ｍ－ＸＣ９ＨＴ'])(
  '%j finds the hive',
  typed => expect(findTag(hiveIndex, typed)).toBe(hive),
)

test.each(['', '-', '7KQ4M', '7KQ4MXC9HX', 'https://example.org/7KQ4MXC9HT'])(
  '%j finds none',
  typed => expect(findTag(hiveIndex, typed)).toBe('unknown'),
)

test('a dead hive is found, and a deleted one is said to be deleted', () => {
  expect(findTag(hiveIndex, dead.data.qrCode)).toBe(dead)
  expect(findTag(hiveIndex, deleted.data.qrCode)).toBe('deleted')
})

test('only an active hive of today’s round is on it', () => {
  const rounds = { [apiary.id]: beginRound(apiary.id, [hive.id], 0, new Map()) }
  expect(isOnRound(rounds, hive, 60_000)).toBe(true)
  expect(isOnRound(rounds, hive, 86_400_000)).toBe(false)
  expect(isOnRound(rounds, dead, 0)).toBe(false)
  expect(isOnRound(rounds, aHive(anApiary()), 0)).toBe(false)
})
