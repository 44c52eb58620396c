import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, Button, Card } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { useSessionStore } from '@/stores/sessionStore'
import { useSyncStore } from '@/stores/syncStore'
import { SignOutButton } from '../auth/SignOutButton'
import { AccountGoneNotice } from './AccountGoneNotice'
import { DeleteAccountButton } from './DeleteAccountButton'
import { DownloadDataButton } from './DownloadDataButton'

export function AccountSettings(): ReactElement | null {
  const { t } = useTranslation()
  const { logbook } = useSession()
  const email = useSessionStore(({ account }) => account?.user.email)
  const revoked = useSyncStore(({ outcome }) => outcome === 'signedOut')
  const isGone = useSyncStore(({ isAccountGone }) => isAccountGone)
  if (logbook.readOnly) return null
  if (isGone) return <AccountGoneNotice />
  return (
    <Card title={t('account.title')}>
      <AppText>{email}</AppText>
      {revoked && <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in-again')} />}
      <Button
        look="secondary"
        label={t('account.changePassword')}
        onPress={() => router.push('/change-password')}
      />
      <DownloadDataButton />
      <SignOutButton />
      <DeleteAccountButton />
    </Card>
  )
}
