import type { ReactElement } from 'react'
import type { RecordOf } from '@/domain/records/record'

export function HarvestRow(_props: { record: RecordOf<'harvest'> }): ReactElement | null {
  return null
}
