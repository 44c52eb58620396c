import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useNeedsOnboarding } from '@/hooks/useNeedsOnboarding'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { Onboarding } from '../onboarding/Onboarding'
import { BackgroundWork } from './BackgroundWork'
import { COVERING } from './Coverable'
import { ScreenFrame } from './ScreenFrame'

// A stray swipe of a glove must not close Quick Log, and no slide should delay it.
const GLOVED = { animation: 'none', gestureEnabled: false } as const

export function SignedInStack(): ReactElement {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const needsOnboarding = useNeedsOnboarding()
  const waiting = <ActivityIndicator aria-label={t('common.loading')} style={styles.waiting} />
  // The navigator stays mounted behind these. Without one, the router makes up an address.
  const standIn = needsOnboarding === null ? waiting : needsOnboarding && <Onboarding />
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, ...COVERING }}
        screenLayout={({ children, route }) => (
          <ScreenFrame onBack={route.name === '(tabs)' ? undefined : goBack}>
            {standIn || children}
          </ScreenFrame>
        )}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="quick-log/[hiveId]" options={GLOVED} />
        <Stack.Screen name="round/[apiaryId]" options={GLOVED} />
      </Stack>
      {!standIn && !logbook.readOnly && <BackgroundWork />}
    </>
  )
}

const styles = StyleSheet.create({ waiting: { flex: 1 } })
