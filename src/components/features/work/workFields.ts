import type { UseFormReturn } from 'react-hook-form'
import type { WorkFormSource, WorkTyped, WorkValues } from '@/domain/work/workForm'

export interface WorkFieldsProps {
  form: UseFormReturn<WorkTyped, unknown, WorkValues>
  source: WorkFormSource
}
