import type { ReactElement } from 'react'
import { useSchemaForm } from '@/components/forms'
import { Banner, Button } from '@/components/ui'
import { signInSchema, signUpSchema } from '@/domain/account/account'
import { useAttempt } from '@/hooks/useAttempt'
import { useTranslation } from '@/hooks/useTranslation'
import type { Entrance } from '@/services/api/auth'
import { signIn } from '@/stores/sessionStore'
import { EmailEntry, PasswordEntry } from './credentialEntries'

interface CredentialsFormProps {
  entrance: Entrance
  email?: string
  /** In place of a plain sign-in. */
  enter?: typeof signIn
  onDone?: () => void
  /** Gets the email as typed so far. */
  onForgot?: (email: string) => void
}

export function CredentialsForm({
  entrance,
  email,
  enter = signIn,
  onDone,
  onForgot,
}: CredentialsFormProps): ReactElement {
  const { t } = useTranslation()
  const isNew = entrance === 'sign-up'
  const { attempt, busy, failure } = useAttempt()
  const { control, handleSubmit, getValues } = useSchemaForm(isNew ? signUpSchema : signInSchema, {
    email: email ?? '',
    password: '',
  })
  const submit = (): Promise<void> =>
    attempt(handleSubmit(credentials => enter(entrance, credentials).then(onDone)))
  return (
    <>
      <EmailEntry control={control} name="email" />
      <PasswordEntry
        control={control}
        name="password"
        label={t('auth.password')}
        isNew={isNew}
        onSubmitEditing={submit}
      />
      {failure && <Banner tone="bad" text={failure} />}
      <Button label={t(isNew ? 'auth.signUp' : 'auth.signIn')} busy={busy} onPress={submit} />
      {onForgot && (
        <Button
          look="link"
          label={t('passwordReset.link')}
          onPress={() => onForgot(getValues('email'))}
        />
      )}
    </>
  )
}
