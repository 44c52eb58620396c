import { useLocalSearchParams } from 'expo-router'
import type { ComponentType, ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType, type AnyRecord, type RecordOf } from '@/domain/records/record'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useRouteHive } from '@/hooks/useRouteRecords'
import { useHiveHistory } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'

export interface InspectionPageProps {
  hive: HiveRecord
  inspection: RecordOf<'inspection'>
  history: readonly AnyRecord[]
}

/** Shows the page once the inspection that the address names has been read. */
export function RouteInspection({
  page: Shown,
}: {
  page: ComponentType<InspectionPageProps>
}): ReactElement {
  const { t } = useTranslation()
  const { hiveId, inspectionId } = useLocalSearchParams<{ hiveId: string; inspectionId: string }>()
  const hive = useRouteHive()
  const history = useHiveHistory(hiveId)
  const inspection = liveOfType(history.records, 'inspection').find(({ id }) => id === inspectionId)
  if (!hive) return <MissingPage />
  if (!inspection) {
    return <MissingPage title={t('inspection.of', { hive: hive.data.name })} partition={history} />
  }
  return <Shown hive={hive} inspection={inspection} history={history.records} />
}
