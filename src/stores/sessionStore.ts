import { create } from 'zustand'
import { API_URL } from '@/constants/config'
import type { Credentials, Usage, User } from '@/domain/account'
import type { PullReply } from '@/domain/sync/wire'
import { queryClient } from '@/lib/queryClient'
import { authenticate, revokeToken, type Entrance } from '@/services/api/auth'
import { createHttp, type Http } from '@/services/api/http'
import { claimStorage, deviceStorage } from '@/services/storage/deviceStorage'
import { readJson, withPrefix, writeJson, type KeyValue } from '@/services/storage/keyValue'
import { Logbook } from '@/services/storage/logbook'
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

export async function openSession(userId: string, storage: KeyValue, http: Http): Promise<Session> {
  const logbook = await Logbook.open(withPrefix(storage, `${userId}/`))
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
const opened = new Map<string, Session>()

async function enter(account: Account, token: string | null): Promise<void> {
  const { id } = account.user
  const http = createHttp(API_URL, token)
  const session = { ...(opened.get(id) ?? (await openSession(id, deviceStorage, http))), http }
  opened.set(id, session)
  queryClient.clear()
  useSessionStore.setState({ status: 'ready', session, account })
  startSyncing(session.logbook, http, noteAccount)
}

/** Needs no network. A missing token only means that syncing will ask to sign in. */
export async function resumeSession(): Promise<void> {
  try {
    await claimStorage(() => {
      stopSyncing()
      useSessionStore.setState({ status: 'inAnotherTab' })
    })
    const account = await readJson<Account>(deviceStorage, ACCOUNT_KEY)
    if (account) await enter(account, await readToken())
    else useSessionStore.setState({ status: 'ready' })
  } catch {
    useSessionStore.setState({ status: 'unreadable' })
  }
}

export async function signIn(entrance: Entrance, credentials: Credentials): Promise<void> {
  const { token, user } = await authenticate(createHttp(API_URL), entrance, credentials)
  const account = { user, usage: null }
  stopSyncing()
  // In this order, a kill can never leave one user's records beside another's token.
  await dropToken()
  await writeJson(deviceStorage, ACCOUNT_KEY, account)
  await keepToken(token)
  await enter(account, token)
}

/** The user's records stay on the device, and any that wait are sent at their next sign-in. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState()
  await deviceStorage.remove([ACCOUNT_KEY])
  await dropToken()
  stopSyncing()
  dismissNotice()
  useSessionStore.setState({ session: null, account: null })
  // Signing out must work with no signal.
  if (session) revokeToken(session.http).catch(() => {})
}
