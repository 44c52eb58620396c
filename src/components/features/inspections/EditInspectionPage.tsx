import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FormPage, useSchemaForm } from '@/components/forms'
import { photosOf } from '@/domain/attachments/photos'
import {
  inspectionFormSchema,
  typedInspection,
  type InspectionValues,
} from '@/domain/inspection/form'
import { STEPS } from '@/domain/inspection/steps'
import { useSaveInspection } from '@/hooks/useSaveInspection'
import { useSettings } from '@/hooks/useSettings'
import { goBack } from '@/lib/navigation'
import { editedInspection } from '@/services/storage/inspectionWrites'
import type { InspectionPageProps } from './RouteInspection'
import { StepFields } from './StepFields'

const DATE_FIRST = ['when', ...STEPS.filter(step => step !== 'when')] as const

export function EditInspectionPage({
  hive,
  inspection,
  history,
}: InspectionPageProps): ReactElement {
  const { t } = useTranslation()
  const save = useSaveInspection()
  const settings = useSettings()
  // What the fields were filled from, whatever a sync brings while they are open.
  const [{ data, units, photos }] = useState(() => ({
    data: inspection.data,
    units: settings.units,
    photos: photosOf(inspection.id, history),
  }))
  const shown = photos.map(({ id, data: { width, height } }) => ({ id, width, height }))
  const form = useSchemaForm(inspectionFormSchema(data, units), typedInspection(data, units, shown))
  const parent = `/hive/${hive.id}/inspection/${inspection.id}` as const

  async function submit(values: InspectionValues): Promise<void> {
    await save(editedInspection(inspection, photos, values))
    goBack(parent)
  }

  return (
    <FormPage title={t('inspection.edit')} parent={parent} form={form} onSubmit={submit}>
      {DATE_FIRST.map(step => (
        <StepFields key={step} form={form} step={step} units={units} />
      ))}
    </FormPage>
  )
}
