import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Choice, type ChoiceProps } from '@/components/ui'
import type { EntryProps } from './entryProps'
import { Revealable } from './Revealable'

export function ChoiceEntry<Typed extends FieldValues, Values>({
  control,
  name,
  beforeChange,
  ...choice
}: EntryProps<Typed, Values> &
  Pick<ChoiceProps<unknown>, 'options' | 'afterOptions'> & {
    beforeChange?: () => void
  }): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Revealable field={field}>
      <Choice<unknown>
        {...choice}
        value={field.value}
        onChange={value => {
          if (value !== field.value) beforeChange?.()
          field.onChange(value)
        }}
        error={fieldState.error?.message}
      />
    </Revealable>
  )
}
