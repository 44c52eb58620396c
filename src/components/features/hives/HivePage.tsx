import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, EmptyState, Page, PageList, SectionTitle, ShelfStatus } from '@/components/ui'
import { inspectionsNewestFirst } from '@/domain/inspection/summary'
import type { HiveRecord } from '@/domain/yards'
import { useHiveHistory } from '@/hooks/useShelf'
import { InspectionRow } from '../inspections/InspectionRow'
import { OpenQuickLogButton } from '../quickLog/OpenQuickLogButton'
import { HiveStanding } from '../scores/HiveStanding'

export function HivePage({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  return (
    <Page
      title={hive.data.name}
      parent={`/apiary/${hive.data.apiaryId}`}
      footer={<OpenQuickLogButton hive={hive} />}
    >
      <PageList
        items={inspectionsNewestFirst(history.records)}
        keyOf={({ id }) => id}
        renderItem={record => <InspectionRow record={record} />}
        header={
          <>
            <Card title={t('score.title')}>
              <HiveStanding hiveId={hive.id} />
            </Card>
            <SectionTitle>{t('hive.timeline')}</SectionTitle>
          </>
        }
        empty={
          <ShelfStatus shelf={history}>
            <EmptyState
              icon="clipboard-text-outline"
              title={t('hive.noHistory')}
              text={t('hive.noHistoryText')}
            />
          </ShelfStatus>
        }
      />
    </Page>
  )
}
