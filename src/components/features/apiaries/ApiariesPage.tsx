import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { AppText, Button, EmptyState, Page, PageList, RoundButton, Row } from '@/components/ui'
import { useDayPlan } from '@/hooks/useDayPlan'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useTranslation } from '@/hooks/useTranslation'
import { DemoBanner } from '../demo/DemoBanner'
import { SyncBanner } from '../sync/SyncBanner'
import { ApiaryRow } from './ApiaryRow'
import { RestoreLink } from './RestoreLink'
import { TodayCard } from './TodayCard'
import { IfComplete } from '../sync/IfComplete'

export function ApiariesPage(): ReactElement {
  const { t } = useTranslation()
  const { apiaries, hivesByApiary } = useHiveIndex()
  const hasHives = [...hivesByApiary.values()].some(hives => hives.length > 0)
  const plan = useDayPlan()
  const dueCount = plan?.due.length ?? 0
  const isComplete = useLogbook(state => state.isComplete)
  const { mayAddApiary } = usePlanGate()
  function add(): void {
    if (mayAddApiary()) router.push('/apiary/new')
  }
  return (
    <Page
      kind="tab"
      title={t('tabs.apiaries')}
      secondAction={
        hasHives && (
          <RoundButton
            icon="magnify"
            label={t('hiveChoice.find')}
            onPress={() => router.push('/find-hive')}
          />
        )
      }
      action={
        <RoundButton
          icon="bell-outline"
          count={dueCount}
          label={dueCount > 0 ? t('reminders.dueCount', { count: dueCount }) : t('reminders.title')}
          onPress={() => router.push('/reminders')}
        />
      }
    >
      <PageList
        items={apiaries}
        keyOf={({ id }) => id}
        renderItem={apiary => <ApiaryRow apiary={apiary} />}
        header={
          <>
            <DemoBanner />
            <SyncBanner />
            {plan && hasHives && <TodayCard plan={plan} />}
            {(apiaries.length > 0 || !isComplete) && (
              <Row spread>
                <AppText role="heading" aria-level={2} variant="title">
                  {t('reports.allApiaries')}
                </AppText>
                <RoundButton icon="plus" label={t('apiary.add')} onPress={add} />
              </Row>
            )}
          </>
        }
        footer={<RestoreLink />}
        empty={
          <IfComplete>
            <EmptyState icon="beehive-outline" title={t('apiary.none')} text={t('apiary.noneText')}>
              <Button icon="plus" label={t('apiary.add')} onPress={add} />
              <Button look="link" label={t('more.import')} onPress={() => router.push('/import')} />
            </EmptyState>
          </IfComplete>
        }
      />
    </Page>
  )
}
