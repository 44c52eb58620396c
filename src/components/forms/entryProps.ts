import type { Control, FieldPath, FieldValues } from 'react-hook-form'

/** `Typed` is what the fields hold; `Values` is what the schema makes of it. */
export interface EntryProps<Typed extends FieldValues, Values> {
  control: Control<Typed, unknown, Values>
  name: FieldPath<Typed>
  label: string
  help?: string
}
