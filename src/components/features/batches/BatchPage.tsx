import { router } from 'expo-router'
import { useDeferredValue, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native-paper'
import {
  ActionRow,
  Button,
  DeleteButton,
  NothingYet,
  Page,
  PageList,
  RoundButton,
  SectionTitle,
  PartitionStatus,
} from '@/components/ui'
import type { NumberedBatch } from '@/domain/harvests/batches'
import { useBatchContents } from '@/hooks/useBatches'
import { useBatchTitle } from '@/hooks/useBatchNames'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord } from '@/services/writes/recordWrites'
import { HarvestRow } from '../harvests/HarvestRow'
import { BatchFacts } from './BatchFacts'

const LONG_BATCH = 100

export function BatchPage({ batch }: { batch: NumberedBatch }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const titleOf = useBatchTitle()
  const { hiveById } = useHiveIndex()
  const { mayUsePro } = usePlanGate()
  const { record, issued } = batch
  const { contents: read, ...reading } = useBatchContents(record)
  // For a long batch, reading, drawing its facts and drawing its rows are each a pause of their own.
  const isLong = (read?.harvests.length ?? 0) > LONG_BATCH
  const withFacts = useDeferredValue(isLong ? read : null)
  const withRows = useDeferredValue(withFacts)
  const contents = isLong ? withFacts : read
  const harvests = (isLong ? withRows : read)?.harvests ?? []

  function addHarvest(): void {
    if (mayUsePro('harvests')) router.push(`/harvests/add?batchId=${record.id}`)
  }

  async function remove(): Promise<void> {
    await save([deletedRecord(record)])
    goBack('/harvests')
  }

  return (
    <Page
      title={titleOf(issued?.number)}
      parent="/harvests"
      action={
        <RoundButton
          icon="pencil-outline"
          label={t('batch.jarsFilled')}
          onPress={() => router.push(`/batch/${record.id}/jars`)}
        />
      }
      footer={
        <ActionRow>
          <Button look="secondary" label={t('harvest.add')} onPress={addHarvest} />
          <Button
            label={t('label.studio')}
            onPress={() => router.push(`/batch/${record.id}/label`)}
          />
        </ActionRow>
      }
    >
      {!contents && reading.status !== 'unreadable' && (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
      <PartitionStatus partition={reading}>
        <PageList
          items={harvests}
          keyOf={({ id }) => id}
          renderItem={harvest => (
            <HarvestRow record={harvest} hiveName={hiveById.get(harvest.data.hiveId)?.data.name} />
          )}
          header={
            contents && (
              <>
                <BatchFacts batch={batch} contents={contents} />
                <SectionTitle>{t('batch.harvests')}</SectionTitle>
              </>
            )
          }
          empty={
            contents?.harvests.length === 0 ? (
              <NothingYet icon="water-off-outline" title={t('batch.empty')}>
                <DeleteButton
                  title={t('batch.deleteTitle')}
                  text={t('batch.deleteText')}
                  onConfirm={remove}
                />
              </NothingYet>
            ) : undefined
          }
        />
      </PartitionStatus>
    </Page>
  )
}
