import { create } from 'zustand'
import { API_URL } from '@/constants/config'
import type { Credentials, PasswordReset, SignedIn, Usage, User } from '@/domain/account/account'
import type { PullReply } from '@/domain/sync/wire'
import { queryClient } from '@/lib/queryClient'
import { accountExists, eraseAccount } from '@/services/api/account'
import { authenticate, redeemResetCode, revokeToken, type Entrance } from '@/services/api/auth'
import { createHttp, type Http } from '@/services/api/http'
import { Uploader } from '@/services/attachments/uploader'
import { logError, logged } from '@/services/diagnostics/errorLog'
import { eraseErrorLog, storeErrorLog } from '@/services/diagnostics/storedErrorLog'
import { closable, type ClosableStorage } from '@/services/storage/closableStorage'
import { claimStorage, deviceStorage } from '@/services/storage/deviceStorage'
import { withPrefix, writeJson, type KeyValue } from '@/services/storage/keyValue'
import { Logbook } from '@/services/logbook/logbook'
import { openPhotoFiles, type PhotoFiles } from '@/services/storage/photoFiles'
import { dropToken, keepToken, readToken } from '@/services/storage/token'
import { dropDeletedPhotoFiles } from './deletedPhotos'
import { dismissNotice } from './noticeStore'
import { openQuickLog, type QuickLog } from './quickLog/quickLogStore'
import { forgetAccount, keepAccount, readAccount } from './storedAccount'
import { startSyncing, stopSyncing, useSyncStore } from './syncStore'

/** What the server last said of the user. Kept, so that it is known offline. */
export interface Account {
  user: User
  usage: Usage | null
}

/** All that belongs to one user on this device. */
export interface Session {
  userId: string
  logbook: Logbook
  photos: PhotoFiles
  uploader: Uploader
  quickLog: QuickLog
  http: Http
}

interface SessionState {
  status: 'starting' | 'ready' | 'unreadable' | 'inAnotherTab'
  session: Session | null
  account: Account | null
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'starting',
  session: null,
  account: null,
}))

/** Under a user's prefix: whose records these are, once they are signed out. */
export const OWNER_KEY = 'owner-email'

export const prefixOf = (userId: string): string => `${userId}/`

export async function openSession(userId: string, storage: KeyValue, http: Http): Promise<Session> {
  const logbook = await Logbook.open(withPrefix(storage, prefixOf(userId)))
  const photos = openPhotoFiles(userId)
  const uploader = new Uploader(logbook, photos)
  return { userId, logbook, photos, uploader, http, quickLog: await openQuickLog(logbook, photos) }
}

function noteAccount({ plan, usage }: PullReply): void {
  const { account: before } = useSessionStore.getState()
  const account = before && { user: { ...before.user, ...plan }, usage }
  if (!account || JSON.stringify(account) === JSON.stringify(before)) return
  useSessionStore.setState({ account })
  // If this write fails, the next start shows the older plan until it syncs.
  keepAccount(deviceStorage, account).catch(logged('storing the account'))
}

// One logbook for each user for as long as the app runs: two would overwrite each other's pages.
const opened = new Map<string, { session: Session; storage: ClosableStorage }>()

export async function sessionOf(userId: string, http: Http): Promise<Session> {
  const known = opened.get(userId)
  if (known) return { ...known.session, http }
  const storage = closable(deviceStorage)
  const session = await openSession(userId, storage, http)
  opened.set(userId, { session, storage })
  return session
}

async function enter(account: Account, token: string | null, isNew = false): Promise<void> {
  const session = await sessionOf(account.user.id, createHttp(API_URL, token))
  if (isNew) await session.logbook.sync.expectNothing().catch(logged('opening a new account'))
  queryClient.clear()
  useSessionStore.setState({ status: 'ready', session, account })
  startSyncing(session, page => {
    noteAccount(page)
    dropDeletedPhotoFiles(session, page.records).catch(logged('removing deleted photos'))
  })
}

function leave(): void {
  stopSyncing()
  dismissNotice()
  useSessionStore.setState({ status: 'ready', session: null, account: null })
}

async function forgetSignIn(): Promise<void> {
  await forgetAccount(deviceStorage)
  await dropToken()
}

