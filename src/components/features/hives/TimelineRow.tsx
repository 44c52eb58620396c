import type { ReactElement } from 'react'
import type { TimelineEntry } from '@/domain/inspection/timeline'
import type { AnyRecord } from '@/domain/records/record'
import { HarvestRow } from '../harvests/HarvestRow'
import { InspectionRow } from '../inspections/InspectionRow'
import { TreatmentRow } from '../treatments/TreatmentRow'

interface TimelineRowProps {
  entry: TimelineEntry
  history: readonly AnyRecord[]
}

export function TimelineRow({ entry, history }: TimelineRowProps): ReactElement {
  if (entry.type === 'treatment') return <TreatmentRow record={entry} />
  if (entry.type === 'harvest') return <HarvestRow record={entry} />
  return <InspectionRow record={entry} history={history} />
}
