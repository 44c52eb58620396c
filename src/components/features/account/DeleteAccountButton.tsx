import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button, ConfirmSheet } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { deleteAccount, useSessionStore } from '@/stores/sessionStore'
import { DownloadDataButton } from './DownloadDataButton'

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const source = useSessionStore(({ account }) => account?.user.proSource)
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button look="danger" label={t('account.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('account.deleteTitle')}
          text={t('account.deleteText')}
          confirmLabel={t('account.deleteConfirm')}
          onConfirm={() => deleteAccount(session)}
          onClose={() => setAsking(false)}
        >
          {(source === 'monthly' || source === 'yearly') && (
            <Banner tone="warning" text={t('account.deleteSubscription')} />
          )}
          <DownloadDataButton />
        </ConfirmSheet>
      )}
    </>
  )
}
