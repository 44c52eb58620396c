import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionRow, Banner, Button } from '@/components/ui'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveSummary } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'

export function HiveActions({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const { mayUsePro } = usePlanGate()
  const inspected = !!useHiveSummary(hive.id)?.inspectedAt
  function addHarvest(): void {
    if (mayUsePro('harvests')) router.push(`/hive/${hive.id}/harvest/new`)
  }
  return (
    <>
      {isActive(hive) && !inspected && (
        <Banner tone="hint" text={t('hive.firstVisit', { inspect: t('hiveDetail.inspect') })} />
      )}
      {isActive(hive) && (
        <Button
          look="secondary"
          icon="clipboard-text-outline"
          label={t('hiveDetail.inspect')}
          onPress={() => router.push(`/hive/${hive.id}/inspect`)}
        />
      )}
      <ActionRow>
        <Button
          look="secondary"
          label={t('work.record')}
          onPress={() => router.push(`/hive/${hive.id}/work/new`)}
        />
        {isActive(hive) && (
          <Button
            look="secondary"
            label={t('job.add')}
            onPress={() => router.push(`/hive/${hive.id}/job/new`)}
          />
        )}
        <Button
          look="secondary"
          label={t('hiveDetail.addTreatment')}
          onPress={() => router.push(`/hive/${hive.id}/treatment/new`)}
        />
        <Button look="secondary" label={t('hiveDetail.addHarvest')} onPress={addHarvest} />
      </ActionRow>
    </>
  )
}
