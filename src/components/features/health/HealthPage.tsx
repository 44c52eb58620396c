import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button, EmptyState, Page, PageList, SectionTitle } from '@/components/ui'
import { healthBoard } from '@/domain/inspection/board'
import { MITE_ALERT_PER_100 } from '@/domain/inspection/score'
import { sortByName } from '@/domain/lists/naturalOrder'
import { activeHives } from '@/domain/hives/hiveIndex'
import { useOutlook } from '@/hooks/useWarnings'
import { VarroaChart } from '../charts/VarroaChart'
import { SwarmAlerts } from '../reminders/SwarmAlerts'
import { TreatmentSchedule } from '../treatments/TreatmentSchedule'
import { AttentionList } from './AttentionList'
import { RankedHive } from './RankedHive'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'

export function HealthPage(): ReactElement {
  const { t } = useTranslation()
  const outlook = useOutlook()
  const { hiveIndex } = outlook
  const hives = hiveIndex.apiaries.flatMap(({ id }) => sortByName(activeHives(hiveIndex, id)))
  const { ranked, attention, mites, miteAlerts } = healthBoard(hives, outlook)
  return (
    <Page kind="tab" title={t('tabs.health')}>
      <PageList
        items={ranked}
        keyOf={({ id }) => id}
        renderItem={hive => <RankedHive hive={hive} />}
        header={
          <>
            <IncompleteNotice />
            {ranked.length > 0 && (
              <>
                {miteAlerts > 0 && (
                  <Banner
                    tone="bad"
                    text={t('health.miteAlert', { count: miteAlerts, limit: MITE_ALERT_PER_100 })}
                  />
                )}
                <AttentionList hives={attention} />
                <SwarmAlerts />
                <VarroaChart readings={mites} />
                <TreatmentSchedule />
                <SectionTitle>{t('health.ranked')}</SectionTitle>
              </>
            )}
          </>
        }
        empty={
          <IfComplete>
            <EmptyState icon="heart-pulse" title={t('health.none')} text={t('health.noneText')}>
              <Button label={t('missing.home')} onPress={() => router.navigate('/')} />
            </EmptyState>
          </IfComplete>
        }
      />
    </Page>
  )
}
