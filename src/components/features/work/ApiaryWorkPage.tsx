import type { ReactElement } from 'react'
import { EmptyState, MissingPage, Page } from '@/components/ui'
import { activeHives } from '@/domain/hives/hiveIndex'
import { sortByName } from '@/domain/lists/naturalOrder'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePartitions } from '@/hooks/usePartition'
import { useTranslation } from '@/hooks/useTranslation'
import { hivePartition } from '@/services/logbook/partitionNames'
import { WorkForm } from './WorkForm'

export function ApiaryWorkPage({ apiaryId }: { apiaryId: string }): ReactElement {
  const { t } = useTranslation()
  const [first, ...others] = sortByName(activeHives(useHiveIndex(), apiaryId))
  // Only a lone hive is offered the kinds that read its history.
  const histories = usePartitions(first && others.length === 0 ? [hivePartition(first.id)] : [])
  const parent = `/apiary/${apiaryId}` as const
  if (!first) {
    return (
      <Page title={t('work.record')} parent={parent}>
        <EmptyState icon="beehive-outline" title={t('health.none')} />
      </Page>
    )
  }
  if (histories.status !== 'ready')
    return <MissingPage title={t('work.record')} partition={histories} />
  return (
    <WorkForm hives={[first, ...others]} history={histories.contents[0] ?? []} parent={parent} />
  )
}
