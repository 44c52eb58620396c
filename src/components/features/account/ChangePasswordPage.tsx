import type { ReactElement } from 'react'
import { FormPage, useSchemaForm } from '@/components/forms'
import { AppText } from '@/components/ui'
import { passwordChangeSchema, type PasswordChange } from '@/domain/account/account'
import { useSession } from '@/hooks/useSession'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { changePassword } from '@/services/api/account'
import { ReadOnlyError } from '@/services/logbook/logbook'
import { notify } from '@/stores/noticeStore'
import { PasswordEntry } from '../auth/credentialEntries'

export function ChangePasswordPage(): ReactElement {
  const { t } = useTranslation()
  const { http, logbook } = useSession()
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' })

  async function submit(change: PasswordChange): Promise<void> {
    if (logbook.readOnly) throw new ReadOnlyError()
    await changePassword(http, change)
    notify({ text: t('account.passwordChanged') })
    goBack('/settings')
  }

  return (
    <FormPage title={t('account.changePassword')} parent="/settings" form={form} onSubmit={submit}>
      <AppText>{t('account.changePasswordHelp')}</AppText>
      <PasswordEntry
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
      />
      <PasswordEntry
        control={form.control}
        name="newPassword"
        label={t('account.newPassword')}
        isNew
      />
    </FormPage>
  )
}
