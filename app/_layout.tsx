import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { AppProviders } from '@/components/features/shell/AppProviders'
import { StartupTrouble } from '@/components/features/shell/StartupTrouble'
import { useStartup } from '@/hooks/useStartup'
import { useSessionStore } from '@/stores/sessionStore'

export default function Root(): ReactElement | null {
  const ready = useStartup()
  const status = useSessionStore(state => state.status)
  const signedIn = useSessionStore(({ session }) => session !== null)
  if (!ready) return null
  return (
    <AppProviders>
      {status === 'unreadable' || status === 'inAnotherTab' ? (
        <StartupTrouble kind={status} />
      ) : (
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
    </AppProviders>
  )
}
