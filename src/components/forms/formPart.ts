import type { FieldValues, UseFormReturn } from 'react-hook-form'

/** Any form that has these fields among its own. */
export interface FormWith<Part extends FieldValues> {
  getValues: () => Part
}

/** For a group of fields that several forms share. A form's own type cannot be narrowed to it. */
export function formPart<Part extends FieldValues>(form: FormWith<Part>): UseFormReturn<Part> {
  return form as UseFormReturn<Part>
}
