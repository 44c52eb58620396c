import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Page, PageList, RoundButton } from '@/components/ui'
import { useHiveIndex, useLogbook } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { DemoBanner } from '../demo/DemoBanner'
import { DueReminders } from '../reminders/DueReminders'
import { SyncBanner } from '../sync/SyncBanner'
import { ApiaryRow } from './ApiaryRow'
import { RestoreLink } from './RestoreLink'
import { IfComplete } from '../sync/IfComplete'

export function ApiariesPage(): ReactElement {
  const { t } = useTranslation()
  const { apiaries } = useHiveIndex()
  const isComplete = useLogbook(state => state.isComplete)
  const { mayAddApiary } = usePlanGate()
  function add(): void {
    if (mayAddApiary()) router.push('/apiary/new')
  }
  return (
    <Page
      kind="tab"
      title={t('tabs.apiaries')}
      action={
        <>
          {apiaries.length > 1 && (
            <RoundButton
              icon="magnify"
              label={t('hiveChoice.find')}
              onPress={() => router.push('/find-hive')}
            />
          )}
          {(apiaries.length > 0 || !isComplete) && (
            <RoundButton icon="plus" label={t('apiary.add')} onPress={add} />
          )}
        </>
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
            <DueReminders />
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
