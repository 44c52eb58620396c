import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormPage, useSchemaForm } from '@/components/forms'
import { AbsentPage, AppText } from '@/components/ui'
import { liveOfType, type RecordOf } from '@/domain/records/record'
import {
  treatmentFormSchema,
  typedTreatment,
  type TreatmentValues,
} from '@/domain/treatments/treatmentForm'
import type { HiveRecord } from '@/domain/yards'
import { useSave } from '@/hooks/useSave'
import { useHiveHistory } from '@/hooks/useShelf'
import { useToday } from '@/hooks/useToday'
import { goBack } from '@/lib/navigation'
import { editedRecord } from '@/services/storage/recordWrites'
import { DeleteRecordButton } from './DeleteRecordButton'
import { TreatmentFields } from './TreatmentFields'

function EditForm({
  hive,
  record,
}: {
  hive: HiveRecord
  record: RecordOf<'treatment'>
}): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const today = useToday()
  const form = useSchemaForm(treatmentFormSchema, typedTreatment([hive.id], today, record.data))
  const parent = `/hive/${hive.id}` as const

  async function submit({ hiveIds: _fixed, ...changes }: TreatmentValues): Promise<void> {
    await save([editedRecord(record, changes)])
    goBack(parent)
  }

  return (
    <FormPage title={t('treatment.edit')} parent={parent} form={form} onSubmit={submit}>
      <AppText variant="title">{hive.data.name}</AppText>
      <TreatmentFields form={form} />
      <DeleteRecordButton
        record={record}
        label={t('treatment.delete')}
        warning={t('treatment.deleteWarning')}
        parent={parent}
      />
    </FormPage>
  )
}

export function EditTreatmentPage({
  hive,
  treatmentId,
}: {
  hive: HiveRecord
  treatmentId: string
}): ReactElement {
  const { t } = useTranslation()
  const history = useHiveHistory(hive.id)
  const record = liveOfType(history.records, 'treatment').find(({ id }) => id === treatmentId)
  if (!record) return <AbsentPage title={t('treatment.edit')} shelf={history} />
  return <EditForm hive={hive} record={record} />
}
