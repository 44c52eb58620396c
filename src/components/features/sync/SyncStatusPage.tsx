import type { ReactElement } from 'react'
import { AppText, Page, PageList, SectionTitle } from '@/components/ui'
import { restorableRecords, type Restorable } from '@/domain/hives/restorable'
import { recordKey } from '@/domain/records/record'
import { useLogbook, useHiveIndex } from '@/hooks/useLogbook'
import { useTranslation } from '@/hooks/useTranslation'
import type { Rejection } from '@/services/logbook/logbookState'
import { RestorableCard } from './RestorableCard'
import { RejectedRecordCard } from './RejectedRecordCard'
import { SyncNotices } from './SyncNotices'
import { SyncSummary } from './SyncSummary'

type Item = 'errors' | 'deleted' | 'noneDeleted' | Rejection | Restorable

function keyOf(item: Item): string {
  if (typeof item === 'string') return item
  return 'reason' in item ? item.record.writeId : recordKey(item)
}

function StatusItem({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation()
  if (item === 'noneDeleted') return <AppText>{t('sync.noneDeleted')}</AppText>
  if (typeof item === 'string') return <SectionTitle>{t(`sync.${item}`)}</SectionTitle>
  return 'reason' in item ? <RejectedRecordCard {...item} /> : <RestorableCard record={item} />
}

export function SyncStatusPage(): ReactElement {
  const { t } = useTranslation()
  const rejections = useLogbook(state => state.rejections)
  const deleted = restorableRecords(useHiveIndex())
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
