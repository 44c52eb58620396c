import { useState, type ReactElement } from 'react'
import { useSchemaForm } from '@/components/forms'
import { AppText, Banner, Button, Sheet } from '@/components/ui'
import { accountDeletionSchema } from '@/domain/account/account'
import { useAttempt } from '@/hooks/useAttempt'
import { useSession } from '@/hooks/useSession'
import { chooseCalendarSync } from '@/background/reminders/followReminders'
import { useTranslation } from '@/hooks/useTranslation'
import { deleteAccount, useSessionStore } from '@/stores/sessionStore'
import { PasswordEntry } from '../auth/credentialEntries'
import { DownloadDataButton } from './DownloadDataButton'
import { UnsyncedWarning } from './UnsyncedWarning'

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const session = useSession()
  const source = useSessionStore(({ account }) => account?.user.proSource)
  const { control, handleSubmit } = useSchemaForm(accountDeletionSchema, { password: '' })
  const { attempt, busy, failure } = useAttempt()
  const submit = handleSubmit(({ password }) =>
    deleteAccount(session, password, () => chooseCalendarSync(session.logbook, false)),
  )
  const footer = (
    <>
      <PasswordEntry control={control} name="password" label={t('auth.password')} />
      {failure && <Banner tone="bad" text={failure} />}
      <Button
        look="danger"
        label={t('account.deleteConfirm')}
        busy={busy}
        onPress={() => attempt(submit)}
      />
      <Button look="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  )
  return (
    <Sheet title={t('account.deleteTitle')} onClose={onClose} footer={footer}>
      <UnsyncedWarning />
      <AppText>{t('account.deleteText')}</AppText>
      {(source === 'monthly' || source === 'yearly') && (
        <Banner tone="warning" text={t('account.deleteSubscription')} />
      )}
      <DownloadDataButton />
    </Sheet>
  )
}

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <>
      <Button look="danger" label={t('account.delete')} onPress={() => setAsking(true)} />
      {asking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  )
}
