import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { FormScroll, TextEntry, useSchemaForm } from '@/components/forms'
import { AppText, Banner, Button, Page } from '@/components/ui'
import { API_URL } from '@/constants/config'
import { emailField, passwordResetSchema, type CodeDelivery } from '@/domain/account/account'
import { useAttempt } from '@/hooks/useAttempt'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { requestResetCode } from '@/services/api/auth'
import { createHttp } from '@/services/api/http'
import { signInWithCode, useSessionStore } from '@/stores/sessionStore'
import { EmailEntry, PasswordEntry } from './credentialEntries'

/** Also shown inside a session whose token was revoked, so that logging never has to stop. */
export function ResetPasswordPage(): ReactElement {
  const { t, language } = useTranslation()
  const email = useSessionStore(({ account }) => account?.user.email)
  const carried = useLocalSearchParams<{ email?: string }>()
  const [sent, setSent] = useState<CodeDelivery | null>(null)
  const asking = useAttempt()
  const resetting = useAttempt()
  const { control, handleSubmit, trigger, getValues } = useSchemaForm(passwordResetSchema, {
    email: email ?? carried.email ?? '',
    code: '',
    newPassword: '',
  })

  const askForCode = (): Promise<void> =>
    asking.attempt(async () => {
      setSent(null)
      if (!(await trigger('email'))) return
      const typed = emailField.parse(getValues('email'))
      setSent(await requestResetCode(createHttp(API_URL), typed, language))
    })
  const submit = (): Promise<void> =>
    resetting.attempt(
      handleSubmit(async reset => {
        await signInWithCode(reset)
        if (email) goBack()
      }),
    )

  return (
    <Page white title={t('passwordReset.title')} parent={email ? '/' : '/sign-in'}>
      <FormScroll>
        <AppText>{t('passwordReset.intro')}</AppText>
        <EmailEntry control={control} name="email" />
        <Button
          look="secondary"
          label={t('passwordReset.getCode')}
          busy={asking.busy}
          onPress={askForCode}
        />
        {asking.failure && <Banner tone="bad" text={asking.failure} />}
        {sent && <Banner tone="info" text={t(`passwordReset.${sent.delivery}`)} />}
        <TextEntry
          control={control}
          name="code"
          label={t('passwordReset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordEntry
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          isNew
          onSubmitEditing={submit}
        />
        {resetting.failure && <Banner tone="bad" text={resetting.failure} />}
        <Button label={t('passwordReset.submit')} busy={resetting.busy} onPress={submit} />
      </FormScroll>
    </Page>
  )
}
