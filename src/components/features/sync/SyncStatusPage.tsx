import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText, Page, PageList, SectionTitle } from '@/components/ui'
import { restorableYards, type YardRecord } from '@/domain/hives/deletedYards'
import { recordKey } from '@/domain/records/record'
import { useLogbook, useYards } from '@/hooks/useLogbook'
import type { Rejection } from '@/services/logbook/logbookState'
import { DeletedYardCard } from './DeletedYardCard'
import { RefusedRecordCard } from './RefusedRecordCard'
import { SyncNotices } from './SyncNotices'
import { SyncSummary } from './SyncSummary'

type Item = 'errors' | 'deleted' | 'noneDeleted' | Rejection | YardRecord

function keyOf(item: Item): string {
  if (typeof item === 'string') return item
  return 'reason' in item ? item.record.writeId : recordKey(item)
}

function StatusItem({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation()
  if (item === 'noneDeleted') return <AppText>{t('sync.noneDeleted')}</AppText>
  if (typeof item === 'string') return <SectionTitle>{t(`sync.${item}`)}</SectionTitle>
  return 'reason' in item ? <RefusedRecordCard {...item} /> : <DeletedYardCard record={item} />
}

export function SyncStatusPage(): ReactElement {
  const { t } = useTranslation()
  const rejections = useLogbook(state => state.rejections)
  const deleted = restorableYards(useYards())
  const errors: Item[] = rejections.size > 0 ? ['errors', ...rejections.values()] : []
  const restorable: Item[] = deleted.length > 0 ? deleted : ['noneDeleted']
  return (
    <Page title={t('more.sync-status')} parent="/more">
      <PageList<Item>
        items={[...errors, 'deleted', ...restorable]}
        keyOf={keyOf}
        renderItem={item => <StatusItem item={item} />}
        header={
          <>
            <SyncNotices />
            <SyncSummary />
          </>
        }
      />
    </Page>
  )
}
