import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button } from '@/components/ui'
import { wouldClash } from '@/domain/hives/hiveForm'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { editedRecord } from '@/services/writes/recordWrites'
import { notify, notifyFailure } from '@/stores/noticeStore'

export function InactiveBanner({ hive }: { hive: HiveRecord }): ReactElement | null {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const { mayAddHives } = usePlanGate()
  const { status } = hive.data
  if (status === 'active') return null

  function reactivate(): void {
    const revived = editedRecord(hive, { status: 'active' })
    if (wouldClash(hiveIndex, hive.id, revived.data))
      notify({ failed: true, text: t('invalid.nameTaken') })
    else if (mayAddHives(1)) save([revived]).catch(notifyFailure)
  }

  return (
    <Banner tone="info" text={t(`hiveDetail.${status}`)}>
      <Button look="secondary" label={t('hiveDetail.reactivate')} onPress={reactivate} />
    </Banner>
  )
}
