import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui'
import { usePlanGate } from '@/hooks/usePlanGate'
import { ActionRow } from './ActionRow'

export function HiveActions({ hiveId }: { hiveId: string }): ReactElement {
  const { t } = useTranslation()
  const { mayUsePro } = usePlanGate()
  function addHarvest(): void {
    if (mayUsePro()) router.push(`/hive/${hiveId}/harvest/new`)
  }
  return (
    <>
      <Button
        look="secondary"
        icon="clipboard-text-outline"
        label={t('hiveDetail.inspect')}
        onPress={() => router.push(`/hive/${hiveId}/inspect`)}
      />
      <ActionRow>
        <Button
          look="secondary"
          label={t('hiveDetail.addTreatment')}
          onPress={() => router.push(`/hive/${hiveId}/treatment/new`)}
        />
        <Button look="secondary" label={t('hiveDetail.addHarvest')} onPress={addHarvest} />
      </ActionRow>
    </>
  )
}
