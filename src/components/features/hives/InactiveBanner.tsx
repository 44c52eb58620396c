import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/ui'
import { wouldClash } from '@/domain/hives/hiveForm'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex, useHiveSummary } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { editedHive } from '@/services/writes/hiveWrites'
import { notify, notifyFailure } from '@/stores/noticeStore'

export function InactiveBanner({ hive }: { hive: HiveRecord }): ReactElement | null {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const summary = useHiveSummary(hive.id)
  const { mayAddHives } = usePlanGate()
  const { status } = hive.data
  if (status === 'active') return null

  function reactivate(): void {
    const revival = { status: 'active' } as const
    if (wouldClash(hiveIndex, hive.id, { ...hive.data, ...revival }))
      notify({ failed: true, text: t('invalid.nameTaken') })
    else if (mayAddHives(1)) save(editedHive(hive, revival, [], summary)).catch(notifyFailure)
  }

  return (
    <Banner tone="info" text={t(`hiveDetail.${status}`)}>
      <Button look="secondary" label={t('hiveDetail.reactivate')} onPress={reactivate} />
    </Banner>
  )
}
