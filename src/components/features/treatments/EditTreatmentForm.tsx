import { useState, type ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { FormPage, useEditForm } from '@/components/forms'
import { AppText, Banner, DeleteButton, OptionRow } from '@/components/ui'
import type { RecordOf } from '@/domain/records/record'
import { withPack, type Packs } from '@/domain/treatments/packs'
import { courseDifferences, sharedFields } from '@/domain/treatments/siblings'
import {
  treatmentFormSchema,
  typedTreatment,
  type TreatmentValues,
} from '@/domain/treatments/treatmentForm'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useSave } from '@/hooks/useSave'
import { useSiblingTreatments } from '@/hooks/useSiblingTreatments'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { deletedRecord, editedRecord } from '@/services/writes/recordWrites'
import { TreatmentFields } from './TreatmentFields'

interface EditTreatmentFormProps {
  hive: HiveRecord
  record: RecordOf<'treatment'>
  packs: Packs
}

export function EditTreatmentForm({ hive, record, packs }: EditTreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const today = useToday()
  const current = withPack(record, packs, it => t(`treatment.ingredient.${it}`))
  const stored = typedTreatment([hive.id], today, current)
  const { form, changesIn } = useEditForm(treatmentFormSchema, stored)
  const siblings = useSiblingTreatments(record.data)
  const differing = siblings.filter(({ data }) => courseDifferences(data, record.data).length > 0)
  const { isDirty } = useFormState({ control: form.control })
  const [ticked, setTicked] = useState({ edit: false, align: false, delete: false })
  const parent = `/hive/${hive.id}` as const

  async function submit(values: TreatmentValues): Promise<void> {
    const { hiveIds: _fixed, ...treatment } = values
    const changes = sharedFields(treatment, Object.keys(changesIn(values)))
    const others = isDirty
      ? (ticked.edit ? siblings : []).map(other => editedRecord(other, changes))
      : (ticked.align ? differing : []).map(other =>
          editedRecord(other, sharedFields(treatment, courseDifferences(other.data, record.data))),
        )
    // The hive's summary reads no pack, so a name that came from one is written too.
    const { product, activeIngredient } = current
    // This one goes last: a large save is written in parts, and a retry must find the same changes.
    await save([...others, editedRecord(record, { product, activeIngredient, ...changes })])
    goBack(parent)
  }

  async function remove(): Promise<void> {
    await save([...(ticked.delete ? siblings : []), record].map(deletedRecord))
    goBack(parent)
  }

  function offer(action: keyof typeof ticked): ReactElement | false {
    const total = (action === 'align' ? differing : siblings).length
    return (
      total > 0 && (
        <OptionRow
          role="checkbox"
          label={t(action === 'align' ? 'treatment.alignOthers' : 'treatment.alsoOthers', {
            total,
          })}
          checked={ticked[action]}
          onPress={() => setTicked({ ...ticked, [action]: !ticked[action] })}
        />
      )
    )
  }

  return (
    <FormPage
      title={t('treatment.edit')}
      parent={parent}
      form={form}
      onSubmit={submit}
      footer={
        <>
          {offer(isDirty ? 'edit' : 'align')}
          {isDirty && ticked.edit && differing.length > 0 && (
            <Banner tone="warning" text={t('treatment.replacesOwn')} />
          )}
        </>
      }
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
