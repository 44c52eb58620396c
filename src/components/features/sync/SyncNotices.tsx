import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { useLogbook } from '@/hooks/useLogbook'
import { useSyncStore } from '@/stores/syncStore'
import { DownloadProgress } from './DownloadProgress'

/** What the Apiaries tab and the status screen both say. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation()
  const signedOut = useSyncStore(({ outcome }) => outcome === 'signedOut')
  const stuck = useLogbook(state => state.stuck > 0)
  const download = useLogbook(state => state.download)
  return (
    <>
      {signedOut && (
        <Banner tone="warning" text={t('auth.expired')}>
          <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in-again')} />
        </Banner>
      )}
      {stuck && <Banner tone="warning" text={t('sync.stuck')} />}
      {download && <DownloadProgress {...download} />}
    </>
  )
}
