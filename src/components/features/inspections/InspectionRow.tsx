import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/ui'
import { mitesPer100 } from '@/domain/inspection/score'
import { queenFinding } from '@/domain/records/inspection'
import type { AnyRecord, RecordOf } from '@/domain/records/record'
import { useFormats } from '@/hooks/useFormats'
import { TimelineCard } from '../hives/TimelineCard'
import { PhotoStrip } from '../photos/PhotoStrip'
import { InspectionWeather } from '../weather/InspectionWeather'
import { InspectionStanding } from './InspectionStanding'

interface InspectionRowProps {
  record: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

export function InspectionRow({ record, history }: InspectionRowProps): ReactElement {
  const { t } = useTranslation()
  const formats = useFormats()
  const { data } = record
  const queen = queenFinding(data)
  const mites = mitesPer100(data)
  const counted = (name: string, count?: number | null): string | null =>
    count == null ? null : t('common.pair', { name, value: formats.number(count, 2) })
  const findings = [
    queen && t(`queenStatus.${queen}`),
    data.eggsSeen && queen !== 'eggs_only' && t('queenStatus.eggs_only'),
    data.temperament && `${t('rating.temperament.name')} ${data.temperament}`,
    data.strength && `${t('rating.strength.name')} ${data.strength}`,
    counted(t('inspection.step.broodFrames'), data.broodFrames),
    counted(t('inspection.framesBees'), data.framesBees),
    counted(t('mites.drop'), data.miteDropPerDay),
    mites !== null && t('mites.per100', { value: formats.number(mites, 2) }),
  ]
  const said = findings.filter(Boolean).join(' · ')
  return (
    <TimelineCard
      title={formats.moment(data.at)}
      onPress={() => router.push(`/hive/${data.hiveId}/inspection/${record.id}`)}
      attached={<PhotoStrip ownerId={record.id} history={history} />}
    >
      <InspectionStanding record={record} />
      {said ? <AppText variant="caption">{said}</AppText> : null}
      {data.notes ? <AppText numberOfLines={6}>{data.notes}</AppText> : null}
      <InspectionWeather inspection={record} history={history} />
    </TimelineCard>
  )
}