export async function eraseRecordsOf(userId: string): Promise<void> {
  await opened.get(userId)?.storage.close()
  opened.delete(userId)
  await openPhotoFiles(userId).removeAll()
  await deviceStorage.remove(await deviceStorage.keys(prefixOf(userId)))
}

async function eraseFromDevice(userId: string): Promise<void> {
  await eraseRecordsOf(userId)
  await eraseErrorLog(deviceStorage)
  await forgetSignIn()
}

async function enterStoredAccount(): Promise<void> {
  const account = await readAccount(deviceStorage)
  if (account && !account.deleted) return enter(account, await readToken())
  if (account) await eraseFromDevice(account.user.id)
  leave()
}

async function openStoredSession(): Promise<void> {
  try {
    await claimStorage(() => {
      stopSyncing()
      useSessionStore.setState({ status: 'inAnotherTab' })
    })
    await enterStoredAccount()
  } catch (error) {
    logError('opening the session', error)
    useSessionStore.setState({ status: 'unreadable' })
  }
  void storeErrorLog(deviceStorage)
}

let resuming: Promise<void> | undefined

/** Needs no network. A missing token only means that syncing will ask to sign in. */
export function resumeSession(): Promise<void> {
  return (resuming ??= openStoredSession().finally(() => (resuming = undefined)))
}

export async function admit({ token, user }: SignedIn, isNew = false): Promise<void> {
  const account = { user, usage: null }
  stopSyncing()
  // In this order, a kill can never leave one user's records beside another's token.
  await dropToken()
  await keepAccount(deviceStorage, account)
  await keepToken(token)
  await enter(account, token, isNew)
}

export async function signIn(entrance: Entrance, credentials: Credentials): Promise<void> {
  await admit(
    await authenticate(createHttp(API_URL), entrance, credentials),
    entrance === 'sign-up',
  )
}

export async function signInWithCode(reset: PasswordReset): Promise<void> {
  await admit(await redeemResetCode(createHttp(API_URL), reset))
}

/**
 * The user's records stay on the device, and any that wait are sent at their next sign-in.
 * From the demo it calls no server, and returns to the account that was open before, if any.
 */
export async function signOut(): Promise<void> {
  const { session, account } = useSessionStore.getState()
  if (session?.logbook.readOnly) return enterStoredAccount()
  if (account) {
    await writeJson(deviceStorage, prefixOf(account.user.id) + OWNER_KEY, account.user.email).catch(
      logged('signing out'),
    )
  }
  await forgetSignIn()
  leave()
  // Signing out must work with no signal.
  if (session) revokeToken(session.http).catch(logged('revoking the token'))
}

/** Removes what the app has put outside its store, while the records that list it can be read. */
type Withdraw = () => Promise<void>

async function eraseAndLeave(userId: string, withdraw: Withdraw): Promise<void> {
  stopSyncing()
  const { account } = useSessionStore.getState()
  // With this mark, the next start finishes an erasure that was cut short. A full disk can reject
  // it, and must not stop the erasure.
  if (account) {
    await keepAccount(deviceStorage, { ...account, deleted: true }).catch(logged('erasing'))
  }
  await withdraw().catch(logged('erasing'))
  await eraseFromDevice(userId).finally(leave)
}

/** Like `signOut`, but nothing of the user stays on the device, synced or not. */
export async function eraseAndSignOut(
  { http, userId }: Session,
  withdraw: Withdraw,
): Promise<void> {
  const hasToken = useSyncStore.getState().outcome !== 'signedOut'
  await eraseAndLeave(userId, withdraw)
  if (hasToken) revokeToken(http).catch(logged('revoking the token'))
}

/** Nothing on the device is touched until the server has said that the account is gone. */
export async function deleteAccount(
  { http, userId }: Session,
  password: string,
  withdraw: Withdraw,
): Promise<void> {
  await eraseAccount(http, password).catch(async (error: unknown) => {
    // Only the reply may have been lost, this time or the last.
    if (await accountExists(http, userId).catch(logged('checking the account', true))) throw error
  })
  await eraseAndLeave(userId, withdraw)
}
