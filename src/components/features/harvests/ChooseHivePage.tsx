import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/ui'
import { hivesOfBatch } from '@/domain/harvests/batches'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSummaries } from '@/hooks/useSummaries'
import { HiveSearch } from '../hives/HiveSearch'

/** With `?batchId=`, the hives that its apiaries have yet to give to it come first. */
export function ChooseHivePage(): ReactElement {
  const { t } = useTranslation()
  const { batchId } = useLocalSearchParams<{ batchId?: string }>()
  const { hiveById } = useHiveIndex()
  const summaries = useSummaries()
  const taken = new Set(batchId ? hivesOfBatch(summaries, batchId) : [])
  const apiaryIds = new Set([...taken].map(id => hiveById.get(id)?.data.apiaryId))
  const isNext = (hive: HiveRecord): boolean =>
    isActive(hive) && apiaryIds.has(hive.data.apiaryId) && !taken.has(hive.id)
  return (
    <Page title={t('hiveChoice.one')} parent="/harvests">
      <HiveSearch
        isLikely={batchId ? isNext : undefined}
        onChoose={({ id }) =>
          router.replace({
            pathname: `/hive/${id}/harvest/new`,
            params: batchId ? { batchId } : {},
          })
        }
      />
    </Page>
  )
}
