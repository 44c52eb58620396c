import { useState, type ReactElement, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { colors, typeScale } from '@/constants/theme'

interface DictationInputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  label: string
  initialText: string
  ref?: Ref<TextInput>
}

/**
 * Notes that the keyboard's microphone can fill. Setting the text would end iOS dictation, so it
 * is given once and never again; and there is no `maxLength`, which cuts without a word.
 */
export function DictationInput(props: DictationInputProps): ReactElement {
  const { label, initialText, style, ...input } = props
  const [defaultValue] = useState(initialText)
  return (
    <TextInput
      multiline
      aria-label={label}
      defaultValue={defaultValue}
      placeholderTextColor={colors.muted}
      style={[styles.input, style]}
      {...input}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.body,
    fontSize: 16,
    color: colors.ink,
    textAlignVertical: 'top',
    padding: 0,
  },
})
