import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { DayPicker } from '@/components/ui'
import type { EntryProps } from './entryProps'
import { Revealable } from './Revealable'

export function DayEntry<Typed extends FieldValues, Values>({
  control,
  name,
  ...picker
}: EntryProps<Typed, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Revealable field={field}>
      <DayPicker
        {...picker}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Revealable>
  )
}
