import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { Choice, type ChoiceProps } from '@/components/ui'
import type { EntryProps } from './entryProps'
import { Revealable } from './Revealable'

export function ChoiceEntry<Typed extends FieldValues, Values>({
  control,
  name,
  ...choice
}: EntryProps<Typed, Values> & Pick<ChoiceProps<unknown>, 'options'>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Revealable field={field}>
      <Choice<unknown>
        {...choice}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Revealable>
  )
}
