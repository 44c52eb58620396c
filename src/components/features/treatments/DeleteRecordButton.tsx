import type { Href } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ConfirmSheet } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { useSave } from '@/hooks/useSave'
import { goBack } from '@/lib/navigation'
import { deletedRecord } from '@/services/storage/recordWrites'

interface DeleteRecordButtonProps {
  record: RecordOf<'treatment' | 'medicinePurchase'>
  label: string
  warning: string
  parent: Href
}

export function DeleteRecordButton({
  record,
  label,
  warning,
  parent,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const [asking, setAsking] = useState(false)
  async function remove(): Promise<void> {
    await save([deletedRecord(record)])
    goBack(parent)
  }
  return (
    <>
      <Button look="danger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={label}
          text={warning}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}
