import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { AppText, Button, Choice, ConfirmSheet } from '@/components/ui'
import { hivesForListing, isActive, type ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { deletedApiary } from '@/services/writes/apiaryDeletion'
import { editedRecord } from '@/services/writes/recordWrites'
import { paced } from '@/services/pacing'
import { newActions } from '@/services/writes/workWrites'
import { notifyFailure } from '@/stores/noticeStore'
import { ArchiveWarning } from '../plans/ArchiveWarning'
import { RestoreHint } from './RestoreLink'

interface DeleteApiarySheetProps {
  apiary: ApiaryRecord
  onClose: () => void
}

export function DeleteApiarySheet({ apiary, onClose }: DeleteApiarySheetProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const hiveIndex = useHiveIndex()
  const { name } = apiary.data
  const hives = hivesForListing(hiveIndex, apiary.id)
  const others = hives.length > 0 ? hiveIndex.apiaries.filter(({ id }) => id !== apiary.id) : []
  // Moving is the default, because it loses nothing.
  const [chosenId, setChosenId] = useState(others[0]?.id ?? null)
  const fates = [
    ...others.map(({ id, data }) => ({
      value: id,
      label: t('apiaryDetail.moveTo', { name: data.name }),
    })),
    { value: null, label: t('apiaryDetail.deleteHives') },
  ]

  async function remove(): Promise<void> {
    const move = { kind: 'moved', at: new Date().toISOString(), toApiaryId: chosenId } as const
    const hiveIds = chosenId ? hives.map(({ id }) => id) : []
    // A move made now follows all others, so no history is needed.
    const moved = await paced(newActions(hiveIds, move, { hiveIndex, history: [] }))
    await save([...moved, deletedApiary(hiveIndex, apiary)], t('hiveDetail.deleted', { name }))
    router.dismissTo('/')
  }
  function archive(): void {
    onClose()
    const archived = hives.filter(isActive).map(hive => editedRecord(hive, { status: 'archived' }))
    save(archived).catch(notifyFailure)
  }

  return (
    <ConfirmSheet
      title={t('hiveDetail.deleteTitle', { name })}
      text={
        hives.length > 0
          ? t('apiaryDetail.holds', { count: hives.length })
          : t('apiaryDetail.empty')
      }
      confirmLabel={t(chosenId ? 'apiaryDetail.moveAndDelete' : 'common.delete')}
      onConfirm={remove}
      onClose={onClose}
    >
      {others.length > 0 && (
        <Choice
          label={t('apiaryDetail.itsHives')}
          options={fates}
          value={chosenId}
          onChange={setChosenId}
        />
      )}
      {hives.length > 0 && (
        <AppText variant="caption">
          {t(chosenId ? 'apiaryDetail.moveNote' : 'apiaryDetail.deleteNote')}
        </AppText>
      )}
      <RestoreHint />
      {!chosenId && hives.some(isActive) && (
        <>
          <ArchiveWarning />
          <Button label={t('apiaryDetail.archiveInstead')} onPress={archive} />
        </>
      )}
    </ConfirmSheet>
  )
}
