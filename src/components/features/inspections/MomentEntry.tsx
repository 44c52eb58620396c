import type { ReactElement } from 'react'
import { DayEntry, TextEntry } from '@/components/forms'
import { formPart, type FormWith } from '@/components/forms/formPart'
import type { MomentTyped } from '@/domain/inspection/visitFields'
import { useTranslation } from '@/hooks/useTranslation'

export function MomentEntry({ form }: { form: FormWith<MomentTyped> }): ReactElement {
  const { t } = useTranslation()
  const { control } = formPart(form)
  return (
    <>
      <DayEntry control={control} name="day" label={t('common.date')} />
      <TextEntry
        control={control}
        name="time"
        label={t('inspection.time')}
        keyboardType="numbers-and-punctuation"
      />
    </>
  )
}
