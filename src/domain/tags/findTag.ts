import { z } from 'zod'
import { roundUnderWay, type Rounds } from '../quickLog/round'
import { plainTagCode } from './tagCode'
import { findLiveHive, isActive, type HiveRecord, type HiveIndex } from '../hives/hiveIndex'

export const codeFormSchema = z.object({ code: z.string().trim().min(1) })

export type TagMiss = 'unknown' | 'deleted'

/** The hive of a scanned or typed tag. Archived and dead hives are found too. */
export function findTag(hiveIndex: HiveIndex, text: string): HiveRecord | TagMiss {
  const code = plainTagCode(text)
  const hive = [...hiveIndex.hiveById.values()].find(
    ({ data }) => plainTagCode(data.qrCode) === code,
  )
  if (!hive) return 'unknown'
  return findLiveHive(hiveIndex, hive.id) ?? 'deleted'
}

/** Whether a round under way takes in this hive. */
export function isOnRound(rounds: Rounds, hive: HiveRecord, now: number): boolean {
  return isActive(hive) && !!roundUnderWay(rounds, hive.data.apiaryId, now)
}
