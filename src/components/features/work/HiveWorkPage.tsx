import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { MissingPage } from '@/components/ui'
import { liveOfType } from '@/domain/records/record'
import { useHiveHistory } from '@/hooks/usePartition'
import { useRouteHive } from '@/hooks/useRouteRecords'
import { useTranslation } from '@/hooks/useTranslation'
import { WorkForm } from './WorkForm'

/** Edits the action that the address names, or else adds one. */
export function HiveWorkPage(): ReactElement {
  const { t } = useTranslation()
  const { hiveId, actionId } = useLocalSearchParams<{ hiveId: string; actionId?: string }>()
  const hive = useRouteHive()
  const history = useHiveHistory(hiveId)
  const action = liveOfType(history.records, 'action').find(({ id }) => id === actionId)
  if (!hive || history.status !== 'ready' || (actionId && !action)) {
    return <MissingPage title={t(actionId ? 'work.edit' : 'work.record')} partition={history} />
  }
  return (
    <WorkForm hives={[hive]} history={history.records} action={action} parent={`/hive/${hiveId}`} />
  )
}
