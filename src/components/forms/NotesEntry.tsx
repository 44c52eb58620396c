import { useState, type ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { DictationInput, FieldFrame } from '@/components/ui'
import { NOTES_LIMIT } from '@/domain/records/fields'
import type { EntryProps } from './entryProps'
import { Revealable } from './Revealable'

const COUNTER_FROM = NOTES_LIMIT * 0.9

export function NotesEntry<Typed extends FieldValues, Values>({
  control,
  name,
  label,
  help,
}: EntryProps<Typed, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const [focused, setFocused] = useState(false)
  const text: string = field.value
  const counter = text.length > COUNTER_FROM ? `${text.length} / ${NOTES_LIMIT}` : help
  return (
    <Revealable field={field}>
      <FieldFrame label={label} error={fieldState.error?.message} help={counter} focused={focused}>
        <DictationInput
          label={label}
          initialText={text}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </FieldFrame>
    </Revealable>
  )
}

const styles = StyleSheet.create({
  // The frame shows the focus.
  input: { minHeight: 88, outlineWidth: 0, outlineStyle: 'solid' },
})
