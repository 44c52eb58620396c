import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  EmptyState,
  Page,
  PageList,
  RoundButton,
  PartitionStatus,
  ViewSwitch,
} from '@/components/ui'
import { timelineOf } from '@/domain/inspection/timeline'
import { recordKey } from '@/domain/records/record'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useLinkedActions } from '@/hooks/useLinkedActions'
import { useHiveHistory } from '@/hooks/usePartition'
import { HiveTrends } from '../charts/HiveTrends'
import { LifetimeYield } from '../harvests/LifetimeYield'
import { OpenQuickLogButton } from '../quickLog/OpenQuickLogButton'
import { TreatmentBanner } from '../treatments/TreatmentBanner'
import { JobList } from '../work/JobList'
import { DeleteHiveButton } from './DeleteHiveButton'
import { HiveActions } from './HiveActions'
import { HiveCard } from './HiveCard'
import { InactiveBanner } from './InactiveBanner'
import { TimelineRow } from './TimelineRow'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'

export function HivePage({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const linked = useLinkedActions(hive.id)
  const [trends, setTrends] = useState(false)
  const views = [
    { value: false, label: t('hive.timeline') },
    { value: true, label: t('trend.title') },
  ]
  const charted = trends && history.status === 'ready'
  return (
    <Page
      title={hive.data.name}
      parent={`/apiary/${hive.data.apiaryId}`}
      action={
        <>
          <DeleteHiveButton hive={hive} />
          <RoundButton
            icon="pencil-outline"
            label={t('hiveDetail.edit')}
            onPress={() => router.push(`/hive/${hive.id}/edit`)}
          />
        </>
      }
      footer={isActive(hive) && <OpenQuickLogButton hive={hive} />}
    >
      <PageList
        items={charted ? [] : timelineOf(history.records, linked)}
        keyOf={recordKey}
        renderItem={entry => (
          <TimelineRow entry={entry} hiveId={hive.id} history={history.records} />
        )}
        header={
          <>
            <IncompleteNotice />
            <InactiveBanner hive={hive} />
            <TreatmentBanner hiveId={hive.id} />
            <HiveCard hive={hive} />
            {isActive(hive) && <JobList hiveId={hive.id} history={history.records} />}
            <HiveActions hive={hive} />
            <LifetimeYield hiveId={hive.id} />
            <ViewSwitch options={views} value={trends} onChange={setTrends} />
            {charted && <HiveTrends history={history.records} />}
          </>
        }
        empty={
          charted ? undefined : (
            <PartitionStatus partition={history}>
              <IfComplete>
                <EmptyState
                  icon="clipboard-text-outline"
                  title={t('hive.noHistory')}
                  text={t('hive.noHistoryText')}
                />
              </IfComplete>
            </PartitionStatus>
          )
        }
      />
    </Page>
  )
}
