import type { ReactElement } from 'react'
import { FormPage, TextEntry, useEditForm } from '@/components/forms'
import { jarsFormSchema } from '@/domain/harvests/harvestForm'
import type { RecordOf } from '@/domain/records/record'
import { useSave } from '@/hooks/useSave'
import { useTranslation } from '@/hooks/useTranslation'
import { goBack } from '@/lib/navigation'
import { editedRecord } from '@/services/writes/recordWrites'

export function JarsPage({ batch }: { batch: RecordOf<'batch'> }): ReactElement {
  const { t } = useTranslation()
  const save = useSave()
  const { form, changesIn } = useEditForm(jarsFormSchema, {
    jarsFilled: String(batch.data.jarsFilled),
  })
  const parent = `/batch/${batch.id}` as const

  async function submit(values: { jarsFilled: number }): Promise<void> {
    await save([editedRecord(batch, changesIn(values))])
    goBack(parent)
  }

  return (
    <FormPage title={t('batch.name')} parent={parent} form={form} onSubmit={submit}>
      <TextEntry
        control={form.control}
        name="jarsFilled"
        label={t('batch.jarsFilled')}
        inputMode="numeric"
      />
    </FormPage>
  )
}
