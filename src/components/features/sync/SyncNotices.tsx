import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { useFormats } from '@/hooks/useFormats'
import { useLogbook } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import { useClockStore } from '@/stores/clockStore'
import { useSyncStore } from '@/stores/syncStore'
import { AccountGoneNotice } from '../account/AccountGoneNotice'
import { IncompleteNotice } from './IncompleteNotice'
import { RepairNotice } from './RepairNotice'

function WrongClockNotice({ errorMs }: { errorMs: number }): ReactElement {
  const { t } = useTranslation()
  const { moment } = useFormats()
  const now = useClockStore(clock => clock.now)
  return <Banner tone="warning" text={t('sync.wrongClock', { moment: moment(now - errorMs) })} />
}

/** What the Apiaries tab and the status screen both say. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation()
  const signedOut = useSyncStore(({ outcome }) => outcome === 'signedOut')
  const isFull = useSyncStore(({ outcome }) => outcome === 'storageFull')
  const isGone = useSyncStore(({ isAccountGone }) => isAccountGone)
  const clockErrorMs = useSyncStore(status => status.clockErrorMs)
  const stuck = useLogbook(state => state.stuck > 0)
  if (isGone) return <AccountGoneNotice />
  return (
    <>
      {signedOut && (
        <Banner tone="warning" text={t('auth.expired')}>
          <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in-again')} />
        </Banner>
      )}
      {isFull && <Banner tone="warning" text={t('sync.storageFull')} />}
      {stuck && <Banner tone="warning" text={t('sync.stuck')} />}
      {clockErrorMs !== 0 && <WrongClockNotice errorMs={clockErrorMs} />}
      <RepairNotice />
      <IncompleteNotice />
    </>
  )
}
