import { create } from 'zustand'
import { API_URL } from '@/constants/config'
import type { Credentials, PasswordReset, SignedIn, Usage, User } from '@/domain/account/account'
import type { PullReply } from '@/domain/sync/wire'
import { queryClient } from '@/lib/queryClient'
import { eraseAccount } from '@/services/api/account'
import { authenticate, redeemResetCode, revokeToken, type Entrance } from '@/services/api/auth'
import { createHttp, type Http } from '@/services/api/http'
import { logError } from '@/services/diagnostics/errorLog'
import { storeErrorLog } from '@/services/diagnostics/storedErrorLog'
import { closable, type ClosableStorage } from '@/services/storage/closableStorage'
import { claimStorage, deviceStorage } from '@/services/storage/deviceStorage'
import { readJson, withPrefix, writeJson, type KeyValue } from '@/services/storage/keyValue'
import { Logbook } from '@/services/logbook/logbook'
import { openPhotoFiles, type PhotoFiles } from '@/services/storage/photoFiles'
import { dropToken, keepToken, readToken } from '@/services/storage/token'
import { dismissNotice } from './noticeStore'
import { openQuickLog, type QuickLog } from './quickLog/quickLogStore'
import { startSyncing, stopSyncing } from './syncStore'

const ACCOUNT_KEY = 'account'

/** What the server last said of the user. Kept, so that it is known offline. */
export interface Account {
  user: User
  usage: Usage | null
}

interface StoredAccount extends Account {
  /** Set once the server has deleted the account, until the device has erased it too. */
  deleted?: true
}

/** All that belongs to one user on this device. */
export interface Session {
  userId: string
  logbook: Logbook
  photos: PhotoFiles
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

const prefixOf = (userId: string): string => `${userId}/`

export async function openSession(userId: string, storage: KeyValue, http: Http): Promise<Session> {
  const logbook = await Logbook.open(withPrefix(storage, prefixOf(userId)))
  const photos = openPhotoFiles(userId)
  return { userId, logbook, photos, http, quickLog: await openQuickLog(logbook, photos) }
}

function noteAccount({ plan, usage }: PullReply): void {
  const { account: before } = useSessionStore.getState()
  const account = before && { user: { ...before.user, ...plan }, usage }
  if (JSON.stringify(account) === JSON.stringify(before)) return
  useSessionStore.setState({ account })
  // If this write fails, the next start shows the older plan until it syncs.
  writeJson(deviceStorage, ACCOUNT_KEY, account).catch(() => {})
}

// One logbook for each user for as long as the app runs: two would overwrite each other's pages.
const opened = new Map<string, { session: Session; storage: ClosableStorage }>()

async function sessionOf(userId: string, http: Http): Promise<Session> {
  const known = opened.get(userId)
  if (known) return { ...known.session, http }
  const storage = closable(deviceStorage)
  const session = await openSession(userId, storage, http)
  opened.set(userId, { session, storage })
  return session
}

async function enter(account: Account, token: string | null): Promise<void> {
  const session = await sessionOf(account.user.id, createHttp(API_URL, token))
  queryClient.clear()
  useSessionStore.setState({ status: 'ready', session, account })
  startSyncing(session.logbook, session.http, noteAccount)
}

function leave(): void {
  stopSyncing()
  dismissNotice()
  useSessionStore.setState({ status: 'ready', session: null, account: null })
}

async function forgetAccount(): Promise<void> {
  await deviceStorage.remove([ACCOUNT_KEY])
  await dropToken()
}

async function eraseFromDevice(userId: string): Promise<void> {
  await opened.get(userId)?.storage.close()
  opened.delete(userId)
  await deviceStorage.remove(await deviceStorage.keys(prefixOf(userId)))
  await openPhotoFiles(userId).removeAll()
  await forgetAccount()
}

async function enterStoredAccount(): Promise<void> {
  const account = await readJson<StoredAccount>(deviceStorage, ACCOUNT_KEY)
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

async function admit({ token, user }: SignedIn): Promise<void> {
  const account = { user, usage: null }
  stopSyncing()
  // In this order, a kill can never leave one user's records beside another's token.
  await dropToken()
  await writeJson(deviceStorage, ACCOUNT_KEY, account)
  await keepToken(token)
  await enter(account, token)
}

export async function signIn(entrance: Entrance, credentials: Credentials): Promise<void> {
  await admit(await authenticate(createHttp(API_URL), entrance, credentials))
}

export async function signInWithCode(reset: PasswordReset): Promise<void> {
  await admit(await redeemResetCode(createHttp(API_URL), reset))
}

/**
 * The user's records stay on the device, and any that wait are sent at their next sign-in.
 * From the demo it calls no server, and returns to the account that was open before, if any.
 */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState()
  if (session?.logbook.readOnly) return enterStoredAccount()
  await forgetAccount()
  leave()
  // Signing out must work with no signal.
  if (session) revokeToken(session.http).catch(() => {})
}

/**
 * Nothing on the device is touched until the server has deleted the account. `withdraw` then
 * removes what the app has put elsewhere, while the records that list it can still be read.
 */
export async function deleteAccount(
  { http, userId }: Session,
  withdraw: () => Promise<void>,
): Promise<void> {
  await eraseAccount(http)
  stopSyncing()
  const { account } = useSessionStore.getState()
  // With this mark, the next start finishes an erasure that was cut short. A full disk can reject
  // it, and must not stop the erasure.
  await writeJson(deviceStorage, ACCOUNT_KEY, { ...account, deleted: true }).catch(() => {})
  await withdraw().catch(() => {})
  await eraseFromDevice(userId).finally(leave)
}
