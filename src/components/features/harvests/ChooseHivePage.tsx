import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { Choice, Page } from '@/components/ui'
import { hivesOfBatch } from '@/domain/harvests/batches'
import { activeHives, isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSummaries } from '@/hooks/useSummaries'
import { useTranslation } from '@/hooks/useTranslation'
import { HiveSearch } from '../hives/HiveSearch'

/** With `?batchId=`, the hives that its apiaries have yet to give to it come first. */
export function ChooseHivePage(): ReactElement {
  const { t } = useTranslation()
  const { batchId } = useLocalSearchParams<{ batchId?: string }>()
  const hiveIndex = useHiveIndex()
  const summaries = useSummaries()
  const taken = new Set(batchId ? hivesOfBatch(summaries, batchId) : [])
  const apiaryIds = new Set([...taken].map(id => hiveIndex.hiveById.get(id)?.data.apiaryId))
  const isNext = (hive: HiveRecord): boolean =>
    isActive(hive) && apiaryIds.has(hive.data.apiaryId) && !taken.has(hive.id)
  const params = batchId ? { batchId } : {}
  const apiaries = hiveIndex.apiaries.filter(({ id }) => activeHives(hiveIndex, id).length > 1)
  return (
    <Page
      title={t('hiveChoice.one')}
      parent="/harvests"
      footer={
        apiaries.length > 0 && (
          <Choice
            label={t('harvest.wholeApiary')}
            value={null}
            options={apiaries.map(({ id, data }) => ({ value: id, label: data.name }))}
            onChange={id => router.replace({ pathname: `/apiary/${id}/harvest`, params })}
          />
        )
      }
    >
      <HiveSearch
        isLikely={batchId ? isNext : undefined}
        onChoose={({ id }) => router.replace({ pathname: `/hive/${id}/harvest/new`, params })}
      />
    </Page>
  )
}
