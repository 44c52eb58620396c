import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Pill, Row } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { phaseOn } from '@/domain/treatments/summary'
import { useFormats } from '@/hooks/useFormats'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { treatmentDetails } from '@/lib/timelineText'
import { TimelineLine } from '../hives/TimelineLine'

const TONES = {
  planned: 'info',
  treating: 'warning',
  withdrawal: 'warning',
  over: 'neutral',
} as const

export function TreatmentRow({ record }: { record: RecordOf<'treatment'> }): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { data } = record
  const phase = phaseOn(data, useToday())
  return (
    <TimelineLine
      record={record}
      day={data.startAt}
      head={data.product}
      details={treatmentDetails(data, { t, formats })}
      notes={data.notes}
      onPress={() => router.push(`/hive/${data.hiveId}/treatment/${record.id}`)}
    >
      <Row>
        <Pill icon="pill" tone={TONES[phase]} label={t(`treatment.phase.${phase}`)} />
      </Row>
    </TimelineLine>
  )
}
