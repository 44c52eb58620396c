import { API_URL } from '@/constants/config'
import type { Credentials } from '@/domain/account/account'
import { authenticate, type Entrance } from '@/services/api/auth'
import { createHttp } from '@/services/api/http'
import { logged } from '@/services/diagnostics/errorLog'
import { copyRecords } from '@/services/logbook/copyRecords'
import { deviceStorage } from '@/services/storage/deviceStorage'
import { withPrefix, type KeyValue } from '@/services/storage/keyValue'
import { admit, eraseRecordsOf, prefixOf, sessionOf, type Session } from './sessionStore'
import { LAST_SYNCED_KEY } from './syncStore'

async function copyAbsentValues(from: KeyValue, to: KeyValue): Promise<void> {
  const skipped = new Set([LAST_SYNCED_KEY, ...(await to.keys(''))])
  for (const key of await from.keys('')) {
    const [text] = skipped.has(key) ? [] : await from.get([key])
    if (text) await to.set([[key, text]])
  }
}

async function movePhotoFiles(from: Session, to: Session): Promise<void> {
  for (const name of await from.photos.names()) {
    const uri = await from.photos.uriOf(name)
    if (uri) await to.photos.keep(name, uri)
  }
}

/**
 * Signs in, and brings along all that this device holds of an account that is gone. That copy is
 * erased last, and every step is safe to repeat, so a move that is cut short loses nothing.
 */
export async function signInWithRecordsOf(
  goneId: string,
  entrance: Entrance,
  credentials: Credentials,
): Promise<void> {
  const http = createHttp(API_URL)
  const gone = await sessionOf(goneId, http)
  const signedIn = await authenticate(http, entrance, credentials)
  const { id } = signedIn.user
  // A later restore has brought the account back.
  if (id === goneId) return admit(signedIn)

  // Drafts go first, because a session reads them as it opens.
  const deviceOnly = withPrefix(deviceStorage, `${prefixOf(id)}device/`)
  await copyAbsentValues(gone.logbook.deviceOnly, deviceOnly)
  const next = await sessionOf(id, http)
  const photoIds = await copyRecords(gone.logbook, goneId, next.logbook)
  await movePhotoFiles(gone, next)
  await next.uploader.sendAgain(photoIds)
  await admit(signedIn, entrance === 'sign-up')
  await eraseRecordsOf(goneId).catch(logged('erasing'))
}
