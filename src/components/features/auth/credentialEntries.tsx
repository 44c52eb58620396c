import { useState, type ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { TextInput } from 'react-native-paper'
import { TextEntry, type EntryProps } from '@/components/forms'
import { Icon } from '@/components/ui'
import { colors } from '@/constants/theme'
import { useTranslation } from '@/hooks/useTranslation'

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
  const [shown, setShown] = useState(false)
  return (
    <TextEntry
      {...props}
      help={isNew ? t('auth.passwordHelp') : undefined}
      secureTextEntry={!shown}
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={() => (
            <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} color={colors.muted} />
          )}
          aria-label={t(shown ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  )
}
