import { API_URL } from '@/constants/config'
import { accountExists } from '@/services/api/account'
import { createHttp } from '@/services/api/http'
import { Outbox } from '@/services/logbook/outbox'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { withPrefix } from '@/services/storage/keyValue'

interface LeftoverAccount {
  userId: string
  unsentRecords: number
}

/** An account that was signed out here and then deleted. Nobody can sign in to erase its records. */
export async function findLeftoverAccount(): Promise<LeftoverAccount | null> {
  for (const key of await deviceStorage.keys('')) {
    const [, userId] = /^([^/]+)\/meta$/.exec(key) ?? []
    if (!userId || (await accountExists(createHttp(API_URL), userId))) continue
    const storage = withPrefix(deviceStorage, `${userId}/`)
    const { counts } = new Outbox(storage, await storage.keys('op/'), 0)
    return { userId, unsentRecords: [...counts.values()].reduce((sum, count) => sum + count, 0) }
  }
  return null
}
