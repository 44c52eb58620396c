import { useState, type ReactElement } from 'react'
import { FormPage, useEditForm } from '@/components/forms'
import { RoundButton } from '@/components/ui'
import { apiaryFormSchema, typedApiary, type ApiaryValues } from '@/domain/apiaries/apiaryForm'
import { isNameTaken } from '@/domain/hives/hiveNames'
import type { ApiaryRecord } from '@/domain/hives/hiveIndex'
import { useHiveIndex } from '@/hooks/useLogbook'
import { usePlanGate } from '@/hooks/usePlanGate'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { editedRecord } from '@/services/writes/recordWrites'
import { newApiary } from '@/services/writes/hiveWrites'
import { CapMeter } from '../plans/CapMeter'
import { ApiaryFields } from './ApiaryFields'
import { DeleteApiarySheet } from './DeleteApiarySheet'

export function ApiaryFormPage({ apiary }: { apiary?: ApiaryRecord }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const [deleting, setDeleting] = useState(false)
  const { mayAddApiary } = usePlanGate()
  // Its own name is always allowed: two phones may have given it to two apiaries.
  const taken = useHiveIndex()
    .apiaries.map(({ data }) => data.name)
    .filter(name => !apiary || !isNameTaken(name, [apiary.data.name]))
  const { form, changesIn } = useEditForm(apiaryFormSchema(taken), typedApiary(apiary?.data))

  async function submit(values: ApiaryValues): Promise<void> {
    await save([apiary ? editedRecord(apiary, changesIn(values)) : newApiary(values)])
    goBack()
  }

  return (
    <FormPage
      title={t(apiary ? 'apiary.edit' : 'apiary.add')}
      form={form}
      allows={() => !!apiary || mayAddApiary()}
      onSubmit={submit}
      action={
        apiary && (
          <RoundButton
            icon="delete-outline"
            label={t('apiaryDetail.delete')}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      {!apiary && <CapMeter cap="apiaries" />}
      <ApiaryFields form={form} />
      {apiary && deleting && (
        <DeleteApiarySheet apiary={apiary} onClose={() => setDeleting(false)} />
      )}
    </FormPage>
  )
}
