import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useHiveHistory } from '@/hooks/usePartition'
import { useRouteHive } from '@/hooks/useRouteRecords'
import { useTranslation } from '@/hooks/useTranslation'
import { JobForm } from './JobForm'

/** Edits the job that the address names, or else adds one. */
export function JobPage(): ReactElement {
  const { t } = useTranslation()
  const { hiveId, jobId } = useLocalSearchParams<{ hiveId: string; jobId?: string }>()
  const hive = useRouteHive()
  const history = useHiveHistory(hiveId)
  const job = liveOfType(history.records, 'job').find(({ id }) => id === jobId)
  if (!hive || (jobId && !job)) return <MissingPage title={t('job.edit')} partition={history} />
  return <JobForm hive={hive} job={job} />
}
