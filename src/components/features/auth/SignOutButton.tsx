import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ConfirmSheet } from '@/components/ui'
import { useUnsyncedCount } from '@/hooks/useUnsyncedCount'
import { signOut } from '@/stores/sessionStore'

export function SignOutButton(): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const count = useUnsyncedCount()
  return (
    <>
      <Button look="secondary" label={t('auth.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          text={count > 0 ? t('auth.signOutWaiting', { count }) : t('auth.signOutSynced')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
