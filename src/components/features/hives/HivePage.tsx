import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GloveButton, GloveRow } from '@/components/glove'
import {
  Banner,
  EmptyState,
  Page,
  PageList,
  RoundButton,
  Row,
  PartitionStatus,
  ViewSwitch,
} from '@/components/ui'
import { bySeason, timelineOf } from '@/domain/inspection/timeline'
import { recordKey } from '@/domain/records/record'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { hemisphereOf } from '@/domain/time/seasons'
import { useLinkedActions } from '@/hooks/useLinkedActions'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { useHiveHistory } from '@/hooks/usePartition'
import { useSettings } from '@/hooks/useSettings'
import { useTranslation } from '@/hooks/useTranslation'
import { knowsEveryHive } from '@/services/logbook/logbookState'
import { HiveTrends } from '../charts/HiveTrends'
import { OpenQuickLogButton } from '../quickLog/OpenQuickLogButton'
import { TreatmentBanner } from '../treatments/TreatmentBanner'
import { DeleteHiveButton } from './DeleteHiveButton'
import { HiveActions } from './HiveActions'
import { HiveCard } from './HiveCard'
import { HiveTotals } from './HiveTotals'
import { InactiveBanner } from './InactiveBanner'
import { PrintCardButton } from './PrintCardButton'
import { SeasonHeading } from './SeasonHeading'
import { TimelineRow } from './TimelineRow'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'

function InspectButtons({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  return (
    <GloveRow>
      <GloveButton
        abreast={2.6}
        size={18}
        label={t('hiveDetail.inspect')}
        onPress={() => router.push(`/hive/${hive.id}/inspect`)}
      />
      <View style={styles.quickLog}>
        <OpenQuickLogButton hive={hive} />
      </View>
    </GloveRow>
  )
}

export function HivePage({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const linked = useLinkedActions(hive.id)
  const isNew = useLogbook(
    state => knowsEveryHive(state) && !state.summaries.get(hive.id)?.inspectedAt,
  )
  const apiary = useHiveIndex().apiaryById.get(hive.data.apiaryId)
  const hemisphere = hemisphereOf(apiary?.data, useSettings())
  const timeline = timelineOf(history.records, linked)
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
      secondAction={<DeleteHiveButton hive={hive} />}
      action={
        <RoundButton
          icon="pencil-outline"
          label={t('hiveDetail.edit')}
          onPress={() => router.push(`/hive/${hive.id}/edit`)}
        />
      }
      footer={isActive(hive) && <InspectButtons hive={hive} />}
    >
      <PageList
        items={charted ? [] : bySeason(timeline, hemisphere)}
        keyOf={({ record }) => recordKey(record)}
        renderItem={line => <TimelineRow line={line} hiveId={hive.id} history={history.records} />}
        pinnedOf={({ opensSeason }) =>
          opensSeason ? <SeasonHeading season={opensSeason} /> : undefined
        }
        header={
          <>
            <IncompleteNotice />
            <InactiveBanner hive={hive} />
            <HiveCard hive={hive} history={history.records} />
            {isActive(hive) && isNew && (
              <Banner
                tone="hint"
                text={t('hive.firstVisit', { inspect: t('hiveDetail.inspect') })}
              />
            )}
            <HiveActions hive={hive} />
            <TreatmentBanner hiveId={hive.id} />
            <HiveTotals hiveId={hive.id} hemisphere={hemisphere} />
            <Row spread>
              <View style={styles.views}>
                <ViewSwitch options={views} value={trends} onChange={setTrends} />
              </View>
              {history.status === 'ready' && <PrintCardButton hive={hive} timeline={timeline} />}
            </Row>
            {charted && <HiveTrends history={history.records} hemisphere={hemisphere} />}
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

const styles = StyleSheet.create({ views: { flex: 1 }, quickLog: { flex: 1.4 } })
