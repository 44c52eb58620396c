import type { ComponentProps, ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { FieldMessage, OutlinedInput } from '@/components/ui'
import type { EntryProps } from './entryProps'

type InputOptions = Pick<
  ComponentProps<typeof OutlinedInput>,
  | 'keyboardType'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'secureTextEntry'
  | 'onSubmitEditing'
  | 'right'
>

/** One line of text. For a whole number, pass `inputMode` and read it with `typing/formFields`. */
export function TextEntry<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  help,
  showStored,
  ...input
}: EntryProps<Typed, Values> &
  InputOptions & { showStored?: (text: string) => string }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name })
  return (
    <View>
      <OutlinedInput
        ref={ref}
        label={label}
        value={isDirty || !showStored ? value : showStored(value)}
        onChangeText={onChange}
        onBlur={onBlur}
        error={!!error}
        {...input}
      />
      <FieldMessage error={error?.message} help={help} />
    </View>
  )
}
