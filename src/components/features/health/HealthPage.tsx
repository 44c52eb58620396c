import { router, useLocalSearchParams } from 'expo-router'
import { useDeferredValue, type ReactElement } from 'react'
import { Banner, Button, EmptyState, Page, PageList, SectionTitle } from '@/components/ui'
import { healthBoard } from '@/domain/inspection/board'
import { MITE_ALERT_PER_100 } from '@/domain/inspection/score'
import { sortByName } from '@/domain/lists/naturalOrder'
import { activeHives, findLiveApiary } from '@/domain/hives/hiveIndex'
import { hivesByConcern } from '@/domain/search/concerns'
import { useTranslation } from '@/hooks/useTranslation'
import { useOutlook } from '@/hooks/useWarnings'
import { VarroaChart } from '../charts/VarroaChart'
import { SwarmAlerts } from '../reminders/SwarmAlerts'
import { TreatmentSchedule } from '../treatments/TreatmentSchedule'
import { AttentionList } from './AttentionList'
import { HealthFilters } from './HealthFilters'
import { RankedHive } from './RankedHive'
import { IfComplete } from '../sync/IfComplete'
import { IncompleteNotice } from '../sync/IncompleteNotice'

function NoHives({ filtered }: { filtered: boolean }): ReactElement {
  const { t } = useTranslation()
  return filtered ? (
    <EmptyState icon="filter-outline" title={t('health.noMatch')}>
      <Button
        label={t('health.clear')}
        onPress={() => router.setParams({ apiary: '', flag: '' })}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="heart-pulse" title={t('health.none')} text={t('health.noneText')}>
      <Button label={t('missing.home')} onPress={() => router.navigate('/')} />
    </EmptyState>
  )
}

function Board(): ReactElement {
  const { t } = useTranslation()
  const outlook = useOutlook()
  const { hiveIndex } = outlook
  const { apiary = '', flag = '' } = useLocalSearchParams<{ apiary?: string; flag?: string }>()
  const chosen = findLiveApiary(hiveIndex, apiary)
  const hives = (chosen ? [chosen] : hiveIndex.apiaries).flatMap(({ id }) =>
    sortByName(activeHives(hiveIndex, id)),
  )
  const { ranked, attention, mites, miteAlerts } = healthBoard(hives, outlook)
  const byFlag = new Map([...hivesByConcern(attention, outlook), ['attention', attention]])
  const flagged = byFlag.get(flag)
  const hasFilters = !!chosen || hives.length > 0
  return (
    <>
      {hasFilters && (
        <HealthFilters apiaryId={chosen?.id ?? ''} flag={flagged ? flag : ''} byFlag={byFlag} />
      )}
      <PageList
        // Another filter starts at the top.
        key={`${apiary}/${flag}`}
        items={flagged ?? ranked}
        keyOf={({ id }) => id}
        renderItem={hive => <RankedHive hive={hive} />}
        header={
          <>
            <IncompleteNotice />
            {!flagged && ranked.length > 0 && (
              <>
                {miteAlerts > 0 && (
                  <Banner
                    tone="bad"
                    text={t('health.miteAlert', { count: miteAlerts, limit: MITE_ALERT_PER_100 })}
                  />
                )}
                <AttentionList hives={attention} />
                <SwarmAlerts apiaryId={chosen?.id} />
                <VarroaChart readings={mites} />
                <TreatmentSchedule apiaryId={chosen?.id} />
                <SectionTitle>{t('health.ranked')}</SectionTitle>
              </>
            )}
          </>
        }
        empty={
          <IfComplete>
            <NoHives filtered={hasFilters} />
          </IfComplete>
        }
      />
    </>
  )
}

export function HealthPage(): ReactElement {
  const { t } = useTranslation()
  // The board judges every hive, which is too much to do within the tap.
  const mayDraw = useDeferredValue(true, false)
  return (
    <Page kind="tab" title={t('tabs.health')}>
      {mayDraw && <Board />}
    </Page>
  )
}
