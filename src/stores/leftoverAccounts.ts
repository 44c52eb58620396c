import { API_URL } from '@/constants/config'
import { accountStatus } from '@/services/api/account'
import { createHttp } from '@/services/api/http'
import { Outbox } from '@/services/logbook/outbox'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { readJson, withPrefix } from '@/services/storage/keyValue'
import { OWNER_KEY, prefixOf } from './sessionStore'

interface LeftoverAccount {
  userId: string
  /** Null if it was signed out before the app noted that. */
  email: string | null
  /** By its keeper. Otherwise the server has lost it. */
  wasDeleted: boolean
  unsentRecords: number
}

/** An account that was signed out here and is now gone. Nobody can sign in to reach its records. */
export async function findLeftoverAccount(): Promise<LeftoverAccount | null> {
  for (const key of await deviceStorage.keys('')) {
    const [, userId] = /^([^/]+)\/meta$/.exec(key) ?? []
    if (!userId) continue
    const { exists, wasDeleted } = await accountStatus(createHttp(API_URL), userId)
    if (exists) continue
    const storage = withPrefix(deviceStorage, prefixOf(userId))
    const { counts } = new Outbox(storage, await storage.keys('op/'), 0)
    const email = await readJson<string>(storage, OWNER_KEY)
    return {
      userId,
      email,
      wasDeleted,
      unsentRecords: [...counts.values()].reduce((sum, count) => sum + count, 0),
    }
  }
  return null
}
