import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, DeleteButton } from '@/components/ui'
import { useSession } from '@/hooks/useSession'
import { chooseCalendarSync } from '@/background/reminders/followReminders'
import { deleteAccount, useSessionStore } from '@/stores/sessionStore'
import { DownloadDataButton } from './DownloadDataButton'

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const source = useSessionStore(({ account }) => account?.user.proSource)
  return (
    <DeleteButton
      label={t('account.delete')}
      title={t('account.deleteTitle')}
      text={t('account.deleteText')}
      confirmLabel={t('account.deleteConfirm')}
      onConfirm={() => deleteAccount(session, () => chooseCalendarSync(session.logbook, false))}
    >
      {(source === 'monthly' || source === 'yearly') && (
        <Banner tone="warning" text={t('account.deleteSubscription')} />
      )}
      <DownloadDataButton />
    </DeleteButton>
  )
}
