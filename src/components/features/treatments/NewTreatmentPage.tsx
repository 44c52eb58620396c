import type { Href } from 'expo-router'
import type { ReactElement } from 'react'
import { FormPage, useSchemaForm } from '@/components/forms'
import { AppText } from '@/components/ui'
import {
  treatmentFormSchema,
  typedTreatment,
  type TreatmentValues,
} from '@/domain/treatments/treatmentForm'
import type { HiveRecord } from '@/domain/hives/hiveIndex'
import { useToday } from '@/hooks/useToday'
import { useTranslation } from '@/hooks/useTranslation'
import { useTreatHives } from '@/hooks/useTreatHives'
import { goBack } from '@/lib/navigation'
import { HivesEntry } from '../hives/HivesEntry'
import { TreatmentFields } from './TreatmentFields'

interface NewTreatmentPageProps {
  hives: HiveRecord[]
  parent: Href
}

export function NewTreatmentPage({ hives, parent }: NewTreatmentPageProps): ReactElement {
  const { t } = useTranslation()
  const treatHives = useTreatHives()
  const today = useToday()
  const form = useSchemaForm(
    treatmentFormSchema,
    typedTreatment(
      hives.map(({ id }) => id),
      today,
    ),
  )

  async function submit(values: TreatmentValues): Promise<void> {
    await treatHives(values)
    goBack(parent)
  }

  return (
    <FormPage title={t('treatment.add')} parent={parent} form={form} onSubmit={submit}>
      {hives.length > 1 ? (
        <HivesEntry control={form.control} name="hiveIds" hives={hives} />
      ) : (
        <AppText variant="title">{hives[0]?.data.name}</AppText>
      )}
      <TreatmentFields form={form} />
    </FormPage>
  )
}
