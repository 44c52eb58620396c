import { useState, type ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormPage, useEditForm } from '@/components/forms'
import { AppText, DeleteButton, OptionRow } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import {
  treatmentFormSchema,
  typedTreatment,
  type TreatmentValues,
} from '@/domain/treatments/treatmentForm'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useSave } from '@/hooks/useSave'
import { useSiblingTreatments } from '@/hooks/useSiblingTreatments'
import { useToday } from '@/hooks/useToday'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord } from '@/services/writes/recordWrites'
import { TreatmentFields } from './TreatmentFields'

interface EditTreatmentFormProps {
  hive: HiveRecord
  record: RecordOf<'treatment'>
}

export function EditTreatmentForm({ hive, record }: EditTreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const today = useToday()
  const { form, changesIn } = useEditForm(
    treatmentFormSchema,
    typedTreatment([hive.id], today, record.data),
  )
  const siblings = useSiblingTreatments(record, hive.data.apiaryId)
  const { isDirty } = useFormState({ control: form.control })
  const [together, setTogether] = useState({ edit: false, delete: false })
  const parent = `/hive/${hive.id}` as const

  async function submit(values: TreatmentValues): Promise<void> {
    const { hiveIds: _fixed, ...changes } = changesIn(values)
    const others = together.edit && isDirty ? siblings : []
    // This one goes last: a large save is written in parts, and a retry must find the same changes.
    await save([...others, record].map(treatment => editedRecord(treatment, changes)))
    goBack(parent)
  }

  async function remove(): Promise<void> {
    await save([...(together.delete ? siblings : []), record].map(deletedRecord))
    goBack(parent)
  }

  const offer = (action: keyof typeof together): ReactElement | false =>
    siblings.length > 0 && (
      <OptionRow
        role="checkbox"
        label={t('treatment.alsoOthers', { total: siblings.length })}
        checked={together[action]}
        onPress={() => setTogether({ ...together, [action]: !together[action] })}
      />
    )
  return (
    <FormPage
      title={t('treatment.edit')}
      parent={parent}
      form={form}
      onSubmit={submit}
      footer={isDirty && offer('edit')}
    >
      <AppText variant="title">{hive.data.name}</AppText>
      <TreatmentFields form={form} />
      <DeleteButton
        label={t('treatment.delete')}
        title={t('treatment.delete')}
        text={t('treatment.deleteWarning')}
        onConfirm={remove}
      >
        {offer('delete')}
      </DeleteButton>
    </FormPage>
  )
}
