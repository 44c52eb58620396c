import type { ReactElement } from 'react'
import type { TimelineEntry } from '@/domain/inspection/timeline'
import type { AnyRecord } from '@/domain/records/record'
import { HarvestRow } from '../harvests/HarvestRow'
import { InspectionRow } from '../inspections/InspectionRow'
import { TreatmentRow } from '../treatments/TreatmentRow'
import { DoneJobRow } from '../work/DoneJobRow'
import { WorkRow } from '../work/WorkRow'

interface TimelineRowProps {
  entry: TimelineEntry
  hiveId: string
  history: readonly AnyRecord[]
}

export function TimelineRow({ entry, hiveId, history }: TimelineRowProps): ReactElement {
  if (entry.type === 'treatment') return <TreatmentRow record={entry} />
  if (entry.type === 'harvest') return <HarvestRow record={entry} />
  if (entry.type === 'job') return <DoneJobRow record={entry} history={history} />
  if (entry.type === 'action') return <WorkRow record={entry} hiveId={hiveId} history={history} />
  return <InspectionRow record={entry} history={history} />
}
