import type { ReactElement } from 'react'
import type { AnyRecord, RecordOf } from '@/domain/records/record'

export function InspectionWeather(_props: {
  inspection: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}): ReactElement | null {
  return null
}
