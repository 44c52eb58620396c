import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextEntry, useSchemaForm } from '@/components/forms'
import { Banner, Button } from '@/components/ui'
import { signInSchema, signUpSchema } from '@/domain/account'
import { useAttempt } from '@/hooks/useAttempt'
import type { Entrance } from '@/services/api/auth'
import { signIn } from '@/stores/sessionStore'

interface CredentialsFormProps {
  entrance: Entrance
  email?: string
  onDone?: () => void
}

export function CredentialsForm({ entrance, email, onDone }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation()
  const isNew = entrance === 'sign-up'
  const { attempt, busy, failure } = useAttempt()
  const { control, handleSubmit } = useSchemaForm(isNew ? signUpSchema : signInSchema, {
    email: email ?? '',
    password: '',
  })
  const submit = (): Promise<void> =>
    attempt(handleSubmit(credentials => signIn(entrance, credentials).then(onDone)))
  return (
    <>
      <TextEntry
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <TextEntry
        control={control}
        name="password"
        label={t('auth.password')}
        help={isNew ? t('auth.passwordHelp') : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="bad" text={failure} />}
      <Button label={t(isNew ? 'auth.signUp' : 'auth.signIn')} busy={busy} onPress={submit} />
    </>
  )
}
