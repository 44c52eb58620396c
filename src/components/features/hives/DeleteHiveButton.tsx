import { useState, type ReactElement } from 'react'
import { Button, ConfirmSheet, RoundButton } from '@/components/ui'
import { isActive, type HiveRecord } from '@/domain/hives/hiveIndex'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord } from '@/services/writes/recordWrites'
import { notifyFailure } from '@/stores/noticeStore'
import { RestoreHint } from '../apiaries/RestoreLink'
import { ArchiveWarning } from '../plans/ArchiveWarning'

export function DeleteHiveButton({ hive }: { hive: HiveRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const [asking, setAsking] = useState(false)

  async function remove(): Promise<void> {
    await save([deletedRecord(hive)], t('hiveDetail.deleted', { name: hive.data.name }))
    goBack(`/apiary/${hive.data.apiaryId}`)
  }
  function archive(): void {
    setAsking(false)
    save([editedRecord(hive, { status: 'archived' })]).catch(notifyFailure)
  }

  return (
    <>
      <RoundButton
        icon="delete-outline"
        label={t('hiveDetail.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('hiveDetail.deleteTitle', { name: hive.data.name })}
          text={t('hiveDetail.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        >
          <RestoreHint />
          {isActive(hive) && <ArchiveWarning />}
          {isActive(hive) && <Button label={t('hiveDetail.archiveInstead')} onPress={archive} />}
        </ConfirmSheet>
      )}
    </>
  )
}
