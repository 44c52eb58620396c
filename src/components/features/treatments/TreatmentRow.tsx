import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Card, Pill, Row } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { phaseOn } from '@/domain/treatments/summary'
import { withdrawalEndsAt } from '@/domain/treatments/withdrawal'
import { useFormats } from '@/hooks/useFormats'
import { useToday } from '@/hooks/useToday'
import { SyncBadge } from '../sync/SyncBadge'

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
  const facts = [
    [...new Set([data.startAt, data.endAt])].map(day => formats.day(day)).join(' – '),
    data.dose,
    t('treatment.withdrawalThrough', { day: formats.day(withdrawalEndsAt(data)) }),
  ]
  return (
    <Card
      title={data.product}
      onPress={() => router.push(`/hive/${data.hiveId}/treatment/${record.id}`)}
    >
      <Row>
        <Pill icon="pill" tone={TONES[phase]} label={t(`treatment.phase.${phase}`)} />
        <SyncBadge record={record} />
      </Row>
      <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
      {data.notes ? <AppText>{data.notes}</AppText> : null}
    </Card>
  )
}
