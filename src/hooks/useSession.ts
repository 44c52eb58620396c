import { createContext, use } from 'react'
import type { Session } from '@/stores/sessionStore'

export const SessionContext = createContext<Session | null>(null)

/** For screens under `app/(app)`. */
export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) throw new Error('No session is open')
  return session
}
