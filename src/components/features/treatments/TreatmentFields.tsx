import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { DayEntry, NotesEntry, TextEntry } from '@/components/forms'
import { Banner, SectionTitle } from '@/components/ui'
import { previewWithdrawalEnd } from '@/domain/treatments/treatmentForm'
import { useFormats } from '@/hooks/useFormats'
import { useTranslation } from '@/hooks/useTranslation'
import { ApplicationFields } from './ApplicationFields'
import { ProductFields } from './ProductFields'
import { PurchaseChoice } from './PurchaseChoice'
import type { TreatmentFormProps } from './treatmentFormProps'

function WithdrawalPreview({ form: { control } }: TreatmentFormProps): ReactElement | null {
  const { t } = useTranslation()
  const formats = useFormats()
  const [startAt, endAt, withdrawalDays] = useWatch({
    control,
    name: ['startAt', 'endAt', 'withdrawalDays'],
  })
  const day = previewWithdrawalEnd({ startAt, endAt, withdrawalDays })
  return day ? (
    <Banner tone="info" text={t('treatment.preview', { day: formats.day(day) })} />
  ) : null
}

export function TreatmentFields({ form }: TreatmentFormProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  return (
    <>
      <ProductFields form={form} />
      <TextEntry control={control} name="dose" label={t('treatment.dose')} />
      <TextEntry control={control} name="method" label={t('treatment.method')} />
      <DayEntry control={control} name="startAt" label={t('treatment.start')} />
      <ApplicationFields form={form} />
      <DayEntry
        control={control}
        name="endAt"
        label={t('treatment.end')}
        help={t('treatment.endHelp')}
      />
      <TextEntry
        control={control}
        name="withdrawalDays"
        label={t('treatment.withdrawalDays')}
        help={t('treatment.withdrawalHelp')}
        inputMode="numeric"
      />
      <WithdrawalPreview form={form} />
      <SectionTitle>{t('treatment.forRegister')}</SectionTitle>
      <PurchaseChoice form={form} />
      <TextEntry control={control} name="vet" label={t('treatment.vet')} />
      <TextEntry control={control} name="prescription" label={t('treatment.prescription')} />
      <NotesEntry control={control} name="notes" label={t('common.notes')} />
    </>
  )
}
