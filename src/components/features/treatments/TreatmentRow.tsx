import type { ReactElement } from 'react'
import type { RecordOf } from '@/domain/records/record'

export function TreatmentRow(_props: { record: RecordOf<'treatment'> }): ReactElement | null {
  return null
}
