import { useEffect, useEffectEvent, useRef } from 'react'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { changedFields } from '@/domain/records/merge'
import { useSchemaForm } from './useSchemaForm'

interface EditForm<Typed extends FieldValues, Values> {
  form: UseFormReturn<Typed, unknown, Values>
  /** What the keeper changed among the submitted values, or among the `part` that a record holds. */
  changesIn: <Part extends object = Values & object>(
    values: Values,
    part?: (values: Values) => Part,
  ) => Partial<NoInfer<Part>>
}

const textOf = (value: unknown): string =>
  value && typeof value === 'object' ? JSON.stringify(value) : String(value ?? '')

/**
 * A form on a record that a sync may change while it is open. `stored` is the record as it is now,
 * as the fields would show it. Fields that the keeper has not touched follow it.
 */
export function useEditForm<Typed extends FieldValues, Values extends object>(
  schema: z.ZodType<Values, Typed>,
  stored: NoInfer<Typed>,
): EditForm<Typed, Values> {
  const form = useSchemaForm(schema, stored as DefaultValues<Typed>)
  const { isSubmitting } = form.formState
  const followed = useRef(stored)

  const follow = useEffectEvent(() => {
    const before = followed.current
    followed.current = stored
    // In mid-save the change is the form's own.
    if (before === stored || isSubmitting) return
    const touched = changedFields(before, form.getValues())
    const keep = { keepErrors: true, keepIsSubmitted: true }
    form.reset(stored, keep)
    form.reset({ ...stored, ...touched }, { ...keep, keepDefaultValues: true })
  })
  const storedText = JSON.stringify(stored)
  useEffect(() => follow(), [storedText])

  function changesIn<Part extends object>(
    values: Values,
    part = (whole: Values): Part => whole as object as Part,
  ): Partial<Part> {
    // Compared as the form reads them, so that a blank field does not count as a change to "".
    const untouched = schema.safeParse(stored).data
    if (untouched) return changedFields(part(untouched), part(values))
    // The form would not accept the record as it is stored, so only the texts can be compared.
    const differing = Object.entries(part(values)).filter(
      ([name, value]) => !(name in stored) || textOf(value) !== textOf(stored[name]),
    )
    return Object.fromEntries(differing) as Partial<Part>
  }

  return { form, changesIn }
}
