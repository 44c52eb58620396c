import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextEntry, type EntryProps } from '@/components/forms'

export function EmailEntry<Typed extends FieldValues, Values>(
  props: Omit<EntryProps<Typed, Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation()
  return (
    <TextEntry
      {...props}
      label={t('auth.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
    />
  )
}

export function PasswordEntry<Typed extends FieldValues, Values>({
  isNew,
  ...props
}: EntryProps<Typed, Values> & { isNew?: boolean; onSubmitEditing?: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <TextEntry
      {...props}
      help={isNew ? t('auth.passwordHelp') : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  )
}
