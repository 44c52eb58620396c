import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, EmptyState, Page, PageList, SectionTitle, ShelfStatus } from '@/components/ui'
import { timelineOf } from '@/domain/inspection/timeline'
import type { HiveRecord } from '@/domain/yards'
import { useHiveHistory } from '@/hooks/useShelf'
import { LifetimeYield } from '../harvests/LifetimeYield'
import { OpenQuickLogButton } from '../quickLog/OpenQuickLogButton'
import { HiveStanding } from '../scores/HiveStanding'
import { TreatmentBanner } from '../treatments/TreatmentBanner'
import { HiveActions } from './HiveActions'
import { TimelineRow } from './TimelineRow'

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
        items={timelineOf(history.records)}
        keyOf={({ id }) => id}
        renderItem={entry => <TimelineRow entry={entry} history={history.records} />}
        header={
          <>
            <TreatmentBanner hiveId={hive.id} />
            <Card title={t('score.title')}>
              <HiveStanding hiveId={hive.id} />
            </Card>
            <HiveActions hiveId={hive.id} />
            <LifetimeYield hiveId={hive.id} />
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
