import type { UseFormReturn } from 'react-hook-form'
import type { InspectionTyped, InspectionValues } from '@/domain/inspection/form'

export type InspectionForm = UseFormReturn<InspectionTyped, unknown, InspectionValues>

export interface InspectionEntryProps {
  form: InspectionForm
}
