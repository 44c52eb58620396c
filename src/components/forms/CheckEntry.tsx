import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { OptionRow } from '@/components/ui'
import type { EntryProps } from './entryProps'

export function CheckEntry<Typed extends FieldValues, Values>({
  control,
  name,
  label,
}: EntryProps<Typed, Values>): ReactElement {
  const { value, onChange } = useController({ control, name }).field
  return (
    <OptionRow role="checkbox" label={label} checked={value} onPress={() => onChange(!value)} />
  )
}
