import type { ReactElement } from 'react'
import { SignedInStack } from '@/components/features/shell/SignedInStack'
import { SessionContext } from '@/hooks/useSession'
import { useSessionStore } from '@/stores/sessionStore'

export default function SignedIn(): ReactElement | null {
  const session = useSessionStore(state => state.session)
  if (!session) return null
  return (
    <SessionContext key={session.userId} value={session}>
      <SignedInStack />
    </SessionContext>
  )
}
