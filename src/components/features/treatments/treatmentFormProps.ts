import type { UseFormReturn } from 'react-hook-form'
import type { TreatmentTyped, TreatmentValues } from '@/domain/treatments/treatmentForm'

export interface TreatmentFormProps {
  form: UseFormReturn<TreatmentTyped, unknown, TreatmentValues>
}

/** For a field that the app fills in: it counts as typed, and loses any error it showed. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true }
