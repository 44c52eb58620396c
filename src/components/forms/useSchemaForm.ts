import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { describeIssue } from '@/lib/errorText'

/** A form checked by a domain schema, with its errors in the keeper's language. */
export function useSchemaForm<Typed extends FieldValues, Values>(
  schema: z.ZodType<Values, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): UseFormReturn<Typed, unknown, Values> {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), defaultValues })
}
