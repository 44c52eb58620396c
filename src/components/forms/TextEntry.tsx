import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet, View, type TextInputProps } from 'react-native'
import { TextInput } from 'react-native-paper'
import { FieldMessage } from '@/components/ui'
import { colors, radii } from '@/constants/theme'
import type { EntryProps } from './entryProps'

type Keyboard = Pick<
  TextInputProps,
  | 'keyboardType'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'secureTextEntry'
  | 'onSubmitEditing'
>

/** One line of text. For a number, pass `inputMode` and read it with `typing/formFields`. */
export function TextEntry<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  help,
  ...keyboard
}: EntryProps<Typed, Values> & Keyboard): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={!!error}
        outlineColor={colors.border}
        outlineStyle={styles.outline}
        {...keyboard}
      />
      <FieldMessage error={error?.message} help={help} />
    </View>
  )
}

const styles = StyleSheet.create({ outline: { borderRadius: radii.card } })
