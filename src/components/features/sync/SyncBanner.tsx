import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { useSyncStore } from '@/stores/syncStore'

/** Speaks up only when syncing needs the keeper. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation()
  const signedOut = useSyncStore(({ outcome }) => outcome === 'signedOut')
  if (!signedOut) return null
  return (
    <Banner tone="warning" text={t('auth.expired')}>
      <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in-again')} />
    </Banner>
  )
}
