import type { Href } from 'expo-router'
import type { ReactElement } from 'react'
import { DeleteButton } from '@/components/ui'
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
  const save = useSave()
  async function remove(): Promise<void> {
    await save([deletedRecord(record)])
    goBack(parent)
  }
  return <DeleteButton label={label} title={label} text={warning} onConfirm={remove} />
}
